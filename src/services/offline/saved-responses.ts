import type { DevicePlatform } from '../../platform';
import { ResponseStorage, type SavedResponse } from './response-storage';

export interface SaveOptions {
  isPublic: boolean;
  isPinned: boolean;
}

/** The offline copies of API responses, split between public and encrypted storage. */
export class SavedResponses {
  private readonly publicResponses: ResponseStorage;
  private readonly memberResponses: ResponseStorage;

  constructor({ publicStorage, memberStorage }: DevicePlatform) {
    this.publicResponses = new ResponseStorage(publicStorage);
    this.memberResponses = new ResponseStorage(memberStorage);
  }

  findResponse(cacheKey: string): SavedResponse | null {
    return (
      this.memberResponses.readResponse(cacheKey) ??
      this.publicResponses.readResponse(cacheKey)
    );
  }

  saveResponse(cacheKey: string, data: unknown, options: SaveOptions): void {
    const { isPublic, isPinned } = options;
    const storage = isPublic ? this.publicResponses : this.memberResponses;
    storage.writeResponse(cacheKey, { data, savedAt: Date.now(), isPinned });
  }

  removeResponse(cacheKey: string): void {
    this.memberResponses.removeResponse(cacheKey);
    this.publicResponses.removeResponse(cacheKey);
  }

  removeUnpinnedResponses(): void {
    this.memberResponses.removeUnpinnedResponses();
    this.publicResponses.removeUnpinnedResponses();
  }

  eraseMemberData(): void {
    this.memberResponses.clearStorage();
  }
}
