import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '../database';
import { createSerialQueue } from '../serialQueue';

export async function openSqlite(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);
  // expo-sqlite runs calls on a thread pool but reads the error message from the shared connection,
  // so overlapping statements can overwrite a corruption error. `close` also frees their handles.
  const enqueue = createSerialQueue();
  return {
    all: (statement, values = []) => enqueue(() => database.getAllAsync(statement, values)),
    run: (statement, values) =>
      enqueue(async () => void (await database.runAsync(statement, values))),
    script: (statements) => enqueue(() => database.execAsync(statements)),
    close: () => enqueue(() => database.closeAsync()),
  };
}
