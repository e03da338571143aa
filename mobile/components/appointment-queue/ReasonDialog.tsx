import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type Appointment,
  MAX_APPOINTMENT_NOTE_LENGTH,
  cancelFormSchema,
  declineFormSchema,
} from '@seaglass/domain/appointment';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAppointmentTime } from '@/components/appointment/use-appointment-time';
import { FormDialog } from '@/components/portal/FormDialog';
import { usePortalForm } from '@/components/portal/use-portal-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { useToast } from '@/components/ui/Toast';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';

const VARIANTS = {
  decline: {
    schema: declineFormSchema,
    title: 'Decline this request?',
    label: 'Reason',
    submitLabel: 'Decline request',
    result: 'Request declined',
  },
  cancel: {
    schema: cancelFormSchema,
    title: 'Cancel this visit?',
    label: 'Reason (optional)',
    submitLabel: 'Cancel visit',
    result: 'Visit cancelled',
  },
};

export interface ReasonRequest {
  type: keyof typeof VARIANTS;
  appointment: Appointment;
}

interface ReasonValues {
  note: string | null;
}

export function ReasonDialog({
  type,
  appointment,
  onClose,
}: ReasonRequest & { onClose: () => void }): ReactNode {
  const { schema, title, label, submitLabel, result } = VARIANTS[type];
  const store = usePortalStore(createAppointmentStore);
  const showToast = useToast();
  const { formatStart } = useAppointmentTime();
  const form = useForm<ReasonValues, unknown, ReasonValues>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { note: '' },
  });
  const draft = {
    key: `reason/${appointment.id}`,
    description: `A reason for ${appointment.patientName}`,
  };
  const submission = usePortalForm(form, draft, async ({ note }) => {
    await store[type](appointment, note ?? '');
    showToast({ message: result });
    onClose();
  });
  return (
    <FormDialog
      title={title}
      message={`${appointment.patientName}, ${formatStart(appointment.startAt)}. The patient is told, and the slot opens again.`}
      submitLabel={submitLabel}
      submission={submission}
      isDestructive
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="note"
        label={label}
        hint="Leave out health details."
        multiline
        characterLimit={MAX_APPOINTMENT_NOTE_LENGTH}
        visibility="The patient and the clinic's admins can see this"
      />
    </FormDialog>
  );
}
