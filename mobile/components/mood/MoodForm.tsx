import { MOOD_NOTE_MAX_LENGTH } from '@seaglass/domain/mood';
import { formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useStore } from 'zustand';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useLocalTime } from '@/hooks/use-local-time';
import { useExpertName, usePatientStores } from '@/hooks/use-patient';
import { MoodBackground } from './MoodBackground';
import { MoodScorePicker } from './MoodScorePicker';
import { MoodTagPicker } from './MoodTagPicker';
import { useMoodForm, type MoodFormTarget } from './use-mood-form';

export function MoodForm(target: MoodFormTarget): ReactNode {
  const { form, submission, isDraftRestored, clearDraft } = useMoodForm(target);
  const score = useController({ control: form.control, name: 'score' });
  const tags = useController({ control: form.control, name: 'tags' });
  const { now, today, formatTime } = useLocalTime();
  const knownEntries = useStore(usePatientStores().mood.confirmed, (state) => state.entries);
  const visibility = `${useExpertName() ?? 'Your expert'} can see this`;
  const localDate = target.entry?.localDate ?? target.localDate ?? today;
  const title =
    localDate === today
      ? `Today, ${formatTime(target.entry?.loggedAt ?? now)}`
      : formatDate(localDate, 'long');

  return (
    <PatientScreen
      header="close"
      title={title}
      background={score.field.value > 0 && <MoodBackground score={score.field.value} />}
      footer={<SubmitButton label="Save mood" submission={submission} />}>
      <MoodScorePicker
        score={score.field.value}
        onChange={score.field.onChange}
        error={score.fieldState.error?.message}
      />
      {isDraftRestored && (
        <Banner
          tone="neutral"
          icon="create-outline"
          message="We kept what you started."
          action={{ label: 'Clear', onPress: clearDraft }}
        />
      )}
      <MoodTagPicker
        tags={tags.field.value}
        recentTags={knownEntries.flatMap((entry) => entry.tags).reverse()}
        visibility={visibility}
        onChange={tags.field.onChange}
        error={tags.fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        isLabelHidden
        placeholder="Add a note (optional)"
        multiline
        minHeight={72}
        characterLimit={MOOD_NOTE_MAX_LENGTH}
        visibility={visibility}
      />
    </PatientScreen>
  );
}
