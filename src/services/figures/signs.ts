import { palette, tones, type ToneName } from '@/theme/palette';
import { distinct } from '../collections';
import { cornerOf } from './drawing';
import { cellsOf, type Highlight } from './highlights';
import { letteringPath, letteringWidth } from './lettering';
import { arrowheadPath, boxPath, centreOf, circlePath, linePath, type Point } from './paths';
import { GAP, type Cell, type PathShape } from './types';

const BADGE = { height: 32, fontSize: 24 };

function badge(label: string, [x, y]: Point, color: string): PathShape[] {
  const width = Math.max(BADGE.height, letteringWidth(label, BADGE.fontSize) + 14);
  const box = { x: x - width / 2, y: y - BADGE.height / 2, width, height: BADGE.height };
  return [
    { d: boxPath(box, BADGE.height / 2), fill: color, stroke: palette.card, strokeWidth: 2 },
    { d: letteringPath(label, [x, y], BADGE.fontSize), fill: palette.card },
  ];
}

/** Three quarters of a circle with an arrowhead, running the way the figure turns. */
function turnSymbol([x, y]: Point, degrees: number): string {
  const way = Math.sign(degrees);
  const tip: Point = [x + way * 9, y + 2];
  const arc = `M${x} ${y + 9}A9 9 0 1 ${way > 0 ? 1 : 0} ${tip[0]} ${tip[1]}`;
  return arc + arrowheadPath([tip[0] - way * 2, y - 8], tip, 7);
}

/** A mirror line with a wedge on each side. */
function flipSymbol([x, y]: Point, axis: 'x' | 'y'): string {
  const at = (across: number, along: number): Point =>
    axis === 'x' ? [x + across, y + along] : [x + along, y + across];
  const wedge = (side: number) =>
    `${linePath([at(side * 5, -6), at(side * 11, 6), at(side * 5, 6)])}Z`;
  return linePath([at(0, -11), at(0, 11)]) + wedge(1) + wedge(-1);
}

/** A curve that keeps clear of what the cells hold: over a row, beside a column, or straight. */
function route(from: Cell, to: Cell): [start: Point, bend: Point, end: Point] {
  const [[x1, y1], [x2, y2]] = [centreOf(from), centreOf(to)];
  const [midX, midY] = [(x1 + x2) / 2, (y1 + y2) / 2];
  if (Math.abs(y2 - y1) < from.height / 2) {
    const lead = Math.sign(x2 - x1) * 8;
    const rise = Math.abs(x2 - x1) > from.width * 1.8 ? 36 : 26;
    return [
      [x1 + lead, from.y + 12],
      [midX, Math.min(from.y, to.y) - rise],
      [x2 - lead, to.y + 12],
    ];
  }
  if (Math.abs(x2 - x1) < from.width / 4) {
    const [lead, edge] = [Math.sign(y2 - y1) * 8, from.x + from.width];
    return [
      [edge - 12, y1 + lead],
      [edge + 12, midY],
      [edge - 12, y2 - lead],
    ];
  }
  const along = (share: number): Point => [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];
  return [along(0.2), [midX, midY], along(0.8)];
}

function arrow(
  mark: Extract<Highlight, { from: number }>,
  cells: Cell[],
  color: string
): PathShape[] {
  const [start, bend, end] = route(cells[mark.from]!, cells[mark.to]!);
  const d = `M${start.join(' ')}Q${bend.join(' ')} ${end.join(' ')}${arrowheadPath(bend, end, 12)}`;
  const line = [
    { d, stroke: palette.card, strokeWidth: 8 },
    { d, stroke: color, strokeWidth: 4 },
  ];
  const top: Point = [(start[0] + 2 * bend[0] + end[0]) / 4, (start[1] + 2 * bend[1] + end[1]) / 4];
  if (mark.kind === 'slide') return line;
  if (mark.kind === 'hop') return mark.label ? [...line, ...badge(mark.label, top, color)] : line;
  const symbol = mark.kind === 'turn' ? turnSymbol(top, mark.degrees) : flipSymbol(top, mark.axis);
  return [
    ...line,
    { d: circlePath(top, 19), fill: color, stroke: palette.card, strokeWidth: 2 },
    { d: symbol, stroke: palette.card, strokeWidth: 2.6 },
  ];
}

/** One step's highlights as a still: tints to go under the stem, and signs to go over it. */
export function signsFor(cells: Cell[], marks: Highlight[], tone: ToneName) {
  const { strong, tint } = tones[tone];
  // A gap that shows its answer has an outline of its own.
  const showsAnswer = marks.some(({ kind }) => kind === 'answer');
  const lit = distinct(marks.flatMap(cellsOf))
    .map((index) => cells[index]!)
    .filter(({ image }) => !(showsAnswer && image === GAP))
    .map((cell) => boxPath(cell, cornerOf(cell)))
    .join('');
  const signs = marks.flatMap((mark) => {
    if ('from' in mark) return arrow(mark, cells, tones.accent.strong);
    if (mark.kind !== 'tag') return [];
    const { x, y } = cells[mark.cell]!;
    return badge(
      mark.label,
      [x + letteringWidth(mark.label, BADGE.fontSize) / 2, y + 4],
      tones.accent.strong
    );
  });
  return {
    under: lit ? [{ d: lit, fill: tint }] : [],
    over: lit ? [{ d: lit, stroke: strong, strokeWidth: 3.5 }, ...signs] : signs,
  };
}
