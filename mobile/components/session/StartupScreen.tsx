import type { ReactNode } from 'react';

import { CrisisSheetProvider } from '@/components/crisis/CrisisSheetProvider';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/use-is-online';

interface StartupScreenProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Shown until the session and the profile are known. */
export function StartupScreen({ hasFailed, onRetry }: StartupScreenProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <CrisisSheetProvider>
      <PatientScreen title="Seaglass" header="large" offlineMessage={null}>
        {hasFailed ? (
          <ErrorState onRetry={onRetry} isOffline={!isOnline} />
        ) : (
          <Skeleton heights={[210, 92, 200]} />
        )}
      </PatientScreen>
    </CrisisSheetProvider>
  );
}
