/** Remembers the key of each POST without a definite reply, so that a retry repeats it. */
export class IdempotencyKeys {
  private readonly keysByRequest = new Map<string, string>();

  getKey(url: string, body: unknown): string {
    const requestId = serializeRequest(url, body);
    const key = this.keysByRequest.get(requestId) ?? generateUuid();
    this.keysByRequest.set(requestId, key);
    return key;
  }

  releaseKey(url: string, body: unknown): void {
    this.keysByRequest.delete(serializeRequest(url, body));
  }

  clear(): void {
    this.keysByRequest.clear();
  }
}

function serializeRequest(url: string, body: unknown): string {
  return JSON.stringify([url, body]);
}

/** A version 4 UUID. Keys must be unique but not secret, and Hermes has no `crypto`. */
function generateUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
