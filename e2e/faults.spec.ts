import type { FaultName } from '../dev/faults';
import { test, type ClockedFamily } from './support/clock';
import { expect } from './support/test';

const NOT_SAVED = 'That was not saved';

const createOptions = (fault: FaultName = 'none') => `voice=recording&fault=${fault}`;

const setFault = ({ page }: ClockedFamily, fault: FaultName) =>
  page.evaluate(`faults.active = '${fault}'`);

const locateSelectedOption = (family: ClockedFamily) =>
  family.part('pager').getByRole('radio', { checked: true });

/** Returns to Home, whose read waits for every write that is already queued. */
async function saveForLater(family: ClockedFamily) {
  await family.tap('Leave session');
  await family.tap('Save for later');
  await family.card('Continue session').waitFor();
}

async function restartAndContinue(family: ClockedFamily) {
  await family.page.waitForFunction('!faults.inTransaction');
  await family.restartAs('Ana');
  await family.tap('Continue session');
}

test('a rehearsal survives a restart after each kind of write', async ({ family }) => {
  await family.startAs('Ana', '2', createOptions());
  await family.startRehearsal('all', 'A');

  await family.answer(true);
  await restartAndContinue(family);
  await expect(family.button('Question 1, answered')).toBeVisible();

  await family.tap('Next');
  await family.tap(family.page.getByRole('checkbox', { name: 'Mark' }));
  await restartAndContinue(family);
  await expect(family.part('progress')).toHaveText('2 / 40');
  await expect(family.button('Question 2, unanswered, marked')).toBeVisible();

  await family.finishBattery();
  await restartAndContinue(family);
  await expect(family.text('Up next: Nonverbal')).toBeVisible();

  for (let battery = 2; battery <= 3; battery++) {
    await family.tap('Continue');
    await family.finishBattery();
  }
  await expect(family.part('score')).toHaveText('1 / 120');
  await family.restartAs('Ana');
  await expect(family.card('Retry Mistakes')).toContainText('119');
});

test.describe('on a full disk', () => {
  test.beforeEach(({ family }) => family.startAs('Ana', '2', createOptions()));

  test('an answer is undone by Not now, and stored by Try again', async ({ family }) => {
    await family.startPractice('verbal');
    await setFault(family, 'diskFull');

    await family.answer(false);
    await expect(family.text(NOT_SAVED)).toBeVisible();
    await family.tap('Not now');
    await expect(family.button('Hint')).toBeVisible();
    await expect(locateSelectedOption(family)).toHaveCount(0);

    await family.answer(true);
    await expect(family.text(NOT_SAVED)).toBeVisible();
    await setFault(family, 'none');
    await family.tap('Try again');
    await restartAndContinue(family);
    await expect(locateSelectedOption(family)).toHaveAccessibleName(/correct answer/);
  });

  test('Results appear only after Finish is stored', async ({ family }) => {
    await family.pauseClock();
    await family.startRehearsal('verbal', 'A');
    await setFault(family, 'diskFull');

    await family.finishBattery();
    await expect(family.text(NOT_SAVED)).toBeVisible();
    await expect(family.part('score')).toHaveCount(0);

    await setFault(family, 'none');
    await family.tap('Try again');
    await expect(family.part('score')).toHaveText('0 / 40');
  });
});

test('a first launch that is killed during its migration recovers', async ({ family, page }) => {
  await family.open(createOptions('commitHangs'));
  await page.waitForFunction('window.faults?.commitSuspended');

  await family.startAs('Ana', '2');

  await expect(family.text('Hi, Ana!')).toBeVisible();
});

test('a damaged database is replaced only after the Parent Check', async ({ family, page }) => {
  await family.startAs('Ana', '2', createOptions());
  await page.evaluate('faults.corruptDatabase()');
  await page.reload();
  await family.tap('Retry');
  await expect(family.text('Saved progress is damaged')).toBeVisible();

  await family.tap('Start afresh');
  await family.keyIn(1);
  await expect(family.text('That was not it.')).toBeVisible();
  await family.passParentCheck();
  await expect(family.text('The damaged file stays on this device.')).toBeVisible();
  await family.tap(page.getByRole('dialog').getByRole('button', { name: 'Start afresh' }));

  await expect(family.text('Welcome to Ponderoo!')).toBeVisible();
});

test('each start-up fault has its own message, and Retry loses nothing', async ({
  family,
  page,
}) => {
  await family.startAs('Ana', '2');
  await family.startPractice('verbal');
  await family.answer(true);
  await saveForLater(family);

  await family.open(`${createOptions('openFails')}&bank=broken`);
  await expect(family.text('Saved progress could not be opened')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Retry']);

  await setFault(family, 'newerFormat');
  await family.tap('Retry');
  await expect(family.text('Ponderoo needs an update')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Retry']);

  await setFault(family, 'none');
  await family.tap('Retry');
  await expect(family.text('The questions could not be loaded')).toBeVisible();

  await page.evaluate('ponderoo.bankBroken = false');
  await family.tap('Retry');
  await family.tap('Ana');
  await expect(family.card('Continue session')).toContainText('1 of 10');
});

test('Listen reports a voice list that never arrives', async ({ family }) => {
  await family.startAs('Ana', '2', createOptions('voiceListHangs'));
  await family.startPractice('verbal');

  await family.tap('Listen');
  await expect(family.text('Voice not available on this device')).toBeVisible();
  await family.tap('OK');

  await family.answer(true);
  await expect(family.button('Next')).toBeVisible();
});

test('after a render error, Retry leads back to the saved session', async ({ family, errors }) => {
  await family.startAs('Ana', '2', createOptions());
  await family.startPractice('verbal');
  await family.answer(true);
  await saveForLater(family);

  await setFault(family, 'renderError');
  await family.tap('Continue session');
  await expect(family.text('Something went wrong')).toBeVisible();
  // React logs the error that the boundary caught.
  expect(errors.splice(0)).toEqual([expect.stringContaining('Injected render error')]);

  await setFault(family, 'none');
  for (const label of ['Retry', 'Ana', 'Continue session']) await family.tap(label);
  await expect(locateSelectedOption(family)).toHaveAccessibleName(/correct answer/);
});
