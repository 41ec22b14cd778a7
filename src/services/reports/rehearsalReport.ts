import type { Sql } from '@/device/database';
import { FORMS, type Area, type Form } from '../bank/vocabulary';
import {
  readCompletedSession,
  readFirstRehearsal,
  type CompletedSession,
} from '../storage/history';
import { readItemTallies } from '../storage/reportQueries';
import { sumTallies, type Tally } from './tally';

export const BATTERY_SEGMENTS = ['overall', 'easier', 'middle', 'harder'] as const;
export type BatterySegment = (typeof BATTERY_SEGMENTS)[number];

export interface BatteryResult {
  form: Form;
  session: CompletedSession;
  tallies: Record<BatterySegment, Tally>;
}

export interface FormComparison {
  area: Area;
  /** In form order. A form that the learner has not completed is omitted. */
  results: BatteryResult[];
}

/** Splits `items`, sorted by difficulty, into thirds: 13, 14 and 13 of 40. */
function sumSegments(items: Tally[]): BatteryResult['tallies'] {
  const thirdLength = Math.floor(items.length / 3);
  return {
    overall: sumTallies(items),
    easier: sumTallies(items.slice(0, thirdLength)),
    middle: sumTallies(items.slice(thirdLength, -thirdLength)),
    harder: sumTallies(items.slice(-thirdLength)),
  };
}

/** The other form is represented by its first attempt, because a retake repeats its questions. */
async function readComparison(
  sql: Sql,
  rehearsal: CompletedSession,
  area: Area
): Promise<FormComparison> {
  const { profileId, grade } = rehearsal;
  const results: BatteryResult[] = [];
  for (const form of FORMS) {
    const session =
      form === rehearsal.form
        ? rehearsal
        : await readFirstRehearsal(sql, { profileId, grade, form, area });
    if (!session) continue;
    const items = await readItemTallies(sql, session.id, area);
    results.push({ form, session, tallies: sumSegments(items) });
  }
  return { area, results };
}

/** Null if `sessionId` is not a completed rehearsal. */
export async function readRehearsalReport(sql: Sql, sessionId: string) {
  const session = await readCompletedSession(sql, sessionId);
  if (session?.type !== 'rehearsal') return null;
  const comparisons = await Promise.all(
    session.areas.map((area) => readComparison(sql, session, area))
  );
  return { session, comparisons };
}
