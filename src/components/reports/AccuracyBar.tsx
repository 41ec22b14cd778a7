import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import type { Area } from '@/services/bank/vocabulary';
import { formatPercent, type AnswerCounts } from '@/services/reports/tally';
import { tones } from '@/theme';
import { FullWidthSvg } from './FullWidthSvg';

interface AccuracyBarProps {
  area: Area;
  counts: AnswerCounts;
  height?: number;
}

/** Hidden from screen readers: the caller prints the same figures as text. */
export function AccuracyBar({ area, counts, height = 14 }: AccuracyBarProps) {
  const { strong, tint } = tones[area];
  const shape = { height, rx: height / 2 };
  return (
    <View aria-hidden>
      <FullWidthSvg height={height}>
        <Rect {...shape} width="100%" fill={tint} />
        {counts.correct > 0 && (
          <Rect {...shape} width={formatPercent(counts)} fill={strong} testID="accuracy-bar" />
        )}
      </FullWidthSvg>
    </View>
  );
}
