import { standoutsOf } from '@/services/reports/standouts';
import { buildRehearsal, createFixture, pickCorrect, pickWrong } from './fixture';

/** Takes `{ skill: [correct, attempted] }` and returns the selected skill names. */
function selectSkills(counts) {
  const tallies = Object.entries(counts).map(([skill, [correct, attempted]]) => ({
    area: 'verbal',
    skill,
    correct,
    attempted,
    blank: 0,
  }));
  const { strengths, nextSteps } = standoutsOf(tallies);
  return {
    strengths: strengths.map(({ skill }) => skill),
    nextSteps: nextSteps.map(({ skill }) => skill),
  };
}

async function readStandoutsAfterRehearsal(pickOption) {
  const fixture = await createFixture();
  await fixture.runSession(buildRehearsal('A'), { pickOption });
  return standoutsOf((await fixture.readReport()).skills);
}

test('selects the two highest and the two lowest skills', () => {
  expect(selectSkills({ a: [6, 10], b: [9, 10], c: [2, 10], d: [8, 10], e: [4, 10] })).toEqual({
    strengths: ['b', 'd'],
    nextSteps: ['c', 'e'],
  });
});

test('a skill needs five attempts', () => {
  expect(selectSkills({ a: [4, 4], b: [0, 4], c: [4, 5], d: [1, 5] })).toEqual({
    strengths: ['c'],
    nextSteps: ['d'],
  });
});

test('ties go to the skill with more attempts', () => {
  const counts = { a: [4, 5], b: [8, 10], c: [16, 20], d: [1, 5], e: [2, 10], f: [4, 20] };
  expect(selectSkills(counts)).toEqual({ strengths: ['c', 'b'], nextSteps: ['f', 'e'] });
});

test.each([
  [{ a: [7, 10] }, { strengths: ['a'], nextSteps: [] }],
  [{ a: [6, 10] }, { strengths: [], nextSteps: ['a'] }],
  [
    { a: [9, 10], b: [8, 10] },
    { strengths: ['a'], nextSteps: ['b'] },
  ],
  [
    { a: [9, 10], b: [5, 10], c: [3, 10] },
    { strengths: ['a'], nextSteps: ['c', 'b'] },
  ],
])('no skill of %j is in both lists', (counts, expected) => {
  expect(selectSkills(counts)).toEqual(expected);
});

test('a skill at 100% is never a next step', async () => {
  const { strengths, nextSteps } = await readStandoutsAfterRehearsal(pickCorrect);
  expect([strengths.length, nextSteps.length]).toEqual([2, 0]);
});

test('a skill at 0% is never a strength', async () => {
  const { strengths, nextSteps } = await readStandoutsAfterRehearsal(pickWrong);
  expect([strengths.length, nextSteps.length]).toEqual([0, 2]);
});

test('blanks do not count toward the five attempts', async () => {
  expect(await readStandoutsAfterRehearsal(() => null)).toEqual({ strengths: [], nextSteps: [] });
});
