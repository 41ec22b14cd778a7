import { afterFailure, lockLeft, NO_LOCKOUT, type Lockout } from '@/services/parentCheck';
import { putLockout } from '@/services/storage/household';
import type { Slice } from '../slice';
import type { StorageSlice } from './storageSlice';

export interface ParentGateSlice {
  parentAdmitted: boolean;
  failures: number;
  /** On the monotonic clock, so that a change of date cannot stretch it. */
  lockedUntil: number;
  applyLockout(lockout: Lockout): void;
  failParentCheck(): void;
  admitParent(): void;
  dismissParent(): void;
}

export const parentGateSlice: Slice<ParentGateSlice, StorageSlice> = (set, get) => {
  function record(lockout: Lockout) {
    get().applyLockout(lockout);
    void get().writeIfPossible((sql) => putLockout(sql, lockout));
  }

  return {
    parentAdmitted: false,
    failures: 0,
    lockedUntil: 0,
    applyLockout(lockout) {
      const { clock } = get().device;
      set({
        failures: lockout.failures,
        lockedUntil: clock.elapsed() + lockLeft(lockout, clock.now()),
      });
    },
    failParentCheck: () => record(afterFailure(get().failures, get().device.clock.now())),
    admitParent() {
      record(NO_LOCKOUT);
      set({ parentAdmitted: true });
    },
    dismissParent: () => set({ parentAdmitted: false }),
  };
};
