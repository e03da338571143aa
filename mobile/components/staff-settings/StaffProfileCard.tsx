import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { userProfileSchema } from '@seaglass/domain/user';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { PersonCell } from '@/components/portal/PersonCell';
import { usePortalForm } from '@/components/portal/use-portal-form';
import { listTimezoneOptions } from '@/components/profile/timezone-options';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormSelect } from '@/components/ui/FormSelect';
import { FormTextField } from '@/components/ui/FormTextField';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/use-account';

const staffProfileSchema = userProfileSchema.pick({ displayName: true, timezone: true });

export function StaffProfileCard(): ReactNode {
  const { user, account } = useAccount();
  const showToast = useToast();
  const form = useForm({
    resolver: standardSchemaResolver(staffProfileSchema),
    defaultValues: { displayName: user.displayName, timezone: user.timezone },
  });
  const draft = { key: 'profile', description: 'Changes to your profile' };
  const { submit, isSubmitting, isDirty, formError } = usePortalForm(
    form,
    draft,
    async (profile) => {
      await account.saveProfile(profile);
      showToast({ message: 'Profile saved' });
    }
  );
  return (
    <Card title="Profile" accessory={isDirty && <Badge label="Not saved yet" tone="warning" />}>
      <PersonCell
        name={user.displayName}
        detail={user.licenceNumber ? `${user.email} · licence ${user.licenceNumber}` : user.email}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoComplete="name"
        onSubmitEditing={submit}
      />
      <FormSelect
        control={form.control}
        name="timezone"
        label="Time zone"
        hint="The portal shows times in this zone. A patient’s record uses the patient’s zone."
        options={listTimezoneOptions(user.timezone)}
      />
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Button
        label="Save profile"
        isCompact
        isLoading={isSubmitting}
        onPress={submit}
        className="self-start"
      />
    </Card>
  );
}
