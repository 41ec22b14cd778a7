import { upTo } from '../../collections';
import type { Point } from '../paths';
import { entryFor, namesOf, type Traits } from './figure';
import {
  arc,
  disc,
  MIDDLE,
  oblong,
  placed,
  pointsFrom,
  polar,
  symmetric,
  turned,
  type Polygon,
} from './geometry';

/** A `cell` is part of a board, and is drawn faintly even when it is off. */
export type SlotStyle = 'cell' | 'line' | 'loop' | 'blob' | 'petal' | 'peg';

export interface Slot {
  style: SlotStyle;
  centre: Point;
  polygons: Polygon[];
}

/** Slots clockwise around the middle, from one that is drawn straight up. */
const around = (count: number, style: SlotStyle, reach: number, polygon: Polygon, from = 0) =>
  upTo(count).map((at): Slot => {
    const degrees = from + (at * 360) / count;
    return { style, centre: polar(reach, degrees), polygons: [turned(polygon, degrees)] };
  });

const dotted = (style: SlotStyle, centres: Polygon, polygon: Polygon) =>
  centres.map((centre): Slot => ({ style, centre, polygons: [placed(polygon, centre)] }));

const centred = (style: SlotStyle, ...polygons: Polygon[]): Slot => ({
  style,
  centre: MIDDLE,
  polygons,
});

const BORDER = placed(pointsFrom('0,-1 1,-1 1,0 1,1 0,1 -1,1 -1,0 -1,-1'), MIDDLE, 29);
const PETAL = symmetric([...arc([0, -31.5], 9.5, 0, 130), [0, -19.5]]);

const BADGE = {
  frame: centred('loop', oblong(42)),
  ring: centred('loop', disc(26)),
  pole: centred('line', pointsFrom('0,-42 0,42')),
  bar: centred('line', pointsFrom('-42,0 42,0')),
  dot: centred('blob', disc(12)),
  beads: centred('blob', ...oblong(29).map((corner) => placed(disc(6), corner))),
};
export const BADGE_PARTS = namesOf(BADGE);

const KIT_SLOTS = {
  window: dotted('cell', oblong(20), oblong(20)),
  wheel: around(6, 'cell', 29, [MIDDLE, ...arc(MIDDLE, 45, -30, 30)]),
  border: dotted('cell', BORDER, oblong(14.5)),
  necklace: around(5, 'cell', 29, placed(disc(16.5), [0, -29])),
  squares: dotted('cell', [...BORDER, MIDDLE], oblong(14.5)),
  spokes: around(8, 'line', 20, pointsFrom('0,0 0,-41')),
  fence: [
    ...around(4, 'line', 37, pointsFrom('-37,-37 37,-37')),
    ...around(4, 'line', 26, pointsFrom('0,0 0,-52.3'), 45),
  ],
  petals: around(6, 'petal', 31, PETAL),
  pegs: dotted('peg', pointsFrom('-31,-19 0,-19 31,-19 31,19 0,19 -31,19'), []),
  badge: Object.values(BADGE),
};
export const KITS = namesOf(KIT_SLOTS);

export const slotsOf = (kit: number): Slot[] => KIT_SLOTS[entryFor(KITS, kit)];

/** `parts` has one bit for each slot of the kit. */
export const switchedOn = <T>(items: readonly T[], { parts }: Pick<Traits, 'parts'>) =>
  items.filter((_, at) => parts & (1 << at));
