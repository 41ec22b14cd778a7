const TRIES = 3;
const LOCKOUT_MS = 30_000;

export type Factors = readonly [number, number];

const factor = () => 6 + Math.floor(Math.random() * 7);

export const productOf = ([a, b]: Factors) => a * b;

/** Two numbers from 6 to 12, whose product differs from the last problem's. */
export function nextFactors(last?: Factors): Factors {
  const factors = [factor(), factor()] as const;
  return last && productOf(last) === productOf(factors) ? nextFactors(last) : factors;
}

export interface Lockout {
  failures: number;
  /** By the device's date, in milliseconds, because no other clock outlives a restart. */
  lockedAt: number | null;
}

export const NO_LOCKOUT: Lockout = { failures: 0, lockedAt: null };

export const afterFailure = (failures: number, now: Date): Lockout =>
  failures + 1 < TRIES
    ? { failures: failures + 1, lockedAt: null }
    : { failures: 0, lockedAt: now.getTime() };

/** A lock that seems to start in the future means that the date was put back, and is over. */
export function lockLeft({ lockedAt }: Lockout, now: Date): number {
  const served = lockedAt === null ? -1 : now.getTime() - lockedAt;
  return served < 0 ? 0 : Math.max(0, LOCKOUT_MS - served);
}
