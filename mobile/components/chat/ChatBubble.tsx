import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '@/components/ui/class-names';
import { Text } from '@/components/ui/Text';

export interface ChatItem {
  id: string;
  text: string;
  isOwn: boolean;
  /** Spoken before the text, because only the bubble's side shows who wrote it. */
  senderLabel: string;
  /** Shown above the first item of each run of equal labels. */
  dayLabel: string;
  /** A small line inside the bubble. */
  caption?: string;
  /** Shown below the bubble, such as a status or a suggestion. */
  accessory?: ReactNode;
}

interface ChatBubbleProps {
  item: ChatItem;
  hasDayLabel: boolean;
}

export function ChatBubble({ item, hasDayLabel }: ChatBubbleProps): ReactNode {
  const { text, isOwn, senderLabel, dayLabel, caption, accessory } = item;
  return (
    <View className={joinClassNames('gap-1 px-5 py-1', isOwn ? 'items-end' : 'items-start')}>
      {hasDayLabel && (
        <Text
          variant="caption"
          tone="muted"
          className="self-center py-2 uppercase tracking-[0.8px]">
          {dayLabel}
        </Text>
      )}
      <View
        accessible
        accessibilityLabel={[`${senderLabel}: ${text}`, caption].filter(Boolean).join('. ')}
        role="group"
        className={joinClassNames(
          'max-w-[85%] gap-1.5 rounded-card px-4 py-3',
          isOwn ? 'rounded-br-md bg-primary' : 'rounded-bl-md border border-border bg-surface'
        )}>
        <Text selectable tone={isOwn ? 'onPrimary' : 'text'}>
          {text}
        </Text>
        {caption ? (
          <Text variant="caption" weight="semibold" tone={isOwn ? 'onPrimary' : 'muted'}>
            {caption}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}
