import { MINUTE_MS, getNotificationsPath, getPatientSummaryPath } from '@seaglass/domain/core';
import { type Message, summarizeThread } from '@seaglass/domain/message';

import type { BackendContext } from '../../backend/src/core';
import { listMessageEvents } from '../../backend/src/message/message-events';
import { buildMessage } from '../builders/messages';
import { type SeededClinic, getSeededPatient, storePatientDocuments } from './seeded-clinic';

type SeededMessage = [sender: 'patient' | 'expert', ageMinutes: number, body: string];

/** The last message of each thread is unread. */
const THREADS: Record<string, SeededMessage[]> = {
  'sam-rivera': [
    ['expert', 4400, 'Hi Sam. How have the evenings been since we last spoke?'],
    ['patient', 4310, 'A bit better. I still lie awake thinking about work, though.'],
    ['expert', 1560, 'Thanks for telling me. Try writing those thoughts down an hour before bed.'],
    ['patient', 1490, "I'll give it a go tonight."],
    ['expert', 95, "Good to hear. Let's look at how it went at our next visit."],
  ],
  'jon-weber': [
    ['patient', 42, 'It has been a heavy few days. Could we talk sooner than planned?'],
  ],
  'priya-nair': [
    ['expert', 2900, 'Good luck with the presentation, Priya.'],
    [
      'patient',
      180,
      'It went fine, but I barely slept. Is it all right to take the evening dose earlier?',
    ],
  ],
};

export async function seedMessages(context: BackendContext, clinic: SeededClinic): Promise<void> {
  const { firestore } = context;
  const batch = firestore.batch();
  for (const [patientId, thread] of Object.entries(THREADS)) {
    const patient = getSeededPatient(clinic, patientId);
    const messages = thread.map(([sender, ageMinutes, body], index): Message => {
      const createdAt = clinic.now - ageMinutes * MINUTE_MS;
      return buildMessage(
        patientId,
        sender === 'patient' ? patient : clinic.experts[0],
        body,
        createdAt,
        {
          id: `seed-${index}`,
          readAt: index === thread.length - 1 ? null : createdAt + 10 * MINUTE_MS,
        }
      );
    });
    await storePatientDocuments(context, 'messages', messages);

    for (const message of messages) {
      const { createdAt, readAt } = message;
      for (const event of listMessageEvents(patient, message)) {
        const path = `${getNotificationsPath(event.userId)}/${event.id}`;
        batch.set(firestore.doc(path), { ...event, createdAt, readAt });
      }
      if (readAt !== null) continue;
      batch.update(firestore.doc(getPatientSummaryPath(patientId)), {
        thread: summarizeThread(message, messages),
      });
    }
  }
  await batch.commit();
}
