import { test, type ClockedFamily } from '../support/clock';
import { expect } from '../support/test';

const PIN = '0427';
const WRONG_PIN = '1111';

const expectParentArea = (family: ClockedFamily) => expect(family.card('Profiles')).toBeVisible();

/** Call on the Profile Picker. Stays on the Parent PIN screen. */
async function setPin(family: ClockedFamily) {
  await family.openParentArea('Parent PIN');
  await family.tap('Set a PIN');
  await family.keyIn(PIN);
  await family.keyIn(PIN);
  await family.text('The PIN is on').waitFor();
}

async function openPinStep(family: ClockedFamily) {
  await family.openParentArea();
  await expect(family.text('Now enter the parent PIN.')).toBeVisible();
}

async function setPinAndOpenPinStep(family: ClockedFamily) {
  await setPin(family);
  await family.back(2);
  await openPinStep(family);
}

async function requestReset(family: ClockedFamily) {
  await family.tap('Forgot PIN');
  await family.tap('Start the wait');
  await expect(family.text('cleared in 24 h')).toBeVisible();
}

test.describe('parent PIN', () => {
  test.beforeEach(({ family }) => family.open());

  test('three wrong PINs lock the check for 30 s, even across visits', async ({ family }) => {
    await setPinAndOpenPinStep(family);
    await family.keyIn(WRONG_PIN);
    await family.keyIn(WRONG_PIN);
    await family.back();
    await openPinStep(family);
    await family.keyIn(WRONG_PIN);
    await expect(family.text('Too many tries')).toBeVisible();
    await expect(family.button('1')).toBeDisabled();

    await family.advanceClock(30_000);
    await family.keyIn(PIN);
    await expectParentArea(family);
  });

  test('Forgot PIN clears the PIN after a day, and keeps the learners', async ({ family }) => {
    await family.addLearner('Ana', '4');
    await setPinAndOpenPinStep(family);
    await requestReset(family);
    await family.advanceClock('24:00:00');
    await family.passParentCheck();
    await family.tap('Profiles');
    await expect(family.card('Ana')).toBeVisible();
  });

  test('the correct PIN cancels a pending reset', async ({ family }) => {
    await setPinAndOpenPinStep(family);
    await requestReset(family);
    await family.keyIn(PIN);
    await expectParentArea(family);

    await family.advanceClock('25:00:00');
    await family.page.reload();
    await openPinStep(family);
    await expect(family.button('Forgot PIN')).toBeVisible();
  });

  test('a mismatched confirmation sets no PIN', async ({ family }) => {
    await family.openParentArea('Parent PIN');
    await family.tap('Set a PIN');
    await family.keyIn(PIN);
    await family.keyIn(WRONG_PIN);
    await expect(family.text('Those did not match.')).toBeVisible();
    await family.tap('Cancel');
    await expect(family.text('The PIN is off')).toBeVisible();
  });

  test('after the PIN is removed, the multiplication is enough', async ({ family }) => {
    await setPin(family);
    await family.tap('Remove PIN');
    await family.tap('Remove');
    await family.back(2);
    await family.openParentArea();
    await expectParentArea(family);
  });
});
