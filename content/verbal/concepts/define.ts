import { GRADES, type Grade } from '@/services/bank/vocabulary';
import { picturesIn } from '@/services/figures/verbal/items';
import type { IdeaKey } from '@/services/wording/verbal/ideas';
import type { RelationKey } from '@/services/wording/verbal/relations';
import type { VerbalSkill } from '@/services/wording/verbal/skills';
import { wordsOf } from '../lists';

/** An item is a thing's name or, in a pair, two names joined by `+`. */
export interface Outsider {
  item: string;
  /** The member that a lure looks like. A set with the lure holds this one too. */
  resembles?: string;
  /** Of two ideas at once, the one that it does have. */
  keeps?: string;
}

/** Lists only what is sure. An item on neither list is never used with the concept. */
export interface Concept {
  /** Its similarGroup. */
  name: string;
  skill: VerbalSkill;
  /** Keys of its words. */
  ideas: string[];
  grades: Grade[];
  members: string[];
  outsiders: Outsider[];
}

type Span = Grade | `${Grade}-${Grade}`;

interface Lists {
  grades: Span;
  members: string;
  outsiders: string;
}

function concept(
  skill: VerbalSkill,
  ideas: string[],
  span: Span,
  members: string,
  outsiders: Outsider[]
): Concept {
  const place = (end: string) => GRADES.findIndex((grade) => grade === end);
  const grades = GRADES.slice(place(span.charAt(0)), place(span.slice(-1)) + 1);
  return {
    name: `${skill}/${ideas.join('+')}`,
    skill,
    ideas,
    grades,
    members: wordsOf(members),
    outsiders,
  };
}

/** An outsider written `compass~stopwatch` is a lure that resembles that member. */
export const conceptsOf = (
  skill: VerbalSkill,
  lists: Partial<Record<IdeaKey | RelationKey, Lists>>
) =>
  Object.entries(lists).map(([idea, { grades, members, outsiders }]) =>
    concept(
      skill,
      [idea],
      grades,
      members,
      wordsOf(outsiders).map((written) => {
        const [item = '', resembles] = written.split('~');
        return { item, resembles };
      })
    )
  );

/** Members have both ideas. `only` lists, under each idea, the things that have it alone. */
export const twoAtOnce = (members: string, only: Partial<Record<IdeaKey, string>>) =>
  concept(
    'both',
    Object.keys(only),
    '5',
    members,
    Object.entries(only).flatMap(([keeps, items]) =>
      wordsOf(items).map((item) => ({ item, keeps }))
    )
  );

/** The odd pair has the same relation as the others, the wrong way round. */
export const oneWay = (relation: RelationKey, pairs: string) =>
  concept(
    'direction',
    [relation],
    '5',
    pairs,
    wordsOf(pairs).map((pair) => ({ item: picturesIn(pair).reverse().join('+') }))
  );
