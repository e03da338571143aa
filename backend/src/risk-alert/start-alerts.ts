import { getPatientCollectionPath } from '@seaglass/domain/core';
import { listAvailableExpertIds } from '@seaglass/domain/notification';
import type { Patient } from '@seaglass/domain/patient';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readPatient, readQuery } from '../core';
import { addNotification } from '../notification/add-notification';
import { createAlertEvent } from './alert-events';

/** Alerts the patient's experts in the commit that creates `flag`. It only writes. */
export function addRiskFlagAlerts(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  flag: RiskFlag
): void {
  for (const expertId of patient.expertIds) {
    addNotification(context, transaction, createAlertEvent('new', expertId, flag, flag.createdAt));
  }
}

/**
 * Call in the transaction that stores `updatedPatient`, before its writes. When an expert becomes
 * available, or the last one leaves, the open flags alert again and their count restarts.
 */
export async function prepareAlertRestart(
  context: BackendContext,
  transaction: Transaction,
  updatedPatient: Patient
): Promise<PendingWrites> {
  const storedPatient = await readPatient(context, updatedPatient.id, transaction);
  const previousExpertIds = storedPatient ? listAvailableExpertIds(storedPatient) : [];
  const expertIds = listAvailableExpertIds(updatedPatient);
  const newExpertIds = expertIds.filter((expertId) => !previousExpertIds.includes(expertId));
  const hasLostLastExpert = previousExpertIds.length > 0 && expertIds.length === 0;
  if (newExpertIds.length === 0 && !hasLostLastExpert) return () => {};

  const flags = context.firestore.collection(
    getPatientCollectionPath(updatedPatient.id, 'riskFlags')
  );
  const openFlags = await readQuery<RiskFlag>(flags.where('status', '==', 'open'), transaction);
  const now = context.clock.getCurrentTime();

  return () => {
    for (const flag of openFlags) {
      transaction.update(flags.doc(flag.id), { alertsStartedAt: now, nextAlertAt: now });
      for (const expertId of newExpertIds) {
        addNotification(context, transaction, createAlertEvent('new', expertId, flag, now));
      }
    }
  };
}
