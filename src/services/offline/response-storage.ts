import type { KeyValueStorage } from '../../platform';

const KEY_PREFIX = 'response:';

/** Increment when a released response changes shape: older copies are then discarded. */
const FORMAT_VERSION = 1;

const DEFAULT_MAX_CHARACTERS = 1_000_000;

export interface SavedResponse {
  data: unknown;
  /** Milliseconds since the epoch. */
  savedAt: number;
  isPinned: boolean;
}

interface EvictableEntry {
  savedAt: number;
  characterCount: number;
}

/** Responses by cache key in one storage. Past `maxCharacters`, the oldest are evicted. */
export class ResponseStorage {
  private evictableEntries: Map<string, EvictableEntry> | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly maxCharacters = DEFAULT_MAX_CHARACTERS,
  ) {}

  readResponse(cacheKey: string): SavedResponse | null {
    const storedText = this.storage.getItem(KEY_PREFIX + cacheKey);
    if (storedText === null) {
      return null;
    }
    const response = parseResponse(storedText);
    if (response === null) {
      this.removeResponse(cacheKey);
    }
    return response;
  }

  writeResponse(cacheKey: string, response: SavedResponse): void {
    const storedText = JSON.stringify({ version: FORMAT_VERSION, ...response });
    this.storage.setItem(KEY_PREFIX + cacheKey, storedText);
    if (!response.isPinned) {
      this.evictableEntries ??= this.scanEvictableEntries();
      this.evictableEntries.set(cacheKey, {
        savedAt: response.savedAt,
        characterCount: storedText.length,
      });
      this.evictOldest(this.evictableEntries);
    }
  }

  removeResponse(cacheKey: string): void {
    this.storage.removeItem(KEY_PREFIX + cacheKey);
    this.evictableEntries?.delete(cacheKey);
  }

  removeUnpinnedResponses(): void {
    for (const cacheKey of this.scanEvictableEntries().keys()) {
      this.removeResponse(cacheKey);
    }
  }

  /** Erases the whole underlying storage, including keys that are not responses. */
  clearStorage(): void {
    this.storage.clear();
    this.evictableEntries = null;
  }

  private scanEvictableEntries(): Map<string, EvictableEntry> {
    const entries = new Map<string, EvictableEntry>();
    const keys = this.storage.getAllKeys();
    for (const key of keys.filter(name => name.startsWith(KEY_PREFIX))) {
      const cacheKey = key.slice(KEY_PREFIX.length);
      const response = this.readResponse(cacheKey);
      if (response && !response.isPinned) {
        const characterCount = this.storage.getItem(key)?.length ?? 0;
        entries.set(cacheKey, { savedAt: response.savedAt, characterCount });
      }
    }
    return entries;
  }

  private evictOldest(entries: Map<string, EvictableEntry>): void {
    const newestFirst = [...entries].sort(
      ([, first], [, second]) => second.savedAt - first.savedAt,
    );
    let keptCharacters = 0;
    for (const [cacheKey, { characterCount }] of newestFirst) {
      if (keptCharacters + characterCount > this.maxCharacters) {
        this.removeResponse(cacheKey);
      } else {
        keptCharacters += characterCount;
      }
    }
  }
}

function parseResponse(storedText: string): SavedResponse | null {
  try {
    const { version, data, savedAt, isPinned } = JSON.parse(storedText);
    const isUsable =
      version === FORMAT_VERSION &&
      typeof savedAt === 'number' &&
      data !== undefined;
    return isUsable ? { data, savedAt, isPinned } : null;
  } catch {
    return null;
  }
}
