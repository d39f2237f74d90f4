import type { KeyValueStorage } from '../../../src/platform';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
    getAllKeys: () => [...items.keys()],
    clear: () => items.clear(),
  };
}
