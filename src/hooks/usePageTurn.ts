import { useCallback } from 'react';
import { usePonderooStore } from './usePonderoo';

/** Goes to another question of the running session. Past a practice's last one, it finishes. */
export function usePageTurn() {
  const store = usePonderooStore();
  return useCallback(
    (order: number) => {
      const { session, send, changeScene } = store.getState();
      if (order === session?.position) return;
      changeScene();
      void send(
        order === session?.items.length ? { type: 'finish', area: null } : { type: 'go', order }
      );
    },
    [store]
  );
}
