import type { Patient } from '@seaglass/domain/patient';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';

import { BookVisitDialog } from './BookVisitDialog';

/** Without `patient`, the dialog asks for one first. */
export function BookVisitButton({ patient }: { patient?: Patient }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (patient && patient.status !== 'active') return null;
  return (
    <>
      <Button
        label="Book a visit"
        icon="calendar-outline"
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BookVisitDialog initialPatientId={patient?.id ?? null} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
