import { upTo } from '@/services/collections';
import type { Dice } from '@/services/random';
import { copyOf, failedCheck, lureBy } from './link';
import { shiftBy, totalOf } from './moves';
import type { Lure } from './puzzle';

/** Different whole numbers from `min` to `max`, in random order. */
export function differentNumbers(dice: Dice, count: number, min: number, max: number): number[] {
  const numbers = new Set<number>();
  while (numbers.size < count) numbers.add(dice.between(min, max));
  return [...numbers];
}

/** Splits a whole into parts of 1 or more. */
export function splitInto(dice: Dice, whole: number, count: number): number[] {
  const cuts = [0, ...differentNumbers(dice, count - 1, 1, whole - 1).sort((a, b) => a - b), whole];
  return upTo(count).map((at) => cuts[at + 1]! - cuts[at]!);
}

/** Whether adding these carries past a ten. */
export const carries = (numbers: number[]) => totalOf(numbers.map((number) => number % 10)) > 10;

/** The ways to go wrong in finding what must join `beside` to equal the total of `opposite`. */
export function totalLures(opposite: number[], beside: number[]): Lure[] {
  const answer = totalOf(opposite) - totalOf(beside);
  const [larger = 0, smaller = 0, ...others] = [...opposite, ...beside].sort((a, b) => b - a);
  if (others.length === 0) {
    return [
      copyOf(larger),
      copyOf(smaller),
      lureBy('wrongOperation', larger, [[beside.length > 0 ? '+' : '−', smaller]]),
    ];
  }
  return [
    ...beside.map((number): Lure => [answer + number, 'leftOut', number]),
    ...(opposite.length > 1 ? opposite : []).map((number): Lure => [
      answer - number,
      'leftOut',
      number,
    ]),
    ...[...opposite, ...beside].map(copyOf),
  ];
}

export const missedTotal = (opposite: number[], beside: number[], option: number) =>
  beside.length > 0
    ? failedCheck(totalOf(opposite) - totalOf(beside), shiftBy(totalOf(beside)), option)
    : undefined;
