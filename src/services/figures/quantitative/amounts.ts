import { palette } from '@/theme/palette';
import { upTo } from '../../collections';
import { circlePath, polygonPath, type Point } from '../paths';
import type { PathShape, TileKind } from '../types';
import { nameAmount, type AmountKind } from './names';
import { outlined, segment, slab, solid, stroked } from './pen';

/** Dice faces and their kin, as places 0 to 8 of a three by three square. */
const FACES = ['4', '26', '246', '0268', '02468', '023568', '0234568', '01235678', '012345678'];

/** How many stars stand in each row. They stand unlike the dots, so matching the two takes counting. */
const STAR_ROWS = ['1', '2', '12', '121', '23', '123', '232', '323'];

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
    : inCentredRows('2323', 29, 21.5);
  return [solid(places.map((place) => circlePath(place, 9.5)))];
}

function stars(count: number): PathShape[] {
  const star = ([x, y]: Point) =>
    polygonPath(
      upTo(10).map((corner) => {
        const [radius, angle] = [corner % 2 ? 5.8 : 12, (corner * Math.PI) / 5];
        return [x + radius * Math.sin(angle), y + 1 - radius * Math.cos(angle)];
      })
    );
  return [solid(inCentredRows(STAR_ROWS[count - 1]!, 29, 28).map(star))];
}

/** Adjacent blocks are offset, so that each is distinct at a small size. */
function drawTower(count: number): PathShape[] {
  const blocks = upTo(count).map((index) => slab(index % 2 ? 30 : 20, 83 - index * 11, 50, 11, 2));
  return [{ ...outlined(blocks, palette.sunny), strokeWidth: 2.2 }];
}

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

const TEN_FRAME = { left: 3.75, cellWidth: 18.5, cellHeight: 20 };

function drawTenFrames(count: number): PathShape[] {
  const { left, cellWidth, cellHeight } = TEN_FRAME;
  const [width, height] = [5 * cellWidth, 2 * cellHeight];
  const tops = count > 10 ? [7, 53] : [30];
  const drawFrame = (top: number) => [
    slab(left, top, width, height, 5),
    segment(left, top + cellHeight, left + width, top + cellHeight),
    ...upTo(4)
      .map((index) => left + (index + 1) * cellWidth)
      .map((x) => segment(x, top, x, top + height)),
  ];
  const drawCounter = (index: number) => {
    const top = tops[Math.floor(index / 10)]!;
    const [column, row] = [index % 5, Math.floor(index / 5) % 2];
    return circlePath([left + (column + 0.5) * cellWidth, top + (row + 0.5) * cellHeight], 7.5);
  };
  return [
    {
      ...stroked(tops.flatMap(drawFrame), 1.4, palette.outline),
      fill: palette.card,
    },
    solid(upTo(count).map(drawCounter)),
  ];
}

const amountTile = (kind: AmountKind, draw: (count: number) => PathShape[]): TileKind => ({
  draw: (count) => draw(Number(count)),
  describe: (count, language) => nameAmount(kind, Number(count), language),
});

/** `dots:7`. The maximum count is 8 for `tower` and `stars`, 20 for `ten`, and otherwise 10. */
export const amountTiles: Record<AmountKind, TileKind> = {
  dots: amountTile('dots', dots),
  stars: amountTile('stars', stars),
  tower: amountTile('tower', drawTower),
  cubes: amountTile('cubes', cubes),
  beads: amountTile('beads', beads),
  ten: amountTile('ten', drawTenFrames),
};
