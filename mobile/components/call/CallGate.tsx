import { type Appointment, type Participant, getCallLink } from '@seaglass/domain/appointment';
import { useRouter } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppointment } from '@/components/appointment/use-appointment';
import { DataView } from '@/components/data/DataView';
import { EmptyState } from '@/components/ui/EmptyState';
import type { AppointmentStore } from '@/stores/appointment-store';
import type { Call } from '@/stores/call/call';
import type { CallStore } from '@/stores/call-store';

interface CallGateProps {
  appointmentStore: AppointmentStore;
  callStore: CallStore;
  viewer: Participant;
  /** The screen around every state in which there is no call to show. */
  Frame: ComponentType<{ children: ReactNode }>;
  Content: ComponentType<{ call: Call; appointment: Appointment }>;
  onClose(): void;
}

function RetainedCall(props: CallGateProps & { appointment: Appointment }): ReactNode {
  const { callStore, appointment, viewer, Frame, Content } = props;
  const router = useRouter();
  // Joining changes the appointment, which must not reopen the call.
  const [initialAppointment] = useState(appointment);
  useEffect(() => callStore.retainCall(initialAppointment), [callStore, initialAppointment]);
  const call = useStore(callStore.store, (state) => state.call);

  if (!call) return <Frame>{null}</Frame>;
  if (call.appointment.id === appointment.id) return <Content {...{ call, appointment }} />;
  return (
    <Frame>
      <EmptyState
        illustration="calendar"
        title="You're in another call"
        message="Leave that call before you join this one."
        action={{
          label: 'Return to call',
          onPress: () => router.navigate(getCallLink(call.appointment.id, viewer)),
        }}
      />
    </Frame>
  );
}

/** Loads the route's appointment and opens its call. */
export function CallGate(props: CallGateProps): ReactNode {
  const { appointmentStore, Frame, onClose } = props;
  const result = useAppointment(appointmentStore);
  if (result.data)
    return <RetainedCall key={result.data.id} {...props} appointment={result.data} />;
  return (
    <Frame>
      <DataView result={result} skeletonHeights={[300, 120]}>
        {() => (
          <EmptyState
            illustration="search"
            title="We can't find this visit"
            action={{ label: 'Go back', onPress: onClose }}
          />
        )}
      </DataView>
    </Frame>
  );
}
