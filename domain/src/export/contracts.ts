import { z } from 'zod/v3';

import { defineContract } from '../core';
import { exportPeriodSchema } from './period';
import { EXPORT_COLLECTIONS } from './records';

/** The position after the last document of a page. */
const exportCursorSchema = z.object({
  path: z.string().max(1000),
  dateValue: z.union([z.string().max(10), z.number()]).nullable(),
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

export const listExportRecordsContract = defineContract({
  name: 'listExportRecords',
  roles: ['patient'],
  input: z.object({
    collection: z.enum(EXPORT_COLLECTIONS),
    /** Null for the whole history. It applies to the collections that the PDF lists by date. */
    period: exportPeriodSchema.nullable(),
    cursor: exportCursorSchema.nullable(),
  }),
  output: z.object({
    records: z.array(z.custom<object>()),
    nextCursor: exportCursorSchema.nullable(),
  }),
});
