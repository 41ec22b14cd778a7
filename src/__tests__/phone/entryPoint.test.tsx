import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { createExpoDatabase } from '../support/expoDatabase';
import { memoryDatabase } from '../support/memoryDatabase';
import { passParentCheck, renderRoot, runTimers, tapControl } from '../support/ScreenDriver';
import { findOption } from '../support/StoreDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({
  ...jest.requireActual('expo-speech'),
  getAvailableVoicesAsync: async () => [{ identifier: 'samantha', language: 'en-US' }],
  speak: jest.fn(),
}));
jest.useFakeTimers();

/** Backs the expo-sqlite mock with real SQLite. */
async function connectDatabase() {
  const database = memoryDatabase();
  openDatabaseAsync.mockResolvedValue(createExpoDatabase(await database.open()));
  return database;
}

async function renderEntryPoint() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const Root = getRootComponent();
  await renderRoot(<Root />);
}

async function swipeToPage(position) {
  const pager = screen.UNSAFE_getByType('RNCViewPager');
  fireEvent(pager, 'pageScrollStateChanged', { nativeEvent: { pageScrollState: 'dragging' } });
  fireEvent(pager, 'pageSelected', { nativeEvent: { position } });
  await runTimers(0);
}

test("the phone's entry point plays a question on its own adapters and pager", async () => {
  const database = await connectDatabase();
  await renderEntryPoint();
  await tapControl('Add a learner');
  await passParentCheck();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana');
  for (const label of ['Grade 2', 'Save', 'Ana', 'Nonverbal', 'Skip']) await tapControl(label);
  const [{ body }] = database.rows('SELECT body FROM servedQuestions ORDER BY rowid');
  const question = JSON.parse(body);

  await tapControl('Listen');
  expect(Speech.speak.mock.calls).toMatchObject([[question.promptEn, { voice: 'samantha' }]]);

  await tapControl(screen.getByTestId(`option-${findOption(question, true).id}`));
  expect(screen.getByTestId('verdict')).toHaveTextContent('You got it!');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
  expect(database.rows('SELECT itemOrder FROM sessionItems WHERE correct')).toEqual([
    { itemOrder: 0 },
  ]);

  await swipeToPage(1);
  expect(screen.getByTestId('progress')).toHaveTextContent('2 / 10');
});
