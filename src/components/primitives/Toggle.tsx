import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette, radius, space, TARGET, tones } from '@/theme';
import { AdaptiveRow } from './AdaptiveRow';
import { IconDisc } from './IconDisc';
import { TitledText } from './TitledText';

interface ToggleProps {
  title: string;
  detail: string;
  icon: LucideIcon;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch: the platform's own is smaller than a child's thumb. */
export function Toggle({ title, detail, icon, on, onChange }: ToggleProps) {
  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <AdaptiveRow
        leading={<IconDisc icon={icon} />}
        trailing={
          <View style={[styles.track, on && styles.trackOn]}>
            <View style={styles.thumb}>
              {on && <Check color={tones.accent.strong} size={16} strokeWidth={3} />}
            </View>
          </View>
        }
        style={styles.content}
      >
        <TitledText title={title} detail={detail} />
      </AdaptiveRow>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, borderRadius: radius.sm },
  content: { gap: space.snug },
  track: {
    width: 52,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: tones.accent.strong },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
  },
});
