import { calculateMean } from '@seaglass/domain/core';
import { getIntervalDayCount } from '@seaglass/domain/export';
import {
  HEALTH_METRICS,
  HEALTH_METRIC_LABELS,
  formatHealthValue,
  isCompleteSample,
} from '@seaglass/domain/health';
import { type Html, html } from '@seaglass/domain/html';
import { getMoodLabel, listDailyMoods } from '@seaglass/domain/mood';
import { QUESTIONNAIRES, QUESTIONNAIRE_TYPES } from '@seaglass/domain/questionnaire';
import { getLocalDate } from '@seaglass/domain/time';

import { MOOD_LEVELS } from '@/constants/mood-scale';

import { renderChart } from './render-chart';
import {
  type Report,
  formatDayCount,
  formatReportTime,
  renderCard,
  renderEmptySection,
  renderSection,
  renderTable,
} from './report-parts';

const FULL_WIDTH = 670;
const HALF_WIDTH = 315;
const RATE_AXIS_PADDING = 5;

export function renderMoodChart({ records, period }: Report): Html {
  const days = listDailyMoods(records.moodEntries);
  if (days.length === 0) return renderEmptySection('Mood');
  const chart = renderChart({
    period,
    width: FULL_WIDTH,
    kind: 'line',
    values: days.map(({ localDate, mean }) => ({
      localDate,
      value: mean,
    })),
    ticks: MOOD_LEVELS.map((value) => ({ value, label: getMoodLabel(value) })),
  });
  const interval = formatDayCount(getIntervalDayCount(period));
  const caption = `Each dot is the average of ${interval}. A gap means no entries.`;
  return renderSection('Mood', renderCard('Over time', caption, chart));
}

export function renderQuestionnaires(report: Report): Html {
  const { records, period, patient } = report;
  const responses = records.questionnaireResponses;
  if (responses.length === 0) return renderEmptySection('Check-ins');

  const cards = QUESTIONNAIRE_TYPES.map((type) => {
    const { name, items, bands } = QUESTIONNAIRES[type];
    const maxTotal = bands[bands.length - 1]?.maxTotal ?? items.length;
    const values = responses
      .filter((response) => response.type === type)
      .map(({ submittedAt, total }) => ({
        localDate: getLocalDate(submittedAt, patient.timezone),
        value: total,
      }));
    const ticks = [...bands.map(({ minTotal }) => minTotal), maxTotal].map((value) => ({
      value,
      label: String(value),
    }));
    const chart = renderChart({ period, width: HALF_WIDTH, kind: 'connected', values, ticks });
    const caption = `Out of ${maxTotal}. Lower means fewer symptoms.`;
    return values.length > 0 && renderCard(name, caption, chart);
  });
  const rows = responses.map(({ submittedAt, type, total, band, answers }) => [
    formatReportTime(report, submittedAt),
    QUESTIONNAIRES[type].name,
    total,
    band,
    answers.join(' · '),
  ]);
  return renderSection(
    'Check-ins',
    html`<div class="grid">${cards}</div>`,
    renderTable(['When', 'Check-in', 'Score', 'Range', 'Answers (0 to 3)'], rows)
  );
}

/** Absent for a patient who has no samples, because the health link is optional. */
export function renderHealthCharts({ records, period, patient, createdAt }: Report): Html | null {
  const today = getLocalDate(createdAt, patient.timezone);
  const samples = records.healthSamples.filter((sample) => isCompleteSample(sample, today));
  const cards = HEALTH_METRICS.flatMap((metric) => {
    const values = samples.filter((sample) => sample.metric === metric);
    const mean = calculateMean(values.map(({ value }) => value));
    if (mean === null) return [];
    const numbers = values.map(({ value }) => value);
    const isRate = metric === 'heart_rate';
    const axisEnds = isRate
      ? [Math.min(...numbers) - RATE_AXIS_PADDING, Math.max(...numbers) + RATE_AXIS_PADDING]
      : [0, Math.max(1, ...numbers)];
    const ticks = axisEnds.map((value) => ({
      value,
      label: formatHealthValue(metric, value).replace(' steps', ''),
    }));
    const kind = isRate ? 'line' : 'bars';
    const chart = renderChart({ period, width: HALF_WIDTH, kind, values, ticks });
    const caption = `${formatHealthValue(metric, mean)} on average, over ${formatDayCount(values.length)}`;
    return renderCard(HEALTH_METRIC_LABELS[metric], caption, chart);
  });
  if (cards.length === 0) return null;
  return renderSection(
    'Health data',
    html`<div class="grid">${cards.slice(0, 2)}</div>`,
    html`<div class="grid">${cards.slice(2)}</div>`
  );
}
