import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Area } from '../bank/vocabulary';
import { hasEnoughAttempts, type AnswerCounts } from './tally';

/** One area's first tries in one calendar week. */
export interface WeekTally extends AnswerCounts {
  /** The week's Monday, as a local `yyyy-MM-dd` date. */
  weekStart: string;
  area: Area;
  difficultySum: number;
}

export const MIN_TREND_WEEKS = 2;

export const getWeekStart = (timestamp: string) =>
  formatISO(startOfISOWeek(new Date(timestamp)), { representation: 'date' });

export const hasTrend = (weeks: WeekTally[]) =>
  weeks.filter(hasEnoughAttempts).length >= MIN_TREND_WEEKS;

export const getMeanDifficulty = ({ difficultySum, attempted }: WeekTally) =>
  difficultySum / attempted;
