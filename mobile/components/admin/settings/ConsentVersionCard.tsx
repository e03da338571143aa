import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { consentVersionSchema } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from '@/components/portal/FormDialog';
import { usePortalForm } from '@/components/portal/use-portal-form';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAdmin } from '@/hooks/use-admin';

function ConsentVersionDialog({
  version,
  onClose,
}: {
  version: string;
  onClose: () => void;
}): ReactNode {
  const admin = useAdmin();
  const showToast = useToast();
  const schema = consentVersionSchema.refine(({ consentVersion }) => consentVersion !== version, {
    path: ['consentVersion'],
    message: 'This is the current version. Enter a new one.',
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { consentVersion: '' },
  });
  const draft = { key: 'consentVersion', description: 'A new consent version' };
  const submission = usePortalForm(form, draft, async (values) => {
    await admin.saveClinicSettings(values);
    showToast({ message: 'Consent version saved' });
    onClose();
  });
  return (
    <FormDialog
      title="New consent version"
      submitLabel="Ask every patient again"
      submission={submission}
      onClose={onClose}>
      <Banner
        tone="warning"
        message="Every patient has to agree again before they can go on using the app. This can’t be undone."
      />
      <FormTextField
        control={form.control}
        name="consentVersion"
        label="New version"
        hint={`The current version is ${version}.`}
      />
    </FormDialog>
  );
}

export function ConsentVersionCard({ version }: { version: string }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card title="Consent" accessory={<Badge label={`Version ${version}`} tone="primary" />}>
      <Text tone="muted">
        Start a new version once an app update with a changed privacy notice or terms has reached
        your patients.
      </Text>
      <Button
        label="Start a new version"
        variant="secondary"
        isCompact
        onPress={() => setIsEditing(true)}
        className="self-start"
      />
      {isEditing && <ConsentVersionDialog version={version} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
