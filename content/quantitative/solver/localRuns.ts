import { inChunks, upTo } from '@/services/collections';
import { GAP } from '@/services/figures/types';
import { amountIn, filledWith, sightOf } from './read';
import { everyNth, neighbours, sameChange } from './relations';

const GRID_SIZE = 3;

/** Any two visible terms extend to a run of three, so a run in a series needs three visible terms. */
const SERIES_RUN_LENGTH = 4;

/** Any two amounts have a constant difference, so a run on a shelf needs at least three. */
const MIN_SHELF_RUN_LENGTH = 3;

/** Every slice of `SERIES_RUN_LENGTH` adjacent terms that contains `gapIndex`. */
export const getGapWindows = <Term>(terms: Term[], gapIndex: number): Term[][] =>
  upTo(SERIES_RUN_LENGTH)
    .map((offset) => gapIndex - offset)
    .filter((start) => start >= 0 && start + SERIES_RUN_LENGTH <= terms.length)
    .map((start) => terms.slice(start, start + SERIES_RUN_LENGTH));

/** The grid row and the grid column that contain `gapIndex`. */
const getGapLines = (numbers: number[], gapIndex: number): number[][] => [
  inChunks(numbers, GRID_SIZE)[Math.floor(gapIndex / GRID_SIZE)]!,
  everyNth(numbers, GRID_SIZE, gapIndex % GRID_SIZE),
];

/** The shelf, upper or lower, that contains `gapIndex`. */
function getGapShelf(numbers: number[], gapIndex: number): number[] {
  const shelfLength = numbers.length / 2;
  return inChunks(numbers, shelfLength)[Math.floor(gapIndex / shelfLength)]!;
}

const hasConstantChange = (run: number[]) => sameChange(neighbours(run));

const getDifferences = (run: number[]) => neighbours(run).map(([from, to]) => to - from);

/** Whether the steps are consecutive integers, as in 5, 6, 8, 11. */
function hasConsecutiveSteps(run: number[]): boolean {
  const stepChanges = getDifferences(getDifferences(run));
  return [1, -1].some((expected) => stepChanges.every((change) => change === expected));
}

/**
 * Returns a run that `option` completes through the gap of a series, a grid or a shelf, regardless
 * of the rest of `stem`. A run has a constant difference or ratio or, in a series, consecutive steps.
 */
export function findLocalRun(stem: string, option: string): number[] | undefined {
  const sight = sightOf(stem);
  const gapIndex = sight.text.split('|').indexOf(GAP);
  const numbers = filledWith(sight, amountIn(option)).split('|').map(Number);
  switch (sight.arrangement) {
    case 'row':
      return getGapWindows(numbers, gapIndex).find(
        (run) => hasConstantChange(run) || hasConsecutiveSteps(run)
      );
    case 'grid':
      return getGapLines(numbers, gapIndex).find(hasConstantChange);
    case 'shelves': {
      const shelf = getGapShelf(numbers, gapIndex);
      return shelf.length >= MIN_SHELF_RUN_LENGTH && hasConstantChange(shelf) ? shelf : undefined;
    }
    default:
      return undefined;
  }
}
