import type { Sql } from '@/device/database';
import type { Grade } from '../bank/vocabulary';
import type { SkillTally } from '../reports/tally';

/** Selects a `Tally` from a group of session items. */
export const TALLY_COLUMNS = `count(selectedOptionId) AS attempted, sum(correct) AS correct,
  count(*) - count(selectedOptionId) AS blank`;

/** Each skill that the learner has met in a completed session of one grade. */
export const readSkillTallies = (sql: Sql, profileId: string, grade: Grade) =>
  sql.all<SkillTally>(
    `SELECT area, sessionItems.skill, ${TALLY_COLUMNS}
     FROM sessions CROSS JOIN sessionItems ON sessionId = sessions.id
     WHERE profileId = ? AND grade = ? AND status = 'completed'
     GROUP BY area, sessionItems.skill ORDER BY area, sessionItems.skill`,
    [profileId, grade]
  );
