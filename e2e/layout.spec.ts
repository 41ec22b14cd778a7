import type { Page } from '@playwright/test';
import { createTour, LOCALES, TOUR_SECTIONS } from './access';
import { findLayoutFaults, findPartsBelowFold } from './access/layoutFaults';
import { test } from './support/clock';
import { expect, PHONE } from './support/test';

/** The last scale and viewport are those in which the tour continues. */
const FONT_SCALES = [2, 1];
const VIEWPORTS = [
  { width: 1366, height: 1024 },
  { width: 768, height: 1024 },
  { width: 844, height: 390 },
  { width: 320, height: 568 },
  PHONE,
];

/** If set, a screenshot of every screen in every configuration is saved in this directory. */
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

/** Unlike CSS, Yoga shrinks text below its longest word, and does not shrink icons. */
function applyYogaDefaults() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(':where([dir=auto]) { min-width: 0; min-height: 0 } svg { flex-shrink: 0 }');
  document.adoptedStyleSheets.push(sheet);
}

/** React renders the new window metrics in a microtask, so before the next `evaluate`. */
const setFontScale = (page: Page, fontScale: number) => page.evaluate(`setFontScale(${fontScale})`);

async function checkAllConfigurations(page: Page, screenName: string) {
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    for (const fontScale of FONT_SCALES) {
      await setFontScale(page, fontScale);
      const label = `${width}x${height}@${fontScale}/${screenName}`;
      expect.soft(await page.evaluate(findLayoutFaults), label).toEqual([]);

      const mustFit = fontScale === 1 && width >= PHONE.width && height >= PHONE.height;
      if (mustFit && screenName.startsWith('Player')) {
        expect.soft(await page.evaluate(findPartsBelowFold), label).toEqual([]);
      }
      if (SCREENSHOT_DIRECTORY) {
        await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${label}.png` });
      }
    }
  }
}

test.describe('in Spanish, with a 20-character name', () => {
  test.use({ locale: LOCALES.es });
  test.slow();

  for (const { sectionName, visitScreens } of TOUR_SECTIONS) {
    test(`${sectionName} fit each viewport and font scale`, async ({ family, page }) => {
      await page.addInitScript(applyYogaDefaults);
      const tour = await createTour(family, 'es', (screenName) =>
        checkAllConfigurations(page, screenName)
      );
      await visitScreens(tour);
    });
  }
});

test.describe('the font scale simulation', () => {
  test.beforeEach(async ({ family }) => {
    await family.open('fontScale=2');
    await family.tap('Parent Area');
  });

  test('multiplies font size and line height', async ({ family }) => {
    await expect(family.text('Grown-ups')).toHaveCSS('font-size', '32px');
    await expect(family.text('Grown-ups')).toHaveCSS('line-height', '44px');
  });

  test('stops at maxFontSizeMultiplier', async ({ family }) => {
    await expect(family.part('problem')).toHaveCSS('font-size', `${44 * 1.2}px`);
  });

  test('reaches useWindow, so a card stacks its icon above its title', async ({ family }) => {
    await family.passParentCheck();
    const iconBox = await family.card('Profiles').locator('svg').first().boundingBox();
    const titleBox = await family.text('Profiles').boundingBox();
    expect(iconBox!.y + iconBox!.height).toBeLessThan(titleBox!.y);
  });
});

test.describe('the layout checks report', () => {
  const cases = [
    {
      html: '<p dir="auto" style="width: 30px; overflow-wrap: break-word">Siguiente</p>',
      expected: '"Siguiente" breaks mid-word',
    },
    {
      html: '<p dir="auto" style="width: 30px; overflow: hidden">Siguiente</p>',
      expected: '"Siguiente" is truncated',
    },
    {
      html: '<p dir="auto" style="width: 400px">Siguiente</p>',
      expected: '"Siguiente" overflows horizontally',
    },
    {
      html: '<div style="height: 8px"><div role="button">Siguiente</div></div>',
      expected: '"Siguiente" overflows vertically',
    },
    {
      html: '<div dir="auto">Atrás</div><div dir="auto" style="margin-top: -8px">Siguiente</div>',
      expected: '"Atrás" overlaps "Siguiente"',
    },
    {
      html: '<div style="height: 8px; overflow-y: auto">Siguiente</div>',
      expected: '"Siguiente" scrolls in under 72 dp',
    },
  ];
  for (const { html, expected } of cases) {
    test(expected, async ({ page }) => {
      await page.setContent(html);
      expect(await page.evaluate(findLayoutFaults)).toEqual([expected]);
    });
  }

  test('an option below the fold', async ({ page }) => {
    await page.setContent(`<div data-testid="question-1" style="height: 100px; overflow-y: auto">
      <div data-testid="option-a" style="height: 110px"></div>
    </div>`);
    expect(await page.evaluate(findPartsBelowFold)).toEqual(['option-a is below the fold']);
  });
});
