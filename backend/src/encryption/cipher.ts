import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/**
 * `key` is a base64 AES-256 key. Returns the base64 of IV, ciphertext and tag, which is the combined
 * format of expo-crypto. `associatedData` is authenticated but not stored.
 */
export function encryptText(key: string, text: string, associatedData = ''): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
  cipher.setAAD(Buffer.from(associatedData));
  const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString('base64');
}

/** Throws when `key` or `associatedData` differs, or when `encryptedText` was altered. */
export function decryptText(key: string, encryptedText: string, associatedData = ''): string {
  const bytes = Buffer.from(encryptedText, 'base64');
  const iv = bytes.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv, {
    authTagLength: TAG_LENGTH,
  });
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  const ciphertext = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
}
