import type { Device } from '@/device';
import type { Connection, Sql } from '@/device/database';
import type { Question } from '@/services/bank/question';
import { dailyPool, type Bank } from '@/services/bank/shelves';
import { AREAS } from '@/services/bank/vocabulary';
import { distinct } from '@/services/collections';
import { newLearnerDetails, type Learner } from '@/services/learners';
import { diceFor } from '@/services/random';
import { composeSession } from '@/services/selection/compose';
import { openDatabase } from '@/services/storage/database';
import { putLearner, readLearners } from '@/services/storage/household';
import { saveProgress } from '@/services/storage/sessions';
import { HOUSEHOLDS, type SampleLearner } from './households';
import { simulateSession } from './simulation';

const MINUTE_MS = 60_000;

async function loadSampleBank({ grade, sessions }: SampleLearner, device: Device): Promise<Bank> {
  const fileNames = distinct(sessions.map((session) => session.grade ?? grade)).flatMap(
    (sessionGrade) => AREAS.map((area) => `${sessionGrade}-${area}`)
  );
  const files = await Promise.all(fileNames.map((name) => device.loadBankFile(name)));
  return (sessionGrade, area) => files[fileNames.indexOf(`${sessionGrade}-${area}`)] as Question[];
}

/** 16:00 local time, `daysAgo` days before `now`, but no later than one hour before `now`. */
function getStartTimestamp(daysAgo: number, now: Date) {
  const afternoon = new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo, 16);
  return Math.min(afternoon.getTime(), now.getTime() - 60 * MINUTE_MS);
}

async function seedLearner(sql: Sql, sample: SampleLearner, device: Device) {
  const bank = await loadSampleBank(sample, device);
  const siblings = await readLearners(sql);
  const random = diceFor(sample.name);
  const now = device.clock.now();
  let timestamp = getStartTimestamp(sample.sessions[0]?.daysAgo ?? 0, now);
  const learner: Learner = {
    ...newLearnerDetails(siblings),
    id: `sample${siblings.length + 1}`,
    name: sample.name,
    grade: sample.grade,
    createdAt: new Date(timestamp).toISOString(),
  };
  await putLearner(sql, learner);

  for (const session of sample.sessions) {
    const { daysAgo, grade = learner.grade, singleSkill, request } = session;
    const resolvedRequest =
      singleSkill && request.type === 'practice'
        ? { ...request, skill: random.pick(dailyPool(bank, grade, request.area)).skill }
        : request;
    timestamp =
      Math.max(timestamp, getStartTimestamp(daysAgo, now)) + random.between(1, 15) * MINUTE_MS;
    const initial = await composeSession(
      sql,
      bank,
      { ...learner, grade },
      resolvedRequest,
      new Date(timestamp)
    );
    if (!initial) continue;
    const final = simulateSession(initial, session);
    await saveProgress(sql, initial, final, final.endedAt!);
    timestamp = Date.parse(final.endedAt!);
  }
}

/** Uses one transaction, so that a reload during seeding leaves no partial data. */
export async function seedHousehold(name: string, connection: Connection, device: Device) {
  const household = HOUSEHOLDS[name];
  if (!household)
    throw new Error(
      `Unknown samples option "${name}"; expected one of: ${Object.keys(HOUSEHOLDS).join(', ')}`
    );
  const database = await openDatabase({ ...device.database, open: async () => connection });
  await database.write(async (sql) => {
    for (const sample of household) await seedLearner(sql, sample, device);
  });
}
