import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import {
  createCircle,
  createCircleOfTwo,
  createFriendship,
  createUsers,
  listNotifications,
  openDirectConversation,
  postMessage,
  requestFriendship,
} from './support';

const server = await startTestServer();

async function getUnreadCount(user) {
  return (await user.api.get('/notifications')).body.unreadCount;
}

test('a busy conversation makes one notification, with the count and the latest text', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  for (const text of 'abcdef') await postMessage(owner, circle, text);
  expect(await listNotifications(member)).toMatchObject([
    { type: 'message', eventCount: 6, excerpt: 'f', targetRef: `/conversation/${circle.id}` },
  ]);
});

test('the count restarts after the notification is read', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  await postMessage(owner, circle, 'First');
  await member.api.post('/notifications/read');
  await postMessage(owner, circle, 'Second');
  expect(await listNotifications(member)).toMatchObject([{ eventCount: 1, read: false }]);
});

test('a mention makes no message notification as well', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  await postMessage(owner, circle, `@${member.handle} tee at 9?`);
  expect(await listNotifications(member)).toMatchObject([{ type: 'mention' }]);
});

test.each([
  [1, 1],
  [2, 0],
])('reading %i of two messages leaves %i unread notifications', async (sequence, expectedCount) => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  for (const text of 'ab') await postMessage(owner, circle, text);
  await member.api.put(`/conversations/${circle.id}/read-marker`, { sequence });
  expect(await getUnreadCount(member)).toBe(expectedCount);
});

test('marking one notification read leaves the others unread', async () => {
  const [user, ...requesters] = await createUsers(server, 3);
  for (const requester of requesters) await requestFriendship(requester, user);
  const [notification] = await listNotifications(user);
  await user.api.post(`/notifications/${notification.id}/read`);
  expect(await getUnreadCount(user)).toBe(1);
});

test("an accepted request leads to the new friend's conversation", async () => {
  const [requester, addressee] = await createUsers(server, 2);
  await createFriendship(requester, addressee);
  const { id } = await openDirectConversation(requester, addressee);
  expect(await listNotifications(requester)).toMatchObject([
    { cause: 'friend_accepted', targetRef: `/conversation/${id}` },
  ]);
});

test('a removed member keeps only the removal, without a later circle name', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  await postMessage(owner, circle, 'Members only');
  await owner.api.delete(`/circles/${circle.id}/members/${member.id}`);
  await owner.api.patch(`/circles/${circle.id}`, { name: 'Later Name' });
  expect(await listNotifications(member)).toMatchObject([
    { cause: 'circle_removed', circleName: 'Saturday Four' },
  ]);
});

test('members are notified of a join, a rename and a departure', async () => {
  const [owner, member, leavingMember] = await createUsers(server, 3);
  const circle = await createCircle(owner, [member, leavingMember]);
  await owner.api.patch(`/circles/${circle.id}`, { name: 'Dawn Patrol' });
  await leavingMember.api.delete(`/circles/${circle.id}/members/${leavingMember.id}`);
  const causes = (await listNotifications(member)).map(({ cause }) => cause);
  expect(causes).toEqual(['circle_left', 'circle_renamed', 'circle_joined']);
});

describe('muting', () => {
  const TYPES = ['circle_activity', 'friend_request', 'mention', 'message'];

  test.each(TYPES)('%s suppresses that type only', async (mutedType) => {
    const memberColumns = { mutedNotificationTypes: [mutedType] };
    const { owner, member, circle } = await createCircleOfTwo(server, memberColumns);
    await owner.api.patch(`/circles/${circle.id}`, { name: 'Dawn Patrol' });
    await requestFriendship(await server.createUser(), member);
    await postMessage(owner, circle, `@${member.handle}`);
    await postMessage(owner, circle, 'Hello');

    const receivedTypes = (await listNotifications(member)).map(({ type }) => type);
    expect(receivedTypes.sort()).toEqual(TYPES.filter((type) => type !== mutedType));
  });

  test('mentions makes a mention count as a message', async () => {
    const memberColumns = { mutedNotificationTypes: ['mention'] };
    const { owner, member, circle } = await createCircleOfTwo(server, memberColumns);
    await postMessage(owner, circle, `@${member.handle}`);
    expect(await listNotifications(member)).toMatchObject([{ type: 'message' }]);
  });
});
