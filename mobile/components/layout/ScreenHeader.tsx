import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrisisButton } from '@/components/crisis/CrisisButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { useGoBack } from './use-go-back';

const NAVIGATION_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface ScreenHeaderProps {
  title?: string;
  /** `large` is for a tab or a screen with no way back. */
  header?: 'large' | 'back' | 'close';
  /** Replaces the navigation of the back or close button, and of Android's back button. */
  onBack?: () => void;
  /** Replaces the title. */
  headerLeft?: ReactNode;
  /** Shown before Crisis help. */
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  header = 'back',
  onBack,
  headerLeft,
  headerRight,
}: ScreenHeaderProps): ReactNode {
  const isLarge = header === 'large';
  return (
    <View className="flex-row items-center gap-1 px-5 py-1">
      {!isLarge && <NavigationButton kind={header} onBack={onBack} />}
      <View className="flex-1 flex-row items-center">
        {headerLeft ??
          (title !== undefined && (
            <Text
              variant={isLarge ? 'display' : 'heading'}
              headingLevel={1}
              numberOfLines={isLarge ? 1 : 2}
              adjustsFontSizeToFit={isLarge}
              maxFontSizeMultiplier={isLarge ? 1 : CHROME_MAX_FONT_SCALE}
              className="shrink">
              {title}
            </Text>
          ))}
      </View>
      {headerRight}
      <CrisisButton />
    </View>
  );
}

function NavigationButton({
  kind,
  onBack,
}: {
  kind: 'back' | 'close';
  onBack?: () => void;
}): ReactNode {
  const goBack = useGoBack();
  useHardwareBack(useIsFocused() && onBack ? onBack : null);
  return (
    <IconButton
      {...NAVIGATION_BUTTONS[kind]}
      onPress={onBack ?? goBack}
      className="-ml-3 -mr-0.5"
    />
  );
}
