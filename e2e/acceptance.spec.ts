import { test } from './support/clock';
import { expect, PHONE, TABLET } from './support/test';

const UNOFFICIAL_NOTE = 'Practice result only — not an official score.';
const RED = 'rgb(190, 38, 38)';

for (const [deviceName, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(deviceName, () => {
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    test('1. a fresh install has no learners, and adding one needs the Parent Check', async ({
      family,
      page,
    }) => {
      await family.open();
      await expect(page.getByRole('button')).toHaveText(['', 'Add a learner']);

      await family.tap('Add a learner');
      await family.keyIn(1);
      await expect(family.text('That was not it. Here is a new one.')).toBeVisible();
      await expect(page.getByRole('textbox')).toHaveCount(0);

      await family.passParentCheck();
      await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
    });

    test('2. with three profiles the add control is absent', async ({ family, page }) => {
      await family.open();
      await family.openParentArea('Profiles');
      for (const name of ['Ana', 'Leo', 'Maya']) {
        await family.tap('Add a learner');
        await page.getByRole('textbox').fill(name);
        await family.tap('Save');
        await expect(family.card(name)).toBeVisible();
      }
      await expect(family.button('Add a learner')).toHaveCount(0);

      await family.back(2);
      await expect(family.text('Who is practicing?')).toBeVisible();
      await expect(family.button('Add a learner')).toHaveCount(0);
    });

    test('3. a wrong answer shows a red mark and the explanation, and opens a Mistake', async ({
      family,
    }) => {
      await family.startInGrade('2');
      await family.startPractice('verbal');
      const question = await family.answer(false);

      const chosenOption = family.part(`option-${question.chosen.id}`);
      await expect(chosenOption.locator('svg[data-testid=mark-wrong]')).toBeVisible();
      await expect(chosenOption).toHaveCSS('border-top-color', RED);
      await expect(family.part('lesson')).toContainText('How the rule works');
      await expect(family.part('lesson')).toContainText(question.explanationEn);

      await family.quitSession();
      await family.tap('Retry Mistakes');
      await expect(family.part('progress')).toHaveText('1 / 1');
      expect((await family.question()).id).toBe(question.id);
    });

    test('4. a correct answer in Retry resolves the only Mistake', async ({ family }) => {
      await family.startInGrade('2');
      await family.startPractice('nonverbal');
      await family.answer(false);
      await family.quitSession();

      await family.tap('Retry Mistakes');
      await family.playToResults();
      await family.tap('Done');
      await expect(family.text('2 today')).toBeVisible();
      await expect(family.card('Retry Mistakes')).toBeDisabled();
    });

    test('5. a timed grade 4 rehearsal has 35:00 and 40 questions', async ({ family }) => {
      await family.startInGrade('4');
      await family.pauseClock();
      await family.startRehearsal('quantitative', 'A');

      await expect(family.part('countdown')).toHaveText('35:00');
      await expect(family.button(/^Question \d+, unanswered$/)).toHaveCount(40);
      expect(await family.question()).toMatchObject({
        grade: '4',
        area: 'quantitative',
        pool: 'formA',
        formPosition: 1,
      });
    });

    test('6. at 0:00 the battery finishes and blanks count as wrong', async ({ family }) => {
      await family.startInGrade('K');
      await family.pauseClock();
      await family.startRehearsal('nonverbal', 'B');
      await family.answer(true);

      await family.advanceClock('29:59');
      await expect(family.part('countdown')).toHaveText('0:01');
      await family.advanceClock('00:01');
      await expect(family.part('score')).toHaveText('1 / 40');
      await family.tap('Done');
      await expect(family.card('Retry Mistakes')).toContainText('39');
    });

    test('7. Break follows the first battery, and Continue resets the timer', async ({
      family,
    }) => {
      await family.startInGrade('2');
      await family.pauseClock();
      await family.startRehearsal('all', 'A');
      await family.advanceClock('10:00');
      await expect(family.part('countdown')).toHaveText('20:00');

      await family.finishBattery();
      await expect(family.text('Take a break')).toBeVisible();
      await family.advanceClock('45:00');
      await family.tap('Continue');
      await expect(family.part('countdown')).toHaveText('30:00');
      expect(await family.question()).toMatchObject({ area: 'nonverbal', formPosition: 1 });
    });

    test('8. Finish lists the unanswered and the marked questions', async ({ family, page }) => {
      await family.startInGrade('3');
      await family.startRehearsal('nonverbal', 'A');
      await family.tap('Skip');
      await family.answer(true);
      await family.tap(page.getByRole('checkbox', { name: 'Mark' }));
      await family.tap('Finish');

      const unansweredChips = family.part('unanswered-list').getByRole('button');
      await expect(unansweredChips).toHaveCount(39);
      await expect(unansweredChips.first()).toHaveText('1');
      await expect(family.part('marked-list').getByRole('button')).toHaveText(['2']);
    });

    test('9. only the completed form shows the Taken badge', async ({ family }) => {
      await family.startInGrade('5');
      await family.startRehearsal('verbal', 'A', false);
      await family.finishBattery();
      await family.tap('Done');
      await family.tap('Rehearsal');

      await expect(family.radio(/^Verbal, Form A/)).toContainText('Taken');
      await expect(family.radio(/^Verbal, Form B/)).toHaveText('B');
      await expect(family.text('Taken')).toHaveCount(1);
    });

    test('10. Spanish applies to the interface, prompt, explanation and voice', async ({
      family,
    }) => {
      await family.startInGrade('3');
      await family.openParentArea('Settings');
      await family.tap(family.radio('Español'));
      family.language = 'es';
      await family.tap('Más lenta');
      await family.back(2);
      await expect(family.text('¡Hola, Ana!')).toBeVisible();

      await family.startPractice('verbal');
      const { promptEs, explanationEs } = await family.question();
      await expect(family.part('prompt')).toHaveText(promptEs);
      await family.tap('Escuchar');
      await expect
        .poll(() => family.spoken())
        .toMatchObject([{ text: promptEs, language: 'es', rate: 0.8 }]);

      await family.answer(true);
      await expect(family.part('lesson')).toContainText('Cómo funciona la regla');
      await expect(family.part('lesson')).toContainText(explanationEs);
    });

    test('11. two consecutive practice sessions repeat no similarGroup', async ({ family }) => {
      await family.startInGrade('K');
      await family.startPractice('nonverbal');
      const firstSession = await family.playToResults();
      await family.tap('Done');
      await family.startPractice('nonverbal');
      const secondSession = await family.playToResults();

      const groups = [...firstSession, ...secondSession].map(({ similarGroup }) => similarGroup);
      expect(new Set(groups).size).toBe(20);
    });

    test('12. offline, a completed session reaches Reports and History', async ({
      family,
      page,
      context,
    }) => {
      await context.setOffline(true);
      await family.startAs('Ana', '2');
      expect(await page.evaluate(() => navigator.onLine)).toBe(false);
      await family.startPractice('verbal');
      await family.playToResults((index) => index < 7);
      await family.tap('Done');

      await family.openParentArea('Reports');
      await expect(family.part('area-accuracy-verbal')).toContainText('70%');
      await expect(family.part('accuracy-bar')).toHaveAttribute('width', '70%');
      await expect(family.part('session-row')).toHaveText([/Verbal.*7 of 10 correct/]);
      await expect(family.text(UNOFFICIAL_NOTE)).toBeVisible();

      await family.back();
      await family.tap('Session History');
      await expect(family.part('session-row')).toHaveText([/Verbal.*7 of 10 correct/]);
      await expect(family.text(UNOFFICIAL_NOTE)).toBeVisible();
    });
  });
}
