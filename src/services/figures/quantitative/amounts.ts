import { palette } from '@/theme/palette';
import { upTo } from '../../collections';
import { circlePath, polygonPath, type Point } from '../paths';
import type { PathShape, TileKind } from '../types';
import { nameAmount, type AmountKind } from './names';
import { outlined, segment, slab, solid, stroked } from './pen';

/** Dice faces and their kin, as places 0 to 8 of a three by three square. */
const FACES = ['4', '26', '246', '0268', '02468', '023568', '0234568', '01235678', '012345678'];

/** How many stars stand in each row. They stand unlike the dots, so matching the two takes counting. */
const STAR_ROWS = ['1', '2', '12', '121', '23', '123', '232', '323', '234', '343'];

const inCentredRows = (rows: string, across: number, down: number) =>
  [...rows].flatMap((length, row) =>
    upTo(Number(length)).map((at): Point => [
      50 + (at - (Number(length) - 1) / 2) * across,
      50 + (row - (rows.length - 1) / 2) * down,
    ])
  );

function dots(count: number): PathShape[] {
  const square = inCentredRows('333', 27, 27);
  const face = FACES[count - 1];
  const places = face
    ? [...face].map((place) => square[Number(place)]!)
    : inCentredRows('343', 23, 27);
  return [solid(places.map((place) => circlePath(place, 9.5)))];
}

function stars(count: number): PathShape[] {
  const star = ([x, y]: Point) =>
    polygonPath(
      upTo(10).map((corner) => {
        const [radius, angle] = [corner % 2 ? 5.2 : 10.8, (corner * Math.PI) / 5];
        return [x + radius * Math.sin(angle), y + 1 - radius * Math.cos(angle)];
      })
    );
  return [solid(inCentredRows(STAR_ROWS[count - 1]!, count > 8 ? 23.5 : 29, 28).map(star))];
}

/** Blocks sit a little askew, which makes each one easy to point at. */
const tower = (count: number) => [
  {
    ...outlined(
      upTo(count).map((at) => slab(at % 2 ? 35 : 29, 83 - at * 11, 36, 11, 2)),
      palette.sunny
    ),
    strokeWidth: 2.2,
  },
];

const cubes = (count: number) => [
  solid(
    upTo(count).map((at) => slab(18.5 + (at % 3) * 22, 75 - Math.floor(at / 3) * 22, 19, 19, 3))
  ),
];

/** An abacus with five beads to a rod. */
const beads = (count: number) => [
  stroked(
    [segment(33, 8, 33, 92), segment(67, 8, 67, 92), segment(14, 92, 86, 92)],
    2.5,
    palette.outline
  ),
  solid(upTo(count).map((at) => slab(at < 5 ? 22 : 56, 76 - (at % 5) * 16, 22, 13.6, 6.8))),
];

function tenFrames(count: number): PathShape[] {
  const tops = count > 10 ? [10, 54] : [32];
  const bars = (top: number) => [
    segment(5, top + 18, 95, top + 18),
    ...upTo(4).map((at) => segment(23 + at * 18, top, 23 + at * 18, top + 36)),
  ];
  const counter = (at: number) =>
    circlePath([14 + (at % 5) * 18, tops[Math.floor(at / 10)]! + (at % 10 < 5 ? 9 : 27)], 6.8);
  return [
    {
      ...stroked(
        tops.flatMap((top) => [slab(5, top, 90, 36, 2), ...bars(top)]),
        1.4,
        palette.outline
      ),
      fill: palette.card,
    },
    solid(upTo(count).map(counter)),
  ];
}

const amountTile = (kind: AmountKind, draw: (count: number) => PathShape[]): TileKind => ({
  draw: (count) => draw(Number(count)),
  describe: (count, language) => nameAmount(kind, Number(count), language),
});

/** `dots:7`. A tower holds up to 8, ten-frames 20, and the rest 10. */
export const amountTiles: Record<AmountKind, TileKind> = {
  dots: amountTile('dots', dots),
  stars: amountTile('stars', stars),
  tower: amountTile('tower', tower),
  cubes: amountTile('cubes', cubes),
  beads: amountTile('beads', beads),
  ten: amountTile('ten', tenFrames),
};
