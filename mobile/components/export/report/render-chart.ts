import {
  type DatedValue,
  type ExportPeriod,
  averageByInterval,
  getIntervalDayCount,
} from '@seaglass/domain/export';
import { type Html, html } from '@seaglass/domain/html';
import { countDaysBetween } from '@seaglass/domain/time';

import {
  type ChartPoint,
  createCurvePath,
  getSpreadPosition,
  splitAtGaps,
} from '@/components/charts/chart-geometry';

import { formatReportDate } from './report-parts';
import { REPORT_COLORS } from './report-styles';

const { border, primary } = REPORT_COLORS;
const LEFT = 62;
const TOP = 8;
const BOTTOM = 104;

export interface ChartOptions {
  period: ExportPeriod;
  width: number;
  /** Oldest first. */
  values: DatedValue[];
  /** Ascending. The first and the last are the ends of the vertical axis. */
  ticks: { value: number; label: string }[];
  /** `connected` joins every value. The others show the means of intervals, with gaps. */
  kind: 'line' | 'connected' | 'bars';
}

type Mark = ChartPoint & { dayIndex: number };

function renderLine(marks: Mark[], maxDayGap: number, radius: number): Html[] {
  const marksWithGaps = marks.flatMap((mark, index) =>
    mark.dayIndex - (marks[index - 1]?.dayIndex ?? 0) > maxDayGap ? [null, mark] : [mark]
  );
  const path = splitAtGaps(marksWithGaps).map(createCurvePath).join('');
  return [
    html`<path d="${path}" fill="none" stroke="${primary}" stroke-width="${radius / 2}" />`,
    ...marks.map(
      ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${radius}" fill="${primary}" />`
    ),
  ];
}

function renderBars(marks: Mark[], barWidth: number): Html[] {
  return marks.map(
    ({ x, y }) =>
      html`<path d="M${x} ${BOTTOM}V${y}" stroke="${primary}" stroke-width="${barWidth}" />`
  );
}

export function renderChart({ period, width, values, ticks, kind }: ChartOptions): Html {
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  const minValue = ticks[0]?.value ?? 0;
  const maxValue = ticks[ticks.length - 1]?.value ?? 1;
  const getY = (value: number): number =>
    BOTTOM - ((BOTTOM - TOP) * (value - minValue)) / (maxValue - minValue);

  const intervalDayCount = getIntervalDayCount(period);
  const shownValues = kind === 'connected' ? values : averageByInterval(values, period);
  const marks = shownValues.map(({ localDate, value }) => {
    const dayIndex = countDaysBetween(period.startDate, localDate);
    const x = getSpreadPosition(dayIndex, dayCount, LEFT + 8, width - 8);
    return { x, y: getY(value), dayIndex };
  });
  const plotWidth = width - LEFT;
  const radius = Math.max(1, Math.min(3.5, (0.5 * plotWidth) / marks.length));
  const plot =
    kind === 'bars'
      ? renderBars(marks, Math.min(14, (0.65 * plotWidth * intervalDayCount) / dayCount))
      : renderLine(marks, kind === 'connected' ? Infinity : intervalDayCount, radius);
  const gridLines = ticks.map(
    ({ value, label }) =>
      html`<path d="M${LEFT} ${getY(value)}H${width}" stroke="${border}" />
        <text x="${LEFT - 6}" y="${getY(value) + 3}" text-anchor="end">${label}</text>`
  );

  return html`<svg viewBox="0 0 ${width} ${BOTTOM + 20}">
    ${gridLines} ${plot}
    <text x="${LEFT}" y="${BOTTOM + 17}">${formatReportDate(period.startDate)}</text>
    <text x="${width}" y="${BOTTOM + 17}" text-anchor="end">
      ${formatReportDate(period.endDate)}
    </text>
  </svg>`;
}
