import type { Sql } from '@/device/database';
import type { Area, Grade } from '../bank/vocabulary';
import type { WeekTally } from '../reports/progress';
import type { SkillTally, Tally } from '../reports/tally';

export interface RecurringSlip {
  /** A key of the area's slip wording. */
  slip: string;
  occurrences: number;
}

export interface SkillQuery {
  learnerId: string;
  grade: Grade;
  area: Area;
  skill: string;
}

const MAX_WEEK_COUNT = 8;
const MIN_SLIP_OCCURRENCES = 2;

export const readSkillTalliesOfAllGrades = (sql: Sql, profileId: string) =>
  sql.all<SkillTally & { grade: Grade }>(
    `SELECT grade, area, skill, attempted, correct, blank FROM skillTallies
     WHERE profileId = ? ORDER BY grade, area, skill`,
    [profileId]
  );

/** The tallies of the latest `MAX_WEEK_COUNT` weeks that have first tries, oldest first. */
export const readWeekTallies = (sql: Sql, profileId: string, grade: Grade) =>
  sql.all<WeekTally>(
    `SELECT weekStart, area, attempted, correct, difficultySum FROM weekTallies
     WHERE profileId = ? AND grade = ? AND weekStart IN (
       SELECT DISTINCT weekStart FROM weekTallies WHERE profileId = ? AND grade = ?
       ORDER BY weekStart DESC LIMIT ?)
     ORDER BY weekStart`,
    [profileId, grade, profileId, grade, MAX_WEEK_COUNT]
  );

/** The skill's most frequent slip, or null if no slip has recurred. */
export async function readRecurringSlip(sql: Sql, { learnerId, grade, area, skill }: SkillQuery) {
  const [row] = await sql.all<RecurringSlip>(
    `SELECT slip, occurrences FROM slipTallies
     WHERE profileId = ? AND grade = ? AND area = ? AND skill = ? AND occurrences >= ?
     ORDER BY occurrences DESC, slip LIMIT 1`,
    [learnerId, grade, area, skill, MIN_SLIP_OCCURRENCES]
  );
  return row ?? null;
}

/** One tally for each question of a completed battery, sorted by ascending difficulty. */
export const readItemTallies = (sql: Sql, sessionId: string, area: Area) =>
  sql.all<Tally>(
    `SELECT selectedOptionId IS NOT NULL AS attempted, correct, selectedOptionId IS NULL AS blank
     FROM sessionItems WHERE sessionId = ? AND area = ? ORDER BY difficulty, itemOrder`,
    [sessionId, area]
  );
