import * as fc from 'fast-check';
import { AREAS, FORMS } from '@/services/bank/vocabulary';
import { createHouseholdBytes, flushWrites, LEARNERS } from './harness';
import { GRADES, RandomRun } from './randomRun';

const RUN_COUNT = 1000;
const SEED = 20270310;

const learnerIndex = fc.nat(LEARNERS.length - 1);
const optionIndex = fc.nat(4);
const request = fc.oneof(
  fc.constantFrom(...AREAS).map((area) => ({ type: 'practice', area })),
  fc.constant({ type: 'quick' }),
  fc.constant({ type: 'retry' }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('rehearsal'),
      areas: fc.constantFrom(AREAS, ...AREAS.map((area) => [area])),
      form: fc.constantFrom(...FORMS),
      timed: fc.constantFrom(true, true, false),
    }),
  }
);

/** `method` names the `RandomRun` method, which receives the generated `parameters`. */
const defineCommand = (weight, method, parameters = {}) => ({
  weight,
  arbitrary: fc.record({ method: fc.constant(method), awaitsWrite: fc.boolean(), ...parameters }),
});

const definePlayerCommand = (weight, method, parameters) =>
  defineCommand(weight, method, { ...parameters, needsSession: fc.constant(true) });

const beginSession = defineCommand(2, 'beginSession', { learnerIndex, request });

const command = fc.oneof(
  definePlayerCommand(6, 'answerItem', { optionIndex }),
  definePlayerCommand(4, 'answerItems', {
    optionIndexes: fc.array(optionIndex, { minLength: 8, maxLength: 14 }),
  }),
  definePlayerCommand(4, 'skipItems', { offset: fc.constantFrom(1, 1, -1, 5, 39, 40, -40) }),
  definePlayerCommand(2, 'markItem', { marked: fc.boolean() }),
  definePlayerCommand(5, 'finishBattery', { repeated: fc.boolean() }),
  definePlayerCommand(3, 'endBreak'),
  definePlayerCommand(1, 'quitSession'),
  defineCommand(5, 'advanceClock', { seconds: fc.constantFrom(1, 2, 5, 600, 1799, 2100) }),
  defineCommand(2, 'setForeground', { active: fc.boolean() }),
  defineCommand(4, 'resumeSession', { learnerIndex }),
  defineCommand(1, 'restartApp'),
  defineCommand(1, 'changeGrade', { learnerIndex, grade: fc.constantFrom(...GRADES) }),
  beginSession
);

const commandList = fc
  .tuple(beginSession.arbitrary, fc.array(command, { maxLength: 40, size: 'max' }))
  .map(([first, rest]) => [first, ...rest]);

test('after 1,000 random runs, storage and Reports match the reference model', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'Date'] });
  const householdBytes = await createHouseholdBytes();
  const outcomes = new Set();

  const property = fc.asyncProperty(commandList, async (commands) => {
    const run = new RandomRun(householdBytes);
    await run.launchApp();
    for (const { method, needsSession, awaitsWrite, ...parameters } of commands) {
      if (needsSession && !run.current) continue;
      await run[method](parameters);
      // Without the flush, the next command races this one's write.
      if (!awaitsWrite) continue;
      await flushWrites();
      run.assertTimeIsSaved();
    }
    await run.restartApp();

    run.assertSessionsMatchModel();
    for (const learner of LEARNERS) {
      await run.assertReportsMatchRecount(learner);
      await run.assertMistakesMatchRecount(learner);
    }
    for (const { type, batteryIndex, status } of run.sessions) {
      outcomes.add(`${type} ${status} in battery ${batteryIndex + 1}`);
    }
    run.device.database.shutDown();
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  // Guards against generators that never get far enough to test anything.
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'practice completed in battery 1',
      'quick completed in battery 1',
      'retry completed in battery 1',
      'rehearsal onBreak in battery 2',
      'rehearsal abandoned in battery 2',
      'rehearsal completed in battery 3',
    ])
  );
}, 300_000);
