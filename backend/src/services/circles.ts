import {
  type Circle,
  type CircleDetail,
  MAX_CIRCLE_SIZE,
  type NewCircle,
  type NotificationCause,
} from '@marram/core';
import {
  countOwnedCircles,
  deleteCircleInvitation,
  deleteCircleMember,
  findCircle,
  insertCircle,
  insertCircleInvitations,
  insertCircleMember,
  updateCircleName,
} from '../db/circles';
import { lockConversation } from '../db/conversations';
import type { Queryable } from '../db/database';
import { listFriendIds } from '../db/friendships';
import { upsertNotifications } from '../db/notifications';
import { ConflictError, ForbiddenError, NotFoundError } from '../errors';
import { recordReadPosition } from './conversations';
import type { SocialContext } from './friendships';

const MAX_OWNED_CIRCLES = 100;

/** A transaction in which `actorId` changes `circle`. It holds the conversation's lock. */
interface CircleChange {
  transaction: Queryable;
  circle: CircleDetail;
  lastSequence: number;
  actorId: string;
  occurredAt: Date;
}

function createCircleNotFoundError() {
  return new NotFoundError('That circle isn’t available to you.');
}

function getMemberIds(circle: CircleDetail): string[] {
  return circle.members.map(({ id }) => id);
}

function assertMember(circle: CircleDetail | null, userId: string): asserts circle {
  if (!circle || !getMemberIds(circle).includes(userId)) throw createCircleNotFoundError();
}

function assertOwner(circle: CircleDetail, userId: string): void {
  assertMember(circle, userId);
  if (circle.ownerId !== userId) throw new ForbiddenError('Only the circle’s owner can do that.');
}

function runCircleChange(
  { db, getCurrentTime }: SocialContext,
  actorId: string,
  circleId: string,
  applyChange: (change: CircleChange) => Promise<void>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const conversation = await lockConversation(transaction, circleId);
    const circle = await findCircle(transaction, circleId);
    if (!conversation || !circle) throw createCircleNotFoundError();
    await applyChange({
      ...conversation,
      transaction,
      circle,
      actorId,
      occurredAt: getCurrentTime(),
    });
  });
}

function notifyUsers(change: CircleChange, userIds: string[], cause: NotificationCause) {
  const { transaction, circle, actorId, occurredAt } = change;
  const event = { cause, actorId, occurredAt, conversationId: circle.id, circleName: circle.name };
  return upsertNotifications(transaction, userIds, event);
}

async function addInvitations(change: CircleChange, inviteeIds: string[]): Promise<void> {
  const { transaction, circle } = change;
  const existingIds = [...circle.members, ...circle.invitees].map(({ id }) => id);
  const newIds = [...new Set(inviteeIds)].filter((id) => !existingIds.includes(id));

  const friendIds = await listFriendIds(transaction, circle.ownerId);
  if (!newIds.every((id) => friendIds.includes(id))) {
    throw new ForbiddenError('You can only invite your friends.');
  }
  if (existingIds.length + newIds.length > MAX_CIRCLE_SIZE) {
    throw new ConflictError(`A circle holds up to ${MAX_CIRCLE_SIZE} golfers.`);
  }
  await insertCircleInvitations(transaction, circle, newIds);
  await notifyUsers(change, newIds, 'circle_invited');
}

export async function getCircle(db: Queryable, userId: string, circleId: string) {
  const circle = await findCircle(db, circleId);
  assertMember(circle, userId);
  return circle;
}

/** Repeating an id changes nothing. */
export function createCircle(
  { db, getCurrentTime }: SocialContext,
  ownerId: string,
  { id, name, inviteeIds }: NewCircle,
): Promise<CircleDetail> {
  return db.runTransaction(async (transaction) => {
    if (await insertCircle(transaction, { id, name, ownerId })) {
      if ((await countOwnedCircles(transaction, ownerId)) > MAX_OWNED_CIRCLES) {
        throw new ConflictError(`You can own up to ${MAX_OWNED_CIRCLES} circles.`);
      }
      await insertCircleMember(transaction, id, ownerId);
      const circle = await getCircle(transaction, ownerId, id);
      await addInvitations(
        { transaction, circle, lastSequence: 0, actorId: ownerId, occurredAt: getCurrentTime() },
        inviteeIds,
      );
    }
    return getCircle(transaction, ownerId, id);
  });
}

export function renameCircle(
  context: SocialContext,
  userId: string,
  { id, name }: Pick<Circle, 'id' | 'name'>,
) {
  return runCircleChange(context, userId, id, async (change) => {
    assertOwner(change.circle, userId);
    if (change.circle.name === name) return;
    await updateCircleName(change.transaction, id, name);
    const circle = { ...change.circle, name };
    await notifyUsers({ ...change, circle }, getMemberIds(circle), 'circle_renamed');
  });
}

export function inviteToCircle(
  context: SocialContext,
  userId: string,
  circleId: string,
  inviteeIds: string[],
) {
  return runCircleChange(context, userId, circleId, async (change) => {
    assertOwner(change.circle, userId);
    await addInvitations(change, inviteeIds);
  });
}

/** The invitee declines, or the owner withdraws. */
export function removeInvitation(
  context: SocialContext,
  userId: string,
  circleId: string,
  inviteeId: string,
) {
  return runCircleChange(context, userId, circleId, async ({ transaction, circle }) => {
    if (inviteeId !== userId) assertOwner(circle, userId);
    const wasInvited = await deleteCircleInvitation(transaction, circleId, inviteeId);
    if (!wasInvited) assertMember(circle, userId);
  });
}

export function joinCircle(context: SocialContext, userId: string, circleId: string) {
  return runCircleChange(context, userId, circleId, async (change) => {
    const { transaction, circle, lastSequence } = change;
    const wasInvited = await deleteCircleInvitation(transaction, circleId, userId);
    if (!wasInvited) return assertMember(circle, userId);

    await insertCircleMember(transaction, circleId, userId);
    // A new member can read the earlier messages, but they do not count as unread.
    await recordReadPosition(transaction, userId, circleId, lastSequence);
    await notifyUsers(change, getMemberIds(circle), 'circle_joined');
  });
}

/** The member leaves, or the owner removes the member. */
export function removeCircleMember(
  context: SocialContext,
  userId: string,
  circleId: string,
  memberId: string,
) {
  return runCircleChange(context, userId, circleId, async (change) => {
    const { transaction, circle } = change;
    if (memberId === userId) {
      assertMember(circle, userId);
      await notifyUsers(change, getMemberIds(circle), 'circle_left');
    } else {
      assertOwner(circle, userId);
      if (!getMemberIds(circle).includes(memberId)) return;
      await notifyUsers(change, [memberId], 'circle_removed');
    }
    await deleteCircleMember(transaction, circleId, memberId);
  });
}
