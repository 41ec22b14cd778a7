import { createElement } from 'react';
import type { Device } from '@/device';
import type { Connection, DatabaseFile } from '@/device/database';
import type { Pager } from '@/device/pager';
import type { SpeechEngine } from '@/device/speech';

export type FaultName =
  | 'none'
  | 'diskFull'
  | 'commitHangs'
  | 'openFails'
  | 'newerFormat'
  | 'voiceListHangs'
  | 'renderError';

interface FaultControls {
  active: FaultName;
  inTransaction?: boolean;
  commitSuspended?: boolean;
  /** Permanently corrupts the open database's schema. SQLite reports it at the next launch. */
  corruptDatabase?: () => Promise<void>;
}

const CORRUPT_SCHEMA = `PRAGMA writable_schema = ON;
  UPDATE sqlite_schema SET sql = 'CREATE TABLE (' WHERE name = 'profiles'`;

const NEWER_FORMAT_QUERY = 'SELECT user_version + 1 AS user_version FROM pragma_user_version';

const waitForever = () => new Promise<never>(() => {});

function wrapConnection(connection: Connection, faults: FaultControls): Connection {
  return {
    ...connection,
    all(statement, values) {
      const reportsNewer = statement === 'PRAGMA user_version' && faults.active === 'newerFormat';
      return connection.all(reportsNewer ? NEWER_FORMAT_QUERY : statement, values);
    },
    async script(statements) {
      if (statements.startsWith('BEGIN')) faults.inTransaction = true;
      if (statements === 'COMMIT') {
        if (faults.active === 'diskFull') throw new Error('database or disk is full');
        if (faults.active === 'commitHangs') {
          faults.commitSuspended = true;
          await waitForever();
        }
      }
      await connection.script(statements);
      if (statements === 'COMMIT' || statements === 'ROLLBACK') faults.inTransaction = false;
    },
  };
}

function wrapDatabase(file: DatabaseFile, faults: FaultControls): DatabaseFile {
  return {
    ...file,
    async open() {
      if (faults.active === 'openFails') throw new Error('unable to open database file');
      const connection = await file.open();
      faults.corruptDatabase = () => connection.script(CORRUPT_SCHEMA);
      return wrapConnection(connection, faults);
    },
  };
}

function wrapSpeech(engine: SpeechEngine, faults: FaultControls): SpeechEngine {
  return {
    ...engine,
    voices: () => (faults.active === 'voiceListHangs' ? waitForever() : engine.voices()),
  };
}

function wrapPager(pager: Pager, faults: FaultControls): Pager {
  return function FaultyPager(props) {
    if (faults.active === 'renderError') throw new Error('Injected render error');
    return createElement(pager, props);
  };
}

/**
 * Injects the fault named by `?fault=`. With that option set, `window.faults.active` switches the
 * fault while the app runs.
 */
export function withFaults(device: Device, options: URLSearchParams): Device {
  const active = options.get('fault') as FaultName | null;
  if (!active) return device;

  const faults: FaultControls = { active };
  Object.assign(window, { faults });
  return {
    ...device,
    database: wrapDatabase(device.database, faults),
    speech: wrapSpeech(device.speech, faults),
    loadPager: async () => wrapPager(await device.loadPager(), faults),
  };
}
