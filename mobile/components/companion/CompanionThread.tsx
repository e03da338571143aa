import type { ReactNode } from 'react';

import type { ChatItem } from '@/components/chat/ChatBubble';
import { ChatThread } from '@/components/chat/ChatThread';
import { DataView } from '@/components/data/DataView';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatientStores } from '@/hooks/use-patient';

import { ChatEntryAccessory } from './ChatEntryAccessory';
import { listChatEntries } from './list-chat-entries';
import { ScrollArea } from './ScrollArea';
import { TypingIndicator } from './TypingIndicator';
import { usePendingMessages } from './use-pending-messages';

export function CompanionThread({ emptyState }: { emptyState: ReactNode }): ReactNode {
  const { thread } = usePatientStores().companion;
  const { formatDay } = useLocalTime();
  const result = useLiveData(thread);
  const pendingMessages = usePendingMessages(result.data?.items);
  const entries = listChatEntries(result.data?.items ?? [], pendingMessages);
  const lastEntry = entries[entries.length - 1];
  useAnnouncement(lastEntry?.role === 'assistant' ? lastEntry.text : null);

  if (!lastEntry) {
    return (
      <ScrollArea>
        <DataView result={result}>{() => emptyState}</DataView>
      </ScrollArea>
    );
  }
  const items = entries.map((entry): ChatItem => ({
    id: entry.id,
    text: entry.text,
    isOwn: entry.role === 'user',
    senderLabel: entry.role === 'user' ? 'You' : 'Companion',
    dayLabel: formatDay(entry.createdAt),
    caption: entry.disclaimer ?? undefined,
    accessory: <ChatEntryAccessory entry={entry} />,
  }));
  return (
    <ChatThread
      items={items}
      onLoadEarlier={result.data?.hasMore ? thread.loadMore : undefined}
      footer={lastEntry.pendingMessage?.failureMessage === null && <TypingIndicator />}
    />
  );
}
