import { palette } from '@/theme/palette';
import { inChunks, sumOf } from '../../collections';
import { listOf } from '../../wording/grammar';
import { centreOf, circlePath, linePath } from '../paths';
import {
  GAP,
  TILE,
  type Box,
  type Cell,
  type PathShape,
  type StemKind,
  type TileKind,
} from '../types';
import { nameLoad, type Load } from './names';
import {
  INK,
  outlined,
  panels,
  peak,
  sceneOf,
  segment,
  signAt,
  slab,
  solid,
  squareCell,
  stroked,
  WASH,
} from './pen';

const LOAD_SHAPES: Record<Load, PathShape> = {
  circle: outlined([circlePath([50, 54], 44)], INK),
  triangle: outlined([peak(50, 98, 94, 92)], palette.sunny),
  diamond: solid([peak(50, 51, 84, 50), peak(50, 50, -84, -50)], palette.quiet),
};

/** `load:circle`: a shape whose weight must be worked out. */
export const loadTile: TileKind = {
  draw: (load) => [LOAD_SHAPES[load as Load]],
  describe: nameLoad,
};

const ASKED_SIZE = 84;
const EXTRA_BALANCE_SPACING = 22;

interface Frame {
  above: number;
  below: number;
  draw(left: Box, right: Box): PathShape[];
}

function readParts(parts: string[]) {
  const sides = parts.map((part) => part.split('=').map((side) => side.split(' ')));
  return {
    pans: sides.filter(({ length }) => length === 2).flat(),
    asked: sides.find(({ length }) => length === 1)?.[0],
  };
}

interface PanMetrics {
  itemSize: number;
  /** The distance between the centres of adjacent items on a pan. */
  itemPitch: number;
  panWidths: number[];
  /** The space between the two pans of one balance. */
  panSpacing: number;
}

function measureOneBalance(pans: string[][]): PanMetrics {
  const slotCount = Math.max(2, ...pans.map(({ length }) => length));
  const itemSize = Math.min(TILE, Math.floor(284 / slotCount) - 4);
  // Two numerals need a wide space, or 1 and 6 would read as 16.
  const itemPitch = itemSize + (slotCount === 2 ? 24 : 4);
  return {
    itemSize,
    itemPitch,
    panWidths: pans.map(() => slotCount * itemPitch + 8),
    panSpacing: 48,
  };
}

/** Each balance has room for four items: two on each pan, or three opposite one. */
function measureTwoBalances(pans: string[][]): PanMetrics {
  const slotCounts = inChunks(
    pans.map(({ length }) => length),
    2
  ).flatMap((itemCounts) => (itemCounts.includes(3) ? itemCounts : [2, 2]));
  return {
    itemSize: 62,
    itemPitch: 66,
    panWidths: slotCounts.map((slotCount) => slotCount * 64 + 16),
    panSpacing: 14,
  };
}

/** Centres `images` on `pan` in one row, since stacked shapes can be misread as a fraction. */
const layOutPanItems = (pan: Box, images: string[], size: number, pitch: number) =>
  images.map((image, index) =>
    squareCell(
      centreOf(pan)[0] + (index - (images.length - 1) / 2) * pitch - size / 2,
      pan.y + pan.height - size - 2,
      size,
      image
    )
  );

/** The line under the balances: these shapes together equal the gap. */
function askedLine(asked: string[], middle: number, y: number) {
  const pitch = ASKED_SIZE + 52;
  const left = middle - (asked.length * pitch + ASKED_SIZE) / 2;
  const cells = [
    ...asked.map((image, at) => squareCell(left + at * pitch + 10, y + 8, ASKED_SIZE - 20, image)),
    squareCell(left + asked.length * pitch, y, ASKED_SIZE, GAP),
  ];
  const signs = asked.map((_, at) =>
    signAt(at === asked.length - 1 ? '=' : '+', [left + (at + 1) * pitch - 29, y + ASKED_SIZE / 2])
  );
  return { cells, signs };
}

