import type { ExportPeriod } from '@seaglass/domain/export';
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

const LEFT = 62;
const TOP = 8;
const BOTTOM = 104;

export interface ChartOptions {
  period: ExportPeriod;
  width: number;
  /** Oldest first. */
  values: { localDate: string; value: number; color?: string }[];
  /** Ascending. The first and the last are the ends of the vertical axis. */
  ticks: { value: number; label: string }[];
  /** `daily` breaks the line at a day without a value, and `connected` does not. */
  kind: 'daily' | 'connected' | 'bars';
}

type Mark = ChartPoint & { dayIndex: number; color: string };

function renderLine(marks: Mark[], kind: ChartOptions['kind'], radius: number): Html[] {
  const marksWithGaps = marks.flatMap((mark, index) =>
    kind === 'daily' && marks[index - 1]?.dayIndex !== mark.dayIndex - 1 ? [null, mark] : [mark]
  );
  const path = splitAtGaps(marksWithGaps).map(createCurvePath).join('');
  return [
    html`<path
      d="${path}"
      fill="none"
      stroke="${REPORT_COLORS.primary}"
      stroke-width="${radius / 2}" />`,
    ...marks.map(
      ({ x, y, color }) => html`<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" />`
    ),
  ];
}

function renderBars(marks: Mark[], barWidth: number): Html[] {
  return marks.map(
    ({ x, y, color }) =>
      html`<path d="M${x} ${BOTTOM}V${y}" stroke="${color}" stroke-width="${barWidth}" />`
  );
}

export function renderChart({ period, width, values, ticks, kind }: ChartOptions): Html {
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  const minValue = ticks[0]?.value ?? 0;
  const maxValue = ticks[ticks.length - 1]?.value ?? 1;
  const getY = (value: number): number =>
    BOTTOM - ((BOTTOM - TOP) * (value - minValue)) / (maxValue - minValue);

  const marks = values.map(({ localDate, value, color = REPORT_COLORS.primary }) => {
    const dayIndex = countDaysBetween(period.startDate, localDate);
    const x = getSpreadPosition(dayIndex, dayCount, LEFT + 8, width - 8);
    return { x, y: getY(value), dayIndex, color };
  });
  const plotWidth = width - LEFT;
  const radius = Math.max(1, Math.min(3.5, (0.5 * plotWidth) / marks.length));
  const gridLines = ticks.map(
    ({ value, label }) =>
      html`<path d="M${LEFT} ${getY(value)}H${width}" stroke="${REPORT_COLORS.border}" />
        <text x="${LEFT - 6}" y="${getY(value) + 3}" text-anchor="end">${label}</text>`
  );

  return html`<svg viewBox="0 0 ${width} ${BOTTOM + 20}">
    ${gridLines}
    ${kind === 'bars' ? renderBars(marks, Math.min(14, (0.65 * plotWidth) / dayCount)) : renderLine(marks, kind, radius)}
    <text x="${LEFT}" y="${BOTTOM + 17}">${formatReportDate(period.startDate)}</text>
    <text x="${width}" y="${BOTTOM + 17}" text-anchor="end">
      ${formatReportDate(period.endDate)}
    </text>
  </svg>`;
}
