import type { Appointment } from '@seaglass/domain/appointment';
import type { ReactNode } from 'react';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { useGoBack } from '@/components/layout/use-go-back';
import { usePatientStores } from '@/hooks/use-patient';
import type { Call } from '@/stores/call/call';

import { CALL_OFFLINE_MESSAGE } from './call-copy';
import { CallGate } from './CallGate';
import { CallLobby } from './CallLobby';
import { CallOutcome } from './CallOutcome';
import { JoinButtons } from './JoinButtons';
import { PatientCallRoom } from './PatientCallRoom';
import { useCallView } from './use-call-view';
import { useCameraPause } from './use-camera-pause';

function Frame(props: { children: ReactNode; footer?: ReactNode }): ReactNode {
  return <PatientScreen title="Video visit" offlineMessage={CALL_OFFLINE_MESSAGE} {...props} />;
}

function Content({ call, appointment }: { call: Call; appointment: Appointment }): ReactNode {
  const goBack = useGoBack();
  const { view, props } = useCallView(call, appointment, 'patient');
  useCameraPause(call.devices);
  if (view === 'room') return <PatientCallRoom {...props} />;
  return (
    <Frame footer={view === 'lobby' && <JoinButtons {...props} />}>
      {view === 'lobby' ? <CallLobby {...props} /> : <CallOutcome {...props} onClose={goBack} />}
    </Frame>
  );
}

export function PatientCallScreen(): ReactNode {
  const stores = usePatientStores();
  return (
    <CallGate
      viewer="patient"
      appointmentStore={stores.appointment}
      callStore={stores.call}
      Frame={Frame}
      Content={Content}
      onClose={useGoBack()}
    />
  );
}
