import { palette } from '@/theme/palette';
import { inChunks } from '../../collections';
import { listOf } from '../../wording/grammar';
import { TILE, type StemKind } from '../types';
import { outlined, pointer, sceneOf, signAt, slab, solid, squareCell, stroked } from './pen';

const PITCH = 160;

const inLine = (images: string[], y: number) =>
  images.map((image, at) => squareCell(at * PITCH, y, TILE, image, true));

const lineWidth = (length: number) => (length - 1) * PITCH + TILE;

const sum: StemKind = {
  layout(images) {
    const cells = inLine(images, 0);
    const signs = cells
      .slice(1)
      .map(({ x }, at) => signAt(at === images.length - 2 ? '=' : '+', [x - 30, 50]));
    return sceneOf(lineWidth(images.length), TILE, cells, [solid(signs)]);
  },
  describe(images, language, describeTile) {
    const names = images.map(describeTile);
    const whole = names.pop();
    return language === 'es'
      ? `${names.join(' más ')} es igual a ${whole}.`
      : `${names.join(' plus ')} equals ${whole}.`;
  },
};

const bond: StemKind = {
  layout(images) {
    const parts = inLine(images.slice(0, -1), 170);
    const width = lineWidth(parts.length);
    const whole = squareCell((width - TILE) / 2, 0, TILE, images[parts.length]!, true);
    const arrows = parts.map(({ x }) =>
      pointer([x + 50, 160], [width / 2 + (x - whole.x) / 4, 112])
    );
    return sceneOf(
      width,
      270,
      [...parts, whole],
      [stroked(arrows, 5), solid(parts.slice(1).map(({ x }) => signAt('+', [x - 30, 220])))]
    );
  },
  describe(images, language, describeTile) {
    const names = images.map(describeTile);
    const whole = names.pop();
    const parts = listOf(names, language);
    return language === 'es'
      ? `Partes: ${parts}. Total: ${whole}.`
      : `Parts: ${parts}. Whole: ${whole}.`;
  },
};

/** `sum|part|…|whole`. With one part it says that two amounts are the same. */
export const wholeStems: Record<string, StemKind> = { sum, bond };

/** `shelves|tile|…`: the first half stands on the upper shelf. */
export const shelvesStem: StemKind = {
  layout(images) {
    const length = images.length / 2;
    const width = length * 124 + 24;
    const cells = images.map((image, at) =>
      squareCell(24 + (at % length) * 124, at < length ? 0 : 164, TILE, image, true)
    );
    return sceneOf(width, 282, cells, [
      outlined(
        [104, 268].map((y) => slab(0, y, width, 12, 6)),
        palette.sunny
      ),
    ]);
  },
  describe(images, language, describeTile) {
    const [upper, lower] = inChunks(images.map(describeTile), images.length / 2).map((shelf) =>
      shelf.join('; ')
    );
    return language === 'es'
      ? `Estante de arriba: ${upper}. Estante de abajo: ${lower}.`
      : `Top shelf: ${upper}. Bottom shelf: ${lower}.`;
  },
};
