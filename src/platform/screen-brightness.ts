/** Both methods are idempotent and take effect in the order of the calls. */
export interface ScreenBrightness {
  maximize(): Promise<void>;
  /** Restores the level that was in effect before `maximize`. */
  restore(): Promise<void>;
}
