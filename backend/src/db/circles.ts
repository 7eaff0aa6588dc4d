import type { Circle, CircleDetail, CircleInvitation } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

export const CIRCLE_JSON = sql`
  json_build_object('id', circles.id, 'name', circles.name, 'ownerId', circles.owner_id)`;

export function findCircle(db: Queryable, circleId: string) {
  return db.queryOptionalRow<CircleDetail>(sql`
    SELECT id, name, owner_id,
      ARRAY(
        SELECT profile FROM circle_members JOIN public_profiles member ON member.id = user_id
        WHERE circle_id = circles.id ORDER BY joined_at, user_id
      ) AS members,
      ARRAY(
        SELECT profile FROM circle_invitations JOIN public_profiles invitee ON invitee.id = user_id
        WHERE circle_id = circles.id ORDER BY display_name
      ) AS invitees
    FROM circles WHERE id = ${circleId}`);
}

export async function countOwnedCircles(db: Queryable, ownerId: string) {
  const { count } = await db.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM circles WHERE owner_id = ${ownerId}`,
  );
  return count;
}

/** Inserts the circle with its conversation. Resolves to false if the id is in use. */
export async function insertCircle(db: Queryable, { id, name, ownerId }: Circle) {
  const rowCount = await db.execute(sql`
    WITH conversation AS (
      INSERT INTO conversations (id, circle_id) VALUES (${id}, ${id})
      ON CONFLICT DO NOTHING RETURNING id
    )
    INSERT INTO circles (id, name, owner_id) SELECT id, ${name}, ${ownerId} FROM conversation`);
  return rowCount > 0;
}

export async function updateCircleName(db: Queryable, circleId: string, name: string) {
  await db.execute(sql`UPDATE circles SET name = ${name} WHERE id = ${circleId}`);
}

export async function insertCircleMember(db: Queryable, circleId: string, userId: string) {
  await db.execute(
    sql`INSERT INTO circle_members (circle_id, user_id) VALUES (${circleId}, ${userId})`,
  );
}

export async function deleteCircleMember(db: Queryable, circleId: string, userId: string) {
  await db.execute(
    sql`DELETE FROM circle_members WHERE circle_id = ${circleId} AND user_id = ${userId}`,
  );
}

export function listCircleInvitations(db: Queryable, userId: string) {
  return db.queryRows<CircleInvitation>(sql`
    SELECT ${CIRCLE_JSON} AS circle, inviter.profile AS inviter
    FROM circle_invitations
    JOIN circles ON circles.id = circle_id
    LEFT JOIN public_profiles inviter ON inviter.id = inviter_id
    WHERE user_id = ${userId} ORDER BY circles.name`);
}

export async function insertCircleInvitations(db: Queryable, circle: Circle, userIds: string[]) {
  await db.execute(sql`
    INSERT INTO circle_invitations (circle_id, inviter_id, user_id)
    SELECT ${circle.id}, ${circle.ownerId}, unnest(${userIds}::uuid[])`);
}

/** Resolves to false if there was no such invitation. */
export async function deleteCircleInvitation(db: Queryable, circleId: string, userId: string) {
  const rowCount = await db.execute(
    sql`DELETE FROM circle_invitations WHERE circle_id = ${circleId} AND user_id = ${userId}`,
  );
  return rowCount > 0;
}

export async function deleteInvitationsBetween(db: Queryable, userId: string, peerId: string) {
  await db.execute(sql`
    DELETE FROM circle_invitations
    WHERE (inviter_id = ${userId} AND user_id = ${peerId})
      OR (inviter_id = ${peerId} AND user_id = ${userId})`);
}
