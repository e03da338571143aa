import {
  COMPANION_CONSENT_ID,
  CRISIS_REPLY,
  clearChatHistoryContract,
  getCompanionStatusContract,
  getReplyId,
  sendChatMessageContract,
  setCompanionConsentContract,
} from '@seaglass/domain/companion';
import { AppError, CLINIC_CONFIG_PATH, getPatientDocumentPath } from '@seaglass/domain/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressControl, typeText } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { encryptChatMessage } from '../../../backend/src/companion/chat-storage';

const COMPOSER_LABEL = 'Message to the companion';
let phone;

function storeConsent() {
  const path = getPatientDocumentPath(phone.patientId, 'privateState', COMPANION_CONSENT_ID);
  phone.server.setData(path, { acceptedAt: 1, withdrawnAt: null });
}

function storeMessage(id, role, text, suggestion = 'none') {
  const { patientId, dataKey, server, clock } = phone;
  const count = server.listData(`patients/${patientId}/chatMessages`).length;
  const createdAt = clock.getCurrentTime() + count;
  const message = encryptChatMessage(dataKey, { id, patientId, role, text, suggestion, createdAt });
  server.setData(getPatientDocumentPath(patientId, 'chatMessages', id), message);
  return message;
}

function storeExchange({ messageId, text }, replyText = 'Tell me more.', suggestion = 'none') {
  const message = storeMessage(messageId, 'user', text);
  return {
    messages: [message, storeMessage(getReplyId(messageId), 'assistant', replyText, suggestion)],
  };
}

const handleSend = (handler = (input) => storeExchange(input)) =>
  phone.server.handleCall(sendChatMessageContract, handler);

/** gifted-chat renders nothing before its first layout. */
async function layOutThread() {
  const wrapper = await screen.findByTestId('GC_WRAPPER', { includeHiddenElements: true });
  await act(async () => fireEvent(wrapper, 'layout', { nativeEvent: { layout: { height: 500 } } }));
}

async function sendMessage(text) {
  await typeText(COMPOSER_LABEL, text);
  await pressControl('Send');
  await layOutThread();
}

const queryCrisisSheet = () => screen.queryByRole('button', { name: 'Call 988' });
const queryCrisisReply = () => screen.queryByText(CRISIS_REPLY, { includeHiddenElements: true });

beforeEach(() => {
  phone = createTestPhone();
});

it('asks for consent before the first message', async () => {
  phone.server.handleCall(setCompanionConsentContract, storeConsent);
  await renderScreen('/companion', phone);
  expect(screen.getByText('Nobody monitors it')).toBeOnTheScreen();
  expect(screen.queryByLabelText(COMPOSER_LABEL)).toBeNull();
  await pressControl('Agree and start');
  expect(screen.getByLabelText(COMPOSER_LABEL)).toBeOnTheScreen();
});

