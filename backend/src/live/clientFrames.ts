import { type ClientFrame, clientFrameSchema, MAX_SUBSCRIPTIONS_PER_SOCKET } from '@marram/core';
import type { Logger } from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError, InvalidInputError, NotFoundError } from '../errors';
import { parseInput } from '../middleware/validation';
import type { ChannelRegistry } from './channelRegistry';
import type { Connection } from './connection';
import type { LiveFeed } from './feed';

// Changing the day of a 100 km tee-time search resubscribes to several hundred channels.
const MAX_FRAMES_PER_MINUTE = 20_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

function parseFrame(text: string): ClientFrame {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new InvalidInputError('The frame is not valid JSON.');
  }
  return parseInput(clientFrameSchema, json, 'frame');
}

export function createFrameReader(feeds: LiveFeed[], registry: ChannelRegistry, logger: Logger) {
  const frameLimiter = new RateLimiterMemory({ points: MAX_FRAMES_PER_MINUTE, duration: 60 });

  async function subscribe(connection: Connection, channel: string): Promise<void> {
    const feed = feeds.find(({ prefix }) => channel.startsWith(`${prefix}:`));
    if (!feed) throw new NotFoundError('There is no such channel.');
    const isNewChannel = !connection.channels.has(channel);
    if (isNewChannel && connection.channels.size >= MAX_SUBSCRIPTIONS_PER_SOCKET) {
      throw new InvalidInputError(
        `A socket holds at most ${MAX_SUBSCRIPTIONS_PER_SOCKET} channels.`,
      );
    }
    await feed.authorize(channel, connection.session.userId);
    if (!connection.isOpen) return;
    registry.addSubscription(channel, connection);
    connection.sendEvent({ type: 'subscribed', channel });
  }

  async function handleFrame(connection: Connection, text: string): Promise<void> {
    if (!connection.isOpen) return;
    let channel: string | undefined;
    try {
      const frame = parseFrame(text);
      if (frame.type === 'ping') return connection.sendEvent({ type: 'pong' });
      channel = frame.channel;
      if (frame.type === 'subscribe') await subscribe(connection, channel);
      else registry.removeSubscription(channel, connection);
    } catch (error) {
      if (error instanceof ApiError) {
        // A client subscribes again after "resync". A refusal then ends the earlier subscription.
        if (channel !== undefined) registry.removeSubscription(channel, connection);
        connection.sendEvent({ type: 'error', channel, code: error.code, message: error.message });
      } else {
        // Closing makes the client reconnect with backoff and subscribe again.
        logger.error({ err: error }, 'Unhandled error in a socket frame handler');
        connection.socket.close(INTERNAL_ERROR_CLOSE_CODE);
      }
    }
  }

  function countFrame({ session, socket }: Connection): void {
    frameLimiter
      .consume(session.userId)
      .catch(() => socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many frames'));
  }

  return function readFrames(connection: Connection): void {
    // Frames run in sequence, so an unsubscribe cannot overtake the subscribe before it.
    let previousFrame = Promise.resolve();
    connection.socket.on('ping', () => countFrame(connection));
    connection.socket.on('pong', () => countFrame(connection));
    connection.socket.on('message', (data: Buffer) => {
      countFrame(connection);
      previousFrame = previousFrame.then(() => handleFrame(connection, data.toString()));
    });
  };
}
