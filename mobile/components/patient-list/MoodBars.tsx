import { calculateMean } from '@seaglass/domain/core';
import { isLowDay } from '@seaglass/domain/mood';
import type { ReactNode } from 'react';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { getMoodColor } from '@/constants/mood-scale';

const BAR_WIDTH = 7;
const BAR_STEP = 10;
const POINT_HEIGHT = 5.2;
const CHART_HEIGHT = 5 * POINT_HEIGHT;
const GAP_HEIGHT = 3;

function describeMoodBars(means: readonly (number | null)[]): string {
  const loggedMeans = means.filter((mean) => mean !== null);
  const average = calculateMean(loggedMeans);
  if (average === null) return `No mood logged in ${means.length} days`;
  const lowDayCount = loggedMeans.filter((mean) => isLowDay({ mean })).length;
  return `Mood on ${loggedMeans.length} of ${means.length} days, ${lowDayCount} low, average ${average.toFixed(1)} of 5`;
}

/**
 * One bar per day, oldest first. A day without a mood is a grey dash. A page has hundreds of bars,
 * so they are plain DOM elements and not react-native-svg components.
 */
export function MoodBars({ means }: { means: readonly (number | null)[] }): ReactNode {
  const colors = useThemeColors();
  return (
    <svg
      role="img"
      aria-label={describeMoodBars(means)}
      width={means.length * BAR_STEP}
      height={CHART_HEIGHT}>
      {means.map((mean, index) => {
        const height = mean === null ? GAP_HEIGHT : mean * POINT_HEIGHT;
        return (
          <rect
            key={index}
            x={index * BAR_STEP}
            y={CHART_HEIGHT - height}
            width={BAR_WIDTH}
            height={height}
            rx={Math.min(3, height / 2)}
            fill={mean === null ? colors.border : getMoodColor(mean)}
          />
        );
      })}
    </svg>
  );
}
