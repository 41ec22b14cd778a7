import type { Language } from '@/i18n/language';
import { palette } from '@/theme/palette';
import { gridStem } from '../grid';
import { boxPath, centreOf, polygonPath } from '../paths';
import type { Cell, StemKind, StemLayout } from '../types';
import {
  discIn,
  holders,
  peak,
  sceneOf,
  segment,
  slab,
  solid,
  squareCell,
  stroked,
  withCornerRadius,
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

/** A line between two round cells that stops short of both. */
function thread(from: Cell, to: Cell): string {
  const [[x1, y1], [x2, y2]] = [centreOf(from), centreOf(to)];
  const share = (from.width / 2 + 3) / Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [(x2 - x1) * share, (y2 - y1) * share];
  return segment(x1 + dx, y1 + dy, x2 - dx, y2 - dy);
}

const squareStem = (layout: (images: string[]) => StemLayout): StemKind => ({
  layout,
  describe: (images, ...rest) => gridStem.describe(['3', ...images], ...rest),
});

/** `board|tile|…`: nine numbers, row by row. */
export const squareStems: Record<string, StemKind> = {
  board: squareStem((images) => {
    const cells = nineCells(images, 14, 8, 92, 120, 110);
    const rules = [
      segment(120, 4, 120, 324),
      segment(240, 4, 240, 324),
      segment(4, 109, 356, 109),
      segment(4, 219, 356, 219),
    ];
    return sceneOf(360, 328, cells, [stroked(rules, 7, palette.sunny)]);
  }),
  windows: squareStem((images) => {
    const cells = nineCells(images, 40, 48, 82, 116, 94);
    // The wall runs counterclockwise, so the windows are holes in it.
    const wall = polygonPath([
      [18, 38],
      [18, 328],
      [376, 328],
      [376, 38],
    ]);
    return sceneOf(394, 330, cells, [
      solid([wall, ...cells.map((cell) => boxPath(cell, 8))], palette.sunny),
      solid([peak(197, 39, 394, 39)]),
    ]);
  }),
  net: withCornerRadius(
    0.5,
    squareStem((images) => {
      const cells = nineCells(images, 0, 0, 92, 134, 118);
      const threads = cells.flatMap((cell, at) => [
        ...(at % 3 > 0 ? [thread(cells[at - 1]!, cell)] : []),
        ...(at >= 3 ? [thread(cells[at - 3]!, cell)] : []),
      ]);
      return sceneOf(360, 328, cells, [stroked(threads, 5), holders(cells, discIn)]);
    })
  ),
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

const covers = (cells: Cell[], outline: (cell: Cell) => string) =>
  solid(cells.filter(({ image }) => image === null).map(outline), palette.sunny);

const brickAround = ({ x, y }: Cell) => slab(x - 28, y - 6, 144, 100, 2);

/** `bricks|top|middle|middle|bottom|bottom|bottom`. */
export const pyramidStems: Record<string, StemKind> = {
  bricks: pyramidStem((images) => {
    const cells = pyramidCells(images, 150, 106);
    return sceneOf(450, 328, cells, [
      covers(cells, brickAround),
      // The stroke colour and the base distinguish the bottom tier from the option tiles below it.
      stroked(cells.map(brickAround)),
      solid([slab(0, 316, 450, 12, 3)]),
    ]);
  }),
  bubbles: withCornerRadius(
    0.5,
    pyramidStem((images) => {
      const cells = pyramidCells(images, 140, 114);
      const tiers = tiersOf(cells);
      const stalks = tiers.flatMap((tier, depth) =>
        tier.flatMap((cell, at) =>
          (tiers[depth + 1] ?? []).slice(at, at + 2).map((below) => thread(cell, below))
        )
      );
      return sceneOf(420, 328, cells, [
        stroked(stalks, 5),
        covers(cells, discIn),
        holders(cells, discIn),
      ]);
    })
  ),
};
