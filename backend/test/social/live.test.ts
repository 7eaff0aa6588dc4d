import { once } from 'node:events';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import {
  createCircleOfTwo,
  createFriendship,
  createUsers,
  listMessages,
  openDirectConversation,
  postMessage,
  requestFriendship,
} from './support';

const server = await startTestServer();
const peerServer = await startTestServer({ peer: server });

/** Writes go to `server`, so each event here has crossed from one server to the other. */
async function subscribeOnPeer(user, conversation?) {
  const client = await openSocket(peerServer, user.token);
  await client.subscribe(`user:${user.id}`);
  if (conversation) await client.subscribe(`conversation:${conversation.id}`);
  return client;
}

function getMessages(client) {
  return client.events.filter(({ type }) => type === 'message').map(({ message }) => message);
}

/** Posts a message, and waits until `client` has received all that its delivery sent. */
async function postAndWaitForDelivery(sender, conversation, text, client) {
  const senderClient = await subscribeOnPeer(sender, conversation);
  await postMessage(sender, conversation, text);
  // Deliveries run in order, so the second one starts after the first has sent its mentions.
  await postMessage(sender, conversation, 'Follow-up');
  await expect.poll(() => getMessages(senderClient)).toHaveLength(2);
  client.sendFrame({ type: 'ping' });
  await client.waitForEvent({ type: 'pong' });
}

test('concurrent messages through two servers reach every member in the stored order', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  const ownerClient = await openSocket(server, owner.token);
  await ownerClient.subscribe(`conversation:${circle.id}`);
  const memberClient = await subscribeOnPeer(member, circle);
  const senders = [owner, { api: peerServer.createClient(member.token) }];

  await Promise.all(
    Array.from({ length: 40 }, (_, index) => postMessage(senders[index % 2], circle, `${index}`)),
  );

  const storedMessages = await listMessages(owner, circle);
  expect(storedMessages).toHaveLength(40);
  await expect.poll(() => getMessages(ownerClient)).toEqual(storedMessages);
  await expect.poll(() => getMessages(memberClient)).toEqual(storedMessages);
});

describe("a user's channel", () => {
  test('carries a mention with its target', async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    const client = await subscribeOnPeer(member);
    await postMessage(owner, circle, `@${member.handle} tee at 9?`);
    const { notification } = await client.waitForEvent({ type: 'mention' });
    expect(notification.targetRef).toBe(`/conversation/${circle.id}`);
  });

  test('carries no mention when mentions are muted', async () => {
    const memberColumns = { mutedNotificationTypes: ['mention'] };
    const { owner, member, circle } = await createCircleOfTwo(server, memberColumns);
    const client = await subscribeOnPeer(member);
    await postAndWaitForDelivery(owner, circle, `@${member.handle}`, client);
    expect(client.events.map(({ type }) => type)).not.toContain('mention');
  });

  test('carries no mention from a blocked user', async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    await member.api.put(`/blocks/${owner.id}`);
    const client = await subscribeOnPeer(member);
    await postAndWaitForDelivery(owner, circle, `@${member.handle}`, client);
    expect(client.events.map(({ type }) => type)).not.toContain('mention');
  });

  test("announces the deletion of a former member's account", async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    await postMessage(member, circle, 'Goodbye');
    await member.api.delete(`/circles/${circle.id}/members/${member.id}`);
    const client = await subscribeOnPeer(owner);
    await postAndWaitForDelivery(owner, circle, 'Anyone?', client);

    const startIndex = client.events.length;
    await member.api.delete('/me');
    expect(await client.waitForEvent({ type: 'relations_changed' }, startIndex)).toBeDefined();
  });

  test('announces a friend request', async () => {
    const [requester, addressee] = await createUsers(server, 2);
    const client = await subscribeOnPeer(addressee);
    await requestFriendship(requester, addressee);
    expect(await client.waitForEvent({ type: 'relations_changed' })).toBeDefined();
  });
});

describe('a subscription', () => {
  test('is revoked when its member is removed', async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    const client = await subscribeOnPeer(member, circle);
    await owner.api.delete(`/circles/${circle.id}/members/${member.id}`);
    await client.waitForEvent({ type: 'error', channel: `conversation:${circle.id}` });
    await postAndWaitForDelivery(owner, circle, `@${member.handle} secret`, client);
    expect(JSON.stringify(client.events)).not.toContain('secret');
  });

  test.each([
    ['an unfriend', (user, _peer, friendship) => user.api.delete(`/friendships/${friendship.id}`)],
    ['a block', (user, peer) => user.api.put(`/blocks/${peer.id}`)],
  ])('to a one-to-one conversation is revoked by %s', async (_description, endAccess) => {
    const [user, peer] = await createUsers(server, 2);
    const friendship = await createFriendship(user, peer);
    const client = await subscribeOnPeer(peer, await openDirectConversation(user, peer));
    await endAccess(user, peer, friendship);
    expect((await client.waitForEvent({ type: 'error' })).code).toBe('forbidden');
  });

  test('delivers nothing after a removal that the server missed while LISTEN was down', async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    const client = await subscribeOnPeer(member, circle);
    await Promise.all([
      once(peerServer.context.changes, 'disconnected'),
      server.db.execute(sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND (query LIKE 'LISTEN %' OR query = 'SELECT 1')`),
    ]);
    await owner.api.delete(`/circles/${circle.id}/members/${member.id}`);
    await client.waitForEvent({ type: 'resync' });

    await postAndWaitForDelivery(owner, circle, 'secret', client);
    expect(getMessages(client)).toEqual([]);
  });
});
