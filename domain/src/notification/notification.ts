import { ROLES, defineContract, emptySchema } from '../core';

export const NOTIFICATION_KINDS = [
  'risk_flag',
  'message',
  'appointment',
  'medication',
  'care_team',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** `title` and `body` appear on lock screens, so they name no drug, score, flag or patient. */
export interface UserNotification {
  id: string;
  userId: string;
  /** The patient whom the event concerns. */
  patientId: string | null;
  kind: NotificationKind;
  title: string;
  body: string;
  /** Replaces `body` in the signed-in list. It is never pushed or e-mailed. */
  detail?: string;
  /** The route that a tap opens in the recipient's app or portal. */
  link: string;
  createdAt: number;
  readAt: number | null;
}

export const markAllNotificationsReadContract = defineContract({
  name: 'markAllNotificationsRead',
  roles: ROLES,
  input: emptySchema,
  output: emptySchema,
});
