import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useLearner } from '@/hooks/useLearner';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useLanguage } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { dailyPool } from '@/services/bank/shelves';
import { AREAS, type Area } from '@/services/bank/vocabulary';
import { distinct } from '@/services/collections';
import { skillWording } from '@/services/wording';
import { palette, radius, space, tones } from '@/theme';
import { TileView } from '../figures';
import { Copy, Disc, grow, Loading, Row } from '../primitives';

/** Every skill of the learner's grade, in its area's colour. */
export function SkillTiles({ onChoose }: { onChoose: (area: Area, skill: string) => void }) {
  const { grade } = useLearner();
  const language = useLanguage();
  const { fontScale, tablet } = useWindow();
  const bank = usePonderoo((state) => state.bank);
  if (!bank) return <Loading />;
  return (
    <Row wrap testID="skills" style={styles.tiles}>
      {AREAS.flatMap((area) =>
        distinct(dailyPool(bank, grade, area).map(({ skill }) => skill)).map((skill) => (
          <TouchableRipple
            key={`${area} ${skill}`}
            borderless
            role="button"
            onPress={() => onChoose(area, skill)}
            style={[
              styles.tile,
              { flexBasis: (tablet ? 220 : 156) * fontScale, backgroundColor: tones[area].tint },
            ]}
          >
            <>
              <Disc color={palette.card}>
                <TileView image={skillWording(area, skill).emblem} size={38} />
              </Disc>
              <Copy variant="label" color={tones[area].strong} style={grow}>
                {skillWording(area, skill).name[language]}
              </Copy>
            </>
          </TouchableRipple>
        ))
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    padding: space.xs + 2,
    borderRadius: radius.lg,
  },
});
