import { launch } from '@/store';
import { memoryDatabase } from '../support/memoryDatabase';
import { bankFile } from '../support/shippedBank';
import { testDevice } from '../support/testDevice';
import { createHouseholdBytes, LEARNERS, waitForState } from './harness';

/** Only the first call of `loadBankFile` is broken. */
async function launchWithBrokenFile(corruptFile) {
  const loadBankFile = jest
    .fn(async (name) => bankFile(name))
    .mockImplementationOnce(async (name) => corruptFile(bankFile(name)));
  const file = memoryDatabase(await createHouseholdBytes());
  const store = launch(testDevice({ database: file, loadBankFile }));
  await waitForState(store, ({ started }) => started);
  return { store, file };
}

test.each([
  ['is missing', () => undefined],
  ['fails to load', () => Promise.reject(new Error('Unable to load module'))],
  ['is empty', () => []],
  ['repeats a question', (questions) => [questions[0], ...questions]],
  [
    'has a key that is not an option',
    ([first, ...rest]) => [{ ...first, correctOptionId: 'z' }, ...rest],
  ],
  [
    'has an incomplete form',
    (questions) => questions.filter(({ formPosition }) => formPosition !== 40),
  ],
])('no session is built when a bank file %s', async (_description, corruptFile) => {
  const { store, file } = await launchWithBrokenFile(corruptFile);

  await store.getState().beginSession(LEARNERS[0], { type: 'quick' });

  expect(store.getState()).toMatchObject({ bankBroken: true, bank: null, session: null });
  expect(file.rows('SELECT id FROM sessions')).toEqual([]);
});

test('Retry validates the bank again', async () => {
  const { store } = await launchWithBrokenFile(() => undefined);
  expect(await store.getState().loadBank()).toBeNull();

  await store.getState().loadBank();

  expect(store.getState()).toMatchObject({ bankBroken: false, bank: expect.any(Function) });
});
