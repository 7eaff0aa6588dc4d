import type { AccessType, Coordinates, Facility, LengthUnit } from '@marram/core';
import { type CourseKind, generateHoles, generateTeeSets, sumValues } from './cards';
import { generateRouting, getHoleLine, moveByMetres } from './routing';
import { type RowsByTable, SAMPLE_SOURCE } from './rows';
import { generateHoleShapes } from './shapes';

const COURSE_SPACING_METRES = 450;

/** How much is known about a club's courses. Each level includes the ones before it. */
export const DETAIL = { nameOnly: 0, holeCount: 1, pars: 2, teeSets: 3, lines: 4, shapes: 5 };

export interface SampleCourse {
  id: string;
  name: string;
  holeCount: number;
  kind: CourseKind;
}

export interface SampleClub extends Coordinates {
  id: string;
  name: string;
  town: string;
  regionCode: string | null;
  country: string;
  timeZone: string;
  accessType: AccessType | null;
  description: string | null;
  facilities: Facility[];
  phone: string | null;
  website: string | null;
  bookingUrl: string | null;
  architect: string | null;
  yearBuilt: number | null;
  courses: SampleCourse[];
  detail: number;
  unit: LengthUnit;
  /** The mean of the club's generated review stars. */
  quality: number;
}

function generateCourseRows(club: SampleClub, course: SampleCourse, index: number): RowsByTable {
  const { id: courseId, name, holeCount, kind } = course;
  const { detail } = club;
  const position = moveByMetres(club, 110, index * COURSE_SPACING_METRES);
  const holes = detail >= DETAIL.pars ? generateHoles(holeCount, kind) : [];
  const teeSets = detail >= DETAIL.teeSets ? generateTeeSets(holes, kind, club.unit) : [];
  const routes = detail >= DETAIL.lines ? generateRouting(position, holes) : [];
  const lines = routes.map(getHoleLine);

  return {
    courses: [
      {
        id: courseId,
        clubId: club.id,
        name,
        holes: detail >= DETAIL.holeCount ? holeCount : null,
        par: holes.length > 0 ? sumValues(holes.map((hole) => hole.par)) : null,
        sourceCodes: [SAMPLE_SOURCE.code],
        ...position,
      },
    ],
    holes: holes.map(({ number, par, strokeIndex }) => ({
      courseId,
      number,
      par,
      strokeIndex,
      line: lines[number - 1] ?? null,
    })),
    tee_sets: teeSets.map((teeSet) => ({ ...teeSet, courseId, sourceCode: SAMPLE_SOURCE.code })),
    course_shapes:
      detail >= DETAIL.shapes ? [{ courseId, shapes: routes.flatMap(generateHoleShapes) }] : [],
  };
}

export function generateClubRows(club: SampleClub): RowsByTable[] {
  const { courses, detail, unit, quality, ...columns } = club;
  return [
    { clubs: [{ ...columns, sourceCodes: [SAMPLE_SOURCE.code] }] },
    ...courses.map((course, index) => generateCourseRows(club, course, index)),
  ];
}
