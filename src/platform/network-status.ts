/** Shaped for `useSyncExternalStore`. An unknown status counts as online. */
export interface NetworkStatus {
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
