import { upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import type { Dice } from '@/services/random';
import { gapPrompt, phrasesOf, say, told } from '../kit/lesson';
import {
  borrowedJump,
  clearOf,
  copyOf,
  failedCheck,
  hopAlong,
  landing,
  linkInto,
  lureBy,
  misjudgedJump,
  moveLures,
  type Link,
} from '../kit/link';
import { labelOf, moved, shiftBy, workingOf, type Move, type Sign } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Lure, type Recipe, type Rule } from '../kit/puzzle';
import { differentNumbers } from '../kit/totals';

const LINES = {
  row: [
    [0, 1, 2],
    [3, 4, 5],
    [6, 7, 8],
  ],
  column: [
    [0, 3, 6],
    [1, 4, 7],
    [2, 5, 8],
  ],
};

const SIGNS: Sign[] = ['+', '−', '×'];

const linksOf = (lines: number[][], move: Move): Link[] =>
  lines.flatMap((line) => line.slice(1).map((to, at) => ({ from: line[at]!, to, move })));

const fullLines = (lines: number[][], gap: number) => lines.filter((line) => !line.includes(gap));

const lineHint = (lines: number[][], gap: number) =>
  told(say('hintLine'), highlight.light(...fullLines(lines, gap)[0]!));

/** One step along every row, and another down every column. */
const stepping = (name: string, direction: 1 | -1, sizes: number[], ...scenes: string[]): Rule => ({
  name,
  shownAs: numeralsIn(...scenes),
  invent(dice) {
    const [size = 0, down = 0] = dice.sample(sizes, 2);
    const [across, start, gap] = [
      direction * size,
      dice.between(1, 50),
      dice.pick([8, dice.between(0, 7)]),
    ];
    const numbers = upTo(9).map((at) => start + (at % 3) * across + Math.floor(at / 3) * down);
    const [rows, columns] = [
      linksOf(LINES.row, shiftBy(across)),
      linksOf(LINES.column, shiftBy(down)),
    ];
    const into = linkInto(gap, rows);
    const along = (sentence: 'across' | 'down', links: Link[]) =>
      told(say(sentence, labelOf(links[0]!.move)), ...clearOf(gap, links).map(hopAlong));
    return {
      numbers,
      gap,
      effort: 1 + demands(direction < 0, size > 2 && size % 5 !== 0, gap < 8, gap % 3 === 0),
      lures: () => [
        borrowedJump('otherJump', numbers, into, columns[0]!),
        ...moveLures(numbers[into.from]!, into.move),
      ],
      otherwise: (option) => misjudgedJump(numbers, into, option),
      teach: (keyTile) => ({
        prompt: gapPrompt(keyTile),
        hint: lineHint(LINES.row, gap),
        steps: [along('down', columns), along('across', rows), landing(numbers, into)],
      }),
    };
  },
});

/** How the first two numbers of a line make its third: one sign between them, then perhaps more. */
interface Combination {
  name: string;
  sign: Sign;
  /** The largest of the two numbers. */
  most: number;
  then?(dice: Dice): Move;
  effort: number;
}

function combinationLures([a = 0, b = 0, c = 0]: number[], place: number, move: Move): Lure[] {
  const shown = [a, b, c].filter((_, at) => at !== place);
  const [larger, smaller] = [Math.max(...shown), Math.min(...shown)];
  return [
    ...(place === 2 ? [lureBy('halfRule', a, move.slice(0, 1))] : []),
    ...SIGNS.map((sign) => lureBy('wrongOperation', larger, [[sign, smaller]])),
    ...shown.map(copyOf),
  ];
}

