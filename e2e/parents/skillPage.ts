import { homeStrings } from '../../src/i18n/home';
import { skillWording, wordHabit } from '../../src/services/wording';
import { questionById } from '../support/bank';
import { test } from '../support/clock';
import { countBySkill, listCompletedItems, rankSkills, type ItemRow } from '../support/recount';
import { openSampleSection, selectSampleLearner } from '../support/samples';
import { expect } from '../support/test';

function findMostCommonSlip(items: ItemRow[]) {
  const keys = items.flatMap(({ questionId, selectedOptionId }) => {
    const option = questionById.get(questionId)!.options.find(({ id }) => id === selectedOptionId);
    return option?.slip?.split('|')[0] ?? [];
  });
  const counts = keys
    .toSorted()
    .map((key) => ({ key, count: keys.filter((other) => other === key).length }));
  return counts.sort((a, b) => b.count - a.count)[0]!;
}

test.describe('Skill page', () => {
  test("describes a skill with the learner's figures and a daily example", async ({ family }) => {
    await openSampleSection(family, 'Reports');
    const items = listCompletedItems(await selectSampleLearner(family, 'Sofía'), '2');
    const skills = countBySkill(items.filter(({ area }) => area === 'quantitative'));
    const expected = rankSkills(skills).nextSteps[0]!;
    const { area, skill, ratio, blankSuffix, percent } = expected;
    const { name, about, atHome } = skillWording(area, skill);
    await family.tap(family.part('skill-table').getByText(name.en, { exact: true }));

    await expect(family.text(about.en)).toBeVisible();
    await expect(family.text(atHome.en)).toBeVisible();
    await expect(family.part('skill-result')).toHaveText(`${ratio}${blankSuffix}${percent}`);

    const slip = findMostCommonSlip(expected.items);
    const wrongCount = expected.attempted - expected.correct;
    await expect(family.part('common-slip')).toContainText(wordHabit(area, slip.key, 'en'));
    await expect(family.part('common-slip')).toContainText(`in ${slip.count} of ${wrongCount} `);

    const testId = await family.page.getByTestId(/^example-\w+$/).getAttribute('data-testid');
    const example = questionById.get(testId!.replace('example-', ''));
    expect(example).toMatchObject({ pool: 'daily', grade: '2', area, skill });
  });

  test('a next step is two taps from practice for the selected learner', async ({ family }) => {
    await family.open('samples=family&voice=recording');
    await family.tap('Sofía');
    await family.openParentArea('Reports');
    const items = listCompletedItems(await selectSampleLearner(family, 'Maya'), '4');
    const { area, skill } = rankSkills(countBySkill(items)).nextSteps[0]!;

    await family.tap(family.part('next-steps').getByTestId('skill-row').first());
    await family.tap('Practice with Maya');
    expect(await family.question()).toMatchObject({ grade: '4', area, skill });

    await test.step("leaving lands on Maya's Home, with the Parent Area locked", async () => {
      await family.quitSession();
      await expect(family.text('Maya')).toBeVisible();
      await family.tap('Parent Area');
      await expect(family.part('problem')).toBeVisible();
    });
  });

  test('Practice in Reports asks before it replaces an open session', async ({ family }) => {
    await family.open('samples=family&voice=recording');
    await family.tap('Sofía');
    await family.startPractice('verbal');
    await family.restartAs('Sofía');
    await family.openParentArea('Reports');
    const items = listCompletedItems(await selectSampleLearner(family, 'Sofía'), '2');
    const { area, skill } = rankSkills(countBySkill(items)).nextSteps[1]!;

    await family.tap(`Practice: ${skillWording(area, skill).name.en}`);
    await expect(family.button(homeStrings.en.continueSession)).toBeVisible();
    await family.tap(homeStrings.en.quitAndStart);
    expect(await family.question()).toMatchObject({ grade: '2', area, skill });
  });
});
