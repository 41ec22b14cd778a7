import { palette, tones } from '@/theme/palette';
import { letteringPath } from '../lettering';
import { arrowheadPath, boxPath, circlePath, centreOf, linePath, type Point } from '../paths';
import { GAP, type Box, type Cell, type PathShape, type StemKind, type StemLayout } from '../types';

export const { strong: INK, tint: WASH } = tones.quantitative;

export const solid = (paths: string[], fill: string = INK): PathShape => ({
  d: paths.join(''),
  fill,
});

export const outlined = (paths: string[], fill: string = palette.card): PathShape => ({
  ...solid(paths, fill),
  stroke: INK,
  strokeWidth: 3,
});

export const stroked = (paths: string[], strokeWidth = 3, stroke: string = INK): PathShape => ({
  d: paths.join(''),
  stroke,
  strokeWidth,
});

export const segment = (x1: number, y1: number, x2: number, y2: number) =>
  linePath([
    [x1, y1],
    [x2, y2],
  ]);

export const slab = (x: number, y: number, width: number, height: number, radius: number) =>
  boxPath({ x, y, width, height }, radius);

/** A triangle on a level base. A negative `rise` points it down. */
export const peak = (x: number, baseY: number, width: number, rise: number) =>
  `${linePath([
    [x - width / 2, baseY],
    [x, baseY - rise],
    [x + width / 2, baseY],
  ])}Z`;

export const discIn = (box: Box) => circlePath(centreOf(box), box.width / 2);

export const pointer = (from: Point, tip: Point) =>
  linePath([from, tip]) + arrowheadPath(from, tip, 14);

export const signAt = (sign: string, at: Point) => letteringPath(sign, at, 56);

/** The gap is always framed, so that it looks the same in every presentation. */
export const squareCell = (
  x: number,
  y: number,
  size: number,
  image: string | null,
  framed = false
): Cell => ({ x, y, width: size, height: size, image, framed: framed || image === GAP });

/** Outlines for all cells but the gap. They are quiet and unfilled, so that a lit cell stands out. */
export const holders = (cells: Cell[], outline: (cell: Cell) => string) =>
  stroked(cells.filter(({ image }) => image !== GAP).map(outline), 3, palette.outline);

/** Sets each cell's corner radius to `widthRatio` of its width. A ratio of 0.5 is a circle. */
export const withCornerRadius = (widthRatio: number, kind: StemKind): StemKind => ({
  ...kind,
  layout(parts) {
    const layout = kind.layout(parts);
    const cells = layout.cells.map((cell) => ({ ...cell, cornerRadius: cell.width * widthRatio }));
    return { ...layout, cells };
  },
});

export const panels = (cells: Cell[], radius: number) =>
  holders(cells, (cell) => boxPath(cell, radius));

/** Only pictured amounts are compared by size. */
export const sceneOf = (
  width: number,
  height: number,
  cells: Cell[],
  decor: PathShape[]
): StemLayout => ({
  width,
  height,
  cells,
  decor: decor.filter(({ d }) => d !== ''),
  optionsToScale: !cells.some(({ image }) => image?.startsWith('n:')),
});
