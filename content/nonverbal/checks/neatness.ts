import { drawFigure } from '@/services/figures/nonverbal';
import { readFigure } from '@/services/figures/nonverbal/figure';
import { sidesOf, type Polygon } from '@/services/figures/nonverbal/geometry';
import { outlineOf } from '@/services/figures/nonverbal/outlines';
import { LINE_WIDTH } from '@/services/figures/nonverbal/paint';
import { BLEED } from '@/services/figures/nonverbal/panelTiles';
import type { Point } from '@/services/figures/paths';
import { TILE, type PathShape } from '@/services/figures/types';
import { palette } from '@/theme/palette';
import { remembered, tracesOf } from './sight';

/** Clear space between a stroke and the frame of its box. */
const MARGIN = 2;

/** Minimum distance between copies of a pointer. Any closer, and tips merge with tails. */
const POINTER_CLEARANCE = 9;

function leavesTile(shape: PathShape): boolean {
  // Only the unstroked pattern of a panel runs to the edge. Path data is rounded to a tenth.
  const inset = shape.strokeWidth ? MARGIN + shape.strokeWidth / 2 : -BLEED - 0.1;
  return tracesOf(shape)
    .flat(2)
    .some((value) => value < inset || value > TILE - inset);
}

function distance([x, y]: Point, [a, b]: readonly [Point, Point]): number {
  const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
  const along = ((x - a[0]) * dx + (y - a[1]) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(x - a[0] - share * dx, y - a[1] - share * dy);
}

/** Points close enough together that no other outline can cross between two of them unnoticed. */
const dotsAlong = (outline: Polygon) =>
  sidesOf(outline).flatMap(([a, b]) => {
    const length = Math.ceil(Math.hypot(b[0] - a[0], b[1] - a[1]) / LINE_WIDTH);
    return Array.from({ length }, (_, at): Point => [
      a[0] + ((b[0] - a[0]) * at) / length,
      a[1] + ((b[1] - a[1]) * at) / length,
    ]);
  });

const isSeparatedOnAxis = (a: Polygon, b: Polygon, clearance: number) =>
  [0, 1].some(
    (axis) =>
      Math.min(...a.map((point) => point[axis]!)) - clearance >=
      Math.max(...b.map((point) => point[axis]!))
  );

/** True if the boundaries of `a` and `b` are less than `clearance` apart anywhere. */
export function isCloserThan(a: Polygon, b: Polygon, clearance: number): boolean {
  if (isSeparatedOnAxis(a, b, clearance) || isSeparatedOnAxis(b, a, clearance)) return false;
  const sides = sidesOf(b);
  return dotsAlong(a).some((dot) => sides.some((side) => distance(dot, side) < clearance));
}

const violatesClearance = (outlines: Polygon[], clearance: number) =>
  outlines.some((a, index) => outlines.slice(index + 1).some((b) => isCloserThan(a, b, clearance)));

function hasMultiplePointers(image: string): boolean {
  const { shape, count } = readFigure(image);
  return count > 1 && outlineOf(shape).build === 'pointer';
}

/** What is wrong with a tile as it is drawn. */
export const neatnessFaults = remembered((image: string): string[] => {
  const shapes = drawFigure(image);
  const outlines = shapes.filter(({ stroke }) => stroke === palette.text).flatMap(tracesOf);
  const overlaps = violatesClearance(outlines, LINE_WIDTH);
  const isCrowded = hasMultiplePointers(image) && violatesClearance(outlines, POINTER_CLEARANCE);
  return [
    ...(shapes.length === 0 ? [`${image} is blank`] : []),
    ...(shapes.some(leavesTile) ? [`${image} leaves its tile`] : []),
    ...(overlaps ? [`shapes touch in ${image}`] : []),
    ...(isCrowded ? [`pointers are under ${POINTER_CLEARANCE} units apart in ${image}`] : []),
  ];
});
