import { z } from 'zod/v3';

import { ROLES, defineContract, emptySchema, idSchema } from '../core';
import { idBatchSchema } from './batches';

export const NOT_INVITED_MESSAGE = 'This person has already signed in, or is no longer invited.';

/** The server stores only a hash of `code`, so this reply is the one chance to show it. */
export const issuedInvitationSchema = z.object({
  userId: idSchema,
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
  code: z.string(),
  expiresAt: z.number(),
});
export type IssuedInvitation = z.infer<typeof issuedInvitationSchema>;

/** Replaces any earlier code. A user who has signed in, or is inactive, is left out of the reply. */
export const issueInvitationsContract = defineContract({
  name: 'issueInvitations',
  roles: ['admin'],
  input: z.object({ userIds: idBatchSchema }),
  output: z.object({ invitations: z.array(issuedInvitationSchema) }),
});

export const revokeInvitationContract = defineContract({
  name: 'revokeInvitation',
  roles: ['admin'],
  input: z.object({ userId: idSchema }),
  output: emptySchema,
  errorMessages: { not_invited: NOT_INVITED_MESSAGE },
});
