import type { OpenSocket, SocketConnection } from '@/device';

import { computeBackoffMs } from './backoff';
import type { ClientMessage, ServerMessage } from './types';

export const PING_INTERVAL_MS = 20_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

interface ReconnectingSocketOptions {
  url: string;
  token: string;
  openSocket: OpenSocket;
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  onDrop(): void;
}

/** A socket that reopens with backoff when it closes or stops answering pings. */
export class ReconnectingSocket {
  private connection: SocketConnection | null = null;
  private isOpen = false;
  private failureCount = 0;
  /** The next reconnect, ping or response deadline; only one is ever pending. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ReconnectingSocketOptions) {
    this.open();
  }

  /** Drops `message` while the socket is not open. */
  send(message: ClientMessage) {
    if (this.isOpen) this.connection?.send(JSON.stringify(message));
  }

  close() {
    const { connection } = this;
    this.connection = null;
    this.isOpen = false;
    clearTimeout(this.timer);
    connection?.close();
  }

  private open() {
    const { url, token, openSocket } = this.options;
    // A closed connection can still deliver events, which must not affect its successor.
    const isCurrent = () => this.connection === connection;
    const connection = openSocket(url, token, {
      onOpen: () => isCurrent() && this.handleOpen(),
      onMessage: (data) => isCurrent() && this.handleMessage(data),
      onClose: () => isCurrent() && this.handleDrop(),
    });
    this.connection = connection;
    this.schedule(() => this.handleDrop(), RESPONSE_TIMEOUT_MS);
  }

  private handleOpen() {
    this.isOpen = true;
    this.schedule(() => this.sendPing(), PING_INTERVAL_MS);
    this.options.onOpen();
  }

  private handleMessage(data: string) {
    this.failureCount = 0;
    this.schedule(() => this.sendPing(), PING_INTERVAL_MS);
    this.options.onMessage(JSON.parse(data));
  }

  private handleDrop() {
    this.close();
    this.schedule(() => this.open(), computeBackoffMs(this.failureCount));
    this.failureCount += 1;
    this.options.onDrop();
  }

  private sendPing() {
    this.schedule(() => this.handleDrop(), RESPONSE_TIMEOUT_MS);
    this.send({ type: 'ping' });
  }

  private schedule(callback: () => void, delayMs: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
