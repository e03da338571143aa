import type { Appointment, Participant } from '@seaglass/domain/appointment';
import { getShortName } from '@seaglass/domain/user';

import type { CallProps } from './call-props';

export const CALL_OFFLINE_MESSAGE = "You're offline. A call needs a connection.";

type Viewpoint = { appointment: Appointment; viewer: Participant };

export function getPeerName({ appointment, viewer }: Viewpoint): string {
  return viewer === 'patient' ? appointment.expertName : appointment.patientName;
}

export function getPeerShortName(viewpoint: Viewpoint): string {
  return getShortName(getPeerName(viewpoint));
}

/** What the stage says while it has no remote video to show. */
export function describeStage(props: CallProps): { title: string; message: string | null } {
  const { status, hasConnected } = props.state;
  const name = getPeerShortName(props);
  if (status === 'joining') return { title: 'Joining…', message: null };
  if (status !== 'waiting') {
    return { title: name, message: status === 'connected' ? 'Camera is off' : null };
  }
  return hasConnected
    ? { title: `${name} left the call`, message: 'You can wait here in case they come back.' }
    : { title: `Waiting for ${name}`, message: "We've let them know that you're here." };
}
