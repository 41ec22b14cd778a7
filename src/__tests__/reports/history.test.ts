import { AREAS } from '@/services/bank/vocabulary';
import { upTo } from '@/services/collections';
import { HISTORY_PAGE_SIZE, readHistoryPage } from '@/services/storage/history';
import { buildRehearsal, createFixture, pickByIndex, PRACTICE } from './fixture';

let fixture;
beforeEach(async () => {
  fixture = await createFixture();
});

const readPage = (beforeOrdinal) =>
  fixture.database.read((sql) => readHistoryPage(sql, fixture.learner.id, beforeOrdinal));

const readOrdinals = async (beforeOrdinal) =>
  (await readPage(beforeOrdinal)).map(({ ordinal }) => ordinal);

const readLatestRetakenAreas = async () => (await readPage())[0].retakenAreas;

test('the order does not change when the device date moves back', async () => {
  await fixture.runSession(PRACTICE, { date: new Date(2027, 5, 1) });
  await fixture.runSession(PRACTICE, { date: new Date(2020, 0, 1) });
  expect(await readOrdinals()).toEqual([2, 1]);
});

test('abandoned and open sessions are excluded', async () => {
  await fixture.runSession(PRACTICE, { stopAt: 'abandoned' });
  await fixture.runSession(PRACTICE);
  await fixture.runSession(PRACTICE, { stopAt: 'inProgress' });
  expect(await readOrdinals()).toEqual([2]);
});

test('sessions of every grade are listed', async () => {
  await fixture.runSession(PRACTICE, { learner: { ...fixture.learner, grade: '1' } });
  await fixture.runSession(PRACTICE);
  expect(await readPage()).toMatchObject([{ grade: '2' }, { grade: '1' }]);
});

test('pages neither repeat nor skip a session', async () => {
  const sessionCount = HISTORY_PAGE_SIZE + 2;
  for (let index = 0; index < sessionCount; index++) await fixture.runSession(PRACTICE);
  const firstPage = await readOrdinals();
  const secondPage = await readOrdinals(firstPage.at(-1));
  expect(firstPage).toEqual(upTo(HISTORY_PAGE_SIZE).map((index) => sessionCount - index));
  expect(secondPage).toEqual([2, 1]);
});

test('the total includes blanks', async () => {
  await fixture.runSession(buildRehearsal('A'), { pickOption: pickByIndex(5, 2) });
  expect(await readPage()).toMatchObject([{ correct: 5, blank: 33, total: 40 }]);
});

test('only the later attempt at a form is a retake', async () => {
  await fixture.runSession(buildRehearsal('A'));
  await fixture.runSession(buildRehearsal('A'));
  expect(await readPage()).toMatchObject([{ retakenAreas: ['verbal'] }, { retakenAreas: [] }]);
});

test('an all-three rehearsal lists only the areas taken before', async () => {
  await fixture.runSession(buildRehearsal('A', ['nonverbal']));
  await fixture.runSession(buildRehearsal('A', AREAS));
  expect(await readLatestRetakenAreas()).toEqual(['nonverbal']);
});

test.each([
  ['the other form', () => fixture.runSession(buildRehearsal('B'))],
  ['an abandoned attempt', () => fixture.runSession(buildRehearsal('A'), { stopAt: 'abandoned' })],
  ["a sibling's", () => fixture.runSession(buildRehearsal('A'), { learner: fixture.sibling })],
  [
    "another grade's",
    () => fixture.runSession(buildRehearsal('A'), { learner: { ...fixture.learner, grade: '1' } }),
  ],
])('a rehearsal after %s is not a retake', async (_name, runEarlierSession) => {
  await runEarlierSession();
  await fixture.runSession(buildRehearsal('A'));
  expect(await readLatestRetakenAreas()).toEqual([]);
});
