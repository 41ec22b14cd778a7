import { analogyPuzzle } from '../kit/analogy';
import { shiftBy } from '../kit/moves';
import { picturesIn } from '../kit/presentations';
import { demands, type Presentation, type Recipe, type Rule } from '../kit/puzzle';
import { differentNumbers } from '../kit/totals';

const changing = (name: string, changes: number[], ...shownAs: Presentation[][]): Rule => ({
  name,
  shownAs: shownAs.flat(),
  largest: 10,
  invent(dice) {
    const [change, starts] = [dice.pick(changes), differentNumbers(dice, 3, 1, 10)];
    const backward = dice.between(1, 4) === 1;
    const crowded = Math.max(...starts) + Math.max(change, 0) > 7;
    const effort = Math.abs(change) + demands(change < 0, crowded) + (backward ? 3 : 0);
    return analogyPuzzle({ starts, move: shiftBy(change), backward, effort });
  },
});

export const pictureAnalogy: Recipe = {
  name: 'picture-analogy',
  skill: 'analogy:add',
  grades: {
    K: {
      easiest: 1,
      daily: 3,
      form: [1, 2, 3, 3, 4, 4, 5, 5],
      rules: [
        changing(
          'one-more',
          [1],
          picturesIn('arrows', 'dots'),
          picturesIn('machine', 'cubes'),
          picturesIn('cards', 'tower')
        ),
        changing(
          'one-fewer',
          [-1],
          picturesIn('arrows', 'tower'),
          picturesIn('machine', 'stars'),
          picturesIn('cards', 'beads')
        ),
        changing(
          'two-more',
          [2],
          picturesIn('arrows', 'beads'),
          picturesIn('machine', 'dots'),
          picturesIn('cards', 'ten')
        ),
        changing('two-fewer', [-2], picturesIn('arrows', 'cubes'), picturesIn('cards', 'dots')),
      ],
    },
    1: {
      easiest: 2,
      daily: 4,
      form: [1, 2, 3],
      rules: [
        changing('more', [2, 3], picturesIn('arrows', 'ten'), picturesIn('cards', 'stars')),
        changing('fewer', [-2, -3], picturesIn('machine', 'beads'), picturesIn('cards', 'cubes')),
      ],
    },
  },
};
