import type { Locator } from '@playwright/test';
import { sumOf } from '../src/services/collections';
import { skillWording, wordSentence, wordSlip } from '../src/services/wording';
import { shippedQuestions } from './support/bank';
import { ClockedFamily, test } from './support/clock';
import { expect } from './support/test';

/** The minimum duration of one step of a walk-through that plays by itself. */
const STEP_DURATION_MS = 2000;

/** Fails the test on a tap on any control that has neither an icon nor a picture. */
class NonReadingChild extends ClockedFamily {
  override async tap(target: Locator | string) {
    await expect(this.findControl(target).locator('svg, img').first()).toBeAttached();
    await super.tap(target);
  }
}

const listSpokenTexts = async (family: ClockedFamily) =>
  (await family.spoken()).map(({ text }) => text);

const computeMeanDifficulty = (questions: { difficulty: number }[]) =>
  sumOf(questions, ({ difficulty }) => difficulty) / questions.length;

/** Steps through the walk-through in `container`, and checks each step's text and figure. */
async function expectWalkThrough(family: ClockedFamily, container: Locator, { area, steps }) {
  const board = container.getByRole('radiogroup').locator('..');
  const figures = new Set<string>();
  for (const [index, { say }] of steps.entries()) {
    await family.tap(container.getByLabel(`Show step ${index + 1} of ${steps.length}`));
    await expect(container.getByTestId('step')).toHaveText(wordSentence(area, say, 'en'));
    figures.add(await board.innerHTML());
  }
  expect(figures.size).toBe(new Set(steps.map(({ show }) => show)).size);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('for a grade 2 learner', () => {
  test.beforeEach(({ family }) => family.startInGrade('2'));

  test('the walk-through steps and replays under the whole explanation', async ({ family }) => {
    await family.tap('Quick Mix');
    await family.reachPlayer();
    for (const area of ['verbal', 'nonverbal', 'quantitative'] as const) {
      const question = await family.answer(true);
      await expectWalkThrough(family, family.part(`question-${question.id}`), question);
      await family.tap('Replay the steps');
      await expect(family.part('step')).toHaveText(wordSentence(area, question.steps[0].say, 'en'));
      await expect(family.part('lesson')).toContainText(question.explanationEn);
      await family.tap('Next');
    }
  });

  test('Review has the walk-through', async ({ family }) => {
    await family.startRehearsal('quantitative', 'A');
    const question = await family.answer(false);
    await family.finishBattery();
    await family.tap('Review');
    await expectWalkThrough(family, family.part(`review-${question.id}`), question);
  });

  test('a miss gets a sentence about the chosen option', async ({ family }) => {
    await family.startPractice('nonverbal');
    const { chosen } = await family.answer(false);
    const expectedSentence = wordSlip('nonverbal', chosen.slip!, 'en');
    await expect(family.part('verdict')).toHaveText(`Not quite. ${expectedSentence}`);
  });

  test('Hint highlights the figure and leaves the options unchanged', async ({ family, page }) => {
    await family.startPractice('quantitative');
    const { hint } = await family.question();
    const stemBefore = await family.part('stem').innerHTML();
    const optionsBefore = await page.getByRole('radiogroup').innerHTML();

    await family.tap('Hint');
    await expect(family.part('hint')).toHaveText(wordSentence('quantitative', hint.say, 'en'));
    expect(await family.part('stem').innerHTML()).not.toBe(stemBefore);
    expect(await page.getByRole('radiogroup').innerHTML()).toBe(optionsBefore);
    await expect(family.part('answer-in-gap')).toHaveCount(0);
  });

  test('a demonstration plays only the first time that an area is opened', async ({ family }) => {
    await family.pauseClock();
    await family.tap('Verbal');
    const { steps, correctOptionId } = await family.question();
    // The prompt and the final tap each take one more step.
    await family.page.clock.runFor((steps.length + 2) * STEP_DURATION_MS);
    await expect(family.part(`option-${correctOptionId}`)).toBeChecked();
    await family.tap('My turn');
    await family.quitSession();

    await family.tap('Verbal');
    await expect(family.part('progress')).toHaveText('1 / 10');
  });

  test("a rehearsal's demonstration is untimed and uses no form question", async ({ family }) => {
    await family.pauseClock();
    await family.tap('Rehearsal');
    await family.tap('Show me');
    expect(await family.question()).toMatchObject({ area: 'verbal', pool: 'daily' });
    await family.advanceClock('05:00');
    await family.tap('Skip');
    await family.tap('Start');
    await expect(family.part('countdown')).toHaveText('30:00');
  });

  test('after five misses, the next session is easier than the pool average', async ({
    family,
  }) => {
    await family.startPractice('quantitative');
    for (let index = 0; index < 5; index++) {
      await family.answer(false);
      await family.tap('Next');
    }
    await family.quitSession();

    await family.startPractice('quantitative');
    const dailyPool = shippedQuestions.filter(
      ({ grade, area, pool }) => grade === '2' && area === 'quantitative' && pool === 'daily'
    );
    const sessionDifficulty = computeMeanDifficulty(await family.playToResults());
    expect(sessionDifficulty).toBeLessThan(computeMeanDifficulty(dailyPool) - 0.3);
  });

  test('one skill can be practiced from setup and again from Results', async ({ family }) => {
    const { area, skill } = shippedQuestions.find(({ grade }) => grade === '2')!;
    const skillName = skillWording(area, skill).name.en;
    await family.tap(family.button('Practice'));
    await family.tap(skillName);
    await family.reachPlayer();
    const firstSession = await family.playToResults();
    expect(firstSession).toMatchObject(Array(5).fill({ skill }));

    await family.tap(`Practice: ${skillName}`);
    const questions = [...firstSession, ...(await family.playToResults())];
    expect(new Set(questions.map((question) => question.skill))).toEqual(new Set([skill]));
    expect(new Set(questions.map(({ similarGroup }) => similarGroup)).size).toBe(questions.length);
  });
});

test('a kindergartner reaches Results by pictures and voice, in their own language', async ({
  family,
  page,
}) => {
  await family.open();
  await family.tap('Add a learner');
  await family.passParentCheck();
  await page.getByRole('textbox').fill('Leo');
  await expect(family.radio('Same as the app')).toBeChecked();
  await family.tap(family.radio('Español'));
  await family.tap('Save');
  await expect(family.text('Who is practicing?')).toBeVisible();

  const child = new NonReadingChild(page);
  child.language = 'es';
  await child.tap('Leo');
  await child.startPractice('quantitative');
  const questions = await child.playToResults();

  await expect.poll(() => listSpokenTexts(child)).toContainEqual(expect.stringMatching(/10 de 10/));
  const spoken = await child.spoken();
  const allPrompts = new Set(shippedQuestions.map(({ promptEs }) => promptEs));
  // The first prompt is the demonstration's.
  const prompts = spoken.filter(({ text }) => allPrompts.has(text)).slice(1);
  expect(prompts.map(({ text }) => text)).toEqual(questions.map(({ promptEs }) => promptEs));
  expect(new Set(spoken.map(({ language }) => language))).toEqual(new Set(['es']));
});

test('in grade 1 the walk-through, dialogs and Break speak by themselves', async ({ family }) => {
  const getLastSpokenText = async () => (await listSpokenTexts(family)).at(-1);
  await family.startInGrade('1');
  await family.pauseClock();
  await family.startPractice('verbal');
  const { steps } = await family.answer(true);
  for (const { say } of steps) {
    await expect.poll(getLastSpokenText).toBe(wordSentence('verbal', say, 'en'));
    await family.advanceClock(STEP_DURATION_MS);
  }

  await family.quitSession();
  await expect.poll(getLastSpokenText).toMatch(/^Quit this session\?.*Keep going\. Yes, quit\.$/);

  await family.startRehearsal('all', 'A');
  await family.finishBattery();
  await expect.poll(getLastSpokenText).toMatch(/^Take a break\./);
});

test('a parent can turn Read aloud off for a learner', async ({ family, page }) => {
  await family.startInGrade('K');
  await family.openParentArea('Profiles');
  await family.tap('Ana');
  await family.tap(page.getByRole('switch', { name: 'Read aloud', checked: true }));
  await family.tap('Save');
  await family.card('Ana').waitFor();
  await family.back(2);

  await family.startPractice('verbal');
  await family.answer(true);
  await family.tap('Next');
  expect(await family.spoken()).toEqual([]);
});

test('with no voice, only a tap on Listen shows the message', async ({ family }) => {
  const message = family.text('Voice not available on this device');
  await family.startInGrade('K', 'voice=none');
  await family.startPractice('verbal');
  const { promptEn } = await family.answer(true);
  await expect(family.part('step')).toBeVisible();
  await expect(message).toHaveCount(0);

  await family.tap('Listen');
  await expect(message).toBeVisible();
  await expect(family.part('prompt')).toHaveText(promptEn);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });
    const isAnimated = reducedMotion === 'no-preference';
    const hasAnimation = async (family: ClockedFamily) =>
      (await family.page.getByTestId('glide').count()) > 0;
    test.beforeEach(({ family }) => family.startInGrade('2'));

    test(`a rotation step is ${isAnimated ? 'animated' : 'a still'}`, async ({ family }) => {
      await family.tap(family.button('Practice'));
      await family.tap(skillWording('nonverbal', 'matrix:rotation').name.en);
      await family.reachPlayer();
      const question = await family.answer(true);
      await expectWalkThrough(family, family.part(`question-${question.id}`), question);
      await expect(family.part('answer-in-gap')).toBeVisible();
      await family.tap('Replay the steps');
      expect(await hasAnimation(family)).toBe(isAnimated);
    });

    test('a completed session earns a celebration, a sticker and a day', async ({
      family,
      page,
    }) => {
      await expect(page.getByLabel('Practiced on 0 days this week')).toBeVisible();
      await family.startRehearsal('verbal', 'A');
      await family.answer(false);
      await family.finishBattery();
      await expect(family.text('You stuck with it!')).toBeVisible();
      expect(await hasAnimation(family)).toBe(isAnimated);

      await family.tap('New sticker');
      await expect(family.part('sticker')).toHaveCount(1);
      await family.back();
      await family.tap('Done');
      await expect(page.getByLabel('Practiced on 1 day this week')).toBeVisible();
    });
  });
}
