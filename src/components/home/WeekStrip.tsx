import { artFiles } from '@assets/art';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { homeStrings } from '@/i18n/home';
import type { Week } from '@/services/activity/week';
import { palette, radius, space, tones } from '@/theme';
import { Art, Copy, Disc } from '../primitives';

/** A star for each day of this week with an answer. A day without one costs nothing. */
export function WeekStrip({ week }: { week: Week | undefined }) {
  const { dayLetters, daysThisWeek } = useStrings(homeStrings);
  const activeDays = week?.activeDays ?? [];
  return (
    <View
      accessible
      role="img"
      aria-label={daysThisWeek(activeDays.filter(Boolean).length)}
      style={styles.strip}
    >
      {dayLetters.map((letter, day) => (
        <View key={day} style={styles.day}>
          <View style={[styles.ring, day === week?.todayIndex && styles.today]}>
            <Disc size={30} color={activeDays[day] ? tones.verbal.tint : palette.page}>
              {activeDays[day] && <Art source={artFiles.star} size={22} />}
            </Disc>
          </View>
          <Copy variant="small" color={palette.quiet}>
            {letter}
          </Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    padding: space.sm,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  day: { flex: 1, alignItems: 'center' },
  ring: { borderWidth: 2, borderRadius: radius.pill, borderColor: palette.hairline },
  today: { borderColor: tones.accent.strong },
});
