import { distinct, inChunks, upTo } from '@/services/collections';
import {
  allAlike,
  everyNth,
  neighbours,
  rulesMet,
  sameChange,
  sameDifference,
  sameRatio,
  type Rules,
} from './relations';

type Lines = number[][];

/** Whether, with some place of each line as its result, one measure is the same in all lines. */
const alikeSomehow =
  (measure: (a: number, b: number, result: number) => number) => (lines: Lines) =>
    upTo(3).some((place) =>
      allAlike(
        lines.map((line) => measure(line[(place + 1) % 3]!, line[(place + 2) % 3]!, line[place]!))
      )
    );

const lineRules: Rules<Lines> = {
  'equal steps': (lines) => lines.every((line) => sameDifference(neighbours(line))),
  'equal ratios': (lines) => lines.every((line) => sameRatio(neighbours(line))),
  'the same moves in each line': (lines) =>
    upTo(2).every((at) => sameChange(lines.map((line) => neighbours(line)[at]!))),
  'the same numbers in each line': (lines) =>
    distinct(lines.map((line) => [...line].sort().join())).length === 1,
  'equal totals': alikeSomehow((a, b, c) => a + b + c),
  'a sum, perhaps with a step': alikeSomehow((a, b, result) => result - a - b),
  'a multiple of a sum': alikeSomehow((a, b, result) => result / (a + b)),
  'a multiple of a difference': alikeSomehow((a, b, result) => result / Math.abs(a - b)),
  'a product, perhaps with a step': alikeSomehow((a, b, result) => result - a * b),
  'a multiple of a product': alikeSomehow((a, b, result) => result / (a * b)),
  'twice one, plus the other': alikeSomehow((a, b, result) => result - 2 * a - b),
  'one, plus twice the other': alikeSomehow((a, b, result) => result - a - 2 * b),
};

/** The rules that hold along every row, or down every column. */
export const gridRulesMet = (numbers: number[]) => [
  ...rulesMet(lineRules, inChunks(numbers, 3)),
  ...rulesMet(
    lineRules,
    upTo(3).map((column) => everyNth(numbers, 3, column))
  ),
];

/** A covered place is NaN, and is taken to be whatever the two below it make. */
const stacksBy =
  (combine: (a: number, b: number) => number) =>
  ([top, left, right, a = 0, b = 0, c = 0]: number[]) => {
    const [madeLeft, madeRight] = [combine(a, b), combine(b, c)];
    const agrees = (seen: number | undefined, made: number) => Number.isNaN(seen) || seen === made;
    return (
      agrees(left, madeLeft) && agrees(right, madeRight) && top === combine(madeLeft, madeRight)
    );
  };

export const pyramidRules: Rules<number[]> = {
  'sum of the two below': stacksBy((a, b) => a + b),
  'product of the two below': stacksBy((a, b) => a * b),
  'difference of the two below': stacksBy((a, b) => Math.abs(a - b)),
};
