export const PIN_LENGTH = 4;

const HOUR_MS = 3_600_000;
const RESET_DELAY_HOURS = 24;

/** Stored whole in the keychain, so that the PIN and its reset work without the database. */
export interface ParentPin {
  digits: string;
  /** When "Forgot PIN" was confirmed, in epoch milliseconds. Null if no reset is pending. */
  resetRequestedAt: number | null;
}

/** Hours, rounded up, until the pending reset clears `pin`. Null if no reset is pending. */
export function getHoursUntilReset({ resetRequestedAt }: ParentPin, now: Date): number | null {
  if (resetRequestedAt === null) return null;
  const elapsedHours = Math.max(0, now.getTime() - resetRequestedAt) / HOUR_MS;
  return Math.max(0, Math.ceil(RESET_DELAY_HOURS - elapsedHours));
}

/**
 * Returns null once the reset delay has elapsed. If the system clock was set back to before the
 * request, the delay restarts at `now`, so that no more than 24 hours ever remain.
 */
export function applyPendingReset(pin: ParentPin, now: Date): ParentPin | null {
  if (getHoursUntilReset(pin, now) === 0) return null;
  const isRequestInFuture = pin.resetRequestedAt !== null && pin.resetRequestedAt > now.getTime();
  return isRequestInFuture ? { ...pin, resetRequestedAt: now.getTime() } : pin;
}
