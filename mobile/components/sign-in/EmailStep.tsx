import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { requestCodeContract } from '@seaglass/domain/sign-in';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod/v3';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/components/ui/use-form-submit';

export type CodeRequest = z.infer<typeof requestCodeContract.input>;

interface EmailStepProps {
  initialRequest: CodeRequest;
  notice?: string | null;
  onSubmit: (request: CodeRequest) => Promise<void>;
}

export function EmailStep({ initialRequest, notice, onSubmit }: EmailStepProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(requestCodeContract.input),
    defaultValues: initialRequest,
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, onSubmit);
  return (
    <View className="gap-4">
      <View className="gap-0.5">
        <Text variant="title" headingLevel={2}>
          Sign in
        </Text>
        <Text tone="muted">We’ll email you a code to sign in with.</Text>
      </View>
      {notice ? <Banner message={notice} /> : null}
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormTextField
        control={form.control}
        name="inviteCode"
        isNullable
        label="Invitation code"
        hint="From your clinic, for your first sign-in only."
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Button label="Send code" isLoading={isSubmitting} onPress={submit} />
    </View>
  );
}
