import { space, TARGET } from '@/theme';
import { TILE, type StemLayout } from './types';

export const OPTION_GAP = 6;
export const OPTION_BORDER = 2;
export const STEM_PADDING = space.sm;
export const BOARD_GAP = space.snug;
/** Wider than `BOARD_GAP`, so that a column of options does not look like part of a grid. */
export const BESIDE_GAP = space.xxl;

const LARGEST_OPTION = 190;

/** How much larger than the stem's own tiles an option may be, where size means nothing. */
const MOST_ENLARGED = 1.45;

/** A captioned figure is at least this fraction of its caption's width, even if the page scrolls. */
const MIN_FIGURE_TO_CAPTION = 0.75;

/** The space reserved for the caption under each option's figure. */
export interface CaptionSize {
  width: number;
  height: number;
}

/** The space that a question and its options may fill. */
export interface Room {
  width: number;
  height: number;
  /** The options go beside the stem, not under it. */
  beside: boolean;
}

export interface Fit {
  columns: number;
  /** Pixels for each unit of the stem. */
  stemScale: number;
  /** The side of an option's figure, and of the box around it. */
  figureSize: number;
  optionWidth: number;
}

/** Units above and below a short stem, for the arrows of a walk-through. */
export const headroomOf = (stem: StemLayout) => (stem.height < 2.6 * TILE ? 22 : 0);

function fitInColumns(
  stem: StemLayout | null,
  count: number,
  room: Room,
  caption: CaptionSize,
  columns: number
): Fit {
  const rows = Math.ceil(count / columns);
  const aroundStem = stem ? 2 * STEM_PADDING : 0;
  const between = stem ? (room.beside ? BESIDE_GAP : BOARD_GAP) + aroundStem : 0;
  const across =
    room.width -
    columns * (2 * OPTION_BORDER + OPTION_GAP) +
    OPTION_GAP -
    (room.beside ? between : 0);
  const down =
    room.height -
    rows * (2 * OPTION_BORDER + OPTION_GAP + caption.height) +
    OPTION_GAP -
    (room.beside ? 0 : between);
  const [stemWidth, stemHeight] = stem ? [stem.width, stem.height + 2 * headroomOf(stem)] : [0, 0];
  const [besideWidth, aboveHeight] = room.beside ? [stemWidth, 0] : [0, stemHeight];

  const stemScale = Math.min(
    LARGEST_OPTION / TILE,
    (room.width - aroundStem) / stemWidth,
    (room.height - aroundStem) / stemHeight,
    across / (columns * TILE + besideWidth),
    down / (rows * TILE + aboveHeight)
  );
  const free = Math.min(
    LARGEST_OPTION,
    MOST_ENLARGED * stemScale * TILE,
    (across - besideWidth * stemScale) / columns,
    (down - aboveHeight * stemScale) / rows
  );
  const figureSize = Math.max(
    stemScale * TILE,
    stem?.optionsToScale ? 0 : free,
    MIN_FIGURE_TO_CAPTION * caption.width
  );
  return {
    columns,
    stemScale,
    figureSize,
    optionWidth: Math.max(TARGET, Math.max(figureSize, caption.width) + 2 * OPTION_BORDER),
  };
}

/** The arrangement that draws a question largest. */
export function fitBoard(
  stem: StemLayout | null,
  count: number,
  room: Room,
  caption: CaptionSize
): Fit {
  const merit = ({ stemScale, figureSize }: Fit) => stemScale * TILE + figureSize / 4;
  const fitsWidth = ({ columns, optionWidth }: Fit) =>
    columns === 1 || Math.floor(columns * (optionWidth + OPTION_GAP) - OPTION_GAP) <= room.width;
  return [count, Math.ceil(count / 2), 2, 1]
    .map((columns) => fitInColumns(stem, count, room, caption, columns))
    .filter(fitsWidth)
    .reduce((best, fit) => (merit(fit) > merit(best) * 1.02 ? fit : best));
}
