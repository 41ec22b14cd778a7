import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { playerStrings } from '@/i18n/player';
import { upTo } from '@/services/collections';
import { batteryOf } from '@/services/session/reading';
import { palette, radius, space, tones } from '@/theme';
import { Copy, grow, RoundButton, Row } from '../primitives';
import { Countdown } from './Countdown';
import { BAR } from './metrics';
import { NavigatorStrip } from './NavigatorStrip';

export const TopBar = memo(function TopBar({ onLeave }: { onLeave: () => void }) {
  const strings = useStrings(playerStrings);
  const common = useStrings(commonStrings);
  const { tablet, isShort } = useWindow();
  const { at, total, area, form, timed } = usePonderoo(
    useShallow(({ session }) => {
      const { position, items, form, timed } = session!;
      const battery = batteryOf(session!);
      const at = position - battery[0]!.order + 1;
      return { at, total: battery.length, area: items[position]!.question.area, form, timed };
    })
  );
  useAnnouncement(strings.progress(at, total));

  return (
    <Row style={[styles.bar, tablet && styles.tablet]}>
      <RoundButton label={strings.leave} icon={X} onPress={onLeave} />
      {form ? (
        <Copy
          variant={tablet ? 'title' : 'label'}
          style={!isShort && grow}
          maxFontSizeMultiplier={1.3}
        >
          {[common.areas[area], common.form(form)].join(tablet ? ' · ' : '\n')}
        </Copy>
      ) : (
        <View style={styles.track}>
          {upTo(total).map((step) => (
            <View
              key={step}
              style={[styles.segment, step < at && { backgroundColor: tones[area].strong }]}
            />
          ))}
        </View>
      )}
      {form && isShort && <NavigatorStrip />}
      <View accessible role="img" aria-label={strings.progress(at, total)}>
        <Copy variant="strong" testID="progress" maxFontSizeMultiplier={1.3}>
          {at} / {total}
        </Copy>
      </View>
      {timed && <Countdown area={area} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: { minHeight: BAR.top, paddingHorizontal: space.snug, gap: space.snug },
  tablet: { paddingHorizontal: space.lg },
  track: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 10, borderRadius: radius.pill, backgroundColor: palette.hairline },
});
