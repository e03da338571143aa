import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { MOOD_TAG_MAX_LENGTH, moodTagSchema } from '@seaglass/domain/mood';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormSubmit } from '@/components/ui/use-form-submit';

const tagFormSchema = z.object({ tag: moodTagSchema });

interface CustomTagSheetProps {
  isOpen: boolean;
  visibility: string;
  onAdd: (tag: string) => void;
  onClose: () => void;
}

export function CustomTagSheet({
  isOpen,
  visibility,
  onAdd,
  onClose,
}: CustomTagSheetProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(tagFormSchema),
    defaultValues: { tag: '' },
  });
  const { submit } = useFormSubmit(form, ({ tag }) => {
    onAdd(tag);
    form.reset();
    onClose();
  });
  return (
    <Sheet
      isOpen={isOpen}
      title="Add your own tag"
      onClose={onClose}
      footer={<Button label="Add tag" onPress={submit} />}>
      <FormTextField
        control={form.control}
        name="tag"
        label="Tag"
        isLabelHidden
        placeholder="For example, exams"
        autoFocus
        characterLimit={MOOD_TAG_MAX_LENGTH}
        visibility={visibility}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
