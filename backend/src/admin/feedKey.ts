import { idSchema } from '@marram/core';
import { Command } from 'commander';
import type { Database } from '../db/database';
import { deleteFeedKey, findFeedClub } from '../db/feedKeys';
import { StartupError } from '../errors';
import { createFeedKey } from '../services/feedKeys';
import { runWithDatabase } from './database';

async function getClub(db: Database, clubId: string) {
  const club = idSchema.safeParse(clubId).success ? await findFeedClub(db, clubId) : null;
  if (!club) throw new StartupError(`No club has the id "${clubId}".`);
  return club;
}

async function printNewKey(db: Database, clubId: string): Promise<void> {
  const { name, bookingUrl, phone } = await getClub(db, clubId);
  if (bookingUrl === null && phone === null) {
    console.warn(
      `Warning: ${name} has no booking link or phone number for golfers to book with. ` +
        'Set clubs.booking_url or clubs.phone, or send a bookingUrl with every slot.',
    );
  }
  const key = await createFeedKey(db, clubId);
  console.log(`Feed key for ${name}. It replaces any earlier key and is shown only once:\n${key}`);
}

async function revokeKey(db: Database, clubId: string): Promise<void> {
  const { name } = await getClub(db, clubId);
  const hadKey = await deleteFeedKey(db, clubId);
  console.log(hadKey ? `Revoked the feed key of ${name}.` : `${name} has no feed key.`);
}

export const feedKeyCommands = [
  new Command('feed-key')
    .description("create a club's tee-time feed key, ending its previous one")
    .argument('<clubId>', 'the id of a row in the clubs table')
    .option('--revoke', 'only end the current key')
    .action((clubId: string, options: { revoke?: true }) =>
      runWithDatabase((db) => (options.revoke ? revokeKey(db, clubId) : printNewKey(db, clubId))),
    ),
];
