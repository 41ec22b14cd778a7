import { palette } from '@/theme/palette';
import { inChunks } from '../../collections';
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

/** Things stand in the middle of their pan, in more than one layer if they must. */
const heapedOn = (pan: Box, layers: string[][], size: number, pitch: number) =>
  layers.flatMap((layer, height) =>
    layer.map((image, at) =>
      squareCell(
        centreOf(pan)[0] + (at - (layer.length - 1) / 2) * pitch - size / 2,
        pan.y + pan.height - (height + 1) * (size + 2),
        size,
        image
      )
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

/** Its cells are the pans, then the things on them, then the line that asks. */
const balanceStem = (frame: Frame): StemKind => ({
  layout(parts) {
    const { pans, asked } = readParts(parts);
    const fullest = Math.max(...pans.map(({ length }) => length));
    const alone = pans.length === 2;
    const across = alone ? Math.max(2, fullest) : 2;
    const size = alone ? Math.min(TILE, Math.floor(284 / across) - 4) : 64;
    // Two weights stand well apart where there is room, or 1 and 6 would read as 16.
    const pitch = size + (alone && across === 2 ? 24 : 4);
    const [panWidth, panHeight] = [
      across * pitch + 8,
      Math.ceil(fullest / across) * (size + 2) + 4,
    ];
    const between = alone ? 48 : 14;
    const regions = pans.map((_, at): Cell => ({
      x: at * (panWidth + between) + Math.floor(at / 2) * 22,
      y: frame.above,
      width: panWidth,
      height: panHeight,
      image: null,
      framed: false,
    }));
    const things = pans.flatMap((pan, at) =>
      heapedOn(regions[at]!, inChunks(pan, across), size, pitch)
    );
    const width = regions[regions.length - 1]!.x + panWidth;
    const height = frame.above + panHeight + frame.below;
    const line = asked ? askedLine(asked, width / 2, height + 20) : { cells: [], signs: [] };
    const planks = regions
      .filter((_, at) => pans[at]!.length > across)
      .map(({ x, y }) => slab(x + 20, y + size + 3, panWidth - 40, 7, 3.5));
    const weights = things.filter(({ image }) => image?.startsWith('n:'));
    return sceneOf(
      width,
      asked ? height + 20 + ASKED_SIZE : height,
      [...regions, ...things, ...line.cells],
      [
        ...inChunks(regions, 2).flatMap(([left, right]) => frame.draw(left!, right!)),
        panels(weights, 10),
        solid([...planks, ...line.signs]),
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
