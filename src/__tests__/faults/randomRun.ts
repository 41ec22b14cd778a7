import { readOpenMistakes } from '@/services/storage/mistakes';
import { readOpenSession } from '@/services/storage/sessions';
import { readSkillTallies } from '@/services/storage/tallies';
import { shouldRunClock } from '@/store/slices/playSlice';
import { memoryDatabase } from '../support/memoryDatabase';
import { testDevice } from '../support/testDevice';
import { flushWrites, launchStore, LEARNERS } from './harness';
import { recountOpenMistakes, recountSkills, SessionModel } from './sessionModel';

export const GRADES = ['K', '2', '4'];

const ALLOWED_UNSAVED_SECONDS = [0, 1, 2, 3, 4];

/** Applies each command to both the real store and the reference model. Needs Jest's fake timers. */
export class RandomRun {
  learners = LEARNERS.map((learner) => ({ ...learner }));
  sessions = [];
  /** The model of the session on screen, or null on Home. */
  current = null;
  inForeground = true;
  stopClock = null;

  constructor(householdBytes) {
    this.device = testDevice({ database: memoryDatabase(householdBytes) });
  }

  get state() {
    return this.store.getState();
  }

  get now() {
    return this.device.clock.now().toISOString();
  }

  /** Does what the Player's effect does after a render. */
  syncClock() {
    const shouldRun = this.current !== null && shouldRunClock(this.state);
    if (shouldRun) this.stopClock ??= this.state.runClock();
    else this.stopClock = this.stopClock?.();
  }

  sendEvent(event) {
    void this.state.send(event);
    this.syncClock();
  }

  findOpenSession = (learner) =>
    this.sessions.find(({ profileId, isOpen }) => profileId === learner.id && isOpen);

  answerItem({ optionIndex }) {
    const { order, question } = this.current.currentItem;
    const optionId = question.options[optionIndex % question.options.length].id;
    this.current.selectOption(optionId);
    this.sendEvent({ type: 'answer', order, optionId });
  }

  skipItems({ offset }) {
    const order = this.current.position + offset;
    this.current.goToItem(order);
    this.sendEvent({ type: 'go', order });
  }

  answerItems({ optionIndexes }) {
    for (const optionIndex of optionIndexes) {
      this.answerItem({ optionIndex });
      this.skipItems({ offset: 1 });
    }
  }

  markItem({ marked }) {
    this.current.setMarked(marked);
    this.sendEvent({ type: 'mark', order: this.current.position, marked });
  }

  /** With `repeated`, the same event arrives again, both before and after the break ends. */
  finishBattery({ repeated }) {
    const area = this.current.isRehearsal ? this.current.currentItem.question.area : null;
    if (this.current.status !== 'inProgress') return;
    this.current.finishBattery(this.now);
    this.sendEvent({ type: 'finish', area });
    if (!repeated) return;
    this.sendEvent({ type: 'finish', area });
    this.endBreak();
    this.sendEvent({ type: 'finish', area });
  }

  endBreak() {
    this.current.endBreak();
    this.sendEvent({ type: 'endBreak' });
  }

  quitSession() {
    this.current.quitSession(this.now);
    this.sendEvent({ type: 'quit' });
  }

  advanceClock({ seconds }) {
    this.device.clock.advance(seconds * 1000);
    if (this.inForeground) this.current?.spendSeconds(seconds, this.now);
    jest.runOnlyPendingTimers();
    this.syncClock();
  }

  setForeground({ active }) {
    this.inForeground = active;
    this.state.setForeground(active);
    this.syncClock();
  }

  /** Leaves the Player. Home's read is queued ahead of the Player's last save, as in the app. */
  openHome(learner) {
    const openSession = this.state.read((sql) => readOpenSession(sql, learner.id));
    this.current = null;
    this.syncClock();
    return openSession;
  }

  async beginSession({ learnerIndex, request }) {
    const learner = this.learners[learnerIndex];
    await this.openHome(learner);
    if (!(await this.state.beginSession(this.state.learners[learnerIndex], request))) return;
    this.findOpenSession(learner)?.quitSession(this.now);
    this.current = new SessionModel(this.state.session, learner, request);
    this.sessions.push(this.current);
    this.syncClock();
  }

  async resumeSession({ learnerIndex }) {
    const learner = this.learners[learnerIndex];
    const storedSession = await this.openHome(learner);
    const model = this.findOpenSession(learner);
    if (!model) return;
    this.state.resumeSession(storedSession);
    this.current = model;
    this.syncClock();
  }

  async changeGrade({ learnerIndex, grade }) {
    this.learners[learnerIndex].grade = grade;
    await this.state.editLearner(this.learners[learnerIndex].id, { grade });
  }

  async launchApp() {
    Object.assign(this, { current: null, stopClock: null, inForeground: true });
    this.store = await launchStore(this.device);
    // No write should fail. Declining the retry turns a failure into a mismatch instead of a hang.
    this.store.subscribe(({ failedWrite }, previous) => {
      if (!previous.failedWrite) failedWrite?.decide(false);
    });
  }

  /** Kills the app with no chance to save, so the seconds since the last save are given back. */
  async restartApp() {
    await flushWrites();
    jest.clearAllTimers();
    this.assertTimeIsSaved();
    if (this.current) this.current.remainingSeconds = this.readStoredSeconds();
    await this.launchApp();
  }

  readStoredSeconds() {
    const query = 'SELECT remainingSeconds FROM sessions WHERE id = ?';
    return this.device.database.rows(query, [this.current.id])[0].remainingSeconds;
  }

  assertTimeIsSaved() {
    if (!this.current?.remainingSeconds) return;
    const unsavedSeconds = this.readStoredSeconds() - this.current.remainingSeconds;
    expect(ALLOWED_UNSAVED_SECONDS).toContain(unsavedSeconds);
  }

  /** Every answer, mark, verdict and end time is stored, under the learner who made it. */
  assertSessionsMatchModel() {
    const rows = this.device.database.rows(
      `SELECT id, profileId, grade, status, endedAt, position, remainingSeconds,
         (SELECT json_group_array(json_array(questionId, selectedOptionId, correct, marked))
          FROM sessionItems WHERE sessionId = id) AS items
       FROM sessions ORDER BY rowid`
    );
    const toItemRow = ({ question, selectedOptionId, correct, marked }) => [
      question.id,
      selectedOptionId,
      correct === null ? null : Number(correct),
      Number(marked),
    ];
    const expectedRows = this.sessions.map(({ type, batteryIndex, items, ...columns }) => ({
      ...columns,
      items: JSON.stringify(items.map(toItemRow)),
    }));
    expect(rows).toEqual(expectedRows);
  }

  async assertReportsMatchRecount(learner) {
    for (const grade of GRADES) {
      const tallies = await this.state.read((sql) => readSkillTallies(sql, learner.id, grade));
      const entries = tallies.map(({ area, skill, ...tally }) => [`${area} ${skill}`, tally]);
      const sessions = this.sessions.filter(
        (session) => session.profileId === learner.id && session.grade === grade
      );
      expect(Object.fromEntries(entries)).toEqual(recountSkills(sessions));
    }
  }

  async assertMistakesMatchRecount(learner) {
    const mistakes = await this.state.read((sql) => readOpenMistakes(sql, learner.id, 10_000));
    const sessions = this.sessions.filter(({ profileId }) => profileId === learner.id);
    expect(mistakes.map(({ id }) => id).sort()).toEqual(recountOpenMistakes(sessions));
  }
}
