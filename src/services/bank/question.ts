import type { Language } from '@/i18n/language';
import type { Option, Question } from './schema';

export type { Option, Question, Step } from './schema';

export const promptOf = (question: Question, language: Language) =>
  language === 'es' ? question.promptEs : question.promptEn;

export const explanationOf = (question: Question, language: Language) =>
  language === 'es' ? question.explanationEs : question.explanationEn;

export const optionOf = (question: Question, optionId: string | null) =>
  question.options.find((option) => option.id === optionId);

/** Validation has already proved that the key is among the options. */
export const keyOf = (question: Question): Option => optionOf(question, question.correctOptionId)!;
