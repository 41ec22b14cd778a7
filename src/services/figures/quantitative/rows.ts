import { palette } from '@/theme/palette';
import { gridStem } from '../grid';
import { centreOf, circlePath } from '../paths';
import { TILE, type Cell, type PathShape, type StemKind } from '../types';
import {
  discIn,
  holders,
  outlined,
  panels,
  peak,
  pointer,
  sceneOf,
  segment,
  slab,
  solid,
  squareCell,
  stroked,
  withCornerRadius,
} from './pen';

const WIDEST = 640;

interface Row {
  cells: Cell[];
  /** The x of each cell's centre. */
  middles: number[];
  size: number;
  /** The y of the cells' lower edge. */
  foot: number;
  width: number;
}

interface Margins {
  left?: number;
  right?: number;
  above?: number;
  below?: number;
  gutter?: number;
}

function rowStem(margins: Margins, decorate: (row: Row) => PathShape[]): StemKind {
  const { left = 0, right = 0, above = 0, below = 0, gutter = 8 } = margins;
  return {
    layout(images) {
      const spacing = left + right + gutter * (images.length - 1);
      const size = Math.min(TILE, Math.floor((WIDEST - spacing) / images.length));
      const cells = images.map((image, at) =>
        squareCell(left + at * (size + gutter), above, size, image)
      );
      const [width, foot] = [spacing + size * images.length, above + size];
      const middles = cells.map((cell) => centreOf(cell)[0]);
      return sceneOf(width, foot + below, cells, decorate({ cells, middles, size, foot, width }));
    },
    describe: (images, ...rest) => gridStem.describe([String(images.length), ...images], ...rest),
  };
}

const train = rowStem({ left: 78, below: 24 }, ({ cells, middles, size, foot, width }) => {
  const axles = [18, 52, ...middles.flatMap((x) => [x - size / 4, x + size / 4])];
  return [
    stroked([segment(0, foot + 22, width, foot + 22)], 3, palette.hairline),
    stroked(
      cells.map(({ x }) => segment(x - 8, foot - 14, x - 2, foot - 14)),
      4
    ),
    solid([
      slab(0, foot - 38, 60, 38, 12),
      slab(32, foot - 68, 38, 68, 6),
      slab(10, foot - 58, 13, 26, 3),
    ]),
    solid([slab(41, foot - 58, 20, 20, 4)], palette.sunny),
    panels(cells, 10),
    outlined(
      axles.map((x) => circlePath([x, foot + 11], 8)),
      palette.sunny
    ),
  ];
});

const stones = rowStem({ below: 20 }, ({ cells, middles, size, foot }) => [
  stroked(
    middles.map(
      (x) =>
        `M${x - size / 2} ${foot + 12}q${size / 8} 10 ${size / 4} 0${`t${size / 4} 0`.repeat(3)}`
    ),
    4
  ),

  panels(cells, size * 0.36),
]);

const flags = rowStem({ above: 16, below: 26 }, ({ cells, middles, size, foot, width }) => [
  stroked(
    [
      segment(0, 3, width, 3),
      ...middles.flatMap((x) => [x - size / 3, x + size / 3]).map((x) => segment(x, 3, x, 15)),
    ],
    3,
    palette.outline
  ),
  outlined(
    middles.map((x) => peak(x, foot, size, -24)),
    palette.sunny
  ),
  panels(cells, 2),
]);

const houses = rowStem({ above: 38 }, ({ cells, middles, size }) => [
  outlined(
    middles.map((x) => slab(x + size / 5, 8, 11, 24, 1)),
    palette.sunny
  ),
  solid(middles.map((x) => peak(x, 38, size + 4, 38))),
  panels(cells, 3),
]);

const balloons = rowStem({ below: 56 }, ({ cells, middles, foot }) => [
  stroked(
    middles.map((x) => `M${x} ${foot + 14}q-9 10 0 20t0 20`),
    2.5,
    palette.outline
  ),
  solid(middles.map((x) => peak(x, foot + 14, 18, 14))),
  holders(cells, discIn),
]);

const caterpillar = rowStem(
  { left: 66, above: 18, below: 16, gutter: 2 },
  ({ cells, middles, size, foot }) => {
    const eyes = foot - size / 2 - 8;
    const legs = middles.flatMap((x) => [x - 12, x + 12]).map((x) => `M${x} ${foot}v14h-6`);
    return [
      stroked(
        [...legs, segment(22, eyes - 20, 14, eyes - 38), segment(42, eyes - 20, 50, eyes - 38)],
        4
      ),
      holders(cells, discIn),
      outlined([circlePath([33, eyes + 6], 31)], palette.sunny),
      solid([circlePath([22, eyes], 4), circlePath([44, eyes], 4)], palette.text),
      stroked([`M22 ${eyes + 15}q11 11 22 0`], 3, palette.text),
    ];
  }
);

const numberLine = rowStem(
  { right: 16, below: 44, gutter: 16 },
  ({ cells, middles, foot, width }) => [
    stroked([pointer([0, foot + 32], [width, foot + 32])], 4),
    solid(middles.map((x) => peak(x, foot, 22, -16))),
    outlined(
      middles.map((x) => circlePath([x, foot + 32], 8)),
      palette.sunny
    ),
    panels(cells, 8),
  ]
);

/** `train|tile|tile|…`: one series, read from left to right. */
export const rowStems: Record<string, StemKind> = {
  boxes: rowStem({}, ({ cells }) => [panels(cells, 8)]),
  train,
  stones: withCornerRadius(0.36, stones),
  flags,
  houses,
  balloons: withCornerRadius(0.5, balloons),
  caterpillar: withCornerRadius(0.5, caterpillar),
  line: numberLine,
};
