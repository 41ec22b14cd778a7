import { dailyPool } from '@/services/bank/shelves';
import { AREAS, GRADES } from '@/services/bank/vocabulary';
import { shippedBank } from '../support/shippedBank';
import { getInitialShift, getMaxWindowShift, LEARNER_MODELS, simulateRuns } from './simulation';

const getGroups = (questions) => new Set(questions.map(({ similarGroup }) => similarGroup));

function findRuleViolations(pool, run) {
  return run.flatMap((session, index) => {
    const seen = new Set(run.slice(0, index).flat());
    const recentGroups = getGroups(run.slice(Math.max(0, index - 3), index).flat());
    const groups = getGroups(session);
    const hasEligibleUnseen = pool.some(
      (question) =>
        !seen.has(question) &&
        !recentGroups.has(question.similarGroup) &&
        !groups.has(question.similarGroup)
    );
    return [
      groups.size < session.length && 'duplicate group',
      [...groups].some((group) => recentGroups.has(group)) && 'recent group',
      hasEligibleUnseen && session.some((question) => seen.has(question)) && 'seen before unseen',
    ].filter(Boolean);
  });
}

describe.each(GRADES.flatMap((grade) => AREAS.map((area) => [grade, area])))(
  'adaptive difficulty in grade %s %s',
  (grade, area) => {
    const pool = dailyPool(shippedBank, grade, area);
    let baselineRuns, strugglingRuns, strongRuns;

    beforeAll(() => {
      baselineRuns = simulateRuns(pool, null);
      strugglingRuns = simulateRuns(pool, LEARNER_MODELS.struggling);
      strongRuns = simulateRuns(pool, LEARNER_MODELS.strong);
    });

    test('a struggling learner gets easier questions over ten sessions', () => {
      expect(getInitialShift(strugglingRuns, baselineRuns)).toBeLessThan(-0.05);
    });

    test('a strong learner gets harder questions over ten sessions', () => {
      expect(getInitialShift(strongRuns, baselineRuns)).toBeGreaterThan(0.05);
    });

    test('no four consecutive sessions exceed the baseline by more than half a level', () => {
      expect(getMaxWindowShift(strugglingRuns, baselineRuns)).toBeLessThanOrEqual(0.5);
    });

    test('no selection rule is violated', () => {
      const runs = [...strugglingRuns, ...strongRuns];
      expect(runs.flatMap((run) => findRuleViolations(pool, run))).toEqual([]);
    });
  }
);
