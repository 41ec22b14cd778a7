import { palette } from '@/theme/palette';
import { upTo } from '../../collections';
import type { Point } from '../paths';
import { TILE, type PathShape } from '../types';
import { entryFor, namesOf, type Traits } from './figure';
import {
  arc,
  cutToSquare,
  disc,
  HALF,
  MIDDLE,
  oblong,
  placed,
  pointsFrom,
  polar,
  reversed,
  turned,
  type Polygon,
} from './geometry';
import { areasPath, INK, outlined } from './paint';
import { stamp } from './shapeTile';

/** Pieces overlap their neighbours by this many units, or a pale seam would show between them. */
export const BLEED = 0.75;

const flooded = (polygons: Polygon[], fill: string): PathShape => ({
  d: areasPath(polygons.map((polygon) => placed(polygon, MIDDLE, 1 + BLEED / HALF))),
  fill,
});

function ribbon(points: number, heightAt: (at: number) => number): Polygon {
  const spine = upTo(points + 1).map((at): Point => [(at * TILE) / points - HALF, heightAt(at)]);
  return [...placed(spine, [0, -4.5]), ...reversed(placed(spine, [0, 4.5]))];
}

const createBeads = (xOffsets: number[]) => xOffsets.map((x) => placed(disc(8), [x, 0]));
const INNER_BEADS = createBeads([-12.5, 12.5]);
const OUTER_BEADS = createBeads([-37.5, 37.5]);

const BAND_POLYGONS = {
  thin: [oblong(HALF, 3)],
  double: [-8, 8].map((y) => placed(oblong(HALF, 3), [0, y])),
  thick: [oblong(HALF, 13)],
  wavy: [ribbon(24, (at) => 10 * Math.cos((at * Math.PI) / 12))],
  zigzag: [ribbon(8, (at) => (at % 2 ? -7 : 7))],
  beaded: [...INNER_BEADS, ...OUTER_BEADS],
};
export const BANDS = namesOf(BAND_POLYGONS);

/** Omits the inner beads if `isCenterOccluded`, since partly hidden beads look like artifacts. */
function getBandPolygons(band: number, isCenterOccluded: boolean): Polygon[] {
  if (!band) return [];
  const name = entryFor(BANDS, band);
  return name === 'beaded' && isCenterOccluded ? OUTER_BEADS : BAND_POLYGONS[name];
}

export function drawWeave(traits: Traits): PathShape[] {
  const { across, down, shape } = traits;
  const offsets = shape || (across && down) ? [0] : [-HALF / 2, HALF / 2];
  const positionBand = (polygons: Polygon[], degrees: number) =>
    polygons.flatMap((polygon) => offsets.map((y) => turned(placed(polygon, [0, y]), degrees)));
  const verticalBand = getBandPolygons(down, shape > 0 || across > 0);
  const horizontalBand = getBandPolygons(across, shape > 0);
  return [
    flooded(positionBand(verticalBand, 90), across ? palette.outline : INK),
    flooded(positionBand(horizontalBand, 0), INK),
    ...(shape ? stamp(traits, 23) : []),
  ];
}

const TOP_LEFT: Point = [-HALF, -HALF];
const quarterDisc = (radius: number) => [TOP_LEFT, ...arc(TOP_LEFT, radius, 90, 180)];
const fromCorner = (points: string) => (size: number) => placed(pointsFrom(points), TOP_LEFT, size);

/** Each block grows from the top left corner to a given size. */
const BLOCK_POLYGONS = {
  triangle: fromCorner('0,0 1,0 0,1'),
  fan: quarterDisc,
  square: fromCorner('0,0 0.68,0 0.68,0.68 0,0.68'),
  leaf: (size: number) =>
    placed([...arc([0, 1], 1, 0, 90), ...arc([1, 0], 1, 180, 270)], TOP_LEFT, size),
};
export const BLOCKS = namesOf(BLOCK_POLYGONS);

/** `corner` counts quarter turns from the top left. */
export function drawQuilt({ block, corner }: Traits): PathShape[] {
  const sized = (size: number) => [
    turned(BLOCK_POLYGONS[entryFor(BLOCKS, block)](size), corner * 90),
  ];
  return [
    flooded([...sized(TILE), ...sized(HALF).map(reversed)], INK),
    flooded(sized(HALF), palette.sunny),
  ];
}

/** For the top, right, bottom and left side: no pipe (0), a thick one (1) or a thin one (2). */
export const readPipes = (pipes: number) =>
  upTo(4).map((side) => Math.floor(pipes / 3 ** side) % 3);

export function drawPipes({ pipes }: Traits): PathShape[] {
  const arms = readPipes(pipes).flatMap((gauge, side) =>
    gauge ? [turned(placed(oblong(gauge === 1 ? 13 : 4, HALF / 2), [0, -HALF / 2]), side * 90)] : []
  );
  return [flooded(arms, INK), outlined([disc(18)], palette.sunny)];
}

export const RING_WIDTH = 22;
const RING_COUNT = 13;
const SEGMENT_DEGREES = 3.75;

/** Extends one segment past 90 degrees, so that adjacent quadrants overlap without a seam. */
const createQuadrantArc = (radius: number) =>
  upTo(90 / SEGMENT_DEGREES + 2).map((index) => polar(radius, index * SEGMENT_DEGREES));

/**
 * A ring as four quadrants. Clipping a whole ring to a tile leaves zero-width edges along the
 * tile boundary, which antialiasing renders as hairlines. Clipping a quadrant does not.
 */
function createRingQuadrants(ringIndex: number): Polygon[] {
  const innerRadius = (2 * ringIndex + 0.7) * RING_WIDTH;
  const quadrant = [
    ...createQuadrantArc(innerRadius + RING_WIDTH),
    ...reversed(createQuadrantArc(innerRadius)),
  ];
  return [0, 90, 180, 270].map((degrees) => turned(quadrant, degrees));
}

const BURST_POLYGONS = {
  circle: () => upTo(RING_COUNT).flatMap(createRingQuadrants),
  ray: () => upTo(12).map((at) => [MIDDLE, polar(600, at * 30 - 7), polar(600, at * 30 + 7)]),
};
export const BURSTS = namesOf(BURST_POLYGONS);

/** A `spot` is a place in a square of this many tiles a side, whose middle is the burst's centre. */
export const BURST_SPAN = 9;
export const BURST_CENTRE = (BURST_SPAN ** 2 - 1) / 2;

/** How many tiles right of and below the centre a piece lies. */
export function readSpot(spot: number): Point {
  const reach = (BURST_SPAN - 1) / 2;
  return [(spot % BURST_SPAN) - reach, Math.floor(spot / BURST_SPAN) - reach];
}

export function drawBurst({ burst, spot }: Traits): PathShape[] {
  const [right, below] = readSpot(spot);
  const pieces = BURST_POLYGONS[entryFor(BURSTS, burst)]()
    .map((polygon) => cutToSquare(placed(polygon, [-right * TILE, -below * TILE]), HALF + BLEED))
    .filter(({ length }) => length > 2);
  return [{ d: areasPath(pieces), fill: INK }];
}
