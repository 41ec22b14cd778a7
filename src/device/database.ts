export type SqlValue = string | number | null;

export interface Sql {
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
  run(statement: string, values: SqlValue[]): Promise<void>;
  /** Several statements, with no values. */
  script(statements: string): Promise<void>;
}

export interface Connection extends Sql {
  close(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<Connection>;
  /** Keeps the closed file under another name, so that the next `open` finds an empty one. */
  setAside(): Promise<void>;
}
