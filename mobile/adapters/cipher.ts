import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

/** AES-256-GCM. A key is base64, and a ciphertext is the base64 of IV, encrypted bytes and tag. */
export interface Cipher {
  generateKey(): Promise<string>;
  encryptText(key: string, text: string): Promise<string>;
  decryptText(key: string, ciphertext: string): Promise<string>;
}

export const cipher: Cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },
  async encryptText(key, text) {
    const encryptionKey = await AESEncryptionKey.import(key, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), encryptionKey);
    return sealedData.combined('base64');
  },
  async decryptText(key, ciphertext) {
    const encryptionKey = await AESEncryptionKey.import(key, 'base64');
    // Android's `fromCombined` takes bytes only, although its type also allows base64.
    const combined = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
    const bytes = await aesDecryptAsync(AESSealedData.fromCombined(combined), encryptionKey);
    return new TextDecoder().decode(bytes);
  },
};
