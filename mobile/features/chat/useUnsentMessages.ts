import type { NewMessage } from '@marram/core';
import { type QueuedWrite, useDrafts, useQueuedWrites } from '../../lib/queue';
import { getMessagesUrl, MESSAGE_ENTITY_TYPE } from './api';

export interface UnsentMessage extends NewMessage {
  conversationId: string;
  /** Why the server refused the message. Undefined while the message is queued. */
  refusalReason?: string;
}

/** The conversation's refused messages, followed by its queued ones. */
export function useUnsentMessages(conversationId: string): UnsentMessage[] {
  const drafts = useDrafts(MESSAGE_ENTITY_TYPE);
  const queuedWrites = useQueuedWrites(MESSAGE_ENTITY_TYPE);
  const writes: (QueuedWrite & { reason?: string })[] = [...drafts, ...queuedWrites];
  return writes
    .filter(({ url }) => url === getMessagesUrl(conversationId))
    .map(({ body, reason }) => ({
      // Not parsed: a message that the server refused as invalid has to be shown too.
      ...(body as NewMessage),
      conversationId,
      refusalReason: reason,
    }));
}
