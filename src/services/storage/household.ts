import type { Sql } from '@/device/database';
import type { Learner } from '../learners';
import { NO_LOCKOUT, type Lockout } from '../parentCheck';
import type { Settings } from '../settings';
import { putRow, type Row } from './rows';

/** Null until a family first changes one. */
export async function readSettings(sql: Sql): Promise<Settings | null> {
  const [row] = await sql.all<Row<Settings>>(
    'SELECT uiLanguage, timerDefault, speechRate, haptics FROM settings'
  );
  return row ? { ...row, timerDefault: !!row.timerDefault, haptics: !!row.haptics } : null;
}

export const putSettings = (sql: Sql, settings: Settings) =>
  putRow(sql, 'settings', { id: 1, ...settings });

export async function readLockout(sql: Sql): Promise<Lockout> {
  const [row] = await sql.all<Lockout>('SELECT failures, lockedAt FROM lockout');
  return row ?? NO_LOCKOUT;
}

export const putLockout = (sql: Sql, lockout: Lockout) =>
  putRow(sql, 'lockout', { id: 1, ...lockout });

export async function readLearners(sql: Sql): Promise<Learner[]> {
  const rows = await sql.all<Row<Learner>>('SELECT * FROM profiles ORDER BY rowid');
  return rows.map((row) => ({
    ...row,
    readAloud: row.readAloud === null ? null : !!row.readAloud,
  }));
}

export const putLearner = (sql: Sql, learner: Learner) => putRow(sql, 'profiles', { ...learner });

/** Foreign keys take the learner's other rows; copies that nobody else was served go too. */
export async function deleteLearner(sql: Sql, id: string) {
  await sql.run('DELETE FROM profiles WHERE id = ?', [id]);
  await sql.script(
    'DELETE FROM servedQuestions WHERE id NOT IN (SELECT questionId FROM sessionItems)'
  );
}
