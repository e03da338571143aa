import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type TimeOff, timeOffSchema } from '@seaglass/domain/availability';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormDialog } from '@/components/portal/FormDialog';
import { FormPortalDateField } from '@/components/portal/FormPortalDateField';
import { usePortalForm } from '@/components/portal/use-portal-form';

interface TimeOffDialogProps {
  today: string;
  onAdd: (timeOff: TimeOff) => void;
  onClose: () => void;
}

export function TimeOffDialog({ today, onAdd, onClose }: TimeOffDialogProps): ReactNode {
  const schema = timeOffSchema.refine(({ endDate }) => endDate >= today, {
    path: ['endDate'],
    message: 'Choose today or a later day.',
  });
  const form = useForm<TimeOff, unknown, TimeOff>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { startDate: today, endDate: today },
  });
  const draft = { key: 'timeOff', description: 'Dates of time off' };
  const submission = usePortalForm(form, draft, (timeOff) => {
    onAdd(timeOff);
    onClose();
  });
  return (
    <FormDialog
      title="Add time off"
      message="Patients can't book these days. Visits that are already booked stay booked."
      submitLabel="Add"
      submission={submission}
      onClose={onClose}>
      <FormPortalDateField control={form.control} name="startDate" label="First day" min={today} />
      <FormPortalDateField control={form.control} name="endDate" label="Last day" min={today} />
    </FormDialog>
  );
}
