import { type Message, isFromPatient } from '@seaglass/domain/message';

import {
  type BackendContext,
  createDueQuery,
  defineJob,
  forEachDocument,
  runPatientTransaction,
} from '../core';
import { addEmailDelivery } from '../notification/add-notification';
import { listMessageEvents } from './message-events';
import { readThread } from './read-thread';

/** One e-mail covers `dueMessage` and every other message of its side that is waiting for one. */
async function emailRecipients(context: BackendContext, dueMessage: Message): Promise<void> {
  await runPatientTransaction(context, dueMessage.patientId, async (transaction, patient) => {
    const thread = await readThread(context, transaction, patient.id);
    const messages = thread.unreadMessages.filter(
      (message) =>
        message.emailDueAt !== null && isFromPatient(message) === isFromPatient(dueMessage)
    );
    if (!messages.some(({ id }) => id === dueMessage.id)) return;

    messages.forEach(({ id }) => thread.updateMessage(id, { emailDueAt: null }));
    for (const event of listMessageEvents(patient, dueMessage)) {
      addEmailDelivery(context, transaction, {
        ...event,
        id: `unread-${event.id}`,
        title: 'You have an unread message',
        email: { paragraphs: ['A message is waiting for you. Open Seaglass to read it.'] },
      });
    }
  });
}

export const emailUnreadMessages = defineJob({
  name: 'emailUnreadMessages',
  schedule: 'every 1 minutes',
  run(context) {
    const dueMessages = createDueQuery(
      context,
      context.firestore.collectionGroup('messages'),
      'emailDueAt'
    );
    // The messages of one thread run in turn, so that their transactions do not contend.
    const runsByPatientId = new Map<string, Promise<void>>();
    return forEachDocument<Message>(dueMessages, (message) => {
      const previousRun = runsByPatientId.get(message.patientId) ?? Promise.resolve();
      const run = previousRun.then(() => emailRecipients(context, message));
      runsByPatientId.set(message.patientId, run);
      return run;
    });
  },
});
