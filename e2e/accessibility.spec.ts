import { LANGUAGES } from '../src/i18n/language';
import { createTour, LOCALES, TOUR_SECTIONS } from './access';
import { findAxeViolations, findControlFaults } from './access/accessibilityFaults';
import { test } from './support/clock';
import { expect } from './support/test';

for (const language of LANGUAGES) {
  test.describe(`in ${LOCALES[language]}`, () => {
    test.use({ locale: LOCALES[language] });
    test.slow();

    for (const { sectionName, visitScreens } of TOUR_SECTIONS) {
      test(`${sectionName} have no accessibility fault`, async ({ family, page }) => {
        const tour = await createTour(family, language, async (screenName) => {
          expect.soft(await findAxeViolations(page), screenName).toEqual([]);
          expect.soft(await page.evaluate(findControlFaults), screenName).toEqual([]);
        });
        await visitScreens(tour);
      });
    }
  });
}

test.describe('the accessibility checks report', () => {
  test('text with low contrast', async ({ page }) => {
    await page.setContent('<p style="color: silver">Next</p>');
    expect(await findAxeViolations(page)).toContainEqual(expect.stringMatching(/^color-contrast/));
  });

  const cases = [
    {
      html: '<div style="cursor: pointer; height: 48px">Next</div>',
      expected: '"Next" has no role',
    },
    { html: '<div role="button" style="height: 48px"></div>', expected: 'a button has no name' },
    {
      html: '<div role="button" style="width: 48px; height: 47px">Next</div>',
      expected: '"Next" is 48x47 dp',
    },
  ];
  for (const { html, expected } of cases) {
    test(expected, async ({ page }) => {
      await page.setContent(html);
      expect(await page.evaluate(findControlFaults)).toEqual([expected]);
    });
  }
});
