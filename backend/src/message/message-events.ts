import { type Message, isFromPatient } from '@seaglass/domain/message';
import type { Patient } from '@seaglass/domain/patient';

import type { NotificationEvent } from '../notification/add-notification';

/** One event for each current member of the other side. It quotes nothing and names nobody. */
export function listMessageEvents(patient: Patient, message: Message): NotificationEvent[] {
  const event = {
    id: `message-${patient.id}-${message.id}`,
    patientId: patient.id,
    kind: 'message',
    title: 'New message',
  } as const;
  if (!isFromPatient(message)) {
    return [
      {
        ...event,
        userId: patient.id,
        body: 'It is waiting for you in Messages.',
        link: '/messages',
      },
    ];
  }
  return patient.expertIds.map((expertId) => ({
    ...event,
    userId: expertId,
    body: 'It is waiting in your inbox.',
    link: `/expert/messages?patientId=${patient.id}`,
  }));
}
