import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Connection, SqlValue } from '../database';
import { createSerialQueue } from '../serialQueue';

export async function openSqlite(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);
  // expo-sqlite runs calls on a thread pool but reads the error message from the shared connection,
  // so overlapping statements can overwrite a corruption error.
  const enqueue = createSerialQueue();
  // Reuse saves two native calls for each statement. `closeAsync` finalizes them all.
  const preparedStatements = new Map<string, SQLiteStatement>();

  async function executeStatement<Row>(source: string, values: SqlValue[]): Promise<Row[]> {
    const statement = preparedStatements.get(source) ?? (await database.prepareAsync(source));
    preparedStatements.set(source, statement);
    try {
      const result = await statement.executeAsync<Row>(values);
      return await result.getAllAsync();
    } catch (error) {
      // A failed statement retains its error, which its next reset or its finalization rethrows.
      preparedStatements.delete(source);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    all: (source, values = []) => enqueue(() => executeStatement(source, values)),
    run: (source, values) => enqueue(async () => void (await executeStatement(source, values))),
    script: (source) => enqueue(() => database.execAsync(source)),
    close: () => enqueue(() => database.closeAsync()),
  };
}
