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
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { useToast } from '@/components/ui/Toast';
import { useFormSubmit } from '@/components/ui/use-form-submit';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';

const VARIANTS = {
  decline: {
    schema: declineFormSchema,
    title: 'Decline this request?',
    label: 'Reason',
    confirmLabel: 'Decline request',
    result: 'Request declined',
  },
  cancel: {
    schema: cancelFormSchema,
    title: 'Cancel this visit?',
    label: 'Reason (optional)',
    confirmLabel: 'Cancel visit',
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
  const { schema, title, label, confirmLabel, result } = VARIANTS[type];
  const store = usePortalStore(createAppointmentStore);
  const showToast = useToast();
  const { formatStart } = useAppointmentTime();
  const form = useForm<ReasonValues, unknown, ReasonValues>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { note: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, async ({ note }) => {
    await store[type](appointment, note ?? '');
    showToast({ message: result });
    onClose();
  });
  return (
    <ConfirmDialog
      isOpen
      title={title}
      message={`${appointment.patientName}, ${formatStart(appointment.startAt)}. The patient is told, and the slot opens again.`}
      confirmLabel={confirmLabel}
      cancelLabel="Go back"
      isDestructive
      isLoading={isSubmitting}
      error={formError}
      onConfirm={submit}
      onCancel={onClose}>
      <FormTextField
        control={form.control}
        name="note"
        label={label}
        hint="Leave out health details."
        multiline
        characterLimit={MAX_APPOINTMENT_NOTE_LENGTH}
        visibility="The patient and the clinic's admins can see this"
      />
    </ConfirmDialog>
  );
}
