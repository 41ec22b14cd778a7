import type { Sql, SqlValue } from '@/device/database';

/** A record as SQLite returns it, with 0 and 1 for its booleans. */
export type Row<T> = {
  [Key in keyof T]: Exclude<T[Key], boolean> | (true extends T[Key] ? number : never);
};

type Fields = { id: string | number } & Record<string, SqlValue | boolean>;

/** Inserts a record, or updates the row that has its id. Only the values come from outside. */
export function putRow(sql: Sql, table: string, fields: Fields) {
  const columns = Object.keys(fields);
  const changes = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  return sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${changes.join()}`,
    Object.values(fields).map((value) => (typeof value === 'boolean' ? Number(value) : value))
  );
}

/** The result of a statement that selects one number. */
export async function readNumber(sql: Sql, statement: string, values: SqlValue[]) {
  const [row] = await sql.all<Record<string, number | null>>(statement, values);
  return Object.values(row ?? {})[0] ?? 0;
}
