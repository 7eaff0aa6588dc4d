import { MAX_CIRCLE_SIZE } from '@marram/core';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createCircle, createCircleOfTwo, createUsers, expectSuccess } from './support';

const server = await startTestServer();

function getCircle(user, circle) {
  return expectSuccess(user.api.get(`/circles/${circle.id}`));
}

function leaveCircle(user, circle) {
  return expectSuccess(user.api.delete(`/circles/${circle.id}/members/${user.id}`));
}

test('an invitee sees the invitation with its circle and inviter', async () => {
  const [owner, invitee] = await createUsers(server, 2);
  await createCircle(owner, [], [invitee]);
  expect((await invitee.api.get('/circle-invitations')).body.invitations).toMatchObject([
    { circle: { name: 'Saturday Four' }, inviter: { id: owner.id } },
  ]);
});

test('joining turns an invitee into a member', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  expect(await getCircle(member, circle)).toMatchObject({
    members: [{ id: owner.id }, { id: member.id }],
    invitees: [],
  });
});

test.each(['owner', 'invitee'])(
  'an invitation that the %s removed cannot be used',
  async (party) => {
    const [owner, invitee] = await createUsers(server, 2);
    const circle = await createCircle(owner, [], [invitee]);
    const { api } = { owner, invitee }[party];
    await expectSuccess(api.delete(`/circles/${circle.id}/invitations/${invitee.id}`));
    expect((await invitee.api.post(`/circles/${circle.id}/members`)).status).toBe(404);
  },
);

test('a circle that invites a stranger is not created', async () => {
  const [owner, stranger] = await createUsers(server, 2);
  const newCircle = { id: crypto.randomUUID(), name: 'Open Door', inviteeIds: [stranger.id] };
  expect((await owner.api.post('/circles', newCircle)).status).toBe(403);
  expect((await owner.api.get('/conversations')).body.conversations).toEqual([]);
});

test("repeating a circle's id changes nothing", async () => {
  const { owner, circle } = await createCircleOfTwo(server);
  const { body } = await owner.api.post('/circles', {
    id: circle.id,
    name: 'Other',
    inviteeIds: [],
  });
  expect(body.name).toBe('Saturday Four');
});

test('the owner renames the circle', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  await owner.api.patch(`/circles/${circle.id}`, { name: 'Dawn Patrol' });
  expect((await getCircle(member, circle)).name).toBe('Dawn Patrol');
});

test('a member who is not the owner cannot rename, invite or remove', async () => {
  const { owner, member, circle } = await createCircleOfTwo(server);
  const responses = [
    await member.api.patch(`/circles/${circle.id}`, { name: 'Mine Now' }),
    await member.api.post(`/circles/${circle.id}/invitations`, { inviteeIds: [] }),
    await member.api.delete(`/circles/${circle.id}/members/${owner.id}`),
  ];
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('the circle passes to the longest-standing member when its owner leaves', async () => {
  const [owner, earlierMember, laterMember] = await createUsers(server, 3);
  const circle = await createCircle(owner, [earlierMember, laterMember]);
  await leaveCircle(owner, circle);
  expect((await getCircle(laterMember, circle)).ownerId).toBe(earlierMember.id);
});

test('the circle and its invitations are deleted when its last member leaves', async () => {
  const [owner, invitee] = await createUsers(server, 2);
  const circle = await createCircle(owner, [], [invitee]);
  await leaveCircle(owner, circle);
  expect((await invitee.api.get('/circle-invitations')).body.invitations).toEqual([]);
});

test.each([
  [MAX_CIRCLE_SIZE - 1, 200],
  [MAX_CIRCLE_SIZE, 409],
])('a new circle with %i invitees gets status %i', async (inviteeCount, expectedStatus) => {
  const owner = await server.createUser();
  const friends = await server.db.queryRows(sql`
    WITH friend AS (
      INSERT INTO users (email)
      SELECT gen_random_uuid() || '@marram.test' FROM generate_series(1, ${inviteeCount}) RETURNING id
    )
    INSERT INTO friendships (requester_id, addressee_id, status)
    SELECT ${owner.id}, id, 'accepted' FROM friend RETURNING addressee_id`);
  const inviteeIds = friends.map(({ addresseeId }) => addresseeId);
  const newCircle = { id: crypto.randomUUID(), name: 'Society', inviteeIds };
  expect((await owner.api.post('/circles', newCircle)).status).toBe(expectedStatus);
});
