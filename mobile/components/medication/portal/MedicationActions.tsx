import type { Medication } from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import { getShortName } from '@seaglass/domain/user';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/use-action';

import { MedicationFormDialog } from './MedicationFormDialog';
import { usePatientMedicationStore } from './use-patient-medications';

interface MedicationActionsProps {
  patient: Patient;
  medication: Medication;
}

export function MedicationActions({ patient, medication }: MedicationActionsProps): ReactNode {
  const store = usePatientMedicationStore(patient);
  const showToast = useToast();
  const [openDialog, setOpenDialog] = useState<'edit' | 'stop' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const stopAction = useAction(async () => {
    await store.stopMedication(medication.id);
    showToast({ message: 'Medication stopped' });
    closeDialog();
  });

  return (
    <View className="flex-row gap-1">
      <Button
        isCompact
        variant="secondary"
        label="Edit"
        accessibilityLabel={`Edit ${medication.name}`}
        onPress={() => setOpenDialog('edit')}
      />
      <Button
        isCompact
        variant="dangerText"
        label="Stop"
        accessibilityLabel={`Stop ${medication.name}`}
        onPress={() => setOpenDialog('stop')}
      />
      {openDialog === 'edit' && (
        <MedicationFormDialog patient={patient} medication={medication} onClose={closeDialog} />
      )}
      <ConfirmDialog
        isOpen={openDialog === 'stop'}
        isDestructive
        title={`Stop ${medication.name}?`}
        message={`Open doses are removed and ${getShortName(patient.displayName)} is notified. Reminders end when the app is next opened, so get in touch directly if this is urgent.`}
        confirmLabel="Stop medication"
        isLoading={stopAction.isPending}
        error={stopAction.errorMessage}
        onConfirm={() => void stopAction.run()}
        onCancel={closeDialog}
      />
    </View>
  );
}
