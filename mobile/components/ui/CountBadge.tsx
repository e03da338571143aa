import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { joinClassNames } from './class-names';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

const TONES = {
  primary: { className: 'bg-primary', foreground: 'onPrimary' },
  danger: { className: 'bg-danger', foreground: 'onDanger' },
  sidebar: { className: 'bg-on-sidebar/15', foreground: 'onSidebar' },
} as const;

interface CountBadgeProps {
  count: number;
  tone?: keyof typeof TONES;
}

/** Renders nothing for 0. The enclosing control's label must state the count. */
export function CountBadge({ count, tone = 'primary' }: CountBadgeProps): ReactNode {
  if (count <= 0) return null;
  const { className, foreground } = TONES[tone];
  return (
    <View className={joinClassNames('min-w-5 items-center rounded-full px-1.5 py-0.5', className)}>
      <Text variant="caption" tone={foreground} maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
