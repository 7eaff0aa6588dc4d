import type { Locality } from './schemas';

/** "Bethpage · Black", or the club's name alone when the course repeats it. */
export function formatCourseTitle(course: { name: string; clubName: string }): string {
  return course.name === course.clubName ? course.clubName : `${course.clubName} · ${course.name}`;
}

/** "Monterey, CA" or "St Andrews, Scotland". Empty when nothing is known. */
export function formatLocality({ town, region, regionCode, country }: Locality): string {
  const parts = new Set([town, regionCode ?? region ?? country]);
  return [...parts].filter((part) => part !== null).join(', ');
}
