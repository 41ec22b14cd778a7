import { useState } from 'react';
import { usePonderoo } from './usePonderoo';

/**
 * Whom a parent's screen is about: at first the learner whose Home is open, or else the first one.
 * Choosing another leaves that Home as it is. `learner` is undefined while there is nobody.
 */
export function useReportedLearner(firstId?: string) {
  const learners = usePonderoo((state) => state.learners);
  const homeId = usePonderoo((state) => state.learnerId);
  const [chosenId, choose] = useState(firstId ?? homeId);
  return { learner: learners.find(({ id }) => id === chosenId) ?? learners[0], choose };
}
