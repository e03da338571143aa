import { type Appointment, type Participant, canApplyAction } from '@seaglass/domain/appointment';
import { useStore } from 'zustand';

import { useCurrentTime } from '@/hooks/use-current-time';
import type { Call } from '@/stores/call/call';
import { isInRoom } from '@/stores/call/call-state';

import type { CallProps } from './call-props';

export function useCallView(
  call: Call,
  appointment: Appointment,
  viewer: Participant
): { view: 'lobby' | 'room' | 'outcome'; props: CallProps } {
  const state = useStore(call.store);
  const canJoin = canApplyAction(appointment, { type: 'join', actor: viewer }, useCurrentTime());
  const props = { call, state, appointment, viewer };
  if (isInRoom(state)) return { view: 'room', props };
  return { view: state.status === 'lobby' && canJoin ? 'lobby' : 'outcome', props };
}
