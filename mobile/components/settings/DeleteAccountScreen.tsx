import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useExpertName, usePatientStores } from '@/hooks/use-patient';

export function DeleteAccountScreen(): ReactNode {
  const deletion = useAction(usePatientStores().privacy.deleteAccount);
  const expertName = useExpertName();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isUnderstood, setIsUnderstood] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    setIsUnderstood(false);
    deletion.clearError();
  }

  const footer = (
    <>
      <Button
        label="Export my data first"
        icon="download-outline"
        variant="secondary"
        onPress={() => router.navigate('/settings/export')}
      />
      <Button
        label="Delete my account"
        variant="dangerText"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <PatientScreen
      title="Delete account"
      offlineMessage="You're offline. Connect to delete your account."
      footer={footer}>
      <Text variant="title" headingLevel={2}>
        Before you go
      </Text>
      <Text tone="muted">You can leave at any time. Here is what happens if you do.</Text>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title="You're signed out right away"
          subtitle="Reminders stop and your visits are cancelled."
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Your data is erased for good"
          subtitle="Moods, messages, Vent Zone, safety plan and all the rest, within 30 days."
        />
        <ListRow
          icon="person-outline"
          tone="info"
          title={expertName ? `${expertName} is told` : 'Your clinic will see that you left'}
          subtitle="If an alert about you is still open, they get a notice with your contact details."
        />
        <ListRow
          icon="heart-outline"
          tone="primary"
          title="Your care can go on"
          subtitle="You can still contact your clinic, and Crisis help works without an account."
        />
      </ListGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Delete your account?"
        message="Neither you nor your clinic can bring it back. If you'd like a copy of your data, export it first."
        confirmLabel="Yes, delete it"
        cancelLabel="Keep my account"
        isConfirmDisabled={!isUnderstood}
        isLoading={deletion.isPending}
        error={deletion.errorMessage}
        onConfirm={() => void deletion.run()}
        onCancel={closeDialog}>
        <Checkbox
          label="I understand this can't be undone"
          value={isUnderstood}
          onChange={setIsUnderstood}
        />
      </ConfirmDialog>
    </PatientScreen>
  );
}
