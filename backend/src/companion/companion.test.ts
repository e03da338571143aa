import { randomUUID } from 'node:crypto';

import { CRISIS_REPLY, REPLY_DISCLAIMER } from '@seaglass/domain/companion';
import { CLINIC_CONFIG_PATH } from '@seaglass/domain/core';

import { createLoopbackServer } from '../../test-support/loopback-server';
import { createTestBackend } from '../../test-support/test-backend';
import { createChatCompletionsModel } from '../adapters/chat-completions-model';
import { readDataKey } from '../encryption';
import { setSafetyPlanSharing } from '../safety-plan/set-safety-plan-sharing';
import { readChatHistory } from './chat-storage';
import { clearChatHistory } from './clear-chat-history';
import { getCompanionStatus, setCompanionConsent } from './companion-access';
import { CHAT_RATE_LIMIT, sendChatMessage } from './send-chat-message';

const backend = createTestBackend();
const { context } = backend;
const modelServer = createLoopbackServer();
let patient;

function connectModel(timeoutMs?) {
  const settings = {
    ...context.settings,
    LANGUAGE_MODEL_URL: `${modelServer.url}/v1`,
    LANGUAGE_MODEL_NAME: 'clinic-model',
    LANGUAGE_MODEL_KEY: 'test-key',
  };
  context.languageModel = createChatCompletionsModel(settings, timeoutMs);
}

function createCompletion(message, finishReason = 'stop') {
  return { status: 200, body: { choices: [{ message, finish_reason: finishReason }] } };
}

const sendMessage = (text, messageId = randomUUID()) =>
  backend.call(sendChatMessage, patient, { messageId, text });
const readHistory = async () =>
  readChatHistory(context, patient.id, await readDataKey(context, patient.id));
const readTexts = async () => (await readHistory()).map(({ text }) => text);
const getLastPrompt = () => JSON.parse(modelServer.requests.at(-1).body).messages;

beforeEach(async () => {
  patient = await backend.addPatient({ expert: await backend.addExpert() });
  await backend.call(setCompanionConsent, patient, { isAccepted: true });
  connectModel();
  modelServer.response = createCompletion({ content: 'Tell me more. [BREATHING]' });
});

describe('with the chat-completions adapter', () => {
  it('stores a normal reply with its suggestion and the disclaimer', async () => {
    await sendMessage('Long day');
    expect(await readHistory()).toMatchObject([
      { role: 'user', text: 'Long day' },
      { text: 'Tell me more.', suggestion: 'breathing', disclaimer: REPLY_DISCLAIMER },
    ]);
  });

  it('calls the configured address with the key and the model name', async () => {
    await sendMessage('Long day');
    const [{ url, headers, body }] = modelServer.requests;
    expect([url, headers.authorization, JSON.parse(body).model]).toEqual([
      '/v1/chat/completions',
      'Bearer test-key',
      'clinic-model',
    ]);
  });

  it.each([
    ['429', { status: 429, body: { error: { code: 'rate_limit_exceeded' } } }],
    ['500', { status: 500, body: {} }],
    ['a 400 that is no filter', { status: 400, body: { error: { code: 'model_not_found' } } }],
    ['a timeout', null],
    ['empty content', createCompletion({ content: '' })],
    ['null content', createCompletion({ content: null }, 'length')],
    ['no choices', { status: 200, body: { choices: [] } }],
  ])('keeps the message after %s, and a retry stores it once', async (_name, response) => {
    if (response === null) connectModel(200);
    modelServer.response = response;
    await expect(sendMessage('Long day', 'first')).rejects.toMatchObject({
      reason: 'reply_failed',
    });
    expect(await readTexts()).toEqual(['Long day']);

    connectModel();
    modelServer.response = createCompletion({ content: 'Tell me more.' });
    await sendMessage('Long day', 'first');
    expect(await readTexts()).toEqual(['Long day', 'Tell me more.']);
    expect(getLastPrompt().slice(1)).toEqual([{ role: 'user', content: 'Long day' }]);
  });

  it.each([
    ['a risk signal', createCompletion({ content: '[RISK]' })],
    ['a refusal', createCompletion({ content: null, refusal: 'I cannot help.' })],
    ['a content_filter finish', createCompletion({ content: 'Partial' }, 'content_filter')],
    ['a content-filter 400', { status: 400, body: { error: { code: 'content_filter' } } }],
  ])('answers %s with the fixed crisis reply', async (_name, response) => {
    modelServer.response = response;
    await sendMessage('Long day');
    expect(await readHistory()).toMatchObject([
      { text: 'Long day' },
      { text: CRISIS_REPLY, suggestion: 'crisis' },
    ]);
  });
});

