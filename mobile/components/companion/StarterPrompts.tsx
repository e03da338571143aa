import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const STARTERS = [
  { text: "I can't switch off", icon: 'moon-outline', tone: 'violet' },
  { text: 'I feel anxious', icon: 'pulse-outline', tone: 'info' },
  { text: 'I had a hard day', icon: 'rainy-outline', tone: 'primary' },
  { text: 'Help me prepare for my visit', icon: 'calendar-outline', tone: 'warning' },
] as const;

export function StarterPrompts({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  return (
    <View className="grow justify-center gap-1">
      <Text variant="title" headingLevel={2} className="text-center">
        What would you like to talk about?
      </Text>
      <Text tone="muted" className="text-center">
        Pick one, or write your own.
      </Text>
      <View className="flex-row flex-wrap gap-2.5 pt-3">
        {STARTERS.map(({ text, icon, tone }) => (
          <Touchable
            key={text}
            label={text}
            onPress={() => onSelect(text)}
            className="grow basis-[40%] gap-2 rounded-card bg-surface p-3.5">
            <IconTile icon={icon} tone={tone} size={40} />
            <Text weight="bold">{text}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
