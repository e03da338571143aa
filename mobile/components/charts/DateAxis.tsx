import { formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { getSpreadPosition } from './chart-geometry';
import { ChartLabel } from './ChartLabel';
import { getDayX } from './mood-chart-layout';

const WEEK_DAY_COUNT = 7;
const WIDE_CHART_MIN_WIDTH = 480;
const DATE_LABEL_HALF_WIDTH = 20;

export interface DateAxisProps {
  dates: readonly string[];
  width: number;
  height: number;
}

export function DateAxis({ dates, width, height }: DateAxisProps): ReactNode {
  const isWeek = dates.length <= WEEK_DAY_COUNT;
  const rangeLabelCount = width >= WIDE_CHART_MIN_WIDTH ? 5 : 3;
  const labelCount = isWeek ? dates.length : rangeLabelCount;
  const labeledIndexes = Array.from({ length: labelCount }, (_, index) =>
    Math.round(getSpreadPosition(index, labelCount, 0, dates.length - 1))
  );
  const maxLabelX = isWeek ? width : width - DATE_LABEL_HALF_WIDTH;
  return dates.map(
    (date, index) =>
      labeledIndexes.includes(index) && (
        <ChartLabel
          key={date}
          x={Math.min(getDayX(index, dates.length, width), maxLabelX)}
          y={height - 12}>
          {formatDate(date, isWeek ? 'shortWeekday' : 'short')}
        </ChartLabel>
      )
  );
}
