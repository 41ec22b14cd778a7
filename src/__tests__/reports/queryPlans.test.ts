import { readGradeReports } from '@/services/reports/gradeReport';
import { readHistoryPage, readRecentSessions } from '@/services/storage/history';
import { readWeekTallies } from '@/services/storage/reportQueries';
import { createFixture } from './fixture';

/** The steps of SQLite's query plan for every statement that `readData` runs. */
async function explainQueries(readData) {
  const { file, learner } = await createFixture();
  const steps = [];
  const explainingSql = {
    async all(statement, values) {
      const plan = file.rows(`EXPLAIN QUERY PLAN ${statement}`, values);
      steps.push(...plan.map(({ detail }) => detail));
      return file.rows(statement, values);
    },
  };
  await readData(explainingSql, learner);
  return steps;
}

async function readReportsData(sql, learner) {
  await readGradeReports(sql, learner);
  await readRecentSessions(sql, learner.id, learner.grade);
  await readWeekTallies(sql, learner.id, learner.grade);
}

describe.each([
  ['Reports', readReportsData],
  ['History', (sql, learner) => readHistoryPage(sql, learner.id)],
])('opening %s', (_screen, readData) => {
  test('reads answers by session id only', async () => {
    const itemSteps = (await explainQueries(readData)).filter((step) => /sessionItems/.test(step));
    expect(new Set(itemSteps)).toEqual(
      new Set(['SEARCH sessionItems USING PRIMARY KEY (sessionId=?)'])
    );
  });

  test('neither scans nor sorts a table', async () => {
    const steps = await explainQueries(readData);
    expect(steps.filter((step) => /^SCAN (?!.*VIRTUAL TABLE)|TEMP B-TREE/.test(step))).toEqual([]);
  });

  test('finds retakes through the rehearsal index', async () => {
    expect(await explainQueries(readData)).toContainEqual(
      expect.stringMatching(/^SEARCH earlier .*USING INDEX completedRehearsals/)
    );
  });
});
