import { highlight } from '@/services/figures/highlights';
import type { Load } from '@/services/figures/quantitative/names';
import { say, told } from '../kit/lesson';
import { lureBy } from '../kit/link';
import { additionOf, totalOf } from '../kit/moves';
import { arranged, numeralsIn, picturesIn } from '../kit/presentations';
import { demands, type Lesson, type Presentation, type Recipe, type Rule } from '../kit/puzzle';
import { several, weighingRule } from '../kit/shapeWeights';
import { carries, missedTotal, splitInto, totalLures } from '../kit/totals';

/** `gapPan` is 0 for the left pan and 1 for the right, which are also their cells. */
function teach(opposite: number[], beside: number[], gapPan: number): Lesson {
  const [total, known, fullPan] = [totalOf(opposite), totalOf(beside), 1 - gapPan];
  const weighed =
    opposite.length > 1 ? say('addSide', additionOf(opposite)) : say('fullSide', total);
  const levelled = [highlight.tag(0, total), highlight.tag(1, total), highlight.answer()];
  return {
    prompt: {
      en: 'What makes both sides weigh the same?',
      es: '¿Qué falta para que los dos lados pesen igual?',
    },
    hint: told(say('hintLevel'), highlight.light(fullPan)),
    steps: [
      told(weighed, highlight.light(fullPan), highlight.tag(fullPan, total)),
      ...(known === 0
        ? [told(say('sameWeight', total), ...levelled)]
        : [
            told(
              say('sideHas', total, known),
              highlight.light(gapPan),
              highlight.tag(fullPan, total),
              highlight.tag(gapPan, `${known}+?`)
            ),
            told(say('countOn', known, total, total - known), ...levelled),
          ]),
    ],
  };
}

/** `pans` draws the balance, with `?` in each place where the gap may fall. */
function levelling(name: string, pans: string, largest: number, shownAs: Presentation[]): Rule {
  const [left = 0, right = 0] = pans.split('=').map((pan) => pan.split(' ').length);
  const gaps = pans.split(/[ =]/).flatMap((place, at) => (place === '?' ? [at] : []));
  return {
    name,
    shownAs: arranged(pans.replaceAll('?', '#'), shownAs),
    invent(dice) {
      const total = dice.between(Math.ceil(largest / 4), largest);
      const sides = [splitInto(dice, total, left), splitInto(dice, total, right)];
      const gap = dice.pick(gaps);
      const gapPan = gap < left ? 0 : 1;
      const [opposite, beside] = [
        sides[1 - gapPan]!,
        sides[gapPan]!.filter((_, at) => at !== gap - gapPan * left),
      ];
      const cancels = beside.some((weight) => opposite.includes(weight));
      return {
        numbers: sides.flat(),
        gap,
        effort:
          left +
          right -
          2 +
          demands(beside.length > 0 && !cancels, total > largest * 0.6, sides.some(carries)),
        lures: () => totalLures(opposite, beside),
        otherwise: (option) => missedTotal(opposite, beside, option),
        teach: () => teach(opposite, beside, gapPan),
      };
    },
  };
}

const sharing = (count: number, load: Load, ...scenes: string[]) =>
  weighingRule({
    name: `shared-${load}s`,
    scenes,
    balances: `${several(count, load)}=#`,
    asked: [load],
    invent(dice) {
      const answer = dice.between(2, 25);
      const total = answer * count;
      return {
        weights: [total],
        answer,
        check: [['×', count]],
        effort: count + demands(answer > 10),
        lures: () => [
          [total, 'notShared', count, load],
          lureBy('wrongOperation', total, [['−', count]]),
        ],
        steps: ({ weighs }) => [
          told(say('together', count, load, total), highlight.light(0), highlight.tag(0, total)),
          weighs(load, total, ['÷', count]),
        ],
      };
    },
  });

const sharingTheRest = (count: number, load: Load, ...scenes: string[]) =>
  weighingRule({
    name: `${load}s-and-weight`,
    scenes,
    balances: `${several(count, load)} #=#`,
    asked: [load],
    invent(dice) {
      const [answer, extra] = [dice.between(2, 20), dice.between(2, 20)];
      const rest = answer * count;
      return {
        weights: [extra, rest + extra],
        answer,
        check: [
          ['×', count],
          ['+', extra],
        ],
        effort: count + 2 + demands(answer > 10, carries([rest, extra])),
        lures: () => [
          [rest, 'notShared', count, load],
          lureBy('halfRule', rest + extra, [['÷', count]]),
        ],
        steps: ({ weighs, cellsWith }) => [
          told(say('takeOff', extra), highlight.tag(0, `−${extra}`), highlight.tag(1, `−${extra}`)),
          told(
            say('together', count, load, rest),
            highlight.light(...cellsWith(load)),
            highlight.tag(1, rest)
          ),
          weighs(load, rest, ['÷', count]),
        ],
      };
    },
  });

const BOTH = numeralsIn('scales', 'hanger');
const CUBES = picturesIn('scales', 'cubes');

export const oneBalance: Recipe = {
  name: 'one-balance',
  skill: 'numbers:balance',
  grades: {
    1: {
      easiest: 1,
      daily: 4,
      form: [1, 2, 3, 3, 4, 5, 5],
      rules: [
        levelling('whole', '# #=?', 10, CUBES),
        levelling('part', '#=? ?', 10, CUBES),
        levelling('two-a-side', '# #=? ?', 10, CUBES),
        levelling('whole', '?=# #', 20, BOTH),
        levelling('part', '? ?=#', 20, BOTH),
        levelling('two-a-side', '? ?=? ?', 20, BOTH),
      ],
    },
    2: {
      easiest: 2,
      daily: 4,
      form: [1, 2, 3, 3, 4, 4, 5],
      rules: [
        levelling('part', '#=? ?', 60, BOTH),
        levelling('two-a-side', '? ?=? ?', 50, BOTH),
        levelling('three-and-one', '? ? ?=?', 50, BOTH),
        levelling('three-and-two', '# # #=? ?', 40, BOTH),
        levelling('two-and-three', '# #=? ? ?', 40, BOTH),
      ],
    },
    3: {
      easiest: 2,
      daily: 4,
      form: [1, 1, 2, 3, 4, 5],
      rules: [
        levelling('two-a-side', '? ?=? ?', 100, BOTH),
        levelling('three-and-two', '? ? ?=? ?', 80, BOTH),
        sharing(2, 'triangle', 'scales'),
        sharing(3, 'circle', 'hanger'),
        sharingTheRest(2, 'diamond', 'scales', 'hanger'),
      ],
    },
    4: {
      easiest: 4,
      daily: 4,
      form: [1, 1, 2],
      rules: [
        levelling('three-a-side', '? ? ?=? ? ?', 120, numeralsIn('scales')),
        sharing(4, 'diamond', 'scales'),
        sharingTheRest(2, 'circle', 'hanger'),
        sharingTheRest(3, 'triangle', 'scales'),
      ],
    },
  },
};
