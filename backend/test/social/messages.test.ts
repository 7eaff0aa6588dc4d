import { MAX_MESSAGE_LENGTH } from '@marram/core';
import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import { insertTeeSheet } from '@marram/dev/database/teeSheets';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import {
  createCircle,
  createCircleOfTwo,
  createUsers,
  expectSuccess,
  listMessages,
  openDirectConversation,
  postMessage,
} from './support';

const server = await startTestServer();

async function getSummary(user, conversation) {
  const { conversations } = await expectSuccess(user.api.get('/conversations'));
  return conversations.find(({ id }) => id === conversation.id);
}

function putReadMarker(user, conversation, sequence) {
  return expectSuccess(user.api.put(`/conversations/${conversation.id}/read-marker`, { sequence }));
}

describe('sending', () => {
  test('concurrent repeats of a message id store one message', async () => {
    const { owner, circle } = await createCircleOfTwo(server);
    const id = crypto.randomUUID();
    await Promise.all([1, 2, 3].map(() => expectSuccess(postMessage(owner, circle, 'Once', id))));
    expect(await listMessages(owner, circle)).toHaveLength(1);
  });

  test("another user's message id gets 409 and leaves no gap in the sequence", async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    const { id } = await expectSuccess(postMessage(owner, circle, 'First'));
    expect((await postMessage(member, circle, 'Duplicate', id)).status).toBe(409);
    expect((await postMessage(member, circle, 'Second')).body.sequence).toBe(2);
  });

  test.each([
    ['blank', ' \n ', 400],
    ['the longest', '🏌'.repeat(MAX_MESSAGE_LENGTH), 200],
    ['too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1), 400],
  ])('text that is %s', async (_description, text, expectedStatus) => {
    const { owner, circle } = await createCircleOfTwo(server);
    expect((await postMessage(owner, circle, text)).status).toBe(expectedStatus);
  });

  test('members of a shared circle can message each other without being friends', async () => {
    const [owner, sender, recipient] = await createUsers(server, 3);
    await createCircle(owner, [sender, recipient]);
    const conversation = await openDirectConversation(sender, recipient);
    await postMessage(sender, conversation, 'Hello');
    expect(await listMessages(recipient, conversation)).toMatchObject([{ text: 'Hello' }]);
  });

  test('only a member can be mentioned', async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    const stranger = await server.createUser();
    const { body } = await postMessage(owner, circle, `@${member.handle} @${stranger.handle}`);
    expect(body.mentions).toEqual([member.id]);
  });

  test('a first name that the sender shares mentions the other member', async () => {
    const sender = await server.createUser({ displayName: 'Sam Lee' });
    const recipient = await server.createUser({ displayName: 'Sam Ortiz' });
    const circle = await createCircle(sender, [recipient]);
    const { body } = await postMessage(sender, circle, '@Sam tee at 9?');
    expect(body.mentions).toEqual([recipient.id]);
  });
});

describe('a tee time', async () => {
  const { owner, circle } = await createCircleOfTwo(server);
  const course = await insertCourse(server.db, await insertClub(server.db));
  const date = '2027-05-15';
  const slots = [{ id: 'a-0740', time: '07:40', openSpots: 4 }];
  await insertTeeSheet(server.db, course.id, date, slots, { now: new Date('2027-05-13T15:00Z') });

  function postTeeTime(slotId) {
    const message = { id: crypto.randomUUID(), teeTime: { courseId: course.id, date, slotId } };
    return owner.api.post(`/conversations/${circle.id}/messages`, message);
  }

  test('is stored with its start time', async () => {
    expect((await postTeeTime('a-0740')).body.teeTime.startsAt).toBe('2027-05-15T14:40:00.000Z');
  });

  test('that is not on the sheet gets 409', async () => {
    expect((await postTeeTime('a-0750')).status).toBe(409);
  });
});

describe('paging', async () => {
  const { owner, circle } = await createCircleOfTwo(server);
  for (const text of 'abcde') await postMessage(owner, circle, text);

  test.each([
    [{}, 'abcde'],
    [{ limit: 2 }, 'de'],
    [{ limit: 2, before: 4 }, 'bc'],
    [{ limit: 2, before: 2 }, 'a'],
    [{ before: 1 }, ''],
    [{ limit: 2, before: 2 ** 31 - 1 }, 'de'],
  ])('%j returns "%s"', async (query, expectedTexts) => {
    const messages = await listMessages(owner, circle, query);
    expect(messages.map(({ text }) => text).join('')).toBe(expectedTexts);
  });
});

describe('the unread count', () => {
  test("counts other users' messages after the read marker", async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    for (const sender of [owner, owner, owner, member]) await postMessage(sender, circle, 'Hello');
    await putReadMarker(member, circle, 1);
    expect((await getSummary(member, circle)).unreadCount).toBe(2);
  });

  test('ignores a read marker that moves back', async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    await postMessage(owner, circle, 'Hello');
    await putReadMarker(member, circle, 1);
    await putReadMarker(member, circle, 0);
    expect((await getSummary(member, circle)).unreadCount).toBe(0);
  });

  test('counts a message sent after a read marker that was past the end', async () => {
    const { owner, member, circle } = await createCircleOfTwo(server);
    await putReadMarker(member, circle, 500);
    await postMessage(owner, circle, 'Hello');
    expect((await getSummary(member, circle)).unreadCount).toBe(1);
  });

  test('excludes messages from before the member joined', async () => {
    const [owner, invitee] = await createUsers(server, 2);
    const circle = await createCircle(owner, [], [invitee]);
    await postMessage(owner, circle, 'Early');
    await invitee.api.post(`/circles/${circle.id}/members`);
    expect((await getSummary(invitee, circle)).unreadCount).toBe(0);
  });
});

test("a conversation's summary omits the messages of a blocked user", async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  await member.api.put(`/blocks/${owner.id}`);
  await postMessage(owner, circle, 'Hello');
  expect(await getSummary(member, circle)).toMatchObject({ unreadCount: 0, lastMessage: null });
});

test('a repeated report of a message replaces the first', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  const { id } = await expectSuccess(postMessage(owner, circle, 'Buy my clubs'));
  await member.api.post(`/messages/${id}/reports`, { reason: 'offensive' });
  await member.api.post(`/messages/${id}/reports`, { reason: 'spam' });
  expect(
    await server.db.queryRows(sql`SELECT reason FROM message_reports WHERE message_id = ${id}`),
  ).toEqual([{ reason: 'spam' }]);
});
