import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { dateFormats } from '@/i18n/dateFormats';
import { homeStrings } from '@/i18n/home';
import { planStrings } from '@/i18n/plan';
import { upTo } from '@/services/collections';
import { palette, radius, space, TARGET, tones } from '@/theme';
import { Copy, grow, RoundButton, Row } from '../primitives';

const WEEK_LENGTH = 7;

interface DayCellProps {
  date: Date;
  today: Date;
  isSelected: boolean;
  onSelect: (date: Date) => void;
}

function DayCell({ date, today, isSelected, onSelect }: DayCellProps) {
  const formatDate = useStrings(dateFormats);
  const isPast = date < today;
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={formatDate.fullDate(date)}
      aria-checked={isSelected}
      disabled={isPast}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isSameDay(date, today) && styles.today,
        isSelected && styles.selected,
        isPast && styles.disabled,
      ]}
    >
      <Copy
        variant="strong"
        color={isSelected ? palette.card : palette.text}
        maxFontSizeMultiplier={1.6}
      >
        {date.getDate()}
      </Copy>
    </TouchableRipple>
  );
}

interface MonthCalendarProps {
  /** Local midnight. Earlier dates are disabled. */
  today: Date;
  value: Date | null;
  onSelect: (date: Date) => void;
}

/** A date picker. Weeks start on Monday, as on Home. */
export function MonthCalendar({ today, value, onSelect }: MonthCalendarProps) {
  const { previousMonth, nextMonth } = useStrings(planStrings);
  const { dayLetters } = useStrings(homeStrings);
  const formatDate = useStrings(dateFormats);
  const [month, setMonth] = useState(() => startOfMonth(value ?? today));
  const mondays = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn: 1 });
  // On narrow phones the card extends into the page padding, to keep its cells `TARGET` wide.
  const gutter = Math.max(0, (useWindow().width - WEEK_LENGTH * TARGET) / 2);
  const marginHorizontal = Math.min(0, gutter - space.md);
  useAnnouncement(formatDate.monthYear(month));

  const renderDay = (date: Date, index: number) =>
    isSameMonth(date, month) ? (
      <DayCell
        key={index}
        date={date}
        today={today}
        isSelected={value !== null && isSameDay(date, value)}
        onSelect={onSelect}
      />
    ) : (
      <View key={index} style={styles.cell} />
    );

  return (
    <View style={[styles.card, { marginHorizontal }]}>
      <Row style={styles.header}>
        <RoundButton
          label={previousMonth}
          icon={ChevronLeft}
          disabled={month <= today}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Copy variant="heading" centered style={grow}>
          {formatDate.monthYear(month)}
        </Copy>
        <RoundButton
          label={nextMonth}
          icon={ChevronRight}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {dayLetters.map((letter, index) => (
          <Copy key={index} variant="small" color={palette.quiet} centered style={grow}>
            {letter}
          </Copy>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatDate.monthYear(month)}>
        {mondays.map((monday) => (
          <View key={monday.getTime()} style={styles.week}>
            {upTo(WEEK_LENGTH).map((index) => renderDay(addDays(monday, index), index))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  header: { paddingHorizontal: space.sm },
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: tones.accent.strong },
  selected: { backgroundColor: tones.accent.strong },
  disabled: { opacity: 0.35 },
});
