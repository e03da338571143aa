import { mergeById } from '@seaglass/domain/core';
import {
  ANSWER_LABELS,
  QUESTIONNAIRES,
  type QuestionnaireResponse,
  type QuestionnaireSubmission,
  type QuestionnaireType,
  isQuestionnaireDue,
  scoreQuestionnaire,
} from '@seaglass/domain/questionnaire';

import { createQuestionnaireService } from '@/services/questionnaire-service';

import {
  type LiveData,
  type PagedLiveData,
  createLiveData,
  createPagedLiveData,
} from './core/live-data';
import type { OutboxQueue } from './core/outbox-types';
import type { PatientContext } from './core/patient-context';

const HISTORY_PAGE_SIZE = 13;

export interface QuestionnaireStore {
  /** The newest response of each type, which is all that Home has to read. */
  latest: Record<QuestionnaireType, LiveData<QuestionnaireResponse[]>>;
  history: Record<QuestionnaireType, PagedLiveData<QuestionnaireResponse>>;
  queue: OutboxQueue<QuestionnaireSubmission>;
  /** Resolves when the answers are on disk. Submitting one `id` again stores nothing new. */
  submit(answers: Omit<QuestionnaireSubmission, 'submittedAt'>): Promise<void>;
}

export function mergeResponses(
  responses: QuestionnaireResponse[],
  updates: QuestionnaireResponse[]
): QuestionnaireResponse[] {
  return mergeById(responses, updates).sort(
    (first, second) => second.submittedAt - first.submittedAt
  );
}

/** Scores a queued submission on the phone. */
export function createUnsentResponse(
  submission: QuestionnaireSubmission,
  patientId: string
): QuestionnaireResponse {
  const { total, band, item9 } = scoreQuestionnaire(submission.type, submission.answers);
  return { ...submission, patientId, total, band, item9, receivedAt: null };
}

export function createQuestionnaireStore(context: PatientContext): QuestionnaireStore {
  const { dependencies, patientId, cache, outbox, points } = context;
  const service = createQuestionnaireService(dependencies.server, patientId);

  function createLatest(type: QuestionnaireType): LiveData<QuestionnaireResponse[]> {
    return createLiveData((observer) => service.subscribeToResponses(type, 1, observer), {
      cache,
      key: `latestResponse/${type}`,
    });
  }

  function createHistory(type: QuestionnaireType): PagedLiveData<QuestionnaireResponse> {
    return createPagedLiveData(
      HISTORY_PAGE_SIZE,
      (limit, observer) => service.subscribeToResponses(type, limit, observer),
      { cache, key: `responseHistory/${type}` }
    );
  }

  const latest = { PHQ9: createLatest('PHQ9'), GAD7: createLatest('GAD7') };
  const history = { PHQ9: createHistory('PHQ9'), GAD7: createHistory('GAD7') };

  const queue = outbox.register<QuestionnaireSubmission>({
    kind: 'questionnaire',
    schemaVersion: 1,
    async send(submission) {
      const response = await service.submitResponse(submission);
      latest[response.type].updateData((responses) => mergeResponses(responses, [response]));
      history[response.type].updateData((page) => ({
        ...page,
        items: mergeResponses(page.items, [response]),
      }));
    },
    describe: ({ type, answers }) => ({
      title: `${QUESTIONNAIRES[type].name} answers`,
      text: answers.map((answer, index) => `${index + 1}. ${ANSWER_LABELS[answer]}`).join('\n'),
    }),
  });

  function getLastSubmittedAt(type: QuestionnaireType): number | null {
    const submissions = [
      ...(latest[type].store.getState().data ?? []),
      ...queue.selectItems(queue.store.getState().items).map((item) => item.payload),
    ].filter((submission) => submission.type === type);
    return submissions.length > 0 ? Math.max(...submissions.map((item) => item.submittedAt)) : null;
  }

  return {
    latest,
    history,
    queue,
    async submit({ id, type, answers }) {
      const submittedAt = dependencies.clock.getCurrentTime();
      const isDue = isQuestionnaireDue(
        getLastSubmittedAt(type),
        context.getTimezone(),
        submittedAt
      );
      await queue.enqueue({ id, type, answers, submittedAt }, id);
      if (isDue) points.expectPoints({ task: 'questionnaire', sourceKey: id, isEarned: true });
    },
  };
}
