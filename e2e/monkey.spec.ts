import { groupBy, inChunks, upTo } from '../src/services/collections';
import { Monkey } from './monkey/Monkey';
import { test } from './support/clock';
import { expect } from './support/test';

const STEP_COUNT = Number(process.env.MONKEY_STEPS ?? 200);
const SEED = process.env.MONKEY_SEED ?? 'ponderoo';

/** A very long test slows Playwright's worker down, so a long run is split into several. */
const MAX_STEPS_PER_TEST = 1000;

function formatCounts(log: Monkey['log'], field: 'route' | 'action') {
  const groups = [...groupBy(log, (entry) => entry[field])];
  return groups.map(([name, entries]) => `${name} ${entries.length}`).join(', ');
}

const stepCounts = inChunks(upTo(STEP_COUNT), MAX_STEPS_PER_TEST).map(({ length }) => length);

for (const [index, stepCount] of stepCounts.entries()) {
  test(`run ${index + 1}: ${stepCount} random steps cause no crash, dead end or console error`, async ({
    family,
    errors,
  }) => {
    test.setTimeout(120_000 + stepCount * 1000);
    const monkey = new Monkey(family, `${SEED} ${index}`);
    await family.open('voice=recording&samples=family');

    try {
      while (monkey.log.length < stepCount && errors.length === 0) await monkey.runStep();
      expect(errors).toEqual([]);
      await monkey.exitToProfilePicker();
    } catch (error) {
      console.log(`MONKEY_SEED=${SEED} failed at step ${monkey.log.length}. Last steps:`);
      console.table(monkey.log.slice(-20));
      throw error;
    } finally {
      console.log(`Steps by screen: ${formatCounts(monkey.log, 'route')}`);
      console.log(`Steps by action: ${formatCounts(monkey.log, 'action')}`);
    }
  });
}
