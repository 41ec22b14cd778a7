import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { palette, space, tones } from '@/theme';
import { Art, mascotFiles } from './Art';
import { Copy } from './Copy';

interface NoticeProps {
  title?: string;
  detail?: string;
  picture?: number;
}

/** The mascot with a few words: a welcome, an empty list or an error. */
export function Notice({ title, detail, picture = mascotFiles.pondering }: NoticeProps) {
  const { tablet, isShort } = useWindow();
  const phonePictureSize = isShort ? 80 : 136;
  return (
    <View style={styles.notice}>
      <Art source={picture} size={tablet ? 220 : phonePictureSize} />
      {title && (
        <Copy variant="headline" role="heading" centered>
          {title}
        </Copy>
      )}
      {detail && (
        <Copy color={palette.quiet} centered>
          {detail}
        </Copy>
      )}
    </View>
  );
}

export function Loading() {
  const { loading } = useStrings(commonStrings);
  return (
    <ActivityIndicator
      aria-label={loading}
      size="large"
      color={tones.accent.strong}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  loading: { flexGrow: 1, padding: space.xl },
});
