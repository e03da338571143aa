import { type ReactNode, useState } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

export type WithdrawalStep = 'withdraw' | 'delete';

const STEP_TEXTS = {
  withdraw: {
    title: 'Stop sharing health data?',
    message: 'Syncing stops at once, and your expert no longer sees any of your health data.',
    confirmLabel: 'Yes, stop sharing',
    cancelLabel: 'Cancel',
  },
  delete: {
    title: 'Delete your health data?',
    message:
      "Sharing has stopped. You can keep what was synced, for your eyes only, or delete it from Seaglass for good. Your phone's own health app keeps its data either way.",
    confirmLabel: 'Delete health data',
    cancelLabel: 'Keep it',
  },
};

interface WithdrawalDialogProps {
  step: WithdrawalStep;
  onStepChange: (step: WithdrawalStep | null) => void;
}

/** One dialog for both steps, because iOS cannot present a modal while another is closing. */
export function WithdrawalDialog({ step, onStepChange }: WithdrawalDialogProps): ReactNode {
  const { health } = usePatientStores();
  const showToast = useToast();
  // The deletion's button replaces the withdrawal's, so a second tap must not be enough.
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const confirmation = useAction(async () => {
    if (step === 'withdraw') {
      await health.withdrawConsent();
      return onStepChange('delete');
    }
    await health.deleteSamples();
    showToast({ message: 'Health data deleted' });
    onStepChange(null);
  });
  const { errorMessage } = confirmation;
  return (
    <ConfirmDialog
      {...STEP_TEXTS[step]}
      isOpen
      isDestructive
      isConfirmDisabled={step === 'delete' && !isAcknowledged}
      isLoading={confirmation.isPending}
      error={
        errorMessage && step === 'withdraw'
          ? `Syncing has stopped, but your expert can still see your earlier data. ${errorMessage}`
          : errorMessage
      }
      onConfirm={confirmation.run}
      onCancel={() => onStepChange(null)}>
      {step === 'delete' && (
        <Checkbox
          label="I know this can't be undone"
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      )}
    </ConfirmDialog>
  );
}
