import type { Friendship, FriendshipStatus, ListedFriendship } from '@marram/core';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from './database';

const FRIENDSHIP_COLUMNS = sql`friendships.id, requester_id, addressee_id, status, created_at`;

/** Triggers publish this for each user whose friendships, blocks, circles or invitations change. */
export const relationsChangedTopic = {
  name: 'relations_changed',
  schema: z.object({ userId: z.string() }),
};

async function acquireAdvisoryLock(transaction: Queryable, key: string) {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Locks the id even when it has no row yet, which orders a request and its cancellation. */
export async function lockFriendship(transaction: Queryable, friendshipId: string) {
  await acquireAdvisoryLock(transaction, `friendship:${friendshipId}`);
  return transaction.queryOptionalRow<Friendship>(
    sql`SELECT ${FRIENDSHIP_COLUMNS} FROM friendships WHERE id = ${friendshipId} FOR UPDATE`,
  );
}

/** Serializes changes between two users. Resolves to their pending or accepted friendship. */
export async function lockUserPair(transaction: Queryable, userId: string, peerId: string) {
  const [firstId, secondId] = [userId, peerId].sort();
  await acquireAdvisoryLock(transaction, `user_pair:${firstId}:${secondId}`);
  return transaction.queryOptionalRow<Friendship>(sql`
    SELECT ${FRIENDSHIP_COLUMNS} FROM friendships
    WHERE least(requester_id, addressee_id) = ${firstId}
      AND greatest(requester_id, addressee_id) = ${secondId}
      AND status IN ('pending', 'accepted')
    FOR UPDATE`);
}

export function listFriendships(db: Queryable, userId: string) {
  return db.queryRows<ListedFriendship>(sql`
    SELECT ${FRIENDSHIP_COLUMNS}, peer.profile AS peer
    FROM friendships
    JOIN public_profiles peer
      ON peer.id = CASE requester_id WHEN ${userId} THEN addressee_id ELSE requester_id END
    WHERE (requester_id = ${userId} OR addressee_id = ${userId})
      AND status IN ('pending', 'accepted')
    ORDER BY fold_search_text(peer.display_name), peer.id`);
}

export async function listFriendIds(db: Queryable, userId: string) {
  const rows = await db.queryRows<{ friendId: string }>(
    sql`SELECT friend_id FROM friends WHERE user_id = ${userId}`,
  );
  return rows.map(({ friendId }) => friendId);
}

export async function countFriendRequestsSince(db: Queryable, requesterId: string, since: Date) {
  const { count } = await db.queryRow<{ count: number }>(sql`
    SELECT count(*) FROM friendships WHERE requester_id = ${requesterId} AND created_at > ${since}`);
  return count;
}

export function insertFriendship(db: Queryable, friendship: Friendship) {
  const { id, requesterId, addresseeId, status, createdAt } = friendship;
  return db.queryRow<Friendship>(sql`
    INSERT INTO friendships (id, requester_id, addressee_id, status, created_at)
    VALUES (${id}, ${requesterId}, ${addresseeId}, ${status}, ${createdAt})
    RETURNING ${FRIENDSHIP_COLUMNS}`);
}

export function updateFriendshipStatus(db: Queryable, id: string, status: FriendshipStatus) {
  return db.queryRow<Friendship>(
    sql`UPDATE friendships SET status = ${status} WHERE id = ${id} RETURNING ${FRIENDSHIP_COLUMNS}`,
  );
}

/** Resolves to false unless `userId` is a party to that accepted friendship. */
export async function deleteAcceptedFriendship(db: Queryable, id: string, userId: string) {
  const rowCount = await db.execute(sql`
    DELETE FROM friendships
    WHERE id = ${id} AND status = 'accepted' AND ${userId} IN (requester_id, addressee_id)`);
  return rowCount > 0;
}
