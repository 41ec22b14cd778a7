import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { parseISO } from 'date-fns/parseISO';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Text } from 'react-native-svg';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { dateFormats } from '@/i18n/dateFormats';
import { reportStrings } from '@/i18n/reports';
import type { Area } from '@/services/bank/vocabulary';
import type { WeekTally } from '@/services/reports/progress';
import { formatPercent, getAccuracy, hasEnoughAttempts } from '@/services/reports/tally';
import { fonts, palette, tones, typeScale } from '@/theme';
import { FullWidthSvg } from './FullWidthSvg';

const PLOT_TOP = 24;
const PLOT_HEIGHT = 96;
const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
const DAY_BASELINE = PLOT_BOTTOM + 18;
const MONTH_BASELINE = DAY_BASELINE + 14;
const CHART_HEIGHT = MONTH_BASELINE + 4;
const VALUE_LABEL_OFFSET = 11;
const COLUMN_WIDTH = 20;

const areConsecutive = (earlier: WeekTally, later: WeekTally) =>
  differenceInCalendarISOWeeks(parseISO(later.weekStart), parseISO(earlier.weekStart)) === 1;

/** Plots the weeks that have enough attempts, from 0 to 100%. A dashed line spans other weeks. */
export function TrendChart({ area, weeks }: { area: Area; weeks: WeekTally[] }) {
  const { trendLabel } = useStrings(reportStrings);
  const { areas } = useStrings(commonStrings);
  const formats = useStrings(dateFormats);
  const color = tones[area].strong;
  const columns = weeks.map((week, index) => ({
    ...week,
    month: formats.month(week.weekStart),
    x: `${(100 * (index + 0.5)) / weeks.length}%`,
    y: PLOT_BOTTOM - getAccuracy(week) * PLOT_HEIGHT,
  }));
  const points = columns.filter(hasEnoughAttempts);
  const segments = points.slice(1).map((end, index) => ({ start: points[index]!, end }));

  return (
    <View accessible role="img" aria-label={trendLabel(areas[area])} testID="trend-chart">
      <FullWidthSvg height={CHART_HEIGHT}>
        <G stroke={tones[area].tint} strokeWidth={COLUMN_WIDTH}>
          {points.map(({ weekStart, x, y }) => (
            <Line key={weekStart} x1={x} x2={x} y1={y} y2={PLOT_BOTTOM} />
          ))}
        </G>
        <Line x1={0} x2="100%" y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={palette.outline} />
        <G stroke={color} strokeWidth={3} strokeLinecap="round">
          {segments.map(({ start, end }) => (
            <Line
              key={end.weekStart}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              strokeDasharray={areConsecutive(start, end) ? undefined : '2 7'}
            />
          ))}
          {points.map(({ weekStart, x, y }) => (
            <Circle key={weekStart} cx={x} cy={y} r={4} fill={palette.card} />
          ))}
        </G>
        <G fontSize={typeScale.caption.fontSize} textAnchor="middle">
          {points.map((point) => (
            <Text
              key={point.weekStart}
              x={point.x}
              y={point.y - VALUE_LABEL_OFFSET}
              fontFamily={fonts.strong}
              fill={color}
              testID="trend-value"
            >
              {formatPercent(point)}
            </Text>
          ))}
          <G fontFamily={fonts.regular} fill={palette.quiet}>
            {columns.map(({ weekStart, month, x }, index) => (
              <Fragment key={weekStart}>
                <Text x={x} y={DAY_BASELINE}>
                  {formats.day(weekStart)}
                </Text>
                {month !== columns[index - 1]?.month && (
                  <Text x={x} y={MONTH_BASELINE}>
                    {month}
                  </Text>
                )}
              </Fragment>
            ))}
          </G>
        </G>
      </FullWidthSvg>
    </View>
  );
}
