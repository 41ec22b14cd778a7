import type { StemKind, TileKind } from '../types';

export const nonverbalTiles: Record<string, TileKind> = {};
export const nonverbalStems: Record<string, StemKind> = {};
