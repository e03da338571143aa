import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardChangesGuard } from '@/components/layout/DiscardChangesGuard';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useToast } from '@/components/ui/Toast';
import { useFormSubmit } from '@/components/ui/use-form-submit';
import { useAccount } from '@/hooks/use-account';
import { usePatient } from '@/hooks/use-patient';
import { getProfileFormValues, profileFormSchema } from './profile-form-schema';
import { ProfileForm } from './ProfileForm';

export function ProfileScreen(): ReactNode {
  const { account } = useAccount();
  const showToast = useToast();
  const form = useForm({
    resolver: standardSchemaResolver(profileFormSchema),
    defaultValues: getProfileFormValues(usePatient()),
  });
  const submission = useFormSubmit(form, async (profile) => {
    const submittedValues = form.getValues();
    await account.saveProfile(profile);
    // Text typed during the request stays, and still counts as unsaved.
    form.reset(submittedValues, { keepValues: true });
    playSuccessHaptic();
    showToast({ message: 'Profile saved' });
  });
  return (
    <PatientScreen
      title="Your profile"
      offlineMessage="You're offline. Connect to save changes."
      footer={<SubmitButton label="Save profile" submission={submission} />}>
      <ProfileForm control={form.control} hasContactFields />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </PatientScreen>
  );
}
