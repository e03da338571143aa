import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  ACKNOWLEDGEMENT_NOTE_MAX_LENGTH,
  acknowledgeRiskFlagContract,
  type RiskFlag,
} from '@seaglass/domain/risk-flag';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormSubmit } from '@/components/ui/use-form-submit';

const noteSchema = acknowledgeRiskFlagContract.input.pick({ note: true });

interface AcknowledgeDialogProps {
  flag: RiskFlag;
  /** False once the flag has been acknowledged. The server keeps only the first note. */
  isFlagOpen: boolean;
  patientName: string;
  initialNote: string | null;
  onSubmit: (note: string | null) => Promise<void>;
  /** Receives what was typed, so that reopening the dialog can restore it. */
  onCancel: (note: string | null) => void;
}

export function AcknowledgeDialog({
  flag,
  isFlagOpen,
  patientName,
  initialNote,
  onSubmit,
  onCancel,
}: AcknowledgeDialogProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(noteSchema),
    defaultValues: { note: initialNote },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, ({ note }) => onSubmit(note));
  const isSuperseded = !isFlagOpen && !isSubmitting;
  return (
    <ConfirmDialog
      isOpen
      title="Acknowledge this flag"
      message={`${flag.detail}. Acknowledging closes the flag and stops its alerts. It stays in the history, with your name.`}
      confirmLabel="Acknowledge flag"
      isLoading={isSubmitting}
      isConfirmDisabled={isSuperseded}
      error={
        isSuperseded ? 'This flag has already been acknowledged. See the Flags tab.' : formError
      }
      onConfirm={submit}
      onCancel={() => onCancel(form.getValues('note'))}>
      <FormTextField
        control={form.control}
        name="note"
        isNullable
        multiline
        label="Note (optional)"
        placeholder="What you did, or plan to do"
        characterLimit={ACKNOWLEDGEMENT_NOTE_MAX_LENGTH}
        visibility={`${patientName} can read this note`}
      />
    </ConfirmDialog>
  );
}
