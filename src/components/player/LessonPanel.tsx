import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Lesson } from '@/hooks/useLesson';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { playerStrings } from '@/i18n/player';
import { palette, radius, space } from '@/theme';
import { grow, PillButton, Row, share } from '../primitives';
import { LessonControls, LessonHeading, LessonText, StepDots } from './LessonParts';

const ROOMY_HEIGHT = 740;

interface LessonPanelProps {
  lesson: Lesson;
  /** The controls stand beside the text, not under it. */
  wide: boolean;
  onNext: () => void;
}

export function LessonPanel({ lesson, wide, onNext }: LessonPanelProps) {
  const { next } = useStrings(playerStrings);
  const { height, tablet, isWideTablet } = useWindow();
  const isRow = wide && isWideTablet;
  return (
    <View testID="lesson" style={[styles.panel, isRow && styles.wide]}>
      <View role="alert" style={[grow, styles.words]}>
        <LessonHeading lesson={lesson}>
          <StepDots lesson={lesson} />
        </LessonHeading>
        <ScrollView key={lesson.step} tabIndex={0} nestedScrollEnabled persistentScrollbar>
          <LessonText lesson={lesson} roomy={tablet || height >= ROOMY_HEIGHT} />
        </ScrollView>
      </View>
      <Row wrap style={isRow && styles.wideControls}>
        <LessonControls lesson={lesson} />
        <PillButton label={next} icon={ArrowRight} iconLast onPress={onNext} style={share} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    gap: space.xs,
    paddingHorizontal: space.snug,
    paddingVertical: space.sm + 2,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  wide: {
    flexDirection: 'row',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { gap: 2 },
  wideControls: { minWidth: 290, alignSelf: 'center' },
});
