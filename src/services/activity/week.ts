import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Sql } from '@/device/database';
import type { Area } from '../bank/vocabulary';
import { sumOf, upTo } from '../collections';
import { countAnswersBetween } from '../storage/activity';

/** A learner's week, Monday first, by local calendar date. */
export async function readWeek(sql: Sql, profileId: string, today: Date) {
  const midnights = upTo(8).map((day) => addDays(startOfISOWeek(today), day));
  const counts = await countAnswersBetween(sql, profileId, midnights);
  const todayIndex = getISODay(today) - 1;
  const practiceToday = counts.filter(
    ({ period, type }) => period === todayIndex && type !== 'rehearsal'
  );
  return {
    todayIndex,
    activeDays: upTo(7).map((day) => counts.some(({ period }) => period === day)),
    answeredToday: (area: Area) =>
      sumOf(practiceToday, (count) => (count.area === area ? count.answers : 0)),
  };
}

export type Week = Awaited<ReturnType<typeof readWeek>>;
