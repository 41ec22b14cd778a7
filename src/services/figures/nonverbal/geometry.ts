import { inChunks, upTo } from '../../collections';
import type { Point } from '../paths';
import { TILE } from '../types';

/** Points around the middle of a tile, with y growing downward. */
export type Polygon = readonly Point[];

export const HALF = TILE / 2;
export const MIDDLE: Point = [0, 0];

/** A pose is 0 to 7 eighths of a clockwise turn, plus this much if the shape is mirrored first. */
export const MIRRORED = 8;

/** Degrees run clockwise from straight up. */
export function polar(radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

export const pointsFrom = (text: string): Polygon =>
  inChunks(text.split(/[ ,]/).map(Number), 2).map(([x, y]) => [x!, y!]);

export const placed = (polygon: Polygon, [left, top]: Point, scale = 1): Polygon =>
  polygon.map(([x, y]) => [left + x * scale, top + y * scale]);

export function turned(polygon: Polygon, degrees: number): Polygon {
  const [sine, minusCosine] = polar(1, degrees);
  return polygon.map(([x, y]) => [-x * minusCosine - y * sine, x * sine - y * minusCosine]);
}

const mirrored = (polygon: Polygon): Polygon => polygon.map(([x, y]) => [-x, y]);

export const posed = (polygon: Polygon, pose: number) =>
  turned(pose >= MIRRORED ? mirrored(polygon) : polygon, pose * 45);

export const reversed = (polygon: Polygon): Polygon => [...polygon].reverse();

/** A whole outline from its right half. */
export const symmetric = (half: Polygon): Polygon => [
  ...half,
  ...reversed(mirrored(half.filter(([x]) => Math.abs(x) > 0.01))),
];

export function arc(centre: Point, radius: number, from: number, to: number): Polygon {
  const steps = Math.ceil(Math.abs(to - from) / 7.5);
  const points = upTo(steps + 1).map((at) => polar(radius, from + ((to - from) * at) / steps));
  return placed(points, centre);
}

export const disc = (radius: number) => arc(MIDDLE, radius, 0, 360).slice(1);

/** Corners evenly spaced around the middle, taking their distance from each radius in turn. */
export const spiked = (corners: number, ...radii: number[]): Polygon =>
  upTo(corners).map((at) => polar(radii[at % radii.length]!, (at * 360) / corners));

export const oblong = (halfWidth: number, halfHeight = halfWidth): Polygon => [
  [-halfWidth, -halfHeight],
  [halfWidth, -halfHeight],
  [halfWidth, halfHeight],
  [-halfWidth, halfHeight],
];

export const sidesOf = (polygon: Polygon) =>
  polygon.map((point, at) => [point, polygon[(at + 1) % polygon.length]!] as const);

function meeting(a: Point, b: Point, axis: 0 | 1, level: number): Point {
  const share = (level - a[axis]) / (b[axis] - a[axis]);
  return [a[0] + share * (b[0] - a[0]), a[1] + share * (b[1] - a[1])];
}

/** The stretches of a level line that lie inside a polygon. */
export function spansAt(polygon: Polygon, y: number) {
  const crossings = sidesOf(polygon)
    .filter(([a, b]) => a[1] <= y !== b[1] <= y)
    .map(([a, b]) => meeting(a, b, 1, y))
    .sort((a, b) => a[0] - b[0]);
  return inChunks(crossings, 2) as [Point, Point][];
}

function cutAt(polygon: Polygon, axis: 0 | 1, level: number): Polygon {
  const inside = (point: Point) => point[axis] / level <= 1;
  return sidesOf(polygon).flatMap(([a, b]) => [
    ...(inside(a) ? [a] : []),
    ...(inside(a) === inside(b) ? [] : [meeting(a, b, axis, level)]),
  ]);
}

export const cutToSquare = (polygon: Polygon, reach: number) =>
  cutAt(cutAt(cutAt(cutAt(polygon, 0, reach), 0, -reach), 1, reach), 1, -reach);
