import { sumOf } from '@/services/collections';
import { getMeanDifficulty, hasTrend } from '@/services/reports/progress';
import { buildRehearsal, createFixture, pickByIndex, PRACTICE } from './fixture';

const SUNDAY_NIGHT = new Date(2027, 2, 14, 23, 59);
const MONDAY_MORNING = new Date(2027, 2, 15, 0, 1);

let fixture;
beforeEach(async () => {
  fixture = await createFixture();
});

const readVerbalWeeks = async () =>
  (await fixture.readReport()).weeks.filter(({ area }) => area === 'verbal');

test('a week ends at local midnight on Sunday', async () => {
  await fixture.runSession(PRACTICE, { date: SUNDAY_NIGHT, pickOption: pickByIndex(3, 7) });
  await fixture.runSession(PRACTICE, { date: MONDAY_MORNING, pickOption: pickByIndex(8, 2) });
  expect(await readVerbalWeeks()).toMatchObject([
    { weekStart: '2027-03-08', attempted: 10, correct: 3 },
    { weekStart: '2027-03-15', attempted: 10, correct: 8 },
  ]);
});

test('answers in Retry are not first tries', async () => {
  await fixture.runSession(PRACTICE, { pickOption: pickByIndex(4, 6) });
  await fixture.runSession({ type: 'retry' });
  expect(await readVerbalWeeks()).toMatchObject([{ attempted: 10, correct: 4 }]);
});

test('answers in a retake are not first tries', async () => {
  await fixture.runSession(buildRehearsal('A'), { pickOption: pickByIndex(10, 30) });
  await fixture.runSession(buildRehearsal('A'));
  expect(await readVerbalWeeks()).toMatchObject([{ attempted: 40, correct: 10 }]);
});

test('mean difficulty covers answered questions only', async () => {
  const { items } = await fixture.runSession(buildRehearsal('A'), {
    pickOption: pickByIndex(10, 10),
  });
  const expected = sumOf(items.slice(0, 20), ({ question }) => question.difficulty) / 20;
  expect((await readVerbalWeeks()).map(getMeanDifficulty)).toEqual([expected]);
});

test('only the latest eight weeks with practice are read', async () => {
  for (let weekIndex = 0; weekIndex < 9; weekIndex++) {
    await fixture.runSession({ type: 'quick' }, { date: new Date(2027, 0, 4 + 14 * weekIndex) });
  }
  const weeks = await readVerbalWeeks();
  expect([weeks.length, weeks[0].weekStart]).toEqual([8, '2027-01-18']);
});

test.each([
  [[40], false],
  [[40, 4], false],
  [[5, 4, 5], true],
])('weekly attempts %j have a trend: %s', (attemptCounts, expected) => {
  expect(hasTrend(attemptCounts.map((attempted) => ({ attempted, correct: 0 })))).toBe(expected);
});
