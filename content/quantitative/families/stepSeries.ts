import { shiftBy } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Recipe, type Rule } from '../kit/puzzle';
import { pickGap, repeated, seriesPuzzle, teachOneMove } from '../kit/series';

/** Steps that children learn to count in, starting from zero. */
const CHANTED = [1, 2, 5, 10, 25];

const stepping =
  (largest: number, gaps: 'ends' | 'anywhere') =>
  (name: string, steps: number[], ...scenes: string[]): Rule => ({
    name,
    shownAs: numeralsIn(...scenes),
    largest,
    invent(dice) {
      const [step, start] = [dice.pick(steps), dice.between(1, largest)];
      const [size, length] = [Math.abs(step), gaps === 'ends' ? dice.between(4, 5) : 5];
      const gap = gaps === 'ends' ? dice.pick([0, length - 1]) : pickGap(dice, length);
      const unfamiliar = size === 1 ? start > 20 : !CHANTED.includes(size) || start % size !== 0;
      const effort =
        1 + demands(step < 0, unfamiliar, size > 5 && size % 5 !== 0, gap < length - 1, gap === 0);
      return seriesPuzzle({
        start,
        moves: repeated(shiftBy(step), length),
        gap,
        effort,
        teach: teachOneMove,
      });
    },
  });

const [endsTo20, endsTo100] = [stepping(20, 'ends'), stepping(100, 'ends')];
const [to100, to200] = [stepping(100, 'anywhere'), stepping(200, 'anywhere')];

export const stepSeries: Recipe = {
  name: 'steps',
  skill: 'series:add',
  grades: {
    1: {
      easiest: 1,
      daily: 5,
      form: [1, 1, 2, 2, 3, 3, 4, 4, 5, 5],
      rules: [
        endsTo100('up-one', [1], 'train', 'line'),
        endsTo100('down-one', [-1], 'balloons', 'stones'),
        endsTo20('up-two', [2], 'houses', 'stones'),
        endsTo20('down-two', [-2], 'caterpillar', 'flags'),
        endsTo100('up-ten', [10], 'line', 'caterpillar', 'balloons'),
        endsTo100('down-ten', [-10], 'train', 'houses', 'flags'),
      ],
    },
    2: {
      easiest: 1,
      daily: 5,
      form: [1, 1, 2, 2, 3, 3, 4, 4, 5, 5],
      rules: [
        to100('up-two', [2], 'train', 'line'),
        to100('down-two', [-2], 'houses', 'balloons'),
        to100('up-five', [5], 'flags', 'stones'),
        to100('down-five', [-5], 'caterpillar', 'train'),
        to100('up-small', [3, 4], 'balloons', 'houses'),
        to100('down-small', [-3, -4], 'stones', 'flags'),
        to100('up-large', [6, 7, 8, 9], 'caterpillar', 'line'),
        to100('down-large', [-6, -7, -8, -9], 'boxes', 'train'),
      ],
    },
    3: {
      easiest: 3,
      daily: 4,
      form: [1, 1, 2, 3, 4],
      rules: [
        to200('up-large', [6, 7, 8, 9], 'stones', 'flags'),
        to200('down-large', [-6, -7, -8, -9], 'balloons', 'houses'),
        to200('up-past-ten', [11, 12, 15, 25], 'line', 'train'),
        to200('down-past-ten', [-11, -12, -15, -25], 'caterpillar', 'boxes'),
      ],
    },
  },
};
