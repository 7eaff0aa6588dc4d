import type { FriendRequest, Friendship, FriendshipUpdate } from '@marram/core';
import moment from 'moment';
import type { AppContext } from '../context';
import { deleteInvitationsBetween } from '../db/circles';
import { upsertDirectConversation } from '../db/conversations';
import type { Queryable } from '../db/database';
import {
  countFriendRequestsSince,
  deleteAcceptedFriendship,
  insertFriendship,
  lockFriendship,
  lockUserPair,
  updateFriendshipStatus,
} from '../db/friendships';
import { insertBlock, isGolferVisible } from '../db/golfers';
import { upsertNotifications } from '../db/notifications';
import { ConflictError, ForbiddenError, InvalidInputError, NotFoundError } from '../errors';

const MAX_REQUESTS_PER_DAY = 200;

export type SocialContext = Pick<AppContext, 'db' | 'getCurrentTime'>;

function createFriendshipNotFoundError() {
  return new NotFoundError('That friendship no longer exists.');
}

async function createFriendship(transaction: Queryable, friendship: Friendship) {
  const dayAgo = moment.utc(friendship.createdAt).subtract(1, 'day').toDate();
  const requestCount = await countFriendRequestsSince(transaction, friendship.requesterId, dayAgo);
  if (requestCount >= MAX_REQUESTS_PER_DAY) {
    throw new ForbiddenError(`You can send up to ${MAX_REQUESTS_PER_DAY} friend requests a day.`);
  }
  return insertFriendship(transaction, friendship);
}

async function acceptFriendship(
  transaction: Queryable,
  { id, requesterId }: Friendship,
  addresseeId: string,
  occurredAt: Date,
) {
  const friendship = await updateFriendshipStatus(transaction, id, 'accepted');
  await upsertNotifications(transaction, [requesterId], {
    cause: 'friend_accepted',
    actorId: addresseeId,
    conversationId: await upsertDirectConversation(transaction, addresseeId, requesterId),
    occurredAt,
  });
  return friendship;
}

/** Asking a golfer who has already asked accepts that golfer's request. */
export function requestFriendship(
  { db, getCurrentTime }: SocialContext,
  requesterId: string,
  { id, addresseeId }: FriendRequest,
): Promise<Friendship> {
  const occurredAt = getCurrentTime();
  return db.runTransaction(async (transaction) => {
    const earlierRequest = await lockFriendship(transaction, id);
    if (earlierRequest?.requesterId === requesterId) return earlierRequest;
    if (earlierRequest) throw new ConflictError('That id is already in use.');

    const activeFriendship = await lockUserPair(transaction, requesterId, addresseeId);
    if (!(await isGolferVisible(transaction, requesterId, addresseeId))) {
      throw new NotFoundError('That golfer can’t be added.');
    }
    if (activeFriendship?.status === 'accepted') return activeFriendship;
    if (activeFriendship?.requesterId === addresseeId) {
      return acceptFriendship(transaction, activeFriendship, requesterId, occurredAt);
    }
    if (activeFriendship) throw new ConflictError('You’ve already sent that golfer a request.');

    const friendship = await createFriendship(transaction, {
      id,
      requesterId,
      addresseeId,
      status: 'pending',
      createdAt: occurredAt.toISOString(),
    });
    await upsertNotifications(transaction, [addresseeId], {
      cause: 'friend_requested',
      actorId: requesterId,
      friendshipId: id,
      occurredAt,
    });
    return friendship;
  });
}

function assertCanSetStatus(
  { requesterId, addresseeId }: Friendship,
  userId: string,
  status: FriendshipUpdate['status'],
): void {
  if (userId !== requesterId && userId !== addresseeId) throw createFriendshipNotFoundError();
  if (status === 'cancelled' && userId !== requesterId) {
    throw new ForbiddenError('Only the golfer who sent a request can cancel it.');
  }
  if (status !== 'cancelled' && userId !== addresseeId) {
    throw new ForbiddenError('Only the golfer who received a request can answer it.');
  }
}

export function setFriendshipStatus(
  { db, getCurrentTime }: SocialContext,
  userId: string,
  id: string,
  status: FriendshipUpdate['status'],
): Promise<Friendship> {
  return db.runTransaction(async (transaction) => {
    const friendship = await lockFriendship(transaction, id);
    if (!friendship) {
      if (status !== 'cancelled') throw createFriendshipNotFoundError();
      // The cancellation overtook its request, which will find this row and change nothing.
      return createFriendship(transaction, {
        id,
        requesterId: userId,
        addresseeId: null,
        status,
        createdAt: getCurrentTime().toISOString(),
      });
    }

    assertCanSetStatus(friendship, userId, status);
    if (friendship.status === status) return friendship;
    if (friendship.status !== 'pending') {
      throw new ConflictError(`That request has already been ${friendship.status}.`);
    }
    return status === 'accepted'
      ? acceptFriendship(transaction, friendship, userId, getCurrentTime())
      : updateFriendshipStatus(transaction, id, status);
  });
}

export async function endFriendship(db: Queryable, userId: string, id: string): Promise<void> {
  if (!(await deleteAcceptedFriendship(db, id, userId))) throw createFriendshipNotFoundError();
}

/** Also ends the two users' friendship or request, and the circle invitations between them. */
export async function blockGolfer({ db }: SocialContext, blockerId: string, blockedId: string) {
  if (blockerId === blockedId) throw new InvalidInputError('You can’t block yourself.');
  await db.runTransaction(async (transaction) => {
    const friendship = await lockUserPair(transaction, blockerId, blockedId);
    await insertBlock(transaction, blockerId, blockedId);
    await deleteInvitationsBetween(transaction, blockerId, blockedId);
    if (friendship?.status === 'accepted') {
      await endFriendship(transaction, blockerId, friendship.id);
    } else if (friendship) {
      const status = friendship.requesterId === blockerId ? 'cancelled' : 'declined';
      await updateFriendshipStatus(transaction, friendship.id, status);
    }
  });
}
