import { AREAS } from '@/services/bank/vocabulary';
import { readGradeReports } from '@/services/reports/gradeReport';
import { getPercent, sumTallies } from '@/services/reports/tally';
import { deleteLearner } from '@/services/storage/household';
import { saveProgress } from '@/services/storage/sessions';
import { buildRehearsal, createFixture, pickByIndex, pickWrong, PRACTICE } from './fixture';

let fixture;
beforeEach(async () => {
  fixture = await createFixture();
});

const readTotals = async () => sumTallies((await fixture.readReport()).skills);

test('completed sessions accumulate', async () => {
  await fixture.runSession(PRACTICE, { pickOption: pickByIndex(7, 3) });
  await fixture.runSession(PRACTICE, { pickOption: pickByIndex(4, 6) });
  expect(await readTotals()).toEqual({ attempted: 20, correct: 11, blank: 0 });
});

test('blanks are counted separately from attempts', async () => {
  await fixture.runSession(buildRehearsal('A'), { pickOption: pickByIndex(5, 0) });
  expect(await readTotals()).toEqual({ attempted: 5, correct: 5, blank: 35 });
});

test.each([
  ['abandoned', PRACTICE],
  ['onBreak', buildRehearsal('A', AREAS)],
])('a session with status %s is excluded', async (stopAt, request) => {
  await fixture.runSession(request, { stopAt });
  expect(await fixture.readReport()).toMatchObject({ skills: [], weeks: [], recentSessions: [] });
});

test("a sibling's sessions are excluded", async () => {
  await fixture.runSession(PRACTICE, { learner: fixture.sibling });
  expect(await fixture.readReport()).toMatchObject({ skills: [], weeks: [], recentSessions: [] });
});

test('saving a completed session again does not count it twice', async () => {
  const session = await fixture.runSession(PRACTICE);
  await fixture.database.write((sql) => saveProgress(sql, session, session, session.endedAt));
  expect((await readTotals()).attempted).toBe(10);
});

test('a failed tally write rolls back the completion', async () => {
  fixture.file.beforeStatement = (statement) => {
    if (statement.includes('INSERT INTO slipTallies')) throw new Error('disk is full');
  };
  await expect(fixture.runSession(PRACTICE)).rejects.toThrow('disk is full');
  expect(await fixture.readReport()).toMatchObject({ skills: [], weeks: [], recentSessions: [] });
});

test('a grade change starts an empty report and keeps the earlier one', async () => {
  await fixture.runSession(PRACTICE);
  const reports = await fixture.database.read((sql) =>
    readGradeReports(sql, { ...fixture.learner, grade: '3' })
  );
  expect(reports.map(({ grade, skills }) => [grade, sumTallies(skills).attempted])).toEqual([
    ['2', 10],
    ['3', 0],
  ]);
});

test.each(['skillTallies', 'weekTallies', 'slipTallies'])(
  "deleting a learner removes only that learner's rows from %s",
  async (table) => {
    await fixture.runSession(PRACTICE, { pickOption: pickWrong });
    await fixture.runSession(PRACTICE, { pickOption: pickWrong, learner: fixture.sibling });
    await fixture.database.write((sql) => deleteLearner(sql, fixture.learner.id));
    expect(fixture.file.rows(`SELECT DISTINCT profileId FROM ${table}`)).toEqual([
      { profileId: fixture.sibling.id },
    ]);
  }
);

test.each([
  [2, 3, 67],
  [299, 300, 99],
  [1, 300, 1],
  [5, 5, 100],
  [0, 5, 0],
])('%i correct of %i displays as %i percent', (correct, attempted, expected) => {
  expect(getPercent({ correct, attempted })).toBe(expected);
});
