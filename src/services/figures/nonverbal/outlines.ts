import { upTo } from '../../collections';
import type { Point } from '../paths';
import { entryFor, namesOf } from './figure';
import {
  arc,
  disc,
  oblong,
  placed,
  pointsFrom,
  polar,
  spiked,
  symmetric,
  type Polygon,
} from './geometry';

/** Outlines reach about this far from their middle. */
export const OUTLINE_RADIUS = 10;

interface Outline {
  edge: Polygon;
  eye?: Point;
  /** A pointer is the same on both sides and points up. A lopsided shape stands facing right. */
  build?: 'pointer' | 'lopsided';
}

const pointer = (half: Polygon, eye?: Point): Outline => ({
  edge: symmetric(half),
  eye,
  build: 'pointer',
});

const lopsided = (edge: Polygon, eye?: Point): Outline => ({ edge, eye, build: 'lopsided' });

const OUTLINES = {
  circle: { edge: disc(9.5) },
  square: { edge: oblong(8.6) },
  triangle: { edge: pointsFrom('0,-9.5 10,8.5 -10,8.5') },
  diamond: { edge: spiked(4, 10.4, 7.6) },
  star: { edge: placed(spiked(10, 10.6, 5), [0, 0.8]) },
  heart: { edge: symmetric([[0, -5.2], ...arc([4.8, -3.8], 5, -65, 130), [0, 9.5]]) },
  hexagon: { edge: spiked(6, 10.4) },
  cross: { edge: symmetric(pointsFrom('3.4,-9.6 3.4,-3.4 9.6,-3.4 9.6,3.4 3.4,3.4 3.4,9.6')) },
  moon: { edge: [...arc([2, 0], 9.8, 150, 390), ...arc([8, 0], 8.5, -15, -165)] },
  house: { edge: symmetric(pointsFrom('0,-10.4 10,-1.6 7.4,-1.6 7.4,9 0,9')) },
  shield: { edge: symmetric([[0, -10], [8.6, -7.4], ...arc([-1.4, 0.2], 10, 90, 165), [0, 10.2]]) },
  flower: {
    edge: upTo(6).flatMap((at) =>
      arc(polar(6.6, at * 60), 3.6, at * 60 - 96.4, at * 60 + 96.4).slice(1)
    ),
  },
  drop: { edge: symmetric([[0, -10.4], ...arc([0, 3], 7, 58, 180)]) },
  arrow: pointer(pointsFrom('0,-10.4 7.8,-1 3,-1 3,10')),
  fish: pointer([[0, -10.6], ...arc([-3, -2.8], 8.4, 28, 150), [5.4, 9.6], [0, 8]], [0, -5.6]),
  rocket: pointer(pointsFrom('0,-11 2.6,-8 4,-4 4,1.6 7,5.2 7,8 2.6,6.4 2,8.8'), [0, -3.4]),
  tree: pointer(pointsFrom('0,-10.6 5.4,-3 2.8,-3 8,5 2,5 2,10')),
  mushroom: pointer([...arc([0, 0.4], 9.8, 0, 90), ...pointsFrom('2.8,0.4 3.6,9.6')]),
  flag: lopsided(pointsFrom('-7.5,-10 9,-10 5,-4.5 9,1 -4,1 -4,10 -7.5,10')),
  mitten: lopsided([
    ...arc([-3, -4.4], 5.6, -90, 90),
    [2.6, -0.6],
    ...arc([7, -1.2], 2.6, -45, 135),
    ...pointsFrom('2,6.4 2,10 -7.6,10 -7.6,6.4 -8.6,3.6'),
  ]),
  key: lopsided(
    [
      ...arc([-2, -5.4], 5, -158, 158),
      ...pointsFrom('-0.1,1.6 7,1.6 7,4.6 2.6,4.6 2.6,7 7,7 7,10 -3.9,10'),
    ],
    [-2, -5.6]
  ),
  boat: lopsided(
    pointsFrom('-4.6,-10.4 8.6,1.6 -2,1.6 -2,4.2 10,4.2 6.4,9.6 -6.4,9.6 -10,4.2 -4.6,4.2')
  ),
  duck: lopsided(
    [
      ...arc([2.6, -5.4], 4.2, -145, 70),
      ...pointsFrom('10.4,-4.8 6,-3 5,-1.2'),
      ...arc([2.6, 3.8], 5.2, 40, 180),
      ...arc([-2.6, 1.8], 7.2, 180, 270),
      ...pointsFrom('-10,-2.6 -5.6,0.2 0,0.2'),
    ],
    [3, -6]
  ),
  chair: lopsided(pointsFrom('-7,-10 -3.2,-10 -3.2,0 7,0 7,10 3.4,10 3.4,4 -3.4,4 -3.4,10 -7,10')),
  note: lopsided([
    ...pointsFrom('-2,-10 1,-10 9,-6 9,-1 1,-4.6'),
    ...arc([-3.6, 5.4], 4.6, 90, 380),
  ]),
  hook: lopsided(pointsFrom('-8,-10 8,-10 8,1 3.4,1 3.4,-5.4 -3.4,-5.4 -3.4,10 -8,10')),
} satisfies Record<string, Outline>;

export const SHAPES = namesOf(OUTLINES);

export const outlineOf = (shape: number): Outline => OUTLINES[entryFor(SHAPES, shape)];
