import type { KeyValueStorage } from '@/adapters/key-value-storage';

/** JSON values under one key prefix, loaded once so that reads are synchronous. */
export interface StorageArea {
  getValue<Value>(key: string): Value | undefined;
  listValues<Value>(): Value[];
  /** Resolves when the value is on disk. Writes to one key reach the disk in call order. */
  setValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
  /** Deletes every value. The area refuses writes afterwards. */
  destroy(): Promise<void>;
}

export async function openStorageArea(
  storage: KeyValueStorage,
  prefix: string
): Promise<StorageArea> {
  const values = new Map<string, unknown>();
  const lastWrites = new Map<string, Promise<void>>();
  let isDestroyed = false;

  const storedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(
    storedKeys.map(async (storedKey) => {
      const json = await storage.getItem(storedKey);
      if (json !== null) values.set(storedKey.slice(prefix.length), JSON.parse(json));
    })
  );

  function scheduleWrite(key: string, write: () => Promise<void>): Promise<void> {
    const result = (lastWrites.get(key) ?? Promise.resolve()).then(write, write);
    lastWrites.set(key, result);
    return result;
  }

  function removeValue(key: string): Promise<void> {
    values.delete(key);
    return scheduleWrite(key, () => storage.removeItem(prefix + key));
  }

  return {
    getValue: <Value>(key: string) => values.get(key) as Value | undefined,
    listValues: <Value>() => [...values.values()] as Value[],
    async setValue(key, value) {
      if (isDestroyed) throw new Error(`Cannot write ${key}: the storage area is destroyed`);
      values.set(key, value);
      await scheduleWrite(key, () => storage.setItem(prefix + key, JSON.stringify(value)));
    },
    removeValue,
    async destroy() {
      isDestroyed = true;
      await Promise.all([...values.keys()].map(removeValue));
    },
  };
}

/** For a copy of server data, where a failed write costs only a slower next start. */
export function writeCacheValue(cache: StorageArea, key: string, value: unknown): void {
  cache.setValue(key, value).catch(() => undefined);
}
