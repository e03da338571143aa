import { randomInt } from 'node:crypto';

import { COLLECTIONS, DAY_MS } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../core';
import { createKeyedHash } from '../encryption';

const INVITATION_LIFETIME_MS = 14 * DAY_MS;
/** Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';
const GROUP_LENGTH = 4;
const GROUP_COUNT = 3;

export interface Invitation {
  /** The id of the invited user. */
  id: string;
  patientId: string | null;
  codeHash: string;
  expiresAt: number;
}

export function getInvitationPath(userId: string): string {
  return `${COLLECTIONS.invitations}/${userId}`;
}

function generateGroup(): string {
  const generateCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: GROUP_LENGTH }, generateCharacter).join('');
}

/** The hash covers `email`, which binds the code to that address. */
function hashInvitationCode(context: BackendContext, email: string, code: string): string {
  const normalizedCode = code.toUpperCase().replace(/[\s\p{Dash}]/gu, '');
  return createKeyedHash(context, ['invitation', email, normalizedCode]);
}

/** It only writes, and replaces an earlier invitation. `code` cannot be recovered afterwards. */
export function addInvitation(
  context: BackendContext,
  transaction: Transaction,
  user: Pick<User, 'id' | 'role' | 'email'>
): { code: string; expiresAt: number } {
  const code = Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
  const invitation: Invitation = {
    id: user.id,
    patientId: user.role === 'patient' ? user.id : null,
    codeHash: hashInvitationCode(context, user.email, code),
    expiresAt: context.clock.getCurrentTime() + INVITATION_LIFETIME_MS,
  };
  transaction.set(context.firestore.doc(getInvitationPath(user.id)), invitation);
  return { code, expiresAt: invitation.expiresAt };
}

export function isInvitationLive(
  context: BackendContext,
  invitation: Invitation | null,
  { email, code }: { email: string; code: string }
): boolean {
  return (
    invitation?.codeHash === hashInvitationCode(context, email, code) &&
    context.clock.getCurrentTime() < invitation.expiresAt
  );
}
