import { formQuestions } from '@/services/bank/shelves';
import { distinct } from '@/services/collections';
import { readSkillReport } from '@/services/reports/skillReport';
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
