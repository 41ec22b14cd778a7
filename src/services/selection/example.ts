import type { Question } from '../bank/question';

/** The easiest daily question that spoils nothing in the session about to start. */
export function exampleFrom(pool: Question[], upcoming: Question[]): Question {
  const spoils = (question: Question) =>
    Number(upcoming.some(({ similarGroup }) => similarGroup === question.similarGroup));
  return [...pool].sort((a, b) => spoils(a) - spoils(b) || a.difficulty - b.difficulty)[0]!;
}
