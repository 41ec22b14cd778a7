import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Language } from '@/i18n/language';
import { playerStrings } from '@/i18n/player';
import { isAnswered } from '@/services/session/reading';
import type { SessionItem } from '@/services/session/types';
import { palette, radius, TARGET, tones } from '@/theme';
import { Copy, Disc } from '../primitives';

interface QuestionChipProps {
  item: SessionItem;
  language: Language;
  current?: boolean;
  onJump: (order: number) => void;
}

/** A rehearsal question's number: dashed until it is answered, then filled; flagged if marked. */
export const QuestionChip = memo(function QuestionChip({
  item,
  language,
  current,
  onJump,
}: QuestionChipProps) {
  const { question: name, states } = playerStrings[language];
  const { area, formPosition } = item.question;
  const answered = isAnswered(item);
  const label = [
    name(formPosition!),
    answered ? states.answered : states.unanswered,
    item.marked && states.marked,
  ];
  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityState={{ selected: current }}
      onPress={() => onJump(item.order)}
      style={({ pressed }) => [
        styles.chip,
        answered
          ? { backgroundColor: tones[area].strong, borderColor: tones[area].strong }
          : styles.blank,
        current && styles.current,
        pressed && styles.pressed,
      ]}
    >
      <Copy
        variant="strong"
        color={answered ? palette.card : palette.text}
        maxFontSizeMultiplier={1.6}
      >
        {formPosition}
      </Copy>
      {item.marked && (
        <View style={styles.flag}>
          <Disc size={20} color={palette.sunny}>
            <Flag color={palette.text} fill={palette.text} size={12} />
          </Disc>
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  chip: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.md,
  },
  blank: { borderStyle: 'dashed', borderColor: palette.outline, backgroundColor: palette.card },
  current: { borderStyle: 'solid', borderWidth: 3, borderColor: palette.text },
  pressed: { opacity: 0.6 },
  flag: { position: 'absolute', top: -6, right: -6 },
});
