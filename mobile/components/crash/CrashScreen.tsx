import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { CrisisSheetProvider } from '@/components/crisis/CrisisSheetProvider';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useApp } from '@/hooks/use-app';

/** Replaces the phone app after a rendering error. It never shows the error's message. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useApp().dependencies;
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <CrisisSheetProvider>
      <PatientScreen title="Seaglass" header="large" offlineMessage={null}>
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="It's not anything you did, and what you saved is safe. Crisis help still works."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </PatientScreen>
    </CrisisSheetProvider>
  );
}
