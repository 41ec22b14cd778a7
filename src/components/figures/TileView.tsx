import { pictureFiles } from '@assets/pictures';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { tileDrawing } from '@/services/figures/drawing';
import { TILE } from '@/services/figures/types';
import { DrawingView } from './DrawingView';

export const TileView = memo(function TileView({ image, size }: { image: string; size: number }) {
  const drawing = tileDrawing(image);
  const scale = size / TILE;
  const pictures = drawing.layers
    .flatMap(({ shapes }) => shapes)
    .filter((shape) => 'picture' in shape);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {pictures.map(({ picture, x, y, size: side }, at) => (
        <Image
          key={at}
          source={pictureFiles[picture]}
          fadeDuration={0}
          style={[
            styles.picture,
            { left: x * scale, top: y * scale, width: side * scale, height: side * scale },
          ]}
        />
      ))}
      <DrawingView drawing={drawing} scale={scale} />
    </View>
  );
});

const styles = StyleSheet.create({ picture: { position: 'absolute' } });
