import { escapeHtml } from '@seaglass/domain/html';

import type { Email } from '../adapters/email-sender';
import type { BackendSettings } from '../core/settings';

export interface EmailContent {
  to: string;
  subject: string;
  paragraphs: string[];
  /** A one-time code, shown large after the paragraphs. */
  code?: string;
  link?: { label: string; url: string };
}

// Mail clients ignore stylesheets and web fonts, so the app's light tokens are inlined.
const STYLES = {
  page: "margin:0;padding:24px 12px;background:#F4FAF9;font-family:Nunito,'Segoe UI',Helvetica,Arial,sans-serif",
  table: 'width:100%;max-width:520px;margin:0 auto;border-spacing:0',
  header:
    'padding:20px 28px;border-radius:20px 20px 0 0;background:#0B7A72;color:#FFFFFF;font-size:22px;font-weight:800',
  card: 'padding:28px;border-radius:0 0 20px 20px;background:#FFFFFF;color:#10282A',
  title: 'margin:0 0 16px;font-size:22px;line-height:28px',
  paragraph: 'margin:0 0 16px;font-size:16px;line-height:23px',
  code: 'margin:0;padding:16px;border-radius:12px;background:#DDF4F1;color:#08615B;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center',
  link: 'display:inline-block;padding:14px 24px;border-radius:16px;background:#0B7A72;color:#FFFFFF;font-size:16px;font-weight:700;text-decoration:none',
  footer: 'padding:16px 28px;color:#526769;font-size:12px;line-height:16px',
};

function renderHtml({ subject, paragraphs, code, link }: EmailContent, footer: string): string {
  const blocks = [
    `<h1 style="${STYLES.title}">${escapeHtml(subject)}</h1>`,
    ...paragraphs.map((text) => `<p style="${STYLES.paragraph}">${escapeHtml(text)}</p>`),
    code ? `<p style="${STYLES.code}">${escapeHtml(code)}</p>` : '',
    link
      ? `<a href="${escapeHtml(link.url)}" style="${STYLES.link}">${escapeHtml(link.label)}</a>`
      : '',
  ];
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="${STYLES.page}">
<table role="presentation" style="${STYLES.table}">
<tr><td style="${STYLES.header}">Seaglass</td></tr>
<tr><td style="${STYLES.card}">${blocks.join('\n')}</td></tr>
<tr><td style="${STYLES.footer}">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

/** Renders the HTML and the text part. Every string of `content` is treated as plain text. */
export function renderEmail(settings: BackendSettings, content: EmailContent): Email {
  const { to, subject, paragraphs, code, link } = content;
  const footer = `Sent by Seaglass for ${settings.CLINIC_NAME}. Replies to this email are not read.`;
  const textBlocks = [...paragraphs, code, link && `${link.label}: ${link.url}`, footer];
  return {
    to,
    subject,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: renderHtml(content, footer),
  };
}
