import { openDatabase, storageFaultOf } from '@/services/storage/database';
import type { Database, SqlTask, StorageFault } from '@/services/storage/database';
import type { Slice } from '../slice';
import type { SceneSlice } from './sceneSlice';

export interface StorageSlice {
  storageFault: StorageFault | null;
  /** Set while a failed write waits for the family to choose Try again, or not. */
  failedWrite: { decide(tryAgain: boolean): void } | null;
  /** Opens the database, or opens it again. `afresh` first sets the old file aside. */
  connect(afresh?: boolean): Promise<boolean>;
  /** Undefined if it failed, in which case the error screen is showing. */
  read<T>(task: SqlTask<T>): Promise<T | undefined>;
  /** Runs one transaction, offering Try again until it is stored. Null if it never was. */
  write<T>(task: SqlTask<T>): Promise<{ result: T } | null>;
  /** For what must never stand in a parent's way, even when nothing can be stored. */
  writeIfPossible(task: SqlTask<void>): Promise<void>;
}

export const storageSlice: Slice<StorageSlice, SceneSlice> = (set, get) => {
  let database: Database | null = null;
  let decision: Promise<boolean> | null = null;

  /** Writes that fail together share one question. */
  const askToTryAgain = () =>
    (decision ??= new Promise((resolve) => {
      const decide = (tryAgain: boolean) => {
        decision = null;
        get().changeScene();
        set({ failedWrite: null });
        resolve(tryAgain);
      };
      // The second tap of a double tap must not land on "Not now" and discard the write.
      get().changeScene();
      set({ failedWrite: { decide } });
    }));

  return {
    storageFault: null,
    failedWrite: null,

    async connect(afresh = false) {
      const previous = database;
      database = null;
      try {
        await previous?.close();
        if (afresh) await get().device.database.setAside();
        database = await openDatabase(get().device.database);
        return true;
      } catch (error) {
        set({ storageFault: storageFaultOf(error) });
        return false;
      }
    },

    async read(task) {
      try {
        return await database?.read(task);
      } catch (error) {
        set({ storageFault: storageFaultOf(error) });
        return undefined;
      }
    },

    async write(task) {
      while (database) {
        try {
          return { result: await database.write(task) };
        } catch (error) {
          const damaged = storageFaultOf(error) === 'damaged';
          if (damaged) set({ storageFault: 'damaged' });
          if (damaged || !(await askToTryAgain())) break;
        }
      }
      return null;
    },

    writeIfPossible: async (task) => database?.write(task).catch(() => {}),
  };
};
