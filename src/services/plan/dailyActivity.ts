import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { AREAS, type Area, type Form } from '../bank/vocabulary';

export interface Battery {
  area: Area;
  form: Form;
}

export type PlanActivity =
  | { type: 'practice'; area: Area; skill?: string }
  | { type: 'quick' }
  | ({ type: 'rehearsal' } & Battery)
  | { type: 'rest' | 'done' | 'testDay' };

/** Derived from the learner's completed sessions in their current grade. */
export interface PlanHistory {
  /** Lowest accuracy first. */
  nextSteps: { area: Area; skill: string }[];
  practicedAreas: Area[];
  takenBatteries: Battery[];
  hasCompletedToday: boolean;
}

/** Thresholds, in days before the test. */
export const FULL_PLAN_DAYS = 56;
const FORM_B_DAYS = 14;
const FINAL_WEEK_DAYS = 7;

const REHEARSAL_INTERVAL_DAYS = 3;

/** Values of `Date.getDay`. */
const SUNDAY = 0;
const LIGHT_WEEKDAYS = [1, 3, 5];

/** A five-day cycle of indexes into `nextSteps`. Null is a day of general practice. */
const NEXT_STEP_CYCLE = [0, null, 0, null, 1];

/** Parses `yyyy-MM-dd` as local midnight. date-fns's parsers are too large for the first bundle. */
export function parseTestDate(testDate: string): Date {
  const [year, month, day] = testDate.split('-').map(Number);
  return new Date(year!, month! - 1, day);
}

export const isSameBattery = (a: Battery, b: Battery) => a.area === b.area && a.form === b.form;

function isRestDay(date: Date, daysLeft: number) {
  if (daysLeft > FULL_PLAN_DAYS) return !LIGHT_WEEKDAYS.includes(date.getDay());
  return daysLeft > FINAL_WEEK_DAYS ? date.getDay() === SUNDAY : daysLeft === 1;
}

/** Rehearsal slots are fixed relative to the test, so a missed battery takes the next slot. */
function chooseBattery(daysLeft: number, history: PlanHistory): Battery | undefined {
  if (daysLeft > FULL_PLAN_DAYS || daysLeft % REHEARSAL_INTERVAL_DAYS !== 0) return undefined;
  const form = daysLeft > FORM_B_DAYS ? 'A' : 'B';
  return AREAS.filter((area) => history.practicedAreas.includes(area))
    .map((area): Battery => ({ area, form }))
    .find((battery) => !history.takenBatteries.some((taken) => isSameBattery(taken, battery)));
}

function choosePractice(
  daysLeft: number,
  { nextSteps, practicedAreas }: PlanHistory
): PlanActivity {
  if (practicedAreas.length < AREAS.length) return { type: 'quick' };
  const stepIndex = NEXT_STEP_CYCLE[daysLeft % NEXT_STEP_CYCLE.length];
  if (typeof stepIndex === 'number' && nextSteps.length > 0) {
    const { area, skill } = nextSteps[stepIndex % nextSteps.length]!;
    return { type: 'practice', area, skill };
  }
  // General practice rotates through the areas and Quick Mix.
  const area = AREAS[daysLeft % (AREAS.length + 1)];
  return area ? { type: 'practice', area } : { type: 'quick' };
}

/** Returns the one activity for `today`, or null after `testDate`. Missed days are not an input. */
export function chooseActivity(
  today: Date,
  testDate: Date,
  history: PlanHistory
): PlanActivity | null {
  const daysLeft = differenceInCalendarDays(testDate, today);
  if (daysLeft < 0) return null;
  if (daysLeft === 0) return { type: 'testDay' };
  if (history.hasCompletedToday) return { type: 'done' };
  if (isRestDay(today, daysLeft)) return { type: 'rest' };
  const battery = chooseBattery(daysLeft, history);
  return battery ? { type: 'rehearsal', ...battery } : choosePractice(daysLeft, history);
}
