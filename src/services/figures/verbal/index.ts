import type { TileKind } from '../types';

export const verbalTiles: Record<string, TileKind> = {};
