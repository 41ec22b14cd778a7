import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { DatabaseFile } from '../database';
import { openSqlite } from './sqlite';

const NAME = 'ponderoo.db';

export const databaseFile: DatabaseFile = {
  open: () => openSqlite(NAME),
  async setAside() {
    const keptName = `damaged-${Date.now()}.db`;
    // A journal left behind would be played into the new file.
    for (const suffix of ['-journal', '']) {
      const file = new File(`file://${defaultDatabaseDirectory}`, NAME + suffix);
      if (file.exists) file.rename(keptName + suffix);
    }
  },
};
