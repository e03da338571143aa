import {
  type Appointment,
  type AppointmentActionType,
  canApplyAction,
  getCallLink,
  haveBothJoined,
} from '@seaglass/domain/appointment';
import { getErrorMessage } from '@seaglass/domain/core';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppointmentTime } from '@/components/appointment/use-appointment-time';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/use-action';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';

import type { ReasonRequest } from './ReasonDialog';

interface QueueActionsProps {
  appointment: Appointment;
  /** The page owns the dialog, so a typed reason survives when the row changes. */
  onAskReason: (request: ReasonRequest) => void;
}

export function QueueActions({ appointment, onAskReason }: QueueActionsProps): ReactNode {
  const router = useRouter();
  const showToast = useToast();
  const store = usePortalStore(createAppointmentStore);
  const { now, formatStart } = useAppointmentTime();
  const command = useAction((type: 'confirm' | 'end', message: string) =>
    store[type](appointment).then(
      () => showToast({ message }),
      (error: unknown) => showToast({ message: getErrorMessage(error), isError: true })
    )
  );

  function renderButton(type: AppointmentActionType, props: ButtonProps): ReactNode {
    if (!canApplyAction(appointment, { type, actor: 'expert' }, now)) return null;
    const name = `${props.label}: ${appointment.patientName}, ${formatStart(appointment.startAt)}`;
    return <Button isCompact accessibilityLabel={name} {...props} />;
  }

  const isLoading = command.isPending;
  const reasonType = appointment.status === 'requested' ? 'decline' : 'cancel';
  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      {haveBothJoined(appointment)
        ? renderButton('end', {
            label: 'End visit',
            variant: 'neutral',
            isLoading,
            onPress: () => command.run('end', 'Visit ended'),
          })
        : renderButton(reasonType, {
            label: reasonType === 'decline' ? 'Decline' : 'Cancel',
            variant: 'neutral',
            onPress: () => onAskReason({ type: reasonType, appointment }),
          })}
      {renderButton('confirm', {
        label: 'Confirm',
        isLoading,
        onPress: () => command.run('confirm', 'Visit confirmed'),
      })}
      {renderButton('join', {
        label: 'Join',
        icon: 'videocam',
        onPress: () => router.push(getCallLink(appointment.id, 'expert')),
      })}
    </View>
  );
}
