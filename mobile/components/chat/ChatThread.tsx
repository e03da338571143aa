import { useEffect, useMemo, useRef, type ComponentProps, type ReactNode } from 'react';
import { GiftedChat, disableMaintenanceNotice, type IMessage } from 'react-native-gifted-chat';
import { Button } from '@/components/ui/Button';
import { ChatBubble, type ChatItem } from './ChatBubble';

disableMaintenanceNotice();

interface ChatRow extends IMessage {
  item: ChatItem;
  hasDayLabel: boolean;
}

type ListRef = NonNullable<ComponentProps<typeof GiftedChat<ChatRow>>['messagesContainerRef']>;

interface ChatThreadProps {
  /** Oldest first. */
  items: readonly ChatItem[];
  /** Present while older items exist. */
  onLoadEarlier?: () => void;
  isLoadingEarlier?: boolean;
  /** Shown after the newest item, such as a typing indicator. */
  footer?: ReactNode;
}

function createRows(items: readonly ChatItem[]): ChatRow[] {
  const rows = items.map((item, index) => ({
    _id: item.id,
    text: item.text,
    // gifted-chat draws no day label of its own for 0. Its labels would use the device's time zone.
    createdAt: 0,
    user: { _id: item.senderLabel },
    item,
    hasDayLabel: item.dayLabel !== items[index - 1]?.dayLabel,
  }));
  return rows.reverse();
}

/** The list of a chat. The screen places a ChatComposer below it and avoids the keyboard. */
export function ChatThread({
  items,
  onLoadEarlier,
  isLoadingEarlier = false,
  footer,
}: ChatThreadProps): ReactNode {
  const rows = useMemo(() => createRows(items), [items]);
  const listRef = useRef(null) as unknown as ListRef;
  const newestItem = items[items.length - 1];
  const newestOwnId = newestItem?.isOwn ? newestItem.id : null;

  useEffect(() => {
    if (newestOwnId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOwnId, listRef]);

  return (
    <GiftedChat<ChatRow>
      messages={rows}
      messagesContainerRef={listRef}
      disableKeyboardProvider
      keyboardAvoidingViewProps={{ enabled: false }}
      isDayAnimationEnabled={false}
      renderInputToolbar={() => null}
      renderFooter={() => footer}
      renderMessage={({ currentMessage }) => (
        <ChatBubble item={currentMessage.item} hasDayLabel={currentMessage.hasDayLabel} />
      )}
      loadEarlierMessagesProps={
        onLoadEarlier && {
          isAvailable: true,
          isLoading: isLoadingEarlier,
          onPress: onLoadEarlier,
        }
      }
      renderLoadEarlier={({ onPress }) => (
        <Button
          label="Show earlier messages"
          variant="text"
          isCompact
          isLoading={isLoadingEarlier}
          onPress={onPress}
          className="self-center"
        />
      )}
      listProps={{ tabIndex: 0, keyboardDismissMode: 'interactive' }}
    />
  );
}
