import type { ControlEvent } from '@marram/core';
import type { WebSocket } from 'ws';
import type { Session } from '../db/sessions';

const MAX_BUFFERED_BYTES = 1_000_000;

export class Connection {
  readonly channels = new Set<string>();
  private isAwaitingPong = false;

  constructor(
    readonly socket: WebSocket,
    readonly session: Session,
    readonly token: string,
  ) {
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
    // ws closes the socket after a protocol error. The listener prevents an uncaught exception.
    socket.on('error', () => undefined);
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Drops a client that has stopped reading, instead of buffering for it without limit. */
  sendFrame(frame: Buffer | string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(frame, { binary: false });
  }

  sendEvent(event: ControlEvent): void {
    this.sendFrame(JSON.stringify([event]));
  }

  /** Drops the client if it did not answer the previous ping. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.socket.ping();
  }
}
