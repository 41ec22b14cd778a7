import { newLearnerDetails } from '@/services/learners';
import { batteryOf } from '@/services/session/reading';
import { readOpenSession, readSession } from '@/services/storage/sessions';
import { launch } from '@/store';
import { shippedBank } from './shippedBank';
import { testDevice } from './testDevice';

export const findOption = ({ options, correctOptionId }, isCorrect) =>
  options.find(({ id }) => (id === correctOptionId) === isCorrect);

export const createPracticeRequest = (area = 'verbal', skill = undefined) => ({
  type: 'practice',
  area,
  skill,
});

export const createRehearsalRequest = (areas = ['verbal'], form = 'A') => ({
  type: 'rehearsal',
  areas,
  form,
  timed: true,
});

/** Drives the real store, SQL and bank through the actions that the screens call. */
export class StoreDriver {
  /** Launches a store on an empty database, and adds and selects a learner in `grade`. */
  static async launchWithLearner(grade = '2', device = testDevice()) {
    const driver = new StoreDriver(device);
    await driver.restart();
    await driver.addLearner({ grade });
    return driver;
  }

  constructor(device) {
    this.device = device;
    this.bank = shippedBank;
  }

  get state() {
    return this.store.getState();
  }

  get learner() {
    return this.state.learners.find(({ id }) => id === this.learnerId);
  }

  get session() {
    return this.state.session;
  }

  /** Preloads `bank`, because validating it on every launch would dominate the run time. */
  createStore() {
    this.store = launch(this.device);
    this.store.setState({ bank: this.bank, loadBank: async () => this.bank });
  }

  /** Replaces the store with a new one on the same database, as a process restart does. */
  async restart() {
    this.createStore();
    await new Promise((resolve) => this.store.subscribe(({ started }) => started && resolve()));
  }

  async addLearner(details) {
    await this.state.addLearner({ ...newLearnerDetails([]), name: 'Ana', ...details });
    this.learnerId = this.state.learners.at(-1).id;
  }

  /** Returns the questions of the new session. */
  async startSession(request) {
    await this.state.beginSession(this.learner, request);
    return this.session.items.map(({ question }) => question);
  }

  async answerQuestion(order, isCorrect) {
    const optionId = findOption(this.session.items[order].question, isCorrect).id;
    await this.state.send({ type: 'go', order });
    await this.state.send({ type: 'answer', order, optionId });
  }

  finishBattery() {
    return this.state.send({ type: 'finish', area: this.session.currentArea });
  }

  /** Starts and completes a single-battery session, and returns its questions. */
  async playSession(request, isCorrect = (_order) => true) {
    const questions = await this.startSession(request);
    for (const { order } of batteryOf(this.session)) {
      await this.answerQuestion(order, isCorrect(order));
    }
    await this.finishBattery();
    return questions;
  }

  readSession(sessionId = this.session.id) {
    return this.state.read((sql) => readSession(sql, sessionId));
  }

  readOpenSession() {
    return this.state.read((sql) => readOpenSession(sql, this.learnerId));
  }

  readTable(tableName) {
    return this.device.database.rows(`SELECT * FROM ${tableName}`);
  }
}
