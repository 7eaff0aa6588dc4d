import { countries } from 'countries-list';
import type { Locality } from './schemas';

export const COUNTRY_NAMES_BY_CODE = new Map(
  Object.entries(countries).map(([code, { name }]) => [code, name]),
);

export function getCountryName(code: string | null): string | null {
  return code === null ? null : (COUNTRY_NAMES_BY_CODE.get(code) ?? code);
}

/** "Bethpage · Black", or the club's name alone when the course repeats it. */
export function formatCourseTitle(course: { name: string; clubName: string }): string {
  return course.name === course.clubName ? course.clubName : `${course.clubName} · ${course.name}`;
}

/** "Monterey, CA" or "St Andrews, Scotland". Empty when nothing is known. */
export function formatLocality({ town, region, regionCode, country }: Locality): string {
  const parts = new Set([town, regionCode ?? region ?? getCountryName(country)]);
  return [...parts].filter((part) => part !== null).join(', ');
}
