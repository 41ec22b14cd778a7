import { AREAS } from '@/services/bank/vocabulary';
import { readTakenForms } from '@/services/storage/activity';
import { createPracticeRequest, createRehearsalRequest, StoreDriver } from '../support/StoreDriver';

const RETRY = { type: 'retry' };
const missOnlyFirst = (order) => order > 0;

let app;
beforeEach(async () => {
  app = await StoreDriver.launchWithLearner();
});

test.each([
  ['Finish', { type: 'finish', area: 'verbal' }],
  ['0:00', { type: 'spend', seconds: 1800 }],
])('blanks at %s are stored as incorrect and open Mistakes', async (_name, finalEvent) => {
  const questions = await app.startSession(createRehearsalRequest());
  await app.answerQuestion(0, true);
  await app.state.send(finalEvent);

  const { items } = await app.readSession();
  expect(items.map(({ correct }) => correct)).toEqual([true, ...Array(39).fill(false)]);
  expect(app.readTable('mistakes')).toMatchObject(
    questions.slice(1).map(({ id }) => ({ questionId: id, status: 'open' }))
  );
});

test('Retry serves the ten oldest Mistakes, rehearsal questions included', async () => {
  const [practiceMiss] = await app.playSession(createPracticeRequest(), missOnlyFirst);
  const rehearsalMisses = await app.playSession(createRehearsalRequest(), () => false);
  expect(await app.startSession(RETRY)).toEqual([practiceMiss, ...rehearsalMisses.slice(0, 9)]);
});

describe('a Mistake', () => {
  beforeEach(() => app.playSession(createRehearsalRequest(), missOnlyFirst));

  test('stays one row when the question is missed again', async () => {
    const rowsBefore = app.readTable('mistakes');
    app.device.clock.advance(60_000);
    await app.playSession(RETRY, () => false);
    expect(app.readTable('mistakes')).toEqual(rowsBefore);
  });

  test('is not resolved by a correct answer outside Retry', async () => {
    await app.playSession(createRehearsalRequest());
    expect(app.readTable('mistakes')).toMatchObject([{ status: 'open' }]);
  });

  test("is resolved by Retry, which leaves a sibling's Mistake open", async () => {
    await app.addLearner({ name: 'Leo', grade: '2' });
    await app.playSession(createRehearsalRequest(), missOnlyFirst);
    await app.playSession(RETRY);
    expect(app.readTable('mistakes')).toMatchObject([
      { status: 'open' },
      { status: 'resolved', profileId: app.learnerId },
    ]);
  });

  test('is reopened by a later miss', async () => {
    await app.playSession(RETRY);
    await app.playSession(createRehearsalRequest(), missOnlyFirst);
    expect(app.readTable('mistakes')).toMatchObject([{ status: 'open' }]);
  });
});

test('an abandoned practice keeps its Mistakes and seen questions', async () => {
  const [{ id }] = await app.startSession(createPracticeRequest());
  await app.answerQuestion(0, false);
  await app.state.send({ type: 'quit' });

  expect(app.readTable('sessions')).toMatchObject([{ status: 'abandoned' }]);
  expect(app.readTable('mistakes')).toMatchObject([{ questionId: id, status: 'open' }]);
  expect(app.readTable('seenQuestions')).toMatchObject([{ questionId: id }]);
});

describe('an all-three rehearsal', () => {
  const readBadges = () => app.state.read((sql) => readTakenForms(sql, app.learner));
  beforeEach(() => app.startSession(createRehearsalRequest(AREAS, 'B')));

  test('abandoned on Break opens no Mistake and earns no badge', async () => {
    await app.finishBattery();
    await app.state.send({ type: 'quit' });
    expect(app.readTable('mistakes')).toEqual([]);
    expect(await readBadges()).toEqual([]);
  });

  test('marks its form as taken in all three areas once completed', async () => {
    for (const area of AREAS) {
      await app.state.send({ type: 'finish', area });
      await app.state.send({ type: 'endBreak' });
    }
    expect(await readBadges()).toEqual(AREAS.map((area) => ({ area, form: 'B' })));
  });
});
