import { listAuditLogContract } from '@seaglass/domain/admin';
import type { AuditLogEntry } from '@seaglass/domain/audit';
import { COLLECTIONS } from '@seaglass/domain/core';
import { addDays, getTimestamp } from '@seaglass/domain/time';

import { defineCallable } from '../core';
import { createNameLookup, filterQuery, readPage } from './queries';

export const listAuditLog = defineCallable(listAuditLogContract, async (context, request) => {
  const { startDate, endDate, cursor, ...filters } = request.input;
  const getMidnight = (date: string): number =>
    getTimestamp(date, '00:00', request.caller.timezone);

  let query = filterQuery(context.firestore.collection(COLLECTIONS.auditLogEntries), filters);
  if (startDate) query = query.where('createdAt', '>=', getMidnight(startDate));
  if (endDate) query = query.where('createdAt', '<', getMidnight(addDays(endDate, 1)));

  const page = await readPage<AuditLogEntry>(query, ['createdAt', 'desc'], cursor);
  const getName = await createNameLookup(
    context,
    page.rows.map((entry) => entry.patientId)
  );
  const rows = page.rows.map((entry) => ({ ...entry, patientName: getName(entry.patientId) }));
  return { ...page, rows };
});
