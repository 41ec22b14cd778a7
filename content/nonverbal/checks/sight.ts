import { inChunks, upTo } from '@/services/collections';
import { drawFigure } from '@/services/figures/nonverbal';
import {
  readFigure,
  writeFigure,
  type Figure,
  type Trait,
} from '@/services/figures/nonverbal/figure';
import { spansAt } from '@/services/figures/nonverbal/geometry';
import { SHAPES } from '@/services/figures/nonverbal/outlines';
import type { Point } from '@/services/figures/paths';
import { GAP, TILE, type PathShape } from '@/services/figures/types';

export function remembered<Key, T>(compute: (key: Key) => T): (key: Key) => T {
  const known = new Map<Key, T>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key)!;
  };
}

/** The corners of each separate piece of a path. A round spot gives its four extremes. */
export function tracesOf({ d }: PathShape): Point[][] {
  return d
    .split('M')
    .slice(1)
    .map((piece) => {
      const numbers = piece.match(/-?[\d.]+/g)!.map(Number);
      const [x = 0, y = 0, r = 0] = numbers;
      const corners = piece.includes('a')
        ? [x, y, x + r, y - r, x + 2 * r, y, x + r, y + r]
        : numbers;
      return inChunks(corners, 2) as [number, number][];
    });
}

const cornersOf = (image: string) => drawFigure(image).flatMap(tracesOf).flat();

const covers = (a: Point[], b: Point[]) =>
  b.every(([x, y]) => a.some(([u, v]) => Math.abs(x - u) + Math.abs(y - v) < 1));

export const MARKER_TRAITS: Trait[] = ['shade', 'dot', 'star'];

const POSES = upTo(16);

const silhouettes = remembered((shape: number) =>
  POSES.map((pose) => cornersOf(writeFigure('shape', { shape, pose })))
);

const posesLike = (shape: number, corners: Point[]) =>
  POSES.filter((pose) => covers(silhouettes(shape)[pose]!, corners));

const twinPoses = remembered((shape: number) =>
  silhouettes(shape).map((corners) => posesLike(shape, corners))
);

const FLAG = SHAPES.indexOf('flag') + 1;

/** What a motion does to each pose, found by moving the drawing of a flag and looking at it. */
function motion(eighths: number, flips: boolean): number[] {
  const [cos, sin] = [Math.cos((eighths * Math.PI) / 4), Math.sin((eighths * Math.PI) / 4)];
  const move = ([left, top]: Point): Point => {
    const [x, y] = [(left - TILE / 2) * (flips ? -1 : 1), top - TILE / 2];
    return [TILE / 2 + x * cos - y * sin, TILE / 2 + x * sin + y * cos];
  };
  return silhouettes(FLAG).map((corners) => posesLike(FLAG, corners.map(move))[0]!);
}

export const TURNS = upTo(8).map((eighths) => motion(eighths, false));
export const FLIPS = upTo(8).map((eighths) => motion(eighths, true));

/** A figure as it looks: `poses` are all those that draw the same outline, and `pose` is the first. */
export type Sight = Figure & { image: string; poses: number[] };

export const see = remembered((written: string): Sight => {
  const figure = readFigure(written);
  const poses = figure.shape ? twinPoses(figure.shape)[figure.pose]! : [0];
  const seen = { ...figure, pose: poses[0]! };
  return { ...seen, poses, image: writeFigure(seen.kind, seen) };
});

export const carries = (moved: number[], from: Sight, to: Sight) =>
  from.poses.some((pose) => to.poses.includes(moved[pose]!));

/** Where ink starts or stops at height `y`. An endpoint inside another polygon is not visible. */
function findInkBoundaries(polygons: Point[][], y: number): Point[] {
  const spans = polygons.flatMap((polygon) => spansAt(polygon, y));
  return spans
    .flat()
    .filter(([x]) => !spans.some(([start, end]) => start[0] < x && x < end[0]))
    .map(([x]): Point => [x, 0]);
}

/** Where ink starts or stops along the top, right, bottom and left edge of a piece. */
const edgesOf = remembered((image: string) => {
  const traces = drawFigure(image).flatMap(tracesOf);
  const onTheirSide = traces.map((trace) => trace.map(([x, y]): Point => [y, x]));
  return {
    top: findInkBoundaries(traces, 0),
    right: findInkBoundaries(onTheirSide, TILE),
    bottom: findInkBoundaries(traces, TILE),
    left: findInkBoundaries(onTheirSide, 0),
  };
});

/** A stem with one option in its gap. */
export interface Scene {
  isPanel: boolean;
  rows: Sight[][];
  row: number;
  column: number;
}

export function sceneOf(stem: string, option: string): Scene {
  const [kind, written, ...images] = stem.split('|');
  const [columns, gap] = [Number(written), images.indexOf(GAP)];
  const rows = inChunks(
    images.map((image) => see(image === GAP ? option : image)),
    columns
  );
  return { isPanel: kind === 'panel', rows, row: Math.floor(gap / columns), column: gap % columns };
}

/** True if every line that reaches the edge of a piece goes on in the next piece. */
export function linesJoin({ rows }: Scene): boolean {
  const inView = (stops: Point[]) => stops.filter(([along]) => along > 0 && along < TILE);
  const meet = (a: Point[], b?: Point[]) => !b || (covers(a, inView(b)) && covers(b, inView(a)));
  const edges = rows.map((row) => row.map(({ image }) => edgesOf(image)));
  return edges.every((row, y) =>
    row.every(
      ({ right, bottom }, x) =>
        meet(right, row[x + 1]?.left) && meet(bottom, edges[y + 1]?.[x]?.top)
    )
  );
}
