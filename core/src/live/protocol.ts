import { z } from 'zod';

export const MAX_SUBSCRIPTIONS_PER_SOCKET = 1000;

/** The server closes a socket with this code when its session ends. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

const channelSchema = z.string().regex(/^[\w:.-]{1,120}$/, 'Expected a channel name');

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), channel: channelSchema }),
  z.object({ type: z.literal('unsubscribe'), channel: channelSchema }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export type ControlEvent =
  | { type: 'subscribed'; channel: string }
  | { type: 'error'; channel?: string; code: string; message: string }
  | { type: 'pong' }
  // The server missed database notifications. Clients reload the data of every subscription.
  | { type: 'resync' };

/** Clients route an event by `channel`, and the subscriber parses the remaining fields. */
export const serverEventSchema = z.looseObject({
  type: z.string(),
  channel: z.string().optional(),
});
export type ServerEvent = z.infer<typeof serverEventSchema>;

export const serverFrameSchema = z.array(serverEventSchema);
