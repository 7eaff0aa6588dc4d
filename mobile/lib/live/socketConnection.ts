import {
  type ClientFrame,
  type ServerEvent,
  serverFrameSchema,
  SESSION_ENDED_CLOSE_CODE,
} from '@marram/core';

const CONNECT_TIMEOUT_MS = 15_000;
const IDLE_BEFORE_PING_MS = 15_000;
const PONG_TIMEOUT_MS = 5000;
const MIN_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;

/**
 * stopped -> connecting   start()
 * connecting -> open      the handshake succeeds
 * connecting, open -> backoff   the socket closes, times out or goes silent
 * backoff -> connecting   the delay elapses
 * any -> stopped          stop(), or the server ends the session
 */
export type ConnectionState = 'stopped' | 'connecting' | 'open' | 'backoff';

export interface ConnectionListener {
  onStateChange(state: ConnectionState): void;
  onFrame(events: ServerEvent[]): void;
  onSessionEnd(): void;
}

function parseFrame(text: string): ServerEvent[] | null {
  try {
    return serverFrameSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export class SocketConnection {
  state: ConnectionState = 'stopped';
  private url = '';
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly listener: ConnectionListener) {}

  start(url: string): void {
    this.url = url;
    this.failureCount = 0;
    this.connect();
  }

  stop(): void {
    this.closeSocket();
    this.setState('stopped');
  }

  /** Ignored unless the connection is open. */
  sendFrame(frame: ClientFrame): void {
    // `state` stays "open" while a close handshake is under way.
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  private connect(): void {
    this.closeSocket();
    const socket = new WebSocket(this.url);
    this.socket = socket;
    socket.onopen = () => {
      this.schedulePing();
      this.setState('open');
    };
    socket.onmessage = ({ data }) => {
      const events = parseFrame(String(data));
      // An unreadable frame can hide a change. Reconnecting makes every subscriber reload.
      if (!events) return this.scheduleReconnect();
      this.failureCount = 0;
      this.schedulePing();
      this.listener.onFrame(events);
    };
    socket.onclose = ({ code }) => {
      if (code !== SESSION_ENDED_CLOSE_CODE) return this.scheduleReconnect();
      this.stop();
      this.listener.onSessionEnd();
    };
    this.setTimer(CONNECT_TIMEOUT_MS, () => this.scheduleReconnect());
    this.setState('connecting');
  }

  private schedulePing(): void {
    this.setTimer(IDLE_BEFORE_PING_MS, () => {
      this.sendFrame({ type: 'ping' });
      this.setTimer(PONG_TIMEOUT_MS, () => this.scheduleReconnect());
    });
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    const backoffMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    // Jitter spreads out the clients of a server that restarted.
    this.setTimer(backoffMs * (0.5 + Math.random() / 2), () => this.connect());
    this.setState('backoff');
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setState(state: ConnectionState): void {
    this.state = state;
    this.listener.onStateChange(state);
  }
}
