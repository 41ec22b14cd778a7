import Check from 'lucide-react-native/icons/check';
import { commonStrings } from '@/i18n/common';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { useDialog } from './useDialog';
import { useStrings } from './useStrings';

/** Returns a callback for the result of a PIN mutation, which shows a dialog unless `isSaved`. */
export function usePinFailureDialog() {
  const { pinNotSaved, pinNotSavedDetail } = useStrings(parentCheckStrings);
  const { ok } = useStrings(commonStrings);
  const dialog = useDialog();
  return (isSaved: boolean) => {
    if (isSaved) return;
    dialog.show({
      title: pinNotSaved,
      message: pinNotSavedDetail,
      actions: [{ label: ok, icon: Check }],
    });
  };
}
