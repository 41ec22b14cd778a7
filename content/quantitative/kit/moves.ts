import { sumOf } from '@/services/collections';

export type Sign = '+' | '−' | '×' | '÷';
export type Operation = readonly [sign: Sign, by: number];

/** What turns one number into another: one operation, or two in turn. */
export type Move = readonly Operation[];

const OPPOSITE: Record<Sign, Sign> = { '+': '−', '−': '+', '×': '÷', '÷': '×' };

export function operate(value: number, [sign, by]: Operation): number {
  if (sign === '+') return value + by;
  if (sign === '−') return value - by;
  return sign === '×' ? value * by : value / by;
}

export const isCountable = (number: number) => Number.isInteger(number) && number >= 1;

export const moved = (value: number, move: Move) => move.reduce(operate, value);

export const shiftBy = (amount: number): Move => [amount < 0 ? ['−', -amount] : ['+', amount]];

export const undone = (move: Move): Move =>
  move.map(([sign, by]): Operation => [OPPOSITE[sign], by]).reverse();

export const scales = (move: Move) => move.some(([sign]) => sign === '×' || sign === '÷');

/** `×2+1`: a hop's label, and a phrase's value. */
export const labelOf = (move: Move) => move.flat().join('');

/** `5×2=10+1=11`. */
export const workingOf = (from: number, move: Move) =>
  from +
  move
    .map((operation, at) => `${operation.join('')}=${moved(from, move.slice(0, at + 1))}`)
    .join('');

export const totalOf = (numbers: number[]) => sumOf(numbers, (number) => number);

/** `2+3+4=9`. */
export const additionOf = (numbers: number[]) => `${numbers.join('+')}=${totalOf(numbers)}`;

export function unroll(start: number, moves: Move[]): number[] {
  const numbers = [start];
  for (const move of moves) numbers.push(moved(numbers[numbers.length - 1]!, move));
  return numbers;
}
