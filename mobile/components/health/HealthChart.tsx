import type { HealthMetric, HealthSample } from '@seaglass/domain/health';
import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { createCurvePath, splitAtGaps } from '@/components/charts/chart-geometry';
import { ChartFrame, type LabeledPoint } from '@/components/charts/ChartFrame';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { DateAxis } from '@/components/charts/DateAxis';
import { getDayX, PLOT_LEFT } from '@/components/charts/mood-chart-layout';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import {
  BASELINE_Y,
  CHART_HEIGHT,
  createValueAxis,
  describeHealthChart,
  describeSample,
} from './health-chart-layout';
import { METRIC_STYLES } from './metric-styles';

const MAX_BAR_WIDTH = 14;
const TICK_LABEL_X = 9;

interface MarksProps {
  dates: readonly string[];
  points: LabeledPoint[];
  selectedPoint?: LabeledPoint;
  width: number;
  color: string;
}

function Bars({ dates, points, selectedPoint, width, color }: MarksProps): ReactNode {
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.62 * (width - PLOT_LEFT)) / dates.length);
  return points.map((point) => (
    <Rect
      key={point.key}
      x={point.x - barWidth / 2}
      y={point.y}
      width={barWidth}
      height={BASELINE_Y - point.y}
      rx={Math.min(4, barWidth / 2)}
      fill={color}
      opacity={selectedPoint && selectedPoint !== point ? 0.35 : 0.85}
    />
  ));
}

function Curve({ dates, points, selectedPoint, color }: MarksProps): ReactNode {
  const segments = splitAtGaps(dates.map((date) => points.find(({ key }) => key === date) ?? null));
  return (
    <>
      <Path d={segments.map(createCurvePath).join('')} fill="none" stroke={color} strokeWidth={2} />
      {points.map((point) => (
        <Circle
          key={point.key}
          cx={point.x}
          cy={point.y}
          r={point === selectedPoint ? 5 : 2}
          fill={color}
        />
      ))}
    </>
  );
}

interface HealthChartProps {
  metric: HealthMetric;
  /** At least one, all of `metric` and within `dates`. A date without a sample stays blank. */
  samples: readonly HealthSample[];
  dates: readonly string[];
}

export function HealthChart({ metric, samples, dates }: HealthChartProps): ReactNode {
  const colors = useThemeColors();
  const axis = createValueAxis(
    metric,
    samples.map(({ value }) => value)
  );
  const Marks = metric === 'heart_rate' ? Curve : Bars;

  function listPoints(width: number): LabeledPoint[] {
    return samples.map((sample) => ({
      key: sample.localDate,
      label: describeSample(sample),
      x: getDayX(dates.indexOf(sample.localDate), dates.length, width),
      y: axis.getY(sample.value),
    }));
  }

  return (
    <ChartFrame
      summary={describeHealthChart(metric, samples, dates.length)}
      height={CHART_HEIGHT}
      listPoints={listPoints}>
      {(chart) => (
        <>
          <Svg width={chart.width} height={CHART_HEIGHT}>
            {axis.ticks.map(({ y }) => (
              <Line
                key={y}
                x1={PLOT_LEFT - 6}
                x2={chart.width}
                y1={y}
                y2={y}
                stroke={colors.border}
              />
            ))}
            <Marks {...chart} dates={dates} color={colors[METRIC_STYLES[metric].tone]} />
          </Svg>
          {axis.ticks.map(({ y, label }) => (
            <ChartLabel key={y} x={TICK_LABEL_X} y={y}>
              {label}
            </ChartLabel>
          ))}
          <DateAxis dates={dates} width={chart.width} height={CHART_HEIGHT} />
        </>
      )}
    </ChartFrame>
  );
}
