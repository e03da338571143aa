import type { ReactNode } from 'react';
import { TONE_STYLES, type Tone } from '@/constants/tones';
import type { LabeledAction } from './Banner';
import { joinClassNames } from './class-names';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps extends LabeledAction {
  icon: IconName;
  tone: Tone;
}

/** A tinted shortcut. Place several in a `flex-row flex-wrap gap-2.5` View. */
export function ActionTile({ label, onPress, icon, tone }: ActionTileProps): ReactNode {
  const { backgroundClassName, foreground } = TONE_STYLES[tone];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={joinClassNames(
        'grow items-center gap-1.5 rounded-card px-2 py-3',
        backgroundClassName
      )}>
      <IconTile icon={icon} tone={tone} isOnTint />
      <Text variant="label" weight="bold" tone={foreground} className="min-w-20 text-center">
        {label}
      </Text>
    </Touchable>
  );
}
