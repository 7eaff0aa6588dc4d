/**
 * One tag for each kind of data that a user can change. A query provides the tag of everything
 * its response depends on, and a write invalidates the tag of what it changed.
 */
export const CACHE_TAGS = [
  'Bag',
  'Circles',
  'Conversations',
  'Friends',
  'Me',
  'Messages',
  'Notifications',
  'Passkeys',
  'Photos',
  'Reviews',
  'Rounds',
  'SavedClubs',
  'TeeSets',
] as const;
export type CacheTag = (typeof CACHE_TAGS)[number];
