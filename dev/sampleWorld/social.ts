import type { Database } from '@marram/backend/db/database';
import { markAllNotificationsRead } from '@marram/backend/db/notifications';
import { createCircle, joinCircle } from '@marram/backend/services/circles';
import { markConversationRead } from '@marram/backend/services/conversations';
import {
  requestFriendship,
  setFriendshipStatus,
  type SocialContext,
} from '@marram/backend/services/friendships';
import { sendMessage } from '@marram/backend/services/messages';
import sql from 'sql-template-tag';
import { TEST_LOGINS } from './users';

const MINUTE_MS = 60_000;
const SETUP_MINUTES_AGO = 9 * 24 * 60;

// senderIndex 0 is the first test login, and 1 is the second.
const CIRCLE_MESSAGES = [
  { minutesAgo: 1560, senderIndex: 0, text: 'Who’s in for Saturday? Forecast is dry until two.' },
  { minutesAgo: 1548, senderIndex: 2, text: 'In, as long as we’re done by one.' },
  { minutesAgo: 1490, senderIndex: 3, text: 'Me too. Somewhere we can walk, please.' },
  { minutesAgo: 95, senderIndex: 0, text: 'That’s four. I’ll look for something early.' },
  {
    minutesAgo: 31,
    senderIndex: 2,
    text: 'Under $70 if you can. I’m still paying for that driver.',
  },
  {
    minutesAgo: 12,
    senderIndex: 1,
    text: '@alex send the time here when you find it and I’ll book.',
  },
] as const;

function createContext(db: Database, minutesAgo: number): SocialContext {
  return { db, getCurrentTime: () => new Date(Date.now() - minutesAgo * MINUTE_MS) };
}

async function addCircle(db: Database, ownerId: string, inviteeIds: string[]): Promise<void> {
  const context = createContext(db, SETUP_MINUTES_AGO);
  const circleId = crypto.randomUUID();
  await createCircle(context, ownerId, { id: circleId, name: 'Saturday Four', inviteeIds });
  for (const inviteeId of inviteeIds) await joinCircle(context, inviteeId, circleId);
  await markAllNotificationsRead(db, ownerId);

  for (const { minutesAgo, senderIndex, text } of CIRCLE_MESSAGES) {
    const senderId = [ownerId, ...inviteeIds][senderIndex] ?? ownerId;
    const message = { id: crypto.randomUUID(), text };
    const { sequence } = await sendMessage(
      createContext(db, minutesAgo),
      senderId,
      circleId,
      message,
    );
    await markConversationRead(db, senderId, circleId, sequence);
  }
}

/**
 * Makes the first test login a friend of each of `friendIds`, which start with the second login.
 * It also gets a circle with a conversation, and a pending friend request.
 */
export async function loadSampleSocial(db: Database, friendIds: string[]): Promise<void> {
  const [{ id: userId }] = TEST_LOGINS;
  const context = createContext(db, SETUP_MINUTES_AGO);
  for (const addresseeId of friendIds) {
    const { id } = await requestFriendship(context, userId, {
      id: crypto.randomUUID(),
      addresseeId,
    });
    await setFriendshipStatus(context, addresseeId, id, 'accepted');
  }
  await addCircle(db, userId, friendIds.slice(0, 3));

  const requester = await db.queryRow<{ id: string }>(
    sql`SELECT id FROM users WHERE id <> ALL(${[userId, ...friendIds]}) ORDER BY id LIMIT 1`,
  );
  const request = { id: crypto.randomUUID(), addresseeId: userId };
  await requestFriendship(createContext(db, 180), requester.id, request);
}
