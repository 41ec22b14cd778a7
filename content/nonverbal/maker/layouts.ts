import { inChunks, upTo } from '@/services/collections';
import type { Board, Layout } from './types';

function grid(rows: number, columns: number, hardGaps: number[], load = 0): Layout {
  const cells = upTo(rows * columns);
  const lines = inChunks(cells, columns);
  return { stem: 'grid', way: 'r', lines, gaps: cells.slice(-1), hardGaps, load };
}

export const ROW_OF_4 = grid(1, 4, [1, 2]);
/** Never the middle: whatever stood there, A B ? B A would be a pattern. */
export const ROW_OF_5 = grid(1, 5, [1, 3]);
export const ROW_OF_6 = grid(1, 6, [3, 4]);
export const TWO_BY_TWO = grid(2, 2, [2]);
export const TWO_ROWS = grid(2, 3, [3, 4]);
export const THREE_PAIRS = grid(3, 2, [2, 4]);
export const THREE_BY_THREE = grid(3, 3, [3, 4, 6, 7], 1);

/** A gap on a panel's edge has one neighbour fewer to go by. */
export const PANEL: Layout = {
  ...grid(3, 5, [1, 3, 5, 9, 11, 13]),
  stem: 'panel',
  gaps: [6, 7, 8],
};

/** For rules that cannot be worked backward, or that need all four neighbours. */
export const fixedGap = (layout: Layout): Layout => ({ ...layout, hardGaps: [] });

/** For turns and moves. An interior gap would leave only one step visible. */
export const MOTION_ROW_OF_4 = fixedGap(ROW_OF_4);

/** The same layout on its side, so that its rules run down columns. */
export function downward(layout: Layout): Layout {
  const [count, length] = [layout.lines.length, layout.lines[0]!.length];
  const moved = (cells: number[]) =>
    cells.map((cell) => (cell % length) * count + Math.floor(cell / length));
  const { lines, gaps, hardGaps } = layout;
  return {
    ...layout,
    way: 'c',
    lines: lines.map(moved),
    gaps: moved(gaps),
    hardGaps: moved(hardGaps),
  };
}

export function boardOf(layout: Layout, gap: number, slant: number): Board {
  const line = layout.lines.findIndex((cells) => cells.includes(gap));
  const cells = layout.lines[line]!;
  return { ...layout, gap, slant, line, place: cells.indexOf(gap), length: cells.length };
}

export const overBoard = (board: Board, valueAt: (line: number, place: number) => number) =>
  board.lines.map((cells, line) => cells.map((_, place) => valueAt(line, place)));

export const besideGap = ({ lines, line, place }: Board) =>
  [
    lines[line - 1]?.[place],
    lines[line]![place - 1],
    lines[line]![place + 1],
    lines[line + 1]?.[place],
  ].filter((cell) => cell !== undefined);
