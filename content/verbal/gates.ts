import { GRADES, type Grade } from '@/services/bank/vocabulary';
import { distinct } from '@/services/collections';
import { picturesIn } from '@/services/figures/verbal/items';
import { columnsOf, itemsOf, type PictureSet } from './pictureSet';
import { rivalFaults } from './rivals';
import { thingNamed } from './things';
import { COLOURS, OUTLINES } from './things/features';
import { lookAlike } from './things/lookAlikes';
import type { Thing } from './things/table';

/** Two questions of one grade share at most this many options. */
export const MOST_SHARED = 3;

export const sharedCount = (a: readonly string[], b: readonly string[]) =>
  a.filter((item) => b.includes(item)).length;

export const knownBy = (grade: Grade, item: string) =>
  picturesIn(item).every((name) => GRADES.indexOf(thingNamed(name).from) <= GRADES.indexOf(grade));

/** What a thing is and does, without how its picture looks. */
export const meaningOf = ({ features, framing }: Thing) =>
  features.filter(
    (feature) => !COLOURS.has(feature) && !OUTLINES.has(feature) && feature !== framing
  );

function listFaults(set: PictureSet): string[] {
  return [
    ...set.members
      .filter((item) => !set.concept.members.includes(item))
      .map((item) => `${item} is not a sure member`),
    ...itemsOf(set)
      .filter((item) => !knownBy(set.grade, item))
      .map((item) => `${item} is not known in grade ${set.grade}`),
  ];
}

function lookAlikeFaults(set: PictureSet): string[] {
  const names = itemsOf(set).flatMap(picturesIn);
  const isLure = (a: string, b: string) => a === set.odd.item && b === set.odd.resembles;
  return names.flatMap((a, at) =>
    names
      .slice(at + 1)
      .filter((b) => lookAlike(a, b) && !isLure(a, b))
      .map((b) => `visual cue: ${a} and ${b} look alike`)
  );
}

/** Single pictures share one framing. A column of pairs may mix them, if none is left alone. */
function framingFaults(set: PictureSet): string[] {
  const columns = columnsOf(set).map((column) => column.map(({ framing }) => framing));
  const uneven = (framings: string[]) =>
    columns.length === 1
      ? distinct(framings).length > 1
      : framings.some((one) => framings.indexOf(one) === framings.lastIndexOf(one));
  return columns.some(uneven) ? ['visual cue: the framing differs'] : [];
}

/** Four of one colour point at the fifth: a false lead, or an answer that needs no thought. */
function colourFaults(set: PictureSet): string[] {
  return columnsOf(set).flatMap((column) =>
    [...COLOURS]
      .filter((colour) => column.filter(({ features }) => !features.includes(colour)).length === 1)
      .map((colour) => `visual cue: all but one are ${colour}`)
  );
}

/** A lure is near by its looks. Any other odd one must be near in meaning. */
function distanceFaults(set: PictureSet): string[] {
  if (set.grade === 'K') return [];
  const near = set.odd.resembles
    ? set.members.includes(set.odd.resembles)
    : columnsOf(set).some(([odd, ...members]) =>
        meaningOf(odd!).some(
          (feature) => members.filter(({ features }) => features.includes(feature)).length >= 2
        )
      );
  return near ? [] : [`distance: ${set.odd.item} has too little in common with the others`];
}

/**
 * Rejects single pictures that read as three of one kind and two of another, because the member
 * that shares the odd one's kind then looks as odd as the key. A lure is paired on purpose.
 */
function findSplitFaults(set: PictureSet): string[] {
  if (columnsOf(set).length > 1 || set.odd.resembles) return [];
  const oddKind = thingNamed(set.odd.item).kind;
  const otherKinds = set.members
    .map((member) => thingNamed(member).kind)
    .filter((kind) => kind !== oddKind);
  const isSplit = otherKinds.length === 3 && distinct(otherKinds).length === 1;
  return isSplit ? [`split: three are "${otherKinds[0]}" and two are "${oddKind}"`] : [];
}

/** `isFair` stops at the first fault, so the slow rival gate runs last. */
const GATES = [
  distanceFaults,
  framingFaults,
  findSplitFaults,
  lookAlikeFaults,
  colourFaults,
  listFaults,
  rivalFaults,
];

export const setFaults = (set: PictureSet) => GATES.flatMap((gate) => gate(set));

export const isFair = (set: PictureSet) => GATES.every((gate) => gate(set).length === 0);
