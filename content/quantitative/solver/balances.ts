import { distinct, sumOf, upTo } from '@/services/collections';
import { GAP } from '@/services/figures/types';
import { numbersIn } from './read';

type Weights = Record<string, number>;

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
  const unknowns = distinct(balances.flat(2).filter((thing) => Number.isNaN(Number(thing))));
  const candidates = upTo(sumOf(numbersIn(text), (number) => number)).map((at) => at + 1);

  const tips = (weights: Weights) =>
    balances.some(([left = [], right = []]) => {
      const weigh = (pan: string[]) => sumOf(pan, (thing) => weights[thing] ?? Number(thing));
      // A balance that still holds an unknown weighs NaN, and so is not yet seen to tip.
      return Math.abs(weigh(left) - weigh(right)) > 0;
    });

  return unknowns.reduce<Weights[]>(
    (found, unknown) =>
      found.flatMap((weights) =>
        candidates
          .map((weight) => ({ ...weights, [unknown]: weight }))
          .filter((tried) => !tips(tried))
      ),
    [{}]
  );
}
