import type { Question } from '@/services/bank/question';
import { groupBy, sumOf, upTo } from '@/services/collections';
import { opposite } from '../audit/guessers';
import type { Guesser } from '../engine/types';
import { amountIn } from './solver/read';

type Measure = (value: number, others: number[]) => number;

const byValue =
  (measure: Measure): Guesser =>
  (images) => {
    const values = images.map(amountIn);
    return values.map((value, at) =>
      measure(
        value,
        values.filter((_, other) => other !== at)
      )
    );
  };

/** How many of the other options stand in some relation to this one. */
const related =
  (holds: (value: number, other: number, others: number[]) => boolean): Measure =>
  (value, others) =>
    others.filter((other) => holds(value, other, others)).length;

const rank = related((value, other) => other < value);
const apartBy = (...distances: number[]) =>
  related((value, other) => distances.includes(Math.abs(value - other)));

/** Each gives two guessers: one picks the option with the most of it, and one the least. */
const MEASURES: Record<string, Measure> = {
  'distance to a neighbour': (value, others) =>
    Math.min(...others.map((other) => Math.abs(value - other))),
  'distance from the mean': (value, others) => Math.abs(sumOf(others, (other) => value - other)),
  'neighbours at 1': apartBy(1),
  'neighbours at 1, 2 or 10': apartBy(1, 2, 10),
  'pairs that it lies midway in': related((value, other, others) =>
    others.includes(2 * value - other)
  ),
  'doubles and halves': related((value, other) => value === 2 * other || other === 2 * value),
  'multiples and factors': related((value, other) => value % other === 0 || other % value === 0),
  'shared parity': related((value, other) => value % 2 === other % 2),
  'shared last digit': related((value, other) => value % 10 === other % 10),
  'shared tens': related((value, other) => Math.floor(value / 10) === Math.floor(other / 10)),
  'shared digits': (value, others) =>
    sumOf(
      others,
      (other) => [...String(value)].filter((digit) => String(other).includes(digit)).length
    ),
  evenness: (value) => 1 - (value % 2),
  roundness: (value) => [5, 10, 100].filter((unit) => value % unit === 0).length,
  divisors: (value) => upTo(value).filter((at) => value % (at + 1) === 0).length,
  'extreme rank': (value, others) => Number(rank(value, others) % others.length === 0),
};

const RANKS: Record<string, Measure> = {
  smallest: (value) => -value,
  'second smallest': (value, others) => Number(rank(value, others) === 1),
  'middle number': (value, others) => -Math.abs(rank(value, others) - others.length / 2),
  'second largest': (value, others) => Number(rank(value, others) === others.length - 1),
  largest: (value) => value,
};

/** Learns from the rest of the bank how often each tile is the key when it is offered. */
function seasoned(bank: Question[]): Guesser {
  const offers = groupBy(
    bank.flatMap(({ options, correctOptionId }) => {
      const set = options.map(({ image }) => image).join();
      return options.map(({ id, image }) => ({ image, set, wins: id === correctOptionId }));
    }),
    ({ image }) => image
  );
  return (images) =>
    images.map((image) => {
      const elsewhere = (offers.get(image) ?? []).filter(({ set }) => set !== images.join());
      return (elsewhere.filter(({ wins }) => wins).length + 1) / (elsewhere.length + 5);
    });
}

export const numberGuessers = (bank: Question[]): Record<string, Guesser> => ({
  ...Object.fromEntries(Object.entries(RANKS).map(([name, measure]) => [name, byValue(measure)])),
  ...Object.fromEntries(
    Object.entries(MEASURES).flatMap(([name, measure]) => [
      [`most: ${name}`, byValue(measure)],
      [`least: ${name}`, opposite(byValue(measure))],
    ])
  ),
  'most often the key elsewhere': seasoned(bank),
});
