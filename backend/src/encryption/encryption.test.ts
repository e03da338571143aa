import { randomBytes, webcrypto } from 'node:crypto';

import { createTestBackend } from '../../test-support/test-backend';
import { decryptText, encryptText } from './cipher';
import { addDataKey, readDataKey, rewrapDataKeys } from './data-key';
import { getDataKey } from './get-data-key';

const backend = createTestBackend();
const { context } = backend;

describe('encryptText', () => {
  const key = randomBytes(32).toString('base64');
  const text = '今天 مرحبا 🙂';

  it('writes a 12-byte IV, the ciphertext and the tag, as Web Crypto reads them', async () => {
    const bytes = Buffer.from(encryptText(key, text), 'base64');
    const { subtle } = webcrypto;
    const keyBytes = Buffer.from(key, 'base64');
    const cryptoKey = await subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt']);
    const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, 12) };

    const plaintext = await subtle.decrypt(algorithm, cryptoKey, bytes.subarray(12));

    expect(Buffer.from(plaintext).toString()).toBe(text);
  });

  it('is reversed by decryptText', () => {
    expect(decryptText(key, encryptText(key, text))).toBe(text);
  });

  it('uses a new IV each time', () => {
    expect(encryptText(key, text)).not.toBe(encryptText(key, text));
  });
});

describe('a data key', () => {
  it('is released to its owner and stored only wrapped', async () => {
    const patient = await backend.addPatient();
    const { dataKey } = await backend.call(getDataKey, patient);

    expect(Buffer.from(dataKey, 'base64')).toHaveLength(32);
    expect(JSON.stringify(await backend.listDocuments('dataKeys'))).not.toContain(dataKey);
  });

  it('is refused to staff', async () => {
    await expect(backend.call(getDataKey, await backend.addAdmin())).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  it('cannot be unwrapped for another patient', async () => {
    const { id } = await backend.addPatient();
    await backend.write('dataKeys/other', await backend.getDocument(`dataKeys/${id}`));
    await expect(readDataKey(context, 'other')).rejects.toThrow('unable to authenticate');
  });

  it('cannot be replaced', async () => {
    const { id } = await backend.addPatient();
    await expect(
      context.firestore.runTransaction(async (transaction) => addDataKey(context, transaction, id))
    ).rejects.toThrow('ALREADY_EXISTS');
  });

  it('survives a rotation of the master secret', async () => {
    const { id } = await backend.addPatient();
    const expectedKey = await readDataKey(context, id);
    const { settings } = context;
    const newSecrets = { 2: 'another-development-only-master-secret' };

    settings.DATA_KEY_MASTER_SECRETS = { ...settings.DATA_KEY_MASTER_SECRETS, ...newSecrets };
    await rewrapDataKeys.run(context);
    settings.DATA_KEY_MASTER_SECRETS = newSecrets;

    expect(await readDataKey(context, id)).toBe(expectedKey);
  });
});
