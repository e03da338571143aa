import { z } from 'zod/v3';

import { ROLES, defineContract, emptySchema, idSchema } from '../core';

/**
 * The browser supplies the endpoint and the server posts to it, so only the push hosts of Chrome,
 * Firefox, Safari and Edge are accepted. The closing `/` excludes a port and user information.
 */
const WEB_PUSH_ENDPOINT_PATTERN =
  /^https:\/\/(fcm\.googleapis\.com|([a-z\d-]+\.)+(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))\/\S+$/;

export const ANDROID_PUSH_CHANNEL_ID = 'updates';

const base64UrlSchema = z.string().regex(/^[\w-]{16,200}={0,2}$/);

export const pushRegistrationSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.enum(['ios', 'android']), pushId: z.string().min(1).max(4096) }),
  z.object({
    platform: z.literal('web'),
    /** The endpoint of the Web Push subscription. */
    pushId: z
      .string()
      .max(4096)
      .regex(WEB_PUSH_ENDPOINT_PATTERN, "This browser's push service isn't supported."),
    keys: z.object({ p256dh: base64UrlSchema, auth: base64UrlSchema }),
  }),
]);
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** Its id is the installation id, so an installation belongs to one user at a time. */
export type DeviceToken = PushRegistration & {
  id: string;
  userId: string;
  patientId: string | null;
  registeredAt: number;
};

/** The data that travels with a push. `link` is a route, never the address of another site. */
export const pushDataSchema = z.object({
  userId: idSchema,
  notificationId: z.string().regex(/^[^/]+$/),
  link: z.string().regex(/^\/(?![/\\])/),
});
export type PushData = z.infer<typeof pushDataSchema>;

const pushConfigSchema = z.object({
  isPhonePushEnabled: z.boolean(),
  /** Null when Web Push is not configured. */
  webPushPublicKey: z.string().nullable(),
});
export type PushConfig = z.infer<typeof pushConfigSchema>;

export const getPushConfigContract = defineContract({
  name: 'getPushConfig',
  roles: ROLES,
  input: emptySchema,
  output: pushConfigSchema,
});

export const registerDeviceTokenContract = defineContract({
  name: 'registerDeviceToken',
  roles: ROLES,
  input: z.object({ installationId: idSchema, registration: pushRegistrationSchema }),
  output: emptySchema,
});

export const removeDeviceTokenContract = defineContract({
  name: 'removeDeviceToken',
  roles: ROLES,
  input: z.object({ installationId: idSchema }),
  output: emptySchema,
});

export const sendTestAlertContract = defineContract({
  name: 'sendTestAlert',
  roles: ['expert', 'admin'],
  input: emptySchema,
  output: emptySchema,
});
