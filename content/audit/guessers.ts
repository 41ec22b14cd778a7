import type { Question } from '@/services/bank/question';
import { groupBy, sumOf, upTo } from '@/services/collections';
import type { Guesser } from '../engine/types';
import { changedPixels, inkOf, type Rasters } from './pixels';

const AREA_LIMIT = 0.05;
const SKILL_LIMIT = { share: 0.15, standardErrors: 3.5 };

export const opposite =
  (guesser: Guesser): Guesser =>
  (images) =>
    guesser(images).map((score) => -score);

/** Prefers the option that another guesser ranks in the middle. */
export const middling =
  (guesser: Guesser): Guesser =>
  (images) => {
    const scores = guesser(images);
    return scores.map((score) => -Math.abs(sumOf(scores, (other) => Math.sign(score - other))));
  };

/** The guessers that need nothing but pixels and position. */
export function pixelGuessers(rasters: Rasters): Record<string, Guesser> {
  const distances = (images: string[]) =>
    images.map((image) =>
      images
        .filter((other) => other !== image)
        .map((other) => changedPixels(rasters.get(image)!, rasters.get(other)!))
    );
  const unusual: Guesser = (images) => distances(images).map((row) => sumOf(row, (d) => d));
  const lonely: Guesser = (images) => distances(images).map((row) => Math.min(...row));
  const inky: Guesser = (images) => images.map((image) => inkOf(rasters.get(image)!));
  const positions = upTo(5).map((position): [string, Guesser] => [
    `position ${position + 1}`,
    (images) => images.map((_, at) => Number(at === position)),
  ]);
  return {
    ...Object.fromEntries(positions),
    'most typical pixels': opposite(unusual),
    'most unusual pixels': unusual,
    'has a near twin': opposite(lonely),
    'has no near twin': lonely,
    'most ink': inky,
    'middle ink': middling(inky),
    'least ink': opposite(inky),
  };
}

function guess(guesser: Guesser, { skill, options, correctOptionId }: Question) {
  const scores = guesser(options.map(({ image }) => image));
  const best = Math.max(...scores);
  const picks = options.filter((_, at) => scores[at] === best);
  const credit = picks.some(({ id }) => id === correctOptionId) ? 1 / picks.length : 0;
  return { skill, credit, chance: 1 / options.length };
}

function tally(guesses: ReturnType<typeof guess>[]) {
  const score = sumOf(guesses, ({ credit }) => credit) / guesses.length;
  const chance = sumOf(guesses, (one) => one.chance) / guesses.length;
  const standardError = Math.sqrt((chance * (1 - chance)) / guesses.length);
  return { score, lead: score - chance, standardError };
}

export const asPoints = (share: number) => (share * 100).toFixed(1);

/** A guesser's score over an area, its lead on chance, and where that lead breaks a limit. */
export function judgeGuesser(guesser: Guesser, bank: Question[]) {
  const guesses = bank.map((question) => guess(guesser, question));
  const overall = tally(guesses);
  const skills = [...groupBy(guesses, ({ skill }) => skill)]
    .map(([skill, inSkill]) => ({ skill, ...tally(inSkill) }))
    .sort((a, b) => b.lead - a.lead);
  const leaky = skills.filter(
    ({ lead, standardError }) =>
      lead > Math.max(SKILL_LIMIT.share, SKILL_LIMIT.standardErrors * standardError)
  );
  const faults = [
    ...(overall.lead > AREA_LIMIT ? [`beats chance by ${asPoints(overall.lead)} points`] : []),
    ...leaky.map(({ skill, lead }) => `beats chance by ${asPoints(lead)} points in ${skill}`),
  ];
  return { ...overall, bestSkill: skills[0], faults };
}
