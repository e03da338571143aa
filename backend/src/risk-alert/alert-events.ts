import { createHash } from 'node:crypto';

import type { RiskFlag } from '@seaglass/domain/risk-flag';

import type { NotificationEvent } from '../notification/add-notification';

/** These texts reach lock screens and mailboxes, so they name no flag, score or patient. */
const ALERT_TEXTS = {
  new: { title: 'Your review is needed', body: 'Please take a look as soon as you can.' },
  reminder: {
    title: 'Your review is still needed',
    body: 'Something in the portal has not been acknowledged yet.',
  },
  overdue: {
    title: 'A review is overdue',
    body: 'An expert has not responded yet. Please contact them or reassign.',
  },
  unassigned: {
    title: 'A review has no expert',
    body: 'Nobody is available to respond. Please assign an expert now.',
  },
};
export type AlertType = keyof typeof ALERT_TEXTS;

/** A flag's id names its source, which must not reach an admin or a push service. */
function getAlertId(type: AlertType, flag: RiskFlag, stepAt: number): string {
  const key = `${flag.patientId}/${flag.id}/${flag.createdAt}/${type}/${stepAt}`;
  return `alert-${createHash('sha256').update(key).digest('hex').slice(0, 32)}`;
}

/** `stepAt` is the time at which the step was due, which makes the id unique to the step. */
export function createAlertEvent(
  type: AlertType,
  userId: string,
  flag: RiskFlag,
  stepAt: number
): NotificationEvent {
  const { title, body } = ALERT_TEXTS[type];
  const isForExpert = type === 'new' || type === 'reminder';
  return {
    id: getAlertId(type, flag, stepAt),
    userId,
    patientId: flag.patientId,
    kind: 'risk_flag',
    title,
    body,
    link: isForExpert ? `/expert/patients/${flag.patientId}` : '/admin/coordination',
    email: { paragraphs: [body] },
  };
}
