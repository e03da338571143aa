import { useMemo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormSelect } from '@/components/ui/FormSelect';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { VisibilityNote } from '@/components/ui/VisibilityNote';
import type { ProfileFormOutput, ProfileFormValues } from './profile-form-schema';
import { listTimezoneOptions } from './timezone-options';

interface ProfileFormProps {
  control: Control<ProfileFormValues, unknown, ProfileFormOutput>;
  hasContactFields: boolean;
}

export function ProfileForm({ control, hasContactFields }: ProfileFormProps): ReactNode {
  const timezone = useWatch({ control, name: 'timezone' });
  const timezoneOptions = useMemo(() => listTimezoneOptions(timezone), [timezone]);
  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="pronouns"
        label="Pronouns (optional)"
        placeholder="For example, they/them"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormSelect
        control={control}
        name="timezone"
        label="Time zone"
        hint="Your days and reminders follow this zone."
        options={timezoneOptions}
      />
      {hasContactFields && (
        <>
          <FormTextField
            control={control}
            name="phone"
            label="Phone number (optional)"
            hint="So that your expert can reach you if they are worried."
            inputMode="tel"
            autoComplete="tel"
          />
          <SectionLabel>Emergency contact (optional)</SectionLabel>
          <FormTextField
            control={control}
            name="emergencyContact.name"
            label="Contact's name"
            autoComplete="off"
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="emergencyContact.phone"
            label="Contact's phone number"
            inputMode="tel"
            autoComplete="off"
          />
        </>
      )}
      <VisibilityNote text="Your expert and your clinic’s administrators can see this" />
    </View>
  );
}
