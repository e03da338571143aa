import { getPatientCollectionPath } from '@seaglass/domain/core';
import {
  type QuestionnaireResponse,
  type QuestionnaireSubmission,
  type QuestionnaireType,
  submitQuestionnaireContract,
} from '@seaglass/domain/questionnaire';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface QuestionnaireService {
  /** Newest first. */
  subscribeToResponses(
    type: QuestionnaireType,
    limit: number,
    observer: Observer<QuestionnaireResponse[]>
  ): Unsubscribe;
  submitResponse(submission: QuestionnaireSubmission): Promise<QuestionnaireResponse>;
}

export function createQuestionnaireService(
  server: ServerClient,
  patientId: string
): QuestionnaireService {
  const path = getPatientCollectionPath(patientId, 'questionnaireResponses');
  return {
    subscribeToResponses: (type, limit, observer) =>
      server.subscribeToQuery(
        { path, where: [['type', '==', type]], orderBy: [['submittedAt', 'desc']], limit },
        observer
      ),
    submitResponse: (submission) => server.call(submitQuestionnaireContract, submission),
  };
}
