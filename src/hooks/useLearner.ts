import { createContext, use } from 'react';
import { readsAloud, type Learner } from '@/services/learners';

/** Null outside a learner's own screens. */
export const LearnerContext = createContext<Learner | null>(null);

export const useLearner = () => use(LearnerContext)!;

export function useReadsAloud() {
  const learner = use(LearnerContext);
  return learner !== null && readsAloud(learner);
}
