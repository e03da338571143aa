import type { ReactNode } from 'react';

import { DataView } from '@/components/data/DataView';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatientStores } from '@/hooks/use-patient';

import { TASK_COPY, formatPoints } from './task-copy';
import { type PointsHistoryItem, usePointsHistory } from './use-points-history';

function HistoryRow({ task, points, earnedAt }: PointsHistoryItem): ReactNode {
  const { formatDateTime } = useLocalTime();
  const { eventTitle, icon, tone } = TASK_COPY[task];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={eventTitle}
      subtitle={earnedAt === null ? 'Waiting to sync' : formatDateTime(earnedAt)}
      trailing={
        <Text
          weight="bold"
          tone={earnedAt === null ? 'muted' : 'primary'}
          accessibilityLabel={formatPoints(points)}>
          {`+${points}`}
        </Text>
      }
    />
  );
}

export function PointsHistory(): ReactNode {
  const { events } = usePatientStores().points;
  const isOnline = useIsOnline();
  return (
    <DataView result={usePointsHistory()} skeletonHeights={[210]}>
      {({ items, hasMore }) => (
        <>
          <ListGroup>
            {items.length === 0 && (
              <ListRow
                icon="star-outline"
                tone="warning"
                title="Your points will show here"
                subtitle="Start whenever you're ready."
              />
            )}
            {items.map((item) => (
              <HistoryRow key={item.id} {...item} />
            ))}
          </ListGroup>
          {hasMore && isOnline && (
            <Button label="Show earlier points" variant="text" onPress={events.loadMore} />
          )}
        </>
      )}
    </DataView>
  );
}
