import {
  type Appointment,
  type Participant,
  getJoinedAt,
  getOtherParticipant,
} from '@seaglass/domain/appointment';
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

export function hasPeerJoined({ appointment, viewer }: Viewpoint): boolean {
  return getJoinedAt(appointment, getOtherParticipant(viewer)) !== null;
}

/** What the stage says while it has no remote video to show. */
export function describeStage(props: CallProps): { title: string; message: string | null } {
  const { status, hasConnected } = props.state;
  const name = getPeerShortName(props);
  if (status === 'joining') return { title: 'Joining…', message: null };
  if (status !== 'waiting') {
    return { title: name, message: status === 'connected' ? 'Camera is off' : null };
  }
  if (hasConnected) {
    return { title: `${name} left the call`, message: 'You can wait here in case they come back.' };
  }
  return {
    title: `Waiting for ${name}`,
    // The server notifies the other side of a first join only.
    message: hasPeerJoined(props)
      ? 'The call starts as soon as you are both here.'
      : "We've let them know that you're here.",
  };
}
