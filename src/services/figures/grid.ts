import { TILE, type StemKind, type StemLayout } from './types';

const GUTTER = 8;

function layOutGrid(columns: number, images: string[]): StemLayout {
  const pitch = TILE + GUTTER;
  return {
    width: columns * pitch - GUTTER,
    height: Math.ceil(images.length / columns) * pitch - GUTTER,
    cells: images.map((image, index) => ({
      x: (index % columns) * pitch,
      y: Math.floor(index / columns) * pitch,
      width: TILE,
      height: TILE,
      image,
      framed: true,
    })),
    decor: [],
    optionsToScale: true,
  };
}

/** `grid|columns|tile|tile|…`, row by row. A single row is a grid too. */
export const gridStem: StemKind = {
  layout: ([columns, ...images]) => layOutGrid(Number(columns), images),
  describe: ([columns, ...images], language, describeTile) => {
    const width = Number(columns);
    const rows = Array.from({ length: images.length / width }, (_, row) =>
      images
        .slice(row * width, (row + 1) * width)
        .map(describeTile)
        .join('; ')
    );
    if (rows.length === 1) return `${language === 'es' ? 'Una fila' : 'One row'}: ${rows[0]}.`;
    return rows
      .map((row, at) => `${language === 'es' ? 'Fila' : 'Row'} ${at + 1}: ${row}.`)
      .join(' ');
  },
};
