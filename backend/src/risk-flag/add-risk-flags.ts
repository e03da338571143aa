import { getPatientDocumentPath, getPatientSummaryPath } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { RiskFinding, RiskFlag } from '@seaglass/domain/risk-flag';
import type { OpenFlagSummary } from '@seaglass/domain/summary';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../core';
import { addRiskFlagAlerts } from '../risk-alert';

export function createRiskFlag(patient: Patient, finding: RiskFinding, now: number): RiskFlag {
  return {
    ...finding,
    patientId: patient.id,
    status: 'open',
    answeredAt: Math.min(finding.answeredAt, now),
    createdAt: now,
    alertsStartedAt: now,
    nextAlertAt: now,
    acknowledgedBy: null,
    acknowledgedByName: null,
    acknowledgedAt: null,
    acknowledgementNote: null,
  };
}

export function summarizeRiskFlag({ id, source, value, createdAt }: RiskFlag): OpenFlagSummary {
  return { id, source, value, createdAt };
}

/** Opens a flag for each finding, lists it in the summary and alerts the staff. It only writes. */
export function addRiskFlags(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  findings: readonly RiskFinding[]
): void {
  const { firestore, clock } = context;
  for (const finding of findings) {
    const flag = createRiskFlag(patient, finding, clock.getCurrentTime());
    const flagPath = getPatientDocumentPath(patient.id, 'riskFlags', flag.id);
    transaction.create(firestore.doc(flagPath), flag);
    transaction.update(firestore.doc(getPatientSummaryPath(patient.id)), {
      openFlags: FieldValue.arrayUnion(summarizeRiskFlag(flag)),
    });
    addRiskFlagAlerts(context, transaction, patient, flag);
  }
}
