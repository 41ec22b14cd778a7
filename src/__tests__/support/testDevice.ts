import { recordingSpeech } from '../../../dev/standIns/recordingSpeech';
import { memoryDatabase } from './memoryDatabase';
import { bankFile } from './shippedBank';

/** A clock that moves only when told to. `setDate` leaves the monotonic time alone. */
export function testClock(start = '2027-03-10T15:00:00Z') {
  let date = new Date(start).getTime();
  let elapsed = 0;
  return {
    now: () => new Date(date),
    elapsed: () => elapsed,
    setDate: (to) => void (date = new Date(to).getTime()),
    advance(milliseconds) {
      date += milliseconds;
      elapsed += milliseconds;
    },
  };
}

function memoryKeychain() {
  let kept = null;
  return {
    read: jest.fn(async () => kept),
    write: jest.fn(async (secret) => void (kept = secret)),
    erase: jest.fn(async () => void (kept = null)),
  };
}

export function testDevice(changes = {}) {
  const { engine, recording } = recordingSpeech();
  return {
    recording,
    database: memoryDatabase(),
    speech: engine,
    keychain: memoryKeychain(),
    printer: {
      readDataUri: jest.fn(async () => 'data:image/webp;base64,'),
      print: jest.fn(async () => {}),
    },
    clock: testClock(),
    languageCode: 'en',
    vibrate: jest.fn(async () => {}),
    keepAwake: () => () => {},
    watchForeground: () => () => {},
    loadPager:
      async () =>
      ({ index, pages }) =>
        pages[index],
    loadBankFile: async (name) => bankFile(name),
    ...changes,
  };
}
