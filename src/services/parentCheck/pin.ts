export const PIN_DIGITS = 4;

const HOUR_MS = 3_600_000;
const WAIT_HOURS = 24;

/** All of it is in the keychain, so that the PIN and Forgot PIN work without the database. */
export interface ParentPin {
  digits: string;
  /** When Forgot PIN was chosen, in milliseconds by the device's date. */
  forgottenAt: number | null;
}

/** Hours, rounded up, until a forgotten PIN is cleared. Null if nobody has asked for that. */
export function hoursUntilCleared({ forgottenAt }: ParentPin, now: Date): number | null {
  if (forgottenAt === null) return null;
  const waited = Math.max(0, now.getTime() - forgottenAt) / HOUR_MS;
  return Math.max(0, Math.ceil(WAIT_HOURS - waited));
}

/** The PIN as time has left it. If the date was put back, the wait starts over instead of growing. */
export function pinAt(pin: ParentPin, now: Date): ParentPin | null {
  if (hoursUntilCleared(pin, now) === 0) return null;
  const askedInFuture = pin.forgottenAt !== null && pin.forgottenAt > now.getTime();
  return askedInFuture ? { ...pin, forgottenAt: now.getTime() } : pin;
}
