import { palette } from '@/theme/palette';
import { inChunks, upTo } from '../../collections';
import { centreOf, circlePath, polygonPath, type Point } from '../paths';
import { TILE, type Cell, type PathShape, type StemKind, type StemLayout } from '../types';
import {
  discIn,
  holders,
  outlined,
  pointer,
  sceneOf,
  segment,
  slab,
  solid,
  squareCell,
  stroked,
  WASH,
  withCornerRadius,
} from './pen';

const TALLEST = 330;

const pairStem = (layout: (images: string[]) => StemLayout): StemKind => ({
  layout,
  describe: (images, language, describeTile) =>
    inChunks(images.map(describeTile), 2)
      .map(([from, to], at) =>
        language === 'es'
          ? `Pareja ${at + 1}: de ${from} a ${to}.`
          : `Pair ${at + 1}: from ${from} to ${to}.`
      )
      .join(' '),
});

const starts = (cells: Cell[]) => cells.filter((_, at) => at % 2 === 0);

/** One pair under another. `decorate` gets the space between the columns, and each pair's y. */
const stacked = (
  span: number,
  decorate: (left: number, levels: number[], height: number) => PathShape[]
) =>
  pairStem((images) => {
    const pairs = images.length / 2;
    const size = Math.min(TILE, Math.floor((TALLEST + 8) / pairs) - 8);
    const cells = images.map((image, at) =>
      squareCell((at % 2) * (size + span), Math.floor(at / 2) * (size + 8), size, image, true)
    );
    const height = pairs * (size + 8) - 8;
    const levels = starts(cells).map((cell) => centreOf(cell)[1]);
    return sceneOf(2 * size + span, height, cells, decorate(size, levels, height));
  });

/** Pairs side by side, each read downward. */
const sideBySide = (framed: boolean, decorate: (cells: Cell[]) => PathShape[]) =>
  pairStem((images) => {
    const cells = images.map((image, at) =>
      squareCell(10 + Math.floor(at / 2) * 144, at % 2 ? 174 : 10, TILE, image, framed)
    );
    const arrows = starts(cells).map(({ x }) => pointer([x + 50, 124], [x + 50, 160]));
    return sceneOf(72 * images.length - 24, 284, cells, [...decorate(cells), stroked(arrows, 5)]);
  });

const cog = ([x, y]: Point) =>
  polygonPath(
    upTo(32).map((corner) => {
      const [radius, angle] = [corner % 4 < 2 ? 25 : 18, (corner * Math.PI) / 16];
      return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
    })
  );

/** `arrows|from|to|from|to|…`: every pair changes in the same way. */
export const pairStems: Record<string, StemKind> = {
  arrows: stacked(130, (left, levels) => [
    stroked(
      levels.map((y) => pointer([left + 22, y], [left + 108, y])),
      5
    ),
  ]),
  machine: stacked(200, (left, levels, height) => [
    stroked(
      levels.flatMap((y) => [
        segment(left + 10, y, left + 50, y),
        pointer([left + 146, y], [left + 190, y]),
      ]),
      5
    ),
    outlined([slab(left + 52, 2, 92, height - 4, 22)], WASH),
    outlined(
      levels.map((y) => cog([left + 98, y])),
      palette.sunny
    ),
    solid(levels.map((y) => circlePath([left + 98, y], 6))),
  ]),
  cards: sideBySide(true, (cells) => [
    stroked(
      starts(cells).map(({ x }) => slab(x - 8, 2, 116, 280, 22)),
      6,
      palette.sunny
    ),
  ]),
  drops: withCornerRadius(
    0.5,
    sideBySide(false, (cells) => [holders(cells, discIn)])
  ),
};
