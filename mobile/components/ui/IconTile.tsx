import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_STYLES, type Tone } from '@/constants/tones';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** Uses the surface colour as background, for a tile that sits on a tinted card. */
  isOnTint?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  isRound,
  isOnTint,
}: IconTileProps): ReactNode {
  const { backgroundClassName, foreground } = TONE_STYLES[tone];
  return (
    <View
      className={joinClassNames(
        'items-center justify-center',
        isOnTint ? 'bg-surface' : backgroundClassName
      )}
      style={{ width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) }}>
      <Icon name={icon} size={size / 2} tone={foreground} />
    </View>
  );
}
