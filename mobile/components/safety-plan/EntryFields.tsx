import { type SectionKey, getSectionLimits, isContactSection } from '@seaglass/domain/safety-plan';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/SectionLabel';

import { SECTION_COPY } from './sections';
import { BLANK_ENTRY, type SectionForm } from './use-section-form';

interface EntryFieldsProps {
  form: SectionForm;
  sectionKey: SectionKey;
}

export function EntryFields({ form, sectionKey }: EntryFieldsProps): ReactNode {
  const { control } = form;
  const { entryLabel, ideas } = SECTION_COPY[sectionKey];
  const { fields, append, remove, update } = useFieldArray({ control, name: 'entries' });
  const texts = useWatch({ control, name: 'entries' }).map(({ text }) => text);
  const canAdd = fields.length < getSectionLimits(sectionKey).maxCount;
  const unusedIdeas = canAdd ? ideas.filter((idea) => !texts.includes(idea)) : [];
  const isContact = isContactSection(sectionKey);
  const EntryContainer = isContact ? Card : View;

  function addIdea(text: string): void {
    const blankIndex = texts.indexOf('');
    if (blankIndex >= 0) update(blankIndex, { text, phone: null });
    else append({ text, phone: null }, { shouldFocus: false });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <EntryContainer key={id}>
          <FormTextField
            control={control}
            name={`entries.${index}.text`}
            label={`${entryLabel} ${index + 1}`}
            multiline={!isContact}
            minHeight={48}
            submitBehavior="blurAndSubmit"
            autoCapitalize={isContact ? 'words' : 'sentences'}
            trailing={
              <IconButton
                label={`Remove ${entryLabel.toLowerCase()} ${index + 1}`}
                icon="close"
                tone="muted"
                onPress={() => remove(index)}
              />
            }
          />
          {isContact && (
            <FormTextField
              control={control}
              name={`entries.${index}.phone`}
              label={`Phone number ${index + 1} (optional)`}
              keyboardType="phone-pad"
              isNullable
            />
          )}
        </EntryContainer>
      ))}
      {canAdd && (
        <Button
          label={fields.length > 0 ? 'Add another' : 'Add one'}
          icon="add"
          variant="secondary"
          isCompact
          className="self-start"
          onPress={() => append(BLANK_ENTRY)}
        />
      )}
      {unusedIdeas.length > 0 && (
        <>
          <SectionLabel>Ideas</SectionLabel>
          <View className="flex-row flex-wrap gap-x-2">
            {unusedIdeas.map((idea) => (
              <Chip key={idea} label={idea} icon="add" onPress={() => addIdea(idea)} />
            ))}
          </View>
        </>
      )}
    </>
  );
}
