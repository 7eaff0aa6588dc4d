import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { SESSION_ENDED_CLOSE_CODE } from '@marram/core';
import { WebSocketServer } from 'ws';
import type { AppContext } from '../context';
import { sessionEndedTopic } from '../db/sessions';
import { ChannelRegistry } from './channelRegistry';
import { createFrameReader } from './clientFrames';
import { Connection } from './connection';
import type { LiveFeedFactory } from './feed';

const MAX_FRAME_BYTES = 4096;
const MAX_SOCKETS_PER_USER = 20;
const HEARTBEAT_INTERVAL_MS = 30_000;

function rejectUpgrade(stream: Duplex, status: number): void {
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  stream.end(head, () => stream.destroy());
}

/** Serves /ws?token= on `httpServer`. */
export function attachSocketServer(
  httpServer: Server,
  feedFactories: LiveFeedFactory[],
  context: AppContext,
): { close(): void } {
  const { sessions, changes, logger } = context;
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const registry = new ChannelRegistry();
  const feeds = feedFactories.map((createFeed) => createFeed(context, registry));
  const readFrames = createFrameReader(feeds, registry, logger);

  /** Covers a session that ended when no notification could reach this connection. */
  async function revalidateSession(connection: Connection): Promise<void> {
    try {
      const session = await sessions.findSession(connection.token);
      if (!session) connection.socket.close(SESSION_ENDED_CLOSE_CODE);
    } catch {
      connection.socket.terminate();
    }
  }

  function addConnection(connection: Connection): void {
    registry.addConnection(connection);
    connection.socket.on('close', () => registry.removeConnection(connection));
    readFrames(connection);
    void revalidateSession(connection);
  }

  async function handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
    const url = URL.parse(request.url ?? '', 'http://localhost');
    if (url?.pathname !== '/ws') return rejectUpgrade(stream, 404);

    const token = url.searchParams.get('token') ?? '';
    const session = await sessions.findSession(token);
    if (!session) return rejectUpgrade(stream, 401);
    const socketCount = registry.getUserConnections(session.userId).length;
    if (socketCount >= MAX_SOCKETS_PER_USER) return rejectUpgrade(stream, 429);

    socketServer.handleUpgrade(request, stream, head, (socket) => {
      addConnection(new Connection(socket, session, token));
    });
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    handleUpgrade(request, stream, head).catch((error: unknown) => {
      logger.error({ err: error }, 'Unhandled error in a socket upgrade');
      rejectUpgrade(stream, 503);
    });
  });

  changes.subscribe(sessionEndedTopic, ({ sessionId }) => {
    for (const { session, socket } of registry.getConnections()) {
      if (session.sessionId === sessionId) socket.close(SESSION_ENDED_CLOSE_CODE);
    }
  });

  changes.on('connected', () => {
    for (const connection of registry.getConnections()) {
      void revalidateSession(connection).then(() => connection.sendEvent({ type: 'resync' }));
    }
  });

  const heartbeatTimer = setInterval(() => {
    registry.getConnections().forEach((connection) => connection.sendHeartbeat());
  }, HEARTBEAT_INTERVAL_MS);

  return {
    close() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      registry.getConnections().forEach((connection) => connection.socket.terminate());
    },
  };
}
