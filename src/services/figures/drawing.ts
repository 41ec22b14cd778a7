import { palette, tones, type ToneName } from '@/theme/palette';
import { drawTile } from './index';
import { letteringPath } from './lettering';
import { boxPath, centreOf } from './paths';
import { GAP, TILE, type Cell, type Shape, type StemLayout } from './types';

/** Shapes moved to `x, y` and then scaled. */
export interface Layer {
  x: number;
  y: number;
  scale: number;
  shapes: Shape[];
}

/** What the screen, the review sheets and the printer all paint. */
export interface Drawing {
  width: number;
  height: number;
  layers: Layer[];
}

export const inPlace = (shapes: Shape[]): Layer => ({ x: 0, y: 0, scale: 1, shapes });

export const cornerOf = (cell: Cell) =>
  cell.framed ? Math.min(cell.width, TILE) * 0.14 : (cell.cornerRadius ?? 3);

export const tileDrawing = (image: string): Drawing => ({
  width: TILE,
  height: TILE,
  layers: [inPlace(drawTile(image))],
});

function gapShapes(cell: Cell, tone: ToneName): Shape[] {
  const { strong, tint } = tones[tone];
  return [
    {
      d: boxPath(cell, cornerOf(cell)),
      fill: tint,
      stroke: strong,
      strokeWidth: 2.5,
      dash: [6, 6],
    },
    { d: letteringPath('?', centreOf(cell), cell.height * 0.44), fill: strong },
  ];
}

export function stemDrawing({ width, height, cells, decor }: StemLayout, tone: ToneName): Drawing {
  const frames = cells
    .filter((cell) => cell.framed && cell.image !== GAP)
    .map((cell) => boxPath(cell, cornerOf(cell)))
    .join('');
  const backdrop = frames
    ? [...decor, { d: frames, stroke: palette.hairline, strokeWidth: 2.5 }]
    : decor;
  const contents = cells.flatMap((cell): Layer[] => {
    if (cell.image === null) return [];
    if (cell.image === GAP) return [inPlace(gapShapes(cell, tone))];
    return [{ x: cell.x, y: cell.y, scale: cell.width / TILE, shapes: drawTile(cell.image) }];
  });
  return { width, height, layers: [inPlace(backdrop), ...contents] };
}
