import type { ReactNode } from 'react';
import { LiveDataView } from '@/components/portal/LiveDataView';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { useLiveData } from '@/hooks/use-live-data';
import type { PagedLiveData } from '@/stores/core/live-data';

interface HistoryListProps<Item> {
  history: PagedLiveData<Item>;
  renderRows: (items: readonly Item[]) => ReactNode[];
  emptyState: ReactNode;
}

export function HistoryList<Item>({
  history,
  renderRows,
  emptyState,
}: HistoryListProps<Item>): ReactNode {
  return (
    <LiveDataView result={useLiveData(history)}>
      {({ items, hasMore }) => (
        <>
          {items.length === 0 ? emptyState : <ListGroup>{renderRows(items)}</ListGroup>}
          {hasMore && (
            <Button
              label="Show earlier"
              variant="secondary"
              isCompact
              onPress={history.loadMore}
              className="self-center"
            />
          )}
        </>
      )}
    </LiveDataView>
  );
}
