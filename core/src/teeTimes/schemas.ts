import { z } from 'zod';
import { accessTypeSchema, starRatingSchema } from '../catalogue';
import { createNumberParameter, dateSchema, idSchema, timestampSchema } from '../common';
import { coordinatesSchema, nearParameter } from '../geo';

export const MAX_PARTY_SIZE = 4;
export const MAX_PRICE_CENTS = 2_000_000_000;
export const MIN_TEE_TIME_RADIUS_KM = 5;
export const MAX_TEE_TIME_RADIUS_KM = 100;
export const DEFAULT_TEE_TIME_RADIUS_KM = 40;

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time such as 07:40');
export const currencyCodeSchema = z
  .string()
  .regex(/^[A-Za-z]{3}$/, 'Expected a currency code such as USD')
  .toUpperCase();
/** Unique within its course and date. */
export const slotIdSchema = z.string().min(1).max(100);
export const partySizeSchema = z.int().min(1).max(MAX_PARTY_SIZE);
/** For one player, in the currency's smallest unit. */
export const priceCentsSchema = z.int().min(0).max(MAX_PRICE_CENTS);
export const rateHolesSchema = z.literal([9, 18], 'Expected 9 or 18');
export const cartPolicySchema = z.enum(['included', 'optional', 'none']);

export const teeSheetStatusSchema = z.enum(['open', 'closed', 'not_released']);
export type TeeSheetStatus = z.infer<typeof teeSheetStatusSchema>;

/** Null means that the club did not say. */
export const teeTimeRateSchema = z.object({
  holes: rateHolesSchema.nullable(),
  priceCents: priceCentsSchema.nullable(),
  cart: cartPolicySchema.nullable(),
  cartCents: priceCentsSchema.nullable(),
});
export type TeeTimeRate = z.infer<typeof teeTimeRateSchema>;

export const teeTimeSlotSchema = z.object({
  id: slotIdSchema,
  courseId: idSchema,
  startsAt: timestampSchema,
  time: clockTimeSchema.describe("startsAt on the course's clock"),
  openSpots: partySizeSchema,
  minPlayers: partySizeSchema,
  startHole: z.int().nullable(),
  priceCents: priceCentsSchema.nullable().describe('The lowest rate that fits the filters'),
  currency: currencyCodeSchema,
  rates: z.array(teeTimeRateSchema),
  bookingUrl: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type TeeTimeSlot = z.infer<typeof teeTimeSlotSchema>;

export const slotReferenceSchema = z.object({
  courseId: idSchema,
  date: dateSchema,
  slotId: slotIdSchema,
});
export type SlotReference = z.infer<typeof slotReferenceSchema>;

export const clubNoticeSchema = z.object({
  id: idSchema,
  text: z.string(),
  startsOn: dateSchema,
  endsOn: dateSchema,
});
export type ClubNotice = z.infer<typeof clubNoticeSchema>;

/** A date that the club never sent is "not_released" at version 0, with a null checkedAt. */
export const teeSheetSchema = z.object({
  courseId: idSchema,
  date: dateSchema,
  status: teeSheetStatusSchema,
  isSoldOut: z.boolean().describe('The day is open and the club lists no open slot on it'),
  checkedAt: timestampSchema.nullable(),
  version: z.int(),
  slots: z.array(teeTimeSlotSchema),
});
export type TeeSheet = z.infer<typeof teeSheetSchema>;

export const bookingContactSchema = z.object({
  bookingUrl: z.string().nullable(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
});
export type BookingContact = z.infer<typeof bookingContactSchema>;

export const courseTeeSheetSchema = teeSheetSchema.extend({
  ...coordinatesSchema.shape,
  ...bookingContactSchema.shape,
  clubId: idSchema,
  name: z.string(),
  clubName: z.string(),
  holes: z.int().nullable(),
  timeZone: z.string(),
  rating: starRatingSchema,
  notices: z.array(clubNoticeSchema).describe('The notices that cover the date'),
});
export type CourseTeeSheet = z.infer<typeof courseTeeSheetSchema>;

export const teeTimesResponseSchema = z.object({ courses: z.array(courseTeeSheetSchema) });
export type TeeTimesResponse = z.infer<typeof teeTimesResponseSchema>;

/** A club's unfiltered sheets for one date. `courses` is empty when the club has no feed. */
export const clubTeeTimesSchema = teeTimesResponseSchema.extend({ date: dateSchema });
export type ClubTeeSheets = z.infer<typeof clubTeeTimesSchema>;

export const teeTimeAreaQuerySchema = z.object({
  near: nearParameter,
  radiusKm: createNumberParameter(
    z.number().min(MIN_TEE_TIME_RADIUS_KM).max(MAX_TEE_TIME_RADIUS_KM),
  ).default(DEFAULT_TEE_TIME_RADIUS_KM),
});
export type TeeTimeArea = z.infer<typeof teeTimeAreaQuerySchema>;

/** Which courses a search covers. */
export type TeeTimeScope = TeeTimeArea | { clubId: string } | { courseId: string };

export const teeTimesQuerySchema = teeTimeAreaQuerySchema
  .extend({
    near: nearParameter.optional(),
    clubId: idSchema.optional(),
    courseId: idSchema.optional(),
    date: dateSchema,
    from: clockTimeSchema.optional(),
    to: clockTimeSchema.optional(),
    players: createNumberParameter(partySizeSchema).optional(),
    holes: createNumberParameter(z.number()).pipe(rateHolesSchema).optional(),
    maxPriceCents: createNumberParameter(priceCentsSchema).optional(),
    currency: currencyCodeSchema.optional(),
  })
  .refine(({ from, to }) => from === undefined || to === undefined || from <= to, {
    path: ['to'],
    message: 'Expected a time no earlier than "from"',
  });
export type TeeTimesQuery = z.infer<typeof teeTimesQuerySchema>;

/** The first few matching slots of a course, for a row in a list. */
export const nextTeeTimesSchema = z.object({
  courseId: idSchema,
  date: dateSchema,
  timeZone: z.string(),
  checkedAt: timestampSchema,
  slotCount: z.int().describe('All matching slots on the date'),
  slots: z.array(teeTimeSlotSchema),
});
export type NextTeeTimes = z.infer<typeof nextTeeTimesSchema>;

export const directBookingClubSchema = bookingContactSchema.extend({
  ...coordinatesSchema.shape,
  id: idSchema,
  name: z.string(),
  accessType: accessTypeSchema.nullable(),
  courses: z.array(z.object({ id: idSchema, name: z.string() })).describe('Those without a feed'),
  holes: z.int().nullable().describe('The physical holes of those courses'),
});
export type DirectBookingClub = z.infer<typeof directBookingClubSchema>;

export const directBookingResponseSchema = z.object({ clubs: z.array(directBookingClubSchema) });
export type DirectBookingResponse = z.infer<typeof directBookingResponseSchema>;
