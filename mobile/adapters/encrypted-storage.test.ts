import { nodeCipher } from '@/test-support/node-cipher';

import { createMemoryStorage } from '../../dev/mobile/fakes/memory-storage';
import { createEncryptedStorage } from './encrypted-storage';

async function storeMarker() {
  const disk = createMemoryStorage();
  const keychain = createMemoryStorage();
  await createEncryptedStorage(disk, keychain, nodeCipher).setItem('key', 'marker 今天 🙂');
  return { disk, keychain };
}

describe('createEncryptedStorage', () => {
  it('writes no clear text', async () => {
    const { disk } = await storeMarker();
    expect(Buffer.from(disk.values.get('key'), 'base64').toString()).not.toContain('marker');
  });

  it('reads a value back after a restart', async () => {
    const { disk, keychain } = await storeMarker();
    expect(await createEncryptedStorage(disk, keychain, nodeCipher).getItem('key')).toBe(
      'marker 今天 🙂'
    );
  });

  it('keeps the device key after a keychain read error', async () => {
    const { disk, keychain } = await storeMarker();
    jest.spyOn(keychain, 'getItem').mockRejectedValueOnce(new Error('Keychain locked'));
    const storage = createEncryptedStorage(disk, keychain, nodeCipher);
    await expect(storage.getItem('key')).rejects.toThrow('Keychain locked');
    expect(await storage.getItem('key')).toBe('marker 今天 🙂');
  });

  it('treats a value from another phone as absent', async () => {
    const { disk } = await storeMarker();
    expect(
      await createEncryptedStorage(disk, createMemoryStorage(), nodeCipher).getItem('key')
    ).toBeNull();
  });
});
