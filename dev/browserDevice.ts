import type { Device } from '@/device';
import { loadBankFile } from '@/device/native/bankFiles';
import { systemSpeech } from '@/device/native/speech';
import { system } from '@/device/native/system';
import { browserDatabase } from './browserDatabase';
import { browserKeychain } from './standIns/browserKeychain';
import { DragPager } from './standIns/DragPager';
import { createFramePrinter } from './standIns/framePrinter';
import { recordingSpeech } from './standIns/recordingSpeech';

/** The browser's device, changed by the address's options, which docs/development.md lists. */
export function browserDevice(options: URLSearchParams): Device {
  const voice = options.get('voice');
  const recorder = recordingSpeech(voice === 'none' ? [] : undefined);
  const log = {
    speech: recorder.recording,
    vibrations: [] as string[],
    printed: [] as string[],
    awake: false,
    bankBroken: options.get('bank') === 'broken',
  };
  Object.assign(window, { ponderoo: log });

  return {
    ...system,
    database: browserDatabase,
    speech: voice ? recorder.engine : systemSpeech,
    keychain: browserKeychain,
    printer: createFramePrinter(log.printed),
    loadPager: async () => DragPager,
    loadBankFile: async (name) => (log.bankBroken ? [{ id: 'broken' }] : loadBankFile(name)),
    vibrate: async (outcome) => void log.vibrations.push(outcome),
    keepAwake() {
      log.awake = true;
      return () => void (log.awake = false);
    },
  };
}
