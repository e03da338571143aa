import { createTestBackend } from '../../test-support/test-backend';
import { submitQuestionnaire } from '../questionnaire/submit-questionnaire';
import { acknowledgeRiskFlag } from './acknowledge-risk-flag';

const backend = createTestBackend();
const longestResponseId = 'r'.repeat(160);
const flagId = `${longestResponseId}_phq9_item9`;

let expert;
beforeEach(async () => {
  expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert, user: { id: 'sam' } });
  await backend.call(submitQuestionnaire, patient, {
    id: longestResponseId,
    type: 'PHQ9',
    answers: Array(9).fill(3),
    submittedAt: backend.context.clock.getCurrentTime(),
  });
});

const acknowledgeFlag = (caller, input = {}) =>
  backend.call(acknowledgeRiskFlag, caller, { patientId: 'sam', flagId, note: 'Called', ...input });
const getFlag = () => backend.getDocument(`patients/sam/riskFlags/${flagId}`);

describe('acknowledgeRiskFlag', () => {
  it('records the expert and the note, and stops the alerts', async () => {
    await acknowledgeFlag(expert);
    expect(await getFlag()).toMatchObject({
      status: 'acknowledged',
      acknowledgedBy: expert.id,
      acknowledgementNote: 'Called',
      nextAlertAt: null,
    });
    expect(await backend.listDocuments('auditLogEntries')).toMatchObject([{ action: 'changed' }]);
  });

  it('removes only that flag from the summary', async () => {
    await acknowledgeFlag(expert);
    const { openFlags } = await backend.getDocument('patientSummaries/sam');
    expect(openFlags).toMatchObject([{ source: 'phq9_severe' }]);
  });

  it('keeps the first acknowledgement', async () => {
    await acknowledgeFlag(expert);
    await acknowledgeFlag(expert, { note: 'Again' });
    expect((await getFlag()).acknowledgementNote).toBe('Called');
  });

  it.each(['addExpert', 'addAdmin'])('refuses other staff from %s', async (method) => {
    await expect(acknowledgeFlag(await backend[method]())).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  it.each([
    ['an unknown flag', { flagId: 'missing' }, { reason: 'not_found' }],
    ['a 1,001-character note', { note: 'a'.repeat(1001) }, { details: { field: 'note' } }],
  ])('refuses %s', async (_, input, expectedError) => {
    await expect(acknowledgeFlag(expert, input)).rejects.toMatchObject(expectedError);
  });
});
