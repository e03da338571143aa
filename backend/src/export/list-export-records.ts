import { AppError } from '@seaglass/domain/core';
import {
  type ExportCollection,
  type ExportPeriod,
  getPeriodTimestamps,
  listExportRecordsContract,
} from '@seaglass/domain/export';
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';

import { createPatientDataQuery } from '../account/patient-data-query';
import { type BackendContext, defineCallable } from '../core';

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

async function readCursor(
  { firestore }: BackendContext,
  patientId: string,
  collection: ExportCollection,
  path: string
): Promise<DocumentSnapshot> {
  const snapshot = await firestore.doc(path).get();
  if (snapshot.ref.parent.id !== collection || snapshot.get('patientId') !== patientId) {
    throw new AppError('invalid_input', "cursor must name one of the caller's documents", {
      field: 'cursor',
      userMessage: 'Something changed while we gathered it. Please try again.',
    });
  }
  return snapshot;
}

export const listExportRecords = defineCallable(
  listExportRecordsContract,
  async (context, { caller, input: { collection, period, cursor } }) => {
    const dateField = period && DATE_FIELDS[collection];
    const fields = EXPORTED_FIELDS[collection];

    let query = createPatientDataQuery(context, caller.id, collection);
    if (fields) query = query.select(...fields);
    if (period && dateField) query = filterByPeriod(query, dateField, period, caller.timezone);
    if (cursor) query = query.startAfter(await readCursor(context, caller.id, collection, cursor));

    const { docs } = await query.limit(EXPORT_PAGE_SIZE).get();
    return {
      records: docs.map((document) => document.data()),
      nextCursor: docs[EXPORT_PAGE_SIZE - 1]?.ref.path ?? null,
    };
  }
);
