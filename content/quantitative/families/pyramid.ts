import type { Step } from '@/services/bank/question';
import { highlight } from '@/services/figures/highlights';
import { COVERED } from '@/services/figures/quantitative/squares';
import { say, told } from '../kit/lesson';
import { copyOf, failedCheck } from '../kit/link';
import { additionOf, workingOf, type Move } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Lure, type Presentation, type Recipe, type Rule } from '../kit/puzzle';
import { carries, totalLures } from '../kit/totals';

/** The cells of a number and of the two that it rests on. */
type Trio = [upper: number, left: number, right: number];

const TOP: Trio = [0, 1, 2];
const LEFT: Trio = [1, 3, 4];
const RIGHT: Trio = [2, 4, 5];

const PROMPT = {
  en: 'Each number adds the two below. What is missing?',
  es: 'Cada número suma los dos de abajo. ¿Cuál falta?',
};

const rising = ([upper, left, right]: Trio) => [
  highlight.light(upper, left, right),
  highlight.hop(left, right, '+'),
];

const sumIn = (numbers: number[], [, left, right]: Trio) =>
  additionOf([numbers[left]!, numbers[right]!]);

/** One way to hide a number in a pyramid, and to get it back. */
interface Hiding {
  name: string;
  gaps: number[];
  /** Whether the middle tier is hidden too. */
  covered: boolean;
  effort: number;
  lures(numbers: number[], gap: number): Lure[];
  /** Leads from a hidden number to one above it. */
  check?(numbers: number[]): Move;
  steps(numbers: number[], gap: number): Step[];
}

const summit: Hiding = {
  name: 'top',
  gaps: [0],
  covered: false,
  effort: 1,
  lures: (numbers) => totalLures(numbers.slice(1, 3), []),
  steps: (numbers) => [
    told(say('twoBelow', sumIn(numbers, LEFT)), ...rising(LEFT)),
    told(say('forward', sumIn(numbers, TOP)), ...rising(TOP), highlight.answer()),
  ],
};

const corner: Hiding = {
  name: 'corner',
  gaps: [3, 5],
  covered: false,
  effort: 3,
  lures: (numbers, gap) => totalLures([numbers[gap === 3 ? 1 : 2]!], [numbers[4]!]),
  check: (numbers) => [['+', numbers[4]!]],
  steps(numbers, gap) {
    const [own, other] = gap === 3 ? [LEFT, RIGHT] : [RIGHT, LEFT];
    return [
      told(say('twoBelow', sumIn(numbers, other)), ...rising(other)),
      told(
        say('backward', workingOf(numbers[own[0]]!, [['−', numbers[4]!]])),
        highlight.light(...own),
        highlight.tag(gap, `${numbers[own[0]]}−${numbers[4]}`),
        highlight.answer()
      ),
    ];
  },
};

const coveredSummit: Hiding = {
  name: 'covered-top',
  gaps: [0],
  covered: true,
  effort: 4,
  lures: ([top = 0, , , left = 0, middle = 0, right = 0]) => [
    [top - middle, 'countedOnce'],
    [top - left, 'leftOut', left],
    [top - right, 'leftOut', right],
  ],
  steps(numbers) {
    const [left, right] = [highlight.tag(1, numbers[1]!), highlight.tag(2, numbers[2]!)];
    return [
      told(say('uncover', sumIn(numbers, LEFT)), ...rising(LEFT), left),
      told(say('uncoverOther', sumIn(numbers, RIGHT)), ...rising(RIGHT), left, right),
      told(say('forward', sumIn(numbers, TOP)), ...rising(TOP), left, right, highlight.answer()),
    ];
  },
};

const coveredMiddle: Hiding = {
  name: 'covered-middle',
  gaps: [4],
  covered: true,
  effort: 6,
  check: (numbers) => [
    ['×', 2],
    ['+', numbers[3]! + numbers[5]!],
  ],
  lures: ([, , , left = 0, middle = 0, right = 0]) => [
    [2 * middle, 'countedOnce'],
    copyOf(left),
    copyOf(right),
  ],
  steps: ([top = 0, , , left = 0, middle = 0, right = 0]) => [
    told(
      say('countsTwice'),
      ...[LEFT, RIGHT].flatMap(([upper, ...below]) =>
        below.map((cell) => highlight.hop(cell, upper))
      )
    ),
    told(
      say('lessCorners', `${top}−${left}−${right}=${2 * middle}`),
      highlight.light(0, 3, 5),
      highlight.tag(0, `−${left + right}`)
    ),
    told(
      say('half', middle),
      highlight.tag(1, left + middle),
      highlight.tag(2, middle + right),
      highlight.answer()
    ),
  ],
};

const withCover = (shown: Presentation): Presentation => ({
  ...shown,
  stem: ([top = '', , , ...base]) => shown.stem([top, COVERED, COVERED, ...base]),
});

const stacking = (hiding: Hiding, most: number, ...scenes: string[]): Rule => ({
  name: hiding.name,
  shownAs: numeralsIn(...scenes).map((shown) => (hiding.covered ? withCover(shown) : shown)),
  invent(dice) {
    const [a, b, c] = [dice.between(2, most), dice.between(2, most), dice.between(2, most)];
    const [numbers, gap] = [[a + 2 * b + c, a + b, b + c, a, b, c], dice.pick(hiding.gaps)];
    return {
      numbers,
      gap,
      effort: hiding.effort + demands(numbers[0]! > 2 * most, carries([a, b]) || carries([b, c])),
      lures: () => hiding.lures(numbers, gap),
      otherwise: (option) =>
        hiding.check && failedCheck(numbers[gap]!, hiding.check(numbers), option),
      teach: () => ({
        prompt: PROMPT,
        hint: told(say('hintPyramid'), highlight.light(...(gap === 3 ? RIGHT : LEFT))),
        steps: hiding.steps(numbers, gap),
      }),
    };
  },
});

export const pyramid: Recipe = {
  name: 'pyramid',
  skill: 'numbers:grid',
  grades: {
    2: {
      easiest: 1,
      daily: 5,
      form: [2, 3, 4, 5],
      rules: [stacking(summit, 15, 'bricks', 'bubbles'), stacking(corner, 20, 'bricks', 'bubbles')],
    },
    3: {
      easiest: 2,
      daily: 4,
      form: [2, 4],
      rules: [stacking(corner, 45, 'bubbles'), stacking(coveredSummit, 15, 'bricks')],
    },
    4: {
      easiest: 3,
      daily: 4,
      form: [3, 5],
      rules: [stacking(coveredSummit, 30, 'bubbles'), stacking(coveredMiddle, 12, 'bricks')],
    },
    5: {
      easiest: 4,
      daily: 5,
      form: [2, 5],
      rules: [stacking(coveredSummit, 50, 'bricks'), stacking(coveredMiddle, 30, 'bubbles')],
    },
  },
};
