import type { Sql } from '@/device/database';
import { readRecurringSlip, type SkillQuery } from '../storage/reportQueries';
import { readSkillTallies } from '../storage/tallies';
import type { Tally } from './tally';

const EMPTY_TALLY: Tally = { attempted: 0, correct: 0, blank: 0 };

export async function readSkillReport(sql: Sql, query: SkillQuery) {
  const [tallies, recurringSlip] = await Promise.all([
    readSkillTallies(sql, query.learnerId, query.grade),
    readRecurringSlip(sql, query),
  ]);
  const tally = tallies.find(({ area, skill }) => area === query.area && skill === query.skill);
  return { tally: tally ?? EMPTY_TALLY, recurringSlip };
}

export type SkillReport = Awaited<ReturnType<typeof readSkillReport>>;
