import { groupBy } from '@seaglass/domain/core';
import type { UserNotification } from '@seaglass/domain/notification';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { DataView } from '@/components/data/DataView';
import type { LabeledAction } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useAction } from '@/hooks/use-action';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import type { Page } from '@/stores/core/live-data';
import type { NotificationStore } from '@/stores/notification-store';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './use-open-notification';

interface NotificationListProps {
  store: NotificationStore;
  emptyAction: LabeledAction;
  /** Names the patient in an expert's list. The stored text never does. */
  getPatientName?: (notification: UserNotification) => string | undefined;
}

export function NotificationList(props: NotificationListProps): ReactNode {
  const result = useLiveData(props.store.list);
  return <DataView result={result}>{(page) => <LoadedList {...props} page={page} />}</DataView>;
}

function LoadedList({
  page,
  store,
  emptyAction,
  getPatientName,
}: NotificationListProps & { page: Page<UserNotification> }): ReactNode {
  const unreadCount = useLiveData(store.unread).data?.length ?? 0;
  const { formatDay, formatTime } = useLocalTime();
  const openNotification = useOpenNotification(store);
  const markAllRead = useAction(store.markAllRead);

  if (page.items.length === 0) {
    return (
      <EmptyState
        illustration="notifications"
        title="Nothing new yet"
        message="Your updates will show here."
        action={emptyAction}
      />
    );
  }
  return (
    <View className="gap-3">
      {unreadCount > 0 && (
        <View className="-mb-3 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="bold">{`${unreadCount} unread`}</Text>
          <TextLink
            label="Mark all as read"
            onPress={markAllRead.run}
            isDisabled={markAllRead.isPending}
          />
        </View>
      )}
      <FieldError message={markAllRead.errorMessage} />
      {[...groupBy(page.items, ({ createdAt }) => formatDay(createdAt))].map(([day, items]) => (
        <Fragment key={day}>
          <SectionLabel>{day}</SectionLabel>
          <ListGroup>
            {items.map((item) => (
              <NotificationRow
                key={item.id}
                notification={item}
                caption={[getPatientName?.(item), formatTime(item.createdAt)]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => openNotification(item)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {page.hasMore && <Button label="Show earlier" variant="text" onPress={store.list.loadMore} />}
    </View>
  );
}
