import { upTo } from '@/services/collections';
import {
  everyNth,
  neighbours,
  sameChange,
  sameDifference,
  sameRatio,
  sameTwoOperations,
  type Rules,
} from './relations';

const jumps = (row: number[]) => neighbours(row).map(([from, to]) => to - from);

const cycles = (row: number[], period: number) =>
  row.length >= period + 2 && row.slice(period).every((value, at) => value === row[at]);

/** Each number follows from the `reach` before it, at least twice. */
const follows = (reach: number, next: (...before: number[]) => number) => (row: number[]) =>
  row.length >= reach + 2 &&
  row.slice(reach).every((value, at) => value === next(...row.slice(at, at + reach)));

export const rowRules: Rules<number[]> = {
  'equal steps': (row) => sameDifference(neighbours(row)),
  'equal ratios': (row) => sameRatio(neighbours(row)),
  'a repeating part': (row) => [2, 3, 4].some((period) => cycles(row, period)),
  'a mirror': (row) => row.every((value, at) => value === row[row.length - 1 - at]),
  'equal couples': (row) =>
    row.length % 2 === 0 && everyNth(jumps(row), 2, 0).every((jump) => jump === 0),
  'steps that change evenly': (row) => sameDifference(neighbours(jumps(row))),
  'steps that multiply': (row) => sameRatio(neighbours(jumps(row))),
  'three steps in turn': (row) => cycles(jumps(row), 3),
  'two moves in turn': (row) =>
    upTo(2).every((first) => sameChange(everyNth(neighbours(row), 2, first))),
  'two series in turn': (row) =>
    upTo(2).every((first) => sameChange(neighbours(everyNth(row, 2, first)))),
  'two operations': (row) => sameTwoOperations(neighbours(row)),
  'growing factors': (row) =>
    sameDifference(neighbours(neighbours(row).map(([from, to]) => to / from))),
  'sum of the two before': follows(2, (a, b) => a + b),
  'difference of the two before': follows(2, (a, b) => a - b),
  'product of the two before': follows(2, (a, b) => a * b),
  'sum of the three before': follows(3, (a, b, c) => a + b + c),
};
