import { DAY_MS } from '@seaglass/domain/core';
import { getNextDueDate } from '@seaglass/domain/questionnaire';

import { createTestBackend } from '../../test-support/test-backend';
import { submitQuestionnaire } from './submit-questionnaire';

const backend = createTestBackend();
const ITEM_9_ANSWERS = [0, 0, 0, 0, 0, 0, 0, 0, 1];

let expert;
let patient;
beforeEach(async () => {
  expert = await backend.addExpert();
  patient = await backend.addPatient({ expert, user: { id: 'sam' } });
});

function submitAnswers(answers, { ageDays = 0, ...input } = {}) {
  const submittedAt = backend.context.clock.getCurrentTime() - ageDays * DAY_MS;
  const submission = { id: `response-${ageDays}`, type: 'PHQ9', answers, submittedAt, ...input };
  return backend.call(submitQuestionnaire, patient, submission);
}

const listDocuments = (name) => backend.listDocuments(`patients/sam/${name}`);
const getSummary = () => backend.getDocument('patientSummaries/sam');
const getBalance = async () => (await listDocuments('privateState'))[0].balance;

describe('submitQuestionnaire', () => {
  it('scores a response, and the next is due 7 days ahead (acceptance 4)', async () => {
    const response = await submitAnswers([1, 1, 1, 1, 1, 1, 2, 2, 0], { total: 0 });

    expect(await listDocuments('questionnaireResponses')).toEqual([response]);
    expect(response).toMatchObject({ total: 10, band: 'Moderate', item9: 0 });
    expect(getNextDueDate(response.submittedAt, patient.timezone)).toBe('2027-01-19');
    expect(await listDocuments('riskFlags')).toEqual([]);
  });

  it('opens a flag and alerts the expert for item 9 = 1 (acceptance 5)', async () => {
    await submitAnswers(ITEM_9_ANSWERS);

    expect(await listDocuments('riskFlags')).toMatchObject([
      { source: 'phq9_item9', status: 'open', detail: 'PHQ-9 item 9 answered “Several days”' },
    ]);
    expect((await getSummary()).openFlags).toMatchObject([{ source: 'phq9_item9', value: 1 }]);
    expect(await backend.listDocuments(`users/${expert.id}/notifications`)).toHaveLength(1);
  });

  it('stores one response, one flag and 10 points after a double tap and a retry (E4)', async () => {
    const [response] = await Promise.all([1, 2].map(() => submitAnswers(ITEM_9_ANSWERS)));
    backend.context.clock.advanceTime(1000);

    expect(await submitAnswers(ITEM_9_ANSWERS)).toEqual(response);
    expect(await listDocuments('questionnaireResponses')).toHaveLength(1);
    expect(await listDocuments('riskFlags')).toHaveLength(1);
    expect(await getBalance()).toBe(10);
  });

  it('raises two flags for one response, each with its previous value', async () => {
    await submitAnswers([1, 1, 1, 1, 1, 1, 1, 1, 0], { ageDays: 7 });
    await submitAnswers([3, 3, 3, 3, 2, 2, 2, 0, 2]);
    expect(await listDocuments('riskFlags')).toMatchObject([
      { source: 'phq9_item9', value: 2, previousValue: 0 },
      { source: 'phq9_severe', value: 20, previousValue: 8 },
    ]);
    expect((await getSummary()).openFlags).toHaveLength(2);
  });

  it('flags a GAD-7 total of 15', async () => {
    await submitAnswers([3, 2, 2, 2, 2, 2, 2], { type: 'GAD7' });
    expect(await listDocuments('riskFlags')).toMatchObject([{ source: 'gad7_severe', value: 15 }]);
  });

  it('keeps the answer time and the arrival time of a late response (E28)', async () => {
    const now = backend.context.clock.getCurrentTime();
    await submitAnswers(ITEM_9_ANSWERS, { ageDays: 3 });
    expect(await listDocuments('riskFlags')).toMatchObject([
      { answeredAt: now - 3 * DAY_MS, createdAt: now, alertsStartedAt: now },
    ]);
  });

  it('clamps a time in the future', async () => {
    const { submittedAt } = await submitAnswers(ITEM_9_ANSWERS, { ageDays: -30 });
    expect(submittedAt).toBe(backend.context.clock.getCurrentTime());
  });

  it.each([
    [[6, 0], 10],
    [[0, 6], 10],
    [[7, 0], 20],
    [[0, 7], 20],
  ])('flags responses aged %j days and awards %i points', async (ages, expectedBalance) => {
    for (const ageDays of ages) await submitAnswers(ITEM_9_ANSWERS, { ageDays });
    expect(await listDocuments('riskFlags')).toHaveLength(2);
    expect(await getBalance()).toBe(expectedBalance);
  });

  it('keeps the newest score in the summary when older responses arrive later', async () => {
    await submitAnswers([3, 0, 0, 0, 0, 0, 0, 0, 0]);
    await submitAnswers([2, 0, 0, 0, 0, 0, 0, 0, 0], { ageDays: 7 });
    await submitAnswers([1, 0, 0, 0, 0, 0, 0, 0, 0], { ageDays: 14 });
    expect(await getSummary()).toMatchObject({
      scores: { PHQ9: { total: 3, previousTotal: 2 }, GAD7: null },
      lastActivityDate: '2027-01-12',
    });
  });

  it('accepts a response although the consent version is outdated', async () => {
    await backend.write('config/clinic', { consentVersion: '2' });
    await submitAnswers(ITEM_9_ANSWERS);
    expect(await listDocuments('riskFlags')).toHaveLength(1);
  });

  it.each([
    ['8 answers', Array(8).fill(0), 'PHQ-9 needs 9 answers, but has 8.'],
    ['an answer of 4', Array(9).fill(4), 'The answers go from 0 to 3. Check answer 1.'],
  ])('refuses %s and names the field', async (_, answers, userMessage) => {
    await expect(submitAnswers(answers)).rejects.toMatchObject({
      reason: 'invalid_input',
      details: { field: 'answers', userMessage },
    });
  });
});
