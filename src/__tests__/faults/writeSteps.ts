import { AREAS, FORM_LENGTH } from '@/services/bank/vocabulary';
import { upTo } from '@/services/collections';
import { findOption } from '../support/StoreDriver';
import { LEARNERS } from './harness';

// A step takes the store's state and causes exactly one write transaction.

const [learner, , sibling] = LEARNERS;

const sendEvent = (event) => (state) => state.send(event);

const beginSession = (request) => (state) => state.beginSession(learner, request);

/** Answers every third question incorrectly. */
export const answerItem = (order) => (state) => {
  const option = findOption(state.session.items[order].question, order % 3 !== 0);
  return state.send({ type: 'answer', order, optionId: option.id });
};

const answerItems = (firstOrder, itemCount) =>
  upTo(itemCount).flatMap((index) => [
    ...(index > 0 ? [sendEvent({ type: 'go', order: firstOrder + index })] : []),
    answerItem(firstOrder + index),
  ]);

/** A timed all-three rehearsal with 120 answers. Its second battery ends by timeout. */
export const REHEARSAL_STEPS = [
  beginSession({ type: 'rehearsal', areas: AREAS, form: 'A', timed: true }),
  ...AREAS.flatMap((area, index) => [
    ...(index > 0 ? [sendEvent({ type: 'endBreak' })] : []),
    ...answerItems(index * FORM_LENGTH, FORM_LENGTH),
    sendEvent({ type: 'mark', order: (index + 1) * FORM_LENGTH - 1, marked: true }),
    sendEvent({ type: 'spend', seconds: 4 }),
    sendEvent(index === 1 ? { type: 'spend', seconds: 1800 } : { type: 'finish', area }),
  ]),
];

/** The writes that a rehearsal does not make. */
export const HOUSEHOLD_STEPS = [
  (state) => state.changeSettings({ uiLanguage: 'es' }),
  (state) => state.editLearner(learner.id, { name: 'Ana María' }),
  beginSession({ type: 'practice', area: 'verbal' }),
  ...answerItems(0, 10),
  sendEvent({ type: 'finish', area: null }),
  beginSession({ type: 'retry' }),
  ...answerItems(0, 2),
  beginSession({ type: 'quick' }),
  sendEvent({ type: 'language', language: 'en' }),
  sendEvent({ type: 'quit' }),
  (state) => state.beginSession(sibling, { type: 'quick' }),
  answerItem(0),
  (state) => state.removeLearner(sibling.id),
  (state) => state.addLearner({ ...sibling, name: 'Dani' }),
];
