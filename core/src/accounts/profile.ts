import { z } from 'zod';
import { createTextSchema } from '../common';
import { latitudeSchema, longitudeSchema } from '../geo';
import { notificationTypeSchema } from './user';

export const MAX_HANDLE_LENGTH = 20;

export const displayNameSchema = createTextSchema(2, 40).refine(
  (name) => /[\p{L}\p{N}\p{S}]/u.test(name) && !/[\p{Cc}\u2028-\u202e]/u.test(name),
  'Expected one line of visible text',
);

/** Accepts a handle as people write it: "@Ada_L" is "ada_l". */
export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .min(3)
  .max(MAX_HANDLE_LENGTH)
  .regex(/^[a-z0-9_]+$/, 'Expected only letters, digits and underscores');

/** "José O'Neill" gives "jose_oneill". Empty for a name without Latin letters or digits. */
export function suggestHandle(displayName: string): string {
  return displayName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9\s_-]/g, '')
    .replace(/[\s_-]+/g, '_')
    .slice(0, MAX_HANDLE_LENGTH)
    .replace(/^_|_$/g, '');
}

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    handle: handleSchema,
    photoUrl: z.string().max(2000).nullable().describe('A URL that POST /media gave this user'),
    homeName: createTextSchema(1, 300).nullable(),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    mutedNotificationTypes: z
      .array(notificationTypeSchema)
      .max(notificationTypeSchema.options.length),
  })
  .partial()
  .refine(
    ({ homeLat, homeLng }) => typeof homeLat === typeof homeLng,
    'Expected homeLat and homeLng together',
  );
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
