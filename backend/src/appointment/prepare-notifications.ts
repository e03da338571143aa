import {
  type Appointment,
  type Participant,
  getCallLink,
  getJoinedAt,
  getLatestEvent,
} from '@seaglass/domain/appointment';
import { getUserPath } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readDocument } from '../core';
import { type NotificationEvent, addNotification } from '../notification/add-notification';
import { createCalendarEvent } from './create-calendar-event';
import { type NotificationTopic, getNotificationText } from './notification-texts';

const EMAIL_TOPICS: NotificationTopic[] = ['requested', 'rescheduled', 'confirmed', 'day_before'];
const CALENDAR_TOPICS: NotificationTopic[] = [
  'confirmed',
  'rescheduled',
  'declined',
  'cancelled',
  'expired',
];

function listRecipients(appointment: Appointment, topic: NotificationTopic): Participant[] {
  const participants: Participant[] = ['patient', 'expert'];
  if (topic === 'day_before') return ['patient'];
  if (topic === 'starting_soon') return participants;
  if (topic === 'in_progress') {
    return participants.filter((participant) => getJoinedAt(appointment, participant) === null);
  }
  // The accounts still read as active here, because their status changes in this same commit.
  if (appointment.cancellationCause === 'deletion') return ['expert'];
  if (appointment.cancellationCause === 'deactivation') return ['patient'];
  return getLatestEvent(appointment)?.actor === 'expert' ? ['patient'] : participants;
}

function getLink({ id }: Appointment, topic: NotificationTopic, participant: Participant): string {
  if (topic === 'in_progress') return getCallLink(id, participant);
  return participant === 'patient' ? `/appointments/${id}` : '/expert/appointments';
}

async function createNotificationEvent(
  context: BackendContext,
  appointment: Appointment,
  topic: NotificationTopic,
  { id: userId, role, timezone, email }: User
): Promise<NotificationEvent> {
  const participant = role === 'patient' ? 'patient' : 'expert';
  const text = getNotificationText(topic, appointment.startAt, { participant, timezone });
  const event: NotificationEvent = {
    ...text,
    id: `appointment_${appointment.id}_${appointment.history.length}_${topic}_${participant}`,
    userId,
    patientId: appointment.patientId,
    kind: 'appointment',
    link: getLink(appointment, topic, participant),
  };
  const paragraphs = [text.body];
  const wasConfirmed = appointment.history.some(({ status }) => status === 'confirmed');
  if (participant === 'patient' && wasConfirmed && CALENDAR_TOPICS.includes(topic)) {
    const calendarEvent = await createCalendarEvent(context, appointment, email);
    return { ...event, email: { paragraphs, calendarEvent } };
  }
  return EMAIL_TOPICS.includes(topic) ? { ...event, email: { paragraphs } } : event;
}

export async function prepareNotifications(
  context: BackendContext,
  transaction: Transaction,
  appointment: Appointment,
  topic: NotificationTopic
): Promise<PendingWrites> {
  const events: NotificationEvent[] = [];
  for (const participant of listRecipients(appointment, topic)) {
    const userId = participant === 'patient' ? appointment.patientId : appointment.expertId;
    const user = await readDocument<User>(context, getUserPath(userId), transaction);
    if (user) events.push(await createNotificationEvent(context, appointment, topic, user));
  }
  return () => events.forEach((event) => addNotification(context, transaction, event));
}
