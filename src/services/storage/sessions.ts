import type { Sql } from '@/device/database';
import type { Question } from '../bank/question';
import type { Area } from '../bank/vocabulary';
import type { Session, SessionItem } from '../session/types';
import { recordSeen } from './areaHistory';
import { recordMistakes } from './mistakes';
import { putRow, readNumber, type Row } from './rows';
import { recordTallies } from './tallies';

export type SessionHead = Omit<Session, 'items'>;
export type SessionRow = Row<Omit<SessionHead, 'areas'>> & { areas: string };

export const headOf = (row: SessionRow): SessionHead => ({
  ...row,
  areas: JSON.parse(row.areas) as Area[],
  timed: !!row.timed,
});

const putHead = (sql: Sql, { items: _items, areas, ...head }: Session) =>
  putRow(sql, 'sessions', { ...head, areas: JSON.stringify(areas) });

export const nextOrdinal = async (sql: Sql, profileId: string) =>
  1 + (await readNumber(sql, 'SELECT max(ordinal) FROM sessions WHERE profileId = ?', [profileId]));

/** Stores a new session, with a copy of each question, so that a later bank cannot change it. */
export async function insertSession(sql: Sql, session: Session) {
  const questions = JSON.stringify(session.items.map(({ question }) => question));
  await putHead(sql, session);
  await sql.run(
    `INSERT OR IGNORE INTO servedQuestions (id, body) SELECT value ->> 'id', value FROM json_each(?)`,
    [questions]
  );
  // A try is the first unless this learner has answered the question, or had it marked, before.
  await sql.run(
    `INSERT INTO sessionItems
       (sessionId, itemOrder, questionId, area, skill, difficulty, shown, revisedBody, firstTry)
     SELECT ?, key, value ->> 'id', value ->> 'area', value ->> 'skill', value ->> 'difficulty',
       key = 0,
       nullif(value, (SELECT body FROM servedQuestions WHERE servedQuestions.id = value ->> 'id')),
       NOT EXISTS (
         SELECT 1 FROM sessionItems CROSS JOIN sessions ON sessions.id = sessionId
         WHERE questionId = value ->> 'id' AND profileId = ?
           AND (selectedOptionId IS NOT NULL OR status = 'completed'))
     FROM json_each(?)`,
    [session.id, session.profileId, questions]
  );
  await recordSeen(sql, session, session.items.slice(0, 1), session.startedAt);
}

/** Stores what differs between two states of one session, and all that follows from it. */
export async function saveProgress(sql: Sql, before: Session, after: Session, now: string) {
  const changed = after.items.filter((item) => item !== before.items[item.order]);
  await putHead(sql, after);
  if (changed.length > 0) {
    await sql.run(
      `UPDATE sessionItems SET selectedOptionId = value ->> 'selectedOptionId',
         correct = value ->> 'correct', marked = value ->> 'marked', shown = value ->> 'shown',
         answeredAt = value ->> 'answeredAt'
       FROM json_each(?) WHERE sessionId = ? AND itemOrder = value ->> 'order'`,
      [JSON.stringify(changed.map(({ question: _question, ...item }) => item)), after.id]
    );
  }
  const newlyShown = changed.filter(({ shown, order }) => shown && !before.items[order]!.shown);
  await recordSeen(sql, after, newlyShown, now);
  await recordMistakes(sql, before, after);
  const justCompleted = before.status !== 'completed' && after.status === 'completed';
  if (justCompleted) await recordTallies(sql, after);
}

type ItemRow = Row<Omit<SessionItem, 'question'>> & { body: string };

export async function readSession(sql: Sql, id: string): Promise<Session | null> {
  const [row] = await sql.all<SessionRow>('SELECT * FROM sessions WHERE id = ?', [id]);
  if (!row) return null;
  const items = await sql.all<ItemRow>(
    `SELECT itemOrder AS "order", selectedOptionId, correct, marked, shown, answeredAt,
       coalesce(revisedBody, body) AS body
     FROM sessionItems JOIN servedQuestions ON servedQuestions.id = questionId
     WHERE sessionId = ? ORDER BY itemOrder`,
    [id]
  );
  return {
    ...headOf(row),
    items: items.map((item) => ({
      order: item.order,
      question: JSON.parse(item.body) as Question,
      selectedOptionId: item.selectedOptionId,
      correct: item.correct === null ? null : !!item.correct,
      marked: !!item.marked,
      shown: !!item.shown,
      answeredAt: item.answeredAt,
    })),
  };
}

export async function readOpenSession(sql: Sql, profileId: string): Promise<Session | null> {
  const [open] = await sql.all<{ id: string }>(
    `SELECT id FROM sessions WHERE profileId = ? AND status IN ('inProgress', 'onBreak')`,
    [profileId]
  );
  return open ? readSession(sql, open.id) : null;
}
