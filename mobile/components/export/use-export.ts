import { getErrorMessage } from '@seaglass/domain/core';
import type { ExportPeriod, ReportContents } from '@seaglass/domain/export';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/use-app';
import { useSignedInPatient } from '@/hooks/use-patient';
import type { ExportProgress } from '@/services/export-service';

import { renderReport } from './report/render-report';

interface ExportControls {
  progress: ExportProgress | null;
  errorMessage: string | null;
  sharePdf(period: ExportPeriod, contents: ReportContents): void;
  shareJson(): void;
  cancel(): void;
}

export function useExport(): ExportControls {
  const { settings, clock, device } = useApp().dependencies;
  const { patient, stores } = useSignedInPatient();
  const { dataExport, appLock } = stores;
  const progress = useStore(dataExport.store, (state) => state.progress);
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(
    () => () => {
      dataExport.cancel();
      dataExport.removeFiles();
    },
    [dataExport]
  );

  // The share sheet would open above the lock screen.
  useEffect(() => {
    if (isLocked) dataExport.cancel();
  }, [isLocked, dataExport]);

  function trackExport(result: Promise<void>): void {
    setErrorMessage(null);
    result.catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  return {
    progress,
    errorMessage,
    cancel: dataExport.cancel,
    shareJson: () => trackExport(dataExport.shareJson()),
    sharePdf: (period, contents) =>
      trackExport(
        dataExport.sharePdf(period, contents, (records) =>
          renderReport({
            patient,
            period,
            records,
            clinicName: settings.clinicName,
            createdAt: clock.getCurrentTime(),
            uses24HourClock: device.uses24HourClock(),
          })
        )
      ),
  };
}
