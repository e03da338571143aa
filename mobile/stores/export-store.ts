import {
  EXPORT_COLLECTIONS,
  type ExportCollection,
  type ExportPeriod,
  type ExportRecords,
  type ReportContents,
  type ReportRecords,
  listReportCollections,
  serializeExport,
} from '@seaglass/domain/export';
import { getLocalDate } from '@seaglass/domain/time';
import { type StoreApi, createStore } from 'zustand';

import type { ExportFormat } from '@/adapters/export-files';
import { type ExportProgress, fetchExportRecords } from '@/services/export-service';

import type { PatientContext } from './core/patient-context';

export interface ExportStore {
  /** `progress` is null unless a file is being prepared. */
  store: StoreApi<{ progress: ExportProgress | null }>;
  sharePdf(
    period: ExportPeriod,
    contents: ReportContents,
    renderHtml: (records: ReportRecords) => string
  ): Promise<void>;
  shareJson(): Promise<void>;
  /** Stops the preparation, so that no share sheet opens. */
  cancel(): void;
  /**
   * Android can report a share as finished before the receiving app has read the file. A shared
   * file therefore stays until this call, the next export, sign-out or the next start of the app.
   */
  removeFiles(): void;
}

export function createExportStore(context: PatientContext): ExportStore {
  const { server, exportFiles, clock } = context.dependencies;
  const store = createStore<{ progress: ExportProgress | null }>(() => ({ progress: null }));
  let controller = new AbortController();

  function cancel(): void {
    controller.abort();
    store.setState({ progress: null });
  }

  async function shareExport(
    format: ExportFormat,
    source: { collections: readonly ExportCollection[]; period: ExportPeriod | null },
    createContent: (records: ExportRecords) => string
  ): Promise<void> {
    if (store.getState().progress) return;
    controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: ExportProgress): void => store.setState({ progress });
    const today = getLocalDate(clock.getCurrentTime(), context.getTimezone());
    try {
      exportFiles.removeFiles();
      onProgress({ fraction: 0, recordCount: 0 });
      const request = { ...source, signal, onProgress };
      const records = await fetchExportRecords(
        server.call,
        context.dataCipher.decryptText,
        request
      );
      if (signal.aborted) return;
      const fileName = `Seaglass-${today}.${format}`;
      const uri = await exportFiles.createFile(format, fileName, createContent(records));
      if (signal.aborted) return exportFiles.removeFiles();
      store.setState({ progress: null });
      await exportFiles.shareFile(format, uri);
    } catch (error) {
      if (signal.aborted) return;
      cancel();
      exportFiles.removeFiles();
      throw error;
    }
  }

  exportFiles.removeFiles();
  context.session.onClose(cancel);
  context.session.onClose(exportFiles.removeFiles);

  return {
    store,
    cancel,
    removeFiles: exportFiles.removeFiles,
    sharePdf: (period, contents, renderHtml) =>
      shareExport('pdf', { collections: listReportCollections(contents), period }, (records) =>
        renderHtml(records as ReportRecords)
      ),
    shareJson: () =>
      shareExport('json', { collections: EXPORT_COLLECTIONS, period: null }, (records) =>
        serializeExport(records, clock.getCurrentTime())
      ),
  };
}
