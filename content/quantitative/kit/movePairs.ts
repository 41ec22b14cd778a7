import type { Dice } from '@/services/random';
import { shiftBy, type Move } from './moves';
import { differentNumbers } from './totals';

/** Draws two different moves, in either order. */
export type MovePair = (dice: Dice) => Move[];

export const twoShifts =
  (signs: number[], least: number, most: number): MovePair =>
  (dice) =>
    dice.shuffle(
      differentNumbers(dice, 2, least, most).map((size, at) => shiftBy(size * signs[at]!))
    );

export const timesAndShift =
  (factors: number[], shifts: number[]): MovePair =>
  (dice) =>
    dice.shuffle<Move>([[['×', dice.pick(factors)]], shiftBy(dice.pick(shifts))]);
