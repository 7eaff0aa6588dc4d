import { once } from 'node:events';
import { createServer } from 'node:http';
import { MAX_SUBSCRIPTIONS_PER_SOCKET } from '@marram/core';
import { afterAll, describe, expect, test } from 'vitest';
import { ForbiddenError } from '../../src/errors';
import { attachSocketServer } from '../../src/live/socketServer';
import { createLogger } from '../../src/logger';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** A second socket server with one feed, "test:", whose publisher and refusals a test controls. */
async function startFeedServer() {
  const feedServer = { url: '', publisher: null, errorsByChannel: new Map() };
  function createFeed(_context, publisher) {
    feedServer.publisher = publisher;
    return {
      prefix: 'test',
      async authorize(channel) {
        if (feedServer.errorsByChannel.has(channel)) throw feedServer.errorsByChannel.get(channel);
      },
    };
  }

  const httpServer = createServer().listen(0, '127.0.0.1');
  const context = { ...server.context, logger: createLogger('silent') };
  const socketServer = attachSocketServer(httpServer, [createFeed], context);
  await once(httpServer, 'listening');
  afterAll(() => {
    socketServer.close();
    httpServer.close();
  });
  feedServer.url = `http://127.0.0.1:${httpServer.address().port}`;
  return feedServer;
}

const feedServer = await startFeedServer();

async function connectUser(targetServer) {
  const user = await server.createUser();
  return { user, ...(await openSocket(targetServer, user.token)) };
}

/** Frames are answered in order, so the pong follows every earlier reply. */
function waitForPong(client) {
  client.sendFrame({ type: 'ping' });
  return client.waitForEvent({ type: 'pong' }, client.events.length);
}

describe('a malformed frame gets an error and leaves the socket usable', () => {
  const createSubscribeFrame = (channel) => JSON.stringify({ type: 'subscribe', channel });

  test.each([
    ['no content', '', 'invalid_input'],
    ['invalid JSON', '{"type":', 'invalid_input'],
    ['binary data', Buffer.from([0xff, 0x00, 0xfe]), 'invalid_input'],
    ['null', 'null', 'invalid_input'],
    ['an unknown type', '{"type":"publish"}', 'invalid_input'],
    ['2,000 nested arrays', '['.repeat(2000) + ']'.repeat(2000), 'invalid_input'],
    ['no channel', createSubscribeFrame(undefined), 'invalid_input'],
    ['a NUL in the channel', createSubscribeFrame('user:\0'), 'invalid_input'],
    ['an overlong channel', createSubscribeFrame(`user:${'a'.repeat(200)}`), 'invalid_input'],
    ['an unknown channel prefix', createSubscribeFrame('weather:today'), 'not_found'],
    ['a malformed conversation id', createSubscribeFrame('conversation:42'), 'not_found'],
  ])('%s', async (_description, frame, expectedCode) => {
    const client = await connectUser(server);
    client.socket.send(frame);
    await waitForPong(client);
    expect(client.events).toMatchObject([{ type: 'error', code: expectedCode }, { type: 'pong' }]);
  });
});

describe('the socket is closed', () => {
  test('with 1009 for a frame over 4,096 bytes', async () => {
    const client = await connectUser(server);
    client.socket.send('a'.repeat(4097));
    expect(await client.closeCode).toBe(1009);
  });

  test('with 1007 for a text frame that is not UTF-8', async () => {
    const client = await connectUser(server);
    client.socket.send(Buffer.from([0xff]), { binary: false });
    expect(await client.closeCode).toBe(1007);
  });

  test.each([
    ['data', (client) => client.sendFrame({ type: 'unsubscribe', channel: 'test:a' })],
    ['control', (client) => client.socket.pong()],
  ])('with 1008 for over 20,000 %s frames in a minute', async (_description, sendFrame) => {
    const client = await connectUser(server);
    for (let frameCount = 0; frameCount <= 20_000; frameCount += 1) sendFrame(client);
    expect(await client.closeCode).toBe(1008);
  });

  test('with 1011 when authorization fails unexpectedly', async () => {
    const client = await connectUser(feedServer);
    feedServer.errorsByChannel.set('test:failing', new Error('Connection terminated'));
    client.sendFrame({ type: 'subscribe', channel: 'test:failing' });
    expect(await client.closeCode).toBe(1011);
  });
});

test('a client that stops reading is dropped, and the other subscriber is not', async () => {
  const { publisher } = feedServer;
  const pausedClient = await connectUser(feedServer);
  const readingClient = await connectUser(feedServer);
  await pausedClient.subscribe('test:busy');
  await readingClient.subscribe('test:busy');
  pausedClient.socket.pause();

  // The kernel's socket buffers take several megabytes before the server's own starts to fill.
  const event = { type: 'data', text: 'a'.repeat(200_000) };
  for (let frameCount = 0; frameCount < 300; frameCount += 1) {
    if (publisher.getSubscribedUserIds('test:busy').length < 2) break;
    publisher.publish('test:busy', [event]);
    await once(readingClient.socket, 'message');
  }
  expect(publisher.getSubscribedUserIds('test:busy')).toEqual([readingClient.user.id]);
});

test("a user's 21st socket gets 429", async () => {
  const { token } = await server.createUser();
  await Promise.all(Array.from({ length: 20 }, () => openSocket(server, token)));
  await expect(openSocket(server, token)).rejects.toThrow('429');
});

test.each([
  ['a new channel', 'test:extra', 'error'],
  ['a channel that it holds', 'test:0', 'subscribed'],
])('at the channel limit, subscribing to %s', async (_description, channel, expectedType) => {
  const client = await connectUser(feedServer);
  for (let index = 0; index < MAX_SUBSCRIPTIONS_PER_SOCKET; index += 1) {
    client.sendFrame({ type: 'subscribe', channel: `test:${index}` });
  }
  await waitForPong(client);
  expect((await client.subscribe(channel)).type).toBe(expectedType);
});

describe('a subscription ends', () => {
  test('on an unsubscribe sent before the acknowledgement', async () => {
    const client = await connectUser(feedServer);
    client.sendFrame({ type: 'subscribe', channel: 'test:brief' });
    client.sendFrame({ type: 'unsubscribe', channel: 'test:brief' });
    await waitForPong(client);
    expect(feedServer.publisher.hasSubscribers('test:brief')).toBe(false);
  });

  test('when a repeated subscribe is refused', async () => {
    const client = await connectUser(feedServer);
    await client.subscribe('test:private');
    feedServer.errorsByChannel.set('test:private', new ForbiddenError('No access'));
    await client.subscribe('test:private');
    expect(feedServer.publisher.hasSubscribers('test:private')).toBe(false);
  });

  test('when its socket closes', async () => {
    const client = await connectUser(feedServer);
    await client.subscribe('test:closing');
    client.socket.terminate();
    await expect.poll(() => feedServer.publisher.hasSubscribers('test:closing')).toBe(false);
  });
});

test('publish skips a subscriber who is not among the recipients', async () => {
  const client = await connectUser(feedServer);
  await client.subscribe('test:shared');
  feedServer.publisher.publish('test:shared', [{ type: 'excluded' }], []);
  feedServer.publisher.publish('test:shared', [{ type: 'included' }], [client.user.id]);
  await waitForPong(client);
  expect(client.events.map(({ type }) => type)).toEqual(['subscribed', 'included', 'pong']);
});
