import type { Cipher } from './cipher';
import type { KeyValueStorage, SecureStorage } from './key-value-storage';

const DEVICE_KEY_NAME = 'seaglass.deviceKey';

/** Encrypts every value of `storage` with a device key that `secureStorage` holds. */
export function createEncryptedStorage(
  storage: KeyValueStorage,
  secureStorage: SecureStorage,
  cipher: Cipher
): KeyValueStorage {
  let deviceKeyPromise: Promise<string> | undefined;

  async function loadDeviceKey(): Promise<string> {
    const storedKey = await secureStorage.getItem(DEVICE_KEY_NAME);
    if (storedKey) return storedKey;
    const newKey = await cipher.generateKey();
    await secureStorage.setItem(DEVICE_KEY_NAME, newKey);
    return newKey;
  }

  // A read error rejects the operation. Creating a key instead would make stored data unreadable.
  function getDeviceKey(): Promise<string> {
    deviceKeyPromise ??= loadDeviceKey().catch((error: unknown) => {
      deviceKeyPromise = undefined;
      throw error;
    });
    return deviceKeyPromise;
  }

  return {
    async getItem(key) {
      const ciphertext = await storage.getItem(key);
      if (ciphertext === null) return null;
      // A backup restored to another phone holds values whose device key no longer exists.
      return cipher.decryptText(await getDeviceKey(), ciphertext).catch(() => null);
    },
    async setItem(key, value) {
      await storage.setItem(key, await cipher.encryptText(await getDeviceKey(), value));
    },
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
