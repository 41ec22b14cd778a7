import { AREAS } from '@/services/bank/vocabulary';
import { readRehearsalReport } from '@/services/reports/rehearsalReport';
import { buildRehearsal, createFixture, pickByIndex, PRACTICE } from './fixture';

let fixture;
beforeEach(async () => {
  fixture = await createFixture();
});

const readReport = ({ id }) => fixture.database.read((sql) => readRehearsalReport(sql, id));

/** For each area, the ids of the sessions that are compared. */
const readComparedIds = async (session) =>
  (await readReport(session)).comparisons.map(({ results }) =>
    results.map((result) => result.session.id)
  );

test('a battery splits into thirds of 13, 14 and 13 questions', async () => {
  const session = await fixture.runSession(buildRehearsal('A'), {
    pickOption: pickByIndex(20, 10),
  });
  const { comparisons } = await readReport(session);
  expect(comparisons[0].results[0].tallies).toEqual({
    overall: { attempted: 30, correct: 20, blank: 10 },
    easier: { attempted: 13, correct: 13, blank: 0 },
    middle: { attempted: 14, correct: 7, blank: 0 },
    harder: { attempted: 3, correct: 0, blank: 10 },
  });
});

test('the other form is represented by its first attempt', async () => {
  const firstAttempt = await fixture.runSession(buildRehearsal('A'));
  await fixture.runSession(buildRehearsal('A'));
  const formB = await fixture.runSession(buildRehearsal('B'));
  expect(await readComparedIds(formB)).toEqual([[firstAttempt.id, formB.id]]);
});

test('forms are compared only in the areas that both include', async () => {
  const formB = await fixture.runSession(buildRehearsal('B', ['nonverbal']));
  const formA = await fixture.runSession(buildRehearsal('A', AREAS));
  expect(await readComparedIds(formA)).toEqual([[formA.id], [formA.id, formB.id], [formA.id]]);
});

test('forms of different grades are not compared', async () => {
  await fixture.runSession(buildRehearsal('A'), { learner: { ...fixture.learner, grade: '1' } });
  const formB = await fixture.runSession(buildRehearsal('B'));
  expect(await readComparedIds(formB)).toEqual([[formB.id]]);
});

test('a practice session has no rehearsal report', async () => {
  expect(await readReport(await fixture.runSession(PRACTICE))).toBeNull();
});
