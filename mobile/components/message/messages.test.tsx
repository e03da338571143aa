import { AppError, MINUTE_MS, getPatientCollectionPath } from '@seaglass/domain/core';
import { markMessagesReadContract } from '@seaglass/domain/message';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildMessage } from '../../../dev/builders/messages';

function getMessagesPath(patientId) {
  return getPatientCollectionPath(patientId, 'messages');
}

function storeMessage(phone, sender, body, overrides = {}) {
  const message = buildMessage(
    phone.patientId,
    sender,
    body,
    phone.clock.getCurrentTime(),
    overrides
  );
  phone.server.setData(`${getMessagesPath(phone.patientId)}/${message.id}`, message);
  return message;
}

/** gifted-chat renders nothing before its first layout. */
async function layOutThread() {
  const wrapper = await screen.findByTestId('GC_WRAPPER');
  await act(async () => fireEvent(wrapper, 'layout', { nativeEvent: { layout: { height: 500 } } }));
}

async function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressControl('Send');
  await layOutThread();
}

it('says that the thread is not for emergencies, and who can see it', async () => {
  await renderScreen('/messages');
  expect(screen.getByText(/Not for emergencies/)).toBeOnTheScreen();
  expect(screen.getByText('Dr. Okafor can see this')).toBeOnTheScreen();
});

it('E20: sends a message and shows it literally', async () => {
  const text = '今天 مرحبا 🙂 <b>& =1+1';
  const { phone } = await renderScreen('/messages');
  await sendMessage(text);
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(phone.server.listData(getMessagesPath(phone.patientId))).toMatchObject([{ body: text }]);
});

it('says that an offline message has not been received, until it is sent', async () => {
  const { setOnline } = await renderScreen('/messages');
  await setOnline(false);
  await sendMessage('Hello');
  expect(screen.getByText(/Not received yet/)).toBeOnTheScreen();
  await setOnline(true);
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('keeps a refused message, and sends it on Retry', async () => {
  const { phone } = await renderScreen('/messages');
  jest
    .spyOn(phone.server, 'setDocument')
    .mockRejectedValueOnce(new AppError('permission_denied', 'Denied'));
  await sendMessage('Hello');
  expect(await screen.findByText("Couldn't be sent")).toBeOnTheScreen();
  await pressControl('Retry');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('completes a replay of a message that has since been read', async () => {
  const { phone, setOnline, getStores } = await renderScreen('/messages');
  await setOnline(false);
  await sendMessage('Hello');
  const [{ id }] = getStores().outbox.store.getState().items;
  storeMessage(phone, phone.user, 'Hello', { id, readAt: 1 });
  jest
    .spyOn(phone.server, 'setDocument')
    .mockRejectedValue(new AppError('permission_denied', 'Denied'));
  await setOnline(true);
  await waitFor(() => expect(getStores().outbox.store.getState().items).toEqual([]));
  expect(screen.getByText('Read')).toBeOnTheScreen();
});

it('keeps text past 4,000 characters and does not send it', async () => {
  await renderScreen('/messages');
  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4001));
  expect(screen.getByText('4,001 / 4,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('opens the crisis sheet for crisis language while offline, and still queues the message', async () => {
  const { setOnline, getStores } = await renderScreen('/messages');
  await setOnline(false);
  fireEvent.changeText(screen.getByLabelText('Message'), 'I want to kill myself');
  await pressControl('Send');
  expect(await screen.findByRole('button', { name: /Call 988/ })).toBeOnTheScreen();
  expect(getStores().outbox.store.getState().items).toHaveLength(1);
});

it('restores a draft after a restart', async () => {
  const { restartApp } = await renderScreen('/messages');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought'));
  await restartApp('/messages');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('counts unread messages on Care, and marks them read only when the thread opens', async () => {
  const phone = createTestPhone();
  const markRead = phone.server.handleCall(markMessagesReadContract);
  const { receivedAt } = storeMessage(phone, phone.expert, 'How are you?');
  await renderScreen('/care', phone);
  expect(markRead).not.toHaveBeenCalled();
  await pressControl('Messages, 1 unread');
  expect(markRead).toHaveBeenCalledWith({ patientId: phone.patientId, lastReceivedAt: receivedAt });
});

it('shows offline a message that arrived while the thread was closed', async () => {
  const { phone, setOnline, restartApp } = await renderScreen('/messages');
  await restartApp('/');
  await act(async () => storeMessage(phone, phone.expert, 'How are you?'));
  await setOnline(false);
  await restartApp('/messages');
  await layOutThread();
  expect(screen.getByText('How are you?')).toBeOnTheScreen();
});

it('shows a message written offline before the thread has ever loaded', async () => {
  const { setOnline, restartApp } = await renderScreen('/');
  await setOnline(false);
  await restartApp('/messages');
  await sendMessage('Hello');
  expect(screen.getByText(/Not received yet/)).toBeOnTheScreen();
});

it('loads earlier messages a page at a time', async () => {
  const phone = createTestPhone();
  for (let index = 0; index < 31; index += 1) {
    storeMessage(phone, phone.user, `Message ${index}`);
    phone.clock.advanceTime(MINUTE_MS);
  }
  const { getStores } = await renderScreen('/messages', phone);
  const { store } = getStores().message.thread;
  await layOutThread();
  expect(store.getState().data.items).toHaveLength(30);
  await pressControl('Show earlier messages');
  expect(store.getState().data.items).toHaveLength(31);
});

it('offers no composer to a patient without an expert', async () => {
  await renderScreen('/messages', createTestPhone({ hasExpert: false }));
  expect(screen.getByText('No expert yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it.each([
  ['ben', 'Dr. Halloran reads your messages until then.'],
  [null, 'Messages may not be read before then.'],
])('tells the patient about an absence covered by %s', async (coveringExpertId, expectedText) => {
  const patient = {
    assignedExpertId: 'ada',
    expertNames: { ada: 'Dr. Ada Okafor', ben: 'Dr. Ben Halloran' },
    expertAbsence: { endDate: '2027-01-22', coveringExpertId },
  };
  await renderScreen('/messages', createTestPhone({ patient }));
  const notice = `Dr. Okafor is away until Friday 22 January. ${expectedText}`;
  expect(screen.getByText(notice, { exact: false })).toBeOnTheScreen();
});

it("E27: gives a second patient none of the first one's messages, queue or draft", async () => {
  const phone = createTestPhone();
  storeMessage(phone, phone.expert, 'For Sam only');
  const { setOnline, getStores } = await renderScreen('/messages', phone);
  await setOnline(false);
  await sendMessage('Queued by Sam');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), 'Drafted by Sam'));
  await act(() => getStores().session.signOut('user'));
  await setOnline(true);
  screen.unmount();

  const user = phone.addPatient({ displayName: 'Jon Weber' });
  await renderScreen('/messages', { ...phone, user });
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(phone.server.listData(getMessagesPath(phone.patientId))).toHaveLength(1);
});
