import { pinAt, type ParentPin } from '@/services/parentCheck/pin';
import { claimKeychain, hasClaimedKeychain } from '@/services/storage/keychainClaim';
import { within } from '@/services/waiting';
import type { Slice } from '../slice';
import type { StorageSlice } from './storageSlice';

const KEYCHAIN_PATIENCE_MS = 5000;

/** Each change shows only once it is stored, and says whether it was. */
export interface ParentPinSlice {
  /** As the last Parent Check found it, with any change made since. */
  pin: ParentPin | null;
  /** Null also when the keychain cannot be read, since no PIN could then let a parent in. */
  lookUpPin(): Promise<ParentPin | null>;
  choosePin(digits: string): Promise<boolean>;
  dropPin(): Promise<boolean>;
  /** Starts the day's wait after which the PIN is cleared. */
  forgetPin(): Promise<boolean>;
  /** Whether these are the PIN's digits. If they are, the day's wait is called off. */
  offerPin(digits: string): boolean;
}

export const parentPinSlice: Slice<ParentPinSlice, StorageSlice> = (set, get) => {
  const now = () => get().device.clock.now();

  function putInKeychain(pin: ParentPin | null) {
    const { keychain } = get().device;
    return (pin ? keychain.write(JSON.stringify(pin)) : keychain.erase()).then(
      () => true,
      () => false
    );
  }

  async function keep(pin: ParentPin | null) {
    if (!(await putInKeychain(pin))) return false;
    if (!get().pin && !(await get().write(claimKeychain))) return false;
    set({ pin });
    return true;
  }

  async function readPin() {
    const { device, storageFault, read } = get();
    const leftOver = !storageFault && (await read(hasClaimedKeychain)) === false;
    if (leftOver) {
      void putInKeychain(null);
      return null;
    }
    const secret = await within(KEYCHAIN_PATIENCE_MS, device.keychain.read());
    if (!secret) return null;
    const stored = JSON.parse(secret) as ParentPin;
    const pin = pinAt(stored, now());
    if (pin !== stored) void putInKeychain(pin);
    return pin;
  }

  return {
    pin: null,
    async lookUpPin() {
      const pin = await readPin().catch(() => null);
      set({ pin });
      return pin;
    },
    choosePin: (digits) => keep({ digits, forgottenAt: null }),
    dropPin: () => keep(null),
    async forgetPin() {
      const { pin } = get();
      return !pin || keep({ ...pin, forgottenAt: now().getTime() });
    },
    offerPin(digits) {
      const { pin, choosePin } = get();
      if (digits !== pin?.digits) return false;
      if (pin.forgottenAt !== null) void choosePin(digits);
      return true;
    },
  };
};
