import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { joinClassNames } from './class-names';
import { useThemeColors } from './use-theme-colors';

const WEIGHT_CLASS_NAMES = {
  normal: 'font-normal',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const VARIANTS = {
  display: { className: 'text-display', weight: 'extrabold' },
  title: { className: 'text-title', weight: 'extrabold' },
  heading: { className: 'text-heading', weight: 'bold' },
  body: { className: 'text-body', weight: 'normal' },
  label: { className: 'text-label', weight: 'semibold' },
  caption: { className: 'text-caption', weight: 'bold' },
} as const;

export type TextVariant = keyof typeof VARIANTS;
export type TextTone = ColorName | 'muted';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A colour token. Set colour here and weight through `weight`, never through `className`. */
  tone?: TextTone;
  weight?: keyof typeof WEIGHT_CLASS_NAMES;
  /** Gives the text the heading role. */
  headingLevel?: 1 | 2 | 3;
}

export function useToneColor(tone: TextTone): string {
  return useThemeColors()[tone === 'muted' ? 'textMuted' : tone];
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight = VARIANTS[variant].weight,
  headingLevel,
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const color = useToneColor(tone);
  const headingProps = headingLevel && ({ role: 'heading', 'aria-level': headingLevel } as const);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={joinClassNames(VARIANTS[variant].className, WEIGHT_CLASS_NAMES[weight], className)}
      style={[{ color }, style]}
      {...headingProps}
      {...textProps}
    />
  );
}
