import { keyOf, type Question } from '@/services/bank/question';
import { diceFor, hashText, type Dice } from '@/services/random';
import { advance } from '@/services/session/machine';
import { batteryOf, isOpen } from '@/services/session/reading';
import type { Session, SessionEvent } from '@/services/session/types';
import type { Sitting } from './households';

const ANSWERS_BEFORE_QUITTING = 4;

/** A child has strong and weak skills, finds hard questions hard, and gains over the last weeks. */
function optionChosen(question: Question, profileId: string, daysAgo: number, dice: Dice) {
  const knack = (hashText(`${profileId} ${question.skill}`) % 40) - 20;
  const chance = 82 + knack - 7 * (question.difficulty - 3) - 0.6 * Math.min(daysAgo, 42);
  if (dice.between(1, 100) <= chance) return keyOf(question);
  return dice.pick(question.options.filter((option) => option !== keyOf(question)));
}

/** Plays a new session to its end by the real rules, at a child's pace. */
export function playedOut(opened: Session, { daysAgo, blanks = 0, quits }: Sitting): Session {
  const dice = diceFor(opened.id);
  let session = opened;
  let time = Date.parse(opened.startedAt);
  const send = (event: SessionEvent) =>
    (session = advance(session, event, new Date(time).toISOString()));

  while (isOpen(session)) {
    send({ type: 'endBreak' });
    const battery = batteryOf(session);
    const reached = battery.slice(0, quits ? ANSWERS_BEFORE_QUITTING : battery.length - blanks);
    for (const { order, question } of reached) {
      const seconds = dice.between(15, 65);
      time += seconds * 1000;
      send({ type: 'go', order });
      send({ type: 'spend', seconds });
      const { id } = optionChosen(question, opened.profileId, daysAgo, dice);
      send({ type: 'answer', order, optionId: id });
    }
    send(quits ? { type: 'quit' } : { type: 'finish', area: session.currentArea });
  }
  return session;
}
