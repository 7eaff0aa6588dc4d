import {
  dateSchema,
  getDistanceKm,
  getTeeSheetChannel,
  NEW_FEEDS_CHANNEL_PREFIX,
  TEE_SHEET_CHANNEL_PREFIX,
  type TeeSheetEvent,
  teeTimeAreaQuerySchema,
} from '@marram/core';
import { z } from 'zod';
import { findSheet, type SheetChange, sheetChangedTopic, type StoredSheet } from '../db/teeSheets';
import { InvalidInputError } from '../errors';
import type { LiveFeedFactory } from './feed';

// Events are published under the lower-case id, so an upper-case channel would receive none.
const channelIdSchema = z.guid().lowercase();
const sheetChannelSchema = z.tuple([channelIdSchema, dateSchema]);

function getChannelArguments(channel: string): string[] {
  return channel.split(':').slice(1);
}

/** The events from change.baseVersion to the sheet's version, which can be several writes later. */
function createFrame(sheet: StoredSheet, change: SheetChange): TeeSheetEvent[] {
  const { version, status, checkedAt } = sheet;
  const changes = sheet.changedSlotIds.slice(0, version - change.baseVersion);
  const slotsById = new Map(sheet.slots.map((slot) => [slot.id, slot]));
  const header = { courseId: change.courseId, date: change.date, version };

  const slotEvents = [...new Set(changes.flat())].map((slotId): TeeSheetEvent => {
    const slot = slotsById.get(slotId);
    return slot
      ? { type: 'slot_upsert', ...header, slot }
      : { type: 'slot_remove', ...header, slotId };
  });
  const baseVersion = version - changes.length;
  const isSoldOut = status === 'open' && sheet.slots.length === 0;
  return [
    ...slotEvents,
    { type: 'sheet_checked', ...header, baseVersion, status, isSoldOut, checkedAt },
  ];
}

const createTeeSheetFeed: LiveFeedFactory = ({ changes, db }, publisher) => {
  changes.subscribe(sheetChangedTopic, async (change) => {
    const channel = getTeeSheetChannel(change.courseId, change.date);
    if (!publisher.hasSubscribers(channel)) return;
    const sheet = await findSheet(db, change);
    if (sheet) publisher.publish(channel, createFrame(sheet, change));
  });

  return {
    prefix: TEE_SHEET_CHANNEL_PREFIX,
    authorize(channel) {
      if (sheetChannelSchema.safeParse(getChannelArguments(channel)).success) return;
      throw new InvalidInputError(
        `channel: Expected ${TEE_SHEET_CHANNEL_PREFIX}:<courseId>:<date>`,
      );
    },
  };
};

/** A club's or a course's id, or an area. Undefined for a malformed channel. */
function parseNewFeedsChannel(channel: string) {
  const channelArguments = getChannelArguments(channel);
  if (channelArguments.length !== 3) return channelIdSchema.safeParse(channelArguments.join()).data;
  const [lat, lng, radiusKm] = channelArguments;
  return teeTimeAreaQuerySchema.safeParse({ near: `${lat},${lng}`, radiusKm }).data;
}

function isInChannelScope(channel: string, change: SheetChange): boolean {
  const scope = parseNewFeedsChannel(channel);
  if (typeof scope === 'object') return getDistanceKm(scope.near, change) <= scope.radiusKm;
  return scope === change.clubId || scope === change.courseId;
}

const createNewFeedsFeed: LiveFeedFactory = ({ changes }, publisher) => {
  changes.subscribe(sheetChangedTopic, (change) => {
    if (!change.isNewFeed) return;
    for (const channel of publisher.getChannels(NEW_FEEDS_CHANNEL_PREFIX)) {
      if (!isInChannelScope(channel, change)) continue;
      publisher.publish(channel, [{ type: 'feed_started', courseId: change.courseId }]);
    }
  });

  return {
    prefix: NEW_FEEDS_CHANNEL_PREFIX,
    authorize(channel) {
      if (parseNewFeedsChannel(channel) !== undefined) return;
      throw new InvalidInputError(
        `channel: Expected ${NEW_FEEDS_CHANNEL_PREFIX}: and an id, or <lat>:<lng>:<radiusKm>`,
      );
    },
  };
};

export const teeTimeFeeds = [createTeeSheetFeed, createNewFeedsFeed];
