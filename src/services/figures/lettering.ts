import glyphFile from '@assets/glyphs.json';
import { tenth, type Point } from './paths';

/** Outlines in thousandths of the font size, with the middle of a digit at y = 0. */
const glyphs: Record<string, { advance: number; d: string } | undefined> = glyphFile;

function glyphFor(character: string) {
  const glyph = glyphs[character];
  if (!glyph) throw new Error(`Figures have no outline for "${character}"`);
  return glyph;
}

export const letteringWidth = (text: string, fontSize: number) =>
  ([...text].reduce((sum, character) => sum + glyphFor(character).advance, 0) * fontSize) / 1000;

/** Digits and signs as outlines, so that a figure looks the same on screen and on paper. */
export function letteringPath(text: string, [x, y]: Point, fontSize: number): string {
  const scale = fontSize / 1000;
  let left = x - letteringWidth(text, fontSize) / 2;
  let path = '';
  for (const character of text) {
    const { advance, d } = glyphFor(character);
    path += d.replace(
      /(-?\d+) (-?\d+)/g,
      (_, dx: string, dy: string) => `${tenth(left + +dx * scale)} ${tenth(y + +dy * scale)}`
    );
    left += advance * scale;
  }
  return path;
}
