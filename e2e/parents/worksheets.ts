import type { Page } from '@playwright/test';
import { AREAS } from '../../src/services/bank/vocabulary';
import { groupBy } from '../../src/services/collections';
import { layOutStem } from '../../src/services/figures';
import { skillWording } from '../../src/services/wording';
import { renderWorksheet } from '../../src/services/worksheets/html';
import { questionById, shippedQuestions } from '../support/bank';
import { test } from '../support/clock';
import { expect } from '../support/test';

/** CSS pixels inside half-inch margins: the width of A4 and the height of Letter, the smaller two. */
const PRINTABLE_AREA = { width: 697, height: 960 };

/** Waits for the stand-in printer's first document, and opens it in a new page. */
async function openPrintedDocument(page: Page) {
  const html = await page.waitForFunction<string>('ponderoo.printed[0]');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(await html.jsonValue());
  return documentPage;
}

async function readQuestions(documentPage: Page) {
  const ids = await documentPage
    .locator('[data-question]')
    .evaluateAll((sections) => sections.map(({ dataset }) => dataset.question!));
  return ids.map((id) => questionById.get(id));
}

test.describe('worksheets', () => {
  test('the default worksheet has the learner’s grade, but not their name', async ({ family }) => {
    await family.startAs('Xiomara', '3');
    await family.openParentArea('Worksheets');
    await family.tap('Print 10 questions');

    const documentPage = await openPrintedDocument(family.page);
    expect(await readQuestions(documentPage)).toMatchObject(
      Array(10).fill({ grade: '3', area: 'verbal' })
    );
    expect(await documentPage.content()).not.toContain('Xiomara');
  });

  test('a worksheet has the selected grade, skill, length and language', async ({ family }) => {
    const expected = { grade: '4', area: 'nonverbal', pool: 'daily' } as const;
    const { skill } = shippedQuestions.find(
      ({ grade, area, pool }) =>
        grade === expected.grade && area === expected.area && pool === expected.pool
    )!;
    const skillName = skillWording(expected.area, skill).name;
    await family.open();
    await family.openParentArea('Worksheets');
    for (const label of ['Grade 4', 'Nonverbal', skillName.en, '20', 'Español']) {
      await family.tap(family.radio(label));
    }
    await family.tap('Print 20 questions');

    const documentPage = await openPrintedDocument(family.page);
    expect(await readQuestions(documentPage)).toMatchObject(Array(20).fill({ ...expected, skill }));
    await expect(documentPage.locator('h1')).toHaveText([
      `Grado 4 · ${skillName.es}`,
      'Respuestas',
    ]);
  });

  test('a printer error is reported, and printing can be retried', async ({ family }) => {
    await family.page.addInitScript(() => {
      window.print = () => {
        throw new Error('Printer unavailable');
      };
    });
    await family.open();
    await family.openParentArea('Worksheets');
    await family.tap('Print 10 questions');
    await expect(family.text('The worksheet could not be printed')).toBeVisible();
    await family.tap('OK');
    await expect(family.button('Print 10 questions')).toBeEnabled();
  });

  for (const area of AREAS) {
    test(`every ${area} stem size fits Letter and A4 without a page break`, async ({ page }) => {
      const pool = shippedQuestions.filter((question) => question.area === area);
      const questionsBySize = groupBy(pool, ({ stemImage, options }) => {
        const stem = stemImage ? layOutStem(stemImage) : null;
        return [stem?.width, stem?.height, options.length].join();
      });
      const questions = [...questionsBySize.values()].map(([question]) => question!);
      const options = { grade: 'K', area, skill: null, language: 'es', questionCount: 10 } as const;
      await page.setViewportSize(PRINTABLE_AREA);
      await page.setContent(renderWorksheet({ ...options, code: 1000, questions }, new Map()));

      const sections = await page.locator('main section').evaluateAll((elements) =>
        elements.map((element) => ({
          fitsWidth:
            element.scrollWidth <= element.clientWidth && element.clientWidth <= innerWidth,
          fitsHeight: element.scrollHeight <= innerHeight,
          breakInside: getComputedStyle(element).breakInside,
        }))
      );
      expect(sections).toEqual(
        questions.map(() => ({ fitsWidth: true, fitsHeight: true, breakInside: 'avoid' }))
      );
      await expect(page.locator('.key')).toHaveCSS('break-before', 'page');
    });
  }
});
