import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useHistoryPages } from '@/hooks/useHistoryPages';
import { useStrings } from '@/hooks/useStrings';
import { historyStrings } from '@/i18n/history';
import type { Learner } from '@/services/learners';
import { palette, radius, space } from '@/theme';
import { Loading, Notice, usePageColumn } from '../primitives';
import { SessionEntry } from './SessionEntry';

export function HistoryList({ learner, header }: { learner: Learner; header: ReactElement }) {
  const strings = useStrings(historyStrings);
  const columnStyle = usePageColumn();
  const { sessions, loadNextPage } = useHistoryPages(learner.id);
  return (
    <FlatList
      testID="history-list"
      data={sessions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <SessionEntry session={item} showGrade={item.grade !== learner.grade} style={styles.card} />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        sessions ? (
          <Notice title={strings.emptyTitle} detail={strings.emptyDetail(learner.name)} />
        ) : (
          <Loading />
        )
      }
      onEndReached={() => loadNextPage()}
      onEndReachedThreshold={1}
      initialNumToRender={7}
      windowSize={7}
      contentContainerStyle={[columnStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // FlatList does not measure `gap`, so its offsets are exact only if the rows use margins.
  content: { gap: 0 },
  header: { gap: space.snug, marginBottom: space.snug },
  card: {
    marginBottom: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.snug,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
});
