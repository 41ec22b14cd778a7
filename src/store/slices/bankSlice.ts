import type { Bank } from '@/services/bank/shelves';
import type { Slice } from '../slice';

export interface BankSlice {
  /** Null until the whole bank has passed validation. */
  bank: Bank | null;
  bankBroken: boolean;
  /** Validates the bank once, or again after a failure. Null if it is broken. */
  loadBank(): Promise<Bank | null>;
}

export const bankSlice: Slice<BankSlice> = (set, get) => {
  let loading: Promise<Bank | null> | null = null;

  async function load() {
    try {
      const { validateBank } = await import('@/services/bank/validation');
      set({ bank: await validateBank(get().device.loadBankFile), bankBroken: false });
    } catch {
      loading = null;
      set({ bankBroken: true });
    }
    return get().bank;
  }

  return { bank: null, bankBroken: false, loadBank: () => (loading ??= load()) };
};
