import { palette } from '@/theme/palette';
import type { PathShape } from '../types';
import { entryFor, type Traits } from './figure';
import { disc, MIDDLE, placed, spiked, type Polygon } from './geometry';
import { slotsOf, switchedOn, type Slot, type SlotStyle } from './kits';
import { areasPath, INK, outlined, spotsPath, strokesPath } from './paint';
import { stamp } from './shapeTile';

const polygonsIn = (slots: Slot[], wanted: SlotStyle) =>
  slots.filter(({ style }) => style === wanted).flatMap(({ polygons }) => polygons);

const placesOf = (slots: Slot[]) =>
  slots.filter(({ style }) => style === 'peg' || style === 'petal').map(({ centre }) => centre);

/** Unshaded cells are clear, so that two boards slid together show both of their patterns. */
function board(slots: Slot[], shaded: Slot[]): PathShape[] {
  return [
    { d: areasPath(polygonsIn(shaded, 'cell')), fill: INK },
    { d: areasPath(polygonsIn(slots, 'cell')), stroke: palette.outline, strokeWidth: 2.5 },
  ];
}

export function drawParts(traits: Traits): PathShape[] {
  const slots = slotsOf(traits.kit);
  const shown = switchedOn(slots, traits);
  const hidden = slots.filter((slot) => !shown.includes(slot));
  const lines = strokesPath(polygonsIn(shown, 'line')) + areasPath(polygonsIn(shown, 'loop'));
  // Loose lines, pegs and petals need a landmark, or it is hard to tell where in the box they are.
  const hub = slots.every(({ style }) => style === 'line') ? [MIDDLE] : [];
  return [
    ...board(slots, shown),
    { d: lines, stroke: INK, strokeWidth: 6 },
    { d: spotsPath(hub, 5), fill: palette.text },
    { d: spotsPath(placesOf(hidden), 2.5), fill: palette.outline },
    outlined(polygonsIn(shown, 'blob'), palette.sunny),
    outlined(polygonsIn(shown, 'petal'), INK),
    ...(traits.shape ? stamp(traits, 13, placesOf(shown)) : []),
    ...(traits.inner ? stamp({ shape: traits.inner, fill: 0, pose: 0 }, 14) : []),
  ];
}

export function drawTrack({ kit, shade, dot, star }: Traits): PathShape[] {
  const slots = slotsOf(kit);
  const marker = (polygon: Polygon, place: number) =>
    place ? [placed(polygon, entryFor(slots, place).centre)] : [];
  return [
    // A filled middle shows that the cells around it make a loop.
    { d: spotsPath([MIDDLE], 21), fill: palette.hairline },
    { d: areasPath(polygonsIn(slots, 'cell')), fill: palette.card },
    ...board(slots, shade ? [entryFor(slots, shade)] : []),
    // The rim keeps the dark dot in view on a shaded cell.
    { d: areasPath(marker(disc(12), dot)), fill: palette.card },
    outlined(marker(disc(8), dot), palette.text),
    outlined(marker(spiked(10, 12.5, 6.5), star), palette.sunny),
  ];
}
