import { keyOf, type Question } from '@/services/bank/question';
import { groupBy, sumOf } from '@/services/collections';
import { TRAITS } from '@/services/figures/nonverbal/figure';
import { slotsOf, switchedOn } from '@/services/figures/nonverbal/kits';
import { readPipes } from '@/services/figures/nonverbal/panelTiles';
import { middling, opposite } from '../../audit/guessers';
import type { Guesser } from '../../engine/types';
import { remembered, see, type Sight } from './sight';

/** One fact for each trait, and for each part or pipe that a figure can have. */
const factsOf = remembered((image: string) => {
  const sight = see(image);
  const whole = TRAITS.filter((trait) => trait !== 'parts' && trait !== 'pipes');
  const parts = [...sight.parts.toString(2).padStart(9, '0')];
  return [...whole.map((trait) => sight[trait]), ...parts, ...readPipes(sight.pipes)].map(
    (value, at) => `${at}=${value}`
  );
});

const differences = (a: string, b: string) =>
  factsOf(a).filter((fact, at) => fact !== factsOf(b)[at]).length;

const byDifferences =
  (score: (toOthers: number[]) => number): Guesser =>
  (images) =>
    images.map((a) => score(images.filter((b) => b !== a).map((b) => differences(a, b))));

const byFacts =
  (score: (holders: number, options: number) => number): Guesser =>
  (images) =>
    images.map((image) =>
      sumOf(factsOf(image), (fact) =>
        score(images.filter((other) => factsOf(other).includes(fact)).length, images.length)
      )
    );

const bySight =
  (score: (sight: Sight) => number): Guesser =>
  (images) =>
    images.map((image) => score(see(image)));

const partCount = (sight: Sight) =>
  sight.count +
  [sight.inner, sight.trim, ...readPipes(sight.pipes)].filter(Boolean).length +
  (sight.kit ? switchedOn(slotsOf(sight.kit), sight).length : 0);

/** Learns from every other question which facts tend to belong to the key. */
function studied(bank: Question[]): Guesser {
  const telling = (image: string, images: string[]) =>
    factsOf(image).filter((fact, at) => images.some((other) => factsOf(other)[at] !== fact));
  const sightings = bank.flatMap((question) => {
    const images = question.options.map(({ image }) => image);
    return images.flatMap((image) => {
      const surprise = Number(image === keyOf(question).image) - 1 / images.length;
      return telling(image, images).map((fact) => ({ fact, surprise, among: images.join() }));
    });
  });
  const byFact = groupBy(sightings, ({ fact }) => fact);
  return (images) => {
    const own = images.join();
    return images.map((image) =>
      sumOf(telling(image, images), (fact) => {
        const elsewhere = (byFact.get(fact) ?? []).filter(({ among }) => among !== own);
        return sumOf(elsewhere, ({ surprise }) => surprise) / (elsewhere.length + 1);
      })
    );
  };
}

export function traitGuessers(bank: Question[]): Record<string, Guesser> {
  const scales: Record<string, Guesser> = {
    'unusual traits': byDifferences((toOthers) => sumOf(toOthers, (count) => count)),
    'majority traits': byFacts((holders, options) => Number(holders > options / 2)),
    'unique traits': byFacts((holders) => Number(holders === 1)),
    neighbours: byDifferences((toOthers) => toOthers.filter((count) => count === 1).length),
    parts: bySight(partCount),
    size: bySight(({ size }) => size),
    turned: bySight(({ pose, corner }) => pose + corner),
    'often the key elsewhere': studied(bank),
  };
  return Object.fromEntries(
    Object.entries(scales).flatMap(([name, scale]) => [
      [`most ${name}`, scale],
      [`middle ${name}`, middling(scale)],
      [`least ${name}`, opposite(scale)],
    ])
  );
}
