import { z } from 'zod';
import { publicProfileSchema } from '../accounts';
import { createTextSchema, idSchema, timestampSchema } from '../common';

export const friendshipStatusSchema = z.enum(['pending', 'accepted', 'declined', 'cancelled']);
export type FriendshipStatus = z.infer<typeof friendshipStatusSchema>;

export const friendshipSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  /** Null for a cancellation that reached the server before its request. */
  addresseeId: idSchema.nullable(),
  status: friendshipStatusSchema,
  createdAt: timestampSchema,
});
export type Friendship = z.infer<typeof friendshipSchema>;

/** `peer` is the party other than the signed-in user. */
const listedFriendshipSchema = friendshipSchema.extend({ peer: publicProfileSchema });
export type ListedFriendship = z.infer<typeof listedFriendshipSchema>;

export const friendshipListSchema = z.object({ friendships: z.array(listedFriendshipSchema) });
export type FriendshipList = z.infer<typeof friendshipListSchema>;

export const friendRequestSchema = z.object({ id: idSchema, addresseeId: idSchema });
export type FriendRequest = z.infer<typeof friendRequestSchema>;

export const friendshipUpdateSchema = z.object({
  status: friendshipStatusSchema.exclude(['pending']),
});
export type FriendshipUpdate = z.infer<typeof friendshipUpdateSchema>;

export const MAX_GOLFER_QUERY_LENGTH = 60;

export const golferQuerySchema = z.object({ q: createTextSchema(2, MAX_GOLFER_QUERY_LENGTH) });

export const golferListSchema = z.object({ golfers: z.array(publicProfileSchema) });
export type GolferList = z.infer<typeof golferListSchema>;
