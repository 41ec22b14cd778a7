import {
  allAlike,
  sameDifference,
  sameRatio,
  sameTwoOperations,
  type Pair,
  type Rules,
} from './relations';

const reversed = (number: number) => Number([...String(number)].reverse().join(''));

export const pairRules: Rules<Pair[]> = {
  'equal steps': sameDifference,
  'equal ratios': sameRatio,
  'two operations': sameTwoOperations,
  'equal totals': (pairs) => allAlike(pairs.map(([from, to]) => from + to)),
  'equal products': (pairs) => allAlike(pairs.map(([from, to]) => from * to)),
  'a square and a step': (pairs) => allAlike(pairs.map(([from, to]) => to - from * from)),
  'times its neighbour': (pairs) => allAlike(pairs.map(([from, to]) => to / from - from)),
  'reversed digits': (pairs) => pairs.every(([from, to]) => reversed(from) === to),
};
