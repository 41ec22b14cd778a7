import { skillWording } from '../../src/services/wording';
import { test, type ClockedFamily } from '../support/clock';
import { expect } from '../support/test';

const SUGGESTION = 'Today’s pick';

/** Call on Home. Sets a test date in April 2027, the month after the clock's, and stays on Plan. */
async function setAprilTestDate(family: ClockedFamily, day: number) {
  await family.openParentArea('Plan to test day');
  await family.tap('Next month');
  await family.tap(family.radio(new RegExp(`April ${day}, 2027`)));
  await family.button('Change date').waitFor();
}

async function setSystemDate(family: ClockedFamily, isoDate: string) {
  await family.page.clock.setSystemTime(`${isoDate}T15:00:00Z`);
  await family.advanceClock(1000);
}

/** Opens a sample learner's Home on the first day after their last sample session. */
async function openSampleHome(family: ClockedFamily, name: string) {
  await family.open('voice=recording&samples=family');
  await family.tap(name);
  await setSystemDate(family, '2027-03-11');
}

test.describe('plan', () => {
  test('the suggestion on Home follows the date, without a countdown', async ({ family }) => {
    await family.startAs('Ana', '2');
    await setAprilTestDate(family, 21);
    await family.restartAs('Ana');

    await test.step('six weeks before', async () => {
      await expect(family.card(SUGGESTION)).toHaveText(`${SUGGESTION}Quick Mix`);
      await expect(family.card('Retry Mistakes')).toBeInViewport({ ratio: 1 });
      await expect(family.text(/April|42/)).toHaveCount(0);
    });
    await test.step('the day before', async () => {
      await setSystemDate(family, '2027-04-20');
      await expect(family.text('Rest day')).toBeVisible();
    });
    await test.step('test day', async () => {
      await setSystemDate(family, '2027-04-21');
      await expect(family.text('Have a great day!')).toBeVisible();
    });
    await test.step('the day after', async () => {
      await setSystemDate(family, '2027-04-22');
      await expect(family.text('Have a great day!').or(family.card(SUGGESTION))).toHaveCount(0);
      await family.openParentArea('Plan to test day');
      await expect(family.text('The test date has passed')).toBeVisible();
    });
  });

  test('a parent changes and removes the test date', async ({ family }) => {
    await family.startAs('Ana', '2');
    await setAprilTestDate(family, 21);
    await expect(family.text('The test is in 42 days')).toBeVisible();

    await family.tap('Change date');
    await family.tap('Previous month');
    await expect(family.radio('Tuesday, March 9, 2027')).toBeDisabled();
    await family.tap(family.radio('Thursday, March 11, 2027'));
    await expect(family.part('plan-day')).toContainText(['Rest', 'Test day']);

    await family.tap('Remove date');
    await expect(family.text('When is the test?')).toBeVisible();
  });

  test('completing the suggested next step marks the day as done', async ({ family }) => {
    await openSampleHome(family, 'Sofía');
    await setAprilTestDate(family, 20);
    const plannedText = await family.part('plan-day').first().innerText();
    await family.back(2);

    await family.tap(SUGGESTION);
    await family.reachPlayer();
    for (const { area, skill } of await family.playToResults()) {
      expect(plannedText).toContain(`Next step · ${skillWording(area, skill).name.en}`);
    }
    await family.tap('Done');
    await expect(family.text('All done for today')).toBeVisible();
  });

  test('a suggested rehearsal starts the first battery that is not taken', async ({ family }) => {
    await openSampleHome(family, 'Leo');
    await setAprilTestDate(family, 22);
    await expect(family.part('plan-rehearsal')).toContainText([
      'TakenForm A · Verbal',
      'Thursday, Mar 11Form A · Nonverbal',
    ]);
    await family.back(2);

    await family.tap(SUGGESTION);
    await family.tap('Start');
    await family.reachPlayer();
    expect(await family.question()).toMatchObject({ grade: 'K', area: 'nonverbal', pool: 'formA' });
  });
});
