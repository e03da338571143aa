import type { Appointment, Participant } from '@seaglass/domain/appointment';

import type { Call } from '@/stores/call/call';
import type { CallState } from '@/stores/call/call-state';

export interface CallProps {
  call: Call;
  state: CallState;
  /** The latest version, unlike `call.appointment`. */
  appointment: Appointment;
  viewer: Participant;
}
