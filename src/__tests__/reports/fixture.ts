import { newLearnerDetails } from '@/services/learners';
import { composeSession } from '@/services/selection/compose';
import { advance } from '@/services/session/machine';
import { batteryOf, isOpen } from '@/services/session/reading';
import { openDatabase } from '@/services/storage/database';
import { readRecentSessions } from '@/services/storage/history';
import { putLearner } from '@/services/storage/household';
import { readWeekTallies } from '@/services/storage/reportQueries';
import { saveProgress } from '@/services/storage/sessions';
import { readSkillTallies } from '@/services/storage/tallies';
import { memoryDatabase } from '../support/memoryDatabase';
import { shippedBank } from '../support/shippedBank';

/** A Wednesday, in local time. */
const DEFAULT_DATE = new Date(2027, 2, 10, 15);

export const PRACTICE = { type: 'practice', area: 'verbal' };

export const buildRehearsal = (form, areas = ['verbal']) => ({
  type: 'rehearsal',
  areas,
  form,
  timed: false,
});

export const pickCorrect = (question) => question.correctOptionId;

export const pickWrong = (question) =>
  question.options.find(({ id }) => id !== question.correctOptionId).id;

/** Answers the first `correctCount` items correctly, the next `wrongCount` wrongly, and no more. */
export const pickByIndex = (correctCount, wrongCount) => (question, index) => {
  if (index < correctCount) return pickCorrect(question);
  return index < correctCount + wrongCount ? pickWrong(question) : null;
};

/** Real SQL with two grade-2 learners, and sessions that run through the real state machine. */
export async function createFixture() {
  const file = memoryDatabase();
  const database = await openDatabase(file);
  const [learner, sibling] = ['Ana', 'Ben'].map((name) => ({
    ...newLearnerDetails([]),
    id: name,
    name,
    grade: '2',
    createdAt: DEFAULT_DATE.toISOString(),
  }));
  await database.write((sql) => putLearner(sql, learner));
  await database.write((sql) => putLearner(sql, sibling));

  /** `pickOption` returns an option id, or null for a blank. `stopAt` is the final status. */
  async function runSession(request, options = {}) {
    const { pickOption = pickCorrect, date = DEFAULT_DATE, stopAt = 'completed' } = options;
    const now = date.toISOString();
    const initial = await database.write((sql) =>
      composeSession(sql, shippedBank, options.learner ?? learner, request, date)
    );
    let session = initial;
    const sendEvent = (event) => (session = advance(session, event, now));

    while (isOpen(session) && session.status !== stopAt) {
      sendEvent({ type: 'endBreak' });
      batteryOf(session).forEach(({ order, question }, index) => {
        const optionId = pickOption(question, index);
        sendEvent({ type: 'go', order });
        if (optionId) sendEvent({ type: 'answer', order, optionId });
      });
      if (stopAt === 'abandoned') sendEvent({ type: 'quit' });
      else sendEvent({ type: 'finish', area: session.currentArea });
    }
    await database.write((sql) => saveProgress(sql, initial, session, now));
    return session;
  }

  /** Everything that Reports shows for `learner`'s current grade. */
  const readReport = () =>
    database.read(async (sql) => ({
      skills: await readSkillTallies(sql, learner.id, learner.grade),
      weeks: await readWeekTallies(sql, learner.id, learner.grade),
      recentSessions: await readRecentSessions(sql, learner.id, learner.grade),
    }));

  return { file, database, learner, sibling, runSession, readReport };
}
