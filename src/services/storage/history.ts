import type { Sql } from '@/device/database';
import type { Area, Form, Grade } from '../bank/vocabulary';
import { headOf, type SessionHead, type SessionRow } from './sessions';

interface ItemCounts {
  total: number;
  correct: number;
  blank: number;
}

export interface CompletedSession extends SessionHead, ItemCounts {
  /** The areas whose form the learner had already completed in the same grade. */
  retakenAreas: Area[];
}

type CompletedSessionRow = SessionRow & ItemCounts & { retakenAreas: string };

export const HISTORY_PAGE_SIZE = 20;
const RECENT_SESSION_COUNT = 3;
const MAX_ORDINAL = 2 ** 31 - 1;

/** The subqueries are evaluated only for the rows that the caller's LIMIT keeps. */
const SELECT_COMPLETED = `
  SELECT sessions.*,
    (SELECT count(*) FROM sessionItems WHERE sessionId = sessions.id) AS total,
    (SELECT sum(correct) FROM sessionItems WHERE sessionId = sessions.id) AS correct,
    (SELECT sum(selectedOptionId IS NULL) FROM sessionItems WHERE sessionId = sessions.id) AS blank,
    (SELECT json_group_array(battery.value) FROM json_each(sessions.areas) AS battery
     WHERE EXISTS (
       SELECT 1 FROM sessions AS earlier
       WHERE earlier.status = 'completed' AND earlier.profileId = sessions.profileId
         AND earlier.grade = sessions.grade AND earlier.form = sessions.form
         AND earlier.ordinal < sessions.ordinal
         AND instr(earlier.areas, '"' || battery.value || '"'))) AS retakenAreas
  FROM sessions WHERE status = 'completed'`;

function parseRow(row: CompletedSessionRow): CompletedSession {
  const { total, correct, blank, retakenAreas, ...head } = row;
  return {
    ...headOf(head),
    total,
    correct,
    blank,
    retakenAreas: JSON.parse(retakenAreas) as Area[],
  };
}

/** The completed sessions of every grade with `ordinal` < `beforeOrdinal`, newest first. */
export async function readHistoryPage(sql: Sql, profileId: string, beforeOrdinal = MAX_ORDINAL) {
  const rows = await sql.all<CompletedSessionRow>(
    `${SELECT_COMPLETED} AND profileId = ? AND ordinal < ? ORDER BY ordinal DESC LIMIT ?`,
    [profileId, beforeOrdinal, HISTORY_PAGE_SIZE]
  );
  return rows.map(parseRow);
}

export async function readRecentSessions(sql: Sql, profileId: string, grade: Grade) {
  const rows = await sql.all<CompletedSessionRow>(
    `${SELECT_COMPLETED} AND profileId = ? AND grade = ? ORDER BY ordinal DESC LIMIT ?`,
    [profileId, grade, RECENT_SESSION_COUNT]
  );
  return rows.map(parseRow);
}

export async function readCompletedSession(sql: Sql, sessionId: string) {
  const [row] = await sql.all<CompletedSessionRow>(`${SELECT_COMPLETED} AND id = ?`, [sessionId]);
  return row ? parseRow(row) : null;
}

/** The earliest completed rehearsal of `form` that includes `area`, or null. */
export async function readFirstRehearsal(
  sql: Sql,
  { profileId, grade, form, area }: { profileId: string; grade: Grade; form: Form; area: Area }
) {
  const [row] = await sql.all<CompletedSessionRow>(
    `${SELECT_COMPLETED} AND profileId = ? AND grade = ? AND form = ?
       AND instr(areas, json_quote(?))
     ORDER BY ordinal LIMIT 1`,
    [profileId, grade, form, area]
  );
  return row ? parseRow(row) : null;
}
