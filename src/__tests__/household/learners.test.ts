import { nameProblem } from '@/services/learners';
import { putLearner } from '@/services/storage/household';
import { createPracticeRequest, StoreDriver } from '../support/StoreDriver';

let app;
beforeEach(async () => {
  app = await StoreDriver.launchWithLearner();
});

describe('a name', () => {
  test.each(['Sofía', "D'Arcy O’Neil", '🦊 Max', '美咲', 'ليلى', '<b>Bo</b>', '🦊'.repeat(20)])(
    '%s is valid and stored as typed',
    async (name) => {
      expect(nameProblem(name)).toBeNull();
      await app.addLearner({ name });
      await app.restart();
      expect(app.learner.name).toBe(name);
    }
  );

  test('is trimmed and NFC-normalized', async () => {
    await app.addLearner({ name: '  Sofi\u0301a\t' });
    expect(app.learner.name).toBe('Sof\u00EDa');
  });

  test('is limited to 20 code points after normalization', () => {
    expect(nameProblem(` ${'e\u0301'.repeat(20)} `)).toBeNull();
    expect(nameProblem('e'.repeat(21))).toBe('tooLong');
  });

  test.each(['', '   ', '\u00A0\u200B'])('%j is blank', (name) => {
    expect(nameProblem(name)).toBe('blank');
  });
});

describe('with three profiles', () => {
  beforeEach(async () => {
    await app.addLearner({ name: 'Leo' });
    await app.addLearner({ name: 'Maya' });
  });

  test('storage rejects a fourth', async () => {
    const connection = await app.device.database.open();
    await expect(putLearner(connection, { ...app.learner, id: 'fourth' })).rejects.toThrow(
      'At most three profiles'
    );
  });

  test('an existing one can still be edited', async () => {
    await app.state.editLearner(app.learnerId, { name: 'Mia' });
    expect(app.state.learners.map(({ name }) => name)).toEqual(['Ana', 'Leo', 'Mia']);
  });
});

describe('deleting a learner', () => {
  const dumpDatabase = () =>
    app.device.database
      .rows(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
      .map(({ name }) => ({ name, rows: app.readTable(name) }));

  let dumpWithoutLeo;
  beforeEach(async () => {
    await app.playSession(createPracticeRequest(), () => false);
    dumpWithoutLeo = dumpDatabase();
    await app.addLearner({ name: 'Leo', grade: '2' });
    await app.playSession(createPracticeRequest(), () => false);
    await app.startSession({ type: 'quick' });
  });

  test("removes every row of theirs and none of a sibling's", async () => {
    await app.state.removeLearner(app.learnerId);
    expect(dumpDatabase()).toEqual(dumpWithoutLeo);
  });

  test('removes nothing when its last statement fails', async () => {
    const dumpBefore = dumpDatabase();
    app.device.database.beforeStatement = (statement) => {
      if (statement.includes('DELETE FROM servedQuestions')) throw new Error('disk I/O error');
    };
    app.store.subscribe(
      ({ failedWrite }) => void Promise.resolve().then(() => failedWrite?.decide(false))
    );

    expect(await app.state.removeLearner(app.learnerId)).toBe(false);
    expect(dumpDatabase()).toEqual(dumpBefore);
  });
});
