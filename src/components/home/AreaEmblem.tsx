import { artFiles } from '@assets/art';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Area } from '@/services/bank/vocabulary';
import { palette, tones } from '@/theme';
import { Art } from '../primitives';

const BLOCKS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [2, 0],
  [2, 1],
  [2, 2],
] as const;

/** What stands for an area wherever a child has to choose one: pictures, shapes or towers. */
export function AreaEmblem({ area, size }: { area: Area; size: number }) {
  const { strong } = tones[area];
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      {area === 'verbal' ? (
        <>
          <Art source={artFiles.kite} size={size * 0.52} />
          <View style={styles.pair}>
            <Art source={artFiles['red-apple']} size={size * 0.52} />
            <Art source={artFiles.pear} size={size * 0.52} />
          </View>
        </>
      ) : (
        <Svg
          width={size}
          height={size}
          viewBox="0 0 60 60"
          stroke={palette.text}
          strokeWidth={2}
          strokeLinejoin="round"
        >
          {area === 'nonverbal' ? (
            <>
              <Path d="M30 4L44 27H16Z" fill={strong} />
              <Circle cx={15} cy={45} r={12} fill={palette.card} />
              <Rect x={34} y={33.5} width={23} height={23} rx={2} fill={strong} />
            </>
          ) : (
            BLOCKS.map(([tower, level]) => (
              <Rect
                key={`${tower}${level}`}
                x={2 + tower * 20}
                y={40 - level * 17}
                width={16}
                height={17}
                rx={3}
                fill={level === tower ? palette.card : strong}
              />
            ))
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  pair: { flexDirection: 'row' },
});
