import type { Locator } from '@playwright/test';
import { type ClockedFamily, test } from './support/clock';
import { measureQuestionBoxes } from './support/layout';
import { expect } from './support/test';

const DOUBLE_TAP_INTERVAL_MS = 150;

/** Requires a paused clock. The second tap hits the same point after `nextView` has appeared. */
async function doubleTap(family: ClockedFamily, control: Locator, nextView: Locator) {
  const { x, y, width, height } = (await control.boundingBox())!;
  await family.tap(control);
  await nextView.waitFor();
  await family.advanceClock(DOUBLE_TAP_INTERVAL_MS);
  await family.page.mouse.click(x + width / 2, y + height / 2);
}

async function areOptionsBeside(family: ClockedFamily, partName: 'stem' | 'prompt') {
  const boxes = await measureQuestionBoxes(family);
  const { right } = boxes.find(({ name }) => name === partName)!;
  return boxes.filter(({ name }) => name.startsWith('option-')).every(({ left }) => left >= right);
}

// `fault=none` injects no fault, but exposes `faults.inTransaction`.
test.beforeEach(({ family }) => family.startInGrade('2', 'voice=recording&fault=none'));

test('practice swipes back to answered pages, never past an unanswered one', async ({ family }) => {
  await family.startPractice('verbal');
  await family.answer(true);
  await family.swipe('left');
  await expect(family.part('progress')).toHaveText('2 / 10');

  await family.swipe('left');
  await expect(family.button('Hint')).toBeVisible();
  await family.swipe('right');
  await expect(family.part('progress')).toHaveText('1 / 10');
  await expect(family.part('verdict')).toHaveText('You got it!');
});

test('a rehearsal swipes freely, and an answer can be changed', async ({ family }) => {
  await family.startRehearsal('verbal', 'A');
  await family.swipe('left');
  await expect(family.part('progress')).toHaveText('2 / 40');
  await family.answer(false);
  await family.swipe('left');
  await expect(family.part('progress')).toHaveText('3 / 40');

  await family.swipe('right');
  await family.answer(true);
  await family.finishBattery();
  await expect(family.part('score')).toHaveText('1 / 40');
});

test('double and held taps neither change a practice answer nor reach the next question', async ({
  family,
  page,
}) => {
  await family.pauseClock();
  await family.startPractice('verbal');
  const { correctOptionId, chosen } = await family.answer(false);
  await family.part(`option-${correctOptionId}`).click({ force: true });
  await expect(family.part(`option-${chosen.id}`)).toBeChecked();

  await doubleTap(family, family.button('Next'), family.text('2 / 10'));
  await expect(family.part('option-a')).toBeInViewport({ ratio: 1 });
  // The clock is paused, so this press starts within the double-tap interval and ends after it.
  await family.part('option-a').hover({ force: true });
  await page.mouse.down();
  await family.settle();
  await page.mouse.up();
  await expect(family.part('progress')).toHaveText('2 / 10');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a double tap on Start, Skip or Finish acts once', async ({ family, page }) => {
  await family.pauseClock();
  await family.tap('Rehearsal');
  await family.tap(family.radio('All three, Form A'));

  await doubleTap(family, family.button('Start'), family.part('progress'));
  await expect(family.part('progress')).toHaveText('1 / 40');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await doubleTap(family, family.button('Skip'), family.text('2 / 40'));
  await expect(family.part('progress')).toHaveText('2 / 40');
  await doubleTap(family, family.button('Finish'), family.text('Finish this part?'));
  await doubleTap(family, family.button('Yes, finish'), family.text('Take a break'));

  await family.restartAs('Ana');
  await family.tap('Continue session');
  await expect(family.text('Up next: Nonverbal')).toBeVisible();
});

test('a double tap on Save adds one learner', async ({ family, page }) => {
  await family.openParentArea('Profiles');
  await family.tap('Add a learner');
  await page.getByRole('textbox').fill('Leo');
  await family.settle();
  await family.button('Save').dblclick();
  await family.card('Leo').waitFor();

  await page.reload();
  await expect(family.card('Leo')).toHaveCount(1);
});

