import { facilitySchema, getDestination } from '@marram/core';
import {
  generateEnglishName,
  generateFrenchName,
  generateGermanName,
  generateJapaneseName,
  generateSpanishName,
} from './clubNames';
import { DETAIL, type SampleClub, type SampleCourse } from './clubRows';
import { pickBoolean, pickFloat, pickInteger, pickOne, random } from './random';
import type { Town } from './towns';

const MIN_TOWN_POPULATION = 15_000;
const COURSE_NAMES = ['Heath', 'Lakes', 'Meadow', 'North', 'Old', 'Ridge', 'South', 'Valley'];

const COUNTRIES = [
  { code: 'US', clubCount: 1400, unit: 'yd', generateName: generateEnglishName },
  { code: 'GB', clubCount: 380, unit: 'yd', generateName: generateEnglishName },
  { code: 'CA', clubCount: 120, unit: 'yd', generateName: generateEnglishName },
  { code: 'IE', clubCount: 30, unit: 'yd', generateName: generateEnglishName },
  { code: 'AU', clubCount: 120, unit: 'm', generateName: generateEnglishName },
  { code: 'NZ', clubCount: 30, unit: 'm', generateName: generateEnglishName },
  { code: 'DE', clubCount: 120, unit: 'm', generateName: generateGermanName },
  { code: 'FR', clubCount: 100, unit: 'm', generateName: generateFrenchName },
  { code: 'ES', clubCount: 80, unit: 'm', generateName: generateSpanishName },
  { code: 'JP', clubCount: 120, unit: 'yd', generateName: generateJapaneseName },
] as const;

/** North America reserves 555-0100 to 555-0199 for fiction. */
export function generatePhoneNumber(): string {
  return `+1 831 555 0${pickInteger(100, 199)}`;
}

export function generateArchitectName(): string {
  return `${random.person.firstName()} ${random.person.lastName()}`;
}

function generateCourses(clubName: string): SampleCourse[] {
  const names = pickBoolean(0.12)
    ? random.helpers.arrayElements(COURSE_NAMES, { min: 2, max: 3 })
    : [clubName];
  return names.map((name) => ({
    id: random.string.uuid(),
    name,
    holeCount: pickBoolean(0.75) ? 18 : 9,
    kind: pickBoolean(0.87) ? 'full' : pickOne(['executive', 'par3']),
  }));
}

function generateClub(town: Town, { unit, generateName }: (typeof COUNTRIES)[number]): SampleClub {
  const id = random.string.uuid();
  const name = generateName();
  const detail = random.helpers.weightedArrayElement([
    { value: DETAIL.nameOnly, weight: 12 },
    { value: DETAIL.holeCount, weight: 10 },
    { value: DETAIL.pars, weight: 23 },
    { value: DETAIL.teeSets, weight: 35 },
    { value: DETAIL.lines, weight: 20 },
  ]);
  const isKnown = (probability: number) => detail > DETAIL.nameOnly && pickBoolean(probability);

  return {
    id,
    name,
    ...getDestination(town, pickFloat(0, 360), pickFloat(0.5, 2.5)),
    town: town.name,
    regionCode: town.regionCode,
    country: town.country,
    timeZone: town.timeZone,
    accessType: isKnown(0.92)
      ? pickOne(['public', 'public', 'public', 'semi_private', 'private', 'resort'])
      : null,
    description: null,
    facilities: isKnown(0.75) ? facilitySchema.options.filter(() => pickBoolean(0.55)) : [],
    phone: town.country === 'US' && isKnown(0.8) ? generatePhoneNumber() : null,
    website: isKnown(0.7) ? `https://club-${id.slice(0, 8)}.example` : null,
    bookingUrl: null,
    architect: isKnown(0.4) ? generateArchitectName() : null,
    yearBuilt: isKnown(0.6) ? pickInteger(1890, 2020) : null,
    courses: generateCourses(name),
    detail,
    unit,
    quality: pickFloat(2.8, 4.9),
  };
}

export function generateInventedClubs(towns: Town[]): SampleClub[] {
  return COUNTRIES.flatMap((country) => {
    const candidates = towns.filter(
      (town) => town.country === country.code && town.population >= MIN_TOWN_POPULATION,
    );
    return random.helpers
      .arrayElements(candidates, country.clubCount)
      .map((town) => generateClub(town, country));
  });
}
