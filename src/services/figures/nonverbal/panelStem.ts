import { palette } from '@/theme/palette';
import { gridStem } from '../grid';
import { boxPath } from '../paths';
import { TILE, type StemKind } from '../types';

const BORDER = 3;

/** `panel|columns|tile|tile|…`: pieces that touch, so that they read as one picture. */
export const panelStem: StemKind = {
  layout([written, ...images]) {
    const columns = Number(written);
    const width = columns * TILE + 2 * BORDER;
    const height = (images.length / columns) * TILE + 2 * BORDER;
    const edge = { x: BORDER / 2, y: BORDER / 2, width: width - BORDER, height: height - BORDER };
    const cells = images.map((image, index) => ({
      image,
      framed: false,
      x: BORDER + (index % columns) * TILE,
      y: BORDER + Math.floor(index / columns) * TILE,
      width: TILE,
      height: TILE,
    }));
    const decor = [{ d: boxPath(edge, BORDER), stroke: palette.text, strokeWidth: BORDER }];
    return { width, height, cells, decor, optionsToScale: true };
  },
  describe(parts, language, describeTile) {
    const opening = language === 'es' ? 'Un mosaico de piezas.' : 'A picture made of pieces.';
    return `${opening} ${gridStem.describe(parts, language, describeTile)}`;
  },
};
