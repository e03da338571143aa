import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui/Text';
import { findNearestPoint, type ChartPoint } from './chart-geometry';

const INITIAL_WIDTH = 280;
const TOOLTIP_WIDTH = 200;
const TOOLTIP_OFFSET = 44;

export interface LabeledPoint extends ChartPoint {
  key: string;
  /** Shown when the point is touched. */
  label: string;
}

interface ChartFrameProps<Point extends LabeledPoint> {
  /** Spoken instead of the drawing. */
  summary: string;
  height: number;
  listPoints: (width: number) => Point[];
  children: (chart: { width: number; points: Point[]; selectedPoint?: Point }) => ReactNode;
}

/** Measures the available width, speaks the summary, and shows a point's value on touch. */
export function ChartFrame<Point extends LabeledPoint>({
  summary,
  height,
  listPoints,
  children,
}: ChartFrameProps<Point>): ReactNode {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [selectedKey, setSelectedKey] = useState<string>();
  const points = listPoints(width);
  const selectedPoint = points.find((point) => point.key === selectedKey);

  function selectNearestPoint(event: GestureResponderEvent): void {
    setSelectedKey(findNearestPoint(points, event.nativeEvent.locationX)?.key);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A hidden tab reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
      style={{ height }}>
      <View className="absolute inset-0">{children({ width, points, selectedPoint })}</View>
      {selectedPoint && <Tooltip point={selectedPoint} chartWidth={width} />}
      {/* Has no children, so that `locationX` is always relative to the chart. */}
      <View
        testID="chart-touch-area"
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestPoint}
        onResponderMove={selectNearestPoint}
      />
    </View>
  );
}

function Tooltip({ point, chartWidth }: { point: LabeledPoint; chartWidth: number }): ReactNode {
  const left = Math.min(Math.max(point.x - TOOLTIP_WIDTH / 2, 0), chartWidth - TOOLTIP_WIDTH);
  const top = point.y > TOOLTIP_OFFSET ? point.y - TOOLTIP_OFFSET : point.y + TOOLTIP_OFFSET / 2;
  return (
    <View className="absolute items-center" style={{ left, top, width: TOOLTIP_WIDTH }}>
      <View className="rounded-lg bg-text px-2.5 py-1.5">
        <Text variant="caption" tone="background" className="text-center">
          {point.label}
        </Text>
      </View>
    </View>
  );
}
