import type { ColorName } from './theme';

export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'info' | 'violet' | 'neutral';

interface ToneStyle {
  backgroundClassName: string;
  foreground: ColorName;
}

/** Each tone's tinted background, and the foreground that reaches 4.5:1 on it. */
export const TONE_STYLES: Record<Tone, ToneStyle> = {
  primary: { backgroundClassName: 'bg-primary-tint', foreground: 'onPrimaryTint' },
  danger: { backgroundClassName: 'bg-danger-tint', foreground: 'danger' },
  warning: { backgroundClassName: 'bg-warning-tint', foreground: 'warning' },
  success: { backgroundClassName: 'bg-success-tint', foreground: 'success' },
  info: { backgroundClassName: 'bg-info-tint', foreground: 'info' },
  violet: { backgroundClassName: 'bg-violet-tint', foreground: 'violet' },
  neutral: { backgroundClassName: 'bg-surface-muted', foreground: 'textMuted' },
};
