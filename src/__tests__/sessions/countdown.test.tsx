import { fireEvent, screen } from '@testing-library/react-native';
import { runTimers, ScreenDriver, tapControl } from '../support/ScreenDriver';

jest.useFakeTimers();

let app;
let isScreenAwake;
beforeEach(async () => {
  const keepAwake = () => {
    isScreenAwake = true;
    return () => void (isScreenAwake = false);
  };
  app = await ScreenDriver.launchAtHome({}, { keepAwake });
  await app.openRehearsal('All three, Form A');
});

const getCountdown = () => screen.getByTestId('countdown');
const readStoredSeconds = () => app.readTable('sessions')[0].remainingSeconds;

describe('the countdown', () => {
  test('follows the monotonic clock, not the number of timer ticks', async () => {
    await runTimers(10_000);
    expect(getCountdown()).toHaveTextContent('30:00');
    await app.advanceSeconds(600);
    expect(getCountdown()).toHaveTextContent('20:00');
  });

  test('ignores a change of the device date', async () => {
    app.device.clock.setDate('2031-01-01T00:00:00Z');
    await app.advanceSeconds(1);
    app.device.clock.setDate('2020-01-01T00:00:00Z');
    await app.advanceSeconds(1);
    expect(getCountdown()).toHaveTextContent('29:58');
  });

  test('pauses in the background', async () => {
    await app.setForeground(false);
    await app.advanceSeconds(3600);
    await app.setForeground(true);
    await app.advanceSeconds(1);
    expect(getCountdown()).toHaveTextContent('29:59');
  });

  test('continues from the same second after Save for later', async () => {
    await app.advanceSeconds(3);
    await tapControl('Leave session');
    await tapControl('Save for later');
    await app.advanceSeconds(600);
    await tapControl('Continue session');
    expect(getCountdown()).toHaveTextContent('29:57');
  });

  test('is hidden by a tap, and keeps running while hidden', async () => {
    await tapControl('30:00 left. Hide the timer');
    await app.advanceSeconds(60);
    expect(screen.queryByTestId('countdown')).toBeNull();
    await tapControl('Show the timer');
    expect(getCountdown()).toHaveTextContent('29:00');
  });

  test('stays hidden in the next battery', async () => {
    await tapControl('30:00 left. Hide the timer');
    for (const label of ['Finish', 'Yes, finish', 'Continue']) await tapControl(label);
    expect(screen.getByLabelText('Show the timer')).toBeOnTheScreen();
  });
});

describe('the remaining time is stored', () => {
  test('on each answer', async () => {
    await app.advanceSeconds(2);
    await app.tapOption(true);
    expect(readStoredSeconds()).toBe(1798);
  });

  test('on leaving the foreground', async () => {
    await app.advanceSeconds(2);
    await app.setForeground(false);
    expect(readStoredSeconds()).toBe(1798);
  });

  test('within five seconds when there is no input', async () => {
    await app.advanceSeconds(5);
    expect(readStoredSeconds()).toBe(1795);
  });
});

test('the screen stays awake until the rehearsal is left', async () => {
  expect(isScreenAwake).toBe(true);
  await tapControl('Leave session');
  await tapControl('Save for later');
  expect(isScreenAwake).toBe(false);
});

describe('at 0:00', () => {
  const FIRST_BREAK = { status: 'onBreak', currentArea: 'nonverbal', remainingSeconds: 1800 };

  test('an open dialog closes and Break follows', async () => {
    await tapControl('Finish');
    await app.advanceSeconds(1800);
    expect(screen.queryByText('Finish this part?')).toBeNull();
    expect(screen.getByText('Take a break')).toBeOnTheScreen();
  });

  test('a late Finish confirmation does not finish a second battery', async () => {
    await tapControl('Finish');
    app.device.clock.advance(1800_000);
    await tapControl('Yes, finish');
    expect(app.readTable('sessions')).toMatchObject([FIRST_BREAK]);
  });

  test('a late answer is ignored', async () => {
    app.device.clock.advance(1800_000);
    fireEvent.press(app.getOptionTile(true));
    await runTimers(0);
    const { items } = await app.readSession();
    expect(items[0]).toMatchObject({ selectedOptionId: null, correct: false });
  });
});
