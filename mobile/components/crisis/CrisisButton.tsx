import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { usePatientApp } from '@/hooks/use-patient-app';

export function CrisisButton(): ReactNode {
  const { crisis } = usePatientApp();
  return (
    <Touchable
      label="Crisis help"
      onPress={() => crisis.openSheet({ source: 'button' })}
      className="justify-center rounded-full">
      <View className="flex-row items-center gap-1.5 rounded-full bg-danger-tint px-3.5 py-2">
        <Icon name="call" size={16} tone="danger" />
        <Text
          variant="label"
          weight="bold"
          tone="danger"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          Crisis help
        </Text>
      </View>
    </Touchable>
  );
}
