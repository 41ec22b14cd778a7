import { highlight } from '@/services/figures/highlights';
import type { sentences } from '@/services/wording/nonverbal/sentences';
import type { slips } from '@/services/wording/nonverbal/slips';
import { writePhrase, type PhraseWriter } from '@/services/wording/phrase';
import type { Board } from './types';

export const say: PhraseWriter<typeof sentences> = writePhrase;
export const blame: PhraseWriter<typeof slips> = writePhrase;

/** One highlight for each step from a cell of a line to the next. */
export const eachStep =
  (board: Board, mark: (from: number, to: number, step: number) => string) => (line: number) => {
    const cells = board.lines[line]!;
    return cells.slice(1).map((to, step) => mark(cells[step]!, to, step));
  };

export const arrows = (board: Board, label = '') =>
  eachStep(board, (from, to) => highlight.hop(from, to, label));

/** Pins each cell's value on it: as a letter if the values are listed, or else as a number. */
export const badges = (board: Board, values: number[][], listed?: number[]) => (line: number) =>
  values[line]!.map((value, place) =>
    highlight.tag(board.lines[line]![place]!, listed ? 'ABC'.charAt(listed.indexOf(value)) : value)
  );
