import type { Language } from '@/i18n/language';
import { palette } from '@/theme/palette';
import { listOf } from '../../wording/grammar';
import { arrowheadPath, type Point } from '../paths';
import { TILE, type PathShape, type TileKind } from '../types';
import { picturesIn } from './items';
import { nounOf } from './nouns';

const MARGIN = 4;

/** The two pictures' boxes meet at the tile's centre without overlapping. */
const PAIRED_SIZE = TILE / 2 - MARGIN;

const BEND: Point = [76, 22];
const TIP: Point = [76, 41];

/** It bends through the free corner, from the first picture down to the second. */
const arrow: PathShape = {
  d: `M59 22Q${BEND.join(' ')} ${TIP.join(' ')}${arrowheadPath(BEND, TIP, 8)}`,
  stroke: palette.quiet,
  strokeWidth: 3,
};

const named = (item: string, language: Language) =>
  listOf(
    picturesIn(item).map((picture) => nounOf(picture, language).bare),
    language
  );

export const verbalTiles: Record<string, TileKind> = {
  pic: {
    draw: (picture) => [{ picture, x: MARGIN, y: MARGIN, size: TILE - 2 * MARGIN }],
    describe: named,
    caption: named,
  },
  pair: {
    draw: (pair) => [
      ...picturesIn(pair).map((picture, index) => {
        const offset = MARGIN + index * PAIRED_SIZE;
        return { picture, x: offset, y: offset, size: PAIRED_SIZE };
      }),
      arrow,
    ],
    describe: (pair, language) =>
      picturesIn(pair)
        .map((picture) => named(picture, language))
        .join(language === 'es' ? ', flecha, ' : ', arrow, '),
    caption: named,
  },
};
