import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import {
  Choices,
  Loading,
  mascotFiles,
  Notice,
  Page,
  usePageColumn,
} from '@/components/primitives';
import { ReviewCard } from '@/components/review';
import { useStored } from '@/hooks/useStored';
import { useStrings } from '@/hooks/useStrings';
import { resultsStrings } from '@/i18n/results';
import type { ScreenProps } from '@/navigation/routes';
import { readSession } from '@/services/storage/sessions';

export function ReviewScreen({ route }: ScreenProps<'Review' | 'PastReview'>) {
  const { sessionId } = route.params;
  const strings = useStrings(resultsStrings);
  const column = usePageColumn(true);
  const session = useStored(useCallback((sql) => readSession(sql, sessionId), [sessionId]));
  const [missedOnly, setMissedOnly] = useState(false);

  const items = session?.items ?? [];
  const missed = items.filter(({ correct }) => !correct);
  const inBatteries = session?.type === 'rehearsal' && session.areas.length > 1;
  const filters = [
    { value: false, label: strings.all(items.length) },
    { value: true, label: strings.missedOnly(missed.length) },
  ];

  return (
    <Page title={strings.review} wide list>
      {session ? (
        <FlatList
          data={missedOnly ? missed : items}
          keyExtractor={({ order }) => String(order)}
          renderItem={({ item }) => <ReviewCard item={item} inBatteries={inBatteries} />}
          ListHeaderComponent={
            <Choices
              label={strings.show}
              choices={filters}
              value={missedOnly}
              onChange={setMissedOnly}
            />
          }
          ListEmptyComponent={<Notice picture={mascotFiles.cheering} detail={strings.noneMissed} />}
          // Each card holds many vector paths, so few are drawn at a time.
          initialNumToRender={1}
          maxToRenderPerBatch={2}
          windowSize={7}
          contentContainerStyle={column}
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
