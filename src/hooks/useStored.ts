import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SqlTask } from '@/services/storage/database';
import { usePonderoo } from './usePonderoo';

/**
 * Reads from storage each time the screen comes into view, or the memoised `task` changes.
 * Undefined until this task's first result, so one learner's figures never show under another's name.
 */
export function useStored<T>(task: SqlTask<T>): T | undefined {
  const read = usePonderoo((state) => state.read);
  const [latest, setLatest] = useState<{ task: SqlTask<T>; value: T | undefined }>();

  useFocusEffect(
    useCallback(() => {
      let wanted = true;
      void read(task).then((value) => wanted && setLatest({ task, value }));
      return () => {
        wanted = false;
      };
    }, [read, task])
  );

  return latest?.task === task ? latest.value : undefined;
}
