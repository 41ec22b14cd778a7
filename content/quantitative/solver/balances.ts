import { distinct, sumOf } from '@/services/collections';
import { GAP } from '@/services/figures/types';
import { numbersIn } from './read';

type Weights = Record<string, number>;

const weigh = (pan: string[], weights: Weights) =>
  sumOf(pan, (thing) => weights[thing] ?? Number(thing));

/** A balance that still holds an unknown weighs NaN, and so is not yet seen to tip. */
const tips = ([left = [], right = []]: string[][], weights: Weights) =>
  Math.abs(weigh(left, weights) - weigh(right, weights)) > 0;

/**
 * Every way to give whole weights to the shapes and the gap so that all balances are level.
 * A part with no `=` is the line that asks, and its weight is the gap's.
 */
export function levelWeights(text: string): Weights[] {
  const balances = text
    .split('|')
    .map((part) =>
      (part.includes('=') ? part : `${part}=${GAP}`).split('=').map((pan) => pan.split(' '))
    );
  const heaviest = sumOf(numbersIn(text), (number) => number);

  function complete(known: Weights, [unknown, ...others]: string[]): Weights[] {
    if (!unknown) return [{ ...known }];
    const tried = { ...known };
    const found: Weights[] = [];
    for (let weight = 1; weight <= heaviest; weight++) {
      tried[unknown] = weight;
      if (!balances.some((balance) => tips(balance, tried))) found.push(...complete(tried, others));
    }
    return found;
  }
  return complete({}, distinct(balances.flat(2).filter((thing) => Number.isNaN(Number(thing)))));
}
