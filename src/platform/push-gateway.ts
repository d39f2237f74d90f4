/** What a tap opens. Every value is a string, because the system stores it. */
export type NotificationTarget = { kind: string; targetId?: string };

export interface SystemNotification {
  /** A notification replaces any other with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export type LiveMessage =
  { type: 'ready' | 'heartbeat' } | { type: 'changed'; topic: string };

export interface LiveListener {
  onMessage(message: LiveMessage): void;
  /** Also called when the connection fails to open. */
  onClose(code?: number): void;
}

/** The transport from the server, and the system's notification center. */
export interface PushGateway {
  /** Opens the live connection. After the returned function runs, `listener` gets no calls. */
  connect(deviceToken: string, listener: LiveListener): () => void;
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt once the system has blocked it. */
  requestPermission(): Promise<boolean>;
  displayNotification(notification: SystemNotification): Promise<void>;
  scheduleNotification(
    notification: SystemNotification,
    epochMs: number,
  ): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** Removes the displayed and the scheduled notifications. */
  cancelAllNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
