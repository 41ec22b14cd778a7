import { palette, tones } from '@/theme/palette';
import { circlePath, linePath, polygonPath, type Point } from '../paths';
import type { PathShape } from '../types';
import { HALF, placed, type Polygon } from './geometry';

export const INK = tones.nonverbal.strong;
export const LINE_WIDTH = 3;

const inTile = (points: Polygon) => placed(points, [HALF, HALF]);

export const areasPath = (polygons: readonly Polygon[]) =>
  polygons.map((polygon) => polygonPath(inTile(polygon))).join('');

export const strokesPath = (lines: readonly Polygon[]) =>
  lines.map((line) => linePath(inTile(line))).join('');

export const spotsPath = (centres: readonly Point[], radius: number) =>
  inTile(centres)
    .map((centre) => circlePath(centre, radius))
    .join('');

export const outlined = (
  polygons: readonly Polygon[],
  fill?: string,
  strokeWidth = LINE_WIDTH
): PathShape => ({ d: areasPath(polygons), fill, stroke: palette.text, strokeWidth });
