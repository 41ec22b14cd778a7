import type { Question } from '../bank/question';
import { AREAS } from '../bank/vocabulary';
import type { Learner } from '../learners';
import { batteryOf, batterySeconds, isAnswered, isOpen, reachableItems } from './reading';
import type { Session, SessionEvent, SessionItem, SessionRequest } from './types';

interface Opening {
  learner: Pick<Learner, 'id' | 'grade'>;
  ordinal: number;
  request: SessionRequest;
  questions: Question[];
  now: string;
}

export function openSession({ learner, ordinal, request, questions, now }: Opening): Session {
  const rehearsal = request.type === 'rehearsal' ? request : null;
  const skill = (request.type === 'practice' && request.skill) || null;
  return {
    id: `${learner.id}-${ordinal}`,
    profileId: learner.id,
    ordinal,
    type: request.type,
    grade: learner.grade,
    areas: AREAS.filter((area) => questions.some((question) => question.area === area)),
    skill: questions.every((question) => question.skill === skill) ? skill : null,
    form: rehearsal?.form ?? null,
    timed: rehearsal?.timed ?? false,
    status: 'inProgress',
    startedAt: now,
    endedAt: null,
    currentArea: rehearsal && questions[0]!.area,
    remainingSeconds: rehearsal?.timed ? batterySeconds(learner.grade) : null,
    secondsUsed: 0,
    position: 0,
    language: null,
    items: questions.map((question, order) => ({
      order,
      question,
      selectedOptionId: null,
      correct: null,
      marked: false,
      shown: order === 0,
      answeredAt: null,
    })),
  };
}

const withItem = (session: Session, item: SessionItem): Session => ({
  ...session,
  items: session.items.map((other) => (other.order === item.order ? item : other)),
});

const judged = (item: SessionItem): SessionItem => ({
  ...item,
  correct: item.selectedOptionId === item.question.correctOptionId,
});

function show(session: Session, item: SessionItem): Session {
  const moved = { ...session, position: item.order };
  return item.shown ? moved : withItem(moved, { ...item, shown: true });
}

function answer(session: Session, item: SessionItem, optionId: string, now: string): Session {
  const offered = item.question.options.some(({ id }) => id === optionId);
  if (!offered || item.selectedOptionId === optionId) return session;
  const answered = { ...item, selectedOptionId: optionId, answeredAt: now };
  if (session.type === 'rehearsal') return withItem(session, answered);
  return isAnswered(item) ? session : withItem(session, judged(answered));
}

function closeBattery(session: Session, now: string): Session {
  const battery = batteryOf(session);
  const items = session.items.map((item) =>
    item.correct === null && battery.includes(item) ? judged(item) : item
  );
  const next = items.find(({ correct }) => correct === null);
  if (!next) return { ...session, items, status: 'completed', endedAt: now, currentArea: null };
  return {
    ...session,
    items,
    status: 'onBreak',
    currentArea: next.question.area,
    position: next.order,
    remainingSeconds: session.timed ? batterySeconds(session.grade) : null,
  };
}

/** The rules of every kind of session. An event that does not apply returns the same object. */
export function advance(session: Session, event: SessionEvent, now: string): Session {
  const current = session.items[session.position]!;
  if (event.type === 'quit') {
    return isOpen(session) ? { ...session, status: 'abandoned', endedAt: now } : session;
  }
  if (event.type === 'endBreak') {
    return session.status === 'onBreak'
      ? show({ ...session, status: 'inProgress' }, current)
      : session;
  }
  if (session.status !== 'inProgress') return session;

  switch (event.type) {
    case 'answer':
      return event.order === current.order
        ? answer(session, current, event.optionId, now)
        : session;
    case 'mark':
      return session.type === 'rehearsal' && event.order === current.order
        ? withItem(session, { ...current, marked: event.marked })
        : session;
    case 'go': {
      const target = reachableItems(session).find(({ order }) => order === event.order);
      return target && target !== current ? show(session, target) : session;
    }
    case 'language':
      return { ...session, language: event.language };
    case 'spend':
      return spend(session, event.seconds, now);
    case 'finish': {
      const mayFinish = session.type === 'rehearsal' || session.items.every(isAnswered);
      return mayFinish && event.area === session.currentArea ? closeBattery(session, now) : session;
    }
  }
}

function spend(session: Session, seconds: number, now: string): Session {
  const { remainingSeconds, secondsUsed } = session;
  const spent = Math.min(seconds, remainingSeconds ?? seconds);
  if (session.type !== 'rehearsal' || spent <= 0) return session;
  const later = {
    ...session,
    secondsUsed: secondsUsed + spent,
    remainingSeconds: remainingSeconds === null ? null : remainingSeconds - spent,
  };
  return later.remainingSeconds === 0 ? closeBattery(later, now) : later;
}
