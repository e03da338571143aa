import { type Appointment, sortByStart } from '@seaglass/domain/appointment';
import { formatTimezone } from '@seaglass/domain/time';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-account';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';

import { LIST_OPTIONS, type ListName, OFFLINE_MESSAGE } from './appointment-copy';
import { AppointmentRow } from './AppointmentRow';

export function AppointmentsScreen(): ReactNode {
  const router = useRouter();
  const [listName, setListName] = useState<ListName>('upcoming');
  return (
    <PatientScreen
      title="Visits"
      offlineMessage={OFFLINE_MESSAGE}
      footer={
        <Button
          label="Book a visit"
          icon="add"
          onPress={() => router.navigate('/appointments/book')}
        />
      }>
      <SegmentedControl
        label="Visits"
        options={LIST_OPTIONS}
        value={listName}
        onChange={setListName}
      />
      {listName === 'upcoming' ? <UpcomingAppointments /> : <PastAppointments />}
    </PatientScreen>
  );
}

function UpcomingAppointments(): ReactNode {
  const result = useLiveData(usePatientStores().appointment.active);
  return (
    <DataView result={result} skeletonHeights={[144]}>
      {(appointments) => (
        <AppointmentList
          appointments={sortByStart(appointments)}
          emptyTitle="No visits planned"
          emptyMessage="Pick a time that suits you, and meet your expert by video."
        />
      )}
    </DataView>
  );
}

function PastAppointments(): ReactNode {
  const { past } = usePatientStores().appointment;
  return (
    <DataView result={useLiveData(past)} skeletonHeights={[216]}>
      {({ items, hasMore }) => (
        <>
          <AppointmentList
            appointments={items}
            emptyTitle="No past visits yet"
            emptyMessage="Finished and cancelled visits will be listed here."
          />
          {hasMore && <Button label="Show earlier visits" variant="text" onPress={past.loadMore} />}
        </>
      )}
    </DataView>
  );
}

interface AppointmentListProps {
  appointments: Appointment[];
  emptyTitle: string;
  emptyMessage: string;
}

function AppointmentList({
  appointments,
  emptyTitle,
  emptyMessage,
}: AppointmentListProps): ReactNode {
  const { user } = useAccount();
  if (appointments.length === 0) {
    return <EmptyState illustration="calendar" title={emptyTitle} message={emptyMessage} />;
  }
  return (
    <>
      <ListGroup>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </ListGroup>
      <Text variant="label" tone="muted" className="text-center">
        Times in {formatTimezone(user.timezone)}
      </Text>
    </>
  );
}
