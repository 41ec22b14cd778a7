import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../../App';
import { findOption, StoreDriver } from './StoreDriver';
import { testDevice } from './testDevice';

const TAP_GUARD_MS = 300;
const CLOCK_POLL_MS = 1000;
const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Requires Jest's fake timers, as does everything in this file. */
export const runTimers = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Renders `element` with the insets that the native safe-area view reports on a device. */
export async function renderRoot(element) {
  render(<SafeAreaInsetsContext value={ZERO_INSETS}>{element}</SafeAreaInsetsContext>);
  // The first pass opens the database; the second loads the remaining screens and the bank.
  await runTimers(TAP_GUARD_MS);
  await runTimers(TAP_GUARD_MS);
}

/** `target` is an element, or the accessibility label or text of one. */
export async function tapControl(target) {
  const isElement = typeof target === 'object' && 'props' in target;
  fireEvent.press(
    isElement ? target : (screen.queryByLabelText(target) ?? screen.getByText(target))
  );
  await runTimers(TAP_GUARD_MS);
}

export async function submitDigits(value) {
  for (const digit of String(value)) await tapControl(digit);
  await tapControl('Check');
}

export function readParentCheckFactors() {
  const [factors] = screen.getByTestId('problem').children;
  return factors.split(' × ').map(Number);
}

export async function passParentCheck() {
  const [left, right] = readParentCheckFactors();
  await submitDigits(left * right);
}

export async function openParentSection(section) {
  await tapControl('Parent Area');
  await passParentCheck();
  await tapControl(section);
}

/** A `StoreDriver` whose store is rendered by the whole app, with the real navigation stack. */
export class ScreenDriver extends StoreDriver {
  /** Renders a fresh install. `deviceOverrides` replaces parts of the test device. */
  static async launchApp(deviceOverrides = {}) {
    const driver = new ScreenDriver(testDevice(deviceOverrides));
    driver.device.watchForeground = (listener) => {
      driver.foregroundListener = listener;
      return () => {};
    };
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      driver.backListener = listener;
      return { remove() {} };
    });
    // sql.js compiles its WebAssembly on first use, and fake timers cannot wait for that.
    await driver.device.database.open();
    await driver.restart();
    return driver;
  }

  /** Renders the Home screen of Ana, in grade 2 unless `learnerDetails` says otherwise. */
  static async launchAtHome(learnerDetails = {}, deviceOverrides = {}) {
    const driver = await ScreenDriver.launchApp(deviceOverrides);
    await act(() => driver.addLearner({ grade: '2', ...learnerDetails }));
    await tapControl('Ana');
    return driver;
  }

  get question() {
    return this.session.items[this.session.position].question;
  }

  async restart() {
    // The connection closes first, because a killed process writes nothing while unmounting.
    this.device.database.shutDown();
    if (this.store) screen.unmount();
    this.createStore();
    await renderRoot(<App store={this.store} />);
  }

  /** Call on Home, for a learner's first verbal practice: it skips the demonstration. */
  async openPractice() {
    await tapControl('Verbal');
    await tapControl('Skip');
  }

  /** Call on Home. `formLabel` is the accessibility label of a tile in the chooser. */
  async openRehearsal(formLabel = 'Verbal, Form A') {
    for (const label of ['Rehearsal', formLabel, 'Start']) await tapControl(label);
  }

  getOptionTile(isCorrect) {
    return screen.getByTestId(`option-${findOption(this.question, isCorrect).id}`);
  }

  tapOption(isCorrect) {
    return tapControl(this.getOptionTile(isCorrect));
  }

  /** Moves the device clock in one jump, then runs only the timers that poll it. */
  async advanceSeconds(seconds) {
    this.device.clock.advance(seconds * 1000);
    await runTimers(CLOCK_POLL_MS);
  }

  async setForeground(isActive) {
    await act(async () => this.foregroundListener(isActive));
  }

  async pressAndroidBack() {
    await act(async () => this.backListener());
  }
}
