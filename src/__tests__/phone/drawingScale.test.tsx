import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { DrawingView } from '@/components/figures/DrawingView';
import { inPlace } from '@/services/figures/drawing';

test('a drawing with a fractional size keeps its scale in the native SVG view', () => {
  const scale = 0.509;
  const drawing = { width: 650, height: 100, layers: [inPlace([{ d: 'M0 0L650 100' }])] };
  render(<DrawingView drawing={drawing} scale={scale} />);

  const { style, vbWidth, vbHeight } = screen.UNSAFE_getByType('RNSVGSvgView').props;
  const { width, height } = StyleSheet.flatten(style);
  expect(width / vbWidth).toBeCloseTo(scale, 5);
  expect(height / vbHeight).toBeCloseTo(scale, 5);
});
