import { sumOf } from '@/services/collections';
import { GAP } from '@/services/figures/types';
import { readPhrase } from '@/services/wording/phrase';
import type { quantitativeSlips } from '@/services/wording/quantitative/slips';
import { levelWeights } from '../solver/balances';
import { amountIn, filledWith, numbersIn, sightOf, type Sight } from '../solver/read';
import { everyNth, neighbours, sameChange } from '../solver/relations';
import { rulesFitting } from '../solver';

/** What a slip is checked against: the figures, and nothing that the generator knew. */
interface Choice {
  sight: Sight;
  shown: number[];
  /** The shown numbers from which one jump leads to the gap. */
  sources: number[];
  key: number;
  option: number;
  keyFits(rule: string): boolean;
}

type Claim = (choice: Choice, ...values: string[]) => boolean;

const sideOf = (difference: number) => (difference > 0 ? '+' : '−');

function sourcesIn({ arrangement, text }: Sight): number[] {
  const cells = text.split('|');
  const gap = cells.indexOf(GAP);
  const reaches = (at: number) => {
    if (arrangement === 'pairs') return Math.floor(at / 2) === Math.floor(gap / 2);
    if (arrangement === 'grid')
      return at % 3 === gap % 3 || Math.floor(at / 3) === Math.floor(gap / 3);
    return arrangement === 'row' && Math.abs(at - gap) <= 2;
  };
  return cells.filter((_, at) => at !== gap && reaches(at)).map(Number);
}

const offBy =
  (distance: number): Claim =>
  ({ key, option }, side) =>
    Math.abs(option - key) === distance && sideOf(option - key) === side;

/** Works through operations such as `×2` from left to right. */
const resultOf = (start: number, operations: string[]) =>
  operations.reduce((value, operation) => {
    const by = Number(operation.slice(1));
    const results: Record<string, number> = {
      '+': value + by,
      '−': value - by,
      '×': value * by,
      '÷': value / by,
    };
    return results[operation.charAt(0)] ?? NaN;
  }, start);

const isResult: Claim = ({ shown, option }, from, move) =>
  shown.includes(+from) && resultOf(+from, [move]) === option;

/** The sum starts from the option and is right at each stage, and only the key reaches `needed`. */
const failsCheck: Claim = ({ key, option }, sum, needed) => {
  const operations = sum.match(/[+−×÷]\d+/g) ?? [];
  const stages = operations.map(
    (operation, at) => `${operation}=${resultOf(option, operations.slice(0, at + 1))}`
  );
  return sum === option + stages.join('') && resultOf(key, operations) === +needed;
};

const isJump: Claim = ({ sources, option }, from, size) =>
  sources.includes(+from) && Math.abs(option - +from) === +size;

const isJumpSeenElsewhere: Claim = (choice, from, size) =>
  isJump(choice, from, size) &&
  choice.shown.some((number) => choice.shown.includes(number + +size));

const weightOf = ({ sight }: Choice, load: string) => levelWeights(sight.text)[0]?.[load] ?? NaN;

const CLAIMS: Record<keyof typeof quantitativeSlips, Claim> = {
  offByOne: offBy(1),
  offByTen: offBy(10),
  estimate: ({ key, option }, side) => sideOf(option - key) === side,
  copied: ({ shown, option }, number) => option === +number && shown.includes(option),
  wrongWay: ({ sources, key, option }, from, side) =>
    sources.includes(+from) &&
    (option - +from) * (key - +from) < 0 &&
    sideOf(option - +from) === side,
  twice: ({ sources, key, option }, from) =>
    sources.includes(+from) && sameChange(neighbours([+from, key, option])),
  jumpSize: (choice, from, size, right) =>
    isJump(choice, from, size) && size !== right && Math.abs(choice.key - +from) === +right,
  otherJump: isJumpSeenElsewhere,
  sameDifference: (choice, from, size) =>
    isJumpSeenElsewhere(choice, from, size) && !choice.keyFits('equal steps'),
  wrongFactor: (choice, from, move) =>
    isResult(choice, from, move) &&
    (move.startsWith('×') ? choice.key % +from : move.startsWith('÷') && +from % choice.key) === 0,
  wrongOperation: isResult,
  halfRule: (choice, from, move) =>
    isResult(choice, from, move) &&
    !choice.keyFits('equal steps') &&
    !choice.keyFits('equal ratios'),
  otherSeries({ sight, option }) {
    const before = numbersIn(sight.text.slice(0, sight.text.indexOf(GAP)));
    return sameChange(neighbours([...everyNth(before, 2, (before.length + 1) % 2), option]));
  },
  leftOut: ({ shown, key, option }, number) =>
    shown.includes(+number) && Math.abs(option - key) === +number,
  failsCheck,
  failsReverseCheck: failsCheck,
  countedOnce({ sight, option }) {
    const [top, ...base] = numbersIn(filledWith(sight, option));
    return sight.arrangement === 'pyramid' && top === sumOf(base, (number) => number);
  },
  notShared: (choice, count, load) =>
    weightOf(choice, load) === choice.key && choice.option === +count * choice.key,
  otherShape: (choice, load) => weightOf(choice, load) === choice.option,
  outOfTurn: ({ shown, option, keyFits }) => keyFits('a repeating part') && shown.includes(option),
  notInPattern: ({ shown, option, keyFits }, number) =>
    keyFits('a repeating part') && option === +number && !shown.includes(option),
};

export function isSlipTrue(stem: string, key: string, option: string, slip: string): boolean {
  const sight = sightOf(stem);
  const { key: name, values } = readPhrase(slip);
  const choice: Choice = {
    sight,
    shown: numbersIn(sight.text),
    sources: sourcesIn(sight),
    key: amountIn(key),
    option: amountIn(option),
    keyFits: (rule) => rulesFitting(stem, [key]).flat().includes(rule),
  };
  return name in CLAIMS && CLAIMS[name as keyof typeof CLAIMS](choice, ...values);
}
