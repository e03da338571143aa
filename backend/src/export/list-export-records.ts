import {
  type ExportCollection,
  type ExportPeriod,
  getPeriodTimestamps,
  listExportRecordsContract,
} from '@seaglass/domain/export';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import { createPatientDataQuery } from '../account/patient-data-query';
import { defineCallable } from '../core';

/** A page of the longest journal entries is 6 MB, which is below the limit on a reply. */
export const EXPORT_PAGE_SIZE = 300;

const DATE_FIELDS: Partial<Record<ExportCollection, string>> = {
  moodEntries: 'localDate',
  healthSamples: 'localDate',
  journalEntries: 'localDate',
  doseLogs: 'localDate',
  questionnaireResponses: 'submittedAt',
  chatMessages: 'createdAt',
  appointments: 'startAt',
};

/** The other fields of these collections are push credentials and network addresses. */
const EXPORTED_FIELDS: Partial<Record<ExportCollection, string[]>> = {
  deviceTokens: ['id', 'patientId', 'platform', 'registeredAt'],
  signalingMessages: ['id', 'patientId', 'senderId', 'createdAt'],
};

function filterByPeriod(
  query: Query,
  dateField: string,
  period: ExportPeriod,
  timezone: string
): Query {
  const sortedQuery = query.orderBy(dateField);
  if (dateField === 'localDate') {
    return sortedQuery
      .where(dateField, '>=', period.startDate)
      .where(dateField, '<=', period.endDate);
  }
  const { startAt, endAt } = getPeriodTimestamps(period, timezone);
  return sortedQuery.where(dateField, '>=', startAt).where(dateField, '<', endAt);
}

export const listExportRecords = defineCallable(
  listExportRecordsContract,
  async (context, { caller, input: { collection, period, cursor } }) => {
    const dateField = period && DATE_FIELDS[collection];
    const fields = EXPORTED_FIELDS[collection];

    let query = createPatientDataQuery(context, caller.id, collection);
    if (fields) query = query.select(...fields);
    if (period && dateField) query = filterByPeriod(query, dateField, period, caller.timezone);
    query = query.orderBy(FieldPath.documentId());
    if (cursor) {
      const dateValues = dateField ? [cursor.dateValue] : [];
      query = query.startAfter(...dateValues, context.firestore.doc(cursor.path));
    }

    const { docs } = await query.limit(EXPORT_PAGE_SIZE).get();
    const lastDocument = docs[EXPORT_PAGE_SIZE - 1];
    return {
      records: docs.map((document) => document.data()),
      nextCursor: lastDocument
        ? { path: lastDocument.ref.path, dateValue: dateField ? lastDocument.get(dateField) : null }
        : null,
    };
  }
);
