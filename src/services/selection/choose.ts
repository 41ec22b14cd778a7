import type { Question } from '../bank/question';
import { distinct, groupBy, sumOf } from '../collections';
import type { Dice } from '../random';
import type { SessionType } from '../session/types';
import { computeExcessById, computeTargetExcess, levelFrom, type PastAnswer } from './level';

export const RECENT_SESSIONS = 3;

/** What one learner has met in one area. */
export interface AreaHistory {
  /** The last sessions that included the area, newest first. */
  recent: { ordinal: number; type: SessionType }[];
  /** `ordinal` is that of the latest session that showed the question. */
  seen: { questionId: string; similarGroup: string; ordinal: number }[];
  answers: PastAnswer[];
}

/** Added to the target in turn, so that a session mixes easier and harder questions. */
const TARGET_VARIATION = [-1, 1, 0];

/** For each recent group, how strongly to avoid it: a rehearsal's least, then the oldest. */
function groupStaleness({ recent, seen }: AreaHistory): Map<string, number> {
  const lastShown = new Map<string, number>();
  for (const { similarGroup, ordinal } of seen) {
    lastShown.set(similarGroup, Math.max(ordinal, lastShown.get(similarGroup) ?? 0));
  }
  const practised = (type: SessionType) => Number(type !== 'rehearsal');
  const reuseOrder = [...recent]
    .sort((a, b) => practised(a.type) - practised(b.type) || a.ordinal - b.ordinal)
    .map(({ ordinal }) => ordinal);
  return new Map(
    [...lastShown].map(([group, ordinal]) => [group, reuseOrder.indexOf(ordinal) + 1])
  );
}

function isBefore(a: number[], b: number[]): boolean {
  const deciding = a.findIndex((value, at) => value !== b[at]);
  return deciding !== -1 && a[deciding]! < b[deciding]!;
}

function warmUpFirst(questions: Question[]): Question[] {
  const easiest = [...questions].sort((a, b) => a.difficulty - b.difficulty).slice(0, 1);
  return distinct([...easiest, ...questions]);
}

/** Up to `count` questions, never two of one group, each the best left by the order of preference. */
export function chooseQuestions(pool: Question[], history: AreaHistory, count: number, dice: Dice) {
  const staleness = groupStaleness(history);
  const lastSeen = new Map(history.seen.map(({ questionId, ordinal }) => [questionId, ordinal]));
  const level = levelFrom(history.answers);
  const excessById = computeExcessById(pool);
  const getExcess = ({ id }: Question) => excessById.get(id)!;
  const unseenExcesses = pool.filter(({ id }) => !lastSeen.has(id)).map(getExcess);
  const target = level === null ? null : computeTargetExcess(level, pool, unseenExcesses, count);
  const getDeviation = (question: Question) => (target === null ? 0 : getExcess(question) - target);

  const chosen: Question[] = [];
  let candidates = dice.shuffle(pool);
  while (chosen.length < count && candidates.length > 0) {
    // Each pick also corrects the earlier picks' total deviation from the target.
    const idealDeviation =
      TARGET_VARIATION[chosen.length % TARGET_VARIATION.length]! - sumOf(chosen, getDeviation);
    const chosenBySkill = groupBy(chosen, ({ skill }) => skill);
    const { question: best } = candidates
      .map((question) => ({
        question,
        rank: [
          staleness.get(question.similarGroup) ?? 0,
          Number(lastSeen.has(question.id)),
          chosenBySkill.get(question.skill)?.length ?? 0,
          Math.abs(getDeviation(question) - idealDeviation),
          lastSeen.get(question.id) ?? 0,
        ],
      }))
      .reduce((leader, other) => (isBefore(other.rank, leader.rank) ? other : leader));
    chosen.push(best);
    candidates = candidates.filter(({ similarGroup }) => similarGroup !== best.similarGroup);
  }
  return warmUpFirst(chosen);
}

/** How many of a pool's groups the previous practice did not show. */
export function freshGroupCount(pool: Question[], { recent, seen }: AreaHistory): number {
  const previous = recent.find(({ type }) => type !== 'rehearsal');
  const used = new Set(
    seen.filter(({ ordinal }) => ordinal === previous?.ordinal).map((row) => row.similarGroup)
  );
  return distinct(pool.map(({ similarGroup }) => similarGroup)).filter((group) => !used.has(group))
    .length;
}
