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
const MAX_SOCKETS_PER_SESSION = 20;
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
  const connectionsBySession = new Map<string, Set<Connection>>();

  function getConnections(): Connection[] {
    return [...connectionsBySession.values()].flatMap((connections) => [...connections]);
  }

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
    const { sessionId } = connection.session;
    const sessionConnections = connectionsBySession.get(sessionId) ?? new Set();
    connectionsBySession.set(sessionId, sessionConnections.add(connection));
    connection.socket.on('close', () => {
      connection.channels.forEach((channel) => registry.removeSubscription(channel, connection));
      sessionConnections.delete(connection);
      if (sessionConnections.size === 0) connectionsBySession.delete(sessionId);
    });
    readFrames(connection);
    void revalidateSession(connection);
  }

  async function handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
    const url = URL.parse(request.url ?? '', 'http://localhost');
    if (url?.pathname !== '/ws') return rejectUpgrade(stream, 404);

    const token = url.searchParams.get('token') ?? '';
    const session = await sessions.findSession(token);
    if (!session) return rejectUpgrade(stream, 401);
    const socketCount = connectionsBySession.get(session.sessionId)?.size ?? 0;
    if (socketCount >= MAX_SOCKETS_PER_SESSION) return rejectUpgrade(stream, 429);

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
    for (const connection of connectionsBySession.get(sessionId) ?? []) {
      connection.socket.close(SESSION_ENDED_CLOSE_CODE);
    }
  });

  changes.on('connected', () => {
    for (const connection of getConnections()) {
      void revalidateSession(connection).then(() => connection.sendEvent({ type: 'resync' }));
    }
  });

  const heartbeatTimer = setInterval(() => {
    getConnections().forEach((connection) => connection.sendHeartbeat());
  }, HEARTBEAT_INTERVAL_MS);

  return {
    close() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      getConnections().forEach((connection) => connection.socket.terminate());
    },
  };
}
