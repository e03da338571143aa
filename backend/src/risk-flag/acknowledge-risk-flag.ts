import { AppError, getPatientDocumentPath, getPatientSummaryPath } from '@seaglass/domain/core';
import { type RiskFlag, acknowledgeRiskFlagContract } from '@seaglass/domain/risk-flag';

import { defineCallable, readDocument, runAuthorizedTransaction } from '../core';
import { readSummary } from './read-summary';

/** The first acknowledgement stands. A repeated call succeeds and leaves the flag unchanged. */
export const acknowledgeRiskFlag = defineCallable(
  acknowledgeRiskFlagContract,
  (context, { caller, input: { patientId, flagId, note } }) =>
    runAuthorizedTransaction(context, { caller, patientId }, async (transaction) => {
      const flagPath = getPatientDocumentPath(patientId, 'riskFlags', flagId);
      const flag = await readDocument<RiskFlag>(context, flagPath, transaction);
      if (!flag) throw new AppError('not_found', 'flagId does not exist for patientId');
      if (flag.status === 'acknowledged') return {};

      const { openFlags } = await readSummary(context, transaction, patientId);
      transaction.update(context.firestore.doc(flagPath), {
        status: 'acknowledged',
        nextAlertAt: null,
        acknowledgedBy: caller.id,
        acknowledgedByName: caller.displayName,
        acknowledgedAt: context.clock.getCurrentTime(),
        acknowledgementNote: note,
      } satisfies Partial<RiskFlag>);
      transaction.update(context.firestore.doc(getPatientSummaryPath(patientId)), {
        openFlags: openFlags.filter(({ id }) => id !== flagId),
      });
      return {};
    })
);
