import { type DoseLog, type DoseStatus, canRecordDose } from '@seaglass/domain/medication';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import type { LocalTime } from '@/hooks/use-local-time';

import { DoseStatusBadge } from './DoseStatusBadge';
import { useRecordDoses } from './use-record-doses';

interface DoseRowProps {
  dose: DoseLog;
  /** False when the card's heading shows another dose than this slot had. */
  isAmountInHeading: boolean;
  localTime: LocalTime;
}

export function DoseRow({ dose, isAmountInHeading, localTime }: DoseRowProps): ReactNode {
  const recordDoses = useRecordDoses();
  const [isChanging, setIsChanging] = useState(false);
  const timeText = localTime.formatTimeOfDay(dose.localTime);
  const doseLabel = `${dose.name} at ${timeText}`;
  const isRecordable = canRecordDose(dose, localTime.now);
  const hasButtons = isRecordable && (dose.status === 'pending' || isChanging);

  async function saveStatus(status: DoseStatus): Promise<void> {
    if (status !== dose.status) await recordDoses([dose], status);
    setIsChanging(false);
  }

  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
      <View className="min-w-[68px]">
        <Text variant="heading">{timeText}</Text>
        {!isAmountInHeading && (
          <Text variant="caption" tone="muted">
            {dose.dose}
          </Text>
        )}
      </View>
      {hasButtons ? (
        <View className="shrink grow flex-row flex-wrap gap-2">
          <Button
            isCompact
            variant="neutral"
            label="Missed"
            accessibilityLabel={`Missed: ${doseLabel}`}
            className="grow"
            onPress={() => void saveStatus('missed')}
          />
          <Button
            isCompact
            icon="checkmark"
            label="Taken"
            accessibilityLabel={`Taken: ${doseLabel}`}
            className="grow"
            onPress={() => void saveStatus('taken')}
          />
        </View>
      ) : (
        <View className="shrink grow flex-row flex-wrap items-center justify-between">
          <DoseStatusBadge dose={dose} localTime={localTime} />
          {isRecordable && (
            <TextLink
              label="Change"
              accessibilityLabel={`Change ${doseLabel}`}
              onPress={() => setIsChanging(true)}
            />
          )}
        </View>
      )}
    </View>
  );
}
