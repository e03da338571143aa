import { z } from 'zod/v3';

import { ROLES, type Role, defineContract, emptySchema } from '../core';
import { NOTIFICATION_KINDS, type NotificationKind } from './notification';

export const NOTIFICATION_CHANNELS = ['push', 'email'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** A kind that is absent has both channels on. */
export type NotificationPreferences = Partial<
  Record<NotificationKind, Record<NotificationChannel, boolean>>
>;

const KINDS_BY_ROLE: Record<Role, NotificationKind[]> = {
  patient: ['message', 'appointment', 'medication', 'care_team'],
  expert: ['risk_flag', 'message', 'appointment', 'care_team'],
  admin: ['risk_flag', 'care_team'],
};

/** Lists the kinds that `role` can receive on `channel`. A medication change is never e-mailed. */
export function listNotificationKinds(
  role: Role,
  channel: NotificationChannel
): NotificationKind[] {
  return KINDS_BY_ROLE[role].filter((kind) => channel === 'push' || kind !== 'medication');
}

export function isKindMandatory(kind: NotificationKind): boolean {
  return kind === 'risk_flag';
}

export function isChannelEnabled(
  preferences: NotificationPreferences,
  kind: NotificationKind,
  channel: NotificationChannel
): boolean {
  return isKindMandatory(kind) || (preferences[kind]?.[channel] ?? true);
}

const notificationPreferenceSchema = z.object({
  kind: z
    .enum(NOTIFICATION_KINDS)
    .refine((kind): boolean => !isKindMandatory(kind), 'These alerts are always on.'),
  channel: z.enum(NOTIFICATION_CHANNELS),
  isEnabled: z.boolean(),
});
export type NotificationPreference = z.infer<typeof notificationPreferenceSchema>;

export function applyPreference(
  preferences: NotificationPreferences,
  { kind, channel, isEnabled }: NotificationPreference
): NotificationPreferences {
  const channels = { push: true, email: true, ...preferences[kind], [channel]: isEnabled };
  return { ...preferences, [kind]: channels };
}

export const saveNotificationPreferenceContract = defineContract({
  name: 'saveNotificationPreference',
  roles: ROLES,
  input: notificationPreferenceSchema,
  output: emptySchema,
});
