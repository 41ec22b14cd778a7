/**
 * What a step of a walk-through shows. Numbers are indexes of the stem's cells. Labels are digits
 * and signs with no spaces, so they need no translation.
 */
export type Highlight =
  | { kind: 'light'; cells: number[] }
  | { kind: 'tag'; cell: number; label: string }
  | { kind: 'hop'; from: number; to: number; label: string }
  | { kind: 'turn'; from: number; to: number; degrees: number }
  | { kind: 'flip'; from: number; to: number; axis: FlipAxis }
  | { kind: 'slide'; from: number; to: number }
  | { kind: 'ring'; images: string[] }
  | { kind: 'scan' }
  | { kind: 'answer' };

/** `x` swaps left and right; `y` swaps top and bottom. */
export type FlipAxis = 'x' | 'y';

/** Writers of the stored form, such as `light 6 7 8;hop 6 7 +3`. */
export const highlight = {
  /** Lights these cells up. */
  light: (...cells: number[]) => `light ${cells.join(' ')}`,
  /** Pins a small badge, such as a count, on a cell's corner. */
  tag: (cell: number, label: string | number) => `tag ${cell} ${label}`,
  /** An arrow from one cell to another, with an optional label such as `+3`. */
  hop: (from: number, to: number, label = '') => `hop ${from} ${to} ${label}`.trim(),
  /** A copy of one cell's figure turns clockwise as it glides onto another cell. */
  turn: (from: number, to: number, degrees: number) => `turn ${from} ${to} ${degrees}`,
  /** The copy flips over as it glides. */
  flip: (from: number, to: number, axis: FlipAxis) => `flip ${from} ${to} ${axis}`,
  /** The copy glides unchanged; two of these slide layers together. */
  slide: (from: number, to: number) => `slide ${from} ${to}`,
  /** Rings the options with these images or, given none, every option but the key. */
  ring: (...images: string[]) => ['ring', ...images].join(' '),
  /** Rings every option alike: "look at each of these". */
  scan: () => 'scan',
  /** Drops the key into the gap or, with no stem, sets the key apart. */
  answer: () => 'answer',
};

export const together = (...highlights: string[]) => highlights.join(';');

function readHighlight(written: string): Highlight {
  const [kind, ...values] = written.split(' ');
  const [from, to] = [Number(values[0]), Number(values[1])];
  switch (kind) {
    case 'light':
      return { kind, cells: values.map(Number) };
    case 'tag':
      return { kind, cell: from, label: values[1] ?? '' };
    case 'hop':
      return { kind, from, to, label: values[2] ?? '' };
    case 'turn':
      return { kind, from, to, degrees: Number(values[2]) };
    case 'flip':
      return { kind, from, to, axis: values[2] === 'y' ? 'y' : 'x' };
    case 'slide':
      return { kind, from, to };
    case 'ring':
      return { kind, images: values };
    case 'scan':
    case 'answer':
      return { kind };
    default:
      throw new Error(`Unknown highlight "${written}"`);
  }
}

export const readHighlights = (show: string) => show.split(';').map(readHighlight);

/** The indexes of the stem's cells that a highlight points at. */
export function cellsOf(mark: Highlight): number[] {
  if ('cells' in mark) return mark.cells;
  if ('cell' in mark) return [mark.cell];
  return 'from' in mark ? [mark.from, mark.to] : [];
}
