import type { Area } from '../bank/vocabulary';
import { sumOf } from '../collections';

export interface AnswerCounts {
  /** Answered questions only. */
  attempted: number;
  correct: number;
}

export interface Tally extends AnswerCounts {
  /** Questions left unanswered. They are reported beside the accuracy, never included in it. */
  blank: number;
}

export interface SkillTally extends Tally {
  area: Area;
  skill: string;
}

export const MIN_ATTEMPTS = 5;

export const hasEnoughAttempts = ({ attempted }: AnswerCounts) => attempted >= MIN_ATTEMPTS;

/** From 0 to 1. Requires `attempted` > 0. */
export const getAccuracy = ({ correct, attempted }: AnswerCounts) => correct / attempted;

/** Sorts by descending accuracy, then by descending attempts. */
export const compareHighestFirst = (a: AnswerCounts, b: AnswerCounts) =>
  getAccuracy(b) - getAccuracy(a) || b.attempted - a.attempted;

/** An integer that is 0 or 100 only when exact, so 299 of 300 does not display as perfect. */
export function getPercent(counts: AnswerCounts): number {
  const percent = (100 * counts.correct) / counts.attempted;
  if (percent === 0 || percent === 100) return percent;
  return Math.min(99, Math.max(1, Math.round(percent)));
}

export const sumTallies = (tallies: Tally[]): Tally => ({
  attempted: sumOf(tallies, ({ attempted }) => attempted),
  correct: sumOf(tallies, ({ correct }) => correct),
  blank: sumOf(tallies, ({ blank }) => blank),
});

export const formatPercent = (counts: AnswerCounts) => `${getPercent(counts)}%`;
