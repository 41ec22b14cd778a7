import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import type { Area } from '@/services/bank/vocabulary';
import { radius, space, tones } from '@/theme';
import { Copy } from '../primitives';
import { AreaEmblem } from './AreaEmblem';

interface AreaTileProps {
  area: Area;
  /** Undefined while it is being read. */
  answeredToday: number | undefined;
  isCompact: boolean;
  onPress: () => void;
}

export function AreaTile({ area, answeredToday, isCompact, onPress }: AreaTileProps) {
  const { areas } = useStrings(commonStrings);
  const { today } = useStrings(homeStrings);
  const { tablet, height } = useWindow();
  const { strong, tint } = tones[area];
  const phoneEmblemSize = isCompact ? 44 : 60;
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => onPress()}
      style={[styles.tile, tablet && { minHeight: height * 0.32 }, { backgroundColor: tint }]}
    >
      <>
        <AreaEmblem area={area} size={tablet ? height * 0.14 : phoneEmblemSize} />
        <Copy variant={tablet ? 'title' : 'label'} color={strong} style={styles.name}>
          {areas[area]}
        </Copy>
        <Copy variant={tablet ? 'body' : 'small'} color={strong}>
          {answeredToday === undefined ? ' ' : today(answeredToday)}
        </Copy>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.snug,
    borderRadius: radius.xl,
  },
  name: { marginTop: space.sm },
});
