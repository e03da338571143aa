import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FieldError';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { CustomTagSheet } from './CustomTagSheet';
import { FEELING_TAGS, formatTag, listCustomTags, TOPIC_TAGS } from './mood-tags';

interface MoodTagPickerProps {
  tags: string[];
  /** The tags of earlier entries. Custom ones are offered again. */
  recentTags: readonly string[];
  visibility: string;
  onChange: (tags: string[]) => void;
  error?: string;
}

const MAX_RECENT_TAG_COUNT = 8;

export function MoodTagPicker({
  tags,
  recentTags,
  visibility,
  onChange,
  error,
}: MoodTagPickerProps): ReactNode {
  const [isAddingTag, setIsAddingTag] = useState(false);
  const customTags = listCustomTags([
    ...listCustomTags(recentTags).slice(0, MAX_RECENT_TAG_COUNT),
    ...tags,
  ]);

  function renderChip(tag: string): ReactNode {
    const isSelected = tags.includes(tag);
    const nextTags = isSelected ? tags.filter((otherTag) => otherTag !== tag) : [...tags, tag];
    return (
      <Chip
        key={tag}
        label={formatTag(tag)}
        isSelected={isSelected}
        onPress={() => onChange(nextTags)}
      />
    );
  }

  return (
    <View className="gap-2">
      <SectionLabel>Feelings</SectionLabel>
      <ChipGroup label="Feelings">{FEELING_TAGS.map(renderChip)}</ChipGroup>
      <SectionLabel>What it’s about</SectionLabel>
      <ChipGroup label="What it’s about">
        {[...TOPIC_TAGS, ...customTags].map(renderChip)}
        <Chip
          label="Add"
          accessibilityLabel="Add your own tag"
          icon="add"
          onPress={() => setIsAddingTag(true)}
        />
      </ChipGroup>
      <FieldError message={error} />
      <CustomTagSheet
        isOpen={isAddingTag}
        visibility={visibility}
        onAdd={(tag) => onChange([...new Set([...tags, tag])])}
        onClose={() => setIsAddingTag(false)}
      />
    </View>
  );
}
