import { getHoursUntilReset } from '@/services/parentCheck/pin';
import { launch } from '@/store';
import { memoryDatabase } from '../support/memoryDatabase';
import { testDevice } from '../support/testDevice';

const HOUR_MS = 3_600_000;
const SAVED_PIN = { digits: '0042', resetRequestedAt: null };

/** Launches the app on `device`, and resolves to its actions when startup succeeds or fails. */
function launchApp(device) {
  return new Promise((resolve) =>
    launch(device).subscribe((state) => (state.started || state.storageFault) && resolve(state))
  );
}

let device;
let app;

beforeEach(async () => {
  device = testDevice();
  app = await launchApp(device);
  await app.savePin(SAVED_PIN.digits);
});

describe('storage', () => {
  test('the PIN survives a restart, with its leading zeros', async () => {
    const restartedApp = await launchApp(device);
    expect(await restartedApp.loadPin()).toEqual(SAVED_PIN);
  });

  test('removing the PIN deletes the keychain entry', async () => {
    await app.removePin();
    expect(await device.keychain.read()).toBeNull();
  });

  test('a failed write keeps the previous PIN', async () => {
    device.keychain.write.mockRejectedValueOnce(new Error('Keychain write failed'));
    expect(await app.savePin('9999')).toBe(false);
    expect(await app.loadPin()).toEqual(SAVED_PIN);
  });

  test('an unreadable keychain does not lock a parent out', async () => {
    device.keychain.read.mockRejectedValue(new Error('Keychain read failed'));
    expect(await app.loadPin()).toBeNull();
  });

  test('the PIN still applies when the database is corrupt', async () => {
    const database = memoryDatabase(new Uint8Array(4096).fill(7));
    const faultedApp = await launchApp({ ...device, database });
    expect(faultedApp.storageFault).toBe('damaged');
    expect(await faultedApp.loadPin()).toEqual(SAVED_PIN);
  });
});

describe('after a reinstall that keeps the keychain', () => {
  const reinstallApp = () => launchApp({ ...device, database: memoryDatabase() });

  test('the stale entry is deleted', async () => {
    await (await reinstallApp()).loadPin();
    expect(await device.keychain.read()).toBeNull();
  });

  test('the stale entry is ignored even if it cannot be deleted', async () => {
    device.keychain.erase.mockRejectedValue(new Error('Keychain delete failed'));
    expect(await (await reinstallApp()).loadPin()).toBeNull();
  });
});

describe('with a pending reset', () => {
  beforeEach(() => app.requestPinReset(SAVED_PIN));

  test('the PIN applies until 24 hours have elapsed', async () => {
    device.clock.advance(24 * HOUR_MS - 1);
    expect(await app.loadPin()).toMatchObject({ digits: SAVED_PIN.digits });
  });

  test('the PIN is cleared after 24 hours, across a restart', async () => {
    device.clock.advance(24 * HOUR_MS);
    expect(await (await launchApp(device)).loadPin()).toBeNull();
    expect(await device.keychain.read()).toBeNull();
  });

  test('saving the PIN cancels the reset', async () => {
    await app.savePin(SAVED_PIN.digits);
    device.clock.advance(48 * HOUR_MS);
    expect(await app.loadPin()).toEqual(SAVED_PIN);
  });

  test('setting the clock back a year restarts the delay instead of adding a year', async () => {
    device.clock.setDate('2026-03-10T15:00:00Z');
    expect(getHoursUntilReset(await app.loadPin(), device.clock.now())).toBe(24);
    device.clock.advance(24 * HOUR_MS);
    expect(await app.loadPin()).toBeNull();
  });
});
