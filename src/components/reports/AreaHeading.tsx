import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import type { Area } from '@/services/bank/vocabulary';
import { radius, space, tones } from '@/theme';
import { Copy } from '../primitives';

export function AreaHeading({ area, level = 3 }: { area: Area; level?: number }) {
  const { areas } = useStrings(commonStrings);
  return (
    <View style={[styles.band, { backgroundColor: tones[area].tint }]}>
      <Copy variant="strong" role="heading" aria-level={level} color={tones[area].strong}>
        {areas[area]}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { borderRadius: radius.md, paddingHorizontal: space.snug, paddingVertical: space.xs + 2 },
});
