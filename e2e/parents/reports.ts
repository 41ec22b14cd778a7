import { AREAS } from '../../src/services/bank/vocabulary';
import { skillWording } from '../../src/services/wording';
import { test } from '../support/clock';
import type { Family } from '../support/family';
import {
  countBySkill,
  countByWeek,
  countItems,
  formatScore,
  isCompleted,
  listCompletedItems,
  rankSkills,
  type ItemRow,
  type SessionRow,
  type SkillCount,
} from '../support/recount';
import { openSampleSection, selectSampleLearner } from '../support/samples';
import { expect, TABLET } from '../support/test';

function formatSkillRow({ area, skill, attempted, ratio, blankSuffix, percent }: SkillCount) {
  const ending = attempted >= 5 ? percent : ' · not enough practice yet';
  return `${skillWording(area, skill).name.en}${ratio}${blankSuffix}${ending}`;
}

const getSkillRows = (family: Family, panel: string) => family.part(panel).getByTestId('skill-row');

async function expectAreaChart(family: Family, items: ItemRow[]) {
  for (const area of AREAS) {
    const { percent, ratio, blankSuffix } = countItems(items.filter((item) => item.area === area));
    const entry = family.part(`area-accuracy-${area}`);
    await expect(entry).toHaveText(`${area}${percent}${ratio}${blankSuffix}`, { ignoreCase: true });
    await expect(entry.getByTestId('accuracy-bar')).toHaveAttribute('width', percent);
  }
}

async function expectSkills(family: Family, items: ItemRow[]) {
  const skills = countBySkill(items);
  const { strengths, nextSteps } = rankSkills(skills);
  await expect(getSkillRows(family, 'strengths')).toHaveText(strengths.map(formatSkillRow));
  await expect(getSkillRows(family, 'next-steps')).toHaveText(nextSteps.map(formatSkillRow));
  await expect(getSkillRows(family, 'skill-table')).toHaveCount(skills.length);
  const tableRows = await getSkillRows(family, 'skill-table').allTextContents();
  expect(tableRows.sort()).toEqual(skills.map(formatSkillRow).sort());
}

async function expectProgress(family: Family, sessions: SessionRow[], grade: string) {
  for (const area of AREAS) {
    const weeks = countByWeek(sessions, grade, area);
    const points = weeks.filter(({ attempted }) => attempted >= 5).map(({ percent }) => percent);
    const column = family.part(`weeks-${area}`);
    await expect(column.getByTestId('week-row')).toHaveText(
      weeks.map(({ label, ratio, difficulty }) => `${label}${ratio}${difficulty} of 5`)
    );
    await expect(column.getByTestId('trend-value')).toHaveText(points.length >= 2 ? points : []);
  }
}

async function expectReport(family: Family, sessions: SessionRow[], grade: string) {
  const items = listCompletedItems(sessions, grade);
  const completed = sessions.filter((session) => isCompleted(session) && session.grade === grade);
  await expectAreaChart(family, items);
  await expectSkills(family, items);
  await expectProgress(family, sessions, grade);
  await expect(family.part('session-row')).toContainText(
    completed.slice(-3).reverse().map(formatScore)
  );
}

async function getTablePosition(family: Family) {
  const table = (await family.part('skill-table').boundingBox())!;
  const chart = (await family.part('area-chart').boundingBox())!;
  return { below: table.y >= chart.y + chart.height, beside: table.x >= chart.x + chart.width };
}

test.describe('Reports', () => {
  test('every figure equals a recount of the raw rows, for each learner', async ({ family }) => {
    await openSampleSection(family, 'Reports');
    await expectReport(family, await selectSampleLearner(family, 'Sofía'), '2');
    await expectReport(family, await selectSampleLearner(family, 'Leo'), 'K');

    await test.step('the table is below the chart on a phone, beside it on a tablet', async () => {
      expect(await getTablePosition(family)).toEqual({ below: true, beside: false });
      await family.page.setViewportSize(TABLET);
      await expect.poll(() => getTablePosition(family)).toEqual({ below: false, beside: true });
    });
  });

  test('opens on the current grade, and switches to an earlier one', async ({ family }) => {
    await openSampleSection(family, 'Reports');
    const sessions = await selectSampleLearner(family, 'Maya');
    await expect(family.radio('Grade 4')).toBeChecked();
    await expectReport(family, sessions, '4');

    await family.tap(family.radio('Grade 3'));
    await expectReport(family, sessions, '3');
    await expect(family.button(/^Practice: /)).toHaveCount(0);
  });

  test('one short session is listed, with no ranking and no trend', async ({ family }) => {
    await family.startAs('Ana', '3');
    await family.tap('Quick Mix');
    await family.reachPlayer();
    // Quick Mix starts with a verbal question.
    await family.playToResults((index) => index > 0);
    await family.tap('Done');
    await family.openParentArea('Reports');

    await expect(family.text('Practice result only — not an official score.')).toBeVisible();
    await expect(family.part('session-row')).toHaveText([/^Quick Mix11 of 12 correctMar 10, 2027/]);
    await expect(family.part('area-accuracy-verbal')).toHaveText('Verbal75%3 of 4');
    await expect(family.part('skill-table')).toContainText('not enough practice yet');
    for (const panel of ['skill-table', 'strengths', 'next-steps', 'weekly-progress']) {
      await expect(family.part(panel)).not.toContainText('%');
    }
    await expect(family.text('on first tries only')).toBeVisible();
    await expect(family.text('Too little practice to show a trend')).toHaveCount(3);
    await expect(family.part('trend-chart')).toHaveCount(0);
  });
});
