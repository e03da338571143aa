import { calculateMean } from '@seaglass/domain/core';
import { HEALTH_METRICS, HEALTH_METRIC_LABELS, formatHealthValue } from '@seaglass/domain/health';
import { type Html, html } from '@seaglass/domain/html';
import { getMoodLabel, listDailyMoods } from '@seaglass/domain/mood';
import { QUESTIONNAIRES, QUESTIONNAIRE_TYPES } from '@seaglass/domain/questionnaire';
import { getLocalDate } from '@seaglass/domain/time';

import { MOOD_LEVELS, getMoodColor } from '@/constants/mood-scale';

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

export function renderMoodChart({ records, period }: Report): Html {
  const days = listDailyMoods(records.moodEntries);
  if (days.length === 0) return renderEmptySection('Mood');
  const chart = renderChart({
    period,
    width: FULL_WIDTH,
    kind: 'daily',
    values: days.map(({ localDate, mean }) => ({
      localDate,
      value: mean,
      color: getMoodColor(mean),
    })),
    ticks: MOOD_LEVELS.map((value) => ({ value, label: getMoodLabel(value) })),
  });
  const caption = "Each dot is one day's average. A gap is a day without an entry.";
  return renderSection('Mood', renderCard('Day by day', caption, chart));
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
export function renderHealthCharts({ records, period }: Report): Html | null {
  const cards = HEALTH_METRICS.flatMap((metric) => {
    const values = records.healthSamples.filter((sample) => sample.metric === metric);
    const mean = calculateMean(values.map(({ value }) => value));
    if (mean === null) return [];
    const maxValue = Math.max(1, ...values.map(({ value }) => value));
    const ticks = [
      { value: 0, label: '0' },
      { value: maxValue, label: formatHealthValue(metric, maxValue).replace(' steps', '') },
    ];
    const chart = renderChart({ period, width: HALF_WIDTH, kind: 'bars', values, ticks });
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
