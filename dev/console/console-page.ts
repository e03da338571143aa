import escapeHtml from 'escape-html';

import { urls } from '../urls';
import type { MailRecord, PushRecord } from './records';

export interface TestLogin {
  email: string;
  displayName: string;
  role: string;
}

interface ConsoleState {
  testLogins: readonly TestLogin[];
  mail: MailRecord[];
  pushes: PushRecord[];
  offsetMs: number;
}

const VISIBLE_RECORD_COUNT = 30;
const MINUTE_MS = 60_000;
const clockSteps = [
  { label: '+30 minutes', minutes: 30 },
  { label: '+4 hours', minutes: 4 * 60 },
  { label: '+1 day', minutes: 24 * 60 },
  { label: '+7 days', minutes: 7 * 24 * 60 },
];

function formatTime(instant: number): string {
  return new Date(instant).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' });
}

function renderList<T>(
  items: readonly T[],
  renderItem: (item: T, index: number) => string,
  emptyText: string
): string {
  const rows = items
    .slice(0, VISIBLE_RECORD_COUNT)
    .map((item, index) => `<li>${renderItem(item, index)}</li>`);
  return rows.length > 0 ? `<ul>${rows.join('')}</ul>` : `<p class="muted">${emptyText}</p>`;
}

function renderLogin({ email, displayName, role }: TestLogin): string {
  const url = role === 'patient' ? urls.patient : urls.portal;
  return `<a href="${url}" target="_blank">${escapeHtml(displayName)}</a>
    <span class="badge">${escapeHtml(role)}</span> <code>${escapeHtml(email)}</code>`;
}

function renderMail({ subject, to, text, html, receivedAt }: MailRecord, index: number): string {
  const frame = html
    ? `<iframe sandbox title="HTML part" srcdoc="${escapeHtml(html)}"></iframe>`
    : '';
  return `<details ${index === 0 ? 'open' : ''}>
    <summary><strong>${escapeHtml(subject)}</strong>
    <span class="muted">${escapeHtml(to.join(', '))} · ${formatTime(receivedAt)}</span></summary>
    <pre>${escapeHtml(text)}</pre>${frame}</details>`;
}

function renderPush({ title, body, userId, receivedAt }: PushRecord): string {
  return `<strong>${escapeHtml(title)}</strong> ${escapeHtml(body)}
    <span class="muted">${escapeHtml(userId)} · ${formatTime(receivedAt)}</span>`;
}

function renderClock(offsetMs: number): string {
  const stepButtons = clockSteps.map(
    ({ label, minutes }) =>
      `<button name="offsetMs" value="${offsetMs + minutes * MINUTE_MS}">${label}</button>`
  );
  return `<p class="time">${formatTime(Date.now() + offsetMs)}</p>
    <p class="muted">${offsetMs === 0 ? 'Real time' : 'Shifted'}, in the app and the functions.
    Scheduled jobs run every minute and after each move.</p>
    <form method="post" action="/clock">${stepButtons.join('')}
    <button name="offsetMs" value="0">Back to real time</button>
    <button formaction="/jobs">Run jobs now</button></form>`;
}

export function renderConsolePage({ testLogins, mail, pushes, offsetMs }: ConsoleState): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Seaglass dev console</title><link rel="stylesheet" href="/console.css"></head><body>
    <header><h1>Seaglass dev console</h1><nav>
      <a href="${urls.patient}" target="_blank">Patient preview</a>
      <a href="${urls.portal}" target="_blank">Staff portal</a>
      <a href="/">Refresh</a></nav></header>
    <main><div>
      <section><h2>Clock</h2>${renderClock(offsetMs)}</section>
      <section><h2>Test logins</h2>${renderList(testLogins, renderLogin, 'The seed has no logins.')}</section>
    </div><div>
      <section><h2>Mail</h2>${renderList(mail, renderMail, 'No mail yet. Ask for a sign-in code, then refresh.')}</section>
      <section><h2>Pushes</h2>${renderList(pushes, renderPush, 'No pushes yet.')}</section>
    </div></main></body></html>`;
}
