import type { IssuedInvitation } from '@seaglass/domain/admin';
import type { ClinicConfig } from '@seaglass/domain/consent';
import {
  CLINIC_CONFIG_PATH,
  displayNameSchema,
  emailSchema,
  getUserPath,
  parseInput,
} from '@seaglass/domain/core';
import { timezoneSchema } from '@seaglass/domain/time';
import { z } from 'zod/v3';

import { type BackendContext, readDocument } from '../core';
import { getInvitationPath } from '../invitation';
import { issueInvitation } from './invitations';
import { assertEmailIsFree, buildInvitedUser, listUsersByRole } from './users';

/** The companion stays off until the clinic has checked that it may offer one. */
const INITIAL_CLINIC_CONFIG: ClinicConfig = { consentVersion: '1', isCompanionEnabled: false };

const firstAdminSchema = z.object({
  name: displayNameSchema,
  email: emailSchema,
  timezone: timezoneSchema,
});

/**
 * Invites the first admin and creates `config/clinic`. Until an admin has signed in, another run
 * replaces the earlier invitation, which corrects a mistyped address or a lost code.
 */
export async function createFirstAdmin(
  context: BackendContext,
  options: unknown
): Promise<IssuedInvitation> {
  const { name, email, timezone } = parseInput(firstAdminSchema, options);
  const { firestore } = context;

  return firestore.runTransaction(async (transaction) => {
    const admins = await listUsersByRole(context, 'admin', transaction);
    if (admins.some(({ status }) => status === 'active')) {
      throw new Error('An active admin exists. Invite further admins from the portal.');
    }
    if (!admins.some((admin) => admin.email === email)) {
      await assertEmailIsFree(context, transaction, email);
    }
    const config = await readDocument<ClinicConfig>(context, CLINIC_CONFIG_PATH, transaction);

    for (const { id } of admins) {
      transaction.delete(firestore.doc(getUserPath(id)));
      transaction.delete(firestore.doc(getInvitationPath(id)));
    }
    const profile = { displayName: name, email, timezone };
    const user = buildInvitedUser(context, { ...profile, role: 'admin', licenceNumber: null });
    transaction.create(firestore.doc(getUserPath(user.id)), user);
    if (!config) transaction.create(firestore.doc(CLINIC_CONFIG_PATH), INITIAL_CLINIC_CONFIG);
    return issueInvitation(context, transaction, user);
  });
}
