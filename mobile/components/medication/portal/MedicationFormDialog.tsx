import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  MAX_INSTRUCTIONS_LENGTH,
  type Medication,
  type MedicationDetails,
  getMedicationDetails,
  saveMedicationContract,
} from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import { formatTimezone } from '@seaglass/domain/time';
import { getShortName } from '@seaglass/domain/user';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormDialog } from '@/components/portal/FormDialog';
import { FormPortalDateField } from '@/components/portal/FormPortalDateField';
import { usePortalForm } from '@/components/portal/use-portal-form';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { useToast } from '@/components/ui/Toast';
import { useApp } from '@/hooks/use-app';
import { useLocalTime } from '@/hooks/use-local-time';

import { type MedicationFormValues, TimesOfDayField } from './TimesOfDayField';
import { usePatientMedicationStore } from './use-patient-medications';

// The form has the shape of the callable's input, so the server's field errors find their fields.
const formSchema = saveMedicationContract.input.pick({ details: true });

function createEmptyDetails(startDate: string): MedicationDetails {
  return {
    name: '',
    dose: '',
    instructions: null,
    timesOfDay: ['09:00'],
    startDate,
    endDate: null,
  };
}

interface MedicationFormDialogProps {
  patient: Patient;
  /** Omitted for a new medication. */
  medication?: Medication;
  onClose: () => void;
}

export function MedicationFormDialog({
  patient,
  medication,
  onClose,
}: MedicationFormDialogProps): ReactNode {
  const { device } = useApp().dependencies;
  const store = usePatientMedicationStore(patient);
  const { today } = useLocalTime(patient.timezone);
  const showToast = useToast();
  const [medicationId] = useState(() => medication?.id ?? device.createId());
  const patientName = getShortName(patient.displayName);

  const form = useForm<MedicationFormValues>({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: {
      details: medication ? getMedicationDetails(medication) : createEmptyDetails(today),
    },
  });
  const { control } = form;
  const draft = {
    key: `medication/${patient.id}/${medication?.id ?? 'new'}`,
    description: `A medication for ${patient.displayName}`,
  };
  const submission = usePortalForm(form, draft, async ({ details }) => {
    await store.saveMedication(medicationId, details);
    showToast({ message: 'Medication saved' });
    onClose();
  });

  const timesHint = `In ${formatTimezone(patient.timezone)} time.${medication ? ' New times start tomorrow.' : ''}`;
  return (
    <FormDialog
      title={medication ? 'Edit medication' : 'Assign medication'}
      submitLabel={`Save and notify ${patientName}`}
      submission={submission}
      onClose={onClose}>
      <View className="flex-row flex-wrap gap-3">
        <FormTextField
          control={control}
          name="details.name"
          label="Name"
          autoComplete="off"
          className="grow-[2] basis-48"
        />
        <FormTextField
          control={control}
          name="details.dose"
          label="Dose"
          placeholder="50 mg"
          autoComplete="off"
          className="grow basis-32"
        />
      </View>
      <FormTextField
        control={control}
        name="details.instructions"
        label="Instructions (optional)"
        isNullable
        characterLimit={MAX_INSTRUCTIONS_LENGTH}
        visibility={`${patientName} can see this`}
      />
      <TimesOfDayField form={form} hint={timesHint} />
      <View className="flex-row flex-wrap gap-3">
        <FormPortalDateField
          control={control}
          name="details.startDate"
          label="Start date"
          className="grow basis-40"
        />
        <FormPortalDateField
          control={control}
          name="details.endDate"
          label="End date (optional)"
          isNullable
          className="grow basis-40"
        />
      </View>
      <Banner tone="neutral" message="This is not a prescription or a medical record." />
    </FormDialog>
  );
}
