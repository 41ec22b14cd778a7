import type { Sql } from '@/device/database';
import { optionOf } from '../bank/question';
import type { Area, Grade } from '../bank/vocabulary';
import { getWeekStart } from '../reports/progress';
import type { SkillTally } from '../reports/tally';
import type { Session } from '../session/types';
import { readPhrase, writePhrase } from '../wording/phrase';

const addSkillTallies = (sql: Sql, { id, profileId, grade }: Session) =>
  sql.run(
    `INSERT INTO skillTallies (profileId, grade, area, skill, attempted, correct, blank)
     SELECT ?, ?, area, skill, count(selectedOptionId), sum(correct), sum(selectedOptionId IS NULL)
     FROM sessionItems WHERE sessionId = ? GROUP BY area, skill
     ON CONFLICT DO UPDATE SET attempted = attempted + excluded.attempted,
       correct = correct + excluded.correct, blank = blank + excluded.blank`,
    [profileId, grade, id]
  );

function addWeekTallies(sql: Sql, { id, profileId, grade, items }: Session) {
  const weekStartByOrder = items.map(({ answeredAt }) => answeredAt && getWeekStart(answeredAt));
  return sql.run(
    `INSERT INTO weekTallies (profileId, grade, weekStart, area, attempted, correct, difficultySum)
     SELECT ?, ?, weekStarts.value, area, count(*), sum(correct), sum(difficulty)
     FROM json_each(?) AS weekStarts
     CROSS JOIN sessionItems ON sessionId = ? AND itemOrder = weekStarts.key
     WHERE firstTry AND selectedOptionId IS NOT NULL GROUP BY weekStarts.value, area
     ON CONFLICT DO UPDATE SET attempted = attempted + excluded.attempted,
       correct = correct + excluded.correct,
       difficultySum = difficultySum + excluded.difficultySum`,
    [profileId, grade, JSON.stringify(weekStartByOrder), id]
  );
}

/** Drops the values of `slip`. Verbal has only two slip keys, so it keeps the concept's values. */
function getSlipCategory(area: Area, slip: string): string {
  const { key, values } = readPhrase(slip);
  return area === 'verbal' ? writePhrase(key, '', ...values.slice(1)) : key;
}

function addSlipTallies(sql: Sql, { profileId, grade, items }: Session) {
  const slips = items.flatMap(({ question, selectedOptionId }) => {
    const slip = optionOf(question, selectedOptionId)?.slip;
    const { area, skill } = question;
    return slip ? { area, skill, slip: getSlipCategory(area, slip) } : [];
  });
  // SQLite's parser needs a WHERE clause between a SELECT and its ON CONFLICT.
  return sql.run(
    `INSERT INTO slipTallies (profileId, grade, area, skill, slip, occurrences)
     SELECT ?, ?, value ->> 'area', value ->> 'skill', value ->> 'slip', 1
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET occurrences = occurrences + 1`,
    [profileId, grade, JSON.stringify(slips)]
  );
}

/** Call once, in the transaction that completes `session`, after its items are stored. */
export async function recordTallies(sql: Sql, session: Session) {
  await addSkillTallies(sql, session);
  await addWeekTallies(sql, session);
  await addSlipTallies(sql, session);
}

/** One tally for each skill that appears in the learner's completed sessions of `grade`. */
export const readSkillTallies = (sql: Sql, profileId: string, grade: Grade) =>
  sql.all<SkillTally>(
    `SELECT area, skill, attempted, correct, blank FROM skillTallies
     WHERE profileId = ? AND grade = ? ORDER BY area, skill`,
    [profileId, grade]
  );
