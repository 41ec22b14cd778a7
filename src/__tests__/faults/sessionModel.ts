/**
 * The reference model for the property test: the specification's session rules, written as plain
 * mutation and sharing no code with the app.
 */
const BATTERY_LENGTH = 40;

const getTimeLimit = (grade) => (['K', '1', '2'].includes(grade) ? 1800 : 2100);

export class SessionModel {
  status = 'inProgress';
  position = 0;
  batteryIndex = 0;
  endedAt = null;

  /** The model takes only the id and the questions from the app. */
  constructor({ id, items }, learner, request) {
    this.id = id;
    this.profileId = learner.id;
    this.grade = learner.grade;
    this.type = request.type;
    this.remainingSeconds = request.timed ? getTimeLimit(learner.grade) : null;
    this.items = items.map(({ question }, order) => ({
      order,
      question,
      selectedOptionId: null,
      correct: null,
      marked: false,
    }));
  }

  get isRehearsal() {
    return this.type === 'rehearsal';
  }

  get isOpen() {
    return this.status === 'inProgress' || this.status === 'onBreak';
  }

  get currentItem() {
    return this.items[this.position];
  }

  get battery() {
    const start = this.batteryIndex * BATTERY_LENGTH;
    return this.items.slice(start, start + BATTERY_LENGTH);
  }

  selectOption(optionId) {
    const item = this.currentItem;
    if (this.status !== 'inProgress' || item.correct !== null) return;
    item.selectedOptionId = optionId;
    if (!this.isRehearsal) item.correct = optionId === item.question.correctOptionId;
  }

  setMarked(marked) {
    if (this.status === 'inProgress' && this.isRehearsal) this.currentItem.marked = marked;
  }

  goToItem(order) {
    const inBattery = this.battery.includes(this.items[order]);
    const skipsItem = this.items.slice(0, order).some((item) => item.selectedOptionId === null);
    if (this.status === 'inProgress' && inBattery && (this.isRehearsal || !skipsItem)) {
      this.position = order;
    }
  }

  spendSeconds(seconds, now) {
    if (this.status !== 'inProgress' || this.remainingSeconds === null) return;
    this.remainingSeconds = Math.max(0, this.remainingSeconds - seconds);
    if (this.remainingSeconds === 0) this.finishBattery(now);
  }

  finishBattery(now) {
    const hasBlank = this.battery.some((item) => item.selectedOptionId === null);
    if (this.status !== 'inProgress' || (hasBlank && !this.isRehearsal)) return;
    for (const item of this.battery) {
      item.correct = item.selectedOptionId === item.question.correctOptionId;
    }
    if (this.battery.at(-1) === this.items.at(-1)) {
      Object.assign(this, { status: 'completed', endedAt: now });
      return;
    }
    this.status = 'onBreak';
    this.batteryIndex++;
    this.position = this.battery[0].order;
    if (this.remainingSeconds !== null) this.remainingSeconds = getTimeLimit(this.grade);
  }

  endBreak() {
    if (this.status === 'onBreak') this.status = 'inProgress';
  }

  quitSession(now) {
    if (this.isOpen) Object.assign(this, { status: 'abandoned', endedAt: now });
  }
}

/** Counts the answers of the completed `sessions`, keyed by area and skill. */
export function recountSkills(sessions) {
  const tallies = {};
  const completedSessions = sessions.filter(({ status }) => status === 'completed');
  for (const { question, selectedOptionId } of completedSessions.flatMap(({ items }) => items)) {
    const key = `${question.area} ${question.skill}`;
    const tally = (tallies[key] ??= { attempted: 0, correct: 0, blank: 0 });
    if (selectedOptionId === null) tally.blank++;
    else tally.attempted++;
    if (selectedOptionId === question.correctOptionId) tally.correct++;
  }
  return tallies;
}

/** Replays one learner's `sessions`, oldest first, and returns the open mistakes' question ids. */
export function recountOpenMistakes(sessions) {
  const questionIds = new Set();
  for (const session of sessions) {
    if (session.isRehearsal && session.status !== 'completed') continue;
    for (const { question, correct } of session.items) {
      if (correct === false) questionIds.add(question.id);
      if (correct === true && session.type === 'retry') questionIds.delete(question.id);
    }
  }
  return [...questionIds].sort();
}
