import { z } from 'zod/v3';

import { datePeriodSchema, defineContract } from '../core';
import { EXPORT_COLLECTIONS } from './records';

/** The path of the last document of a page. Firestore reserves ids that start with `.` or `__`. */
const exportCursorSchema = z
  .string()
  .regex(/^(?!.*(^|\/)(\.|__))\w{1,40}\/[^/]{1,300}(\/\w{1,40}\/[^/]{1,300})?$/);

export const listExportRecordsContract = defineContract({
  name: 'listExportRecords',
  roles: ['patient'],
  input: z.object({
    collection: z.enum(EXPORT_COLLECTIONS),
    /** Null for the whole history. It applies to the collections that the PDF lists by date. */
    period: datePeriodSchema.nullable(),
    cursor: exportCursorSchema.nullable(),
  }),
  output: z.object({
    records: z.array(z.custom<object>()),
    nextCursor: exportCursorSchema.nullable(),
  }),
});
