import type { Message } from '@marram/core';

/** The union in sequence order. A received message replaces a loaded one of the same sequence. */
export function mergeMessages(loadedMessages: Message[], receivedMessages: Message[]): Message[] {
  const messagesBySequence = new Map(
    [...loadedMessages, ...receivedMessages].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((a, b) => a.sequence - b.sequence);
}

/**
 * The messages that connect to `anchorSequence` without a gap, oldest first. Any other message
 * stays hidden until paging or the socket fills the gap.
 */
export function getContiguousMessages(messages: Message[], anchorSequence: number): Message[] {
  const sequences = new Set(messages.map(({ sequence }) => sequence));
  let firstSequence = anchorSequence + 1;
  let lastSequence = anchorSequence;
  while (sequences.has(firstSequence - 1)) firstSequence -= 1;
  while (sequences.has(lastSequence + 1)) lastSequence += 1;
  return messages.filter(({ sequence }) => sequence >= firstSequence && sequence <= lastSequence);
}
