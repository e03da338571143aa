import { JOURNAL_BODY_MAX_LENGTH, isConflictCopy } from '@seaglass/domain/journal';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View, useWindowDimensions } from 'react-native';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { useGoBack } from '@/components/layout/use-go-back';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatientStores } from '@/hooks/use-patient';

import { ConfirmedActionButton } from './ConfirmedActionButton';
import type { EditedEntry } from './journal-drafts';
import { useJournalForm } from './use-journal-form';
import { WritingPrompts } from './WritingPrompts';

/** Leaves room for the counter, an error and Save on a small phone. */
const FIELD_HEIGHT_RATIO = 0.38;

export function JournalForm({ base }: { base: EditedEntry | null }): ReactNode {
  const { journal } = usePatientStores();
  const { form, submission, discardDraft } = useJournalForm(base);
  const { formatDateTime } = useLocalTime();
  const { height } = useWindowDimensions();
  const showToast = useToast();
  const goBack = useGoBack();
  const text = useWatch({ control: form.control, name: 'text' });
  const hasChanges = text.trim() !== (base?.text ?? '');
  const isTooLong = text.trim().length > JOURNAL_BODY_MAX_LENGTH;

  function startWithPrompt(prompt: string): void {
    form.setValue('text', `${prompt}\n\n`, { shouldValidate: true });
    form.setFocus('text');
  }

  async function discardAndClose(): Promise<void> {
    await discardDraft();
    goBack();
  }

  async function deleteEntry(entry: EditedEntry): Promise<void> {
    await journal.deleteEntry(entry);
    showToast({ message: 'Entry deleted' });
    await discardAndClose();
  }

  return (
    <PatientScreen
      title={base ? formatDateTime(base.createdAt) : 'New entry'}
      footer={
        <>
          {/* On a phone the field grows with its text, so its own error can be far off screen. */}
          {isTooLong && (
            <Text variant="label" tone="muted" className="text-center">
              Too long to save. Your draft is kept.
            </Text>
          )}
          <SubmitButton label="Save entry" submission={submission} />
        </>
      }>
      {base && isConflictCopy(base) && (
        <Banner message="This entry was changed on two phones, so we kept both versions. You can delete the one you don't need." />
      )}
      <FormTextField
        control={form.control}
        name="text"
        label="Your entry"
        isLabelHidden
        placeholder="Let it out. It doesn't have to make sense."
        multiline
        minHeight={height * FIELD_HEIGHT_RATIO}
        characterLimit={JOURNAL_BODY_MAX_LENGTH}
        visibility="Private, not monitored"
        isPrivate
        hint={hasChanges ? 'Your draft stays on this phone until you save it.' : undefined}
      />
      {!base && !hasChanges && <WritingPrompts onSelect={startWithPrompt} />}
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {hasChanges && (
          <ConfirmedActionButton
            label="Discard draft"
            title="Discard this draft?"
            message={base ? 'The entry stays as you last saved it.' : "You can't get it back."}
            confirmLabel="Discard"
            onConfirm={discardAndClose}
          />
        )}
        {base && (
          <ConfirmedActionButton
            label="Delete entry"
            title="Delete this entry?"
            message="You can't get it back. Your points stay."
            confirmLabel="Delete"
            onConfirm={() => deleteEntry(base)}
          />
        )}
      </View>
    </PatientScreen>
  );
}
