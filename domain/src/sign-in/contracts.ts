import { z } from 'zod/v3';

import { ROLES, defineContract, emailSchema, emptySchema, idSchema } from '../core';

export const SIGN_IN_CODE_LENGTH = 6;

export const signInCodeSchema = z.string().regex(/^\d{6}$/, 'Enter the 6-digit code.');

/** Patients sign in on the phone, and staff in the portal. */
const clientTypeSchema = z.enum(['phone', 'portal']);
export type ClientType = z.infer<typeof clientTypeSchema>;

const SIGN_IN_ERROR_MESSAGES = {
  unavailable: 'Connect to sign in',
  address_locked: 'Too many wrong codes. Please try again in 15 minutes.',
};

export const requestCodeContract = defineContract({
  name: 'requestCode',
  roles: 'public',
  input: z.object({
    email: emailSchema,
    inviteCode: z.string().trim().max(40, 'This invitation code is too long.').nullish(),
  }),
  output: emptySchema,
  errorMessages: {
    ...SIGN_IN_ERROR_MESSAGES,
    invalid_invitation:
      "This invitation code doesn't work for this email. Check both, or ask your clinic for a new code.",
  },
});

export const verifyCodeContract = defineContract({
  name: 'verifyCode',
  roles: 'public',
  input: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    clientType: clientTypeSchema,
    installationId: idSchema,
  }),
  output: z.object({ token: z.string(), userId: idSchema, role: z.enum(ROLES) }),
  errorMessages: {
    ...SIGN_IN_ERROR_MESSAGES,
    invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    phone_app_required: 'This portal is for clinic staff. Please sign in with the Seaglass app.',
    portal_required: "This app is for patients. Please sign in to your clinic's web portal.",
  },
});

export const getDataKeyContract = defineContract({
  name: 'getDataKey',
  roles: ['patient'],
  input: emptySchema,
  /** `dataKey` is a base64 AES-256 key. */
  output: z.object({ dataKey: z.string() }),
  errorMessages: SIGN_IN_ERROR_MESSAGES,
});
