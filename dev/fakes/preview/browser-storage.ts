import type { KeyValueStorage } from '../../../src/platform';

/** A view of the `localStorage` keys that start with `prefix`. */
export function createBrowserStorage(prefix: string): KeyValueStorage {
  const removeItem = (key: string): void =>
    localStorage.removeItem(prefix + key);
  const getAllKeys = (): string[] =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem,
    getAllKeys,
    clear: () => getAllKeys().forEach(removeItem),
  };
}
