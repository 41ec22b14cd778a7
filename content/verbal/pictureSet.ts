import type { Grade } from '@/services/bank/vocabulary';
import { picturesIn } from '@/services/figures/verbal/items';
import type { Concept, Outsider } from './concepts/define';
import { thingNamed } from './things';
import type { Thing } from './things/table';

/** A question before it has words: four that belong, and one that does not. */
export interface PictureSet {
  concept: Concept;
  grade: Grade;
  members: string[];
  odd: Outsider;
}

/** The odd one comes first. */
export const itemsOf = ({ odd, members }: PictureSet) => [odd.item, ...members];

/** One column for single pictures. For pairs, the first pictures and then the second ones. */
export function columnsOf(set: PictureSet): Thing[][] {
  const rows = itemsOf(set).map(picturesIn);
  return rows[0]!.map((_, at) => rows.map((row) => thingNamed(row[at]!)));
}
