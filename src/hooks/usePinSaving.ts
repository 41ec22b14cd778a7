import Check from 'lucide-react-native/icons/check';
import { commonStrings } from '@/i18n/common';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { useDialog } from './useDialog';
import { useStrings } from './useStrings';

/** Waits for a change to the PIN, and tells the parent if it was not stored. */
export function usePinSaving() {
  const { pinNotSaved, pinNotSavedDetail } = useStrings(parentCheckStrings);
  const { ok } = useStrings(commonStrings);
  const dialog = useDialog();
  return async (storing: Promise<boolean>) => {
    if (await storing) return;
    dialog.show({
      title: pinNotSaved,
      message: pinNotSavedDetail,
      actions: [{ label: ok, icon: Check }],
    });
  };
}
