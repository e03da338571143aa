import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type IssuedInvitation, type NewStaff, newStaffSchema } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormDialog } from '@/components/portal/FormDialog';
import { usePortalForm } from '@/components/portal/use-portal-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAdmin } from '@/hooks/use-admin';
import { InvitationDialog } from '../shared/InvitationDialog';

const EMPTY_STAFF: NewStaff = { role: 'expert', displayName: '', email: '', licenceNumber: null };

const ROLE_OPTIONS = [
  { value: 'expert', label: 'Expert' },
  { value: 'admin', label: 'Admin' },
] as const;

const ROLE_DESCRIPTIONS = {
  expert: 'An expert sees the records of the patients assigned to them.',
  admin:
    'An admin manages people and assignments, and never sees moods, scores, medications or messages.',
};

export function InviteStaffDialog({ onClose }: { onClose: () => void }): ReactNode {
  const admin = useAdmin();
  const [invitation, setInvitation] = useState<IssuedInvitation | null>(null);
  const form = useForm({
    resolver: standardSchemaResolver(newStaffSchema),
    defaultValues: EMPTY_STAFF,
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const draft = { key: 'staffInvitation', description: 'A staff invitation' };
  const submission = usePortalForm(form, draft, async (values) =>
    setInvitation((await admin.inviteStaff(values)).invitation)
  );
  if (invitation) return <InvitationDialog invitation={invitation} onClose={onClose} />;

  const fieldProps = {
    control: form.control,
    autoComplete: 'off',
    onSubmitEditing: submission.submit,
  } as const;
  return (
    <FormDialog
      title="Invite staff"
      submitLabel="Create invitation"
      submission={submission}
      onClose={onClose}>
      <SegmentedControl
        label="Role"
        options={ROLE_OPTIONS}
        value={role.value}
        onChange={role.onChange}
      />
      <Text variant="label" weight="normal" tone="muted">
        {ROLE_DESCRIPTIONS[role.value]}
      </Text>
      <FormTextField {...fieldProps} name="displayName" label="Name" />
      <FormTextField
        {...fieldProps}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
      />
      {role.value === 'expert' && (
        <FormTextField {...fieldProps} name="licenceNumber" label="Licence number" isNullable />
      )}
    </FormDialog>
  );
}
