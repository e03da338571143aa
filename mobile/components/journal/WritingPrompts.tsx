import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';

const PROMPTS = [
  "What's weighing on me?",
  'What helped today, even a little?',
  'What do I need right now?',
  'What would I say to a friend?',
];

export function WritingPrompts({ onSelect }: { onSelect: (prompt: string) => void }): ReactNode {
  return (
    <>
      <SectionLabel>If you want a place to start</SectionLabel>
      <ChipGroup label="Writing prompts">
        {PROMPTS.map((prompt) => (
          <Chip key={prompt} label={prompt} onPress={() => onSelect(prompt)} />
        ))}
      </ChipGroup>
    </>
  );
}
