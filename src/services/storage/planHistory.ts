import { addDays } from 'date-fns/addDays';
import type { Sql } from '@/device/database';
import { distinct } from '../collections';
import type { Learner } from '../learners';
import type { PlanHistory } from '../plan/dailyActivity';
import { standoutsOf } from '../reports/standouts';
import { readTakenForms } from './activity';
import { readNumber } from './rows';
import { readSkillTallies } from './tallies';

/** `today` is local midnight. */
export async function readPlanHistory(
  sql: Sql,
  learner: Learner,
  today: Date
): Promise<PlanHistory> {
  const [tallies, takenBatteries, completedCount] = await Promise.all([
    readSkillTallies(sql, learner.id, learner.grade),
    readTakenForms(sql, learner),
    readNumber(
      sql,
      `SELECT count(*) FROM sessions
       WHERE profileId = ? AND status = 'completed' AND endedAt >= ? AND endedAt < ?`,
      [learner.id, today.toISOString(), addDays(today, 1).toISOString()]
    ),
  ]);
  return {
    nextSteps: standoutsOf(tallies).nextSteps,
    practicedAreas: distinct(tallies.map(({ area }) => area)),
    takenBatteries,
    hasCompletedToday: completedCount > 0,
  };
}
