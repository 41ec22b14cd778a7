import type { DatabaseFile } from '@/device/database';
import { openSqlite } from '@/device/native/sqlite';

const GENERATION = 'ponderoo.generation';

/** A browser cannot rename SQLite's file, so setting one aside moves on to the next name. */
export const browserDatabase: DatabaseFile = {
  open: () => openSqlite(`ponderoo-${localStorage.getItem(GENERATION) ?? 0}.db`),
  async setAside() {
    localStorage.setItem(GENERATION, String(Number(localStorage.getItem(GENERATION)) + 1));
  },
};
