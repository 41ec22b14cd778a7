import type { Dice } from '@/services/random';
import { analogyPuzzle } from '../kit/analogy';
import { numeralsIn } from '../kit/presentations';
import { demands, type Recipe, type Rule } from '../kit/puzzle';
import { differentNumbers } from '../kit/totals';

/** Returns the smaller number of each of the three pairs. The last pair holds the gap. */
type MultiplicandPicker = (dice: Dice, factor: number) => number[];

const createPickerUpTo =
  (max: number): MultiplicandPicker =>
  (dice, factor) =>
    differentNumbers(dice, 3, 2, factor === 2 ? 2 * max : max);

/** Only the first pair is in the times tables, so that it reveals the factor. */
const pickBeyondTables: MultiplicandPicker = (dice) => [
  dice.between(3, 9),
  ...differentNumbers(dice, 2, 13, 25),
];

const scaling =
  (pickMultiplicands: MultiplicandPicker) =>
  (name: string, sign: '×' | '÷', factors: number[], ...scenes: string[]): Rule => ({
    name,
    shownAs: numeralsIn(...scenes),
    invent(dice) {
      const [factor, backward] = [dice.pick(factors), dice.between(1, 3) === 1];
      const smaller = pickMultiplicands(dice, factor);
      const starts = sign === '×' ? smaller : smaller.map((number) => number * factor);
      const effort =
        1 +
        demands(sign === '÷', factor > 2, factor > 5, Math.max(...smaller) > 10) +
        (backward ? 2 : 0);
      return analogyPuzzle({ starts, move: [[sign, factor]], backward, effort });
    },
  });

const tables = scaling(createPickerUpTo(10));
const pastTables = scaling(createPickerUpTo(15));
const createTwoDigitRule = scaling(pickBeyondTables);
const [SMALL, LARGE] = [
  [3, 4, 5],
  [6, 7, 8, 9],
];

export const multiplyingAnalogy: Recipe = {
  name: 'multiplying-analogy',
  skill: 'analogy:multiply',
  grades: {
    3: {
      easiest: 1,
      daily: 6,
      form: [1, 2, 2, 3, 4, 5, 5],
      rules: [
        tables('double', '×', [2], 'arrows'),
        tables('halve', '÷', [2], 'cards'),
        tables('times-small', '×', SMALL, 'machine', 'drops'),
        tables('divide-small', '÷', SMALL, 'arrows', 'cards'),
        tables('times-large', '×', LARGE, 'cards', 'machine'),
      ],
    },
    4: {
      easiest: 3,
      daily: 4,
      form: [1, 1, 2, 2, 3, 4, 5],
      rules: [
        pastTables('times-small', '×', SMALL, 'arrows', 'cards'),
        pastTables('divide-small', '÷', SMALL, 'machine', 'drops'),
        pastTables('times-large', '×', LARGE, 'drops', 'arrows'),
        pastTables('divide-large', '÷', LARGE, 'machine', 'cards'),
      ],
    },
    5: {
      easiest: 4,
      daily: 4,
      form: [1, 1, 2],
      rules: [
        createTwoDigitRule('times-large', '×', LARGE, 'machine', 'cards'),
        createTwoDigitRule('divide-large', '÷', LARGE, 'arrows', 'drops'),
      ],
    },
  },
};
