import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '../database';

export async function openSqlite(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);
  return {
    all: (statement, values = []) => database.getAllAsync(statement, values),
    run: async (statement, values) => void (await database.runAsync(statement, values)),
    script: (statements) => database.execAsync(statements),
    close: () => database.closeAsync(),
  };
}
