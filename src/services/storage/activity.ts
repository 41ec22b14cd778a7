import type { Sql } from '@/device/database';
import type { Area, Form } from '../bank/vocabulary';
import type { Learner } from '../learners';
import type { SessionType } from '../session/types';
import { readNumber } from './rows';

/** Counts a learner's answers between each pair of neighbouring `bounds`. */
export const countAnswersBetween = (sql: Sql, profileId: string, bounds: Date[]) =>
  sql.all<{ period: number; area: Area; type: SessionType; answers: number }>(
    `SELECT periods.key AS period, area, sessions.type, count(*) AS answers
     FROM json_each(?) AS periods
     CROSS JOIN sessionItems ON answeredAt >= value ->> 0 AND answeredAt < value ->> 1
     CROSS JOIN sessions ON sessions.id = sessionId
     WHERE profileId = ? GROUP BY period, area, sessions.type`,
    [JSON.stringify(bounds.slice(1).map((end, at) => [bounds[at], end])), profileId]
  );

export const countCompleted = (sql: Sql, profileId: string) =>
  readNumber(sql, `SELECT count(*) FROM sessions WHERE profileId = ? AND status = 'completed'`, [
    profileId,
  ]);

/** Each battery that the learner has completed in their present grade. */
export const readTakenForms = (sql: Sql, { id, grade }: Learner) =>
  sql.all<{ form: Form; area: Area }>(
    `SELECT DISTINCT form, value AS area FROM sessions, json_each(areas)
     WHERE profileId = ? AND grade = ? AND sessions.type = 'rehearsal' AND status = 'completed'`,
    [id, grade]
  );
