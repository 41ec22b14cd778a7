import { useState } from 'react';
import { usePonderoo } from './usePonderoo';

/**
 * The learner selected on a parent screen: initially `initialId`, else the active learner, else the
 * first. `choose` does not change the active learner. `learner` is undefined if there are none.
 */
export function useReportedLearner(initialId?: string) {
  const learners = usePonderoo((state) => state.learners);
  const activeId = usePonderoo((state) => state.learnerId);
  const [selectedId, choose] = useState(initialId ?? activeId);
  return { learner: learners.find(({ id }) => id === selectedId) ?? learners[0], choose };
}
