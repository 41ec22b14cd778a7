import { StyleSheet, View } from 'react-native';
import { upTo } from '@/services/collections';
import { palette, tones } from '@/theme';
import { Glide } from '../motion';

const PIECES = 18;
const COLORS = [
  palette.sunny,
  tones.accent.strong,
  tones.quantitative.strong,
  tones.nonverbal.strong,
];

/** One short burst of paper, from the middle of its parent. */
export function Celebration() {
  return (
    <View style={styles.origin}>
      {upTo(PIECES).map((piece) => {
        const angle = (piece / PIECES) * 2 * Math.PI;
        const reach = 90 + (piece % 3) * 25;
        return (
          <Glide
            key={piece}
            x={Math.cos(angle) * reach}
            y={Math.sin(angle) * reach * 0.7}
            degrees={200 + piece * 40}
            milliseconds={1100}
            style={[styles.piece, { backgroundColor: COLORS[piece % COLORS.length] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 12, height: 7, borderRadius: 2 },
});
