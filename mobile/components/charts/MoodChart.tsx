import { formatDate, listDates } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { getMoodColor, MOOD_LEVELS } from '@/constants/mood-scale';
import { splitAtGaps } from './chart-geometry';
import { ChartFrame, type LabeledPoint } from './ChartFrame';
import {
  describeMoodChart,
  formatMoodMean,
  getDayX,
  getScoreY,
  PLOT_LEFT,
  type ChartDay,
} from './mood-chart-layout';
import { MoodChartAxes } from './MoodChartAxes';
import { MoodLine } from './MoodLine';

/** With less width per day, the line is thinner so that neighbouring days stay apart. */
const MIN_WIDE_STROKE_DAY_WIDTH = 6;

export interface DateMarker {
  localDate: string;
  label: string;
}

interface MoodChartProps {
  /** Ordered by date. Days outside the range are ignored. */
  days: readonly ChartDay[];
  startDate: string;
  endDate: string;
  /** Drawn as vertical lines and listed below the chart. */
  markers?: readonly DateMarker[];
  height?: number;
}

export function MoodChart({
  days,
  startDate,
  endDate,
  markers = [],
  height = 200,
}: MoodChartProps): ReactNode {
  const colors = useThemeColors();
  const dates = listDates(startDate, endDate);
  const visibleDays = days.filter((day) => dates.includes(day.localDate));
  const visibleMarkers = markers.filter((marker) => dates.includes(marker.localDate));
  const [topY, baselineY] = [getScoreY(5, height), getScoreY(1, height)];
  const getDateX = (date: string, width: number): number =>
    getDayX(dates.indexOf(date), dates.length, width);

  function listPoints(width: number): (LabeledPoint & { mean: number })[] {
    return visibleDays.map(({ localDate, mean }) => ({
      key: localDate,
      label: `${formatDate(localDate, 'short')}: ${formatMoodMean(mean)}`,
      mean,
      x: getDateX(localDate, width),
      y: getScoreY(mean, height),
    }));
  }

  return (
    <View className="gap-1">
      <ChartFrame
        summary={describeMoodChart(visibleDays, dates.length)}
        height={height}
        listPoints={listPoints}>
        {({ width, points, selectedPoint = points[points.length - 1] }) => (
          <>
            <Svg width={width} height={height}>
              {MOOD_LEVELS.map((level) => getScoreY(level, height)).map((y) => (
                <Line
                  key={y}
                  x1={PLOT_LEFT - 4}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={colors.border}
                  strokeDasharray="3 4"
                />
              ))}
              {visibleMarkers.map((marker, index) => (
                <G key={index} transform={`translate(${getDateX(marker.localDate, width)} 0)`}>
                  <Line y1={4} y2={baselineY} stroke={colors.violet} strokeDasharray="4 3" />
                  <Circle cy={4} r={4} fill={colors.violet} />
                </G>
              ))}
              <MoodLine
                segments={splitAtGaps(
                  dates.map((date) => points.find(({ key }) => key === date) ?? null)
                )}
                topY={topY}
                baselineY={baselineY}
                strokeWidth={width / dates.length < MIN_WIDE_STROKE_DAY_WIDTH ? 1.5 : 2.5}
              />
              {selectedPoint && (
                <Circle
                  cx={selectedPoint.x}
                  cy={selectedPoint.y}
                  r={7}
                  fill={getMoodColor(selectedPoint.mean)}
                  stroke={colors.primary}
                  strokeWidth={2}
                />
              )}
            </Svg>
            <MoodChartAxes dates={dates} width={width} height={height} />
          </>
        )}
      </ChartFrame>
      {visibleMarkers.map(({ localDate, label }, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <View className="h-2 w-2 rounded-full bg-violet" />
          <Text variant="caption" tone="muted" className="flex-1">
            {`${formatDate(localDate, 'short')} · ${label}`}
          </Text>
        </View>
      ))}
    </View>
  );
}
