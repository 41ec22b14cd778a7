import { useCallback } from 'react';
import type { Language } from '@/i18n/language';
import { usePonderoo } from './usePonderoo';
import { useLanguage } from './useStrings';

/** One page's item in the running session, and what can be done to it. */
export function usePlayedItem(order: number) {
  const send = usePonderoo((state) => state.send);
  const narrator = usePonderoo((state) => state.narrator);
  const screenLanguage = useLanguage();
  return {
    item: usePonderoo(({ session }) => session!.items[order]!),
    inView: usePonderoo(
      ({ session }) => session!.position === order && session!.status === 'inProgress'
    ),
    language: usePonderoo(({ session }) => session!.language) ?? screenLanguage,
    choose: useCallback(
      (optionId: string) => void send({ type: 'answer', order, optionId }),
      [send, order]
    ),
    setLanguage: useCallback(
      (language: Language) => {
        narrator.stop();
        void send({ type: 'language', language });
      },
      [send, narrator]
    ),
  };
}
