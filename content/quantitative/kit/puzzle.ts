import type { Bilingual } from '@/i18n/language';
import type { Step } from '@/services/bank/question';
import type { Difficulty, Grade } from '@/services/bank/vocabulary';
import type { Dice } from '@/services/random';
import type { quantitativeSlips } from '@/services/wording/quantitative/slips';

export type Slip = [key: keyof typeof quantitativeSlips, ...values: (string | number)[]];

/** The number that a slip leads to. */
export type Lure = [value: number, ...slip: Slip];

export interface Lesson {
  prompt: Bilingual;
  hint: Step;
  steps: Step[];
  /** The phrases of the written explanation, where they are not simply those of the steps. */
  summary?: string[];
}

/** The numbers of a stem in reading order, the hidden one included, with no look and no options. */
export interface Puzzle {
  numbers: number[];
  gap: number;
  /** What its structure demands. A grade turns this into a difficulty. */
  effort: number;
  /** Where two lead to one number, the earlier names it. */
  lures(): Lure[];
  /** What is wrong with an option that no lure explains. */
  otherwise?(option: number): Slip | undefined;
  teach(keyTile: string): Lesson;
}

export interface Presentation {
  name: string;
  /** The kind of tile that shows a number, and the largest that it can show. */
  tile: string;
  largest: number;
  stem(tiles: string[]): string;
}

/** Each presentation of a rule is one similar group. */
export interface Rule {
  name: string;
  shownAs: Presentation[];
  /** A random puzzle. Those that leave the number range are dropped afterwards. */
  invent(dice: Dice): Puzzle;
  /** Where the rule's range is not the grade's usual one. */
  largest?: number;
}

export interface Syllabus {
  /** The effort that counts as difficulty 1 in this grade. */
  easiest: number;
  /** Daily questions for each group. */
  daily: number;
  form: Difficulty[];
  rules: Rule[];
}

export interface Recipe {
  name: string;
  skill: string;
  grades: Partial<Record<Grade, Syllabus>>;
}

export const answerOf = ({ numbers, gap }: Puzzle) => numbers[gap]!;

/** One point of effort for each demand that a puzzle makes. */
export const demands = (...made: boolean[]) => made.filter(Boolean).length;
