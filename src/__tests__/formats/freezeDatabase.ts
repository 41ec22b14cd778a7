/**
 * Writes the fixture of the current database format:
 *
 *   npx tsx src/__tests__/formats/freezeDatabase.ts [--overwrite]
 *
 * Use `--overwrite` only for a format that has never been released.
 */
import { parseArgs } from 'node:util';
import { AREAS } from '@/services/bank/vocabulary';
import { groupBy, inChunks } from '@/services/collections';
import { composeSession, SESSION_LENGTH } from '@/services/selection/compose';
import { advance, openSession } from '@/services/session/machine';
import { openDatabase } from '@/services/storage/database';
import { putLearner, putLockout, putSettings } from '@/services/storage/household';
import { claimKeychain } from '@/services/storage/keychainClaim';
import { MIGRATIONS } from '@/services/storage/migrations';
import { insertSession, nextOrdinal, saveProgress } from '@/services/storage/sessions';
import { simulateSession } from '../../../dev/samples/simulation';
import { memoryDatabase } from '../support/memoryDatabase';
import { shippedBank } from '../support/shippedBank';
import { selectCoveringQuestions } from './coveringQuestions';
import { readContents, writeFixture } from './fixtureFiles';

const START_TIME = '2027-01-04T16:00:00.000Z';
const SESSION_INTERVAL_MS = 8 * 60 * 60 * 1000;

const LEARNERS = [
  {
    id: 'a',
    name: 'Sofía',
    grade: '2',
    avatar: 'fox',
    language: 'es',
    readAloud: true,
    testDate: '2027-04-15',
  },
  {
    id: 'b',
    name: "D'Arcy <b>🦘",
    grade: 'K',
    avatar: 'owl',
    language: null,
    readAloud: null,
    testDate: null,
  },
  {
    id: 'c',
    name: '美',
    grade: '5',
    avatar: 'fox',
    language: 'en',
    readAloud: false,
    testDate: null,
  },
].map((learner) => ({ ...learner, createdAt: START_TIME }));

const createRehearsal = (areas, form, timed) => ({ type: 'rehearsal', areas, form, timed });

/** The same question ids with other text, as after an app update. */
const getRevisedQuestions = (grade, area) =>
  shippedBank(grade, area).map((question) => ({ ...question, explanationEn: 'Revised.' }));

const CLOSED_SESSIONS = [
  ...AREAS.map((area) => ({ request: { type: 'practice', area } })),
  { request: { type: 'practice', area: 'verbal', skill: shippedBank('2', 'verbal')[0].skill } },
  { request: { type: 'quick' } },
  { request: { type: 'retry' } },
  { request: { type: 'quick' }, abandoned: true },
  { request: createRehearsal(AREAS, 'A', true), blankCount: 3 },
  { request: createRehearsal(['verbal'], 'A', false), bank: getRevisedQuestions },
  { request: createRehearsal(['nonverbal'], 'B', false) },
  { request: createRehearsal(['quantitative'], 'B', true), abandoned: true },
];

let sessionCount = 0;
const takeStartTime = () => new Date(Date.parse(START_TIME) + sessionCount++ * SESSION_INTERVAL_MS);

function playToEnd(sql, session, sample = {}) {
  const ended = simulateSession(session, { daysAgo: 0, ...sample });
  return saveProgress(sql, session, ended, ended.endedAt);
}

/** Serves the covering questions as practice sessions, each at the grade of its questions. */
async function addCoveringSessions(sql, { id }) {
  const groups = groupBy(selectCoveringQuestions(), ({ grade, area }) => `${grade} ${area}`);
  for (const group of groups.values()) {
    const { grade, area } = group[0];
    for (const questions of inChunks(group, SESSION_LENGTH.practice)) {
      const session = openSession({
        learner: { id, grade },
        ordinal: await nextOrdinal(sql, id),
        request: { type: 'practice', area },
        questions,
        now: takeStartTime().toISOString(),
      });
      await insertSession(sql, session);
      await playToEnd(sql, session);
    }
  }
}

async function addOpenSession(sql, learner, request, events) {
  const session = await composeSession(sql, shippedBank, learner, request, takeStartTime());
  const advanced = events.reduce(
    (state, event) => advance(state, event, session.startedAt),
    session
  );
  await saveProgress(sql, session, advanced, session.startedAt);
}

async function populateDatabase(sql) {
  await putSettings(sql, { uiLanguage: 'es', timerDefault: false, speechRate: 0.6, haptics: true });
  await putLockout(sql, { failures: 2, lockedAt: null });
  await claimKeychain(sql);
  for (const learner of LEARNERS) await putLearner(sql, learner);

  for (const { bank = shippedBank, ...sample } of CLOSED_SESSIONS) {
    const session = await composeSession(sql, bank, LEARNERS[0], sample.request, takeStartTime());
    await playToEnd(sql, session, sample);
  }
  await addCoveringSessions(sql, LEARNERS[2]);

  const firstAnswer = { type: 'answer', order: 0, optionId: 'a' };
  const untilBreak = [firstAnswer, { type: 'finish', area: 'verbal' }];
  await addOpenSession(sql, LEARNERS[0], createRehearsal(AREAS, 'B', true), [
    ...untilBreak,
    { type: 'endBreak' },
    { type: 'go', order: 45 },
    { type: 'answer', order: 45, optionId: 'b' },
    { type: 'mark', order: 45, marked: true },
    { type: 'spend', seconds: 321 },
  ]);
  await addOpenSession(sql, LEARNERS[1], createRehearsal(AREAS, 'A', false), untilBreak);
  await addOpenSession(sql, LEARNERS[2], { type: 'quick' }, [
    firstAnswer,
    { type: 'language', language: 'es' },
  ]);
}

async function freezeDatabase({ overwrite }) {
  const file = memoryDatabase();
  const database = await openDatabase(file);
  await database.write(populateDatabase);
  const contents = await database.read(readContents);
  writeFixture(MIGRATIONS.length, { bytes: file.shutDown(), contents }, overwrite);
  console.log(`Wrote format ${MIGRATIONS.length} with ${contents.sessions.length} sessions.`);
}

void freezeDatabase(parseArgs({ options: { overwrite: { type: 'boolean' } } }).values);
