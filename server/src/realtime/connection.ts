import type { WebSocket } from 'ws';
import type { Clock } from '../adapters/clock.js';
import type { ApiError } from '../http/api-error.js';
import { addDuration } from '../utils/time.js';
import { serverEventSchema, type ServerEvent } from './events.schemas.js';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_BUFFERED_BYTES = 256 * 1024;

/** The server closes a socket with this number plus the HTTP status of the cause: 4401, 4429. */
const CLOSE_CODE_OFFSET = 4000;

/** The event passes through its schema, which drops undeclared fields. */
export function serializeEvent(event: ServerEvent): string {
  return JSON.stringify(serverEventSchema.parse(event));
}

/** One client's socket and its authentication state. */
export class Connection {
  /** Null until the `auth` frame is accepted. */
  identity: { memberId: string; sessionId: string } | null = null;
  /** The deadline for the `auth` frame, and then the expiry of its access token. */
  expiresAt: Date;
  private isAwaitingPong = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly clock: Clock,
  ) {
    this.expiresAt = addDuration(clock.now(), AUTHENTICATION_TIMEOUT_MS);
    socket.on('pong', () => (this.isAwaitingPong = false));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Drops a client that has stopped reading. It catches up over HTTP when it reconnects. */
  sendFrame(frame: string): void {
    this.closeIfExpired();
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    if (this.isOpen) this.socket.send(frame);
  }

  sendEvent(event: ServerEvent): void {
    this.sendFrame(serializeEvent(event));
  }

  close({ status, code }: Pick<ApiError, 'status' | 'code'>): void {
    this.socket.close(CLOSE_CODE_OFFSET + status, code);
  }

  closeAsUnauthorized(): void {
    this.close({ status: 401, code: 'unauthorized' });
  }

  closeIfExpired(): void {
    if (this.expiresAt <= this.clock.now()) this.closeAsUnauthorized();
  }

  /** Drops a client that did not answer the previous ping, and pings any other. */
  checkHeartbeat(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.closeIfExpired();
    if (this.isOpen) this.socket.ping();
  }

  terminate(): void {
    this.socket.terminate();
  }
}
