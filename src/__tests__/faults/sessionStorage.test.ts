import { readOpenSession } from '@/services/storage/sessions';
import { shippedBank } from '../support/shippedBank';
import { launchHousehold, LEARNERS } from './harness';
import { answerItem } from './writeSteps';

const [learner] = LEARNERS;
const REHEARSAL = { type: 'rehearsal', areas: ['verbal'], form: 'A', timed: false };

const readStoredSession = (store) =>
  store.getState().read((sql) => readOpenSession(sql, learner.id));

test('resuming from a stale read does not overwrite a saved answer', async () => {
  const { store, file } = await launchHousehold();
  await store.getState().beginSession(learner, REHEARSAL);
  const staleSession = await readStoredSession(store);
  await answerItem(0)(store.getState());

  store.getState().resumeSession(staleSession);
  await store.getState().send({ type: 'finish', area: 'verbal' });

  expect(file.rows('SELECT itemOrder FROM sessionItems WHERE answeredAt')).toEqual([
    { itemOrder: 0 },
  ]);
});

test('a session that a newer one replaced cannot be resumed from a stale read', async () => {
  const { store } = await launchHousehold();
  await store.getState().beginSession(learner, REHEARSAL);
  const staleSession = await readStoredSession(store);
  await store.getState().beginSession(learner, { type: 'quick' });

  store.getState().resumeSession(staleSession);

  expect(store.getState().session.type).toBe('quick');
});

test('Retry with no mistakes leaves the open session open', async () => {
  const { store } = await launchHousehold();
  await store.getState().beginSession(learner, REHEARSAL);

  expect(await store.getState().beginSession(learner, { type: 'retry' })).toBeNull();

  expect(await readStoredSession(store)).toMatchObject({ type: 'rehearsal' });
});

test("a question that a new bank moved into a form is read with the form's position and skill", async () => {
  const { store } = await launchHousehold();
  const oldBank = (grade, area) =>
    shippedBank(grade, area)
      .filter(({ pool }) => pool === 'formA')
      .map((question) => ({ ...question, pool: 'daily', formPosition: null, skill: 'old' }));
  store.setState({ loadBank: async () => oldBank });
  await store.getState().beginSession(learner, { type: 'practice', area: 'verbal' });

  store.setState({ loadBank: async () => shippedBank });
  await store.getState().beginSession(learner, REHEARSAL);

  const getPlacements = ({ items }) =>
    items.map(({ question }) => [question.formPosition, question.skill]);
  expect(getPlacements(await readStoredSession(store))).toEqual(
    getPlacements(store.getState().session)
  );
});
