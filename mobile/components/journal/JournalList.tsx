import { groupBy } from '@seaglass/domain/core';
import { getJournalExcerpt, isConflictCopy } from '@seaglass/domain/journal';
import { formatDate } from '@seaglass/domain/time';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { Badge } from '@/components/ui/Badge';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLocalTime } from '@/hooks/use-local-time';

import { JournalCard } from './JournalCard';
import type { DecryptedEntry } from './use-journal-entries';

interface JournalListProps {
  entries: DecryptedEntry[];
  query: string;
  header: ReactElement;
  footer: ReactElement;
}

function getBadge(entry: DecryptedEntry): ComponentProps<typeof Badge> | undefined {
  if (entry.isQueued) return { label: 'Waiting to sync', icon: 'cloud-offline-outline' };
  return isConflictCopy(entry)
    ? { label: 'Second version', icon: 'copy-outline', tone: 'info' }
    : undefined;
}

export function JournalList({ entries, query, header, footer }: JournalListProps): ReactNode {
  const { formatDateTime } = useLocalTime();
  const sections = [...groupBy(entries, ({ localDate }) => localDate.slice(0, 7))].map(
    ([month, data]) => ({ key: month, title: formatDate(`${month}-01`, 'month'), data })
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => (
        <SectionLabel className="pb-3">{section.title}</SectionLabel>
      )}
      renderItem={({ item }) => (
        <JournalCard
          entryId={item.id}
          title={formatDateTime(item.createdAt)}
          excerpt={
            item.text === null
              ? "We couldn't open this entry."
              : getJournalExcerpt(item.text, query)
          }
          badge={getBadge(item)}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 20, paddingTop: 4 },
  footer: { flexGrow: 1 },
});
