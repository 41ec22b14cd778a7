import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { databaseFile } from '@/device/native/databaseFile';
import { createExpoDatabase } from '../support/expoDatabase';
import { memoryDatabase } from '../support/memoryDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), defaultDatabaseDirectory: '' }));

// Like the native File, it takes a file URI, and `rename` is synchronous and takes a bare name.
jest.mock('expo-file-system', () => {
  const { existsSync, renameSync } = jest.requireActual('node:fs');
  return {
    File: class {
      constructor(directoryUri, name) {
        this.url = new URL(`${directoryUri}/${name}`);
        this.exists = existsSync(this.url);
      }
      rename(newName) {
        renameSync(this.url, new URL(newName, this.url));
      }
    },
  };
});

const expoSqlite = jest.requireMock('expo-sqlite');

describe('setAside', () => {
  let directory;
  const readDirectory = () =>
    Object.fromEntries(
      readdirSync(directory).map((name) => [name, readFileSync(join(directory, name), 'utf8')])
    );

  beforeEach(() => {
    // Both platforms give a plain path here, not a URI.
    directory = expoSqlite.defaultDatabaseDirectory = mkdtempSync(join(tmpdir(), 'ponderoo-'));
    jest.spyOn(Date, 'now').mockReturnValue(123);
    writeFileSync(join(directory, 'ponderoo.db'), 'pages');
  });

  afterEach(() => {
    jest.restoreAllMocks();
    rmSync(directory, { recursive: true });
  });

  test('renames a database that has no journal', async () => {
    await databaseFile.setAside();

    expect(readDirectory()).toEqual({ 'damaged-123.db': 'pages' });
  });

  test('keeps the journal beside its database', async () => {
    writeFileSync(join(directory, 'ponderoo.db-journal'), 'journal');

    await databaseFile.setAside();

    expect(readDirectory()).toEqual({
      'damaged-123.db': 'pages',
      'damaged-123.db-journal': 'journal',
    });
  });
});

test('native calls on one connection never overlap, even after one rejects', async () => {
  const events = [];
  const recordCall = async (name = 'close') => {
    events.push(`start ${name}`);
    await new Promise(setImmediate);
    events.push(`end ${name}`);
    if (name === 'all') throw new Error('database disk image is malformed');
  };
  expoSqlite.openDatabaseAsync.mockResolvedValue(
    createExpoDatabase({ all: recordCall, script: recordCall, close: recordCall })
  );
  const { all, run, script, close } = await databaseFile.open();

  await Promise.allSettled([all('all'), run('run', []), script('script'), close()]);

  expect(events).toEqual(
    ['all', 'run', 'script', 'close'].flatMap((name) => [`start ${name}`, `end ${name}`])
  );
});

describe('a prepared statement', () => {
  const SOURCE = 'SELECT json(?) AS value';
  let expoDatabase, connection;

  beforeEach(async () => {
    expoDatabase = createExpoDatabase(await memoryDatabase().open());
    expoSqlite.openDatabaseAsync.mockResolvedValue(expoDatabase);
    connection = await databaseFile.open();
  });

  test('is reused with new values', async () => {
    await connection.all(SOURCE, ['1']);

    expect(await connection.all(SOURCE, ['2'])).toEqual([{ value: '2' }]);
    expect(expoDatabase.prepareAsync).toHaveBeenCalledTimes(1);
  });

  test('is prepared again after it fails', async () => {
    await expect(connection.all(SOURCE, ['{'])).rejects.toThrow('malformed JSON');

    expect(await connection.all(SOURCE, ['2'])).toEqual([{ value: '2' }]);
    expect(expoDatabase.prepareAsync).toHaveBeenCalledTimes(2);
  });
});
