import { newLearnerDetails } from '@/services/learners';
import { openDatabase } from '@/services/storage/database';
import { putLearner } from '@/services/storage/household';
import { launch } from '@/store';
import { memoryDatabase } from '../support/memoryDatabase';
import { shippedBank } from '../support/shippedBank';
import { testDevice } from '../support/testDevice';

/** Two share a grade, so that they are served the same questions. */
export const LEARNERS = [
  { id: 'ana', name: 'Ana', grade: '2' },
  { id: 'ben', name: 'Ben', grade: '2' },
  { id: 'cam', name: 'Cam', grade: '4' },
].map((learner) => ({
  ...newLearnerDetails([]),
  createdAt: '2027-01-01T00:00:00.000Z',
  ...learner,
}));

/** Returns the bytes of a migrated database that contains `LEARNERS` and no sessions. */
export async function createHouseholdBytes() {
  const file = memoryDatabase();
  const database = await openDatabase(file);
  for (const learner of LEARNERS) await database.write((sql) => putLearner(sql, learner));
  return file.shutDown();
}

export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const checkState = () => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve(store.getState());
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Launches the real store. It skips bank validation, which is too slow to repeat at each restart. */
export async function launchStore(device) {
  const store = launch(device);
  store.setState({ loadBank: async () => shippedBank });
  await waitForState(store, ({ started, storageFault }) => started || storageFault);
  return store;
}

export async function launchHousehold() {
  const file = memoryDatabase(await createHouseholdBytes());
  const device = testDevice({ database: file });
  return { file, device, store: await launchStore(device) };
}

/** The in-memory database resolves in microtasks, so one macrotask drains every pending write. */
export const flushWrites = () => new Promise(setImmediate);

export function failNextCommit(file) {
  file.beforeStatement = (statement) => {
    if (statement !== 'COMMIT') return;
    file.beforeStatement = () => {};
    throw new Error('database or disk is full');
  };
}

/** Blocks the next COMMIT forever, as a killed process would. Resolves when it is reached. */
export function suspendAtCommit(file) {
  return new Promise((resolve) => {
    file.beforeStatement = (statement) => {
      if (statement !== 'COMMIT') return undefined;
      file.beforeStatement = () => {};
      resolve();
      return new Promise(() => {});
    };
  });
}

/** Returns the rows of every table, keyed by table name. Question bodies are reduced to a count. */
export function dumpTables(file) {
  const tables = file.rows(
    `SELECT tables.name, group_concat('"' || columns.name || '"') AS columnList
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' GROUP BY tables.name`
  );
  const subqueries = tables.map(({ name, columnList }) =>
    name === 'servedQuestions'
      ? `(SELECT count(*) FROM ${name}) AS ${name}`
      : `(SELECT json_group_array(json_array(${columnList})) FROM ${name}) AS ${name}`
  );
  return file.rows(`SELECT ${subqueries.join()}`)[0];
}
