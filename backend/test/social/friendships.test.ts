import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import {
  createCircle,
  createFriendship,
  createUsers,
  expectSuccess,
  listFriendships,
  listNotifications,
  requestFriendship,
} from './support';

const server = await startTestServer();

async function createPendingRequest() {
  const [requester, addressee] = await createUsers(server, 2);
  const { id } = await expectSuccess(requestFriendship(requester, addressee));
  return { requester, addressee, id };
}

function setStatus(user, id, status) {
  return user.api.patch(`/friendships/${id}`, { status });
}

async function searchHandles(user, q) {
  const { golfers } = await expectSuccess(user.api.get('/golfers', { q }));
  return golfers.map(({ handle }) => handle);
}

describe('a user who has not completed profile setup', () => {
  test('can be sent a request by id', async () => {
    const addressee = await server.createUser({ displayName: '' });
    const { body } = await requestFriendship(await server.createUser(), addressee);
    expect(body.status).toBe('pending');
  });

  test('is listed under the handle', async () => {
    const requester = await server.createUser({ displayName: '' });
    const addressee = await server.createUser();
    await requestFriendship(requester, addressee);
    const [request] = await listFriendships(addressee);
    expect(request.peer.displayName).toBe(requester.handle);
  });
});

describe('states', () => {
  test.each([
    ['addressee', 'accepted', 200],
    ['addressee', 'declined', 200],
    ['addressee', 'cancelled', 403],
    ['requester', 'accepted', 403],
    ['requester', 'declined', 403],
    ['requester', 'cancelled', 200],
    ['requester', 'pending', 400],
  ])('the %s setting a pending request to %s gets %i', async (party, status, expectedStatus) => {
    const request = await createPendingRequest();
    expect((await setStatus(request[party], request.id, status)).status).toBe(expectedStatus);
  });

  test('an accepted request cannot be cancelled', async () => {
    const { requester, addressee, id } = await createPendingRequest();
    await setStatus(addressee, id, 'accepted');
    expect((await setStatus(requester, id, 'cancelled')).status).toBe(409);
  });

  test('a cancelled request cannot be accepted', async () => {
    const { requester, addressee, id } = await createPendingRequest();
    await setStatus(requester, id, 'cancelled');
    expect((await setStatus(addressee, id, 'accepted')).status).toBe(409);
  });

  test('a repeated request does not revive a cancelled one', async () => {
    const { requester, addressee, id } = await createPendingRequest();
    await setStatus(requester, id, 'cancelled');
    expect((await requestFriendship(requester, addressee, id)).body.status).toBe('cancelled');
  });

  test('unfriending removes the friendship for both users', async () => {
    const [user, friend] = await createUsers(server, 2);
    const { id } = await createFriendship(user, friend);
    await friend.api.delete(`/friendships/${id}`);
    expect([await listFriendships(user), await listFriendships(friend)]).toEqual([[], []]);
  });

  test('a user cannot request their own friendship', async () => {
    const user = await server.createUser();
    expect((await requestFriendship(user, user)).status).toBe(404);
  });

  test('the 201st request of a day is refused', async () => {
    const [requester, addressee] = await createUsers(server, 2);
    await server.db.execute(sql`
      INSERT INTO friendships (requester_id, addressee_id, status)
      SELECT ${requester.id}, ${addressee.id}, 'declined' FROM generate_series(1, 200)`);
    expect((await requestFriendship(requester, addressee)).status).toBe(403);
  });
});

describe('cancellation', () => {
  test("removes the addressee's notification", async () => {
    const { requester, addressee, id } = await createPendingRequest();
    expect(await listNotifications(addressee)).toHaveLength(1);
    await setStatus(requester, id, 'cancelled');
    expect(await listNotifications(addressee)).toEqual([]);
  });

  test('wins when it arrives before its request', async () => {
    const [requester, addressee] = await createUsers(server, 2);
    const id = crypto.randomUUID();
    await expectSuccess(setStatus(requester, id, 'cancelled'));
    expect((await requestFriendship(requester, addressee, id)).body.status).toBe('cancelled');
    expect(await listFriendships(addressee)).toEqual([]);
  });

  test('wins when it is concurrent with its request', async () => {
    const [requester, ...addressees] = await createUsers(server, 11);
    await Promise.all(
      addressees
        .flatMap((addressee) => {
          const id = crypto.randomUUID();
          return [
            requestFriendship(requester, addressee, id),
            setStatus(requester, id, 'cancelled'),
          ];
        })
        .map(expectSuccess),
    );
    expect(await listFriendships(requester)).toEqual([]);
  });
});

test('two users who request each other concurrently become friends once', async () => {
  const [user, ...peers] = await createUsers(server, 11);
  await Promise.all(
    peers
      .flatMap((peer) => [requestFriendship(user, peer), requestFriendship(peer, user)])
      .map(expectSuccess),
  );
  const statuses = (await listFriendships(user)).map(({ status }) => status);
  expect(statuses).toEqual(peers.map(() => 'accepted'));
});

describe('a block', () => {
  test('ends the friendship', async () => {
    const [user, friend] = await createUsers(server, 2);
    await createFriendship(user, friend);
    await user.api.put(`/blocks/${friend.id}`);
    expect(await listFriendships(friend)).toEqual([]);
  });

  test('ends a pending request', async () => {
    const { requester, addressee } = await createPendingRequest();
    await addressee.api.put(`/blocks/${requester.id}`);
    expect(await listFriendships(requester)).toEqual([]);
  });

  test("withdraws the blocked user's circle invitation", async () => {
    const [owner, invitee] = await createUsers(server, 2);
    await createCircle(owner, [], [invitee]);
    await invitee.api.put(`/blocks/${owner.id}`);
    expect((await invitee.api.get('/circle-invitations')).body.invitations).toEqual([]);
  });

  test('hides the blocker from search', async () => {
    const blocker = await server.createUser({ handle: 'the_blocker' });
    const blockedUser = await server.createUser();
    await blocker.api.put(`/blocks/${blockedUser.id}`);
    expect(await searchHandles(blockedUser, 'the_blocker')).toEqual([]);
  });

  test('no longer prevents a request once it is lifted', async () => {
    const [blocker, blockedUser] = await createUsers(server, 2);
    await blocker.api.put(`/blocks/${blockedUser.id}`);
    await blocker.api.delete(`/blocks/${blockedUser.id}`);
    expect((await requestFriendship(blockedUser, blocker)).status).toBe(200);
  });
});

describe('golfer search', async () => {
  const searcher = await server.createUser();
  const golfer = await server.createUser({ displayName: 'José Olazábal', handle: 'chema_94' });

  test.each(['jose', 'OLAZ', 'josé  ola', 'chema_', '@chema'])('"%s" matches', async (query) => {
    expect(await searchHandles(searcher, query)).toEqual(['chema_94']);
  });

  test.each(['%%', '__', '\\\\', 'zabal', golfer.email.slice(-12)])(
    '"%s" matches nobody',
    async (query) => {
      expect(await searchHandles(searcher, query)).toEqual([]);
    },
  );

  test('omits a user who has not completed profile setup', async () => {
    await server.createUser({ displayName: '', handle: 'unfinished' });
    expect(await searchHandles(searcher, 'unfinished')).toEqual([]);
  });

  test('returns only the id, name, handle and photo', async () => {
    expect((await searcher.api.get('/golfers', { q: 'chema' })).body.golfers).toEqual([
      { id: golfer.id, displayName: 'José Olazábal', handle: 'chema_94', photoUrl: null },
    ]);
  });
});
