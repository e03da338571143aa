import { formatDate, formatTimezone } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LIST_OPTIONS, type ListName } from '@/components/appointment/appointment-copy';
import { PortalPage } from '@/components/portal/PortalPage';
import { Button } from '@/components/ui/Button';
import { Tabs } from '@/components/ui/Tabs';
import { Text } from '@/components/ui/Text';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';

import { BookVisitButton } from './BookVisitButton';
import { QueueTable } from './QueueTable';
import { ReasonDialog, type ReasonRequest } from './ReasonDialog';
import { useAgenda, useOtherConfirmedAppointments, useRequests } from './use-expert-appointments';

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
  const queues = [
    { label: 'Today', result: useAgenda(), emptyMessage: 'No visits today' },
    {
      label: 'Requests to confirm',
      result: useRequests(),
      emptyMessage: 'No requests are waiting',
    },
    {
      label: 'Coming up',
      result: useOtherConfirmedAppointments(),
      emptyMessage: 'No later visits are booked',
    },
  ];
  return queues.map((queue) => (
    <View key={queue.label} className="gap-2">
      <Text variant="heading" headingLevel={2}>
        {queue.label}
      </Text>
      <QueueTable {...queue} onAskReason={onAskReason} />
    </View>
  ));
}

function PastQueue(): ReactNode {
  const { past } = usePortalStore(createAppointmentStore);
  const result = useLiveData(past);
  return (
    <>
      <QueueTable
        label="Past visits"
        result={{ ...result, data: result.data?.items }}
        emptyMessage="No past visits yet"
      />
      {result.data?.hasMore && (
        <Button label="Load earlier visits" variant="text" onPress={past.loadMore} />
      )}
    </>
  );
}
