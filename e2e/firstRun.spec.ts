import { AREAS } from '../src/services/bank/vocabulary';
import { test } from './support/clock';
import { expect } from './support/test';

test('a new family practices each area, and finds it all there after a restart', async ({
  family,
}) => {
  // No options: the dev entry as a new user meets it, with the browser's own voices.
  await family.startAs('Sofía', '1', '');

  for (const area of AREAS) {
    await family.startPractice(area);
    const questions = await family.playToResults((index) => index !== 3);
    expect(questions).toMatchObject(Array(10).fill({ grade: '1', area, pool: 'daily' }));
    await expect(family.part('score')).toHaveText('9 / 10');
    await expect(family.part('skill-score')).toHaveCount(
      new Set(questions.map(({ skill }) => skill)).size
    );
    await expect(family.text('Practice result only — not an official score.')).toBeVisible();
    await family.tap('Done');
  }

  await family.restartAs('Sofía');
  await expect(family.text('Grade 1')).toBeVisible();
  await expect(family.text('10 today')).toHaveCount(3);
  await expect(family.card('Retry Mistakes')).toContainText('3');
  await family.tap('My stickers');
  await expect(family.part('sticker')).toHaveCount(3);
});