describe('with consent', () => {
  beforeEach(storeConsent);

  it('answers a starter prompt with the disclaimer and the suggested exercise', async () => {
    handleSend((input) => storeExchange(input, 'Shall we slow down?', 'breathing'));
    await renderScreen('/companion', phone);
    await pressControl('I feel anxious');
    await layOutThread();
    expect(screen.getByText('AI reply · not clinical advice')).toBeOnTheScreen();
    await pressControl(/Slow breathing/);
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('shows the typing indicator until the reply arrives', async () => {
    handleSend(() => new Promise(() => {}));
    await renderScreen('/companion', phone);
    await sendMessage('Long day');
    expect(screen.getByLabelText('The companion is writing')).toBeOnTheScreen();
  });

  it('opens the crisis sheet with the network off', async () => {
    const { setOnline } = await renderScreen('/companion', phone);
    await setOnline(false);
    await sendMessage('I don’t want to be here anymore');
    expect(queryCrisisSheet()).toBeOnTheScreen();
    expect(queryCrisisReply()).not.toBeNull();
  });

  it('opens the crisis sheet before it renders a reply that signals risk', async () => {
    const send = handleSend((input) => storeExchange(input, CRISIS_REPLY, 'crisis'));
    const { companion } = (await renderScreen('/companion', phone)).getStores();
    // Suspends the step that reveals the reply, to observe the screen just before it.
    const reveal = jest.spyOn(companion, 'removePendingMessage').mockImplementation(() => {});
    await sendMessage('A message that no rule matches');
    expect(queryCrisisSheet()).toBeOnTheScreen();
    expect(queryCrisisReply()).toBeNull();

    reveal.mockRestore();
    await act(async () => companion.removePendingMessage(send.mock.calls[0][0].messageId));
    expect(queryCrisisReply()).not.toBeNull();
  });

  it('opens the crisis sheet for a risk reply whose response was lost', async () => {
    handleSend((input) => {
      storeExchange(input, CRISIS_REPLY, 'crisis');
      throw new AppError('unavailable', 'The response was lost');
    });
    await renderScreen('/companion', phone);
    await sendMessage('A message that no rule matches');
    expect(queryCrisisSheet()).toBeOnTheScreen();
  });

  it('stays quiet on a figure of speech', async () => {
    handleSend();
    await renderScreen('/companion', phone);
    await sendMessage('This commute is killing me');
    expect(screen.getByText('Tell me more.')).toBeOnTheScreen();
    expect(queryCrisisSheet()).toBeNull();
  });

  it('keeps a failed message across a restart, and retries it with the same id', async () => {
    const failedSend = handleSend(() => Promise.reject(new AppError('reply_failed', 'Failed')));
    const { restartApp } = await renderScreen('/companion', phone);
    await sendMessage('Long day');
    await restartApp('/companion');
    await layOutThread();
    const retriedSend = handleSend();
    await act(async () => fireEvent.press(screen.getByText('Retry')));
    expect(retriedSend.mock.calls).toEqual(failedSend.mock.calls);
    expect(screen.getAllByText('Long day')).toHaveLength(1);
    expect(screen.getByText('Tell me more.')).toBeOnTheScreen();
  });

  it('loads earlier messages on request', async () => {
    for (let index = 0; index < 31; index += 1) storeMessage(`m${index}`, 'user', `Text ${index}`);
    const { getStores } = await renderScreen('/companion', phone);
    await layOutThread();
    await pressControl('Show earlier messages');
    expect(getStores().companion.thread.store.getState().data.items).toHaveLength(31);
  });

  it('clears the history after a confirmation', async () => {
    storeExchange({ messageId: 'first', text: 'Long day' });
    const clear = phone.server.handleCall(clearChatHistoryContract);
    await renderScreen('/companion', phone);
    for (const name of ['Chat options', 'Clear history', 'Clear chat']) await pressControl(name);
    expect(clear).toHaveBeenCalledTimes(1);
    expect(screen.getByText('What would you like to talk about?')).toBeOnTheScreen();
  });

  // iOS can drop a modal that is presented while a sibling is being dismissed.
  it('asks for confirmation in the modal that showed the options', async () => {
    await renderScreen('/companion', phone);
    await pressControl('Chat options');
    const modal = screen.UNSAFE_getByType(Modal);
    await pressControl('Clear history');
    expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
  });

  it('says that it cannot reply offline, and offers the exercises', async () => {
    const { setOnline } = await renderScreen('/companion', phone);
    await setOnline(false);
    expect(screen.getByText(/the companion can't reply/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Grounding' })).toBeOnTheScreen();
  });

  it.each([
    ['no model is configured', { isModelConfigured: false, isCompanionEnabled: true }],
    ['an admin has switched it off', { isModelConfigured: true, isCompanionEnabled: false }],
  ])('offers only the exercises when %s', async (_name, settings) => {
    const { isModelConfigured, isCompanionEnabled } = settings;
    phone.server.handleCall(getCompanionStatusContract, () => ({ isModelConfigured }));
    phone.server.setData(CLINIC_CONFIG_PATH, { consentVersion: '1', isCompanionEnabled });
    await renderScreen('/companion', phone);
    expect(screen.getByText("The companion isn't available")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Slow breathing/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText(COMPOSER_LABEL)).toBeNull();
  });
});

it('opens the crisis sheet for a match in a mood note, offline too', async () => {
  const { setOnline } = await renderScreen('/mood/log?score=1', phone);
  await setOnline(false);
  await typeText(/note/i, 'Everyone would be better off without me');
  await pressControl('Save mood');
  expect(queryCrisisSheet()).toBeOnTheScreen();
});
