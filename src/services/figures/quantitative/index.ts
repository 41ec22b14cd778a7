import { palette } from '@/theme/palette';
import { letteringPath } from '../lettering';
import type { StemKind, TileKind } from '../types';
import { amountTiles } from './amounts';
import { balanceStems, loadTile } from './balances';
import { emblemTiles } from './emblems';
import { pairStems } from './pairs';
import { solid } from './pen';
import { rowStems } from './rows';
import { pyramidStems, squareStems } from './squares';
import { shelvesStem, wholeStems } from './wholes';

/** `n:18`, as large as its digits allow. */
const numeralTile: TileKind = {
  draw: (digits) => [
    solid([letteringPath(digits, [50, 50], Math.min(56, 138 / digits.length))], palette.text),
  ],
  describe: (digits) => digits,
};

export const quantitativeTiles: Record<string, TileKind> = {
  n: numeralTile,
  load: loadTile,
  ...amountTiles,
  ...emblemTiles,
};

export const quantitativeStems: Record<string, StemKind> = {
  ...rowStems,
  ...pairStems,
  ...wholeStems,
  ...squareStems,
  ...pyramidStems,
  ...balanceStems,
  shelves: shelvesStem,
};
