import { act, screen } from '@testing-library/react-native';
import { recordingSpeech } from '../../../dev/standIns/recordingSpeech';
import { runTimers, ScreenDriver, tapControl } from '../support/ScreenDriver';
import { failNextCommit } from './harness';

beforeEach(() => jest.useFakeTimers());

function failStatements(driver, message) {
  driver.device.database.beforeStatement = () => {
    throw new Error(message);
  };
}

test('the Leave dialog returns after a failed timer save is dismissed', async () => {
  const driver = await ScreenDriver.launchAtHome();
  await driver.openRehearsal();
  await tapControl('Leave session');

  failStatements(driver, 'database or disk is full');
  await driver.advanceSeconds(5);
  await tapControl('Not now');

  expect(screen.getByText('Leave this session?')).toBeTruthy();
});

test('the countdown is paused while a failed write waits for a decision', async () => {
  const driver = await ScreenDriver.launchAtHome();
  await driver.openRehearsal();
  failStatements(driver, 'database or disk is full');
  await driver.tapOption(true);

  await driver.advanceSeconds(600);
  driver.device.database.beforeStatement = () => {};
  await tapControl('Try again');

  expect(screen.getByTestId('countdown')).toHaveTextContent('30:00');
});

test('corruption during a session replaces the Player and its dialog with the error screen', async () => {
  const driver = await ScreenDriver.launchAtHome();
  await driver.openRehearsal();
  await tapControl('Leave session');

  failStatements(driver, 'database disk image is malformed');
  await driver.advanceSeconds(5);

  expect(screen.getByText('Saved progress is damaged')).toBeTruthy();
  expect(screen.queryByText('Leave this session?')).toBeNull();
});

test('taps are blocked while a new session waits for the bank', async () => {
  const driver = await ScreenDriver.launchAtHome();
  act(() => driver.store.setState({ loadBank: () => new Promise(() => {}) }));

  await tapControl('Verbal');

  expect(screen.getByTestId('tap-guard')).toBeTruthy();
});

test('Try again is not blocked when a new session fails to save', async () => {
  const driver = await ScreenDriver.launchAtHome();
  failNextCommit(driver.device.database);

  await tapControl('Verbal');

  expect(screen.getByText('Try again')).toBeTruthy();
  expect(screen.queryByTestId('tap-guard')).toBeNull();
});

test.each([
  ['never lists its voices', { voices: () => new Promise(() => {}) }],
  ['never reports the end of an utterance', { speak: () => {} }],
])('a spoken demonstration finishes when the speech engine %s', async (_description, overrides) => {
  const speech = { ...recordingSpeech().engine, ...overrides };
  await ScreenDriver.launchAtHome({ readAloud: true }, { speech });

  await tapControl('Verbal');
  await runTimers(120_000);

  expect(screen.getByText('My turn')).toBeTruthy();
});

test('a render error shows the error screen, and Retry returns to the learners', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const BrokenPager = () => {
    throw new Error('Injected render error');
  };
  const driver = await ScreenDriver.launchAtHome({}, { loadPager: async () => BrokenPager });
  await driver.openRehearsal();
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeTruthy();

  await tapControl('Retry');

  expect(screen.getByText('Ana')).toBeTruthy();
});
