import type { Html } from '@seaglass/domain/html';

import { THEME_COLORS } from '@/constants/theme';

export const REPORT_COLORS = THEME_COLORS.light;
const { background, border, onPrimary, primary, text, textMuted } = REPORT_COLORS;

export const REPORT_STYLES: Html = {
  markup: `<style>
@page { margin: 40pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${text}; font: 13px/1.45 -apple-system, Roboto, 'Noto Sans', Arial, sans-serif; }
header { padding: 24px 28px; border-radius: 18px; background: ${primary}; color: ${onPrimary}; }
h1 { margin: 6px 0 2px; font-size: 28px; line-height: 1.2; }
h2 { margin: 26px 0 10px; color: ${primary}; font-size: 18px; break-after: avoid; }
h3 { margin: 0; font-size: 14px; }
p { margin: 0; }
table { width: 100%; border-collapse: collapse; }
th { color: ${textMuted}; font-size: 11px; text-align: left; }
th, td { padding: 6px 14px 6px 0; border-bottom: 1px solid ${border}; vertical-align: top; }
tr, .card, .together { break-inside: avoid; }
.dated td:first-child { width: 1%; padding-right: 28px; white-space: nowrap; }
.moods td:nth-child(3) { width: 24%; }
.moods td:nth-child(2) { width: 14%; }
svg { display: block; width: 100%; margin-top: 8px; font-size: 10px; fill: ${textMuted}; }
.brand { font-size: 11px; font-weight: 700; letter-spacing: 1.2px; text-transform: uppercase; }
.tiles { display: flex; gap: 10px; margin-top: 14px; }
.tile { flex: 1; padding: 12px 14px; border-radius: 14px; background: ${background}; }
.figure { font-size: 22px; font-weight: 700; }
.grid { display: flex; flex-wrap: wrap; justify-content: space-between; }
.grid .card { width: 49.2%; }
.card { margin-bottom: 10px; padding: 12px 16px; border: 1px solid ${border}; border-radius: 14px; }
.entry { padding: 8px 0; border-bottom: 1px solid ${border}; }
.entry .muted { break-after: avoid; }
.muted { color: ${textMuted}; font-size: 11.5px; }
.dot { display: inline-block; width: 9px; height: 9px; margin-right: 6px; border-radius: 50%; }
.line { white-space: nowrap; }
.text { white-space: pre-wrap; overflow-wrap: anywhere; }
.new-page { break-before: page; }
footer { margin-top: 24px; }
</style>`,
};
