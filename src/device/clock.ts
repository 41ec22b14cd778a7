export interface Clock {
  /** The device's date, which a family can change at any time. */
  now(): Date;
  /** Milliseconds on a clock that only moves forward. */
  elapsed(): number;
}
