import type { Clock } from './clock';
import type { DatabaseFile } from './database';
import type { Keychain } from './keychain';
import type { Pager } from './pager';
import type { Printer } from './printer';
import type { SpeechEngine } from './speech';

/** Everything that the app needs from the machine it runs on. An entry point hands one in. */
export interface Device {
  database: DatabaseFile;
  speech: SpeechEngine;
  keychain: Keychain;
  printer: Printer;
  clock: Clock;
  /** The code of the device's first language, such as `es`. */
  languageCode: string | null;
  vibrate(outcome: 'right' | 'wrong'): Promise<void>;
  /** Keeps the screen on until the function that it returns is called. */
  keepAwake(): () => void;
  /** Reports each move into or out of the foreground, until the returned function is called. */
  watchForeground(listener: (active: boolean) => void): () => void;
  loadPager(): Promise<Pager>;
  /** The unchecked contents of one file of the bank, such as `K-verbal`. */
  loadBankFile(name: string): Promise<unknown>;
}
