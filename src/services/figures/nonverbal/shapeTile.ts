import { palette } from '@/theme/palette';
import { upTo } from '../../collections';
import type { Point } from '../paths';
import type { PathShape } from '../types';
import { entryFor, namesOf, type Traits } from './figure';
import { disc, MIDDLE, oblong, placed, pointsFrom, posed, spansAt, type Polygon } from './geometry';
import { OUTLINE_RADIUS, outlineOf } from './outlines';
import { areasPath, INK, LINE_WIDTH, outlined, spotsPath, strokesPath } from './paint';

export const FILLS = ['empty', 'solid', 'striped', 'dotted'] as const;
const SOLID = FILLS.indexOf('solid') + 1;

const RADII = {
  tiny: { alone: 8, counted: 8 },
  small: { alone: 16, counted: 11 },
  medium: { alone: 26.5, counted: 15 },
  big: { alone: 40, counted: 19 },
};
export const SIZES = namesOf(RADII);

/** With no size of its own, a counted shape leaves room for six copies. */
const USUAL_RADII = { alone: 39, counted: 13.5 };

const ARRANGEMENTS = [
  '0,0',
  '-23,0 23,0',
  '0,-22 -23,22 23,22',
  '-25,-25 25,-25 -25,25 25,25',
  '-29,-29 29,-29 0,0 -29,29 29,29',
  '-31,-19 0,-19 31,-19 -31,19 0,19 31,19',
].map(pointsFrom);

/** Wider spacing by count, so that one pointer's tip stays clear of the next one's tail. */
const POINTER_ARRANGEMENTS: Partial<Record<number, Polygon>> = {
  2: pointsFrom('-25,0 25,0'),
  3: pointsFrom('0,-25 -25,25 25,25'),
};

function getArrangement({ shape, count }: Traits): Polygon {
  const arrangement = entryFor(ARRANGEMENTS, count || 1);
  if (outlineOf(shape).build !== 'pointer') return arrangement;
  return POINTER_ARRANGEMENTS[count] ?? arrangement;
}

const copies = (polygon: Polygon, centres: string) =>
  pointsFrom(centres).map((centre) => placed(polygon, centre));

const TRIM_SHAPES = {
  ring: outlined([disc(43)]),
  frame: outlined([oblong(38)]),
  roof: outlined([pointsFrom('-34,-32 0,-46 34,-32')], palette.sunny),
  stand: outlined(copies(oblong(32, 5), '0,38'), palette.sunny),
  walls: outlined(copies(oblong(4.5, 28), '-38,0 38,0'), palette.sunny),
  beads: outlined(copies(disc(6.5), '-36,-36 36,-36 -36,36 36,36'), palette.sunny),
};
export const TRIMS = namesOf(TRIM_SHAPES);

const STRIPE_PITCH = 7.5;
const SPOT = { pitch: 12, radius: 3 };

const evenlySpaced = (pitch: number) => upTo(13).map((at) => (at - 6) * pitch);

const stripesIn = (edge: Polygon) => evenlySpaced(STRIPE_PITCH).flatMap((y) => spansAt(edge, y));

function spotsIn(edge: Polygon): Polygon {
  const room = SPOT.radius + 0.5;
  return evenlySpaced(SPOT.pitch * 0.87).flatMap((y, row) => {
    const levels = [y - room, y, y + room].map((level) => spansAt(edge, level));
    return evenlySpaced(SPOT.pitch)
      .map((x): Point => [x + ((row % 2) * SPOT.pitch) / 2, y])
      .filter(([x]) =>
        levels.every((spans) => spans.some(([from, to]) => from[0] + room < x && x < to[0] - room))
      );
  });
}

/** Copies of one shape. Its stripes and spots turn with it. With no fill, it is painted light. */
export function stamp(
  { shape, fill, pose }: Pick<Traits, 'shape' | 'fill' | 'pose'>,
  radius: number,
  centres: Polygon = [MIDDLE]
): PathShape[] {
  const { edge, eye } = outlineOf(shape);
  const sized = (points: Polygon) => placed(points, MIDDLE, radius / OUTLINE_RADIUS);
  const spread = (points: Polygon) => centres.map((centre) => placed(posed(points, pose), centre));
  const look = FILLS[fill - 1];
  const edges = spread(sized(edge));
  // A finer outline leaves a small shape room to show its fill.
  const body = (paint?: string) => outlined(edges, paint, radius < 20 ? 2.3 : LINE_WIDTH);
  const eyes = {
    d: spotsPath(spread(sized(eye ? [eye] : [])).flat(), radius / 8),
    fill: look === 'solid' ? palette.card : palette.text,
  };
  if (!look) return [body(palette.sunny), eyes];
  if (look === 'solid') return [body(INK), eyes];
  if (look === 'empty') return [body(palette.card), eyes];
  const texture =
    look === 'striped'
      ? {
          d: strokesPath(stripesIn(sized(edge)).flatMap(spread)),
          stroke: INK,
          strokeWidth: LINE_WIDTH,
        }
      : { d: spotsPath(spread(spotsIn(sized(edge))).flat(), SPOT.radius), fill: INK };
  return [{ d: areasPath(edges), fill: palette.card }, texture, body(), eyes];
}

function radiusOf({ size, count, trim }: Traits): number {
  const radii = size ? RADII[entryFor(SIZES, size)] : USUAL_RADII;
  if (count) return radii.counted;
  return trim ? Math.min(radii.alone, RADII.medium.alone) : radii.alone;
}

export function drawShape(traits: Traits): PathShape[] {
  const { fill, inner, trim } = traits;
  const radius = radiusOf(traits);
  return [
    ...(trim ? [TRIM_SHAPES[entryFor(TRIMS, trim)]] : []),
    ...stamp(traits, radius, getArrangement(traits)),
    ...(inner ? stamp({ shape: inner, fill: fill ? 0 : SOLID, pose: 0 }, radius * 0.47) : []),
  ];
}
