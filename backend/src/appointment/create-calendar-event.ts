import type { Appointment } from '@seaglass/domain/appointment';

import type { Email } from '../adapters/email-sender';
import type { BackendContext } from '../core';

/** The event names no clinic, expert or subject, because other people often see a calendar. */
export async function createCalendarEvent(
  context: BackendContext,
  appointment: Appointment,
  attendeeEmail: string
): Promise<Email['calendarEvent']> {
  const { ICalCalendar, ICalCalendarMethod, ICalEventStatus } = await import('ical-generator');
  const { status } = appointment;
  const isCancelled = status === 'cancelled' || status === 'declined';
  const activeStatus =
    status === 'requested' ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
  const senderEmail = context.settings.EMAIL_FROM.replace(/^.*<|>.*$/g, '');

  const calendar = new ICalCalendar({
    prodId: { company: 'Seaglass', product: 'Seaglass' },
    method: isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST,
  });
  calendar.createEvent({
    // A calendar replaces the event that has this id and a lower sequence number.
    id: `${appointment.id}@seaglass`,
    sequence: appointment.history.length,
    stamp: new Date(appointment.updatedAt),
    start: new Date(appointment.startAt),
    end: new Date(appointment.endAt),
    summary: 'Appointment',
    status: isCancelled ? ICalEventStatus.CANCELLED : activeStatus,
    organizer: { name: 'Seaglass', email: senderEmail },
    attendees: [{ email: attendeeEmail, rsvp: false }],
  });
  return { method: isCancelled ? 'CANCEL' : 'REQUEST', content: calendar.toString() };
}
