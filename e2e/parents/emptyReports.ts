import { test } from '../support/clock';
import { expect } from '../support/test';

test('with no data, Reports and History say what to do and show no figures', async ({ family }) => {
  await family.open();
  await family.openParentArea('Reports');
  await family.tap('Add a learner');
  await family.page.getByRole('textbox').fill('Ana');
  await family.tap(family.radio('Grade 3'));
  await family.tap('Save');
  await expect(family.text('Reports begin when Ana finishes a session')).toBeVisible();
  await expect(family.text(/\d/)).toHaveCount(0);

  await family.back();
  await family.tap('Session History');
  await expect(family.text('Each session that Ana finishes will be listed here.')).toBeVisible();
  await expect(family.text(/\d/)).toHaveCount(0);
});
