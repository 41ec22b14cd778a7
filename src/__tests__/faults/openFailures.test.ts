import { upTo } from '@/services/collections';
import { storageFaultOf } from '@/services/storage/database';
import { MIGRATIONS } from '@/services/storage/migrations';
import { readOpenSession } from '@/services/storage/sessions';
import { launch } from '@/store';
import { memoryDatabase } from '../support/memoryDatabase';
import { testDevice } from '../support/testDevice';
import {
  createHouseholdBytes,
  dumpTables,
  launchHousehold,
  launchStore,
  LEARNERS,
  suspendAtCommit,
} from './harness';
import { answerItem } from './writeSteps';

const [learner] = LEARNERS;

const readFormat = (file) => file.rows('PRAGMA user_version')[0].user_version;

async function launchFromBytes(bytes) {
  const file = memoryDatabase(bytes.slice());
  return { file, store: await launchStore(testDevice({ database: file })) };
}

async function killDuringMigration(device) {
  const reachedCommit = suspendAtCommit(device.database);
  launch(device);
  await reachedCommit;
}

describe('an interrupted migration', () => {
  const currentFormat = MIGRATIONS.length;
  // Running it twice would fail on the duplicate column.
  const FUTURE_MIGRATION = `UPDATE profiles SET name = name || '!'; ALTER TABLE lockout ADD extra;`;
  const getNames = (store) => store.getState().learners.map(({ name }) => name);

  afterEach(() => void MIGRATIONS.splice(currentFormat));

  test('of a new database runs again at the next launch', async () => {
    const device = testDevice();
    await killDuringMigration(device);

    const store = await launchStore(device);

    expect(readFormat(device.database)).toBe(currentFormat);
    expect(await store.getState().addLearner(learner)).toBe(true);
  });

  test('of existing data is applied exactly once', async () => {
    const { device } = await launchHousehold();
    MIGRATIONS.push(FUTURE_MIGRATION);
    await killDuringMigration(device);

    const store = await launchStore(device);

    expect(readFormat(device.database)).toBe(currentFormat + 1);
    expect(getNames(store)).toEqual(['Ana!', 'Ben!', 'Cam!']);
  });

  test('that fails partway is rolled back, and succeeds on Retry', async () => {
    const { device } = await launchHousehold();
    MIGRATIONS.push(`${FUTURE_MIGRATION} SELECT missingFunction();`);
    const store = await launchStore(device);
    expect(store.getState().storageFault).toBe('unavailable');

    MIGRATIONS[currentFormat] = FUTURE_MIGRATION;
    await store.getState().start();

    expect(getNames(store)).toEqual(['Ana!', 'Ben!', 'Cam!']);
  });
});

describe('a damaged database', () => {
  const SCHEMA_FORMAT_OFFSET = 47;
  const overwriteHeader = (bytes) => bytes.fill(0x55, 0, 100);

  test.each([
    ['an overwritten header', overwriteHeader],
    ['an invalid schema format number', (bytes) => bytes.with(SCHEMA_FORMAT_OFFSET, 0x55)],
    ['an overwritten schema', (bytes) => bytes.fill(0x55, 100, 4096)],
    ['a truncated file', (bytes) => bytes.slice(0, bytes.length / 2)],
  ])('with %s is reported and left in place', async (_description, corruptBytes) => {
    const bytes = corruptBytes(await createHouseholdBytes());

    const { store, file } = await launchFromBytes(bytes);

    expect(store.getState().storageFault).toBe('damaged');
    expect(file.keptFiles).toEqual([]);
  });

  test('with any one page overwritten either keeps working or is reported as damaged', async () => {
    const original = await launchHousehold();
    await original.store.getState().beginSession(learner, { type: 'quick' });
    const [{ page_size: pageSize }] = original.file.rows('PRAGMA page_size');
    const bytes = original.file.shutDown();

    const outcomes = new Set();
    for (const pageIndex of upTo(bytes.length / pageSize)) {
      const offset = pageIndex * pageSize;
      const { store } = await launchFromBytes(bytes.slice().fill(0x55, offset, offset + pageSize));
      store.subscribe(({ failedWrite }, previous) => {
        if (!failedWrite || previous.failedWrite) return;
        outcomes.add('reported as a full disk');
        failedWrite.decide(false);
      });
      const session = await store.getState().read((sql) => readOpenSession(sql, learner.id));
      if (session) {
        store.getState().resumeSession(session);
        await answerItem(0)(store.getState());
      }
      const { storageFault, savedSession } = store.getState();
      outcomes.add(storageFault ?? (savedSession?.items[0].answeredAt ? 'saved' : 'lost silently'));
    }

    expect(outcomes).toEqual(new Set(['damaged', 'saved']));
  });

  test('with a truncated question body is reported as damaged', async () => {
    const { store, file } = await launchHousehold();
    await store.getState().beginSession(learner, { type: 'quick' });
    file.rows('UPDATE servedQuestions SET body = substr(body, 1, 50)');

    await store.getState().read((sql) => readOpenSession(sql, learner.id));

    expect(store.getState().storageFault).toBe('damaged');
  });

  test('is set aside when a parent starts afresh', async () => {
    const bytes = overwriteHeader(await createHouseholdBytes());
    const { store, file } = await launchFromBytes(bytes);

    await store.getState().start(true);

    expect(store.getState()).toMatchObject({ started: true, storageFault: null, learners: [] });
    expect(file.keptFiles.map((keptFile) => Buffer.compare(keptFile, bytes))).toEqual([0]);
  });
});

test('a database from a newer version is reported and left unchanged, also by Retry', async () => {
  const { device, file } = await launchHousehold();
  file.rows(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedTables = dumpTables(file);
  const store = await launchStore(device);

  await store.getState().start();

  expect(store.getState()).toMatchObject({ started: false, storageFault: 'newer' });
  expect(dumpTables(file)).toEqual(expectedTables);
});

test('a database that fails to open has all its data after Retry', async () => {
  const { device, file } = await launchHousehold();
  jest.spyOn(file, 'open').mockRejectedValueOnce(new Error('Could not open database'));
  const store = await launchStore(device);
  expect(store.getState().storageFault).toBe('unavailable');

  await store.getState().start();

  expect(store.getState()).toMatchObject({ storageFault: null, learners: LEARNERS });
});

// The formats are those of expo-sqlite's native source. Android appends the code as a character.
test.each([
  ['Error code 11: database disk image is malformed', 'damaged'],
  ['Error code \u000b: database disk image is malformed', 'damaged'],
  ['Error code \u001a: file is not a database', 'damaged'],
  ['file is not a database', 'damaged'],
  ['Error code 13: database or disk is full', 'unavailable'],
  ['Error code 5: database is locked', 'unavailable'],
])('the native error %j is classified as %s', (reason, expectedFault) => {
  const error = new Error(`Call to function has been rejected.\n→ Caused by: ${reason}`);
  expect(storageFaultOf(error)).toBe(expectedFault);
});
