import { sumOf, upTo } from '@/services/collections';
import { diceFor } from '@/services/random';
import { chooseQuestions, RECENT_SESSIONS } from '@/services/selection/choose';
import { ANSWERS_FOR_LEVEL } from '@/services/selection/level';

const RUN_COUNT = 6;
const SESSION_COUNT = 30;
const SESSION_LENGTH = 10;
const WINDOW_LENGTH = 4;

/** Each maps a difficulty to a percentage of correct answers. */
export const LEARNER_MODELS = {
  struggling: (difficulty) => 80 - 10 * difficulty,
  strong: (difficulty) => 103 - 4 * difficulty,
};

function simulateRun(pool, seed, learnerModel) {
  const random = diceFor(`simulation ${seed}`);
  const seenById = new Map();
  let recent = [];
  let answers = [];
  return upTo(SESSION_COUNT).map((index) => {
    const ordinal = index + 1;
    const history = { recent, answers, seen: [...seenById.values()] };
    const session = chooseQuestions(pool, history, SESSION_LENGTH, random);
    for (const { id, similarGroup, difficulty } of session) {
      seenById.set(id, { questionId: id, similarGroup, ordinal });
      if (!learnerModel) continue;
      const correct = random.between(1, 100) <= learnerModel(difficulty);
      answers = [{ difficulty, correct }, ...answers].slice(0, ANSWERS_FOR_LEVEL);
    }
    recent = [{ ordinal, type: 'practice' }, ...recent].slice(0, RECENT_SESSIONS);
    return session;
  });
}

/** With a null `learnerModel` no answer is recorded, so selection ignores difficulty. */
export const simulateRuns = (pool, learnerModel) =>
  upTo(RUN_COUNT).map((seed) => simulateRun(pool, seed, learnerModel));

function getMeanDifficulty(runs, startIndex, sessionCount) {
  const questions = runs.flatMap((run) => run.slice(startIndex, startIndex + sessionCount).flat());
  return sumOf(questions, ({ difficulty }) => difficulty) / questions.length;
}

/** The change in mean difficulty over the first ten sessions. */
export const getInitialShift = (runs, baselineRuns) =>
  getMeanDifficulty(runs, 0, 10) - getMeanDifficulty(baselineRuns, 0, 10);

/** The largest rise in mean difficulty over any four consecutive sessions of any one run. */
export function getMaxWindowShift(runs, baselineRuns) {
  const shifts = upTo(SESSION_COUNT - WINDOW_LENGTH + 1).flatMap((startIndex) => {
    const baseline = getMeanDifficulty(baselineRuns, startIndex, WINDOW_LENGTH);
    return runs.map((run) => getMeanDifficulty([run], startIndex, WINDOW_LENGTH) - baseline);
  });
  return Math.max(...shifts);
}
