import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFailedItems } from '@/hooks/use-failed-items';

export function UnsentBanner(): ReactNode {
  const failedCount = useFailedItems().length;
  if (failedCount === 0) return null;
  return (
    <Banner
      tone="warning"
      message={`${failedCount === 1 ? '1 thing' : `${failedCount} things`} couldn't be sent. Nothing is lost.`}
      action={{ label: 'Review', onPress: () => router.navigate('/unsent') }}
    />
  );
}
