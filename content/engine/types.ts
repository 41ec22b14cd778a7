import type { Bilingual } from '@/i18n/language';
import type { Question, Step } from '@/services/bank/question';
import type { Difficulty, Grade, Pool } from '@/services/bank/vocabulary';
import type { Dice } from '@/services/random';

/** A question before it has an id, an order for its options, or a place in the bank. */
export interface Draft {
  difficulty: Difficulty;
  prompt: Bilingual;
  stem: string | null;
  key: string;
  wrong: { image: string; slip: string }[];
  explanation: Bilingual;
  steps: Step[];
  hint: Step;
}

/** What a child would call "the same puzzle again". */
export interface Group {
  name: string;
  /** How many daily questions to draw. */
  daily: number;
  /** One attempt, or null if it came to nothing. `wanted` is the difficulty being looked for. */
  draw(dice: Dice, wanted: Difficulty): Draft | null;
}

export interface Family {
  name: string;
  skill: string;
  /** Empty for a grade that does not have this family. */
  groups(grade: Grade): Group[];
  /** The difficulty of each position that it fills in both forms. A grade's families fill 40. */
  formSlots: Partial<Record<Grade, Difficulty[]>>;
}

export interface PlacedDraft extends Draft {
  grade: Grade;
  pool: Pool;
  skill: string;
  /** `family/group`. */
  similarGroup: string;
}

/** Scores each option without seeing the stem or the key. It picks the highest; ties are split. */
export type Guesser = (images: string[]) => number[];

export interface AreaContent {
  /** Every question of the area. The two forms of a grade list their twins in the same order. */
  draw(): PlacedDraft[];
  /** The fairness gate: why a finished question may not ship. */
  faultsOf(question: Question): string[];
  /** Blind guessers that know this area's figures, beside those that see only pixels. */
  guessers(bank: Question[]): Record<string, Guesser>;
  /** Checks and figures that concern the area as a whole. */
  survey?(bank: Question[]): { notes: string[]; faults: string[] };
}
