import { type SafetyPlanEntry, SECTION_KEYS, type SectionKey } from '@seaglass/domain/safety-plan';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

import { SECTION_COPY } from './sections';

interface SectionContentProps {
  sectionKey: SectionKey;
  entries: SafetyPlanEntry[];
  /** Shown at the end of the title row. */
  action?: ReactNode;
  renderEntryAction?: (entry: SafetyPlanEntry) => ReactNode;
}

/** One section, as the patient and the expert read it. */
export function SectionContent({
  sectionKey,
  entries,
  action,
  renderEntryAction,
}: SectionContentProps): ReactNode {
  const { title, icon, tone } = SECTION_COPY[sectionKey];
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size={40} />
        <Text variant="heading" headingLevel={2} className="flex-1">
          {`${SECTION_KEYS.indexOf(sectionKey) + 1}. ${title}`}
        </Text>
        {action}
      </View>
      {entries.length === 0 && <Text tone="muted">Nothing here yet.</Text>}
      {entries.map((entry, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 rounded-input bg-surface-muted px-3 py-2.5">
          <View className="flex-1">
            <Text>{entry.text}</Text>
            {entry.phone && (
              <Text variant="label" tone="muted" selectable>
                {entry.phone}
              </Text>
            )}
          </View>
          {renderEntryAction?.(entry)}
        </View>
      ))}
    </View>
  );
}
