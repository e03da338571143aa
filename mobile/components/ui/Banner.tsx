import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_STYLES } from '@/constants/tones';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS = {
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
  neutral: 'information-circle-outline',
} as const;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: LabeledAction;
  /** Further controls. They wrap below the text on narrow screens. */
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
  children,
}: BannerProps): ReactNode {
  const { backgroundClassName, foreground } = TONE_STYLES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      className={joinClassNames(
        'flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-button px-4 py-3',
        backgroundClassName
      )}>
      <LiveRegion
        accessible
        role={isAlert ? 'alert' : 'status'}

        className="shrink grow basis-52 flex-row items-center gap-3">
        <Icon name={icon} tone={foreground} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text weight="bold" tone={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" tone={foreground}>
            {message}
          </Text>
        </View>
      </LiveRegion>
      {action && (
        <Touchable
          {...action}
          className="max-w-full items-center justify-center rounded-[14px] bg-surface px-4">
          <Text variant="label" weight="bold" tone={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {children}
    </View>
  );
}
