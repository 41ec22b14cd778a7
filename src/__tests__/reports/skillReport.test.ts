import { formQuestions } from '@/services/bank/shelves';
import { distinct } from '@/services/collections';
import { readSkillReport } from '@/services/reports/skillReport';
import { wordHabit, wordSentence } from '@/services/wording';
import { shippedBank } from '../support/shippedBank';
import { buildRehearsal, createFixture } from './fixture';

const AREA = 'quantitative';

const getSlipKey = (option) => option.slip?.split('|')[0];
const listSlipKeys = ({ options }) => distinct(options.map(getSlipKey).filter(Boolean));

const targetQuestion = formQuestions(shippedBank, '2', AREA, 'A').find(
  (question) => listSlipKeys(question).length >= 2
);
const [firstSlip, secondSlip] = listSlipKeys(targetQuestion).sort();

/** Completes one rehearsal for each of `slipKeys`, in which that slip is the only answer. */
async function readRecurringSlipAfter(slipKeys) {
  const { database, learner, runSession } = await createFixture();
  for (const slipKey of slipKeys) {
    const option = targetQuestion.options.find((candidate) => getSlipKey(candidate) === slipKey);
    await runSession(buildRehearsal('A', [AREA]), {
      pickOption: ({ id }) => (id === targetQuestion.id ? option.id : null),
    });
  }
  const query = { learnerId: learner.id, grade: '2', area: AREA, skill: targetQuestion.skill };
  return (await database.read((sql) => readSkillReport(sql, query))).recurringSlip;
}

test('two different slips are not a recurrence', async () => {
  expect(await readRecurringSlipAfter([firstSlip, secondSlip])).toBeNull();
});

test('a slip is reported from its second occurrence', async () => {
  expect(await readRecurringSlipAfter([firstSlip, firstSlip])).toEqual({
    slip: firstSlip,
    occurrences: 2,
  });
});

test('the most frequent slip is reported', async () => {
  const slipKeys = [firstSlip, secondSlip, secondSlip, secondSlip, firstSlip];
  expect(await readRecurringSlipAfter(slipKeys)).toEqual({ slip: secondSlip, occurrences: 3 });
});

describe('in Verbal', () => {
  const form = formQuestions(shippedBank, '2', 'verbal', 'A');
  const findSibling = ({ skill, similarGroup }) =>
    form.find((other) => other.skill === skill && other.similarGroup !== similarGroup);
  const question = form.find(findSibling);

  /** Completes one rehearsal for each of `missedQuestions`, each with a different wrong option. */
  async function readRecurringSlipAfterMissing(missedQuestions) {
    const { database, learner, runSession } = await createFixture();
    for (const [index, missed] of missedQuestions.entries()) {
      const wrongOption = missed.options.filter(({ slip }) => slip)[index];
      await runSession(buildRehearsal('A', ['verbal']), {
        pickOption: ({ id }) => (id === missed.id ? wrongOption.id : null),
      });
    }
    const query = { learnerId: learner.id, grade: '2', area: 'verbal', skill: question.skill };
    return (await database.read((sql) => readSkillReport(sql, query))).recurringSlip;
  }

  test('misses of two different concepts are not a recurrence', async () => {
    expect(await readRecurringSlipAfterMissing([question, findSibling(question)])).toBeNull();
  });

  test('a concept that is missed twice is named', async () => {
    const { slip } = await readRecurringSlipAfterMissing([question, question]);
    const conceptSentence = wordSentence('verbal', question.steps[1].say, 'en');
    expect(wordHabit('verbal', slip, 'en')).toContain(conceptSentence);
  });
});
