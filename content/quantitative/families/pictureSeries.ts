import { highlight } from '@/services/figures/highlights';
import { counting, phrasesOf, say, shownCells, told } from '../kit/lesson';
import { hopAlong, picturedLanding } from '../kit/link';
import { labelOf, shiftBy } from '../kit/moves';
import { picturesIn } from '../kit/presentations';
import { demands, type Presentation, type Recipe, type Rule } from '../kit/puzzle';
import { repeated, seriesPuzzle, type Chain } from '../kit/series';

function teach({ numbers, links, into }: Chain, keyTile: string) {
  const steps = [
    told(say('eachPicture', labelOf(links[0]!.move)), ...links.map(hopAlong)),
    picturedLanding(into, keyTile),
  ];
  return {
    hint: told(say('hintCount'), highlight.light(...shownCells(numbers, into.to))),
    steps: [counting(numbers, into.to), ...steps],
    summary: [say('sayAll', ...numbers), ...phrasesOf(steps)],
  };
}

const stepping = (name: string, steps: number[], ...shownAs: Presentation[][]): Rule => ({
  name,
  shownAs: shownAs.flat(),
  invent(dice) {
    const [step, length, start] = [dice.pick(steps), dice.between(4, 5), dice.between(1, 20)];
    const gap = dice.between(0, length - 1);
    const pastTen = Math.max(start, start + step * (length - 1)) > 10;
    const effort = (Math.abs(step) === 2 ? 3 : 1) + demands(step === -1, gap < length - 1, pastTen);
    return seriesPuzzle({ start, moves: repeated(shiftBy(step), length), gap, effort, teach });
  },
});

export const pictureSeries: Recipe = {
  name: 'picture-series',
  skill: 'series:add',
  grades: {
    K: {
      easiest: 1,
      daily: 4,
      form: [1, 1, 2, 2, 2, 3, 3, 3, 4, 4],
      rules: [
        stepping(
          'up',
          [1],
          picturesIn('boxes', 'tower', 'ten'),
          picturesIn('train', 'dots'),
          picturesIn('houses', 'beads')
        ),
        stepping(
          'down',
          [-1],
          picturesIn('train', 'tower'),
          picturesIn('boxes', 'beads', 'ten'),
          picturesIn('flags', 'stars')
        ),
        stepping(
          'twos',
          [2, -2],
          picturesIn('houses', 'dots'),
          picturesIn('train', 'cubes'),
          picturesIn('flags', 'beads'),
          picturesIn('boxes', 'ten')
        ),
      ],
    },
    1: {
      easiest: 2,
      daily: 4,
      form: [1, 2, 3, 4],
      rules: [
        stepping('ones', [1, -1], picturesIn('houses', 'tower'), picturesIn('train', 'ten')),
        stepping('twos', [2, -2], picturesIn('flags', 'dots', 'ten'), picturesIn('train', 'beads')),
      ],
    },
  },
};
