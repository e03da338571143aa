import { calculateMean } from '@seaglass/domain/core';
import { type Html, html } from '@seaglass/domain/html';
import { listDailyMoods } from '@seaglass/domain/mood';
import { QUESTIONNAIRES, QUESTIONNAIRE_TYPES } from '@seaglass/domain/questionnaire';
import { formatDate, formatTimezone } from '@seaglass/domain/time';

import {
  calculateReportAdherence,
  renderMedications,
  renderSafetyPlan,
  renderVisits,
} from './care-sections';
import { renderHealthCharts, renderMoodChart, renderQuestionnaires } from './chart-sections';
import { renderChat, renderJournal, renderMoodEntries } from './entry-sections';
import { type Report, formatDayCount, formatReportTime, renderUserText } from './report-parts';
import { REPORT_STYLES } from './report-styles';

function renderTile(label: string, figure: string | number | undefined, caption: string): Html {
  return html`<div class="tile">
    <p class="muted">${label}</p>
    <p class="figure">${figure ?? '–'}</p>
    <p class="muted">${figure === undefined ? 'None recorded' : caption}</p>
  </div>`;
}

function renderSummary(report: Report): Html {
  const { moodEntries, questionnaireResponses, doseLogs } = report.records;
  const days = listDailyMoods(moodEntries);
  const meanMood = calculateMean(days.map(({ mean }) => mean));
  const { percent, takenCount, missedCount } = calculateReportAdherence(report, doseLogs);
  const tiles = [
    renderTile('Average mood', meanMood?.toFixed(1), `of 5, over ${formatDayCount(days.length)}`),
    ...QUESTIONNAIRE_TYPES.map((type) => {
      const latest = questionnaireResponses.filter((response) => response.type === type).pop();
      return renderTile(`Latest ${QUESTIONNAIRES[type].name}`, latest?.total, latest?.band ?? '');
    }),
    renderTile(
      'Doses taken',
      percent === null ? undefined : `${percent}%`,
      `${takenCount} of ${takenCount + missedCount}`
    ),
  ];
  return html`<div class="tiles">${tiles}</div>`;
}

/** Returns a self-contained HTML document for printing. Dated records must be oldest first. */
export function renderReport(report: Report): string {
  const { patient, period, clinicName, createdAt } = report;
  const sections = [
    renderSummary,
    renderMoodChart,
    renderQuestionnaires,
    renderMedications,
    renderHealthCharts,
    renderVisits,
    renderSafetyPlan,
  ].map((renderPart) => renderPart(report));

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Seaglass summary</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <p class="brand">Seaglass · ${clinicName}</p>
          <h1>${renderUserText(patient.displayName)}</h1>
          <p>${formatDate(period.startDate, 'full')} to ${formatDate(period.endDate, 'full')}</p>
        </header>
        ${sections}
        <footer class="muted">
          Made on ${formatReportTime(report, createdAt)}. Time zone:
          ${formatTimezone(patient.timezone)}. This is what you recorded in Seaglass. It is not a
          diagnosis or a medical record.
        </footer>
        ${renderMoodEntries(report)} ${renderJournal(report)} ${renderChat(report)}
      </body>
    </html>`.markup;
}
