import type { LiveMessage, PushGateway } from '../../platform';

const CLOSE_UNAUTHENTICATED = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
// The server sends a heartbeat every 30 s.
const SILENCE_TIMEOUT_MS = 75_000;

interface LiveConnectionOptions {
  push: PushGateway;
  getDeviceToken(signal: AbortSignal): Promise<string>;
  /** The connection opened; events before this moment were not received. */
  onReady(isReconnection: boolean): void;
  onChange(topic: string): void;
  onTokenRefused(): void;
}

/** Keeps one connection open between `start` and `stop`, and reconnects with backoff. */
export class LiveConnection {
  private readonly controller = new AbortController();
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private closeSocket?: () => void;

  constructor(private readonly options: LiveConnectionOptions) {}

  start(): void {
    const { signal } = this.controller;
    this.options.getDeviceToken(signal).then(
      token => signal.aborted || this.openSocket(token),
      () => signal.aborted || this.scheduleRetry(),
    );
  }

  stop(): void {
    this.controller.abort();
    this.disconnect();
  }

  private openSocket(token: string): void {
    this.restartSilenceTimer();
    this.closeSocket = this.options.push.connect(token, {
      onMessage: message => this.handleMessage(message),
      onClose: code => {
        if (code === CLOSE_UNAUTHENTICATED) {
          this.options.onTokenRefused();
        }
        this.scheduleRetry();
      },
    });
  }

  private handleMessage(message: LiveMessage): void {
    this.restartSilenceTimer();
    if (message.type === 'changed') {
      this.options.onChange(message.topic);
    } else if (message.type === 'ready') {
      this.options.onReady(this.failureCount > 0);
      this.failureCount = 0;
    }
  }

  /** A mobile network can drop a connection without closing it. */
  private restartSilenceTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleRetry(), SILENCE_TIMEOUT_MS);
  }

  private scheduleRetry(): void {
    this.disconnect();
    const maxDelayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads out the phones that lost the server at the same moment.
    const delayMs = (maxDelayMs * (1 + Math.random())) / 2;
    this.timer = setTimeout(() => this.start(), delayMs);
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }
}
