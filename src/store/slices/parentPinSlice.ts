import { applyPendingReset, type ParentPin } from '@/services/parentCheck/pin';
import { claimKeychain, hasClaimedKeychain } from '@/services/storage/keychainClaim';
import type { Slice } from '../slice';
import type { StorageSlice } from './storageSlice';

/** Each mutation updates `pin` only after it is stored, and resolves to whether it was stored. */
export interface ParentPinSlice {
  /** The result of the last `loadPin`, with any later mutation applied. */
  pin: ParentPin | null;
  /** Also resolves to null if the keychain is unreadable, which must not lock a parent out. */
  loadPin(): Promise<ParentPin | null>;
  /** Sets the PIN, and cancels any pending reset. */
  savePin(digits: string): Promise<boolean>;
  removePin(): Promise<boolean>;
  /** Starts the 24-hour delay after which `pin` is cleared. */
  requestPinReset(pin: ParentPin): Promise<boolean>;
}

export const parentPinSlice: Slice<ParentPinSlice, StorageSlice> = (set, get) => {
  function writeKeychain(pin: ParentPin | null) {
    const { keychain } = get().device;
    return (pin ? keychain.write(JSON.stringify(pin)) : keychain.erase()).then(
      () => true,
      () => false
    );
  }

  async function storePin(pin: ParentPin | null) {
    if (!(await writeKeychain(pin))) return false;
    // Claiming before the write could activate a stale entry if the write then failed.
    if (!get().pin && !(await get().write(claimKeychain))) return false;
    set({ pin });
    return true;
  }

  async function readPin() {
    const { device, storageFault, read } = get();
    const isEntryStale = !storageFault && (await read(hasClaimedKeychain)) === false;
    if (isEntryStale) {
      await writeKeychain(null);
      return null;
    }
    const json = await device.keychain.read();
    if (!json) return null;
    const storedPin = JSON.parse(json) as ParentPin;
    const pin = applyPendingReset(storedPin, device.clock.now());
    if (pin !== storedPin) await writeKeychain(pin);
    return pin;
  }

  return {
    pin: null,
    async loadPin() {
      const pin = await readPin().catch(() => null);
      set({ pin });
      return pin;
    },
    savePin: (digits) => storePin({ digits, resetRequestedAt: null }),
    removePin: () => storePin(null),
    requestPinReset: (pin) =>
      storePin({ ...pin, resetRequestedAt: get().device.clock.now().getTime() }),
  };
};
