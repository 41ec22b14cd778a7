import type { Question } from '../bank/question';
import { sumOf } from '../collections';

export interface PastAnswer {
  difficulty: number;
  correct: boolean;
}

export const ANSWERS_FOR_LEVEL = 30;
const FEWEST_ANSWERS = 5;

/** Practice feels right when about this share of answers is correct. */
const COMFORTABLE_ACCURACY = 0.7;
const LEVELS_PER_ACCURACY = 5;

/** How far one session may lean from the questions still unseen. */
const FURTHEST_LEAN = 0.75;

/** How much harder than the whole pool the unseen questions may become. */
const STEEPEST_REMAINDER = 0.25;

const meanDifficulty = (items: { difficulty: number }[]) =>
  sumOf(items, ({ difficulty }) => difficulty) / items.length;

/** The difficulty that would suit a child, or null while too little is known. */
export function levelFrom(answers: PastAnswer[]): number | null {
  if (answers.length < FEWEST_ANSWERS) return null;
  const accuracy = answers.filter(({ correct }) => correct).length / answers.length;
  return meanDifficulty(answers) + (accuracy - COMFORTABLE_ACCURACY) * LEVELS_PER_ACCURACY;
}

/**
 * The mean difficulty for the next `count` questions. Unseen questions always come first, so every
 * easy one taken now is missing later: the aim never leaves a wall of hard ones behind.
 */
export function aimFor(level: number, pool: Question[], unseen: Question[], count: number): number {
  const source = unseen.length > count ? unseen : pool;
  const mean = meanDifficulty(source);
  const leaning = Math.min(Math.max(level, mean - FURTHEST_LEAN), mean + FURTHEST_LEAN);
  const hardestRemainder = (meanDifficulty(pool) + STEEPEST_REMAINDER) * (source.length - count);
  const easiestAffordable = (mean * source.length - hardestRemainder) / count;
  return Math.max(leaning, Math.min(easiestAffordable, mean));
}
