import type { TableRow } from '../../db/catalogue';
import { sumValues } from '../collections';
import { isMainCourseName } from '../match/courses';
import type { Club, Course } from '../match/model';
import type { HoleValues } from '../model';
import { createName, isSameName, type Name } from '../names/compare';
import { hasCourseSuffix } from '../names/split';
import { countKnown, fillGaps } from '../normalize/cards';
import type { RowIds } from './ids';

/** "Eighteen Hole at Cherry Hills Country Club" is simply Cherry Hills Country Club. */
function usesClubName(name: Name, { name: clubName, courses }: Club): boolean {
  if (!/golf|club|resort/i.test(clubName)) return false;
  if (courses.length === 1) return isMainCourseName(name) || isSameName(name, createName(clubName));
  const mainCourses = courses.filter((course) => !course.name || isMainCourseName(course.name));
  return isMainCourseName(name) && mainCourses.length === 1 && name.key !== 'championship';
}

/** "Old Course" and "New Course", or "North" and "South", but no mix of the two forms in one club. */
function formatCourseName({ name, sourceCodes }: Course, club: Club): string {
  if (name && sourceCodes.includes('editor')) return name.text;
  if (!name || usesClubName(name, club)) return club.name;
  const keepsSuffix = club.courses.every(
    (course) => !course.name || hasCourseSuffix(course.name.text),
  );
  const text = name.text
    .replace(/^the (?=.+ course$)/i, '')
    .replace(/^course (no\.? ?)?(?=\d)/i, 'No. ');
  return keepsSuffix ? text : text.replace(/(?<!^the) (golf )?course$/i, '');
}

export function toCourseRow(course: Course, club: Club, ids: RowIds): TableRow<'courses'> {
  const [firstNine, secondNine] = course.nines ?? [];
  return {
    id: ids.get(course),
    club_id: ids.get(club),
    name: formatCourseName(course, club),
    holes: course.card.holeCount,
    par: course.card.par,
    length_yards: course.card.lengthYards,
    lat: course.lat,
    lng: course.lng,
    first_nine_id: firstNine && ids.get(firstNine),
    second_nine_id: secondNine && ids.get(secondNine),
    source_codes: course.sourceCodes,
  };
}

/** A hole of which nothing is known has no row. */
export function toHoleRows(course: Course, ids: RowIds): TableRow<'holes'>[] {
  const { card, lines } = course;
  const length = Math.min(card.holeCount ?? Infinity, Math.max(card.pars.length, lines.length));
  return Array.from({ length }, (_, index) => ({
    course_id: ids.get(course),
    number: index + 1,
    par: card.pars[index],
    stroke_index: card.strokeIndexes[index],
    line: lines[index],
  })).filter((hole) => hole.par ?? hole.stroke_index ?? hole.line);
}

export function toTeeSetRows(course: Course, ids: RowIds): TableRow<'tee_sets'>[] {
  const { holeCount, pars, strokeIndexes } = course.card;
  /** Null where the tee adds nothing to the course's own holes. */
  function toColumn(values: HoleValues, courseValues: HoleValues = []) {
    const addsValues = values.some(
      (value, index) => value !== null && value !== courseValues[index],
    );
    return addsValues ? fillGaps(values, Array<null>(holeCount ?? 0).fill(null)) : null;
  }
  return course.teeSets.map((teeSet) => ({
    course_id: ids.get(course),
    name: teeSet.name,
    gender: teeSet.gender,
    unit: teeSet.unit,
    rating: teeSet.rating,
    slope: teeSet.slope,
    par: countKnown(teeSet.pars) === holeCount ? sumValues(teeSet.pars) : null,
    lengths: toColumn(teeSet.lengths),
    pars: toColumn(teeSet.pars, pars),
    stroke_indexes: toColumn(teeSet.strokeIndexes, strokeIndexes),
  }));
}
