import { numeralsIn } from '../kit/presentations';
import { demands, type Recipe, type Rule } from '../kit/puzzle';
import { repeated, seriesPuzzle, teachOneMove } from '../kit/series';

const scaling =
  (largest: number) =>
  (name: string, sign: '×' | '÷', factors: number[], ...scenes: string[]): Rule => ({
    name,
    shownAs: numeralsIn(...scenes),
    largest,
    invent(dice) {
      const [factor, length] = [dice.pick(factors), dice.between(4, 5)];
      const growth = factor ** (length - 1);
      // A gap inside four numbers would leave only one jump to learn from.
      const gap = length === 4 ? dice.pick([0, 3]) : dice.between(0, 4);
      const least = dice.between(1, Math.min(25, Math.ceil(largest / growth)));
      const most = least * growth;
      return seriesPuzzle({
        start: sign === '×' ? least : most,
        moves: repeated([[sign, factor]], length),
        gap,
        effort: 1 + demands(sign === '÷', factor > 2, gap < 2, most > 50, most > 200),
        teach: teachOneMove,
      });
    },
  });

const [to100, to500, to1000] = [scaling(100), scaling(500), scaling(1000)];

export const doublingSeries: Recipe = {
  name: 'doubling',
  skill: 'series:multiply',
  grades: {
    3: {
      easiest: 1,
      daily: 4,
      form: [1, 2, 3, 3, 4],
      rules: [
        to100('double', '×', [2], 'train', 'balloons', 'stones', 'houses'),
        to100('halve', '÷', [2], 'caterpillar', 'flags', 'boxes', 'stones'),
      ],
    },
    4: {
      easiest: 2,
      daily: 4,
      form: [1, 1, 2, 2, 3, 4],
      rules: [
        to500('double', '×', [2], 'caterpillar', 'flags'),
        to500('halve', '÷', [2], 'train', 'balloons'),
        to500('triple', '×', [3], 'stones', 'houses'),
        to500('third', '÷', [3], 'boxes', 'flags'),
      ],
    },
    5: {
      easiest: 3,
      daily: 4,
      form: [1, 1, 2],
      rules: [
        to1000('halve', '÷', [2], 'houses'),
        to1000('times', '×', [3, 4, 5], 'train', 'balloons'),
        to1000('divide', '÷', [3, 4, 5], 'stones'),
      ],
    },
  },
};
