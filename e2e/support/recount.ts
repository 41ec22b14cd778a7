import type { Page } from '@playwright/test';
import type { Area } from '../../src/services/bank/vocabulary';

// Recomputes report figures from raw rows. It must not import the app's report or storage code.

export interface ItemRow {
  sessionId: string;
  itemOrder: number;
  questionId: string;
  area: Area;
  skill: string;
  difficulty: number;
  selectedOptionId: string | null;
  correct: number | null;
  answeredAt: string | null;
}

export interface SessionRow {
  id: string;
  profileId: string;
  ordinal: number;
  type: string;
  grade: string;
  form: string | null;
  status: string;
  secondsUsed: number;
  items: ItemRow[];
}

interface SampleRows {
  profiles: { id: string; name: string }[];
  sessions: Omit<SessionRow, 'items'>[];
  sessionItems: ItemRow[];
}

/** Must equal `timezoneId` in playwright.config.ts. */
const TIME_ZONE = 'America/Chicago';

/** Every session of the sample learner `name`, oldest first. */
export async function readSampleSessions(page: Page, name: string): Promise<SessionRow[]> {
  const { profiles, sessions, sessionItems } = await page.evaluate<SampleRows>('sampleRows()');
  const profile = profiles.find((row) => row.name === name)!;
  return sessions
    .filter(({ profileId }) => profileId === profile.id)
    .sort((a, b) => a.ordinal - b.ordinal)
    .map((session) => ({
      ...session,
      items: sessionItems.filter(({ sessionId }) => sessionId === session.id),
    }));
}

export const isCompleted = ({ status }: SessionRow) => status === 'completed';

export const listCompletedItems = (sessions: SessionRow[], grade: string) =>
  sessions
    .filter((session) => isCompleted(session) && session.grade === grade)
    .flatMap(({ items }) => items);

export function countItems(items: ItemRow[]) {
  const attempted = items.filter((item) => item.selectedOptionId !== null).length;
  const correct = items.filter((item) => item.correct === 1).length;
  const blank = items.length - attempted;
  return {
    attempted,
    correct,
    blank,
    percent: `${Math.round((100 * correct) / attempted)}%`,
    ratio: `${correct} of ${attempted}`,
    blankSuffix: blank > 0 ? ` · ${blank} left blank` : '',
  };
}

function groupItems(items: ItemRow[], getKey: (item: ItemRow) => string) {
  const groups = new Map<string, ItemRow[]>();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.keys()].sort().map((key) => ({ key, items: groups.get(key)! }));
}

export const countBySkill = (allItems: ItemRow[]) =>
  groupItems(allItems, ({ area, skill }) => `${area} ${skill}`).map(({ items }) => ({
    area: items[0]!.area,
    skill: items[0]!.skill,
    items,
    ...countItems(items),
  }));

export type SkillCount = ReturnType<typeof countBySkill>[number];

/** Valid only when the two lists cannot overlap, as with the sample learners. */
export function rankSkills(skills: SkillCount[]) {
  const eligible = skills.filter(({ attempted }) => attempted >= 5);
  const compareAccuracy = (a: SkillCount, b: SkillCount) =>
    a.correct * b.attempted - b.correct * a.attempted;
  const highest = eligible.toSorted((a, b) => compareAccuracy(b, a) || b.attempted - a.attempted);
  const lowest = eligible.toSorted((a, b) => compareAccuracy(a, b) || b.attempted - a.attempted);
  return { strengths: highest.slice(0, 2), nextSteps: lowest.slice(0, 2) };
}

/** Answers to questions that no earlier session had answered, or revealed by completing. */
function listFirstTries(sessions: SessionRow[], grade: string) {
  const knownIds = new Set<string>();
  const firstTries: ItemRow[] = [];
  for (const session of sessions) {
    const isReported = isCompleted(session) && session.grade === grade;
    for (const item of session.items) {
      const isAnswered = item.selectedOptionId !== null;
      if (isReported && isAnswered && !knownIds.has(item.questionId)) firstTries.push(item);
      if (isAnswered || isCompleted(session)) knownIds.add(item.questionId);
    }
  }
  return firstTries;
}

function getMonday({ answeredAt }: ItemRow) {
  const date = new Date(new Date(answeredAt!).toLocaleDateString('en-CA', { timeZone: TIME_ZONE }));
  while (date.getUTCDay() !== 1) date.setUTCDate(date.getUTCDate() - 1);
  return date.toISOString();
}

export function countByWeek(sessions: SessionRow[], grade: string, area: Area) {
  const firstTries = listFirstTries(sessions, grade).filter((item) => item.area === area);
  return groupItems(firstTries, getMonday).map(({ key, items }) => ({
    label: new Date(key).toLocaleDateString('en-US', {
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    }),
    difficulty: (items.reduce((sum, item) => sum + item.difficulty, 0) / items.length).toFixed(1),
    ...countItems(items),
  }));
}

/** The score line of a session in a list. */
export function formatScore({ items }: SessionRow) {
  const { correct, blankSuffix } = countItems(items);
  return `${correct} of ${items.length} correct${blankSuffix}`;
}
