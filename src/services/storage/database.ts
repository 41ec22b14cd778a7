import type { Connection, DatabaseFile, Sql } from '@/device/database';
import { createSerialQueue } from '@/device/serialQueue';
import { MIGRATIONS } from './migrations';

export type SqlTask<T> = (sql: Sql) => Promise<T>;

/** One connection behind one queue: tasks run whole, in the order in which they were asked for. */
export interface Database {
  read<T>(task: SqlTask<T>): Promise<T>;
  /** All of the task is stored, or none of it. */
  write<T>(task: SqlTask<T>): Promise<T>;
  close(): Promise<void>;
}

export type StorageFault = 'unavailable' | 'damaged' | 'newer';

const NEWER_FORMAT = 'The database was written by a newer version';

/** Matched by message, because expo-sqlite's `execAsync` errors carry no SQLite result code. */
const CORRUPTION_MESSAGE = /malformed|not a database|unsupported file format/i;

export function storageFaultOf(error: unknown): StorageFault {
  if (String(error).includes(NEWER_FORMAT)) return 'newer';
  // JSON.parse throws a SyntaxError on a corrupt question body.
  const damaged = CORRUPTION_MESSAGE.test(String(error)) || error instanceof SyntaxError;
  return damaged ? 'damaged' : 'unavailable';
}

async function inTransaction<T>(connection: Connection, task: SqlTask<T>): Promise<T> {
  try {
    await connection.script('BEGIN IMMEDIATE');
    const result = await task(connection);
    await connection.script('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to do it again.
    await connection.script('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(connection: Connection) {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const format = row?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new Error(NEWER_FORMAT);
  for (let from = format; from < MIGRATIONS.length; from++) {
    await inTransaction(connection, (sql) =>
      sql.script(`${MIGRATIONS[from]} PRAGMA user_version = ${from + 1};`)
    );
  }
}

export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const connection = await file.open();
  try {
    // secure_delete overwrites a deleted learner's rows instead of leaving them in free pages.
    await connection.script('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    await migrate(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueue = createSerialQueue();
  return {
    read: (task) => enqueue(() => task(connection)),
    write: (task) => enqueue(() => inTransaction(connection, task)),
    close: () => enqueue(() => connection.close()),
  };
}
