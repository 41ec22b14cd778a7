import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import type { PageMetrics } from './metrics';

interface PageFrameProps {
  ref?: Ref<ScrollView>;
  questionId: string;
  metrics: PageMetrics;
  prompt: ReactNode;
  board: ReactNode;
  /** Its space is kept from the start, so nothing moves when feedback appears. */
  panel?: ReactNode;
}

export function PageFrame({ ref, questionId, metrics, prompt, board, panel }: PageFrameProps) {
  const { width, wordsBeside, room, panelHeight } = metrics;
  const reserved = panel && <View style={{ height: panelHeight }}>{panel}</View>;
  return (
    <ScrollView
      ref={ref}
      testID={`question-${questionId}`}
      persistentScrollbar
      contentContainerStyle={styles.content}
    >
      {wordsBeside ? (
        <View style={[styles.page, styles.split, { width }]}>
          <View style={styles.words}>
            {prompt}
            {reserved}
          </View>
          <View style={{ width: room.width }}>{board}</View>
        </View>
      ) : (
        <View style={[styles.page, { width }]}>
          {prompt}
          {board}
          {reserved}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', paddingBottom: space.sm },
  page: { flexGrow: 1, gap: space.sm },
  split: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.lg },
});
