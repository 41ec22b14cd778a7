import { readOpenSession, readSession } from '@/services/storage/sessions';
import { dumpTables, launchHousehold, launchStore, LEARNERS, suspendAtCommit } from './harness';
import { REHEARSAL_STEPS } from './writeSteps';

/** The session and the tables after each step of an uninterrupted run. */
const checkpoints = [];

beforeAll(async () => {
  const { store, file } = await launchHousehold();
  for (const runStep of REHEARSAL_STEPS) {
    await runStep(store.getState());
    checkpoints.push({ session: store.getState().savedSession, tables: dumpTables(file) });
  }
  expect(checkpoints.at(-1).session.status).toBe('completed');
});

async function restartAndResume(device) {
  const store = await launchStore(device);
  const session = await store.getState().read((sql) => readOpenSession(sql, LEARNERS[0].id));
  if (session) store.getState().resumeSession(session);
  return store;
}

/** Replaces each question with its id, because comparing 120 whole questions per step is slow. */
const summarizeSession = ({ items, ...head }) => ({
  ...head,
  items: items.map(({ question, ...item }) => `${question.id} ${Object.entries(item).sort()}`),
});

test('a restart after each write of a whole rehearsal restores the session exactly', async () => {
  let { store, device } = await launchHousehold();

  for (const [index, runStep] of REHEARSAL_STEPS.entries()) {
    await runStep(store.getState());
    store = await restartAndResume(device);

    const expected = checkpoints[index].session;
    const { session, read } = store.getState();
    const restored = session ?? (await read((sql) => readSession(sql, expected.id)));
    expect(summarizeSession(restored)).toEqual(summarizeSession(expected));
  }
  expect(dumpTables(device.database)).toEqual(checkpoints.at(-1).tables);
});

test('a kill before the commit of each write leaves the previous state intact', async () => {
  let { store, device, file } = await launchHousehold();
  const initialTables = dumpTables(file);

  for (const [index, runStep] of REHEARSAL_STEPS.entries()) {
    const reachedCommit = suspendAtCommit(file);
    void runStep(store.getState());
    await reachedCommit;
    store = await restartAndResume(device);

    expect(dumpTables(file)).toEqual(checkpoints[index - 1]?.tables ?? initialTables);
    await runStep(store.getState());
  }
  expect(dumpTables(file)).toEqual(checkpoints.at(-1).tables);
});
