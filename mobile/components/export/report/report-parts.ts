import type { ExportPeriod, ReportRecords } from '@seaglass/domain/export';
import { type Html, type HtmlValue, html } from '@seaglass/domain/html';
import type { Patient } from '@seaglass/domain/patient';
import { formatDate, formatLocalTime, getLocalDate, getLocalTime } from '@seaglass/domain/time';

export interface Report {
  patient: Patient;
  clinicName: string;
  period: ExportPeriod;
  records: ReportRecords;
  createdAt: number;
  uses24HourClock: boolean;
}

export function formatReportDate(localDate: string): string {
  return `${formatDate(localDate, 'short')} ${localDate.slice(0, 4)}`;
}

export function formatReportTime({ patient, uses24HourClock }: Report, timestamp: number): string {
  const date = formatReportDate(getLocalDate(timestamp, patient.timezone));
  return `${date}, ${formatLocalTime(getLocalTime(timestamp, patient.timezone), uses24HourClock)}`;
}

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount.toLocaleString('en-US')} days`;
}

/** Keeps the line breaks of a user's text, and isolates its direction from its surroundings. */
export function renderUserText(text: string | null): Html {
  return html`<bdi class="text">${text}</bdi>`;
}

export function renderCard(title: string, caption: HtmlValue, content: HtmlValue): Html {
  return html`<div class="card">
    <h3>${title}</h3>
    <p class="muted">${caption}</p>
    ${content}
  </div>`;
}

/** The first column of a `dated` table is as narrow as its dates. */
export function renderTable(headers: string[], rows: HtmlValue[][], className = 'dated'): Html {
  const headerCells = headers.map((header) => html`<th>${header}</th>`);
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`
  );
  return html`<table class="${className}">
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** `lead` stays on one page with the heading. WebKit ignores `break-after: avoid`. */
export function renderSection(title: string, lead: HtmlValue, rest: HtmlValue = null): Html {
  return html`<section>
    <div class="together">
      <h2>${title}</h2>
      ${lead}
    </div>
    ${rest}
  </section>`;
}

export function renderEmptySection(title: string): Html {
  return renderSection(title, html`<p class="muted">Nothing was recorded in this period.</p>`);
}
