import { AppError, type Role, getUserPath, parseInput } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import type { z } from 'zod/v3';

import type { BackendContext } from './context';
import type { CallableDefinition } from './definitions';
import { readDocument } from './documents';

/** The claims of a verified ID token. */
export interface SessionClaims {
  uid: string;
  role?: unknown;
  sessionVersion?: unknown;
}

export interface Invocation {
  claims: SessionClaims | undefined;
  data: unknown;
  ipAddress: string;
}

/** A token outlives a deactivation, so its claims are compared with the live user document. */
async function authorizeCaller(
  context: BackendContext,
  claims: SessionClaims | undefined,
  roles: readonly Role[]
): Promise<User> {
  if (!claims) throw new AppError('session_ended', 'The request has no ID token');
  const user = await readDocument<User>(context, getUserPath(claims.uid));
  if (
    user?.status !== 'active' ||
    user.sessionVersion !== claims.sessionVersion ||
    user.role !== claims.role
  ) {
    throw new AppError('session_ended', 'The token claims do not match an active user');
  }
  if (!roles.includes(user.role)) {
    throw new AppError('permission_denied', `role must be ${roles.join(' or ')}`);
  }
  return user;
}

export async function invokeCallable<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  context: BackendContext,
  { contract, handle }: CallableDefinition<Input, Output>,
  { claims, data, ipAddress }: Invocation
): Promise<z.output<Output>> {
  const caller =
    contract.roles === 'public' ? null : await authorizeCaller(context, claims, contract.roles);
  const input = parseInput(contract.input, data);
  return contract.output.parse(await handle(context, { input, caller, ipAddress }));
}
