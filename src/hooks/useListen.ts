import Check from 'lucide-react-native/icons/check';
import { use, useCallback } from 'react';
import { commonStrings } from '@/i18n/common';
import type { Language } from '@/i18n/language';
import { DialogContext } from './useDialog';
import { useStrings } from './useStrings';
import { useVoice } from './useVoice';

/** Speech that someone asked for with a tap: unlike reading aloud, it says when there is no voice. */
export function useListen(language?: Language) {
  const { say } = useVoice(language);
  const present = use(DialogContext);
  const common = useStrings(commonStrings);
  return useCallback(
    async (text: string) => {
      const outcome = await say(text);
      if (outcome === 'noVoice') {
        present({ title: common.noVoice, actions: [{ label: common.ok, icon: Check }] });
      }
      return outcome;
    },
    [say, present, common]
  );
}
