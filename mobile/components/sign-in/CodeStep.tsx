import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { getErrorMessage } from '@seaglass/domain/core';
import { SIGN_IN_CODE_LENGTH, verifyCodeContract } from '@seaglass/domain/sign-in';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useFormSubmit } from '@/components/ui/use-form-submit';
import { ResendCodeLink } from './ResendCodeLink';

const codeFormSchema = verifyCodeContract.input.pick({ code: true });

interface CodeStepProps {
  email: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onSubmit, onResend, onChangeEmail }: CodeStepProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { submit, isSubmitting, formError } = useFormSubmit(form, ({ code }) => onSubmit(code));
  const [wasResent, setWasResent] = useState(false);

  async function resendCode(): Promise<void> {
    setWasResent(false);
    try {
      await onResend();
      form.reset();
      setWasResent(true);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <View className="gap-5">
      <View className="gap-0.5">
        <Text variant="title" headingLevel={2}>
          Check your email
        </Text>
        <Text tone="muted">
          We sent a 6-digit code to <Text weight="bold">{email}</Text>. It works for 10 minutes.
        </Text>
      </View>
      <CodeField
        label="6-digit code"
        autoFocus
        digitCount={SIGN_IN_CODE_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
        onSubmit={submit}
        error={fieldState.error?.message}
      />
      {formError ? (
        <Banner tone="danger" message={formError} />
      ) : (
        wasResent && <Banner tone="success" message="We sent a new code." />
      )}
      <View className="gap-1">
        <Button
          label="Continue"
          isDisabled={field.value.length < SIGN_IN_CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          <TextLink label="Use another email" onPress={onChangeEmail} />
          <ResendCodeLink onResend={() => void resendCode()} />
        </View>
      </View>
    </View>
  );
}
