import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { requestEmailChangeContract } from '@seaglass/domain/account';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { useGoBack } from '@/components/layout/use-go-back';
import { CodeStep } from '@/components/sign-in/CodeStep';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useFormSubmit } from '@/components/ui/use-form-submit';
import { useSignedInPatient } from '@/hooks/use-patient';

export function ChangeEmailScreen(): ReactNode {
  const { patient, stores } = useSignedInPatient();
  const goBack = useGoBack();
  const showToast = useToast();
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const form = useForm({
    resolver: standardSchemaResolver(requestEmailChangeContract.input),
    defaultValues: { email: '' },
  });
  const submission = useFormSubmit(form, async ({ email }) => {
    await stores.privacy.requestEmailChange(email);
    setPendingEmail(email);
  });

  async function confirmChange(email: string, code: string): Promise<void> {
    await stores.privacy.confirmEmailChange(email, code);
    playSuccessHaptic();
    showToast({ message: 'Email changed' });
    goBack();
  }

  return (
    <PatientScreen
      title="Change email"
      offlineMessage="You're offline. Connect to change your email."
      footer={pendingEmail === null && <SubmitButton label="Send code" submission={submission} />}>
      {pendingEmail === null ? (
        <Card>
          <Text tone="muted">
            You sign in with <Text weight="bold">{patient.email}</Text>. Nothing changes until you
            enter the code we send to your new address.
          </Text>
          <FormTextField
            control={form.control}
            name="email"
            label="New email"
            hint="Choose one that only you can read."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submission.submit}
          />
        </Card>
      ) : (
        <CodeStep
          email={pendingEmail}
          onSubmit={(code) => confirmChange(pendingEmail, code)}
          onResend={() => stores.privacy.requestEmailChange(pendingEmail)}
          onChangeEmail={() => setPendingEmail(null)}
        />
      )}
    </PatientScreen>
  );
}
