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

/**
 * The odd one is near when its likeness to the members is at least `near` times their likeness to
 * each other. Members are varied when that likeness is below `varied`. Difficulty is relative to
 * the grade, and sets in K-2 are more uniform, so those grades have their own thresholds.
 */
const LOWER_GRADE_THRESHOLDS = { near: 0.35, varied: 0.7 };
const UPPER_GRADE_THRESHOLDS = { near: 0.65, varied: 0.45 };

const FIRST_UPPER_GRADE_INDEX = 3;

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
  const gradeIndex = GRADES.indexOf(set.grade);
  const { near, varied } =
    gradeIndex < FIRST_UPPER_GRADE_INDEX ? LOWER_GRADE_THRESHOLDS : UPPER_GRADE_THRESHOLDS;
  const stretch = Math.sign(ABSTRACTION[set.concept.skill] - gradeIndex);
  return DIFFICULTIES[1 + stretch + Number(across >= near * within) + Number(within < varied)]!;
}