test('a resize changes the layout, and keeps the page and the selection', async ({
  family,
  page,
}) => {
  await family.startRehearsal('nonverbal', 'A');
  await family.tap('Skip');
  const { id, chosen } = await family.answer(true);

  for (const { isSideBySide, ...viewport } of [
    { width: 600, height: 960, isSideBySide: true },
    { width: 960, height: 599, isSideBySide: false },
    { width: 1024, height: 768, isSideBySide: true },
    { width: 640, height: 360, isSideBySide: false },
  ]) {
    await page.setViewportSize(viewport);
    await expect.poll(() => areOptionsBeside(family, 'stem')).toBe(isSideBySide);
    await expect(family.part(`question-${id}`).getByTestId(`option-${chosen.id}`)).toBeChecked();
  }
});

test('a phone in landscape scrolls to the options', async ({ family, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await family.startRehearsal('nonverbal', 'A');
  await expect(family.part('option-d')).not.toBeInViewport({ ratio: 1 });
  await family.part('prompt').hover();
  await page.mouse.wheel(0, 1000);
  await expect(family.part('option-d')).toBeInViewport({ ratio: 1 });
});

test('on a tablet, a question with no stem has its text beside the pictures', async ({
  family,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await family.startPractice('verbal');
  const { stemImage } = await family.answer(true);

  expect(stemImage).toBeNull();
  expect(await areOptionsBeside(family, 'prompt')).toBe(true);
  const lessonBox = (await family.part('lesson').boundingBox())!;
  const optionBox = (await family.part('option-a').boundingBox())!;
  expect(lessonBox.x + lessonBox.width).toBeLessThan(optionBox.x);
});

test('a reload in the second battery restores the question and the time', async ({ family }) => {
  await family.pauseClock();
  await family.startRehearsal('all', 'B');
  await family.finishBattery();
  await family.tap('Continue');
  await family.tap('Question 3, unanswered');
  await family.advanceClock('07:00');
  const { id } = await family.answer(true);
  await family.advanceClock('00:03');
  const secondsBeforeReload = await family.getRemainingSeconds();
  // The clock jump put seven minutes into one write, which must commit before the reload.
  await expect.poll(() => family.page.evaluate('faults.inTransaction')).toBe(false);

  await family.restartAs('Ana');
  await family.pauseClock();
  await family.tap('Continue session');
  await expect(family.part(`question-${id}`)).toBeVisible();
  expect(Math.abs((await family.getRemainingSeconds()) - secondsBeforeReload)).toBeLessThan(5);
});

test('nothing in a running rehearsal distinguishes a right answer from a wrong one', async ({
  family,
  page,
}) => {
  /** What a screen reader gets, and how each tile looks, apart from which option is selected. */
  const captureFeedback = async () => ({
    accessibilityTree: (await page.locator('body').ariaSnapshot()).replace(' [checked]', ''),
    tileStyles: await page.getByRole('radio').evaluateAll((tiles) =>
      tiles
        .map((tile) => {
          const { backgroundColor, borderColor } = getComputedStyle(tile);
          return [tile.ariaChecked, backgroundColor, borderColor, tile.childElementCount].join();
        })
        .sort()
    ),
  });
  await family.startRehearsal('all', 'A', false);

  for (const nextArea of ['Nonverbal', 'Quantitative', null]) {
    await family.answer(false);
    const wrongFeedback = await captureFeedback();
    await family.answer(true);
    expect(await captureFeedback()).toEqual(wrongFeedback);
    expect(wrongFeedback.accessibilityTree).not.toMatch(/correct answer|Hint|How the rule/);
    if (!nextArea) break;

    await family.finishBattery();
    await expect(family.text(`Up next: ${nextArea}`)).toBeVisible();
    expect(await page.locator('body').innerText()).not.toMatch(/\d/);
    await family.tap('Continue');
  }
  expect(await page.evaluate('ponderoo.vibrations')).toEqual([]);
});

test("an area tile counts today's practice answers by local date", async ({ family, page }) => {
  // Daylight saving ends on this date in Chicago, so 23:30 is in the day's 25th hour.
  await page.clock.setSystemTime('2027-11-07T23:30:00-06:00');
  await family.startRehearsal('verbal', 'A');
  await family.answer(true);
  await family.finishBattery();
  await family.tap('Done');
  await family.startPractice('verbal');
  await family.answer(true);
  await family.quitSession();
  await expect(family.text(/^\d+ today$/)).toHaveText(['1 today', '0 today', '0 today']);

  await family.advanceClock('31:00');
  await expect(family.text('0 today')).toHaveCount(3);
});
