import { useCallback, useState } from 'react';
import {
  HISTORY_PAGE_SIZE,
  readHistoryPage,
  type CompletedSession,
} from '@/services/storage/history';
import { useOnce } from './useOnce';
import { usePonderoo } from './usePonderoo';
import { useStored } from './useStored';

/** A learner's completed sessions, newest first. `sessions` is undefined until page one loads. */
export function useHistoryPages(profileId: string) {
  const read = usePonderoo((state) => state.read);
  const firstPage = useStored(useCallback((sql) => readHistoryPage(sql, profileId), [profileId]));
  const [olderPagesById, setOlderPagesById] = useState<Record<string, CompletedSession[][]>>({});
  const olderPages = olderPagesById[profileId] ?? [];

  const lastPage = olderPages[olderPages.length - 1] ?? firstPage;
  // Undefined when the last page is short, which marks the end of the history.
  const cursor = lastPage?.[HISTORY_PAGE_SIZE - 1]?.ordinal;

  const loadNextPage = useOnce(async () => {
    if (cursor === undefined) return;
    const page = await read((sql) => readHistoryPage(sql, profileId, cursor));
    if (page) setOlderPagesById((current) => ({ ...current, [profileId]: [...olderPages, page] }));
  });

  return { sessions: firstPage?.concat(...olderPages), loadNextPage };
}
