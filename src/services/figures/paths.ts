import type { Box } from './types';

export type Point = readonly [x: number, y: number];

/** A tenth of a unit is finer than any screen shows, and keeps path data short. */
export const tenth = (value: number) => Math.round(value * 10) / 10;

export const linePath = (points: readonly Point[]) =>
  `M${points.map(([x, y]) => `${tenth(x)} ${tenth(y)}`).join('L')}`;

export const polygonPath = (points: readonly Point[]) => `${linePath(points)}Z`;

export function circlePath([x, y]: Point, radius: number): string {
  const r = tenth(radius);
  return `M${tenth(x - r)} ${tenth(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
}

export function boxPath({ x, y, width, height }: Box, radius: number): string {
  const r = tenth(radius);
  const across = tenth(width - 2 * r);
  const down = tenth(height - 2 * r);
  const corner = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  return (
    `M${tenth(x + r)} ${tenth(y)}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`
  );
}

/** The two barbs of an arrow that arrives at `tip` from the direction of `from`. */
export function arrowheadPath(from: Point, tip: Point, length: number): string {
  const back = Math.atan2(from[1] - tip[1], from[0] - tip[0]);
  const barb = (spread: number): Point => [
    tip[0] + length * Math.cos(back + spread),
    tip[1] + length * Math.sin(back + spread),
  ];
  return linePath([barb(0.6), tip, barb(-0.6)]);
}

export const centreOf = (box: Box): Point => [box.x + box.width / 2, box.y + box.height / 2];
