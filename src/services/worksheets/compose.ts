import type { Language } from '@/i18n/language';
import type { Question } from '../bank/question';
import { dailyPool, type Bank } from '../bank/shelves';
import type { Area, Grade } from '../bank/vocabulary';
import { diceFor } from '../random';
import { chooseQuestions } from '../selection/choose';

export const QUESTION_COUNTS = [10, 20] as const;

/** Every input of a worksheet. It must never include learner data. */
export interface WorksheetOptions {
  grade: Grade;
  area: Area;
  /** Null selects every skill of `area`. */
  skill: string | null;
  language: Language;
  questionCount: (typeof QUESTION_COUNTS)[number];
}

export interface Worksheet extends WorksheetOptions {
  /** Printed on the questions and on the answer key, so that the two can be matched. */
  code: number;
  questions: Question[];
}

export const getWorksheetPool = (bank: Bank, { grade, area, skill }: WorksheetOptions) =>
  dailyPool(bank, grade, area).filter((question) => skill === null || question.skill === skill);

/** Selects in batches sorted by difficulty. A `similarGroup` appears at most once per batch. */
export function composeWorksheet(bank: Bank, options: WorksheetOptions, seed: string): Worksheet {
  const random = diceFor(seed);
  const emptyHistory = { recent: [], seen: [], answers: [] };
  const questions: Question[] = [];
  let candidates = getWorksheetPool(bank, options);
  while (questions.length < options.questionCount && candidates.length > 0) {
    const missingCount = options.questionCount - questions.length;
    const batch = chooseQuestions(candidates, emptyHistory, missingCount, random);
    questions.push(...batch.sort((a, b) => a.difficulty - b.difficulty));
    candidates = candidates.filter((question) => !batch.includes(question));
  }
  return { ...options, code: random.between(1000, 9999), questions };
}
