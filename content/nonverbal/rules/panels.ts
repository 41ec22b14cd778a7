import { sumOf, upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import { BURST_CENTRE, BURST_SPAN, readPipes } from '@/services/figures/nonverbal/panelTiles';
import { besideGap, overBoard } from '../maker/layouts';
import { CUBE_WALK } from '../maker/options';
import { say } from '../maker/phrases';
import type { Board, Rule } from '../maker/types';

const inward = (board: Board, cells: number[]) =>
  cells.map((cell) => highlight.hop(cell, board.gap));

/** A square of four quilt blocks, over and over. `unit` gives their quarter turns, row by row. */
export const tiling = (...units: string[]): Rule => ({
  trait: 'corner',
  load: new Set(units[0]).size > 2 ? 4 : 3,
  offer: (dice) => dice.shuffle(upTo(4)),
  fit(answer, _offered, dice, board) {
    const unit = dice.pick(units);
    const turnAt = (line: number, place: number) => Number(unit[(line % 2) * 2 + (place % 2)]);
    const lead = answer + 4 - turnAt(board.line, board.place);
    const twins = board.lines[board.line]!.filter((cell) => (cell - board.gap) % 2 === 0);
    const nearest = twins.find((cell) => Math.abs(cell - board.gap) === 2)!;
    return {
      values: overBoard(board, (line, place) => (turnAt(line, place) + lead) % 4),
      lit: twins,
      tell: () => say('tiled'),
      marks: () => [highlight.slide(nearest, board.gap)],
    };
  },
});

const writePipes = (sides: number[]) => sumOf(upTo(4), (side) => sides[side]! * 3 ** side);

/** A network in which each side of a piece takes one of these gauges: see `readPipes`. */
export const plumbing = (gauges: number[], load: number): Rule => ({
  trait: 'pipes',
  load,
  offer(dice) {
    const axes = dice.shuffle(upTo(4));
    // The side that all options share has a pipe, so that no option is bare.
    const choices = axes.map((axis) =>
      dice.sample(axis === 3 ? gauges.filter(Boolean) : gauges, 2)
    );
    return CUBE_WALK.map((corner) =>
      writePipes(axes.map((axis, side) => choices[side]![corner[axis] ?? 0]!))
    );
  },
  fit(answer, _offered, dice, board) {
    const { lines, line, place, length } = board;
    const seams = () =>
      upTo(lines.length + 1).map(() => upTo(length + 1).map(() => dice.pick([...gauges, 1])));
    const [above, before] = [seams(), seams()];
    const sides = (row: number, column: number): [number[], number][] => [
      [above[row]!, column],
      [before[row]!, column + 1],
      [above[row + 1]!, column],
      [before[row]!, column],
    ];
    const own = readPipes(answer);
    sides(line, place).forEach(([seam, at], side) => (seam[at] = own[side]!));
    const feeding = [-length, 1, length, -1]
      .filter((_, side) => own[side])
      .map((away) => board.gap + away);
    return {
      values: overBoard(board, (row, column) =>
        writePipes(sides(row, column).map(([seam, at]) => seam[at]!))
      ),
      lit: feeding,
      tell: () => say('joined'),
      marks: () => inward(board, feeding),
    };
  },
});

/** Opposite pieces can differ only in where their stripes start, so options never hold both. */
const AWAY_FROM_CENTRE = [0, 1, BURST_SPAN - 1, BURST_SPAN, BURST_SPAN + 1];

/** One large figure that spreads from a centre in the gap or next to it. */
export const spreading = (burst: number, load: number): Rule => ({
  trait: 'spot',
  load,
  offer: (dice) =>
    dice.shuffle(AWAY_FROM_CENTRE).map((away) => BURST_CENTRE + dice.pick([away, -away])),
  fit(answer, _offered, _dice, board) {
    const values = overBoard(
      board,
      (line, place) => answer + (line - board.line) * BURST_SPAN + place - board.place
    );
    const centre = values.flat().indexOf(BURST_CENTRE);
    return {
      values,
      lit: [centre],
      tell: () => say('spreads', burst),
      marks: () => inward(board, centre === board.gap ? besideGap(board) : [centre]),
    };
  },
});