/** Its cells are the pans, then the items on them, then the line that asks. */
const balanceStem = (frame: Frame): StemKind => ({
  layout(parts) {
    const { pans, asked } = readParts(parts);
    const { itemSize, itemPitch, panWidths, panSpacing } =
      pans.length === 2 ? measureOneBalance(pans) : measureTwoBalances(pans);
    const panHeight = itemSize + 6;
    const regions = panWidths.map((panWidth, index): Cell => ({
      x:
        sumOf(panWidths.slice(0, index), (previousWidth) => previousWidth + panSpacing) +
        Math.floor(index / 2) * EXTRA_BALANCE_SPACING,
      y: frame.above,
      width: panWidth,
      height: panHeight,
      image: null,
      framed: false,
    }));
    const items = pans.flatMap((pan, index) =>
      layOutPanItems(regions[index]!, pan, itemSize, itemPitch)
    );
    const lastPan = regions[regions.length - 1]!;
    const width = lastPan.x + lastPan.width;
    const height = frame.above + panHeight + frame.below;
    const line = asked ? askedLine(asked, width / 2, height + 20) : { cells: [], signs: [] };
    const weights = items.filter(({ image }) => image?.startsWith('n:'));
    return sceneOf(
      width,
      asked ? height + 20 + ASKED_SIZE : height,
      [...regions, ...items, ...line.cells],
      [
        ...inChunks(regions, 2).flatMap(([left, right]) => frame.draw(left!, right!)),
        panels(weights, 10),
        solid(line.signs),
      ]
    );
  },
  describe(parts, language, describeTile) {
    const { pans, asked } = readParts(parts);
    const named = (images: string[]) => listOf(images.map(describeTile), language);
    const balances = inChunks(pans.map(named), 2).map(([left, right]) =>
      language === 'es'
        ? `Una balanza en equilibrio. Izquierda: ${left}. Derecha: ${right}.`
        : `A level balance. Left: ${left}. Right: ${right}.`
    );
    const question = asked
      ? [`${language === 'es' ? 'Falta el peso de' : 'Find the weight of'}: ${named(asked)}.`]
      : [];
    return [...balances, ...question].join(' ');
  },
});

const trays = (pans: Box[]) =>
  solid(pans.map(({ x, y, width, height }) => slab(x, y + height, width, 9, 4.5)));

const standing: Frame = {
  above: 0,
  below: 76,
  draw(left, right) {
    const [from, to, y] = [centreOf(left)[0], centreOf(right)[0], left.y + left.height + 32];
    const middle = (from + to) / 2;
    return [
      trays([left, right]),
      outlined([peak(middle, y + 42, 68, 42)], WASH),
      stroked(
        [
          linePath([
            [from, y - 26],
            [from, y],
            [to, y],
            [to, y - 26],
          ]),
        ],
        7
      ),
      outlined([circlePath([middle, y], 8)]),
    ];
  },
};

const hanging: Frame = {
  above: 64,
  below: 10,
  draw(left, right) {
    const [from, to] = [centreOf(left)[0], centreOf(right)[0]];
    const middle = (from + to) / 2;
    const cords = ({ x, y, width, height }: Box) =>
      linePath([
        [x + 1, y + height],
        [x + 1, y],
        [x + width / 2, 28],
        [x + width - 1, y],
        [x + width - 1, y + height],
      ]);
    return [
      stroked([cords(left), cords(right)], 2, palette.outline),
      stroked(
        [
          segment(from, 28, to, 28),
          segment(middle, 4, middle, 28),
          segment(middle - 22, 4, middle + 22, 4),
        ],
        7
      ),
      trays([left, right]),
      outlined([circlePath([middle, 28], 8)]),
    ];
  },
};

/** `scales|tile tile=tile|…`: a part for each level balance, then perhaps the shapes asked about. */
export const balanceStems: Record<string, StemKind> = {
  scales: balanceStem(standing),
  hanger: balanceStem(hanging),
};
