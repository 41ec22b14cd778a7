import type { Grade } from '@/services/bank/vocabulary';
import type { FigureKind, Trait } from '@/services/figures/nonverbal/figure';
import type { Dice } from '@/services/random';

export interface Layout {
  stem: 'grid' | 'panel';
  /** Rules run along rows (`r`) or down columns (`c`). Either is called a line. */
  way: 'r' | 'c';
  /** The cells of each line, by their index in the stem. */
  lines: number[][];
  /** Where the gap usually is, and where it makes a question harder. */
  gaps: number[];
  hardGaps: number[];
  load: number;
}

/** A layout whose gap is chosen: it is at this place of this line. */
export interface Board extends Layout {
  gap: number;
  line: number;
  place: number;
  /** How many cells a line has. */
  length: number;
  /** 1 or −1: which way a pattern shifts from one line to the next. */
  slant: number;
}

/** One trait's values over a whole stem, with what it takes to teach them. */
export interface Strand {
  /** By line, then by place. */
  values: number[][];
  /** The phrase that states the rule, about this subject. */
  tell(subject: string): string;
  /** Highlights that show the rule at work in one line. */
  marks(line: number): string[];
  /** The cells to light, if the sentence is about these and not about any line. */
  lit?: number[];
  /** A slip that only this rule can name. */
  slip?(chosen: number): string | undefined;
}

export interface Rule {
  trait: Trait;
  /** What it adds to a question's difficulty. A rule with no load goes without saying. */
  load: number;
  /** Values for the options, of which the first few are used. Any of them can be the answer. */
  offer(dice: Dice, board: Board): number[];
  /** Values for the stem that leave `answer` in the gap. */
  fit(answer: number, offered: number[], dice: Dice, board: Board): Strand;
}

/** One rule, or one mix of rules, in one presentation: a similarGroup. */
export interface Puzzle {
  layout: Layout;
  rules: Rule[];
  /** Makes the puzzle one level harder. It takes the place of any rule for the same trait. */
  twist?: Rule;
  /** `shape` unless given. */
  kind?: FigureKind;
  /** For a puzzle that starts later than its family does. */
  from?: Grade;
}
