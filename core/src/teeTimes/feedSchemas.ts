import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, timestampSchema } from '../common';
import {
  cartPolicySchema,
  clockTimeSchema,
  currencyCodeSchema,
  MAX_PARTY_SIZE,
  partySizeSchema,
  priceCentsSchema,
  rateHolesSchema,
  slotIdSchema,
  teeSheetStatusSchema,
} from './schemas';

export const MAX_SLOTS_PER_DAY = 500;
export const MAX_RATES_PER_SLOT = 8;
const MAX_FEED_NOTICES = 20;

const feedRateSchema = z.object({
  holes: rateHolesSchema.nullable().default(null),
  priceCents: priceCentsSchema.nullable().default(null),
  cart: cartPolicySchema.nullable().default(null),
  cartCents: priceCentsSchema.nullable().default(null),
});

export const feedSlotSchema = z.object({
  id: slotIdSchema,
  time: clockTimeSchema,
  openSpots: z.int().min(0).max(MAX_PARTY_SIZE),
  minPlayers: partySizeSchema.default(1),
  startHole: z.int().min(1).max(36).nullable().default(null),
  bookingUrl: z
    .string()
    .max(1000)
    .regex(/^https:\/\/[^\s/?#@\\]+([/?#]\S*)?$/, 'Expected a link that starts with https://')
    .nullable()
    .default(null),
  rates: z.array(feedRateSchema).max(MAX_RATES_PER_SLOT).default([]),
});
export type FeedSlot = z.infer<typeof feedSlotSchema>;
export type FeedSlotInput = z.input<typeof feedSlotSchema>;

const feedSlotsSchema = z.array(feedSlotSchema).max(MAX_SLOTS_PER_DAY);

const feedBatchSchema = z.object({
  generatedAt: timestampSchema.refine(
    (timestamp) => timestamp >= '1970',
    'Expected a time in 1970 or later',
  ),
  currency: currencyCodeSchema.optional(),
});

export const feedDaySchema = feedBatchSchema
  .extend({ status: teeSheetStatusSchema.default('open'), slots: feedSlotsSchema.optional() })
  // A misspelled "slots" key must not empty the day.
  .refine(({ status, slots }) => status !== 'open' || slots !== undefined, {
    path: ['slots'],
    message: 'Expected the slots of an open day, or [] if it is sold out',
  });
export type FeedDay = z.infer<typeof feedDaySchema>;

export const feedDayPatchSchema = feedBatchSchema.extend({
  upsert: feedSlotsSchema.default([]),
  remove: z.array(slotIdSchema).max(MAX_SLOTS_PER_DAY).default([]),
});
export type FeedDayPatch = z.infer<typeof feedDayPatchSchema>;

export const feedReceiptSchema = z.object({
  date: dateSchema,
  status: teeSheetStatusSchema,
  version: z.int(),
  checkedAt: timestampSchema,
  openSlotCount: z.int(),
  changedSlotCount: z.int(),
});
export type FeedReceipt = z.infer<typeof feedReceiptSchema>;

export const feedCourseSchema = z.object({
  id: idSchema,
  name: z.string(),
  holes: z.int().nullable(),
  timeZone: z.string(),
});
export type FeedCourse = z.infer<typeof feedCourseSchema>;

const feedNoticeSchema = z
  .object({ text: createTextSchema(1, 200), startsOn: dateSchema, endsOn: dateSchema })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    path: ['endsOn'],
    message: 'Expected a date no earlier than startsOn',
  });
export type FeedNotice = z.infer<typeof feedNoticeSchema>;

export const feedNoticesSchema = z.object({
  notices: z.array(feedNoticeSchema).max(MAX_FEED_NOTICES),
});
