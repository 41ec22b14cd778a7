import { distinct } from '@/services/collections';
import { writeFigure, type Figure } from '@/services/figures/nonverbal/figure';
import { GAP } from '@/services/figures/types';
import type { Dice } from '@/services/random';
import type { Board, Rule, Strand } from './types';

export interface Offer {
  rule: Rule;
  values: number[];
}

export interface Stem {
  image: string;
  board: Board;
  /** Every cell, with the key in the gap. */
  figures: Figure[];
  strands: (Strand & Pick<Rule, 'trait' | 'load'>)[];
}

export const imageOf = (figure: Figure) => writeFigure(figure.kind, figure);

/** How a sentence refers to these figures: see `subjectName`. */
export function subjectOf(figures: Figure[]): string {
  const [shape, ...others] = distinct(figures.map((figure) => figure.shape));
  if (others.length > 0) return '0+';
  return `${shape}${figures.some(({ count }) => count > 1) ? '+' : ''}`;
}

export function stemAround(key: Figure, offers: Offer[], board: Board, dice: Dice): Stem {
  const figures = board.lines.flat().map(() => ({ ...key }));
  const strands = offers.map(({ rule: { trait, load, fit }, values: offered }) => {
    const strand = fit(key[trait], offered, dice, board);
    board.lines.forEach((cells, line) =>
      cells.forEach((cell, place) => (figures[cell]![trait] = strand.values[line]![place]!))
    );
    return { ...strand, trait, load };
  });
  const columns = board.way === 'r' ? board.length : board.lines.length;
  const tiles = figures.map((figure, cell) => (cell === board.gap ? GAP : imageOf(figure)));
  return { image: [board.stem, columns, ...tiles].join('|'), board, figures, strands };
}
