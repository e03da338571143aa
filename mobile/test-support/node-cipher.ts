import { randomBytes } from 'node:crypto';

import { decryptText, encryptText } from '../../backend/src/encryption/cipher';

/** The backend's implementation of the ciphertext format, in place of the native module. */
export const nodeCipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  encryptText: async (key, text) => encryptText(key, text),
  decryptText: async (key, ciphertext) => decryptText(key, ciphertext),
};
