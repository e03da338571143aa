import { type SupportState, getSupportState } from '@seaglass/domain/notification';
import { getShortName } from '@seaglass/domain/user';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { useExpertName, usePatientStores } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';
import { useLatestResponse } from '@/hooks/use-questionnaire-responses';

const AVAILABILITY_NOTE = 'Nobody watches the app around the clock.';

/** Others may see the Home screen, so the card never says what was answered. */
export function SupportCard(): ReactNode {
  const router = useRouter();
  const { crisis } = usePatientApp();
  const expertName = useExpertName();
  const { now, formatDateTime } = useLocalTime();
  const flag = useLiveData(usePatientStores().support.latestFlags).data?.[0] ?? null;
  const state = getSupportState(useLatestResponse('PHQ9').data ?? null, flag, now);
  if (!state) return null;

  const recipient = expertName ?? 'Your care team';
  const reader = flag?.acknowledgedByName ? getShortName(flag.acknowledgedByName) : recipient;
  const messages: Record<SupportState, string> = {
    unsent: `${recipient} has not received your answers yet. They'll be sent when you're online with Seaglass open.`,
    waiting: `${recipient} has not seen your answers yet. ${AVAILABILITY_NOTE}`,
    seen: `${reader} has seen your answers. ${formatDateTime(flag?.acknowledgedAt ?? now)}.`,
  };
  return (
    <Card>
      <View className="flex-row gap-3">
        <RowContent
          icon={state === 'seen' ? 'checkmark-done' : 'heart-outline'}
          tone="violet"
          title="Thank you for checking in"
          subtitle={messages[state]}
        />
      </View>
      {state === 'seen' && flag?.acknowledgementNote ? (
        <View className="rounded-input bg-surface-muted p-3">
          <Text>{flag.acknowledgementNote}</Text>
        </View>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Get support"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => crisis.openSheet({ source: 'button' })}
        />
        {expertName && (
          <Button
            label="Write a message"
            variant="neutral"
            isCompact
            className="grow"
            onPress={() => router.navigate('/messages')}
          />
        )}
      </View>
    </Card>
  );
}
