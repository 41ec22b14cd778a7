import type { Language } from '@/i18n/language';
import type { Question } from '../bank/question';
import { dailyPool, type Bank } from '../bank/shelves';
import type { Area, Grade } from '../bank/vocabulary';
import { diceFor } from '../random';
import { chooseQuestions } from '../selection/choose';

export const SHEET_LENGTHS = [10, 20];

/** All that a worksheet is made from. Nothing about a learner belongs here. */
export interface SheetOrder {
  grade: Grade;
  area: Area;
  /** Null for the whole area. */
  skill: string | null;
  language: Language;
  length: number;
}

export interface Worksheet extends SheetOrder {
  /** Printed on the questions and on their key, so that loose pages can be matched. */
  code: number;
  questions: Question[];
}

const NO_HISTORY = { recent: [], seen: [], answers: [] };

export const sheetPool = (bank: Bank, { grade, area, skill }: SheetOrder) =>
  dailyPool(bank, grade, area).filter((question) => skill === null || question.skill === skill);

/** Easier questions first. A group comes round again only once every group has had its turn. */
export function composeWorksheet(bank: Bank, order: SheetOrder, seed: string): Worksheet {
  const dice = diceFor(seed);
  const questions: Question[] = [];
  let left = sheetPool(bank, order);
  while (questions.length < order.length && left.length > 0) {
    const round = chooseQuestions(left, NO_HISTORY, order.length - questions.length, dice);
    questions.push(...round.sort((a, b) => a.difficulty - b.difficulty));
    left = left.filter((question) => !round.includes(question));
  }
  return { ...order, code: dice.between(1000, 9999), questions };
}
