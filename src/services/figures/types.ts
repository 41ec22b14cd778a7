import type { Language } from '@/i18n/language';

/** A tile (an option, or one cell of a stem) is drawn in a square of this many units. */
export const TILE = 100;

/** Stands for the missing tile in a stem. */
export const GAP = '?';

export interface PathShape {
  /** SVG path data, filled by the nonzero rule and stroked with round caps and joins. */
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dash?: readonly [length: number, space: number];
}

export interface PictureShape {
  /** The name of a file in `assets/pictures`. */
  picture: string;
  x: number;
  y: number;
  size: number;
}

export type Shape = PathShape | PictureShape;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A part of a stem that a highlight can point at, by its index. */
export interface Cell extends Box {
  /** A tile (scaled to the cell's width), `GAP`, or null for a plain region such as a pan. */
  image: string | null;
  framed: boolean;
  /** The corner radius of the decor around an unframed cell, which its highlight follows. */
  cornerRadius?: number;
}

export interface StemLayout {
  width: number;
  height: number;
  cells: Cell[];
  /** Drawn under the cells: arrows, beams, backgrounds. */
  decor: PathShape[];
  /** True when size carries meaning, so options must be drawn at the stem's own scale. */
  optionsToScale: boolean;
}

/** A tile is written `kind:body`. */
export interface TileKind {
  draw(body: string): Shape[];
  /** Screen-reader text: what is there, never what the rule is. */
  describe(body: string, language: Language): string;
  /** Shown under the tile once the question is answered. */
  caption?(body: string, language: Language): string;
}

/** A stem is written `kind|part|part|…`. */
export interface StemKind {
  layout(parts: string[]): StemLayout;
  describe(parts: string[], language: Language, describeTile: (image: string) => string): string;
}
