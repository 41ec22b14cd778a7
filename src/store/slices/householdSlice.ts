import { tidyName, type Learner, type LearnerDetails } from '@/services/learners';
import type { Settings } from '@/services/settings';
import type { SqlTask } from '@/services/storage/database';
import {
  deleteLearner,
  putLearner,
  putSettings,
  readLearners,
  readSettings,
} from '@/services/storage/household';
import type { Slice } from '../slice';
import type { StorageSlice } from './storageSlice';

/** Each change shows only once it is stored, and says whether it was. */
export interface HouseholdSlice {
  settings: Settings;
  learners: Learner[];
  /** Whose Home is open, and whom the Parent Area shows first. */
  learnerId: string | null;
  chooseLearner(id: string): void;
  addLearner(details: LearnerDetails): Promise<boolean>;
  editLearner(id: string, change: Partial<LearnerDetails>): Promise<boolean>;
  removeLearner(id: string): Promise<boolean>;
  changeSettings(change: Partial<Settings>): Promise<void>;
}

const tidied = (learner: Learner) => ({ ...learner, name: tidyName(learner.name) });

export const householdSlice =
  (settings: Settings): Slice<HouseholdSlice, StorageSlice> =>
  (set, get) => {
    async function changeLearners(task: SqlTask<void>) {
      const stored = await get().write((sql) => task(sql).then(() => readLearners(sql)));
      if (stored) set({ learners: stored.result });
      return stored !== null;
    }

    return {
      settings,
      learners: [],
      learnerId: null,
      chooseLearner: (learnerId) => set({ learnerId }),

      addLearner(details) {
        const now = get().device.clock.now();
        const id = now.getTime().toString(36) + Math.random().toString(36).slice(2, 8);
        const learner = tidied({ ...details, id, createdAt: now.toISOString() });
        return changeLearners((sql) => putLearner(sql, learner));
      },

      editLearner: (id, change) =>
        changeLearners(async (sql) => {
          const learner = (await readLearners(sql)).find((other) => other.id === id);
          if (learner) await putLearner(sql, tidied({ ...learner, ...change }));
        }),

      removeLearner: (id) => changeLearners((sql) => deleteLearner(sql, id)),

      async changeSettings(change) {
        const stored = await get().write(async (sql) => {
          const changed = { ...((await readSettings(sql)) ?? get().settings), ...change };
          await putSettings(sql, changed);
          return changed;
        });
        if (stored) set({ settings: stored.result });
      },
    };
  };
