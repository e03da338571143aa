import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_STYLES, type Tone } from '@/constants/tones';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

/** A status pill. The outer row keeps it at its own width in a column and centred in a row. */
export function Badge({ label, tone = 'neutral', icon, isLarge = false }: BadgeProps): ReactNode {
  const { backgroundClassName, foreground } = TONE_STYLES[tone];
  return (
    <View className="max-w-full flex-row items-center">
      <View
        className={joinClassNames(
          'shrink flex-row items-center gap-1 rounded-2xl',
          isLarge ? 'px-3 py-1.5' : 'px-2.5 py-1',
          backgroundClassName
        )}>
        {icon && <Icon name={icon} size={isLarge ? 16 : 13} tone={foreground} />}
        <Text
          variant={isLarge ? 'label' : 'caption'}
          weight="bold"
          tone={foreground}
          className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
