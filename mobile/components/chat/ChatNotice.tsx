import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';

interface ChatNoticeProps {
  icon: IconName;
  text: string;
}

/** A line that stays above a chat. Its text grows less, so that the thread keeps room to scroll. */
export function ChatNotice({ icon, text }: ChatNoticeProps): ReactNode {
  return (
    <View className="mx-5 mb-1.5 flex-row items-center gap-2.5 rounded-input border border-border bg-surface px-3 py-2.5">
      <Icon name={icon} size={18} tone="muted" />
      <Text
        variant="label"
        tone="muted"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        className="flex-1">
        {text}
      </Text>
    </View>
  );
}
