import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tones';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for an avatar or a mood face. */
  leading?: ReactNode;
  subtitleLineCount?: number;
  isDestructive?: boolean;
}

export function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

/** The tile, title and subtitle that ListRow and SwitchRow share. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  subtitleLineCount,
  isDestructive,
}: RowContentProps): ReactNode {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View className="flex-1 gap-0.5">
        <Text weight="bold" tone={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}
