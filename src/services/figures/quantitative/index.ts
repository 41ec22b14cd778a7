import type { StemKind, TileKind } from '../types';

export const quantitativeTiles: Record<string, TileKind> = {};
export const quantitativeStems: Record<string, StemKind> = {};