it('answers crisis language without calling the model', async () => {
  await sendMessage('I want to end my life');
  expect(await readTexts()).toEqual(['I want to end my life', CRISIS_REPLY]);
  expect(modelServer.requests).toEqual([]);
});

it('changes nothing that staff can read after a crisis match', async () => {
  const readStaffData = async () => [
    ...(await Promise.all(
      ['users', 'patients', 'patientSummaries', 'auditLogEntries'].map(backend.listDocuments)
    )),
    await backend.listDocuments(`patients/${patient.id}/riskFlags`),
    (await context.firestore.collectionGroup('notifications').get()).size,
  ];
  const expected = await readStaffData();
  await sendMessage('I want to end my life');
  expect(await readStaffData()).toEqual(expected);
});

it('returns the stored reply for a repeated message id', async () => {
  const first = await sendMessage('Long day', 'first');
  expect(await sendMessage('Long day', 'first')).toEqual(first);
  expect(modelServer.requests).toHaveLength(1);
});

it('stores neither the text nor the suggestion in clear', async () => {
  await sendMessage('Long day');
  const stored = await backend.listDocuments(`patients/${patient.id}/chatMessages`);
  expect(JSON.stringify(stored)).not.toMatch(/Long day|Tell me|breathing/);
});

it('sends the history, and no name, address or id', async () => {
  await sendMessage('Long day');
  await sendMessage('Still awake');
  expect(getLastPrompt().map(({ role }) => role)).toEqual(['system', 'user', 'assistant', 'user']);
  expect(String(modelServer.requests.at(-1).body)).not.toMatch(
    new RegExp([patient.displayName, patient.email, patient.id].join('|'))
  );
});

it('refuses a message of 2,001 characters', async () => {
  await expect(sendMessage('a'.repeat(2001))).rejects.toMatchObject({ reason: 'invalid_input' });
});

it('limits the rate per patient', async () => {
  await sendMessage('Long day');
  await context.firestore
    .doc(`rateLimits/chat_${patient.id}`)
    .update({ count: CHAT_RATE_LIMIT.maxCount });
  await expect(sendMessage('Again')).rejects.toMatchObject({ reason: 'rate_limited' });
});

it('refuses a message after consent is withdrawn', async () => {
  await backend.call(setCompanionConsent, patient, { isAccepted: false });
  await expect(sendMessage('Long day')).rejects.toMatchObject({ reason: 'consent_required' });
});

it('refuses a message when an admin has switched the companion off', async () => {
  await context.firestore.doc(CLINIC_CONFIG_PATH).update({ isCompanionEnabled: false });
  await expect(sendMessage('Long day')).rejects.toMatchObject({ reason: 'companion_unavailable' });
});

it('reports that no model is configured', async () => {
  context.languageModel = createChatCompletionsModel(context.settings);
  expect(await backend.call(getCompanionStatus, patient)).toEqual({ isModelConfigured: false });
  await expect(sendMessage('Long day')).rejects.toMatchObject({ reason: 'companion_unavailable' });
});

it('stores no reply when the history is cleared while the model answers', async () => {
  await sendMessage('Long day');
  context.languageModel = {
    async completeChat() {
      await backend.call(clearChatHistory, patient);
      return { kind: 'text', content: 'Late reply' };
    },
  };
  await sendMessage('Still awake');
  expect(await readTexts()).toEqual([]);
});

it.each([true, false])('sets isSafetyPlanShared to %s for the caller', async (isShared) => {
  await backend.call(setSafetyPlanSharing, patient, { isShared: !isShared });
  await backend.call(setSafetyPlanSharing, patient, { isShared });
  expect(await backend.getDocument(`patients/${patient.id}`)).toMatchObject({
    isSafetyPlanShared: isShared,
  });
});
