import type { ComponentProps, ReactNode } from 'react';

import { DataView } from '@/components/data/DataView';
import { Banner } from '@/components/ui/Banner';

type LiveDataViewProps<Data> = ComponentProps<typeof DataView<Data>> & {
  /** Shows an error as one line, for a page on which several cards can fail together. */
  isInCard?: boolean;
};

/**
 * A `DataView` that shows the error in place of the last data once its listener has ended. After an
 * outage the listener resumes, so the data stays, under the frame's `ConnectionWarning`.
 */
export function LiveDataView<Data>({
  result,
  isInCard = false,
  ...viewProps
}: LiveDataViewProps<Data>): ReactNode {
  const hasEnded = result.error !== null && result.error.reason !== 'unavailable';
  const data = hasEnded ? undefined : result.data;
  if (isInCard && result.error && data === undefined) {
    const action = { label: 'Retry', onPress: result.refresh };
    return <Banner tone="warning" message="We couldn't load this." action={action} />;
  }
  return <DataView {...viewProps} result={{ ...result, data }} />;
}
