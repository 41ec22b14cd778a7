import { dailyPool } from '@/services/bank/shelves';
import { AREAS, GRADES } from '@/services/bank/vocabulary';
import { distinct, groupBy, upTo } from '@/services/collections';
import { readAreaHistory } from '@/services/storage/areaHistory';
import { shippedBank } from '../support/shippedBank';
import { createPracticeRequest, createRehearsalRequest, StoreDriver } from '../support/StoreDriver';

const listGroups = (questions) => distinct(questions.map(({ similarGroup }) => similarGroup));
const listSkills = (questions) => distinct(questions.map(({ skill }) => skill)).sort();

describe.each(GRADES)('four consecutive practice sessions in each area of grade %s', (grade) => {
  const sessionsByArea = { verbal: [], nonverbal: [], quantitative: [] };
  beforeAll(async () => {
    const app = await StoreDriver.launchWithLearner(grade);
    for (const area of [...AREAS, ...AREAS, ...AREAS, ...AREAS]) {
      sessionsByArea[area].push(await app.playSession(createPracticeRequest(area)));
    }
  });

  test.each(AREAS)('%s: use 40 different groups, all from the daily pool', (area) => {
    const questions = sessionsByArea[area].flat();
    expect(questions).toMatchObject(Array(40).fill({ grade, area, pool: 'daily' }));
    expect(listGroups(questions)).toHaveLength(40);
  });

  test.each(AREAS)('%s: the first covers every skill', (area) => {
    const expectedSkills = listSkills(dailyPool(shippedBank, grade, area));
    expect(listSkills(sessionsByArea[area][0])).toEqual(expectedSkills);
  });

  test.each(AREAS)('%s: each starts with its easiest question', (area) => {
    for (const questions of sessionsByArea[area]) {
      const difficulties = questions.map(({ difficulty }) => difficulty);
      expect(difficulties[0]).toBe(Math.min(...difficulties));
    }
  });
});

test('recent sessions are the last three with the area, of any type or status', async () => {
  const app = await StoreDriver.launchWithLearner();
  await app.playSession(createPracticeRequest('verbal'), () => false);
  await app.playSession({ type: 'retry' });
  await app.startSession({ type: 'quick' });
  await app.startSession(createRehearsalRequest(['verbal']));
  await app.startSession(createPracticeRequest('nonverbal'));
  const { learner } = app;
  await app.addLearner({ name: 'Leo' });
  await app.startSession(createPracticeRequest('verbal'));

  const { recent } = await app.state.read((sql) => readAreaHistory(sql, learner, 'verbal'));
  expect(recent.map(({ type }) => type)).toEqual(['rehearsal', 'quick', 'retry']);
});

test('a question is seen once it is shown, answered or not', async () => {
  const app = await StoreDriver.launchWithLearner();
  const [answered, unanswered] = await app.startSession(createPracticeRequest());
  await app.answerQuestion(0, true);
  await app.state.send({ type: 'go', order: 1 });

  const seenIds = app.readTable('seenQuestions').map(({ questionId }) => questionId);
  expect(seenIds.sort()).toEqual([answered.id, unanswered.id].sort());
});

test('Quick Mix interleaves four questions from each area, with no timer', async () => {
  const app = await StoreDriver.launchWithLearner();
  const questions = await app.startSession({ type: 'quick' });
  expect(questions.map(({ area }) => area)).toEqual([...AREAS, ...AREAS, ...AREAS, ...AREAS]);
  expect(app.session).toMatchObject({ timed: false, remainingSeconds: null });
});

test('a rehearsal has the 40 questions of its form in formPosition order', async () => {
  const app = await StoreDriver.launchWithLearner();
  const questions = await app.startSession(createRehearsalRequest(['nonverbal'], 'B'));
  const expected = upTo(40).map((index) => ({ pool: 'formB', formPosition: index + 1 }));
  expect(questions).toMatchObject(expected);
});

test('single-skill practice shortens rather than repeat a group of the previous one', async () => {
  const skillPools = GRADES.flatMap((grade) =>
    AREAS.flatMap((area) => [
      ...groupBy(dailyPool(shippedBank, grade, area), ({ skill }) => skill).values(),
    ])
  );
  const pool = skillPools.find((questions) => listGroups(questions).length === 8);
  const { grade, area, skill } = pool[0];
  const app = await StoreDriver.launchWithLearner(grade);

  const first = await app.playSession(createPracticeRequest(area, skill));
  const second = await app.playSession(createPracticeRequest(area, skill));
  expect([first.length, second.length]).toEqual([5, 3]);
  expect(listGroups([...first, ...second])).toHaveLength(8);
});

describe('after a change from grade 2 to grade 3', () => {
  let app;
  let missedQuestion;
  beforeEach(async () => {
    app = await StoreDriver.launchWithLearner('2');
    [missedQuestion] = await app.playSession(createPracticeRequest(), (order) => order > 0);
    await app.startSession(createRehearsalRequest(AREAS));
    await app.state.editLearner(app.learnerId, { grade: '3' });
  });

  test('the open session keeps its grade and its 30-minute batteries', async () => {
    await app.finishBattery();
    expect(await app.readOpenSession()).toMatchObject({ grade: '2', remainingSeconds: 1800 });
  });

  test('a new session uses the new grade', async () => {
    const questions = await app.startSession(createPracticeRequest());
    expect(questions).toMatchObject(Array(10).fill({ grade: '3' }));
  });

  test('an open Mistake can still be retried', async () => {
    expect(await app.startSession({ type: 'retry' })).toEqual([missedQuestion]);
  });
});
