import type { Language } from '@/i18n/language';
import { gridStem } from './grid';
import { nonverbalStems, nonverbalTiles } from './nonverbal';
import { quantitativeStems, quantitativeTiles } from './quantitative';
import { GAP, type StemKind, type TileKind } from './types';
import { verbalTiles } from './verbal';

const tileKinds: Record<string, TileKind> = {
  ...verbalTiles,
  ...nonverbalTiles,
  ...quantitativeTiles,
};

const stemKinds: Record<string, StemKind> = {
  grid: gridStem,
  ...nonverbalStems,
  ...quantitativeStems,
};

function readTile(image: string) {
  const colon = image.indexOf(':');
  const kind = tileKinds[image.slice(0, colon)];
  if (!kind) throw new Error(`Unknown tile "${image}"`);
  return { kind, body: image.slice(colon + 1) };
}

function readStem(stem: string) {
  const [name = '', ...parts] = stem.split('|');
  const kind = stemKinds[name];
  if (!kind) throw new Error(`Unknown stem "${stem}"`);
  return { kind, parts };
}

export function drawTile(image: string) {
  const { kind, body } = readTile(image);
  return kind.draw(body);
}

export function describeTile(image: string, language: Language) {
  if (image === GAP) return language === 'es' ? 'casilla vacía' : 'empty box';
  const { kind, body } = readTile(image);
  return kind.describe(body, language);
}

export function captionTile(image: string, language: Language) {
  const { kind, body } = readTile(image);
  return kind.caption?.(body, language);
}

export function layOutStem(stem: string) {
  const { kind, parts } = readStem(stem);
  return kind.layout(parts);
}

export function describeStem(stem: string, language: Language) {
  const { kind, parts } = readStem(stem);
  return kind.describe(parts, language, (image) => describeTile(image, language));
}
