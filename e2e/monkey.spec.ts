import { groupBy } from '../src/services/collections';
import { Monkey } from './monkey/Monkey';
import { test } from './support/clock';
import { expect } from './support/test';

const STEP_COUNT = Number(process.env.MONKEY_STEPS ?? 200);
const SEED = process.env.MONKEY_SEED ?? 'ponderoo';

function formatCounts(log: Monkey['log'], field: 'route' | 'action') {
  const groups = [...groupBy(log, (entry) => entry[field])];
  return groups.map(([name, entries]) => `${name} ${entries.length}`).join(', ');
}

test(`${STEP_COUNT} random steps cause no crash, dead end or console error`, async ({
  family,
  errors,
}) => {
  test.setTimeout(120_000 + STEP_COUNT * 1000);
  const monkey = new Monkey(family, SEED);
  await family.open('voice=recording&samples=family');

  try {
    while (monkey.log.length < STEP_COUNT && errors.length === 0) await monkey.runStep();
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
