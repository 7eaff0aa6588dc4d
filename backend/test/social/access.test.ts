import { describe, expect, test } from 'vitest';
import { circleRoutes } from '../../src/routes/circles';
import { conversationRoutes } from '../../src/routes/conversations';
import { friendshipRoutes } from '../../src/routes/friendships';
import { notificationRoutes } from '../../src/routes/notifications';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import {
  createCircle,
  createFriendship,
  createUsers,
  expectSuccess,
  listFriendships,
  listNotifications,
  openDirectConversation,
  postMessage,
  requestFriendship,
} from './support';

const PRIVATE_TEXT = 'For members only';

const server = await startTestServer();

/** A circle, and a one-to-one conversation between `member` and `peer`, each with a message. */
async function createConversations({ owner, member, peer, otherMembers = [] }) {
  const circle = await createCircle(owner, [member, ...otherMembers]);
  const direct = await openDirectConversation(member, peer);
  await postMessage(member, direct, PRIVATE_TEXT);
  return { circle, direct, message: await expectSuccess(postMessage(owner, circle, PRIVATE_TEXT)) };
}

// Each scenario leaves `outsider` without access to `member`, the circle and the conversation.
const SCENARIOS = {
  'a stranger': ({ owner, member }) => createConversations({ owner, member, peer: owner }),

  async 'a pending friend'({ owner, member, outsider }) {
    const { id } = await createFriendship(member, outsider);
    const conversations = await createConversations({ owner, member, peer: outsider });
    await member.api.delete(`/friendships/${id}`);
    await expectSuccess(requestFriendship(outsider, member));
    return conversations;
  },

  async 'a blocked golfer'({ owner, member, outsider }) {
    await createFriendship(member, outsider);
    const conversations = await createConversations({ owner, member, peer: outsider });
    await createCircle(await server.createUser(), [member, outsider]);
    await expectSuccess(member.api.put(`/blocks/${outsider.id}`));
    return conversations;
  },

  async 'a removed member'({ owner, member, outsider }) {
    const otherMembers = [outsider];
    const conversations = await createConversations({
      owner,
      member,
      peer: outsider,
      otherMembers,
    });
    await owner.api.delete(`/circles/${conversations.circle.id}/members/${outsider.id}`);
    return conversations;
  },
};

const FRIEND_REQUEST_STATUSES = {
  'a stranger': 200,
  'a pending friend': 409,
  'a blocked golfer': 404,
  'a removed member': 200,
};

/** Rows of [route, expected status, path parameters, body]. */
async function createCases(role, { owner, member, circle, direct, message }) {
  const newId = crypto.randomUUID();
  const friendship = (await listFriendships(owner)).find(({ peer }) => peer.id === member.id);
  const [notification] = await listNotifications(member);
  return [
    ['get /golfers', 200],
    ['get /friendships', 200],
    ['post /friendships', FRIEND_REQUEST_STATUSES[role], [], { id: newId, addresseeId: member.id }],
    ['patch /friendships/:id', 404, [friendship.id], { status: 'cancelled' }],
    ['delete /friendships/:id', 404, [friendship.id]],
    ['get /blocks', 200],
    ['put /blocks/:id', 204, [owner.id]],
    ['delete /blocks/:id', 204, [owner.id]],
    ['delete /blocks/:id', 204, [member.id]],
    ['post /circles', 404, [], { id: circle.id, name: 'Takeover', inviteeIds: [] }],
    ['post /circles', 404, [], { id: direct.id, name: 'Takeover', inviteeIds: [] }],
    ['post /circles', 403, [], { id: newId, name: 'New', inviteeIds: [member.id] }],
    ['get /circles/:id', 404, [circle.id]],
    ['patch /circles/:id', 404, [circle.id], { name: 'Renamed' }],
    ['get /circle-invitations', 200],
    ['post /circles/:id/invitations', 404, [circle.id], { inviteeIds: [] }],
    ['delete /circles/:id/invitations/:userId', 404, [circle.id, member.id]],
    ['post /circles/:id/members', 404, [circle.id]],
    ['delete /circles/:id/members/:userId', 404, [circle.id, member.id]],
    ['get /conversations', 200],
    ['post /conversations', 403, [], { peerId: member.id }],
    ...[circle, direct].flatMap(({ id }) => [
      ['get /conversations/:id', 404, [id]],
      ['get /conversations/:id/messages', 404, [id]],
      ['post /conversations/:id/messages', 404, [id], { id: newId, text: 'Hello' }],
      ['put /conversations/:id/read-marker', 404, [id], { sequence: 1 }],
    ]),
    ['post /messages/:id/reports', 404, [message.id], { reason: 'spam' }],
    ['get /notifications', 200],
    ['post /notifications/read', 204],
    ['post /notifications/:id/read', 404, [notification.id]],
  ].map(([route, expectedStatus, parameters = [], body]) => ({
    route,
    expectedStatus,
    parameters,
    body,
  }));
}

describe.each(Object.keys(SCENARIOS))('%s', async (role) => {
  const [owner, member, outsider] = await createUsers(server, 3);
  const conversations = await SCENARIOS[role]({ owner, member, outsider });
  const cases = await createCases(role, { owner, member, ...conversations });

  test('is tried on every social route', () => {
    const routeNames = [friendshipRoutes, circleRoutes, conversationRoutes, notificationRoutes]
      .flat()
      .map(({ method, path }) => `${method} ${path}`);
    expect(new Set(cases.map(({ route }) => route))).toEqual(new Set(routeNames));
  });

  test.each(cases)(
    'gets $expectedStatus and no message text from $route',
    async ({ route, expectedStatus, parameters: [id, userId], body }) => {
      const [method, pattern] = route.split(' ');
      const path = pattern.replace(':id', id).replace(':userId', userId);
      const response = await outsider.api.sendRequest(method, path, { body, query: { q: 'test' } });
      expect(response.status).toBe(expectedStatus);
      expect(JSON.stringify(response.body)).not.toContain(PRIVATE_TEXT);
    },
  );

  test.each([
    ['the circle', `conversation:${conversations.circle.id}`],
    ['the one-to-one conversation', `conversation:${conversations.direct.id}`],
    ["the member's own channel", `user:${member.id}`],
  ])('cannot subscribe to %s', async (_description, channel) => {
    const client = await openSocket(server, outsider.token);
    expect((await client.subscribe(channel)).type).toBe('error');
  });
});
