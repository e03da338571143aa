import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';

import { getPeerShortName } from './call-copy';
import type { CallProps } from './call-props';
import { CallStage } from './CallStage';
import { HangUpDialog } from './HangUpDialog';

export function PatientCallRoom(props: CallProps): ReactNode {
  const { sidebar, scrim } = useThemeColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [question, setQuestion] = useState<{ blockedAction?: NavigationAction } | null>(null);
  usePreventRemove(true, ({ data }) => setQuestion({ blockedAction: data.action }));

  const title = (
    <Text
      variant="heading"
      tone="onSidebar"
      headingLevel={1}
      numberOfLines={2}
      maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      className="shrink">
      Visit with {getPeerShortName(props)}
    </Text>
  );
  return (
    <PatientScreen
      header="large"
      headerLeft={title}
      gradient={[sidebar, scrim]}
      offlineMessage={null}
      isScrollable={false}
      isPadded={false}
      avoidsKeyboard={false}>
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 px-3 pt-1" style={{ paddingBottom: insets.bottom + 12 }}>
        <CallStage {...props} onHangUp={() => setQuestion({})} />
      </View>
      {question && (
        <HangUpDialog
          {...props}
          onStay={() => setQuestion(null)}
          onLeft={() => question.blockedAction && navigation.dispatch(question.blockedAction)}
        />
      )}
    </PatientScreen>
  );
}
