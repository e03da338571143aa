import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { absenceDatesSchema } from '@seaglass/domain/absence';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormPortalDateField } from '@/components/portal/FormPortalDateField';
import { usePortalForm } from '@/components/portal/use-portal-form';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePortalStore } from '@/hooks/use-portal';
import { createOwnAbsenceStore } from '@/stores/own-absence-store';
import { AbsenceStatus } from './AbsenceStatus';

const EMPTY_DATES = { startDate: '', endDate: '' };

export function AbsenceCard(): ReactNode {
  const { user } = useAccount();
  const { today } = useLocalTime();
  const { saveAbsence } = usePortalStore(createOwnAbsenceStore);
  const showToast = useToast();
  const absence = user.absence && user.absence.endDate >= today ? user.absence : null;
  const form = useForm({
    resolver: standardSchemaResolver(absenceDatesSchema),
    defaultValues: absence ?? EMPTY_DATES,
  });
  const draft = { key: 'absence', description: 'Your absence dates' };
  const { submit, isSubmitting, isDirty, formError } = usePortalForm(form, draft, async (dates) => {
    await saveAbsence(dates);
    showToast({ message: 'Absence saved' });
  });
  const removal = useAction(async () => {
    await saveAbsence(null);
    form.reset(EMPTY_DATES);
    showToast({ message: 'Absence removed' });
  });
  const errorMessage = formError ?? removal.errorMessage;

  return (
    <Card title="Absence" accessory={isDirty && <Badge label="Not saved yet" tone="warning" />}>
      {absence ? (
        <AbsenceStatus absence={absence} />
      ) : (
        <Text variant="label" weight="normal" tone="muted">
          While you are away, your patients are told in their messages. An admin assigns a covering
          expert.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-3">
        <FormPortalDateField
          control={form.control}
          name="startDate"
          label="First day"
          className="grow basis-40"
        />
        <FormPortalDateField
          control={form.control}
          name="endDate"
          label="Last day"
          min={today}
          className="grow basis-40"
        />
      </View>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Save absence"
          variant="secondary"
          isCompact
          isLoading={isSubmitting}
          onPress={submit}
        />
        {absence && (
          <Button
            label="Remove absence"
            variant="dangerText"
            isCompact
            isLoading={removal.isPending}
            onPress={removal.run}
          />
        )}
      </View>
    </Card>
  );
}
