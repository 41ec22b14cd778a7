import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Language } from '@/i18n/language';
import { keyOf, type Question } from '@/services/bank/question';
import { describeStem } from '@/services/figures';
import { cornerOf, inPlace, stemDrawing } from '@/services/figures/drawing';
import { headroomOf, STEM_PADDING } from '@/services/figures/fit';
import { readHighlights, type Highlight } from '@/services/figures/highlights';
import { signsFor } from '@/services/figures/signs';
import { GAP, type Cell, type PathShape, type StemLayout } from '@/services/figures/types';
import { palette, radius, tones } from '@/theme';
import { Arrive, Glide } from '../motion';
import { DrawingView } from './DrawingView';
import { TileView } from './TileView';

const GLIDE_MS = 1700;
const SIGN_BLEED = 36;

const placed = (cell: Cell, scale: number) => [
  styles.placed,
  { left: cell.x * scale, top: cell.y * scale },
];

function MovingCopy({ mark, cells, scale }: { mark: Highlight; cells: Cell[]; scale: number }) {
  if (!('from' in mark) || mark.kind === 'hop') return null;
  const [from, to] = [cells[mark.from]!, cells[mark.to]!];
  if (!from.image || from.image === GAP) return null;
  return (
    <Glide
      x={(to.x - from.x) * scale}
      y={(to.y - from.y) * scale}
      degrees={mark.kind === 'turn' ? mark.degrees : 0}
      flip={mark.kind === 'flip' ? mark.axis : undefined}
      milliseconds={GLIDE_MS}
      style={placed(from, scale)}
    >
      <TileView image={from.image} size={from.width * scale} />
    </Glide>
  );
}

interface StemViewProps {
  question: Question;
  layout: StemLayout;
  scale: number;
  language: Language;
  /** The highlights of the step or hint that is showing. */
  show: string | null;
}

export const StemView = memo(function StemView({
  question,
  layout,
  scale,
  language,
  show,
}: StemViewProps) {
  const { area, stemImage } = question;
  const { width, height, cells } = layout;
  const drawing = useMemo(() => stemDrawing(layout, area), [layout, area]);
  const label = useMemo(() => describeStem(stemImage!, language), [stemImage, language]);
  const marks = show ? readHighlights(show) : [];
  const { under, over } = signsFor(cells, marks, area);
  const gap = cells.find(({ image }) => image === GAP)!;
  const sheet = (shapes: PathShape[]) => ({ width, height, layers: [inPlace(shapes)] });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="stem"
      style={[styles.card, { paddingVertical: STEM_PADDING + headroomOf(layout) * scale }]}
    >
      <View style={{ width: width * scale, height: height * scale }}>
        <DrawingView drawing={sheet(under)} scale={scale} />
        <DrawingView drawing={drawing} scale={scale} bleed={4} />
        {marks.some(({ kind }) => kind === 'answer') && (
          <View
            testID="answer-in-gap"
            style={[placed(gap, scale), styles.filled, { borderRadius: cornerOf(gap) * scale }]}
          >
            <Arrive from={{ y: -gap.height * scale * 0.4, scale: 1.25 }} spring="settle">
              <TileView image={keyOf(question).image} size={gap.width * scale} />
            </Arrive>
          </View>
        )}
        {marks.map((mark, at) => (
          <MovingCopy key={`${show} ${at}`} mark={mark} cells={cells} scale={scale} />
        ))}
        <DrawingView drawing={sheet(over)} scale={scale} bleed={SIGN_BLEED} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: STEM_PADDING, borderRadius: radius.lg, backgroundColor: palette.card },
  placed: { position: 'absolute' },
  filled: { backgroundColor: palette.card, boxShadow: `0 0 0 2.5px ${tones.right.strong}` },
});
