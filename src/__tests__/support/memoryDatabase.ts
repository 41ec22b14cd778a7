import initSqlJs from 'sql.js';

const engine = initSqlJs();

/** Discards any open transaction. Returns undefined for a damaged file, which sql.js cannot export. */
function exportCommitted(sqlite) {
  // The SAVEPOINT starts a transaction if none is open, so that ROLLBACK is always valid.
  sqlite.exec('SAVEPOINT shutdown; ROLLBACK');
  try {
    return sqlite.export();
  } catch {
    return undefined;
  }
}

/** Real SQLite on a file held in memory. Opening it again is a restart: only what was committed remains. */
export function memoryDatabase(bytes = undefined) {
  let sqlite;
  let generation = 0;

  /** Cuts off the connection, as the end of the app's process would. */
  function shutDown() {
    generation++;
    if (sqlite) bytes = exportCommitted(sqlite) ?? bytes;
    sqlite?.close();
    sqlite = undefined;
    return bytes && new Uint8Array(bytes);
  }

  const file = {
    keptFiles: [],
    /** Called before every statement; it may throw to fail it, or return a promise to delay it. */
    beforeStatement: (_statement) => {},
    /** Returns a copy of the file. */
    shutDown,

    /** Reads the file directly, past the app. */
    rows(statement, values = []) {
      const [result] = sqlite.exec(statement, values);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(row.map((value, at) => [result.columns[at], value]))
      );
    },

    async open() {
      const { Database } = await engine;
      sqlite = new Database(shutDown());
      let opened = generation;
      const guarded =
        (run) =>
        async (statement, values = undefined) => {
          await file.beforeStatement(statement);
          if (opened !== generation) throw new Error('The connection is closed');
          return run(statement, values);
        };
      return {
        all: guarded(file.rows),
        run: guarded((statement, values) => void sqlite.run(statement, values)),
        script: guarded((statements) => void sqlite.exec(statements)),
        close: async () => void (opened = null),
      };
    },

    async setAside() {
      file.keptFiles.push(shutDown());
      bytes = undefined;
    },
  };
  return file;
}
