import { formatDate, formatTimezone } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LIST_OPTIONS, type ListName } from '@/components/appointment/appointment-copy';
import { LiveDataView } from '@/components/portal/LiveDataView';
import { PortalPage } from '@/components/portal/PortalPage';
import { Button } from '@/components/ui/Button';
import { Tabs } from '@/components/ui/Tabs';
import { Text } from '@/components/ui/Text';
import { combineResults, useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';

import { BookVisitButton } from './BookVisitButton';
import { QueueTable } from './QueueTable';
import { ReasonDialog, type ReasonRequest } from './ReasonDialog';
import { useAgenda, useOtherConfirmedAppointments, useRequests } from './use-expert-appointments';

const QUEUES = [
  { key: 'agenda', label: 'Today', emptyMessage: 'No visits today' },
  { key: 'requests', label: 'Requests to confirm', emptyMessage: 'No requests are waiting' },
  { key: 'later', label: 'Coming up', emptyMessage: 'No later visits are booked' },
] as const;

export function AppointmentQueuePage(): ReactNode {
  const { today, timezone } = useLocalTime();
  const [listName, setListName] = useState<ListName>('upcoming');
  const [reasonRequest, setReasonRequest] = useState<ReasonRequest | null>(null);
  return (
    <PortalPage
      title="Appointments"
      subtitle={`${formatDate(today, 'long')} · Times in ${formatTimezone(timezone)}`}
      actions={<BookVisitButton />}>
      <Tabs label="Appointments" options={LIST_OPTIONS} value={listName} onChange={setListName} />
      {listName === 'upcoming' ? <UpcomingQueues onAskReason={setReasonRequest} /> : <PastQueue />}
      {reasonRequest && <ReasonDialog {...reasonRequest} onClose={() => setReasonRequest(null)} />}
    </PortalPage>
  );
}

function UpcomingQueues({
  onAskReason,
}: {
  onAskReason: (request: ReasonRequest) => void;
}): ReactNode {
  const result = combineResults({
    agenda: useAgenda(),
    requests: useRequests(),
    later: useOtherConfirmedAppointments(),
  });
  return (
    <LiveDataView result={result} skeletonHeights={[150, 150, 150]}>
      {(queues) =>
        QUEUES.map(({ key, ...texts }) => (
          <View key={key} className="gap-2">
            <Text variant="heading" headingLevel={2}>
              {texts.label}
            </Text>
            <QueueTable {...texts} appointments={queues[key]} onAskReason={onAskReason} />
          </View>
        ))
      }
    </LiveDataView>
  );
}

function PastQueue(): ReactNode {
  const { past } = usePortalStore(createAppointmentStore);
  return (
    <LiveDataView result={useLiveData(past)}>
      {({ items, hasMore }) => (
        <>
          <QueueTable label="Past visits" appointments={items} emptyMessage="No past visits yet" />
          {hasMore && <Button label="Load earlier visits" variant="text" onPress={past.loadMore} />}
        </>
      )}
    </LiveDataView>
  );
}
