import { distinct, groupBy } from '@/services/collections';
import { picturesIn } from '@/services/figures/verbal/items';
import { concepts } from './concepts';
import { columnsOf, itemsOf, type PictureSet } from './pictureSet';
import { thingNamed } from './things';
import { COLOURS, STRIKING } from './things/features';
import type { Thing } from './things/table';
import { getTraits, isDistinctiveTrait } from './things/traits';

const REALMS = ['animal', 'plant', 'food', 'person', 'body', 'natural'];

const LIVING_REALMS = ['animal', 'plant', 'person', 'body'];

const realmOf = ({ features }: Thing) => REALMS.find((realm) => features.includes(realm)) ?? 'made';

/** What all the lists say of each item, by idea, since one idea may serve several skills. */
export const claims = concepts.flatMap(({ ideas, members, outsiders }) =>
  ideas.flatMap((idea) => [
    ...members.map((item) => ({ item, idea, has: true })),
    ...outsiders.map(({ item, keeps }) => ({ item, idea, has: idea === keeps })),
  ])
);

const claimsOn = groupBy(claims, ({ item }) => item);

const ideasOf = (item: string) =>
  distinct((claimsOn.get(item) ?? []).filter(({ has }) => has).map(({ idea }) => idea));

/** Undefined where no list is sure. */
const hasIdea = (item: string, idea: string) =>
  claimsOn.get(item)?.find((claim) => claim.idea === idea)?.has;

function aloneLacks([odd, ...members]: Thing[]): string[] {
  return odd!.features.flatMap((feature) => {
    const without = members.filter(({ features }) => !features.includes(feature));
    return without.length === 1 && !COLOURS.has(feature)
      ? [`rival: only ${without[0]!.name} lacks "${feature}"`]
      : [];
  });
}

/**
 * A relation ranges over all sorts of things (a tire, a feather, a door), and each is the only one
 * of its sort. So in a column of pairs, a picture stands out only against four of one realm.
 */
function aloneHas(column: Thing[], inPairs: boolean): string[] {
  return column.slice(1).flatMap((thing) => {
    const others = column.filter((other) => other !== thing);
    if (inPairs && distinct(others.map(realmOf)).length > 1) return [];
    return thing.features
      .filter((one) => STRIKING.has(one) && !others.some(({ features }) => features.includes(one)))
      .map((feature) => `rival: only ${thing.name} has "${feature}"`);
  });
}

/** Another concept takes in the odd one and leaves out one member, or takes in one member alone. */
function otherConcepts([odd, ...members]: string[]): string[] {
  const leftOut = ideasOf(odd!).flatMap((idea) => {
    const without = members.filter((item) => !hasIdea(item, idea));
    return without.length === 1 ? [`rival: only ${without[0]} is outside "${idea}"`] : [];
  });
  const takenIn = members.flatMap((member) =>
    ideasOf(member)
      .filter((idea) =>
        [odd!, ...members].every((one) => one === member || hasIdea(one, idea) === false)
      )
      .map((idea) => `rival: only ${member} is inside "${idea}"`)
  );
  return [...leftOut, ...takenIn];
}

/** The traits and striking features of `item`. A pair has those of both pictures, in any order. */
function getTags(item: string): string[] {
  return picturesIn(item).flatMap((name) => {
    const features = thingNamed(name).features.filter((feature) => STRIKING.has(feature));
    const isLiving = features.some((feature) => LIVING_REALMS.includes(feature));
    return [...features, ...getTraits(name), ...(isLiving ? ['living'] : [])];
  });
}

/** Finds each member that is the only option without some tag. */
function findMissingTagFaults({ odd, members }: PictureSet): string[] {
  return distinct(getTags(odd.item)).flatMap((tag) => {
    const untagged = members.filter((member) => !getTags(member).includes(tag));
    return untagged.length === 1 ? [`rival: only ${untagged[0]} lacks "${tag}"`] : [];
  });
}

/** Finds each single-picture member that is the only option with a distinctive trait. */
function findUniqueTraitFaults(set: PictureSet): string[] {
  const countOptions = (trait: string) =>
    itemsOf(set).filter((item) => getTraits(item).includes(trait)).length;
  return set.members.flatMap((member) =>
    getTraits(member)
      .filter((trait) => isDistinctiveTrait(trait) && countOptions(trait) === 1)
      .map((trait) => `rival: only ${member} has "${trait}"`)
  );
}

/** Every other idea by which a wrong option would be the odd one. */
export function rivalFaults(set: PictureSet): string[] {
  const columns = columnsOf(set);
  const inPairs = columns.length > 1;
  return distinct([
    ...columns.flatMap((column) => [
      ...aloneLacks(column),
      ...aloneHas(column, inPairs),
      ...otherConcepts(column.map(({ name }) => name)),
    ]),
    ...(inPairs ? otherConcepts(itemsOf(set)) : []),
    ...findMissingTagFaults(set),
    ...findUniqueTraitFaults(set),
  ]);
}
