import { stickerFiles } from '@assets/art/stickers';
import { StyleSheet, View } from 'react-native';
import { Art, Copy, Loading, Page, Row, Tag } from '@/components/primitives';
import { useCompletedCount } from '@/hooks/useCompletedCount';
import { useLearner } from '@/hooks/useLearner';
import { useStrings } from '@/hooks/useStrings';
import { useReadAloud } from '@/hooks/useVoice';
import { useWindow } from '@/hooks/useWindow';
import { homeStrings } from '@/i18n/home';
import { resultsStrings } from '@/i18n/results';
import { albumOf } from '@/services/activity/stickers';
import { palette, radius, space } from '@/theme';

function Album({ completed }: { completed: number }) {
  const { albumCount, albumEmpty } = useStrings(resultsStrings);
  const summary = completed > 0 ? albumCount(completed) : albumEmpty;
  const album = albumOf(useLearner().id, completed);
  const slotSize = useWindow().tablet ? 120 : 88;
  const slotStyle = [styles.slot, { width: slotSize, height: slotSize }];
  useReadAloud(summary);
  return (
    <>
      <Copy color={palette.quiet} centered>
        {summary}
      </Copy>
      <Row wrap aria-hidden style={styles.album}>
        {album.map(({ sticker, copies }) =>
          copies === 0 ? (
            <View key={sticker} style={[slotStyle, styles.empty]} />
          ) : (
            <View key={sticker} testID="sticker" style={[slotStyle, styles.filled]}>
              <Art source={stickerFiles[sticker]} size={slotSize * 0.73} />
              <View style={styles.copies}>{copies > 1 && <Tag label={`×${copies}`} />}</View>
            </View>
          )
        )}
      </Row>
    </>
  );
}

export function StickersScreen() {
  const { stickers } = useStrings(homeStrings);
  const completed = useCompletedCount();
  return (
    <Page title={stickers} wide>
      {completed === undefined ? <Loading /> : <Album completed={completed} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  album: { justifyContent: 'center', gap: space.snug },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
  },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.hairline },
  filled: { backgroundColor: palette.card },
  copies: { position: 'absolute', right: -4, bottom: -4 },
});
