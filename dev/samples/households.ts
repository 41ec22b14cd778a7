import { AREAS, FORMS, GRADES, type Area, type Form, type Grade } from '@/services/bank/vocabulary';
import { upTo } from '@/services/collections';
import type { SessionRequest } from '@/services/session/types';

export interface SampleSession {
  daysAgo: number;
  request: SessionRequest;
  /** Restricts a practice request to one randomly chosen skill of its area. */
  singleSkill?: boolean;
  /** Overrides the learner's current grade. */
  grade?: Grade;
  /** The number of unanswered questions at the end of each battery. */
  blankCount?: number;
  abandoned?: boolean;
}

export interface SampleLearner {
  name: string;
  grade: Grade;
  /** Oldest first. */
  sessions: SampleSession[];
}

type SessionTemplate = Omit<SampleSession, 'daysAgo'>;

export const SIX_WEEKS_IN_DAYS = 42;
const SESSIONS_PER_REHEARSAL = 20;

const buildPractice = (area: Area): SessionTemplate => ({ request: { type: 'practice', area } });

const buildRehearsal = (
  areas: readonly Area[],
  form: Form,
  { blankCount = 0, timed = true } = {}
): SessionTemplate => ({ request: { type: 'rehearsal', areas, form, timed }, blankCount });

const PRACTICE_CYCLE = AREAS.flatMap((area): SessionTemplate[] => [
  ...AREAS.map(buildPractice),
  { request: { type: 'quick' } },
  { request: { type: 'retry' } },
  { ...buildPractice(area), singleSkill: true },
]);

/** Distributes `sessionCount` sessions evenly over the `dayCount` days that end today. */
const buildPracticeHistory = (sessionCount: number, dayCount: number): SampleSession[] =>
  upTo(sessionCount).map((index) => ({
    ...PRACTICE_CYCLE[index % PRACTICE_CYCLE.length]!,
    daysAgo: Math.floor(((sessionCount - 1 - index) * dayCount) / sessionCount),
  }));

const buildSixWeekHistory = (practiceCount: number, extraSessions: SampleSession[]) =>
  [...buildPracticeHistory(practiceCount, SIX_WEEKS_IN_DAYS), ...extraSessions].sort(
    (a, b) => b.daysAgo - a.daysAgo
  );

const FAMILY: SampleLearner[] = [
  {
    name: 'Sofía',
    grade: '2',
    sessions: buildSixWeekHistory(46, [
      { daysAgo: 30, ...buildRehearsal(AREAS, 'A', { blankCount: 6 }) },
      { daysAgo: 17, ...buildPractice('nonverbal'), abandoned: true },
      { daysAgo: 12, ...buildRehearsal(['nonverbal'], 'A', { timed: false }) },
      { daysAgo: 1, ...buildRehearsal(AREAS, 'B', { blankCount: 2 }) },
    ]),
  },
  {
    name: 'Leo',
    grade: 'K',
    sessions: buildSixWeekHistory(9, [
      { daysAgo: 6, ...buildRehearsal(['verbal'], 'A', { blankCount: 14, timed: false }) },
    ]),
  },
  {
    name: 'Maya',
    grade: '4',
    sessions: buildSixWeekHistory(34, [
      { daysAgo: 33, ...buildRehearsal(['quantitative'], 'A', { blankCount: 3 }) },
      { daysAgo: 15, ...buildRehearsal(['quantitative'], 'A', { blankCount: 9 }) },
      { daysAgo: 9, ...buildRehearsal(['verbal'], 'A'), abandoned: true },
      { daysAgo: 3, ...buildRehearsal(['quantitative'], 'B') },
    ]).map((session) => (session.daysAgo >= 28 ? { ...session, grade: '3' } : session)),
  },
];

/** The same three learners, each with `sessionCount` sessions at two a day in the current grade. */
function buildBenchmarkHousehold(sessionCount: number): SampleLearner[] {
  const sessions = buildPracticeHistory(sessionCount, sessionCount / 2).map((session, index) => {
    if (index % SESSIONS_PER_REHEARSAL !== 0) return session;
    const rehearsalIndex = index / SESSIONS_PER_REHEARSAL;
    const area = AREAS[rehearsalIndex % AREAS.length]!;
    const form = FORMS[rehearsalIndex % FORMS.length]!;
    return { daysAgo: session.daysAgo, ...buildRehearsal([area], form, { blankCount: 3 }) };
  });
  return FAMILY.map((learner) => ({ ...learner, sessions }));
}

export const HOUSEHOLDS: Record<string, SampleLearner[]> = {
  family: FAMILY,
  usual: buildBenchmarkHousehold(100),
  large: buildBenchmarkHousehold(1000),
  // `new-K` to `new-5`: one learner of that grade, with no sessions.
  ...Object.fromEntries(
    GRADES.map((grade) => [`new-${grade}`, [{ name: 'Ana', grade, sessions: [] }]])
  ),
};
