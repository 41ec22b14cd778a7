import { highlight } from '@/services/figures/highlights';
import type { Load } from '@/services/figures/quantitative/names';
import { say, told } from '../kit/lesson';
import { lureBy } from '../kit/link';
import { additionOf, workingOf } from '../kit/moves';
import { demands, type Lure, type Recipe } from '../kit/puzzle';
import { several, weighingRule } from '../kit/shapeWeights';
import { carries, differentNumbers } from '../kit/totals';

/** The shape whose weight comes out first, and the one that follows from it. */
type Loads = [first: Load, second: Load];

/** The first balance gives one shape's weight, and the second then gives the other's. */
const chained = (count: number, [first, second]: Loads, ...scenes: string[]) =>
  weighingRule({
    name: `chain-of-${first}s`,
    scenes,
    balances: `${several(count, first)}=#|${first} ${second}=#`,
    asked: [second],
    invent(dice) {
      const [known = 0, answer = 0] = differentNumbers(dice, 2, 2, 20);
      const [alike, mixed] = [count * known, known + answer];
      return {
        weights: [alike, mixed],
        answer,
        check: [['+', known]],
        effort: 1 + demands(known > 10, carries([known, answer])),
        lures: () => [
          [known, 'otherShape', first],
          lureBy('wrongOperation', mixed, [['−', alike]]),
          lureBy('wrongOperation', mixed, [['÷', 2]]),
        ],
        steps: ({ weighs }) => [
          told(say('together', count, first, alike), highlight.light(0, 1)),
          weighs(first, alike, ['÷', count]),
          weighs(second, mixed, ['−', known]),
        ],
      };
    },
  });

/** One shape weighs as much as several of the other. */
const swapped = (count: number, [first, second]: Loads, ...scenes: string[]) =>
  weighingRule({
    name: `swap-for-${first}s`,
    scenes,
    balances: `${second}=${several(count, first)}|${second} ${first}=#`,
    asked: [first],
    invent(dice) {
      const answer = dice.between(2, 24);
      const total = answer * (count + 1);
      return {
        weights: [total],
        answer,
        check: [['×', count + 1]],
        effort: 3 + demands(answer > 12),
        lures: () => [
          [answer * count, 'otherShape', second],
          lureBy('wrongOperation', total, [['÷', count]]),
        ],
        steps: ({ weighs }) => [
          told(say('asMuchAs', second, count, first), highlight.light(0, 1)),
          told(
            say('swap', second, count + 1, first, total),
            highlight.light(1, 2),
            highlight.hop(1, 2)
          ),
          weighs(first, total, ['÷', count + 1]),
        ],
      };
    },
  });

/** The second balance is the first with one more shape. */
const compared = ([first, second]: Loads, ...scenes: string[]) =>
  weighingRule({
    name: 'one-extra',
    scenes,
    balances: `${first} ${second}=#|${first} ${first} ${second}=#`,
    asked: [second],
    invent(dice) {
      const [known = 0, answer = 0] = differentNumbers(dice, 2, 2, 24);
      const [lighter, heavier] = [known + answer, 2 * known + answer];
      return {
        weights: [lighter, heavier],
        answer,
        check: [['+', known]],
        effort: 3 + demands(heavier > 30),
        lures: () => [
          [known, 'otherShape', first],
          lureBy('wrongOperation', lighter, [['÷', 2]]),
          lureBy('wrongOperation', heavier, [['÷', 3]]),
        ],
        steps: ({ weighs, cellsWith }) => [
          told(say('oneExtra', first), highlight.light(cellsWith(first).at(-1)!)),
          weighs(first, heavier, ['−', lighter]),
          weighs(second, lighter, ['−', known]),
        ],
      };
    },
  });

/** The balances give the difference of the two weights, and their sum. */
const offset = ([first, second]: Loads, ...scenes: string[]) =>
  weighingRule({
    name: 'sum-and-difference',
    scenes,
    balances: `${second}=${first} #|${second} ${first}=#`,
    asked: [first],
    invent(dice) {
      const [answer = 0, extra = 0] = differentNumbers(dice, 2, 2, 24);
      const total = 2 * answer + extra;
      return {
        weights: [extra, total],
        answer,
        check: [
          ['×', 2],
          ['+', extra],
        ],
        effort: 4 + demands(total > 24),
        lures: () => [
          [answer + extra, 'otherShape', second],
          [2 * answer, 'notShared', 2, first],
          lureBy('halfRule', total, [['÷', 2]]),
        ],
        steps: ({ weighs }) => [
          told(say('heavierBy', second, extra, first), highlight.light(0, 1)),
          told(
            say('lessExtra', extra, first, total - extra),
            highlight.light(2, 3),
            highlight.tag(2, `−${extra}`),
            highlight.tag(3, `−${extra}`)
          ),
          weighs(first, total - extra, ['÷', 2]),
        ],
      };
    },
  });

/** Neither balance helps alone, but together they hold three of each shape. */
const pooled = ([first, second]: Loads, ...scenes: string[]) =>
  weighingRule({
    name: 'three-of-each',
    scenes,
    balances: `${first} ${first} ${second}=#|${second} ${second} ${first}=#`,
    asked: [first, second],
    invent(dice) {
      const [one = 0, other = 0] = differentNumbers(dice, 2, 2, 18);
      const answer = one + other;
      const weights = [answer + one, answer + other];
      return {
        weights,
        answer,
        check: [['×', 3]],
        effort: 5,
        lures: (): Lure[] => [
          [one, 'otherShape', first],
          [other, 'otherShape', second],
        ],
        steps: () => [
          told(
            say('threeOfEach', additionOf(weights)),
            highlight.light(0, 2),
            highlight.hop(1, 3, `=${3 * answer}`)
          ),
          told(
            say('oneOfEach', workingOf(3 * answer, [['÷', 3]])),
            highlight.hop(1, 3, `${3 * answer}÷3`)
          ),
        ],
      };
    },
  });

export const twoBalances: Recipe = {
  name: 'two-balances',
  skill: 'numbers:balance',
  grades: {
    4: {
      easiest: 0,
      daily: 4,
      form: [3, 4, 5, 5],
      rules: [
        chained(2, ['circle', 'triangle'], 'scales', 'hanger'),
        chained(3, ['diamond', 'circle'], 'scales', 'hanger'),
        swapped(2, ['triangle', 'diamond'], 'scales', 'hanger'),
        compared(['circle', 'diamond'], 'scales', 'hanger'),
      ],
    },
    5: {
      easiest: 1,
      daily: 4,
      form: [1, 2, 3, 4, 5, 5],
      rules: [
        chained(3, ['triangle', 'diamond'], 'scales', 'hanger'),
        swapped(3, ['circle', 'triangle'], 'scales', 'hanger'),
        compared(['triangle', 'circle'], 'scales', 'hanger'),
        offset(['diamond', 'circle'], 'scales', 'hanger'),
        pooled(['circle', 'triangle'], 'scales', 'hanger'),
      ],
    },
  },
};
