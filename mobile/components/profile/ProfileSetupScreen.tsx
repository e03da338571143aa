import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/components/ui/use-form-submit';
import { useAccount } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { usePatient } from '@/hooks/use-patient';
import { getProfileFormValues, profileFormSchema } from './profile-form-schema';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen(): ReactNode {
  const { device } = useApp().dependencies;
  const form = useForm({
    resolver: standardSchemaResolver(profileFormSchema),
    defaultValues: { ...getProfileFormValues(usePatient()), timezone: device.getTimezone() },
  });
  const submission = useFormSubmit(form, useAccount().account.saveProfile);
  return (
    <PatientScreen
      header="large"
      title="About you"
      offlineMessage="You're offline. Connect to continue."
      footer={<SubmitButton label="Continue" submission={submission} />}>
      <Text tone="muted" className="pb-2">
        One last step. You can change any of this later.
      </Text>
      <ProfileForm control={form.control} hasContactFields={false} />
    </PatientScreen>
  );
}
