import type { Sql } from '@/device/database';
import type { Question } from '../bank/question';
import { verdictsOf } from '../session/reading';
import type { Session } from '../session/types';
import { readNumber } from './rows';

/** Opens a Mistake for each new miss; a new right answer resolves one only in Retry. */
export async function recordMistakes(sql: Sql, before: Session, after: Session) {
  const [was, is] = [verdictsOf(before), verdictsOf(after)];
  const newly = (verdict: boolean) =>
    after.items.filter(({ order }) => was[order] === null && is[order] === verdict);

  const missed = newly(false).map((item) => [item.question.id, item.answeredAt ?? after.endedAt]);
  if (missed.length > 0) {
    await sql.run(
      `INSERT INTO mistakes (profileId, questionId, firstMissedAt, status)
       SELECT ?, value ->> 0, value ->> 1, 'open' FROM json_each(?) WHERE true
       ON CONFLICT (profileId, questionId) DO UPDATE SET status = 'open'`,
      [after.profileId, JSON.stringify(missed)]
    );
  }
  for (const { question } of after.type === 'retry' ? newly(true) : []) {
    await sql.run(
      `UPDATE mistakes SET status = 'resolved' WHERE profileId = ? AND questionId = ?`,
      [after.profileId, question.id]
    );
  }
}

/** The oldest first, as they were served. */
export async function readOpenMistakes(sql: Sql, profileId: string, limit: number) {
  const rows = await sql.all<{ body: string }>(
    `SELECT body FROM mistakes JOIN servedQuestions ON servedQuestions.id = questionId
     WHERE profileId = ? AND status = 'open' ORDER BY sequence LIMIT ?`,
    [profileId, limit]
  );
  return rows.map(({ body }) => JSON.parse(body) as Question);
}

export const countOpenMistakes = (sql: Sql, profileId: string) =>
  readNumber(sql, `SELECT count(*) FROM mistakes WHERE profileId = ? AND status = 'open'`, [
    profileId,
  ]);
