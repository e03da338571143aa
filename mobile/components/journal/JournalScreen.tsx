import { getJournalExcerpt, matchesJournalQuery } from '@seaglass/domain/journal';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';

import { getDraftKey, useJournalDrafts } from './journal-drafts';
import { JournalCard, openJournalEditor } from './JournalCard';
import { JournalList } from './JournalList';
import { JournalListFooter } from './JournalListFooter';
import { useJournalEntries } from './use-journal-entries';

function PrivacyNotice(): ReactNode {
  return (
    <View className="mb-3 flex-row items-center gap-3 rounded-button bg-violet-tint px-4 py-3">
      <Icon name="lock-closed-outline" tone="violet" />
      <Text variant="label" tone="violet" className="flex-1">
        Just for you. Nobody else reads or monitors this, not even your care team.
      </Text>
    </View>
  );
}

export function JournalScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const isSearching = query !== '';
  const result = useJournalEntries(isSearching);
  const allDrafts = useJournalDrafts();
  const { formatDateTime } = useLocalTime();
  const allEntries = result.data?.entries;
  const entries = useMemo(
    () => (allEntries ?? []).filter(({ text }) => matchesJournalQuery(text ?? '', query)),
    [allEntries, query]
  );
  const drafts = allDrafts.filter(({ text }) => matchesJournalQuery(text, query));
  const writeLabel = allDrafts.some(({ base }) => !base) ? 'Continue writing' : 'Write';

  const header = (
    <View>
      <PrivacyNotice />
      {(Boolean(allEntries?.length) || searchText !== '') && (
        <SearchField
          label="Search your entries"
          value={searchText}
          onChangeText={setSearchText}
          className="mb-3"
        />
      )}
      {drafts.map(({ base, text }) => (
        <JournalCard
          key={getDraftKey(base?.id)}
          entryId={base?.id}
          title={base ? formatDateTime(base.createdAt) : 'New entry'}
          excerpt={getJournalExcerpt(text, query)}
          badge={{ label: 'Draft', icon: 'create-outline', tone: 'violet' }}
        />
      ))}
    </View>
  );
  const footer = (
    <DataView result={result} skeletonHeights={[48, 112, 112, 112]}>
      {({ isComplete }) => (
        <JournalListFooter
          isComplete={isComplete}
          isEmpty={entries.length + drafts.length === 0}
          isSearching={isSearching}
        />
      )}
    </DataView>
  );

  return (
    <PatientScreen
      title="Vent Zone"
      isScrollable={false}
      isPadded={false}
      footer={<Button label={writeLabel} icon="create-outline" onPress={openJournalEditor} />}>
      <JournalList entries={entries} query={query} header={header} footer={footer} />
    </PatientScreen>
  );
}
