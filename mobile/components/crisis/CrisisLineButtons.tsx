import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { usePatientApp } from '@/hooks/use-patient-app';

interface DialerFailure {
  message: string;
  phoneNumber: string;
}

export function CrisisLineButtons(): ReactNode {
  const { dialer, settings } = usePatientApp().dependencies;
  const { phoneNumber, textNumber } = settings.crisisLine;
  const [failure, setFailure] = useState<DialerFailure | null>(null);
  useAnnouncement(failure && `${failure.message} ${failure.phoneNumber}`);

  function openCall(): void {
    const message = "This device can't start the call. From any phone, dial:";
    dialer.openCall(phoneNumber).catch(() => setFailure({ message, phoneNumber }));
  }

  function openTextMessage(recipient: string): void {
    const message = "This device can't start the message. From any phone, text:";
    dialer.openTextMessage(recipient).catch(() => setFailure({ message, phoneNumber: recipient }));
  }

  return (
    <View className="gap-3">
      <Button variant="danger" icon="call" label={`Call ${phoneNumber}`} onPress={openCall} />
      {failure && (
        <LiveRegion
          role="alert"
          aria-live="assertive"
          className="items-center gap-1 rounded-button bg-surface-muted p-4">
          <Text variant="label" className="text-center">
            {failure.message}
          </Text>
          <Text variant="display" selectable>
            {failure.phoneNumber}
          </Text>
        </LiveRegion>
      )}
      {textNumber !== null && (
        <Button
          variant="dangerTint"
          icon="chatbubble-outline"
          label={`Text ${textNumber}`}
          onPress={() => openTextMessage(textNumber)}
        />
      )}
    </View>
  );
}
