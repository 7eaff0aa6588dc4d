import { expect } from 'vitest';

/** Resolves to the response's body, and fails the test on an error status. */
export async function expectSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export function createUsers(server, userCount) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

export function requestFriendship(requester, addressee, id = crypto.randomUUID()) {
  return requester.api.post('/friendships', { id, addresseeId: addressee.id });
}

export async function createFriendship(requester, addressee) {
  const { id } = await expectSuccess(requestFriendship(requester, addressee));
  return expectSuccess(addressee.api.patch(`/friendships/${id}`, { status: 'accepted' }));
}

export function openDirectConversation(user, peer) {
  return expectSuccess(user.api.post('/conversations', { peerId: peer.id }));
}

/** Each of `members` and `invitees` becomes the owner's friend. Members join in order. */
export async function createCircle(owner, members = [], invitees = []) {
  const friends = [...members, ...invitees];
  for (const friend of friends) await createFriendship(owner, friend);
  const circle = await expectSuccess(
    owner.api.post('/circles', {
      id: crypto.randomUUID(),
      name: 'Saturday Four',
      inviteeIds: friends.map(({ id }) => id),
    }),
  );
  for (const member of members) {
    await expectSuccess(member.api.post(`/circles/${circle.id}/members`));
  }
  return circle;
}

/** A circle of two new users. */
export async function createCircleOfTwo(server, memberColumns = {}) {
  const owner = await server.createUser();
  const member = await server.createUser(memberColumns);
  return { owner, member, circle: await createCircle(owner, [member]) };
}

export function postMessage(sender, conversation, text, id = crypto.randomUUID()) {
  return sender.api.post(`/conversations/${conversation.id}/messages`, { id, text });
}

export async function listMessages(user, conversation, query?) {
  const path = `/conversations/${conversation.id}/messages`;
  return (await expectSuccess(user.api.get(path, query))).messages;
}

export async function listFriendships(user) {
  return (await expectSuccess(user.api.get('/friendships'))).friendships;
}

export async function listNotifications(user) {
  return (await expectSuccess(user.api.get('/notifications'))).notifications;
}
