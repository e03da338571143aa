import type { Patient } from '@seaglass/domain/patient';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';

import { MedicationFormDialog } from './MedicationFormDialog';

export function AssignMedicationButton({ patient }: { patient: Patient }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (patient.status !== 'active') return null;
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="add"
        label="Assign medication"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MedicationFormDialog patient={patient} onClose={() => setIsOpen(false)} />}
    </>
  );
}
