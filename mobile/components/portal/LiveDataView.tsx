import type { ComponentProps, ReactNode } from 'react';

import { DataView } from '@/components/data/DataView';

/**
 * A `DataView` that shows the error in place of the last data once its listener has ended. After an
 * outage the listener resumes, so the data stays, under the frame's `ConnectionWarning`.
 */
export function LiveDataView<Data>({
  result,
  ...viewProps
}: ComponentProps<typeof DataView<Data>>): ReactNode {
  const hasEnded = result.error !== null && result.error.reason !== 'unavailable';
  return <DataView {...viewProps} result={hasEnded ? { ...result, data: undefined } : result} />;
}
