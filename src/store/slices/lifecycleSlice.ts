import { readLearners, readLockout, readSettings } from '@/services/storage/household';
import type { Slice } from '../slice';
import type { HouseholdSlice } from './householdSlice';
import type { ParentGateSlice } from './parentGateSlice';
import type { PlaySlice } from './playSlice';
import type { SceneSlice } from './sceneSlice';
import type { StorageSlice } from './storageSlice';

const PARENT_AWAY_MS = 60_000;

export interface LifecycleSlice {
  started: boolean;
  inForeground: boolean;
  /** Opens the database and reads what the first screen shows. Retry calls it again. */
  start(afresh?: boolean): Promise<void>;
  setForeground(active: boolean): void;
}

type Uses = StorageSlice & HouseholdSlice & ParentGateSlice & PlaySlice & SceneSlice;

export const lifecycleSlice: Slice<LifecycleSlice, Uses> = (set, get) => {
  let starting = false;
  let left = { date: 0, elapsed: 0 };

  async function readHousehold() {
    const stored = await get().read((sql) =>
      Promise.all([readSettings(sql), readLearners(sql), readLockout(sql)])
    );
    if (!stored) return;
    const [settings, learners, lockout] = stored;
    get().applyLockout(lockout);
    set({ settings: settings ?? get().settings, learners, started: true });
  }

  return {
    started: false,
    inForeground: true,

    async start(afresh) {
      if (starting) return;
      starting = true;
      set({
        started: false,
        storageFault: null,
        parentAdmitted: false,
        session: null,
        savedSession: null,
      });
      if (await get().connect(afresh)) await readHousehold();
      starting = false;
    },

    setForeground(active) {
      if (active === get().inForeground) return;
      const { clock } = get().device;
      const moment = { date: clock.now().getTime(), elapsed: clock.elapsed() };
      // The monotonic clock stands still while a phone sleeps, and the date can be changed.
      const away = Math.max(Math.abs(moment.date - left.date), moment.elapsed - left.elapsed);
      if (active && away >= PARENT_AWAY_MS) get().dismissParent();
      if (!active) get().narrator.stop();
      left = moment;
      set({ inForeground: active });
    },
  };
};
