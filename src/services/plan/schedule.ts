import { addDays } from 'date-fns/addDays';
import { AREAS } from '../bank/vocabulary';
import { chooseActivity, type PlanActivity, type PlanHistory } from './dailyActivity';

export interface PlanDay {
  date: Date;
  activity: PlanActivity;
}

/** Returns the next day's history, assuming that `activity` is completed. */
function applyActivity(history: PlanHistory, activity: PlanActivity): PlanHistory {
  const { practicedAreas, takenBatteries } = history;
  return {
    ...history,
    hasCompletedToday: false,
    practicedAreas: activity.type === 'quick' ? [...AREAS] : practicedAreas,
    takenBatteries: activity.type === 'rehearsal' ? [...takenBatteries, activity] : takenBatteries,
  };
}

/** Returns one entry per day from `today` through `testDate`. Empty if `testDate` is past. */
export function buildSchedule(today: Date, testDate: Date, history: PlanHistory): PlanDay[] {
  const schedule: PlanDay[] = [];
  let projectedHistory = history;
  for (let date = today; ; date = addDays(date, 1)) {
    const activity = chooseActivity(date, testDate, projectedHistory);
    if (!activity) return schedule;
    schedule.push({ date, activity });
    projectedHistory = applyActivity(projectedHistory, activity);
  }
}
