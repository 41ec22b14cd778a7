import { dailyPool } from '@/services/bank/shelves';
import { groupBy } from '@/services/collections';
import { diceFor } from '@/services/random';
import { chooseQuestions } from '@/services/selection/choose';
import { shippedBank } from '../support/shippedBank';

const [template] = dailyPool(shippedBank, '2', 'verbal');
const SEEDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];

/** By default each question is alone in its group, and all share one skill and difficulty. */
const createQuestion = (id, overrides = {}) => ({
  ...template,
  id,
  similarGroup: id,
  difficulty: 3,
  ...overrides,
});

const createSeenRow = (questionId, ordinal, similarGroup = questionId) => ({
  questionId,
  similarGroup,
  ordinal,
});

/** Asserts the same selection for every seed, so that no result is due to the shuffle. */
function expectSelection(pool, history, expectedIds, count = expectedIds.length) {
  for (const seed of SEEDS) {
    const fullHistory = { recent: [], seen: [], answers: [], ...history };
    const selected = chooseQuestions(pool, fullHistory, count, diceFor(seed));
    expect(selected.map(({ id }) => id).sort()).toEqual(expectedIds);
  }
}

describe('order of preference', () => {
  test('returns fewer questions rather than two from one similarGroup', () => {
    const pool = dailyPool(shippedBank, '2', 'verbal');
    const history = { recent: [], seen: [], answers: [] };
    const selected = chooseQuestions(pool, history, pool.length, diceFor('seed'));
    const allGroups = [...groupBy(pool, ({ similarGroup }) => similarGroup).keys()];
    expect(selected.map(({ similarGroup }) => similarGroup).sort()).toEqual(allGroups.sort());
  });

  test('prefers a seen question of an old group to an unseen question of a recent group', () => {
    const pool = [createQuestion('seen'), createQuestion('unseen', { similarGroup: 'recent' })];
    const history = {
      recent: [{ ordinal: 9, type: 'practice' }],
      seen: [createSeenRow('seen', 1), createSeenRow('other', 9, 'recent')],
    };
    expectSelection(pool, history, ['seen']);
  });

  test('prefers unseen questions to a spread of skills', () => {
    const pool = [
      createQuestion('unseen1'),
      createQuestion('unseen2'),
      createQuestion('seen', { skill: 'other' }),
    ];
    expectSelection(pool, { seen: [createSeenRow('seen', 1)] }, ['unseen1', 'unseen2']);
  });

  test('prefers a spread of skills to difficulty', () => {
    const pool = [
      createQuestion('easy1', { difficulty: 1 }),
      createQuestion('easy2', { difficulty: 1 }),
      createQuestion('hard', { difficulty: 5, skill: 'other' }),
    ];
    const history = {
      seen: [createSeenRow('easy1', 1), createSeenRow('easy2', 2), createSeenRow('hard', 3)],
      answers: Array(10).fill({ difficulty: 1, correct: false }),
    };
    expectSelection(pool, history, ['easy1', 'hard']);
  });

  test("prefers the learner's difficulty to the least recently seen question", () => {
    const pool = [
      createQuestion('easy', { difficulty: 1 }),
      createQuestion('hard', { difficulty: 5 }),
    ];
    const history = {
      seen: [createSeenRow('hard', 1), createSeenRow('easy', 2)],
      answers: Array(10).fill({ difficulty: 3, correct: false }),
    };
    expectSelection(pool, history, ['easy']);
  });

  test('reuses the least recently seen question when all else is equal', () => {
    const pool = [createQuestion('newer'), createQuestion('older')];
    const history = { seen: [createSeenRow('older', 1), createSeenRow('newer', 2)] };
    expectSelection(pool, history, ['older']);
  });
});

describe('when every group is recent', () => {
  const pool = ['first', 'second', 'third'].map((id) => createQuestion(id));
  const recent = [
    { ordinal: 3, type: 'rehearsal' },
    { ordinal: 2, type: 'practice' },
    { ordinal: 1, type: 'practice' },
  ];
  const seen = [createSeenRow('first', 1), createSeenRow('second', 2), createSeenRow('third', 3)];

  test("reuses a rehearsal's groups first", () => {
    expectSelection(pool, { recent, seen }, ['third']);
  });

  test("then reuses the oldest session's groups", () => {
    expectSelection(pool, { recent, seen }, ['first', 'third']);
  });

  test('attributes a group to the latest session that showed it', () => {
    const seenTwice = [...seen, createSeenRow('formQuestion', 3, 'second')];
    expectSelection(pool, { recent, seen: seenTwice }, ['second', 'third']);
  });
});
