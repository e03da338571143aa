import { useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SignedInPatientContext } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';
import type { CrisisTrigger } from '@/stores/crisis-store';
import { CrisisLineButtons } from './CrisisLineButtons';
import { CrisisSupportRows } from './CrisisSupportRows';
import { CrisisWindow } from './CrisisWindow';
import { ResponseDeliveryStatus } from './ResponseDeliveryStatus';

export function CrisisSheet({ trigger }: { trigger: CrisisTrigger }): ReactNode {
  const { crisis, dependencies } = usePatientApp();
  const { name, emergencyNumber } = dependencies.settings.crisisLine;
  const signedInPatient = useContext(SignedInPatientContext);
  const isOnboarded = signedInPatient?.onboardingStep === 'complete';

  // An open keyboard would cover the call button.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet
      isOpen
      isHeaderHidden
      title="Crisis help"
      Window={CrisisWindow}
      onClose={crisis.closeSheet}
      footer={<Button variant="text" isCompact label="Close" onPress={crisis.closeSheet} />}>
      <View className="gap-1.5 pt-1.5">
        <IconTile icon="heart" tone="danger" size={60} isRound />
        {/* Capped, so that the call button stays in view at the largest text sizes. */}
        <Text variant="display" headingLevel={2} maxFontSizeMultiplier={1.2} className="pt-2">
          You don’t have to face this alone
        </Text>
        <Text tone="muted" maxFontSizeMultiplier={1.5}>
          {`The ${name} is free, confidential and open all day and night.`}
        </Text>
      </View>
      <CrisisLineButtons />
      {signedInPatient && trigger.source === 'item9' && (
        <ResponseDeliveryStatus responseId={trigger.responseId} />
      )}
      <Text variant="caption" weight="semibold" tone="muted">
        {`In immediate danger, call ${emergencyNumber}. Nobody watches Seaglass around the clock. It is not an emergency service and is not responsible for crisis outcomes.`}
      </Text>
      {isOnboarded && <CrisisSupportRows />}
    </Sheet>
  );
}
