import { labelFigure } from '../../wording/nonverbal/labels';
import type { PathShape, StemKind, TileKind } from '../types';
import { readFigure, TILE_CODES, type FigureKind, type Traits } from './figure';
import { drawParts, drawTrack } from './kitTiles';
import { panelStem } from './panelStem';
import { drawBurst, drawPipes, drawQuilt, drawWeave } from './panelTiles';
import { drawShape } from './shapeTile';

const PAINTERS: Record<FigureKind, (traits: Traits) => PathShape[]> = {
  shape: drawShape,
  parts: drawParts,
  track: drawTrack,
  weave: drawWeave,
  quilt: drawQuilt,
  pipes: drawPipes,
  burst: drawBurst,
};

export function drawFigure(image: string): PathShape[] {
  const figure = readFigure(image);
  return PAINTERS[figure.kind](figure).filter(({ d }) => d !== '');
}

const tileKind = (code: string): TileKind => ({
  draw: (body) => drawFigure(`${code}:${body}`),
  describe: (body, language) => labelFigure(`${code}:${body}`, language),
});

export const nonverbalTiles: Record<string, TileKind> = Object.fromEntries(
  TILE_CODES.map((code) => [code, tileKind(code)])
);
export const nonverbalStems: Record<string, StemKind> = { panel: panelStem };
