import { AREAS, FORMS, type Area, type Form, type Grade } from '@/services/bank/vocabulary';
import { upTo } from '@/services/collections';
import type { SessionRequest } from '@/services/session/types';

/** One session of a sample learner's past. */
export interface Sitting {
  daysAgo: number;
  request: SessionRequest;
  /** Narrows a practice to one of its area's skills. */
  oneSkill?: boolean;
  /** The learner's grade at the time, if it was an earlier one. */
  grade?: Grade;
  /** How many questions at the end of each battery are left blank. */
  blanks?: number;
  quits?: boolean;
}

export interface SampleLearner {
  name: string;
  grade: Grade;
  /** Oldest first. */
  sittings: Sitting[];
}

const practice = (area: Area) => ({ request: { type: 'practice', area } }) as const;

const rehearsal = (areas: readonly Area[], form: Form, blanks: number, timed = true) =>
  ({ request: { type: 'rehearsal', areas, form, timed }, blanks }) as const;

const ROUTINE = AREAS.flatMap((area): Omit<Sitting, 'daysAgo'>[] => [
  ...AREAS.map(practice),
  { request: { type: 'quick' } },
  { request: { type: 'retry' } },
  { ...practice(area), oneSkill: true },
]);

/** Everyday practice, spread evenly over some days, of which today is the last. */
const routine = (count: number, days: number): Sitting[] =>
  upTo(count).map((at) => ({
    ...ROUTINE[at % ROUTINE.length]!,
    daysAgo: Math.floor(((count - 1 - at) * days) / count),
  }));

const sixWeeks = (count: number, others: Sitting[]) =>
  [...routine(count, 42), ...others].sort((a, b) => b.daysAgo - a.daysAgo);

const family: SampleLearner[] = [
  {
    name: 'Sofía',
    grade: '2',
    sittings: sixWeeks(46, [
      { daysAgo: 30, ...rehearsal(AREAS, 'A', 6) },
      { daysAgo: 17, ...practice('nonverbal'), quits: true },
      { daysAgo: 12, ...rehearsal(['nonverbal'], 'A', 0, false) },
      { daysAgo: 1, ...rehearsal(AREAS, 'B', 2) },
    ]),
  },
  {
    name: 'Leo',
    grade: 'K',
    sittings: sixWeeks(9, [{ daysAgo: 6, ...rehearsal(['verbal'], 'A', 14, false) }]),
  },
  {
    name: 'Maya',
    grade: '4',
    sittings: sixWeeks(34, [
      { daysAgo: 33, ...rehearsal(['quantitative'], 'A', 3) },
      { daysAgo: 15, ...rehearsal(['quantitative'], 'A', 9) },
      { daysAgo: 9, ...rehearsal(['verbal'], 'A', 0), quits: true },
      { daysAgo: 3, ...rehearsal(['quantitative'], 'B', 0) },
    ]).map((sitting) => (sitting.daysAgo >= 28 ? { ...sitting, grade: '3' } : sitting)),
  },
];

const REHEARSAL_EVERY = 20;

/** The same three learners, each with two sessions a day, all in their present grade. */
const steady = (count: number) =>
  family.map((learner) => ({
    ...learner,
    sittings: routine(count, count / 2).map((sitting, at) => {
      const turn = at / REHEARSAL_EVERY;
      if (!Number.isInteger(turn)) return sitting;
      const [area, form] = [AREAS[turn % AREAS.length]!, FORMS[turn % FORMS.length]!];
      return { daysAgo: sitting.daysAgo, ...rehearsal([area], form, 3) };
    }),
  }));

export const HOUSEHOLDS: Record<string, SampleLearner[]> = {
  family,
  usual: steady(100),
  large: steady(1000),
};
