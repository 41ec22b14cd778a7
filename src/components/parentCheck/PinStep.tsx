import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useClockReading } from '@/hooks/useClock';
import { useDialog } from '@/hooks/useDialog';
import { useLockout } from '@/hooks/useLockout';
import { usePinFailureDialog } from '@/hooks/usePinFailureDialog';
import { usePonderooStore } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { getHoursUntilReset, type ParentPin } from '@/services/parentCheck/pin';
import { Copy, PillButton } from '../primitives';
import { PinInput } from './PinInput';

interface PinStepProps {
  pin: ParentPin;
  onPass: () => void;
  /** Called if the reset delay elapses while this step is mounted. */
  onReset: () => void;
}

export function PinStep({ pin, onPass, onReset }: PinStepProps) {
  const strings = useStrings(parentCheckStrings);
  const { cancel } = useStrings(commonStrings);
  const { savePin, requestPinReset } = usePonderooStore().getState();
  const { isLocked, error, recordFailure } = useLockout(strings.wrongPin);
  const hoursUntilReset = useClockReading(1000, (clock) => getHoursUntilReset(pin, clock.now()));
  const dialog = useDialog();
  const reportIfUnsaved = usePinFailureDialog();

  useEffect(() => {
    if (hoursUntilReset === 0) onReset();
  }, [hoursUntilReset, onReset]);

  function verifyPin(digits: string) {
    if (digits !== pin.digits) return recordFailure();
    // Saving the same digits cancels the pending reset.
    if (hoursUntilReset !== null) void savePin(digits).then(reportIfUnsaved);
    onPass();
  }

  const confirmReset = () =>
    dialog.show({
      title: strings.resetTitle,
      message: strings.resetDetail,
      actions: [
        { label: cancel, icon: X },
        {
          label: strings.confirmReset,
          icon: Timer,
          onPress: () => void requestPinReset(pin).then(reportIfUnsaved),
        },
      ],
    });

  return (
    <>
      <PinInput prompt={strings.pinPrompt} error={error} disabled={isLocked} onSubmit={verifyPin} />
      {hoursUntilReset === null ? (
        <PillButton
          label={strings.forgotPin}
          icon={CircleQuestionMark}
          look="soft"
          onPress={confirmReset}
          style={styles.resetButton}
        />
      ) : (
        <Copy variant="small" role="alert" centered>
          {strings.resetPending(hoursUntilReset)}
        </Copy>
      )}
    </>
  );
}

const styles = StyleSheet.create({ resetButton: { alignSelf: 'center', maxWidth: '100%' } });
