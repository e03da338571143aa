import {
  APPOINTMENT_ERROR_MESSAGES,
  getActionRefusal,
  isAppointmentActive,
} from '@seaglass/domain/appointment';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeLatestEvent } from '@/components/appointment/appointment-copy';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentTime } from '@/hooks/use-current-time';

import type { CallProps } from './call-props';

interface Outcome {
  title: string;
  message: string;
  canRejoin?: boolean;
  isFinished?: boolean;
}

function describeOutcome({ appointment, state, viewer }: CallProps, now: number): Outcome {
  const isOver = state.status === 'ended' || !isAppointmentActive(appointment);
  if (isOver && state.hasConnected) {
    const message =
      viewer === 'patient' ? 'Thank you for making time today.' : 'The call is closed.';
    return { title: 'Your visit has ended', message, isFinished: true };
  }
  if (isOver) {
    return { title: 'This call is closed', message: describeLatestEvent(appointment, viewer) };
  }
  if (appointment.status === 'requested') {
    return { title: 'Not confirmed yet', message: 'You can join once the visit is confirmed.' };
  }
  const refusal = getActionRefusal(appointment, { type: 'join', actor: viewer }, now);
  if (refusal === 'join_not_open') {
    return { title: "You're a little early", message: APPOINTMENT_ERROR_MESSAGES.join_not_open };
  }
  if (refusal) {
    return { title: 'This call is closed', message: APPOINTMENT_ERROR_MESSAGES.join_closed };
  }
  return state.status === 'replaced'
    ? { title: 'You joined somewhere else', message: 'The call continues there.', canRejoin: true }
    : { title: 'You left the call', message: 'The visit is still open.', canRejoin: true };
}

/** Every state outside the lobby and the room. */
export function CallOutcome(props: CallProps & { onClose(): void }): ReactNode {
  const { call, state, appointment, onClose } = props;
  const { title, message, canRejoin, isFinished } = describeOutcome(props, useCurrentTime());
  const hasEndFailed = state.status === 'left' && isAppointmentActive(appointment);
  return (
    <View className="w-full max-w-md grow gap-2 self-center">
      {hasEndFailed && state.errorMessage && (
        <Banner
          tone="danger"
          title="We couldn't end the visit"
          message={state.errorMessage}
          action={{ label: 'Retry', onPress: call.end }}
        />
      )}
      <EmptyState illustration={isFinished ? 'done' : 'calendar'} title={title} message={message} />
      {canRejoin && <Button label="Rejoin" icon="videocam" onPress={() => call.exit('lobby')} />}
      <Button label="Done" variant={canRejoin ? 'text' : 'primary'} onPress={onClose} />
    </View>
  );
}
