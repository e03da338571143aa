import {
  type Appointment,
  type AppointmentReminder,
  type Participant,
  formatStartDateTime,
  getLatestEvent,
} from '@seaglass/domain/appointment';
import { formatTimezone } from '@seaglass/domain/time';

export type NotificationTopic =
  | AppointmentReminder
  | 'requested'
  | 'rescheduled'
  | 'confirmed'
  | 'declined'
  | 'cancelled'
  | 'expired'
  | 'in_progress'
  | 'completed'
  | 'no_show';

type TitleAndDetail = [title: string, detail: string];

/** These appear on lock screens and in e-mails, so they name nobody and omit the expert's note. */
const TEXTS: Record<NotificationTopic, Record<Participant, TitleAndDetail>> = {
  requested: {
    patient: ['Visit requested', "We'll tell you when it's confirmed."],
    expert: ['New visit request', 'Confirm or decline it in the portal.'],
  },
  rescheduled: {
    patient: ['New time requested', "We'll tell you when it's confirmed."],
    expert: ['A visit was moved', 'Confirm or decline the new time in the portal.'],
  },
  confirmed: {
    patient: ['Visit confirmed', 'You can join in the app 10 minutes before it starts.'],
    expert: ['Visit confirmed', 'It is in your agenda.'],
  },
  declined: {
    patient: ["That time isn't available", 'Open the app to pick another time.'],
    expert: ['Request declined', 'The patient has been told.'],
  },
  cancelled: {
    patient: ['Visit cancelled', 'Open the app for details.'],
    expert: ['Visit cancelled', 'It has left your agenda.'],
  },
  expired: {
    patient: ["Your request wasn't confirmed in time", 'Open the app to pick another time.'],
    expert: ['A visit request expired', 'It was not answered before its start.'],
  },
  in_progress: {
    patient: ['Your visit is ready', 'Join now in the app.'],
    expert: ['A patient is waiting', 'Join now in the portal.'],
  },
  completed: {
    patient: ['Visit ended', 'You can book another whenever you like.'],
    expert: ['Visit ended', 'See who attended in the portal.'],
  },
  no_show: {
    patient: ["Your visit didn't take place", 'You can book another whenever you like.'],
    expert: ['A visit did not take place', 'Nobody joined.'],
  },
  day_before: {
    patient: ['Your visit is coming up', 'You can join in the app 10 minutes before it starts.'],
    expert: ['A visit is coming up', 'It is in your agenda.'],
  },
  starting_soon: {
    patient: ['Your visit starts soon', 'You can join now.'],
    expert: ['A visit starts soon', 'You can join now.'],
  },
};

export function getChangeTopic(appointment: Appointment): NotificationTopic {
  const action = getLatestEvent(appointment)?.action;
  if (action === 'reschedule') return 'rescheduled';
  return action === 'expire' && appointment.status === 'cancelled' ? 'expired' : appointment.status;
}

export function getNotificationText(
  topic: NotificationTopic,
  startAt: number,
  recipient: { participant: Participant; timezone: string }
): { title: string; body: string } {
  const { participant, timezone } = recipient;
  const [title, detail] = TEXTS[topic][participant];
  const time = formatStartDateTime(startAt, { timezone, uses24HourClock: false });
  return { title, body: `${time} (${formatTimezone(timezone)} time). ${detail}` };
}
