import { screen } from '@testing-library/react-native';
import {
  openParentSection,
  readParentCheckFactors,
  ScreenDriver,
  submitDigits,
  tapControl,
} from '../support/ScreenDriver';

jest.useFakeTimers();

const WRONG_PRODUCT = 1;

let app;
beforeEach(async () => {
  app = await ScreenDriver.launchAtHome();
});

test('a wrong answer gives a new problem', async () => {
  await tapControl('Parent Area');
  const firstFactors = readParentCheckFactors();
  await submitDigits(WRONG_PRODUCT);
  expect(readParentCheckFactors()).not.toEqual(firstFactors);
});

describe('the lockout after three wrong answers', () => {
  const queryLockMessage = () => screen.queryByText(/^Too many tries/);
  async function restartAtParentCheck() {
    await app.restart();
    await tapControl('Parent Area');
  }

  beforeEach(async () => {
    await tapControl('Parent Area');
    for (let attempt = 0; attempt < 3; attempt++) await submitDigits(WRONG_PRODUCT);
  });

  test('shows a countdown and disables the keypad for 30 seconds', async () => {
    await app.advanceSeconds(29);
    expect(queryLockMessage()).toHaveTextContent(/Wait 1 s/);
    expect(screen.getByLabelText('1')).toBeDisabled();
    await app.advanceSeconds(1);
    expect(screen.getByLabelText('1')).toBeEnabled();
  });

  test('survives a restart', async () => {
    await app.advanceSeconds(10);
    await restartAtParentCheck();
    expect(queryLockMessage()).toHaveTextContent(/Wait 20 s/);
  });

  test('is not extended by setting the date back', async () => {
    app.device.clock.setDate('2020-01-01T00:00:00Z');
    await app.advanceSeconds(30);
    expect(queryLockMessage()).toBeNull();
    await restartAtParentCheck();
    expect(screen.getByLabelText('1')).toBeEnabled();
  });
});

describe('the Parent Area', () => {
  async function stayInBackground(seconds) {
    await app.setForeground(false);
    await app.advanceSeconds(seconds);
    await app.setForeground(true);
  }

  beforeEach(() => openParentSection('Profiles'));

  test('locks when it is left', async () => {
    await tapControl('Back');
    expect(app.state.parentAdmitted).toBe(true);
    await tapControl('Back');
    expect(app.state.parentAdmitted).toBe(false);
  });

  test('locks after 60 seconds in the background, and not after 59', async () => {
    await stayInBackground(59);
    expect(screen.getByText('Profiles')).toBeOnTheScreen();
    await stayInBackground(60);
    expect(screen.queryByText('Profiles')).toBeNull();
    expect(screen.getByText('Hi, Ana!')).toBeOnTheScreen();
  });

  test('closes an open Delete confirmation when it locks', async () => {
    await tapControl('Ana');
    await tapControl('Delete learner');
    expect(screen.getByText('Delete Ana?')).toBeOnTheScreen();
    await stayInBackground(60);
    expect(screen.queryByText('Delete Ana?')).not.toBeOnTheScreen();
  });

  test("returns to the Profile Picker after the active learner's deletion", async () => {
    for (const label of ['Ana', 'Delete learner', 'Delete', 'Back', 'Back'])
      await tapControl(label);
    expect(screen.getByText('Welcome to Ponderoo!')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function toggleAndRestart(settingLabel) {
    await openParentSection('Settings');
    await tapControl(settingLabel);
    await app.restart();
    await tapControl('Ana');
  }

  test('with the timer off, a rehearsal is untimed by default', async () => {
    await toggleAndRestart('Time rehearsals');
    await app.openRehearsal();
    await app.advanceSeconds(3600);
    expect(screen.getByText('1 / 40')).toBeOnTheScreen();
    expect(screen.queryByTestId('countdown')).toBeNull();
  });

  test('with haptics off, an answer does not vibrate', async () => {
    await toggleAndRestart('Haptics');
    await app.openPractice();
    await app.tapOption(true);
    expect(screen.getByTestId('verdict')).toBeOnTheScreen();
    expect(app.device.vibrate).not.toHaveBeenCalled();
  });
});
