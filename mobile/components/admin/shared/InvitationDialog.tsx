import type { IssuedInvitation } from '@seaglass/domain/admin';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { PersonCell } from '@/components/portal/PersonCell';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePrintLetters } from './use-print-letters';

interface InvitationDialogProps {
  invitation: IssuedInvitation;
  onClose: () => void;
}

export function InvitationDialog({ invitation, onClose }: InvitationDialogProps): ReactNode {
  const printLetters = usePrintLetters();
  const { formatDay } = useLocalTime();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Sheet
      isOpen
      title="Invitation code"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}>
      <PersonCell name={invitation.displayName} detail={invitation.email} />
      <View className="items-center gap-1 rounded-card bg-primary-tint px-4 py-6">
        <Text variant="display" tone="onPrimaryTint" selectable className="tracking-widest">
          {invitation.code}
        </Text>
        <Text variant="label" tone="onPrimaryTint">
          Works once, with this email address, until {formatDay(invitation.expiresAt)}
        </Text>
      </View>
      <Text tone="muted">
        Hand it over in person or by letter, never by email. It is shown only this once, but you can
        issue a new one.
      </Text>
      <View className="flex-row gap-3">
        <Button
          label={isCopied ? 'Copied' : 'Copy code'}
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          variant="neutral"
          isCompact
          onPress={async () => setIsCopied(await setStringAsync(invitation.code))}
          className="flex-1"
        />
        <Button
          label="Print letter"
          icon="print-outline"
          variant="neutral"
          isCompact
          onPress={() => printLetters([invitation])}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
