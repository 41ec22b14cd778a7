import { GRADES, type Grade } from '@/services/bank/vocabulary';
import { hashText } from '@/services/random';
import { concepts } from './concepts';
import type { Concept } from './concepts/define';
import { isFair, knownBy, MOST_SHARED, sharedCount } from './gates';
import { choicesOf } from './lists';
import { itemsOf, type PictureSet } from './pictureSet';

const MEMBERS = 4;

/** The most questions that one concept gives a grade. The youngest have the fewest concepts. */
export const CONCEPT_CAP: Record<Grade, number> = { K: 5, 1: 4, 2: 4, 3: 4, 4: 4, 5: 3 };

/** The most times that one concept has the same odd one, over all of its grades. */
const ODD_CAP = 2;

/** Each item draws its own lot, so adding or removing one leaves the others in the same order. */
export const byLot = <T>(items: readonly T[], seed: string, nameOf: (item: T) => string) =>
  items
    .map((item) => ({ item, lot: hashText(`${seed} ${nameOf(item)}`) }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ item }) => item);

/** Every set that the concept could give next, in the seed's order, with fresh odd ones first. */
function* candidates(
  concept: Concept,
  grade: Grade,
  seed: string,
  earlier: PictureSet[]
): Generator<PictureSet> {
  const turnsOf = (item: string) => earlier.filter(({ odd }) => odd.item === item);
  const known = byLot(concept.members, seed, String).filter((item) => knownBy(grade, item));
  const outsiders = byLot(concept.outsiders, seed, ({ item }) => item)
    .filter(({ item }) => knownBy(grade, item) && turnsOf(item).length < ODD_CAP)
    .filter(({ item }) => turnsOf(item).every((set) => set.grade !== grade))
    .sort((a, b) => turnsOf(a.item).length - turnsOf(b.item).length);
  for (const odd of outsiders) {
    for (const members of choicesOf(known, MEMBERS)) yield { concept, grade, members, odd };
  }
}

function nextSet(concept: Concept, grade: Grade, seed: string, chosen: PictureSet[]) {
  const earlier = chosen.filter((set) => set.concept === concept);
  const siblings = earlier.filter((set) => set.grade === grade).map(itemsOf);
  const repeats = (items: string[]) =>
    chosen.some(
      (other) =>
        sharedCount(items, itemsOf(other)) > (other.grade === grade ? MOST_SHARED : MEMBERS)
    );
  // A concept's questions differ by more than they must, for as long as its lists allow.
  for (const limit of [MOST_SHARED - 1, MOST_SHARED]) {
    for (const set of candidates(concept, grade, seed, earlier)) {
      const items = itemsOf(set);
      if (siblings.some((sibling) => sharedCount(items, sibling) > limit)) continue;
      if (isFair(set) && !repeats(items)) return set;
    }
  }
  return null;
}

/** The pictures of every question. This needs neither the names file nor the drawn pictures. */
export function chooseSets(from: readonly Concept[] = concepts): PictureSet[] {
  const chosen: PictureSet[] = [];
  for (const grade of GRADES) {
    for (const concept of from.filter(({ grades }) => grades.includes(grade))) {
      for (let turn = 0; turn < CONCEPT_CAP[grade]; turn++) {
        const set = nextSet(concept, grade, `${grade} ${concept.name} ${turn}`, chosen);
        if (!set) break;
        chosen.push(set);
      }
    }
  }
  return chosen;
}
