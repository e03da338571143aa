import type { Appointment } from '@seaglass/domain/appointment';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { CompactPatientSummary } from '@/components/patient-detail/CompactPatientSummary';
import { PortalPage } from '@/components/portal/PortalPage';
import { usePortalLayout } from '@/components/portal/use-portal-layout';
import { Card } from '@/components/ui/Card';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';
import type { Call } from '@/stores/call/call';
import { createCallStore } from '@/stores/call-store';

import type { CallProps } from './call-props';
import { CallGate } from './CallGate';
import { CallLobby } from './CallLobby';
import { CallOutcome } from './CallOutcome';
import { CallStage } from './CallStage';
import { HangUpDialog } from './HangUpDialog';
import { JoinButtons } from './JoinButtons';
import { useCallView } from './use-call-view';

const PAGE_TITLE = 'Video visit';
const TWO_COLUMN_MIN_WIDTH = 700;

function openAppointments(): void {
  router.navigate('/expert/appointments');
}

function Frame({ children }: { children: ReactNode }): ReactNode {
  return <PortalPage title={PAGE_TITLE}>{children}</PortalPage>;
}

function Room(props: CallProps): ReactNode {
  const [isHangingUp, setIsHangingUp] = useState(false);
  return (
    <View className="min-h-96 grow rounded-hero bg-sidebar p-3">
      <CallStage {...props} onHangUp={() => setIsHangingUp(true)} />
      {isHangingUp && <HangUpDialog {...props} onStay={() => setIsHangingUp(false)} />}
    </View>
  );
}

function Content({ call, appointment }: { call: Call; appointment: Appointment }): ReactNode {
  const { view, props } = useCallView(call, appointment, 'expert');
  const hasTwoColumns = usePortalLayout().contentWidth >= TWO_COLUMN_MIN_WIDTH;
  const summary = <CompactPatientSummary patientId={appointment.patientId} />;
  const callColumn = (
    <>
      {view === 'room' && <Room {...props} />}
      {view === 'lobby' && (
        <>
          <CallLobby {...props} />
          <View className="flex-row flex-wrap justify-center gap-3">
            <JoinButtons {...props} />
          </View>
        </>
      )}
      {view === 'outcome' && (
        <Card>
          <CallOutcome {...props} onClose={openAppointments} />
        </Card>
      )}
    </>
  );
  return (
    <PortalPage
      title={`Visit with ${appointment.patientName}`}
      documentTitle={PAGE_TITLE}
      isScrollable={false}>
      <View className="flex-1 flex-row gap-4">
        <ScrollView className="flex-1" contentContainerClassName="grow gap-3 pb-1">
          {callColumn}
          {!hasTwoColumns && summary}
        </ScrollView>
        {hasTwoColumns && (
          <ScrollView
            role="complementary"
            aria-label="Patient summary"
            tabIndex={0}
            className="w-80 grow-0">
            {summary}
          </ScrollView>
        )}
      </View>
    </PortalPage>
  );
}

export function ExpertCallPage(): ReactNode {
  return (
    <CallGate
      viewer="expert"
      appointmentStore={usePortalStore(createAppointmentStore)}
      callStore={usePortalStore(createCallStore)}
      Frame={Frame}
      Content={Content}
      onClose={openAppointments}
    />
  );
}
