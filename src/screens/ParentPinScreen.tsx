import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SecretDigits } from '@/components/parentCheck';
import { Copy, Page, Panel, PillButton } from '@/components/primitives';
import { useDialog } from '@/hooks/useDialog';
import { useOnce } from '@/hooks/useOnce';
import { usePinSaving } from '@/hooks/usePinSaving';
import { usePonderoo, usePonderooStore } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { parentAreaStrings } from '@/i18n/parentArea';
import { parentPinStrings } from '@/i18n/parentPin';
import { palette } from '@/theme';

/** A new PIN on its way in: `first` waits to be repeated. */
type Entry = { first?: string; mismatched?: boolean };

export function ParentPinScreen() {
  const { pin: title } = useStrings(parentAreaStrings);
  const { cancel } = useStrings(commonStrings);
  const strings = useStrings(parentPinStrings);
  const { choosePin, dropPin, changeScene } = usePonderooStore().getState();
  const isOn = usePonderoo(({ pin }) => pin !== null);
  const dialog = useDialog();
  const saving = usePinSaving();
  const [entry, setEntry] = useState<Entry | null>(null);

  function showKeypad(shown: boolean) {
    changeScene();
    setEntry(shown ? {} : null);
  }

  const enter = useOnce(async (digits: string) => {
    if (!entry?.first) return setEntry({ first: digits });
    if (digits !== entry.first) return setEntry({ mismatched: true });
    await saving(choosePin(digits));
    showKeypad(false);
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
          onPress: () => void saving(dropPin()),
        },
      ],
    });

  return entry ? (
    <Page title={title} centered>
      <SecretDigits
        ask={entry.first ? strings.repeat : strings.choose}
        refusal={entry.mismatched ? strings.mismatch : null}
        onEnter={enter}
      />
      <PillButton
        label={cancel}
        icon={X}
        look="soft"
        onPress={() => showKeypad(false)}
        style={styles.cancel}
      />
    </Page>
  ) : (
    <Page title={title}>
      <Panel title={isOn ? strings.isOn : strings.isOff} icon={isOn ? Lock : LockOpen}>
        <Copy color={palette.quiet}>{strings.why}</Copy>
        <PillButton
          label={isOn ? strings.change : strings.set}
          icon={KeyRound}
          onPress={() => showKeypad(true)}
        />
        {isOn && (
          <PillButton label={strings.remove} icon={LockOpen} look="soft" onPress={confirmRemove} />
        )}
      </Panel>
      <Panel title={strings.ifForgotten} icon={Hourglass}>
        <Copy color={palette.quiet}>{strings.forgottenHelp}</Copy>
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: 'center' } });