const combining = (
  { name, sign, most, then, effort }: Combination,
  along: keyof typeof LINES,
  ...scenes: string[]
): Rule => ({
  name: `${name}-${along}s`,
  shownAs: numeralsIn(...scenes),
  invent(dice) {
    const [lines, rest] = [LINES[along], then?.(dice) ?? []];
    const moveWith = (second: number): Move => [[sign, second], ...rest];
    const [firsts, seconds] = [
      differentNumbers(dice, 3, 2, most),
      differentNumbers(dice, 3, 2, most),
    ];
    const inLines = seconds.flatMap((second, at) => {
      const first = firsts[at]! + (sign === '−' ? second : 0);
      return [first, second, moved(first, moveWith(second))];
    });
    const numbers = lines.flat().map((at) => inLines[at]!);
    const [gapLine, place] = [
      dice.pick([lines[1]!, lines[2]!, lines[2]!]),
      dice.pick([0, 1, 2, 2]),
    ];
    const [gap, inGapLine] = [gapLine[place]!, gapLine.map((at) => numbers[at]!)];
    const working = ([a = 0, b = 0]: number[]) => workingOf(numbers[a]!, moveWith(numbers[b]!));
    const marks = ([a = 0, b = 0, c = 0]: number[]) => [
      highlight.light(a, b, c),
      highlight.hop(a, b, sign),
      highlight.hop(b, c, labelOf(rest) || '='),
    ];
    return {
      numbers,
      gap,
      effort: effort + demands(along === 'column', place < 2, Math.max(...inGapLine) > 30),
      lures: () => combinationLures(inGapLine, place, moveWith(inGapLine[1]!)),
      otherwise(option) {
        if (place === 2) return undefined;
        const check =
          place === 1 && sign === '−' ? shiftBy(inGapLine[2]!) : moveWith(inGapLine[1 - place]!);
        return failedCheck(numbers[gap]!, check, option);
      },
      teach(keyTile) {
        const [one = [], other = []] = fullLines(lines, gap);
        const [example, ending] = [
          told(say('oneLine', along, working(one)), ...marks(one)),
          told(
            say('gapLine', working(gapLine), numbers[gap]!),
            ...marks(gapLine),
            highlight.answer()
          ),
        ];
        const steps = [example, told(say('nextLine', working(other)), ...marks(other)), ending];
        return {
          prompt: gapPrompt(keyTile),
          hint: lineHint(lines, gap),
          steps,
          summary: phrasesOf(then ? [example, ending] : steps),
        };
      },
    };
  },
});

const sum = (most: number): Combination => ({ name: 'sum', sign: '+', most, effort: 2 });
const difference = (most: number): Combination => ({
  name: 'difference',
  sign: '−',
  most,
  effort: 3,
});
const product = (most: number): Combination => ({ name: 'product', sign: '×', most, effort: 3 });
const SCALED_SUM: Combination = {
  name: 'scaled-sum',
  sign: '+',
  most: 12,
  then: (dice) => [['×', dice.between(2, 3)]],
  effort: 6,
};
const SHIFTED_PRODUCT: Combination = {
  name: 'shifted-product',
  sign: '×',
  most: 9,
  then: (dice) => shiftBy(dice.pick([-2, -1, 1, 2])),
  effort: 6,
};

export const numberGrid: Recipe = {
  name: 'number-grid',
  skill: 'numbers:grid',
  grades: {
    2: {
      easiest: 1,
      daily: 4,
      form: [1, 1, 2, 3, 4, 5, 5],
      rules: [
        stepping('steps-up', 1, [1, 2, 3, 4, 5, 10], 'board', 'windows', 'net'),
        stepping('steps-down', -1, [1, 2, 3, 4, 5, 10], 'board', 'net'),
        combining(sum(15), 'row', 'board', 'windows'),
        combining(sum(15), 'column', 'net'),
        combining(difference(12), 'row', 'windows', 'net'),
      ],
    },
    3: {
      easiest: 2,
      daily: 5,
      form: [1, 1, 2, 3, 5],
      rules: [
        stepping('steps-up', 1, [4, 6, 7, 8, 9, 20], 'windows'),
        stepping('steps-down', -1, [4, 6, 7, 8, 9, 20], 'board'),
        combining(sum(40), 'row', 'net'),
        combining(sum(40), 'column', 'windows'),
        combining(difference(30), 'column', 'board'),
        combining(product(9), 'row', 'board', 'windows'),
        combining(product(9), 'column', 'net'),
      ],
    },
    4: {
      easiest: 3,
      daily: 4,
      form: [1, 3, 4, 5],
      rules: [
        combining(sum(70), 'column', 'board'),
        combining(difference(50), 'row', 'board'),
        combining(difference(50), 'column', 'net'),
        combining(product(12), 'row', 'net'),
        combining(product(12), 'column', 'windows', 'board'),
        combining(SCALED_SUM, 'row', 'windows', 'net'),
      ],
    },
    5: {
      easiest: 4,
      daily: 4,
      form: [1, 1, 3, 4, 5],
      rules: [
        combining(difference(80), 'column', 'windows'),
        combining(product(15), 'row', 'board'),
        combining(product(15), 'column', 'net'),
        combining(SCALED_SUM, 'row', 'board'),
        combining(SCALED_SUM, 'column', 'windows'),
        combining(SHIFTED_PRODUCT, 'row', 'windows', 'net'),
        combining(SHIFTED_PRODUCT, 'column', 'board'),
      ],
    },
  },
};
