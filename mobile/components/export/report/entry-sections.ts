import { type Html, html } from '@seaglass/domain/html';
import { getMoodLabel } from '@seaglass/domain/mood';

import { getMoodColor } from '@/constants/mood-scale';

import {
  type Report,
  formatReportDate,
  formatReportTime,
  renderEmptySection,
  renderSection,
  renderTable,
  renderUserText,
} from './report-parts';

export function renderMoodEntries({ records }: Report): Html | null {
  if (records.moodEntries.length === 0) return null;
  const rows = [...records.moodEntries]
    .sort(
      (first, second) =>
        first.localDate.localeCompare(second.localDate) || first.loggedAt - second.loggedAt
    )
    .map(({ localDate, score, tags, note }) => [
      formatReportDate(localDate),
      html`<span class="line"
        ><i class="dot" style="background: ${getMoodColor(score)}"></i>${getMoodLabel(score)}</span
      >`,
      renderUserText(tags.join(', ')),
      renderUserText(note),
    ]);
  const table = renderTable(['Day', 'Mood', 'Tags', 'Note'], rows, 'dated moods');
  return html`<div class="new-page">${renderSection('Mood entries', null, table)}</div>`;
}

/** Private text starts on a page of its own, so that the other pages can be handed over without it. */
function renderPrivateEntries(
  report: Report,
  title: string,
  entries: { createdAt: number; text: string; author?: string }[]
): Html {
  if (entries.length === 0) return renderEmptySection(title);
  const blocks = [...entries]
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(
      ({ createdAt, text, author = null }) =>
        html`<div class="entry">
          <p class="muted">
            ${author && html`<b>${author}</b> · `}${formatReportTime(report, createdAt)}
          </p>
          <p>${renderUserText(text)}</p>
        </div>`
    );
  return html`<div class="new-page">${renderSection(title, null, blocks)}</div>`;
}

export function renderJournal(report: Report): Html | null {
  const entries = report.records.journalEntries;
  return entries ? renderPrivateEntries(report, 'Vent Zone', entries) : null;
}

export function renderChat(report: Report): Html | null {
  const entries = report.records.chatMessages?.map((message) => ({
    ...message,
    author: message.role === 'user' ? 'You' : 'Companion (AI, not clinical advice)',
  }));
  return entries ? renderPrivateEntries(report, 'Companion chat', entries) : null;
}
