import type { Language } from '@/i18n/language';
import { palette } from '@/theme/palette';
import { gridStem } from '../grid';
import { boxPath, centreOf, linePath } from '../paths';
import type { Cell, StemKind, StemLayout } from '../types';
import {
  discAround,
  outlined,
  peak,
  sceneOf,
  slab,
  solid,
  squareCell,
  stroked,
  withoutGap,
} from './pen';

/** A place in a pyramid whose number is not shown. */
export const COVERED = '_';

const nineCells = (
  images: string[],
  left: number,
  top: number,
  size: number,
  across: number,
  down: number
) =>
  images.map((image, at) =>
    squareCell(left + (at % 3) * across, top + Math.floor(at / 3) * down, size, image)
  );

const squareStem = (layout: (images: string[]) => StemLayout): StemKind => ({
  layout,
  describe: (images, ...rest) => gridStem.describe(['3', ...images], ...rest),
});

/** `board|tile|…`: nine numbers, row by row. */
export const squareStems: Record<string, StemKind> = {
  board: squareStem((images) => {
    const cells = nineCells(images, 18, 12, 90, 118, 106);
    return sceneOf(362, 326, cells, [
      solid([slab(0, 0, 362, 326, 22)], palette.hairline),
      outlined(withoutGap(cells).map((cell) => boxPath(cell, 12))),
    ]);
  }),
  windows: squareStem((images) => {
    const cells = nineCells(images, 40, 48, 82, 116, 94);
    return sceneOf(394, 330, cells, [
      outlined([slab(18, 38, 358, 290, 3)], palette.sunny),
      solid([peak(197, 39, 394, 39)]),
      outlined(withoutGap(cells).map((cell) => boxPath(cell, 6))),
    ]);
  }),
  net: squareStem((images) => {
    const cells = nineCells(images, 4, 4, 86, 132, 117);
    const threads = [
      [0, 2],
      [3, 5],
      [6, 8],
      [0, 6],
      [1, 7],
      [2, 8],
    ].map((ends) => linePath(ends.map((at) => centreOf(cells[at]!))));
    return sceneOf(358, 328, cells, [
      stroked(threads, 4),
      outlined(
        withoutGap(cells).map((cell) => discAround(cell, 3)),
        palette.page
      ),
    ]);
  }),
};

const tiersOf = <T>(items: T[]) => [items.slice(0, 1), items.slice(1, 3), items.slice(3)];

const pyramidCells = (images: string[], across: number, down: number) =>
  tiersOf(images).flatMap((tier, depth) =>
    tier.map((image, at) =>
      squareCell(
        (at + (3 - depth) / 2) * across - 44,
        6 + depth * down,
        88,
        image === COVERED ? null : image
      )
    )
  );

const TIER_NAMES = { en: ['Top', 'Middle', 'Bottom'], es: ['Arriba', 'En medio', 'Abajo'] };

const coveredName = (language: Language) =>
  language === 'es' ? 'número tapado' : 'covered number';

const pyramidStem = (layout: (images: string[]) => StemLayout): StemKind => ({
  layout,
  describe: (images, language, describeTile) =>
    tiersOf(
      images.map((image) => (image === COVERED ? coveredName(language) : describeTile(image)))
    )
      .map((tier, depth) => `${TIER_NAMES[language][depth]}: ${tier.join('; ')}.`)
      .join(' '),
});

const holders = (cells: Cell[], outline: (cell: Cell) => string) => [
  outlined(cells.filter(({ image }) => image !== null).map(outline)),
  outlined(cells.filter(({ image }) => image === null).map(outline), palette.sunny),
];

/** `bricks|top|middle|middle|bottom|bottom|bottom`. */
export const pyramidStems: Record<string, StemKind> = {
  bricks: pyramidStem((images) => {
    const cells = pyramidCells(images, 150, 106);
    return sceneOf(
      450,
      312,
      cells,
      holders(cells, ({ x, y }) => slab(x - 28, y - 6, 144, 100, 10))
    );
  }),
  bubbles: pyramidStem((images) => {
    const cells = pyramidCells(images, 140, 114);
    const stalks = [
      [3, 0, 5],
      [1, 4, 2],
    ].map((path) => linePath(path.map((at) => centreOf(cells[at]!))));
    return sceneOf(420, 328, cells, [
      stroked(stalks, 4),
      ...holders(withoutGap(cells), (cell) => discAround(cell, 4)),
    ]);
  }),
};
