import { keyOf, type Question } from '@/services/bank/question';
import { diceFor, hashText, type Dice } from '@/services/random';
import { advance } from '@/services/session/machine';
import { batteryOf, isOpen } from '@/services/session/reading';
import type { Session, SessionEvent } from '@/services/session/types';
import { SIX_WEEKS_IN_DAYS, type SampleSession } from './households';

const ANSWERS_BEFORE_ABANDONING = 4;

/** The probability of a correct answer varies by skill, and falls with difficulty and `daysAgo`. */
function chooseOption(question: Question, profileId: string, daysAgo: number, random: Dice) {
  const skillOffset = (hashText(`${profileId} ${question.skill}`) % 40) - 20;
  const difficultyPenalty = 7 * (question.difficulty - 3);
  const agePenalty = 0.6 * Math.min(daysAgo, SIX_WEEKS_IN_DAYS);
  const percentCorrect = 82 + skillOffset - difficultyPenalty - agePenalty;
  if (random.between(1, 100) <= percentCorrect) return keyOf(question);
  return random.pick(question.options.filter((option) => option !== keyOf(question)));
}

/** Runs `initial` through the session state machine until it is completed or abandoned. */
export function simulateSession(initial: Session, sample: SampleSession): Session {
  const { daysAgo, blankCount = 0, abandoned } = sample;
  const random = diceFor(initial.id);
  let session = initial;
  let timestamp = Date.parse(initial.startedAt);
  const sendEvent = (event: SessionEvent) => {
    session = advance(session, event, new Date(timestamp).toISOString());
  };

  while (isOpen(session)) {
    sendEvent({ type: 'endBreak' });
    const battery = batteryOf(session);
    const answerCount = abandoned ? ANSWERS_BEFORE_ABANDONING : battery.length - blankCount;
    for (const { order, question } of battery.slice(0, answerCount)) {
      const seconds = random.between(15, 65);
      timestamp += seconds * 1000;
      sendEvent({ type: 'go', order });
      sendEvent({ type: 'spend', seconds });
      const option = chooseOption(question, initial.profileId, daysAgo, random);
      sendEvent({ type: 'answer', order, optionId: option.id });
    }
    sendEvent(abandoned ? { type: 'quit' } : { type: 'finish', area: session.currentArea });
  }
  return session;
}
