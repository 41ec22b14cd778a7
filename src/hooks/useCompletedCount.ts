import { useCallback } from 'react';
import { countCompleted } from '@/services/storage/activity';
import { useLearner } from './useLearner';
import { useStored } from './useStored';

/** How many sessions the learner has completed, which is also how many stickers they have. */
export function useCompletedCount() {
  const { id } = useLearner();
  return useStored(useCallback((sql) => countCompleted(sql, id), [id]));
}
