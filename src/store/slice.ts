import type { Device } from '@/device';

/** Builds one slice of the store. `Uses` names the other slices that it reads or sets. */
export type Slice<Own, Uses = unknown> = (
  set: (change: Partial<Own & Uses>) => void,
  get: () => Own & Uses & { device: Device }
) => Own;
