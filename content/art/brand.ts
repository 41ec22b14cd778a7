import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { tones } from '@/theme/palette';

type Pose = 'pondering' | 'cheering' | 'portrait' | 'silhouette';

const DRAWN_SIDE = 512;
/** Keeps the ears inside the 66 dp circle that every Android launcher shows of a 108 dp layer. */
const LAUNCHER_SHARE = 0.62;
const WEBP = { quality: 90, smartSubsample: true };
const PNG = { compressionLevel: 9 };

const source = readFileSync(join(__dirname, 'kangaroo.svg'), 'utf8');
const [definitions] = /<defs>.*<\/defs>/s.exec(source)!;

/** One drawing of kangaroo.svg, centered and filling `share` of the image's side. */
function kangaroo(pose: Pose, side: number, share = 1): Sharp {
  const span = DRAWN_SIDE / share;
  const corner = (DRAWN_SIDE - span) / 2;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" ` +
    `viewBox="${corner} ${corner} ${span} ${span}">${definitions}<use href="#${pose}"/></svg>`;
  return sharp(Buffer.from(svg));
}

const appIcon = (side: number) =>
  kangaroo('portrait', side).flatten({ background: tones.accent.strong }).png(PNG);

/** The files of assets/brand, by name. */
export const BRAND_IMAGES: Record<string, Sharp> = {
  'mascot.webp': kangaroo('pondering', 512).webp(WEBP),
  'mascot-cheer.webp': kangaroo('cheering', 512).webp(WEBP),
  'icon.png': appIcon(1024),
  'adaptive-foreground.png': kangaroo('portrait', 1024, LAUNCHER_SHARE).png(PNG),
  'adaptive-monochrome.png': kangaroo('silhouette', 1024, LAUNCHER_SHARE).png(PNG),
  'splash.png': kangaroo('pondering', 1024).png(PNG),
};
