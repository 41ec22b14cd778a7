import type { Drawing } from './drawing';
import type { Shape } from './types';

interface MarkupOptions {
  /** The address of a picture's file, or its bytes as a data URI. */
  pictureHref: (name: string) => string;
  /** Units added on every side, so that a stroke on the edge is not cut in half. */
  margin?: number;
}

function shapeMarkup(shape: Shape, { pictureHref }: MarkupOptions): string {
  if ('picture' in shape) {
    const { picture, x, y, size } = shape;
    return `<image href="${pictureHref(picture)}" x="${x}" y="${y}" width="${size}" height="${size}"/>`;
  }
  const stroke = shape.stroke
    ? ` stroke="${shape.stroke}" stroke-width="${shape.strokeWidth ?? 1}"`
    : '';
  const dash = shape.dash ? ` stroke-dasharray="${shape.dash.join(' ')}"` : '';
  return `<path d="${shape.d}" fill="${shape.fill ?? 'none'}"${stroke}${dash}/>`;
}

/** A drawing as a standalone SVG document, for paper and for review. */
export function svgMarkup(drawing: Drawing, options: MarkupOptions): string {
  const margin = options.margin ?? 0;
  const [width, height] = [drawing.width + 2 * margin, drawing.height + 2 * margin];
  const layers = drawing.layers.map(
    ({ x, y, scale, shapes }) =>
      `<g transform="translate(${x} ${y}) scale(${scale})">` +
      `${shapes.map((shape) => shapeMarkup(shape, options)).join('')}</g>`
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="${-margin} ${-margin} ${width} ${height}" stroke-linecap="round" ` +
    `stroke-linejoin="round">${layers.join('')}</svg>`
  );
}
