import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Drawing } from '@/services/figures/drawing';

interface DrawingViewProps {
  drawing: Drawing;
  /** Pixels for each unit. */
  scale: number;
  /** Units by which the drawing may spill over each edge. */
  bleed?: number;
}

/** Paints a drawing's paths over its parent, from the parent's top left corner. */
export const DrawingView = memo(function DrawingView({
  drawing,
  scale,
  bleed = 0,
}: DrawingViewProps) {
  // On iOS and Android, `Svg` truncates its size to integers, which would change the scale.
  const width = Math.ceil((drawing.width + 2 * bleed) * scale);
  const height = Math.ceil((drawing.height + 2 * bleed) * scale);
  const paths = drawing.layers.flatMap((layer, layerAt) =>
    layer.shapes.flatMap((shape, at) =>
      'd' in shape ? (
        <Path
          key={`${layerAt} ${at}`}
          d={shape.d}
          transform={[layer.scale, 0, 0, layer.scale, layer.x, layer.y]}
          fill={shape.fill ?? 'none'}
          stroke={shape.stroke}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.dash}
        />
      ) : (
        []
      )
    )
  );
  if (paths.length === 0) return null;
  return (
    <View style={[styles.over, { left: -bleed * scale, top: -bleed * scale }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-bleed} ${-bleed} ${width / scale} ${height / scale}`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {paths}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ over: { position: 'absolute', pointerEvents: 'none' } });
