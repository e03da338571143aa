import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  accessory: ReactNode;
  onClose: () => void;
}

/** With an accessory, the title moves to a row of its own so that neither is squeezed. */
export function SheetHeader({ title, accessory, onClose }: SheetHeaderProps): ReactNode {
  const heading = (
    <Text variant="title" headingLevel={2} maxFontSizeMultiplier={1.5} className="shrink">
      {title}
    </Text>
  );
  const closeButton = <IconButton icon="close" label="Close" onPress={onClose} className="-mx-3" />;
  return (
    <View className="px-6 pb-1">
      <View className="flex-row items-center justify-between gap-4">
        {accessory ? closeButton : heading}
        {accessory || closeButton}
      </View>
      {accessory ? heading : null}
    </View>
  );
}
