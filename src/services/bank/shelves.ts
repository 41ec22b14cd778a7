import type { Question } from './schema';
import type { Area, Form, Grade } from './vocabulary';

/** The validated questions of one grade and area, with each form in its own order. */
export type Bank = (grade: Grade, area: Area) => Question[];

export const dailyPool = (bank: Bank, grade: Grade, area: Area) =>
  bank(grade, area).filter(({ pool }) => pool === 'daily');

export const formQuestions = (bank: Bank, grade: Grade, area: Area, form: Form) =>
  bank(grade, area).filter(({ pool }) => pool === `form${form}`);
