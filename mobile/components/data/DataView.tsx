import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/use-is-online';
import type { LiveResult } from '@/hooks/use-live-data';

interface DataViewProps<Data> {
  result: LiveResult<Data>;
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders the data when there is any, and otherwise the loading, offline or error state. */
export function DataView<Data>({
  result,
  skeletonHeights,
  children,
}: DataViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (result.data !== undefined) return children(result.data);
  if (!isOnline || result.error) {
    return <ErrorState onRetry={result.refresh} isOffline={!isOnline} />;
  }
  return <Skeleton heights={skeletonHeights} />;
}
