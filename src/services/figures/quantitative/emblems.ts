import { palette } from '@/theme/palette';
import { circlePath } from '../paths';
import type { TileKind } from '../types';
import { outlined, peak, slab, solid } from './pen';

/** Tiles that only stand for a skill. `bars:248` has a bar of each height. */
export const emblemTiles: Record<string, TileKind> = {
  bars: {
    draw(heights) {
      const pitch = 88 / heights.length;
      const bar = (height: number, at: number) =>
        slab(8 + at * pitch, 90 - height * 10, pitch - 4, height * 10, 4);
      return [solid([...heights].map(Number).map(bar))];
    },
    describe: ({ length }, language) => `${length} ${language === 'es' ? 'barras' : 'bars'}`,
  },
  balance: {
    draw: () => [
      outlined([slab(10, 27, 28, 28, 4), circlePath([76, 41], 14)], palette.sunny),
      solid([slab(4, 56, 92, 7, 3.5), peak(50, 86, 34, 24)]),
    ],
    describe: (_, language) => (language === 'es' ? 'una balanza' : 'a balance'),
  },
};
