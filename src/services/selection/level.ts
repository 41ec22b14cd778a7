import type { Question } from '../bank/question';
import { groupBy, sumOf } from '../collections';

export interface PastAnswer {
  difficulty: number;
  correct: boolean;
}

export const ANSWERS_FOR_LEVEL = 60;
const FEWEST_ANSWERS = 5;

/** Practice feels right when about this share of answers is correct. */
const COMFORTABLE_ACCURACY = 0.7;
const LEVELS_PER_ACCURACY = 5;

/** Added to the real answers, so that one lucky session does not raise the level. */
const ACCURACY_PRIOR = { correctCount: 6, answerCount: 10 };

/** The largest change, in levels, that adapting makes to a session's target difficulty. */
const MAX_OFFSET = 0.6;

/** The largest mean excess difficulty that easing may leave among the unseen questions. */
const MAX_UNSEEN_EXCESS = 0.25;

/** The group rules leave no choice among the last unseen questions, so they carry no excess. */
const UNSEEN_RESERVE = 30;

const meanDifficulty = (items: { difficulty: number }[]) =>
  sumOf(items, ({ difficulty }) => difficulty) / items.length;

/** The difficulty that would suit a child, or null while too little is known. */
export function levelFrom(answers: PastAnswer[]): number | null {
  if (answers.length < FEWEST_ANSWERS) return null;
  const correctCount = answers.filter(({ correct }) => correct).length;
  const accuracy =
    (correctCount + ACCURACY_PRIOR.correctCount) / (answers.length + ACCURACY_PRIOR.answerCount);
  return meanDifficulty(answers) + (accuracy - COMFORTABLE_ACCURACY) * LEVELS_PER_ACCURACY;
}

/** Maps each question's id to its difficulty minus the mean difficulty of its skill. */
export function computeExcessById(pool: Question[]): Map<string, number> {
  const entries = [...groupBy(pool, ({ skill }) => skill).values()].flatMap((questions) => {
    const skillMean = meanDifficulty(questions);
    return questions.map(({ id, difficulty }) => [id, difficulty - skillMean] as const);
  });
  return new Map(entries);
}

/**
 * The mean excess difficulty to aim for in a session of `count` questions. Unseen questions always
 * come first, so each easy one used now is missing later: easing stops, and is gradually paid back,
 * before only hard ones remain.
 */
export function computeTargetExcess(
  level: number,
  pool: Question[],
  unseenExcesses: number[],
  count: number
): number {
  const offset = Math.min(Math.max(level - meanDifficulty(pool), -MAX_OFFSET), MAX_OFFSET);
  const adjustableCount = unseenExcesses.length - count - UNSEEN_RESERVE;
  if (adjustableCount < 0) return offset;
  const overflow = sumOf(unseenExcesses, (excess) => excess) - MAX_UNSEEN_EXCESS * adjustableCount;
  return Math.max(offset, Math.min(overflow / count, MAX_UNSEEN_EXCESS));
}
