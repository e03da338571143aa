import {
  getPatientCollectionPath,
  getPatientDocumentPath,
  getPatientSummaryPath,
} from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import {
  type QuestionnaireResponse,
  isQuestionnaireDue,
  scoreQuestionnaire,
  submitQuestionnaireContract,
} from '@seaglass/domain/questionnaire';
import { listResponseFindings } from '@seaglass/domain/risk-flag';
import type { ScoreSummary } from '@seaglass/domain/summary';
import { getLocalDate } from '@seaglass/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import {
  type BackendContext,
  defineCallable,
  readDocument,
  readQuery,
  runAuthorizedTransaction,
} from '../core';
import { preparePointsChange } from '../points/prepare-points-change';
import { addRiskFlags, readSummary } from '../risk-flag';

interface AdjacentResponses {
  previous: QuestionnaireResponse | null;
  /** Newest first. It is empty unless the response arrives out of order. */
  later: QuestionnaireResponse[];
}

async function readAdjacentResponses(
  context: BackendContext,
  transaction: Transaction,
  { patientId, type, submittedAt }: QuestionnaireResponse
): Promise<AdjacentResponses> {
  const query = context.firestore
    .collection(getPatientCollectionPath(patientId, 'questionnaireResponses'))
    .where('type', '==', type)
    .orderBy('submittedAt', 'desc');
  const [[previous = null], later] = await Promise.all([
    readQuery<QuestionnaireResponse>(
      query.where('submittedAt', '<=', submittedAt).limit(1),
      transaction
    ),
    readQuery<QuestionnaireResponse>(query.where('submittedAt', '>', submittedAt), transaction),
  ]);
  return { previous, later };
}

/** The next response is checked too, so that a late arrival cannot earn one week's points twice. */
function earnsPoints(
  { submittedAt }: QuestionnaireResponse,
  { previous, later }: AdjacentResponses,
  timezone: string
): boolean {
  return (
    isQuestionnaireDue(previous?.submittedAt ?? null, timezone, submittedAt) &&
    later.every((response) => isQuestionnaireDue(submittedAt, timezone, response.submittedAt))
  );
}

function summarizeScores(
  response: QuestionnaireResponse,
  { previous, later }: AdjacentResponses
): ScoreSummary {
  const { total, submittedAt } = later[0] ?? response;
  const secondLatest = [...later, response, previous][1];
  return { total, submittedAt, previousTotal: secondLatest?.total ?? null };
}

async function addResponse(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  response: QuestionnaireResponse
): Promise<void> {
  const { id, patientId, type, submittedAt } = response;
  const adjacentResponses = await readAdjacentResponses(context, transaction, response);
  const { lastActivityDate } = await readSummary(context, transaction, patientId);
  const applyPoints = await preparePointsChange(context, transaction, {
    patientId,
    task: 'questionnaire',
    sourceKey: id,
    earnedAt: submittedAt,
    isEarned: earnsPoints(response, adjacentResponses, patient.timezone),
  });

  const localDate = getLocalDate(submittedAt, patient.timezone);
  const responsePath = getPatientDocumentPath(patientId, 'questionnaireResponses', id);
  transaction.create(context.firestore.doc(responsePath), response);
  transaction.update(context.firestore.doc(getPatientSummaryPath(patientId)), {
    [`scores.${type}`]: summarizeScores(response, adjacentResponses),
    lastActivityDate:
      lastActivityDate && lastActivityDate > localDate ? lastActivityDate : localDate,
  });
  const findings = listResponseFindings(response, adjacentResponses.previous);
  addRiskFlags(context, transaction, patient, findings);
  applyPoints();
}

/** Neither the due date nor the consent version can refuse a response: it may carry a risk flag. */
export const submitQuestionnaire = defineCallable(
  submitQuestionnaireContract,
  (context, { caller, input }) => {
    const patientId = caller.id;
    const receivedAt = context.clock.getCurrentTime();
    const { total, band, item9 } = scoreQuestionnaire(input.type, input.answers);
    const submittedAt = Math.min(input.submittedAt, receivedAt);
    const response = { ...input, patientId, total, band, item9, submittedAt, receivedAt };
    const path = getPatientDocumentPath(patientId, 'questionnaireResponses', input.id);

    return runAuthorizedTransaction(
      context,
      { caller, patientId },
      async (transaction, patient) => {
        const stored = await readDocument<QuestionnaireResponse>(context, path, transaction);
        if (!stored) await addResponse(context, transaction, patient, response);
        return stored ?? response;
      }
    );
  }
);
