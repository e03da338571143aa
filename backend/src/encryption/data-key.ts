import { hkdfSync, randomBytes } from 'node:crypto';

import { COLLECTIONS } from '@seaglass/domain/core';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, defineJob, forEachDocument, readDocument } from '../core';
import { decryptText, encryptText } from './cipher';

const KEY_LENGTH = 32;

interface WrappedDataKey {
  id: string;
  patientId: string;
  masterVersion: number;
  /** The patient id is its associated data, so it cannot be unwrapped for another patient. */
  wrappedKey: string;
}

function getDataKeyPath(patientId: string): string {
  return `${COLLECTIONS.dataKeys}/${patientId}`;
}

function getCurrentMasterVersion(context: BackendContext): number {
  return Math.max(...Object.keys(context.settings.DATA_KEY_MASTER_SECRETS).map(Number));
}

function deriveMasterKey(context: BackendContext, version: number): string {
  const secret = context.settings.DATA_KEY_MASTER_SECRETS[version];
  if (!secret) throw new Error(`DATA_KEY_MASTER_SECRETS has no version ${version}`);
  const key = hkdfSync('sha256', secret, '', 'seaglass-data-key', KEY_LENGTH);
  return Buffer.from(key).toString('base64');
}

function wrapDataKey(context: BackendContext, patientId: string, dataKey: string): WrappedDataKey {
  const masterVersion = getCurrentMasterVersion(context);
  const wrappedKey = encryptText(deriveMasterKey(context, masterVersion), dataKey, patientId);
  return { id: patientId, patientId, masterVersion, wrappedKey };
}

function unwrapDataKey(context: BackendContext, patientId: string, stored: WrappedDataKey): string {
  return decryptText(deriveMasterKey(context, stored.masterVersion), stored.wrappedKey, patientId);
}

/** It only writes. The commit fails if the patient has a key, because a new one would lose data. */
export function addDataKey(
  context: BackendContext,
  transaction: Transaction,
  patientId: string
): void {
  const dataKey = randomBytes(KEY_LENGTH).toString('base64');
  const reference = context.firestore.doc(getDataKeyPath(patientId));
  transaction.create(reference, wrapDataKey(context, patientId, dataKey));
}

/** Returns the patient's AES-256 key in base64. */
export async function readDataKey(context: BackendContext, patientId: string): Promise<string> {
  const stored = await readDocument<WrappedDataKey>(context, getDataKeyPath(patientId));
  if (!stored) throw new Error(`${getDataKeyPath(patientId)} does not exist`);
  return unwrapDataKey(context, patientId, stored);
}

export const rewrapDataKeys = defineJob({
  name: 'rewrapDataKeys',
  schedule: 'every 24 hours',
  run: (context) =>
    forEachDocument<WrappedDataKey>(
      context.firestore
        .collection(COLLECTIONS.dataKeys)
        .where('masterVersion', '<', getCurrentMasterVersion(context)),
      (stored, { id, ref }) =>
        // Unlike set, update cannot restore the key of a patient who was purged meanwhile.
        ref.update({ ...wrapDataKey(context, id, unwrapDataKey(context, id, stored)) })
    ),
});
