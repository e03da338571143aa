import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';
import { JOURNAL_PAGE_SIZE } from '@/stores/journal-store';

interface JournalListFooterProps {
  isComplete: boolean;
  isEmpty: boolean;
  isSearching: boolean;
}

/** Says what the list lacks: older entries, matches, or any entry at all. */
export function JournalListFooter(props: JournalListFooterProps): ReactNode {
  const { isComplete, isEmpty, isSearching } = props;
  const { journal } = usePatientStores();
  const { data: page, error, refresh } = useLiveData(journal.entries);
  const isOnline = useIsOnline();

  if (isComplete) {
    if (!isEmpty) return null;
    return isSearching ? (
      <EmptyState illustration="search" title="No entries match" message="Try another word." />
    ) : (
      <EmptyState
        illustration="journal"
        title="A place to let it out"
        message="A line or a page, whenever you need."
      />
    );
  }
  if (!isOnline) {
    return <Banner tone="neutral" message="Older entries show here when you're back online." />;
  }
  if (error) {
    const action = { label: 'Retry', onPress: refresh };
    return <Banner tone="neutral" message="We couldn't load older entries." action={action} />;
  }
  if (isSearching || !page?.hasMore) return <Skeleton heights={[96]} />;
  return (
    <Button
      label="Show older entries"
      variant="text"
      onPress={() => journal.loadOlderEntries(JOURNAL_PAGE_SIZE)}
    />
  );
}
