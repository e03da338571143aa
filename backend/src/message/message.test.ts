import {
  DAY_MS,
  MINUTE_MS,
  getNotificationsPath,
  getPatientCollectionPath,
  getPatientPath,
  getPatientSummaryPath,
} from '@seaglass/domain/core';
import { PENDING_RECEIVED_AT, createMessage, sortMessages } from '@seaglass/domain/message';

import { createTestBackend } from '../../test-support/test-backend';
import { retryDeliveries } from '../notification/deliver-notifications';
import { emailUnreadMessages } from './email-unread-messages';
import { markMessagesRead } from './mark-messages-read';
import { receiveMessages } from './receive-messages';

const backend = createTestBackend();
const { context } = backend;

let expert, patient, messagesPath;

beforeEach(async () => {
  expert = await backend.addExpert();
  patient = await backend.addPatient({ expert });
  messagesPath = getPatientCollectionPath(patient.id, 'messages');
});

function storeMessage(sender, id, clockOffsetMs = 0) {
  const createdAt = context.clock.getCurrentTime() + clockOffsetMs;
  const fields = {
    id,
    patientId: patient.id,
    senderId: sender.id,
    body: `Sertraline ${id}`,
    createdAt,
  };
  return backend.write(`${messagesPath}/${id}`, createMessage(fields));
}

async function sendMessage(sender, id, clockOffsetMs?) {
  const change = await storeMessage(sender, id, clockOffsetMs);
  await receiveMessages.handle(context, change);
  return change;
}

async function listMessages() {
  return sortMessages(await backend.listDocuments(messagesPath));
}

async function getThreadSummary() {
  return (await backend.getDocument(getPatientSummaryPath(patient.id))).thread;
}

function markThreadRead(reader, lastReceivedAt = PENDING_RECEIVED_AT) {
  return backend.call(markMessagesRead, reader, { patientId: patient.id, lastReceivedAt });
}

async function listEmailRecipientsAfter(minuteCount) {
  context.clock.advanceTime(minuteCount * MINUTE_MS);
  await emailUnreadMessages.run(context);
  await retryDeliveries.run(context);
  return context.emailSender.sentEmails.map(({ to }) => to);
}

describe('receiving', () => {
  it('counts and notifies once when the trigger repeats', async () => {
    await receiveMessages.handle(context, await sendMessage(patient, 'a'));
    expect(await getThreadSummary()).toMatchObject({
      unreadCount: 1,
      lastMessagePreview: 'Sertraline a',
    });
    expect(await backend.listDocuments(getNotificationsPath(expert.id))).toHaveLength(1);
  });

  it('keeps the order of writing when triggers arrive in reverse', async () => {
    const firstChange = await storeMessage(patient, 'b', -2);
    await sendMessage(patient, 'a', -1);
    await receiveMessages.handle(context, firstChange);
    expect(await listMessages()).toMatchObject([{ id: 'b' }, { id: 'a' }]);
  });

  it.each([-DAY_MS, DAY_MS])(
    'orders by arrival when a device clock is off by %i ms',
    async (offsetMs) => {
      await sendMessage(expert, 'c');
      await sendMessage(patient, 'b', offsetMs);
      await sendMessage(expert, 'a');
      expect(await listMessages()).toMatchObject([{ id: 'c' }, { id: 'b' }, { id: 'a' }]);
    }
  );

  it('clamps a future createdAt', async () => {
    await sendMessage(patient, 'a', DAY_MS);
    expect(await listMessages()).toMatchObject([{ createdAt: context.clock.getCurrentTime() }]);
  });

  it('E16: sends a push per message that quotes nothing and names nobody', async () => {
    await sendMessage(patient, 'a');
    await sendMessage(expert, 'b');
    await retryDeliveries.run(context);
    const { sentPushes } = context.pushGateway;
    expect(sentPushes.map(({ userId }) => userId).sort()).toEqual([expert.id, patient.id].sort());
    expect(JSON.stringify(sentPushes)).not.toMatch(/Sertraline|Rivera|Okafor/);
  });
});

describe('markMessagesRead', () => {
  it("marks only the other side's messages", async () => {
    await sendMessage(patient, 'a');
    await sendMessage(expert, 'b');
    await markThreadRead(expert);
    expect((await listMessages()).map(({ readAt }) => readAt !== null)).toEqual([true, false]);
  });

  it('leaves a message unread that arrived after the last one on screen', async () => {
    await sendMessage(patient, 'a');
    await sendMessage(patient, 'b');
    await markThreadRead(expert, (await listMessages())[0].receivedAt);
    expect(await getThreadSummary()).toMatchObject({ unreadCount: 1 });
  });

  it("marks the reader's message notifications read", async () => {
    await sendMessage(expert, 'a');
    await markThreadRead(patient);
    expect(await backend.listDocuments(getNotificationsPath(patient.id))).toMatchObject([
      { readAt: context.clock.getCurrentTime() },
    ]);
  });

  it('refuses an expert who is not assigned', async () => {
    await expect(markThreadRead(await backend.addExpert())).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});

describe('the unread e-mail', () => {
  it('goes out once, 15 minutes after arrival, whatever the device clock says', async () => {
    await sendMessage(expert, 'a', -DAY_MS);
    expect(await listEmailRecipientsAfter(14)).toEqual([]);
    expect(await listEmailRecipientsAfter(1)).toEqual([patient.email]);
    expect(await listEmailRecipientsAfter(60)).toEqual([patient.email]);
  });

  it('covers a run of messages with one e-mail', async () => {
    await sendMessage(patient, 'a');
    await sendMessage(patient, 'b');
    expect(await listEmailRecipientsAfter(15)).toEqual([expert.email]);
  });

  it('is not sent for a message that was read', async () => {
    await sendMessage(patient, 'a');
    await markThreadRead(expert);
    expect(await listEmailRecipientsAfter(15)).toEqual([]);
  });

  it('goes to the new expert after a reassignment', async () => {
    const newExpert = await backend.addExpert();
    await sendMessage(patient, 'a');
    await context.firestore.doc(getPatientPath(patient.id)).update({ expertIds: [newExpert.id] });
    expect(await listEmailRecipientsAfter(15)).toEqual([newExpert.email]);
  });
});
