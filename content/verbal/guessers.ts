import { keyOf, type Question } from '@/services/bank/question';
import { groupBy, sumOf } from '@/services/collections';
import { itemOf, picturesIn } from '@/services/figures/verbal/items';
import { opposite } from '../audit/guessers';
import { identityOf } from '../engine/identity';
import type { Guesser } from '../engine/types';

/** What a picture that was never seen before is taken to score. */
const CHANCE = 1 / 5;

/** Each time that a picture is shown, by the picture's name. */
export const showingsIn = (bank: Question[]) =>
  groupBy(
    bank.flatMap((question) => {
      const images = question.options.map(({ image }) => image);
      const identity = identityOf(null, images);
      return images.flatMap((image) =>
        picturesIn(itemOf(image)).map((name) => ({
          name,
          identity,
          isKey: image === keyOf(question).image,
        }))
      );
    }),
    ({ name }) => name
  );

/** A child who remembers the answer to every other question, but has not met this one. */
export function memoryGuessers(bank: Question[]): Record<string, Guesser> {
  const showings = showingsIn(bank);
  const remembering =
    (score: (keys: number, seen: number) => number): Guesser =>
    (images) => {
      const own = identityOf(null, images);
      return images.map((image) =>
        sumOf(picturesIn(itemOf(image)), (name) => {
          const elsewhere = (showings.get(name) ?? []).filter(({ identity }) => identity !== own);
          return score(elsewhere.filter(({ isKey }) => isKey).length, elsewhere.length);
        })
      );
    };
  const byCount = remembering((keys) => keys);
  const byRate = remembering((keys, seen) => (seen === 0 ? CHANCE : keys / seen));
  return {
    'most often the key (count)': byCount,
    'most often the key (rate)': byRate,
    'least often the key (count)': opposite(byCount),
    'least often the key (rate)': opposite(byRate),
  };
}
