import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useClockReading } from '@/hooks/useClock';
import { useDialog } from '@/hooks/useDialog';
import { useGateTries } from '@/hooks/useGateTries';
import { usePinSaving } from '@/hooks/usePinSaving';
import { usePonderoo, usePonderooStore } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { hoursUntilCleared } from '@/services/parentCheck/pin';
import { Copy, PillButton } from '../primitives';
import { SecretDigits } from './SecretDigits';

interface PinStepProps {
  onPass: () => void;
  /** The day's wait ran out while this step was showing. */
  onWaitOver: () => void;
}

export function PinStep({ onPass, onWaitOver }: PinStepProps) {
  const strings = useStrings(parentCheckStrings);
  const { cancel } = useStrings(commonStrings);
  const { offerPin, forgetPin } = usePonderooStore().getState();
  const pin = usePonderoo((state) => state.pin);
  const { locked, refusal, fail } = useGateTries(strings.wrongPin);
  const hoursLeft = useClockReading(1000, (clock) => pin && hoursUntilCleared(pin, clock.now()));
  const dialog = useDialog();
  const saving = usePinSaving();

  useEffect(() => {
    if (hoursLeft === 0) onWaitOver();
  }, [hoursLeft, onWaitOver]);

  const offerWait = () =>
    dialog.show({
      title: strings.forgotTitle,
      message: strings.forgotDetail,
      actions: [
        { label: cancel, icon: X },
        { label: strings.startWait, icon: Hourglass, onPress: () => void saving(forgetPin()) },
      ],
    });

  return (
    <>
      <SecretDigits
        ask={strings.askPin}
        refusal={refusal}
        disabled={locked}
        onEnter={(digits) => (offerPin(digits) ? onPass() : fail())}
      />
      {hoursLeft === null ? (
        <PillButton
          label={strings.forgot}
          icon={CircleQuestionMark}
          look="soft"
          onPress={offerWait}
          style={styles.forgot}
        />
      ) : (
        <Copy variant="small" role="alert" centered>
          {strings.waiting(hoursLeft)}
        </Copy>
      )}
    </>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'center', maxWidth: '100%' } });
