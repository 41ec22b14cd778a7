import { icons as noto } from '@iconify-json/noto';
import sharp from 'sharp';

/** Draws one Noto picture as a square WebP with a transparent ground. */
export function notoWebp(name: string, side: number): Promise<Buffer> {
  const icon = noto.icons[name];
  if (!icon) throw new Error(`Noto has no picture named "${name}".`);
  const { body, width = noto.width, height = noto.height } = icon;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" ` +
    `viewBox="0 0 ${width} ${height}">${body}</svg>`;
  return sharp(Buffer.from(svg)).webp({ quality: 85, smartSubsample: true }).toBuffer();
}
