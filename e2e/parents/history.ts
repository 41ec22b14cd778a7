import { test } from '../support/clock';
import type { Family } from '../support/family';
import { formatScore, isCompleted } from '../support/recount';
import { openSampleSection, selectSampleLearner } from '../support/samples';
import { expect } from '../support/test';

/** Scrolls the virtualised list until `lastId` is mounted. Returns each row's text by session id. */
async function collectRows(family: Family, lastId: string) {
  const textById = new Map<string, string>();
  await expect(async () => {
    const mountedRows = await family.part('history-list').evaluate((list) => {
      const rows = [...list.querySelectorAll('[data-testid="session-row"]')];
      rows.at(-1)?.scrollIntoView();
      return rows.map((row) => [row.parentElement!.dataset.testid!, row.textContent!]);
    });
    for (const [testId, text] of mountedRows) textById.set(testId!.replace('session-', ''), text!);
    expect([...textById.keys()]).toContain(lastId);
  }).toPass({ intervals: [100], timeout: 30_000 });
  return textById;
}

test.describe('Session History', () => {
  test('lists every completed session, newest first, across pages', async ({ family }) => {
    await openSampleSection(family, 'Session History');
    await expect(family.text('Practice result only — not an official score.')).toBeVisible();
    const sessions = await selectSampleLearner(family, 'Sofía');
    const expected = sessions.filter(isCompleted).reverse();
    expect(expected.length).toBeLessThan(sessions.length);

    const textById = await collectRows(family, expected.at(-1)!.id);
    expect([...textById]).toEqual(
      expected.map((session) => [session.id, expect.stringContaining(formatScore(session))])
    );

    await test.step('only the second attempt at Form A is labelled a retake', () => {
      const labelled = expected.filter(({ id }) => textById.get(id)!.includes('Retake'));
      expect(labelled).toEqual([sessions.filter(({ form }) => form === 'A')[1]]);
    });

    await test.step('rows far from the viewport are unmounted', () =>
      expect.poll(() => family.part('session-row').count()).toBeLessThan(expected.length));
  });

  test('opens from Reports on the same learner, and a row opens its Review', async ({ family }) => {
    await openSampleSection(family, 'Reports');
    const { id, items } = (await selectSampleLearner(family, 'Leo')).at(-1)!;
    await family.tap('See all sessions');
    await expect(family.radio('Leo')).toBeChecked();

    await family.tap(family.part(`session-${id}`).getByTestId('session-row'));
    await expect(family.radio(`All (${items.length})`)).toBeChecked();
    await expect(family.part(`review-${items[0]!.questionId}`)).toBeVisible();
  });
});
