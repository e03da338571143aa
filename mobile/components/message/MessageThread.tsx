import {
  type Message,
  type UnsentMessage,
  isFromPatient,
  mergeThread,
} from '@seaglass/domain/message';
import { getShortName } from '@seaglass/domain/user';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ChatItem } from '@/components/chat/ChatBubble';
import { ChatThread } from '@/components/chat/ChatThread';
import { DataView } from '@/components/data/DataView';
import { useAccount } from '@/hooks/use-account';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import type { PagedLiveData } from '@/stores/core/live-data';
import { MessageStatus } from './MessageStatus';
import { useReadReceipts } from './use-read-receipts';

interface MessageThreadProps {
  thread: PagedLiveData<Message>;
  unsentMessages: readonly UnsentMessage[];
  patientName: string;
  markRead: (lastReceivedAt: number) => Promise<unknown>;
  onRetry: (messageId: string) => void;
  emptyState: ReactNode;
}

/** The thread as either side sees it. All experts share one side. */
export function MessageThread({
  thread,
  unsentMessages,
  patientName,
  markRead,
  onRetry,
  emptyState,
}: MessageThreadProps): ReactNode {
  const { user } = useAccount();
  const { formatDay, formatTime } = useLocalTime();
  const result = useLiveData(thread);
  const page = result.data;
  const messages = mergeThread(page?.items ?? [], unsentMessages);
  useReadReceipts(messages, markRead);

  if (messages.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5 pt-2">
        <DataView result={result}>{() => emptyState}</DataView>
      </ScrollView>
    );
  }

  const items = messages.map((message, index): ChatItem => {
    const { id, body, senderId, senderName, createdAt, status } = message;
    const isOwn = isFromPatient(message) === (user.role === 'patient');
    const expertName = senderName && senderId !== user.id ? getShortName(senderName) : null;
    const nextMessage = messages[index + 1];
    const hasSameStatusAsNext = nextMessage?.senderId === senderId && nextMessage.status === status;
    const hasStatus = isOwn && (status === 'failed' || !hasSameStatusAsNext);
    return {
      id,
      text: body,
      isOwn,
      senderLabel:
        senderId === user.id
          ? 'You'
          : (expertName ?? (isFromPatient(message) ? patientName : 'Expert')),
      dayLabel: formatDay(createdAt),
      caption: [expertName, formatTime(createdAt)].filter(Boolean).join(' · '),
      accessory: hasStatus && <MessageStatus status={status} onRetry={() => onRetry(id)} />,
    };
  });
  return <ChatThread items={items} onLoadEarlier={page?.hasMore ? thread.loadMore : undefined} />;
}
