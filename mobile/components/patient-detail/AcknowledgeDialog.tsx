import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  ACKNOWLEDGEMENT_NOTE_MAX_LENGTH,
  acknowledgeRiskFlagContract,
  type RiskFlag,
} from '@seaglass/domain/risk-flag';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from '@/components/portal/FormDialog';
import { usePortalForm } from '@/components/portal/use-portal-form';
import { FormTextField } from '@/components/ui/FormTextField';

const noteSchema = acknowledgeRiskFlagContract.input.pick({ note: true });

interface AcknowledgeDialogProps {
  flag: RiskFlag;
  /** False once the flag has been acknowledged. The server keeps only the first note. */
  isFlagOpen: boolean;
  patientName: string;
  onSubmit: (note: string | null) => Promise<void>;
  onClose: () => void;
}

export function AcknowledgeDialog({
  flag,
  isFlagOpen,
  patientName,
  onSubmit,
  onClose,
}: AcknowledgeDialogProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(noteSchema),
    defaultValues: { note: null },
  });
  const draft = {
    key: `flagNote/${flag.patientId}/${flag.id}`,
    description: `A note for ${patientName}`,
  };
  const submission = usePortalForm(form, draft, ({ note }) => onSubmit(note));
  const isSuperseded = !isFlagOpen && !submission.isSubmitting;
  return (
    <FormDialog
      title="Acknowledge this flag"
      message={`${flag.detail}. Acknowledging closes the flag and stops its alerts. It stays in the history, with your name.`}
      submitLabel="Acknowledge flag"
      submission={submission}
      blockingError={
        isSuperseded ? 'This flag has already been acknowledged. See the Flags tab.' : undefined
      }
      onClose={onClose}>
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
    </FormDialog>
  );
}
