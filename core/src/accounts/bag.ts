import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';

/** Well above the 14 that the Rules of Golf allow in a round, to leave room for spares. */
export const MAX_BAG_CLUBS = 60;
export const MAX_CLUBS_PER_ROUND = 14;
export const MAX_BAG_MARKING_LENGTH = 4;
export const MAX_BAG_TEXT_LENGTH = 60;
export const MAX_LOFT_DEGREES = 80;

export const bagClubTypeSchema = z.enum(['driver', 'wood', 'hybrid', 'iron', 'wedge', 'putter']);

export const bagClubFieldsSchema = z.object({
  type: bagClubTypeSchema,
  marking: createTextSchema(0, MAX_BAG_MARKING_LENGTH).describe('As on the sole: "7", "PW"'),
  brand: createTextSchema(0, MAX_BAG_TEXT_LENGTH),
  model: createTextSchema(0, MAX_BAG_TEXT_LENGTH),
  loft: z.number().min(0).max(MAX_LOFT_DEGREES).nullable(),
});
export type BagClubFields = z.infer<typeof bagClubFieldsSchema>;

export const bagClubUpdateSchema = bagClubFieldsSchema.partial();

const { type, marking, brand, model, loft } = bagClubFieldsSchema.shape;
export const newBagClubSchema = z.object({
  id: idSchema,
  type,
  marking: marking.default(''),
  brand: brand.default(''),
  model: model.default(''),
  loft: loft.default(null),
});
export type NewBagClub = z.infer<typeof newBagClubSchema>;

/** Unknown ids are ignored. Clubs that are not listed follow the listed ones. */
export const bagOrderSchema = z.object({ ids: z.array(idSchema).max(2 * MAX_BAG_CLUBS) });

export const bagClubSchema = bagClubFieldsSchema.extend({
  id: idSchema,
  userId: idSchema,
  position: z.int(),
});
export type BagClub = z.infer<typeof bagClubSchema>;

export const bagSchema = z.object({ clubs: z.array(bagClubSchema) });
export type Bag = z.infer<typeof bagSchema>;
