import { dumpTables, failNextCommit, flushWrites, launchHousehold, waitForState } from './harness';
import { answerItem, HOUSEHOLD_STEPS, REHEARSAL_STEPS } from './writeSteps';

const STEPS = [...REHEARSAL_STEPS, ...HOUSEHOLD_STEPS];
const [beginRehearsal] = REHEARSAL_STEPS;

/** The tables after a run of `STEPS` with no faults. */
let expectedTables;

beforeAll(async () => {
  const { store, file } = await launchHousehold();
  for (const runStep of STEPS) await runStep(store.getState());
  expectedTables = dumpTablesWithoutNewId(store, file);
});

/** The added learner's id is random, so it is removed before two runs are compared. */
function dumpTablesWithoutNewId(store, file) {
  const tables = dumpTables(file);
  return { ...tables, profiles: tables.profiles.replace(store.getState().learners.at(-1).id, '') };
}

/** Fails the statement at `failingIndex`, counted from the next one. */
function failStatement(file, failingIndex) {
  let index = 0;
  file.beforeStatement = () => {
    if (index++ === failingIndex) throw new Error('disk I/O error');
  };
}

const waitForFailure = async (store) =>
  (await waitForState(store, ({ failedWrite }) => failedWrite)).failedWrite;

const selectSavedState = ({ savedSession, learners, settings }) => [
  savedSession,
  learners,
  settings,
];

test('Try again stores each write exactly once after each of its statements has failed', async () => {
  const { store, file } = await launchHousehold();

  for (const runStep of STEPS) {
    const savedState = selectSavedState(store.getState());
    let failureCount = 0;
    failStatement(file, 0);
    const stepDone = runStep(store.getState()).then(() => null);

    while (await Promise.race([stepDone, waitForFailure(store)])) {
      expect(selectSavedState(store.getState())).toEqual(savedState);
      failStatement(file, ++failureCount);
      store.getState().failedWrite.decide(true);
    }
    // BEGIN, at least one change, and COMMIT.
    expect(failureCount).toBeGreaterThanOrEqual(3);
  }
  expect(dumpTablesWithoutNewId(store, file)).toEqual(expectedTables);
});

test('Not now reverts each failed write, in storage and on screen', async () => {
  const { store, file } = await launchHousehold();

  for (const runStep of STEPS) {
    const previousState = store.getState();
    const previousTables = dumpTables(file);
    failNextCommit(file);
    const stepDone = runStep(previousState);
    (await waitForFailure(store)).decide(false);

    expect(await stepDone).toBeFalsy();
    expect(dumpTables(file)).toEqual(previousTables);
    expect(selectSavedState(store.getState())).toEqual(selectSavedState(previousState));
    expect(store.getState().session).toBe(previousState.savedSession);
    await runStep(store.getState());
  }
  expect(dumpTablesWithoutNewId(store, file)).toEqual(expectedTables);
});

test('events sent while a failed write is waiting are stored by Try again', async () => {
  const { store, file } = await launchHousehold();
  await beginRehearsal(store.getState());
  failNextCommit(file);

  void answerItem(0)(store.getState());
  const failure = await waitForFailure(store);
  const markSaved = store.getState().send({ type: 'mark', order: 0, marked: true });
  failure.decide(true);
  await markSaved;

  expect(file.rows('SELECT itemOrder, marked FROM sessionItems WHERE answeredAt')).toEqual([
    { itemOrder: 0, marked: 1 },
  ]);
});

test('a real SQLITE_FULL stores nothing until space is freed', async () => {
  const { store, file } = await launchHousehold();
  // SQLite clamps the limit to the current size, so the file cannot grow.
  file.rows('PRAGMA max_page_count = 1');

  const sessionBegun = beginRehearsal(store.getState());
  const failure = await waitForFailure(store);
  expect(file.rows('SELECT id FROM sessions')).toEqual([]);

  file.rows('PRAGMA max_page_count = 10000');
  failure.decide(true);
  await sessionBegun;
  expect(file.rows('SELECT itemOrder FROM sessionItems')).toHaveLength(120);
});

test('a full disk does not keep a parent out of the Parent Area', async () => {
  const { store, file } = await launchHousehold();
  failNextCommit(file);

  store.getState().admitParent();
  await flushWrites();

  expect(store.getState()).toMatchObject({ parentAdmitted: true, failedWrite: null });
});
