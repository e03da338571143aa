import {
  type ExportCollection,
  type ExportPeriod,
  type ExportRecords,
  decryptRecord,
  listExportRecordsContract,
} from '@seaglass/domain/export';

import type { CallFunction } from '@/adapters/server-client';

export interface ExportRequest {
  collections: readonly ExportCollection[];
  period: ExportPeriod | null;
  /** After an abort no further page is requested, and the result is incomplete. */
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

export interface ExportProgress {
  /** The share of the collections that is complete, from 0 to 1. */
  fraction: number;
  recordCount: number;
}

/** Pages through every requested collection, and decrypts the journal and the chat. */
export async function fetchExportRecords(
  call: CallFunction,
  decryptText: (ciphertext: string) => Promise<string>,
  { collections, period, signal, onProgress }: ExportRequest
): Promise<ExportRecords> {
  let completedCount = 0;
  let recordCount = 0;

  async function fetchCollection(collection: ExportCollection): Promise<[string, object[]]> {
    const records: object[] = [];
    let cursor: string | null = null;
    do {
      const page: { records: object[]; nextCursor: string | null } = await call(
        listExportRecordsContract,
        { collection, period, cursor }
      );
      const decryptions = page.records.map((item) => decryptRecord(collection, item, decryptText));
      records.push(...(await Promise.all(decryptions)));
      if (signal.aborted) break;
      cursor = page.nextCursor;
      recordCount += page.records.length;
      if (!cursor) completedCount += 1;
      onProgress({ fraction: completedCount / collections.length, recordCount });
    } while (cursor);
    return [collection, records];
  }

  return Object.fromEntries(await Promise.all(collections.map(fetchCollection)));
}
