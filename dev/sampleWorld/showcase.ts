import { accessTypeSchema, coordinatesSchema, facilitySchema } from '@marram/core';
import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { DETAIL, type SampleClub } from './clubRows';
import { generateArchitectName, generatePhoneNumber } from './inventedClubs';
import showcaseJson from './showcase.json' with { type: 'json' };

const showcaseEntrySchema = coordinatesSchema.extend({
  name: z.string(),
  town: z.string(),
  accessType: accessTypeSchema,
  quality: z.number(),
  yearBuilt: z.int(),
  description: z.string(),
  facilities: z.array(facilitySchema),
  hasFeed: z.boolean().default(true),
  // [name, hole count, kind]. A club's only course has no name of its own.
  courses: z.array(
    z.tuple([z.string().nullable(), z.int(), z.enum(['full', 'executive', 'par3'])]),
  ),
});

function getStableId(name: string): string {
  return createNameBasedUuid(`https://marram.test/showcase/${name}`, createNameBasedUuid.URL);
}

/** Twelve invented clubs around Monterey. Their ids are the same in every database. */
export const SHOWCASE = z
  .array(showcaseEntrySchema)
  .parse(showcaseJson)
  .map((entry) => ({
    ...entry,
    id: getStableId(entry.name),
    courses: entry.courses.map(([name, holeCount, kind]) => ({
      id: getStableId(`${entry.name}/${name}`),
      name: name ?? entry.name,
      holeCount,
      kind,
    })),
  }));

export function generateShowcaseClubs(): SampleClub[] {
  return SHOWCASE.map(({ hasFeed, ...club }) => {
    const website = `https://${club.name.toLowerCase().replaceAll(' ', '-')}.example`;
    return {
      ...club,
      regionCode: 'CA',
      country: 'US',
      timeZone: 'America/Los_Angeles',
      phone: generatePhoneNumber(),
      website,
      bookingUrl: hasFeed ? `${website}/book` : null,
      architect: generateArchitectName(),
      detail: DETAIL.shapes,
      unit: 'yd',
    };
  });
}
