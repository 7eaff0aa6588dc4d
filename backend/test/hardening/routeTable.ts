import { randomUUID } from 'node:crypto';
import { addDaysToDate } from '@marram/core';
import { insertCourseWithHoles } from '@marram/dev/database/cardFactories';
import { insertFriendship } from '@marram/dev/database/rowFactories';
import { createFeedKey } from '../../src/services/feedKeys';
import { uploadPhoto } from '../clubs/photoFixtures';

/** Text in the owner's private rows. No response to another user may contain it. */
export const PRIVATE_TEXT = 'Private text of the owner';

/**
 * Creates a user with one of everything, and lists a well-formed request for every route.
 * `isOwned` marks a request that names a row to which only that user, or that club, has access.
 */
export async function createRouteTable(server) {
  const [owner, friend, requester] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const course = await insertCourseWithHoles(server.db);
  const { id: courseId, clubId } = course;
  const friendship = await insertFriendship(server.db, owner, friend);
  const date = addDaysToDate(new Date().toISOString().slice(0, 10), 2);
  const near = '36.6,-121.9';

  async function createEntity(path, fields) {
    const body = { id: randomUUID(), ...fields };
    const response = await owner.api.post(path, body);
    if (response.status >= 300) throw new Error(`POST ${path}: ${JSON.stringify(response.body)}`);
    return { body, params: { id: body.id }, isOwned: true };
  }

  const teeSet = await createEntity('/tee-sets', {
    courseId,
    name: PRIVATE_TEXT,
    gender: 'men',
    unit: 'yd',
    rating: 70,
    slope: 120,
    par: 72,
    lengths: Array(18).fill(350),
  });
  const review = await createEntity('/reviews', {
    targetType: 'club',
    targetId: clubId,
    stars: 4,
    text: 'A review that every user can read.',
  });
  const round = await createEntity('/rounds', {
    courseId,
    teeSetId: teeSet.body.id,
    playedOn: '2026-05-01',
    holesPlayed: 'all',
    totalStrokes: 85,
  });
  const bagClub = await createEntity('/me/bag', {
    type: 'iron',
    marking: '7',
    brand: PRIVATE_TEXT,
    model: 'Forged',
    loft: 34,
  });
  const circle = await createEntity('/circles', { name: PRIVATE_TEXT, inviteeIds: [friend.id] });
  const { id: conversationId } = (await owner.api.post('/conversations', { peerId: friend.id }))
    .body;
  const message = await createEntity(`/conversations/${conversationId}/messages`, {
    text: PRIVATE_TEXT,
  });
  const media = await uploadPhoto(owner);
  await owner.api.post(`/clubs/${clubId}/photos`, { mediaId: media.id });
  const friendRequest = { id: randomUUID(), addresseeId: owner.id };
  await requester.api.post('/friendships', friendRequest);
  const [notification] = (await owner.api.get('/notifications')).body.notifications;

  const clubRequest = { params: { id: clubId } };
  const courseRequest = { params: { id: courseId } };
  const conversation = { params: { id: conversationId }, isOwned: true };
  const filters = {
    bbox: '-123,36,-121,37',
    near,
    radiusKm: 40,
    access: 'public',
    holes: 18,
    minRating: 4,
    minLengthYards: 5000,
    maxSlope: 130,
    listId: randomUUID(),
    hasTeeTimes: true,
    date,
    players: 2,
    maxPriceCents: 7000,
    currency: 'USD',
  };
  const slot = {
    id: 'a',
    time: '07:40',
    openSpots: 4,
    minPlayers: 1,
    startHole: 1,
    bookingUrl: 'https://club.example/a',
    rates: [{ holes: 18, priceCents: 6800, cart: 'optional', cartCents: 2000 }],
  };
  const feedDay = { params: { courseId, date }, isOwned: true };
  const batch = { generatedAt: new Date().toISOString(), currency: 'USD' };
  const report = { reason: 'spam', details: 'An advertisement' };
  const credential = { id: 'AAAA', rawId: 'AAAA', type: 'public-key' };

  const requests = {
    'GET /health': {},
    'GET /search': { query: { q: 'test', near } },
    'GET /clubs': { query: { ...filters, sort: 'price', limit: 20 } },
    'GET /clubs/pins': { query: filters },
    'GET /clubs/counts': { query: { ...filters, radiusOptionsKm: '10,40' } },
    'GET /clubs/:id': { ...clubRequest, query: { date } },
    'GET /clubs/:id/connections': clubRequest,
    'GET /me/saved-clubs': {},
    'PUT /me/saved-clubs/:id': clubRequest,
    'DELETE /me/saved-clubs/:id': clubRequest,
    'GET /courses/:id/holes': courseRequest,
    'GET /courses/:id/shapes': courseRequest,
    'POST /tee-sets': teeSet,
    'PUT /tee-sets/:id': teeSet,
    'DELETE /tee-sets/:id': teeSet,
    'GET /teetimes': {
      query: {
        near,
        radiusKm: 40,
        date,
        from: '07:00',
        to: '11:00',
        players: 2,
        holes: 18,
        maxPriceCents: 7000,
        currency: 'USD',
      },
    },
    'GET /teetimes/direct': { query: { near, radiusKm: 40 } },
    'GET /feeds/courses': {},
    'PUT /feeds/courses/:courseId/days/:date': { ...feedDay, body: { ...batch, slots: [slot] } },
    'PATCH /feeds/courses/:courseId/days/:date': {
      ...feedDay,
      body: { ...batch, upsert: [slot], remove: ['b'] },
    },
    'PUT /feeds/courses/:courseId/sheet': {
      ...feedDay,
      body: `date,time,spots\n${addDaysToDate(date, 1)},07:40,4`,
    },
    'PUT /feeds/notices': {
      body: { notices: [{ text: 'Winter greens', startsOn: date, endsOn: date }] },
    },
    'GET /clubs/:id/reviews': { ...clubRequest, query: { targetId: clubId, stars: 4, limit: 5 } },
    'POST /reviews': review,
    'PATCH /reviews/:id': review,
    'DELETE /reviews/:id': review,
    'POST /reviews/:id/reports': { params: review.params, body: report },
    'POST /media': { body: '' },
    'GET /media/:id/:fileName': { params: { id: media.id, fileName: media.url.split('/').at(-1) } },
    'GET /clubs/:id/photos': clubRequest,
    'POST /clubs/:id/photos': { ...clubRequest, body: { mediaId: media.id }, isOwned: true },
    'DELETE /photos/:id': { params: { id: media.id }, isOwned: true },
    'POST /photos/:id/reports': { params: { id: media.id }, body: report },
    'POST /corrections': {
      body: { clubId, courseId, topic: 'details', text: 'The phone number is wrong.' },
    },
    'GET /rankings': {},
    'GET /rankings/:listId': { params: { listId: randomUUID() } },
    'GET /sources': {},
    'POST /auth/email/code': { body: { email: owner.email } },
    'POST /auth/email': { body: { email: owner.email, code: '000000' } },
    'POST /auth/google': { body: { idToken: 'a.b.c' } },
    'POST /auth/passkey/challenge': {},
    'POST /auth/passkey/verify': {
      body: {
        ...credential,
        response: { clientDataJSON: 'e30', authenticatorData: 'AAAA', signature: 'AAAA' },
      },
    },
    'POST /auth/passkey/register/challenge': {},
    'POST /auth/passkey/register/verify': {
      body: { ...credential, response: { clientDataJSON: 'e30', attestationObject: 'AAAA' } },
    },
    'GET /auth/passkey/credentials': {},
    'DELETE /auth/passkey/credentials/:id': { params: { id: randomUUID() } },
    'POST /auth/signout': {},
    'GET /.well-known/apple-app-site-association': {},
    'GET /.well-known/assetlinks.json': {},
    'GET /me': {},
    'PATCH /me': {
      body: {
        displayName: 'Owner',
        handle: 'owner',
        photoUrl: media.url,
        homeName: 'Home',
        homeLat: 1,
        homeLng: 1,
      },
      isOwned: true,
    },
    'DELETE /me': {},
    'GET /rounds': { query: { courseId, limit: 20 } },
    'POST /rounds': round,
    'GET /rounds/:id': round,
    'PATCH /rounds/:id': round,
    'DELETE /rounds/:id': round,
    'GET /me/passport': {},
    'GET /me/played-courses': {},
    'GET /me/handicap': {},
    'POST /me/passport/share': {},
    'DELETE /me/passport/share': {},
    'GET /passports/:token': { params: { token: 'a'.repeat(43) } },
    'GET /me/bag': {},
    'POST /me/bag': { body: bagClub.body },
    'PUT /me/bag/order': { body: { ids: [bagClub.body.id] } },
    'PATCH /me/bag/:id': bagClub,
    'DELETE /me/bag/:id': bagClub,
    'GET /golfers': { query: { q: 'test' } },
    'GET /friendships': {},
    'POST /friendships': { body: { id: friendship.id, addresseeId: friend.id }, isOwned: true },
    'PATCH /friendships/:id': {
      params: { id: friendRequest.id },
      body: { status: 'accepted' },
      isOwned: true,
    },
    'DELETE /friendships/:id': { params: { id: friendship.id }, isOwned: true },
    'GET /blocks': {},
    'PUT /blocks/:id': { params: { id: requester.id } },
    'DELETE /blocks/:id': { params: { id: requester.id } },
    'POST /circles': circle,
    'GET /circles/:id': circle,
    'PATCH /circles/:id': circle,
    'GET /circle-invitations': {},
    'POST /circles/:id/invitations': circle,
    'DELETE /circles/:id/invitations/:userId': {
      params: { ...circle.params, userId: friend.id },
      isOwned: true,
    },
    'POST /circles/:id/members': circle,
    'DELETE /circles/:id/members/:userId': {
      params: { ...circle.params, userId: owner.id },
      isOwned: true,
    },
    'GET /conversations': {},
    'POST /conversations': { body: { peerId: friend.id }, isOwned: true },
    'GET /conversations/:id': conversation,
    'GET /conversations/:id/messages': { ...conversation, query: { before: 5, limit: 20 } },
    'POST /conversations/:id/messages': {
      ...conversation,
      body: { ...message.body, teeTime: { courseId, date, slotId: 'a' } },
    },
    'PUT /conversations/:id/read-marker': { ...conversation, body: { sequence: 1 } },
    'POST /messages/:id/reports': { ...message, body: report },
    'GET /notifications': {},
    'POST /notifications/read': {},
    'POST /notifications/:id/read': { params: { id: notification.id }, isOwned: true },
  };

  return { requests, tokens: { user: owner.token, feed: await createFeedKey(server.db, clubId) } };
}
