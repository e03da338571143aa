import { getPatientSummaryPath } from '@seaglass/domain/core';
import type { PatientSummary } from '@seaglass/domain/summary';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, readDocument } from '../core';

/** A summary is created in the same commit as its patient, so a missing one is an error. */
export async function readSummary(
  context: BackendContext,
  transaction: Transaction,
  patientId: string
): Promise<PatientSummary> {
  const path = getPatientSummaryPath(patientId);
  const summary = await readDocument<PatientSummary>(context, path, transaction);
  if (!summary) throw new Error(`${path} does not exist`);
  return summary;
}
