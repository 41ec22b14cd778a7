import { commonStrings } from '../src/i18n/common';
import { homeStrings } from '../src/i18n/home';
import { resultsStrings } from '../src/i18n/results';
import { AREAS } from '../src/services/bank/vocabulary';
import { test } from './support/clock';
import { expect, PHONE, TABLET } from './support/test';

const LOCALES = { en: 'en-US', es: 'es-MX' };
const MISSED_INDEX = 3;

const CASES = [
  { grade: 'K', language: 'es', viewport: PHONE, areas: ['quantitative'] },
  { grade: '1', language: 'en', viewport: PHONE, areas: AREAS },
  { grade: '2', language: 'es', viewport: TABLET, areas: ['nonverbal'] },
  { grade: '3', language: 'en', viewport: TABLET, areas: ['verbal'] },
  { grade: '4', language: 'es', viewport: PHONE, areas: ['verbal'] },
  { grade: '5', language: 'en', viewport: TABLET, areas: ['quantitative'] },
] as const;

for (const { grade, language, viewport, areas } of CASES) {
  test.describe(`grade ${grade}, ${language}, ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport, locale: LOCALES[language], contextOptions: { reducedMotion: 'reduce' } });
    const common = commonStrings[language];
    const home = homeStrings[language];

    test('a new learner completes practice, and the progress survives a reload', async ({
      family,
    }) => {
      family.language = language;
      // No URL options: the dev entry runs as for a new user, with the browser's own voices.
      await family.startAs('Sofía', grade, '');

      for (const area of areas) {
        await family.startPractice(area);
        const questions = await family.playToResults((index) => index !== MISSED_INDEX);
        expect(questions).toMatchObject(Array(10).fill({ grade, area, pool: 'daily' }));
        await expect(family.part('score')).toHaveText('9 / 10');
        await expect(family.part('skill-score')).toHaveCount(
          new Set(questions.map(({ skill }) => skill)).size
        );
        await expect(family.text(common.unofficial)).toBeVisible();
        await family.tap(resultsStrings[language].done);
      }

      await family.restartAs('Sofía');
      await expect(family.text(common.grade(grade))).toBeVisible();
      await expect(family.text(home.today(10))).toHaveCount(areas.length);
      await expect(family.card(common.sessionTypes.retry)).toContainText(String(areas.length));
      await family.tap(home.stickers);
      await expect(family.part('sticker')).toHaveCount(areas.length);
    });
  });
}

const INVALID_NAMES = [
  { description: 'blank', name: '   ', message: 'Please type a name.' },
  {
    description: '21-character',
    name: 'Maximiliana Guadalupe',
    message: 'That name is too long. Use 20 characters or fewer.',
  },
];

for (const { description, name, message } of INVALID_NAMES) {
  test(`a ${description} name shows an error and keeps the input`, async ({ family, page }) => {
    await family.open();
    await family.tap('Add a learner');
    await family.passParentCheck();
    await page.getByRole('textbox').fill(name);
    await family.tap('Save');

    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(page.getByRole('textbox')).toHaveValue(name);
    await expect(page.getByRole('textbox')).toBeFocused();
  });
}
