import type { ConversationSummary, PublicProfile } from '@marram/core';

export type ConversationListItem =
  | { kind: 'header'; key: 'circles' | 'friends' | 'otherChats' }
  | { kind: 'conversation'; key: string; conversation: ConversationSummary }
  | { kind: 'friend'; key: string; friend: PublicProfile };

function createSection(
  key: 'circles' | 'friends' | 'otherChats',
  conversations: ConversationSummary[],
  friends: PublicProfile[] = [],
): ConversationListItem[] {
  if (conversations.length === 0 && friends.length === 0) return [];
  return [
    { kind: 'header', key },
    ...conversations.map(
      (conversation) => ({ kind: 'conversation', key: conversation.id, conversation }) as const,
    ),
    ...friends.map((friend) => ({ kind: 'friend', key: friend.id, friend }) as const),
  ];
}

/** Circles; then friends, those with messages first; then chats with anyone else. */
export function createConversationListItems(
  conversations: ConversationSummary[],
  friends: PublicProfile[],
): ConversationListItem[] {
  const friendIds = new Set<string | undefined>(friends.map(({ id }) => id));
  const directChats = conversations.filter(({ circle, lastMessage }) => !circle && lastMessage);
  const chatPeerIds = new Set(directChats.map(({ peer }) => peer?.id));
  return [
    ...createSection(
      'circles',
      conversations.filter(({ circle }) => circle),
    ),
    ...createSection(
      'friends',
      directChats.filter(({ peer }) => friendIds.has(peer?.id)),
      friends.filter(({ id }) => !chatPeerIds.has(id)),
    ),
    ...createSection(
      'otherChats',
      directChats.filter(({ peer }) => !friendIds.has(peer?.id)),
    ),
  ];
}
