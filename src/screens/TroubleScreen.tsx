import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useState } from 'react';
import { ParentChallenge } from '@/components/parentCheck';
import { Copy, Notice, Page, PillButton } from '@/components/primitives';
import { DialogContext, useDialog } from '@/hooks/useDialog';
import { usePonderooStore } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { troubleStrings } from '@/i18n/trouble';
import type { StorageFault } from '@/services/storage/database';

interface TroubleScreenProps {
  fault: StorageFault | 'bank' | 'unexpected';
  onRetry: () => void;
}

export function TroubleScreen({ fault, onRetry }: TroubleScreenProps) {
  const store = usePonderooStore();
  const strings = useStrings(troubleStrings);
  const { cancel } = useStrings(commonStrings);
  const { title: parentCheckTitle } = useStrings(parentCheckStrings);
  const dialog = useDialog();
  const presentDialog = use(DialogContext);
  const [checking, setChecking] = useState(false);

  // Any open dialog belongs to a screen that has just been unmounted.
  useEffect(() => presentDialog(null), [presentDialog]);

  function confirmAfresh() {
    const { start } = store.getState();
    setChecking(false);
    dialog.show({
      title: strings.afreshTitle,
      message: strings.afreshDetail,
      actions: [
        { label: cancel, icon: X },
        {
          label: strings.startAfresh,
          icon: Sprout,
          destructive: true,
          onPress: () => void start(true),
        },
      ],
    });
  }

  return checking ? (
    <Page centered>
      <Copy variant="title" role="heading" centered>
        {parentCheckTitle}
      </Copy>
      <ParentChallenge onPass={confirmAfresh} />
      <PillButton label={cancel} icon={X} look="soft" onPress={() => setChecking(false)} />
    </Page>
  ) : (
    <Page centered>
      <Notice {...strings.faults[fault]} />
      <PillButton label={strings.retry} icon={RotateCw} onPress={onRetry} />
      {fault === 'damaged' && (
        <PillButton
          label={strings.startAfresh}
          icon={Sprout}
          look="soft"
          onPress={() => setChecking(true)}
        />
      )}
    </Page>
  );
}
