import { useId, type ReactNode } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { createAreaPath, createCurvePath, type ChartPoint } from './chart-geometry';

interface MoodLineProps {
  /** Runs of consecutive days. */
  segments: readonly ChartPoint[][];
  topY: number;
  baselineY: number;
  strokeWidth: number;
}

export function MoodLine({ segments, topY, baselineY, strokeWidth }: MoodLineProps): ReactNode {
  const colors = useThemeColors();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={topY}
          x2={0}
          y2={baselineY}>
          <Stop offset={0} stopColor={colors.brand} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.brand} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {segments.map((segment, index) =>
        segment.length === 1 ? (
          <Circle
            key={index}
            cx={segment[0]?.x}
            cy={segment[0]?.y}
            r={strokeWidth + 0.5}
            fill={colors.primary}
          />
        ) : (
          <G key={index}>
            <Path d={createAreaPath(segment, baselineY)} fill={`url(#${gradientId})`} />
            <Path
              d={createCurvePath(segment)}
              fill="none"
              stroke={colors.primary}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            />
          </G>
        )
      )}
    </>
  );
}
