import { groupBy } from '@seaglass/domain/core';
import { type Html, html } from '@seaglass/domain/html';
import {
  type Adherence,
  type DoseLog,
  calculateAdherence,
  countDosesByDate,
} from '@seaglass/domain/medication';
import { SECTION_KEYS, isSafetyPlanEmpty, listEntries } from '@seaglass/domain/safety-plan';

import { getStatusBadge } from '@/components/appointment/appointment-copy';
import { SECTION_COPY } from '@/components/safety-plan/sections';

import {
  type Report,
  formatReportTime,
  renderCard,
  renderEmptySection,
  renderSection,
  renderTable,
  renderUserText,
} from './report-parts';

export function calculateReportAdherence({ period }: Report, doses: DoseLog[]): Adherence {
  return calculateAdherence(countDosesByDate(doses), period.startDate, period.endDate);
}

/** A changed dose gets a row of its own, because each dose log keeps the dose of its day. */
export function renderMedications(report: Report): Html {
  const { records, period } = report;
  const dosesByLabel = groupBy(records.doseLogs, ({ name, dose }) => `${name} ${dose}`);
  const doseRows = [...dosesByLabel].map(([label, doses]) => {
    const { takenCount, missedCount, percent } = calculateReportAdherence(report, doses);
    return [renderUserText(label), takenCount, missedCount, percent !== null && `${percent}%`];
  });
  const asNeededRows = records.medications
    .filter(({ timesOfDay }) => timesOfDay.length === 0)
    .filter(
      ({ startDate, lastDate }) => startDate <= period.endDate && lastDate >= period.startDate
    )
    .map(({ name, dose }) => [renderUserText(`${name} ${dose}`), null, null, 'As needed']);
  const rows = [...doseRows, ...asNeededRows];
  if (rows.length === 0) return renderEmptySection('Medications');
  const table = renderTable(['Medication', 'Taken', 'Missed', 'Share taken'], rows, '');
  return renderSection('Medications', table);
}

export function renderVisits(report: Report): Html {
  const rows = report.records.appointments.map((appointment) => [
    formatReportTime(report, appointment.startAt),
    renderUserText(appointment.expertName),
    getStatusBadge(appointment).label,
  ]);
  if (rows.length === 0) return renderEmptySection('Visits');
  return renderSection('Visits', renderTable(['When', 'With', 'Status'], rows));
}

export function renderSafetyPlan({ records }: Report): Html | null {
  const [plan] = records.safetyPlans;
  if (!plan || isSafetyPlanEmpty(plan)) return null;
  const cards = SECTION_KEYS.map((key) => {
    const lines = listEntries(plan, key).map(
      ({ text, phone }) => html`<p>${renderUserText(text)}${phone && ` · ${phone}`}</p>`
    );
    return lines.length > 0 && renderCard(SECTION_COPY[key].title, null, lines);
  });
  return renderSection('Current safety plan', html`<div class="grid">${cards}</div>`);
}
