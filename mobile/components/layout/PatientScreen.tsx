import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { IsScreenFocusedContext } from '@/components/ui/Sheet';
import type { GradientColors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface PatientScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** A vertical gradient behind the whole screen. */
  gradient?: GradientColors;
  /** An absolutely positioned layer behind the whole screen. */
  background?: ReactNode;
  /** Replaces the offline text on a screen that needs a connection. Null hides the banner. */
  offlineMessage?: string | null;
}

/** The frame of every patient screen: safe areas, the header with Crisis help, and the body. */
export function PatientScreen({
  title,
  header,
  onBack,
  headerLeft,
  headerRight,
  gradient,
  background,
  offlineMessage,
  ...bodyProps
}: PatientScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return (
    <IsScreenFocusedContext value={isFocused}>
      <View className="flex-1 overflow-hidden bg-background">
        {gradient && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
        {background}
        <View style={{ paddingTop: insets.top + 4 }}>
          <ScreenHeader {...{ title, header, onBack, headerLeft, headerRight }} />
        </View>
        {!isOnline && offlineMessage !== null && (
          <View className="pb-2">
            <OfflineBanner message={offlineMessage} />
          </View>
        )}
        <ScreenBody {...bodyProps} />
      </View>
    </IsScreenFocusedContext>
  );
}
