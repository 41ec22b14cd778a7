import { AREAS, type Area } from '../../src/services/bank/vocabulary';
import { test } from '../support/clock';
import type { Family } from '../support/family';
import { countItems, type ItemRow, type SessionRow } from '../support/recount';
import { openSampleSection, selectSampleLearner } from '../support/samples';
import { expect } from '../support/test';

const formatTime = ({ secondsUsed }: SessionRow) =>
  `${Math.trunc(secondsUsed / 60)}:${`${secondsUsed % 60}`.padStart(2, '0')}`;

function formatCell(items: ItemRow[]) {
  const { attempted, percent, ratio, blank } = countItems(items);
  const accuracy = attempted > 0 ? `${percent}${ratio}` : 'no answers';
  return blank > 0 ? `${accuracy}${blank} left blank` : accuracy;
}

async function expectSummary(family: Family, session: SessionRow, timeLimit: string) {
  const { correct, blank } = countItems(session.items);
  await expect(family.part('statistic')).toHaveText([
    `Correct${correct}of ${session.items.length}`,
    `Left blank${blank}of ${session.items.length}`,
    `Time used${formatTime(session)}${timeLimit}`,
  ]);
}

async function expectFormColumn(family: Family, session: SessionRow, area: Area) {
  const battery = session.items
    .filter((item) => item.area === area)
    .sort((a, b) => a.difficulty - b.difficulty || a.itemOrder - b.itemOrder);
  const segments = [battery, battery.slice(0, 13), battery.slice(13, 27), battery.slice(27)];
  const timeScope = session.items.length > battery.length ? 'for all three areas' : '';
  const cells = family.part(`comparison-${area}`).getByTestId(`form-${session.form}-cell`);
  await expect(cells).toHaveText([...segments.map(formatCell), formatTime(session) + timeScope]);
}

const openLatestRehearsal = (family: Family) =>
  family.tap(family.button(/^Rehearsal detail/).first());

test('every figure of a rehearsal detail equals a recount', async ({ family }) => {
  await openSampleSection(family, 'Session History');

  await test.step('Form A is beside Form B', async () => {
    const sessions = await selectSampleLearner(family, 'Sofía');
    const formA = sessions.find(({ form }) => form === 'A')!;
    const formB = sessions.find(({ form }) => form === 'B')!;
    await openLatestRehearsal(family);

    await expectSummary(family, formB, 'of 90 min');
    for (const area of AREAS) {
      await expectFormColumn(family, formA, area);
      await expectFormColumn(family, formB, area);
    }
  });

  await test.step('a form that has not been taken has no figures', async () => {
    await family.back();
    const formA = (await selectSampleLearner(family, 'Leo')).find(({ form }) => form === 'A')!;
    await openLatestRehearsal(family);

    await expectSummary(family, formA, 'no timer');
    await expectFormColumn(family, formA, 'verbal');
    await expect(family.part('form-heading').last()).toHaveText('Form BNot taken yet');
    await expect(family.part('form-B-cell')).toHaveCount(0);
  });
});
