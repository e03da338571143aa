import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { CountBadge } from '@/components/ui/CountBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useExpertName } from '@/hooks/use-patient';
import { useUnreadMessageCount } from './use-unread-message-count';

export function MessagesRow(): ReactNode {
  const router = useRouter();
  const expertName = useExpertName();
  const unreadCount = useUnreadMessageCount();
  const idleSubtitle = expertName ? `Write to ${expertName}` : 'No expert assigned yet';
  return (
    <ListRow
      title="Messages"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : idleSubtitle}
      icon="chatbubbles-outline"
      trailing={<CountBadge count={unreadCount} />}
      onPress={() => router.navigate('/messages')}
    />
  );
}
