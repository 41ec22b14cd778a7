import { shippedBank } from '../support/shippedBank';
import { createPracticeRequest, createRehearsalRequest, StoreDriver } from '../support/StoreDriver';

const listQuestions = ({ items }) => items.map(({ question }) => question);

/** An id covers only the figures and the key, so a reworded question keeps its id. */
const rewordQuestions = (questions) =>
  questions.map((question) => ({ ...question, explanationEn: 'A new explanation.' }));

const replaceQuestions = (questions) =>
  questions.map((question) => ({ ...question, id: `new-${question.id}` }));

async function restartWithBank(app, updateQuestions) {
  app.bank = (grade, area) => updateQuestions(shippedBank(grade, area));
  await app.restart();
}

describe.each([
  ['changed', rewordQuestions],
  ['removed', replaceQuestions],
])('after served questions are %s in the bank', (_name, updateQuestions) => {
  let app;
  let completedId;
  let completedQuestions;
  let openQuestions;
  beforeEach(async () => {
    app = await StoreDriver.launchWithLearner();
    completedQuestions = await app.playSession(createRehearsalRequest(), (order) => order > 0);
    completedId = app.session.id;
    openQuestions = await app.startSession(createPracticeRequest());
    await restartWithBank(app, updateQuestions);
  });

  test('an old session reviews as it was, even after its form is retaken', async () => {
    await app.startSession(createRehearsalRequest());
    expect(listQuestions(await app.readSession(completedId))).toEqual(completedQuestions);
  });

  test('an open session resumes with its original questions', async () => {
    expect(listQuestions(await app.readOpenSession())).toEqual(openQuestions);
  });

  test('Retry serves the original question and resolves its Mistake', async () => {
    expect(await app.playSession({ type: 'retry' })).toEqual([completedQuestions[0]]);
    expect(app.readTable('mistakes')).toMatchObject([{ status: 'resolved' }]);
  });
});

test('a session stores the revision that it served, not an earlier one with that id', async () => {
  const app = await StoreDriver.launchWithLearner();
  await app.startSession(createRehearsalRequest());
  await restartWithBank(app, rewordQuestions);

  const servedQuestions = await app.startSession(createRehearsalRequest());
  expect(listQuestions(await app.readOpenSession())).toEqual(servedQuestions);
});
