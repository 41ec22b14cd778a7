import { analogyPuzzle } from '../kit/analogy';
import { shiftBy } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Recipe, type Rule } from '../kit/puzzle';
import { carries, differentNumbers } from '../kit/totals';

const shifting = (name: string, changes: number[], largest: number, ...scenes: string[]): Rule => ({
  name,
  shownAs: numeralsIn(...scenes),
  largest,
  invent(dice) {
    const [change, starts] = [dice.pick(changes), differentNumbers(dice, 3, 1, largest)];
    const [size, backward] = [Math.abs(change), dice.between(1, 3) === 1];
    const crossesTen = carries([starts[2]! + Math.min(change, 0), size]);
    const effort = 1 + demands(change < 0, size > 2, size > 10, crossesTen) + (backward ? 2 : 0);
    return analogyPuzzle({ starts, move: shiftBy(change), backward, effort });
  },
});

export const addingAnalogy: Recipe = {
  name: 'adding-analogy',
  skill: 'analogy:add',
  grades: {
    1: {
      easiest: 1,
      daily: 5,
      form: [1, 2, 3, 4, 4, 5, 5],
      rules: [
        shifting('add-few', [1, 2], 20, 'arrows', 'cards'),
        shifting('take-few', [-1, -2], 20, 'machine', 'drops'),
        shifting('add-small', [3, 4, 5], 20, 'machine', 'drops'),
        shifting('take-small', [-3, -4, -5], 20, 'arrows', 'cards'),
        shifting('ten', [10, -10], 100, 'machine'),
      ],
    },
    2: {
      easiest: 2,
      daily: 4,
      form: [1, 1, 2, 2, 3, 4, 5],
      rules: [
        shifting('add-small', [3, 4, 5], 40, 'arrows', 'cards'),
        shifting('take-small', [-3, -4, -5], 40, 'machine', 'drops'),
        shifting('add-large', [6, 7, 8, 9], 50, 'machine', 'drops'),
        shifting('take-large', [-6, -7, -8, -9], 50, 'arrows', 'cards'),
        shifting('add-tens', [20, 30, 40], 100, 'machine'),
        shifting('take-tens', [-20, -30, -40], 100, 'cards'),
      ],
    },
    3: {
      easiest: 3,
      daily: 4,
      form: [1, 3, 4, 5],
      rules: [
        shifting('add-large', [6, 7, 8, 9], 100, 'arrows', 'cards'),
        shifting('take-large', [-6, -7, -8, -9], 100, 'machine', 'drops'),
        shifting('add-past-ten', [11, 12, 15, 19, 25], 120, 'machine', 'drops'),
        shifting('take-past-ten', [-11, -12, -15, -19, -25], 120, 'arrows', 'cards'),
      ],
    },
  },
};
