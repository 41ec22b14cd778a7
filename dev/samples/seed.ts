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
import { playedOut } from './child';
import { HOUSEHOLDS, type SampleLearner } from './households';

const MINUTE_MS = 60_000;

async function bankFor({ grade, sittings }: SampleLearner, device: Device): Promise<Bank> {
  const names = distinct(sittings.map((sitting) => sitting.grade ?? grade)).flatMap((needed) =>
    AREAS.map((area) => `${needed}-${area}`)
  );
  const files = await Promise.all(names.map((name) => device.loadBankFile(name)));
  return (wanted, area) => files[names.indexOf(`${wanted}-${area}`)] as Question[];
}

/** After school, or an hour ago if today has not got that far. */
function practiceTime(daysAgo: number, now: Date) {
  const afterSchool = new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo, 16);
  return Math.min(afterSchool.getTime(), now.getTime() - 60 * MINUTE_MS);
}

async function seedLearner(sql: Sql, sample: SampleLearner, device: Device) {
  const bank = await bankFor(sample, device);
  const siblings = await readLearners(sql);
  const dice = diceFor(sample.name);
  const now = device.clock.now();
  let time = practiceTime(sample.sittings[0]!.daysAgo, now);
  const learner: Learner = {
    ...newLearnerDetails(siblings),
    id: `sample${siblings.length + 1}`,
    name: sample.name,
    grade: sample.grade,
    createdAt: new Date(time).toISOString(),
  };
  await putLearner(sql, learner);

  for (const sitting of sample.sittings) {
    const { daysAgo, grade = learner.grade, oneSkill, request } = sitting;
    const narrowed =
      oneSkill && request.type === 'practice'
        ? { ...request, skill: dice.pick(dailyPool(bank, grade, request.area)).skill }
        : request;
    time = Math.max(time, practiceTime(daysAgo, now)) + dice.between(1, 15) * MINUTE_MS;
    const opened = await composeSession(sql, bank, { ...learner, grade }, narrowed, new Date(time));
    if (!opened) continue;
    const ended = playedOut(opened, sitting);
    await saveProgress(sql, opened, ended, ended.endedAt!);
    time = Date.parse(ended.endedAt!);
  }
}

/** One transaction, so that a reload part of the way through leaves nothing behind. */
export async function seedHousehold(name: string, connection: Connection, device: Device) {
  const household = HOUSEHOLDS[name];
  if (!household) throw new Error(`There are no samples named "${name}"`);
  const database = await openDatabase({ ...device.database, open: async () => connection });
  await database.write(async (sql) => {
    for (const sample of household) await seedLearner(sql, sample, device);
  });
}
