import sql from 'sql-template-tag';
import { describe, expect, test, vi } from 'vitest';
import { lockConversation } from '../../src/db/conversations';
import { startTestServer } from '../support/testServer';
import {
  createCircle,
  createFriendship,
  createUsers,
  listMessages,
  listNotifications,
  openDirectConversation,
  postMessage,
} from './support';

const server = await startTestServer();

function waitForBlockedQueries(queryCount) {
  const blockedQueries = sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await server.db.execute(blockedQueries)) === queryCount, 10_000);
}

test('a deletion that deadlocks with a message to that user fails neither request with a 500', async () => {
  const [sender, deletedUser] = await createUsers(server, 2);
  await createFriendship(sender, deletedUser);
  const conversation = await openDirectConversation(sender, deletedUser);

  // The message gets the conversation's lock first, while the deletion already holds the user's.
  const pendingResponses = await server.db.runTransaction(async (transaction) => {
    await lockConversation(transaction, conversation.id);
    const sending = postMessage(sender, conversation, 'Hello');
    await waitForBlockedQueries(1);
    const deleting = deletedUser.api.delete('/me');
    await waitForBlockedQueries(2);
    return [sending, deleting];
  });

  const statuses = (await Promise.all(pendingResponses)).map(({ status }) => status);
  expect(statuses).toEqual([expect.toBeOneOf([200, 403]), 204]);
});

describe('after an account is deleted', async () => {
  const [deletedUser, earlierMember, laterMember] = await createUsers(server, 3);
  const circle = await createCircle(deletedUser, [earlierMember, laterMember]);
  const directConversation = await openDirectConversation(deletedUser, earlierMember);
  await postMessage(deletedUser, circle, `@${laterMember.handle} tee at 9?`);
  await postMessage(earlierMember, circle, `@${deletedUser.handle} yes`);
  await postMessage(deletedUser, directConversation, 'Private');
  await server.db.execute(sql`DELETE FROM users WHERE id = ${deletedUser.id}`);

  test('its message has no sender, text or mentions', async () => {
    const [message] = await listMessages(laterMember, circle);
    expect(message).toMatchObject({ senderId: null, sender: null, text: '', mentions: [] });
  });

  test("its conversation's pages report the erasure", async () => {
    const { body } = await laterMember.api.get(`/conversations/${circle.id}/messages`);
    expect(body.erasureCount).toBe(1);
  });

  test("another user's message no longer mentions it", async () => {
    const [, reply] = await listMessages(laterMember, circle);
    expect(reply).toMatchObject({ senderId: earlierMember.id, mentions: [] });
  });

  test('a notification has neither its name nor its text', async () => {
    expect(await listNotifications(laterMember)).toContainEqual(
      expect.objectContaining({ type: 'mention', actor: null, excerpt: '' }),
    );
  });

  test('its circle belongs to the longest-standing member', async () => {
    const { body } = await laterMember.api.get(`/circles/${circle.id}`);
    expect(body.ownerId).toBe(earlierMember.id);
  });

  test('a one-to-one conversation with it is read-only', async () => {
    expect(await listMessages(earlierMember, directConversation)).toHaveLength(1);
    expect((await postMessage(earlierMember, directConversation, 'Hello?')).status).toBe(403);
  });
});
