import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PinInput } from '@/components/parentCheck';
import { Copy, Page, Panel, PillButton } from '@/components/primitives';
import { useDialog } from '@/hooks/useDialog';
import { useOnce } from '@/hooks/useOnce';
import { usePinFailureDialog } from '@/hooks/usePinFailureDialog';
import { usePonderoo, usePonderooStore } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { parentAreaStrings } from '@/i18n/parentArea';
import { parentPinStrings } from '@/i18n/parentPin';
import { palette } from '@/theme';

/** The state of the new-PIN form. `digits` is the first entry, which the second must match. */
type PinDraft = { digits?: string; hasMismatch?: boolean };

export function ParentPinScreen() {
  const { pin: title } = useStrings(parentAreaStrings);
  const { cancel } = useStrings(commonStrings);
  const strings = useStrings(parentPinStrings);
  const { savePin, removePin, changeScene } = usePonderooStore().getState();
  const hasPin = usePonderoo(({ pin }) => pin !== null);
  const dialog = useDialog();
  const reportIfUnsaved = usePinFailureDialog();
  const [draft, setDraft] = useState<PinDraft | null>(null);

  function setKeypadVisible(isVisible: boolean) {
    changeScene();
    setDraft(isVisible ? {} : null);
  }

  const submitDigits = useOnce(async (digits: string) => {
    if (!draft?.digits) return setDraft({ digits });
    if (digits !== draft.digits) return setDraft({ hasMismatch: true });
    reportIfUnsaved(await savePin(digits));
    setKeypadVisible(false);
  });

  const confirmRemove = () =>
    dialog.show({
      title: strings.removeTitle,
      message: strings.removeDetail,
      actions: [
        { label: cancel, icon: X },
        {
          label: strings.confirmRemove,
          icon: LockOpen,
          destructive: true,
          onPress: () => void removePin().then(reportIfUnsaved),
        },
      ],
    });

  return draft ? (
    <Page title={title} centered>
      <PinInput
        prompt={draft.digits ? strings.confirmPrompt : strings.enterPrompt}
        error={draft.hasMismatch ? strings.mismatch : null}
        onSubmit={submitDigits}
      />
      <PillButton
        label={cancel}
        icon={X}
        look="soft"
        onPress={() => setKeypadVisible(false)}
        style={styles.cancel}
      />
    </Page>
  ) : (
    <Page title={title}>
      <Panel title={hasPin ? strings.enabled : strings.disabled} icon={hasPin ? Lock : LockOpen}>
        <Copy color={palette.quiet}>{strings.description}</Copy>
        <PillButton
          label={hasPin ? strings.change : strings.set}
          icon={KeyRound}
          onPress={() => setKeypadVisible(true)}
        />
        {hasPin && (
          <PillButton label={strings.remove} icon={LockOpen} look="soft" onPress={confirmRemove} />
        )}
      </Panel>
      <Panel title={strings.resetTitle} icon={Hourglass}>
        <Copy color={palette.quiet}>{strings.resetDetail}</Copy>
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: 'center' } });
