import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { TouchableRipple } from 'react-native-paper';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { playerStrings } from '@/i18n/player';
import type { Area } from '@/services/bank/vocabulary';
import { batterySeconds, clockFace } from '@/services/session/reading';
import { palette, radius, tones } from '@/theme';
import { Copy } from '../primitives';

const SIZE = 56;

export function Countdown({ area }: { area: Area }) {
  const strings = useStrings(playerStrings);
  const hidden = usePonderoo((state) => state.hiddenCountdownSessionId === state.session!.id);
  const setHidden = usePonderoo((state) => state.setCountdownHidden);
  const duration = usePonderoo(({ session }) => batterySeconds(session!.grade));
  const seconds = usePonderoo(
    ({ session, unspentSeconds }) => session!.remainingSeconds! - unspentSeconds
  );
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={hidden ? strings.showTimer : strings.hideTimer(clockFace(seconds))}
      onPress={() => setHidden(!hidden)}
      style={styles.disc}
    >
      {hidden ? (
        <EyeOff color={palette.quiet} size={22} />
      ) : (
        // The ring only displays: it never plays, and takes a new time only with a new key.
        <CountdownCircleTimer
          key={seconds}
          duration={duration}
          initialRemainingTime={Math.max(seconds, 0.01)}
          size={SIZE}
          strokeWidth={4}
          colors={tones[area].strong}
          trailColor={tones[area].tint}
        >
          {() => (
            <Copy variant="label" testID="countdown" maxFontSizeMultiplier={1.1}>
              {clockFace(seconds)}
            </Copy>
          )}
        </CountdownCircleTimer>
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
});
