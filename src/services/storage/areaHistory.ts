import type { Sql } from '@/device/database';
import type { Question } from '../bank/question';
import type { Area } from '../bank/vocabulary';
import type { Learner } from '../learners';
import { RECENT_SESSIONS, type AreaHistory } from '../selection/choose';
import { ANSWERS_FOR_LEVEL, type PastAnswer } from '../selection/level';
import type { Session, SessionItem } from '../session/types';
import type { Row } from './rows';

export async function recordSeen(sql: Sql, session: Session, items: SessionItem[], now: string) {
  if (items.length === 0) return;
  const seen = items.map(({ question }) => [question.area, question.id, question.similarGroup]);
  await sql.run(
    `INSERT OR REPLACE INTO seenQuestions
       (profileId, ordinal, lastSeenAt, area, questionId, similarGroup)
     SELECT ?, ?, ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [session.profileId, session.ordinal, now, JSON.stringify(seen)]
  );
}

/** Records a question shown outside a session. Its ordinal of 0 is never a recent session's. */
export const recordExampleSeen = (sql: Sql, profileId: string, question: Question, now: string) =>
  sql.run(
    `INSERT OR IGNORE INTO seenQuestions
       (profileId, ordinal, lastSeenAt, area, questionId, similarGroup)
     VALUES (?, 0, ?, ?, ?, ?)`,
    [profileId, now, question.area, question.id, question.similarGroup]
  );

export async function readAreaHistory(
  sql: Sql,
  learner: Learner,
  area: Area
): Promise<AreaHistory> {
  const [recent, seen, answers] = await Promise.all([
    sql.all<AreaHistory['recent'][number]>(
      `SELECT ordinal, type FROM sessions WHERE profileId = ? AND instr(areas, json_quote(?))
       ORDER BY ordinal DESC LIMIT ?`,
      [learner.id, area, RECENT_SESSIONS]
    ),
    sql.all<AreaHistory['seen'][number]>(
      'SELECT questionId, similarGroup, ordinal FROM seenQuestions WHERE profileId = ? AND area = ?',
      [learner.id, area]
    ),
    // Retry is left out: the child has already been shown those answers.
    sql.all<Row<PastAnswer>>(
      `SELECT difficulty, correct FROM sessions JOIN sessionItems ON sessionId = sessions.id
       WHERE profileId = ? AND grade = ? AND area = ? AND type <> 'retry'
         AND selectedOptionId IS NOT NULL AND correct IS NOT NULL
       ORDER BY ordinal DESC, itemOrder DESC LIMIT ?`,
      [learner.id, learner.grade, area, ANSWERS_FOR_LEVEL]
    ),
  ]);
  return { recent, seen, answers: answers.map((row) => ({ ...row, correct: !!row.correct })) };
}

/** The areas of a session that no earlier session of the learner's included. */
export async function readNewAreas(sql: Sql, { areas, profileId, ordinal }: Session) {
  const rows = await sql.all<{ value: Area }>(
    `SELECT value FROM json_each(?) WHERE NOT EXISTS (
       SELECT 1 FROM sessions
       WHERE profileId = ? AND ordinal < ? AND instr(areas, '"' || value || '"'))`,
    [JSON.stringify(areas), profileId, ordinal]
  );
  return rows.map(({ value }) => value);
}
