import { randomInt } from 'node:crypto';

import { AppError, COLLECTIONS, DAY_MS, MINUTE_MS } from '@seaglass/domain/core';
import { SIGN_IN_CODE_LENGTH } from '@seaglass/domain/sign-in';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, readDocument } from '../core';
import { createKeyedHash } from '../encryption';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const RECORD_RETENTION_MS = DAY_MS;

export interface CodeTarget {
  /** Each purpose has its own code and lockout for an address. */
  purpose: 'sign_in' | 'email_change';
  email: string;
  /** A code is accepted only with the binding that it was issued with, such as a user id. */
  binding: string;
  patientId: string | null;
}

interface CodeRecord {
  id: string;
  patientId: string | null;
  code: { hash: string; expiresAt: number } | null;
  failureCount: number;
  lockedUntil: number | null;
  /** When `removeExpiredSignInRecords` may delete the record. */
  expiresAt: number;
}

function getRecordPath(recordId: string): string {
  return `${COLLECTIONS.signInCodes}/${recordId}`;
}

function hashCode(context: BackendContext, target: CodeTarget, code: string): string {
  return createKeyedHash(context, [target.purpose, target.email, target.binding, code]);
}

function createLockedError(): AppError {
  return new AppError('address_locked', `email is locked after ${MAX_FAILURE_COUNT} wrong codes`);
}

/** Throws `address_locked` during a lock. A lock that has ended leaves an empty record. */
async function readUnlockedRecord(
  context: BackendContext,
  { purpose, email, patientId }: CodeTarget,
  transaction?: Transaction
): Promise<CodeRecord> {
  const now = context.clock.getCurrentTime();
  const id = createKeyedHash(context, [purpose, email]);
  const stored = await readDocument<CodeRecord>(context, getRecordPath(id), transaction);
  if (stored?.lockedUntil && now < stored.lockedUntil) throw createLockedError();
  const { code, failureCount } =
    stored && !stored.lockedUntil ? stored : { code: null, failureCount: 0 };
  const expiresAt = now + RECORD_RETENTION_MS;
  return { id, patientId, code, failureCount, lockedUntil: null, expiresAt };
}

export async function assertUnlocked(context: BackendContext, target: CodeTarget): Promise<void> {
  await readUnlockedRecord(context, target);
}

/** Returns a new code that replaces the previous one. The count of wrong codes is kept. */
export async function issueCode(context: BackendContext, target: CodeTarget): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await context.firestore.runTransaction(async (transaction) => {
    const record = await readUnlockedRecord(context, target, transaction);
    const expiresAt = context.clock.getCurrentTime() + CODE_LIFETIME_MINUTES * MINUTE_MS;
    transaction.set(context.firestore.doc(getRecordPath(record.id)), {
      ...record,
      code: { hash: hashCode(context, target, code), expiresAt },
    });
  });
  return code;
}

/**
 * Runs `applyChange` in the transaction that uses up `code`. If it throws, the code stays valid.
 * A wrong or expired code is counted, and throws `invalid_code` or `address_locked`.
 */
export async function consumeCode<Result>(
  context: BackendContext,
  target: CodeTarget,
  code: string,
  applyChange: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const outcome = await context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.getCurrentTime();
    const record = await readUnlockedRecord(context, target, transaction);
    const reference = context.firestore.doc(getRecordPath(record.id));
    if (record.code?.hash === hashCode(context, target, code) && now < record.code.expiresAt) {
      const result = await applyChange(transaction);
      transaction.delete(reference);
      return { result };
    }
    const failureCount = record.failureCount + 1;
    const lockedUntil = failureCount >= MAX_FAILURE_COUNT ? now + LOCK_DURATION_MS : null;
    transaction.set(reference, { ...record, failureCount, lockedUntil });
    // Throwing here would roll back the count.
    return lockedUntil
      ? createLockedError()
      : new AppError('invalid_code', 'code is wrong or has expired', { field: 'code' });
  });
  if (outcome instanceof AppError) throw outcome;
  return outcome.result;
}
