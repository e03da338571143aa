import type { Appointment } from '@seaglass/domain/appointment';
import { getShortName } from '@seaglass/domain/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { describeEvent, getStatusBadge } from './appointment-copy';
import { useAppointmentTime } from './use-appointment-time';

export function StatusTimeline({ appointment }: { appointment: Appointment }): ReactNode {
  const { formatDateTime, formatStartDay, formatTime } = useAppointmentTime();
  const { history, status, startAt, dueAt } = appointment;
  const finalIcon = getStatusBadge(appointment).icon;

  const pastSteps = history.map((event, index) => ({
    title: describeEvent(appointment, event, 'patient'),
    detail: formatDateTime(event.occurredAt),
    icon:
      dueAt === null && index === history.length - 1 ? finalIcon : ('checkmark-circle' as const),
  }));
  const confirmationStep = {
    title: `Waiting for ${getShortName(appointment.expertName)}`,
    detail: "We'll tell you when it's confirmed.",
    icon: 'ellipse-outline' as const,
  };
  const callStep = {
    title: 'Your video visit',
    detail: `${formatStartDay(startAt)} at ${formatTime(startAt)}`,
    icon: 'ellipse-outline' as const,
  };
  const steps = [
    ...pastSteps,
    ...(status === 'requested' ? [confirmationStep, callStep] : []),
    ...(status === 'confirmed' ? [callStep] : []),
  ];

  return (
    <Card title="Status">
      <View role="list">
        {steps.map(({ title, detail, icon }, index) => {
          const tone = index < pastSteps.length ? 'text' : 'muted';
          const isLast = index === steps.length - 1;
          return (
            <View key={index} role="listitem" accessible className="flex-row gap-3">
              <View className="items-center">
                <Icon
                  name={icon}
                  size={22}
                  tone={icon === 'checkmark-circle' ? 'primary' : 'muted'}
                />
                {!isLast && <View className="my-0.5 w-0.5 grow rounded-full bg-border" />}
              </View>
              <View className={isLast ? 'flex-1' : 'flex-1 pb-4'}>
                <Text weight="bold" tone={tone}>
                  {title}
                </Text>
                <Text variant="label" weight="normal" tone="muted">
                  {detail}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
