import { DIFFICULTIES, GRADES, type Difficulty } from '@/services/bank/vocabulary';
import { sumOf } from '@/services/collections';
import type { VerbalSkill } from '@/services/wording/verbal/skills';
import { meaningOf, sharedCount } from './gates';
import { choicesOf } from './lists';
import { columnsOf, type PictureSet } from './pictureSet';
import type { Thing } from './things/table';

/** How abstract each sort of idea is: the school year (K is 0) in which it is neither easy nor hard. */
const ABSTRACTION: Record<VerbalSkill, number> = {
  category: -1,
  use: 0,
  place: 1,
  part: 1,
  habitat: 2,
  action: 2,
  material: 3,
  subcategory: 3,
  function: 4,
  origin: 3,
  lure: 4,
  pairs: 5,
  property: 5,
  direction: 6,
  both: 6,
};

/** The odd one is near when its likeness to the members is this share of theirs to each other. */
const NEAR = 0.6;

/** Members are varied when they share less than this part of their features. */
const VARIED = 0.5;

function likeness(things: Thing[]): number {
  const [a = [], b = []] = things.map(meaningOf);
  const shared = sharedCount(a, b);
  return shared / (a.length + b.length - shared);
}

const meanLikeness = (couples: Thing[][]) => sumOf(couples, likeness) / couples.length;

/** From 1 to 3 by how abstract the idea is for the grade, plus 1 if near and 1 if varied. */
export function difficultyOf(set: PictureSet): Difficulty {
  const columns = columnsOf(set);
  const within = meanLikeness(columns.flatMap(([, ...members]) => [...choicesOf(members, 2)]));
  const across = meanLikeness(
    columns.flatMap(([odd, ...members]) => members.map((member) => [odd!, member]))
  );
  const stretch = Math.sign(ABSTRACTION[set.concept.skill] - GRADES.indexOf(set.grade));
  return DIFFICULTIES[1 + stretch + Number(across >= NEAR * within) + Number(within < VARIED)]!;
}
