import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type AdminPatientRow,
  type IssuedInvitation,
  newPatientSchema,
} from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormDialog } from '@/components/portal/FormDialog';
import { FormPortalDateField } from '@/components/portal/FormPortalDateField';
import { usePortalForm } from '@/components/portal/use-portal-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { Select } from '@/components/ui/Select';
import { useToast } from '@/components/ui/Toast';
import { useAdmin } from '@/hooks/use-admin';
import { useLocalTime } from '@/hooks/use-local-time';
import { InvitationDialog } from '../shared/InvitationDialog';
import { useExpertOptions } from '../shared/use-expert-options';

const EMPTY_PATIENT = { displayName: '', email: '', dateOfBirth: '', phone: null, expertId: null };

interface PatientFormDialogProps {
  /** Absent for a new patient. */
  patient?: AdminPatientRow;
  onClose: () => void;
}

export function PatientFormDialog({ patient, onClose }: PatientFormDialogProps): ReactNode {
  const admin = useAdmin();
  const showToast = useToast();
  const { today } = useLocalTime();
  const expertOptions = [{ value: '', label: 'Assign later' }, ...useExpertOptions()];
  const [invitation, setInvitation] = useState<IssuedInvitation | null>(null);
  const form = useForm({
    resolver: standardSchemaResolver(newPatientSchema),
    defaultValues: patient ?? EMPTY_PATIENT,
  });
  const draft = { key: `patient/${patient?.id ?? 'new'}`, description: 'A patient’s details' };
  const submission = usePortalForm(form, draft, async (values) => {
    const result = await (patient
      ? admin.updatePatient({ ...values, patientId: patient.id })
      : admin.createPatient(values));
    if (result.invitation) return setInvitation(result.invitation);
    showToast({ message: 'Patient saved' });
    onClose();
  });
  if (invitation) return <InvitationDialog invitation={invitation} onClose={onClose} />;

  const { control } = form;
  const fieldProps = { control, autoComplete: 'off', onSubmitEditing: submission.submit } as const;
  const isEmailLocked = patient !== undefined && patient.status !== 'invited';
  return (
    <FormDialog
      title={patient ? 'Edit patient' : 'New patient'}
      submitLabel={patient ? 'Save changes' : 'Create patient'}
      submission={submission}
      onClose={onClose}>
      <FormTextField {...fieldProps} name="displayName" label="Name" />
      <FormTextField
        {...fieldProps}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        readOnly={isEmailLocked}
        hint={
          isEmailLocked
            ? 'Now that they have signed in, only the patient can change this.'
            : 'The invitation code works only with this address.'
        }
      />
      <View className="flex-row flex-wrap gap-4">
        <FormPortalDateField
          control={control}
          name="dateOfBirth"
          label="Date of birth"
          max={today}
          className="grow basis-48"
        />
        <FormTextField
          {...fieldProps}
          name="phone"
          label="Phone (optional)"
          inputMode="tel"
          isNullable
          className="grow basis-48"
        />
      </View>
      {!patient && (
        <Controller
          control={control}
          name="expertId"
          render={({ field, fieldState }) => (
            <Select
              label="Expert"
              options={expertOptions}
              value={field.value ?? ''}
              error={fieldState.error?.message}
              onChange={(expertId) => field.onChange(expertId || null)}
            />
          )}
        />
      )}
    </FormDialog>
  );
}
