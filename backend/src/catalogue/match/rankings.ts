import type { Coordinates } from '@marram/core';
import { findBest, findUniqueBest, getOnlyItem, groupBy, isPresent } from '../collections';
import type { Note, Ranking, RankingEntry } from '../model';
import {
  compareNames,
  createName,
  isCountryClub,
  isShortCourse,
  type Name,
  Similarity,
} from '../names/compare';
import { splitName } from '../names/split';
import { foldText } from '../names/words';
import { type Gazetteer, TOWN_RADIUS_KM } from '../normalize/gazetteer';
import { SpatialIndex } from '../spatialIndex';
import { isMainCourseName } from './courses';
import type { Club, Course } from './model';

// Equal names match far from the entry's place; names that are only similar match close to it.
const POSITION_RADII_KM = { exact: 15, loose: 3 };
const TOWN_RADII_KM = { exact: TOWN_RADIUS_KM, loose: 10 };

export interface MatchedRanking extends Ranking {
  entries: (RankingEntry & { course: Course | null })[];
}

interface Match {
  course: Course | undefined;
  score: number;
}

function findCenters(entry: RankingEntry, gazetteer: Gazetteer): Coordinates[] {
  if (entry.position) return [entry.position];
  const region = foldText(entry.region ?? '').replaceAll('.', '');
  const towns = gazetteer.findByName(entry.town ?? '');
  const townsInCountry = towns.filter(({ country }) => country === entry.country?.toUpperCase());
  return (townsInCountry.length > 0 ? townsInCountry : towns).filter(
    (town) =>
      !region || [town.region, town.regionCode].some((text) => foldText(text ?? '') === region),
  );
}

function compareWithAny(name: Name, others: readonly (Name | null)[]): number {
  const best = Math.max(0, ...others.filter(isPresent).map((other) => compareNames(name, other)));
  return best >= Similarity.subset ? best : 0;
}

function compareWithCourse(name: Name, course: Course): number {
  return compareWithAny(name, [course.name, ...course.listings.map((listing) => listing.course)]);
}

/** The course that the club's name alone stands for. */
function findMainCourse({ courses }: Club): Course | undefined {
  const fullCourses = courses.filter(
    ({ name, card }) => !name || (!isShortCourse(name) && (card.par ?? 72) > 60),
  );
  return (
    getOnlyItem(fullCourses) ??
    getOnlyItem(fullCourses.filter(({ name }) => !name || isMainCourseName(name)))
  );
}

/** The ways in which the printed name can be a course of `club`. */
function listMatches(printedName: string, club: Club): Match[] {
  const fullName = createName(printedName);
  const clubNames = club.listings.map((listing) => listing.club);
  const split = splitName(printedName);
  const matches = club.courses.map((course): Match => {
    const names = [
      course.name,
      ...course.listings.map((listing) => listing.course && listing.fullName),
    ];
    const score = compareWithAny(fullName, names);
    return { course, score: score >= Similarity.typo ? score + 0.2 : 0 };
  });

  const wholeScore = compareWithAny(fullName, clubNames);
  if (!split || wholeScore >= Similarity.typo) {
    const isSameKind = clubNames.some((name) => isCountryClub(name) === isCountryClub(fullName));
    const kindBonus = isSameKind && /club/i.test(printedName) ? 0.1 : 0;
    matches.push({ course: findMainCourse(club), score: wholeScore && wholeScore + kindBonus });
  }
  if (split) {
    const courseName = createName(split.course);
    const course = findUniqueBest(club.courses, (candidate) =>
      compareWithCourse(courseName, candidate),
    );
    if (course) matches.push({ course, score: compareWithAny(createName(split.club), clubNames) });
  }
  return matches.filter(({ score }) => score > 0);
}

function findCourse(entry: RankingEntry, clubIndex: SpatialIndex<Club>, gazetteer: Gazetteer) {
  const radiiKm = entry.position ? POSITION_RADII_KM : TOWN_RADII_KM;
  const centers = findCenters(entry, gazetteer);
  const findMatches = (radiusKm: number) =>
    [...new Set(centers.flatMap((center) => clubIndex.findWithin(center, radiusKm)))].flatMap(
      (club) => listMatches(entry.name, club),
    );
  const matches = [
    ...findMatches(radiiKm.exact).filter(({ score }) => score >= Similarity.same),
    ...findMatches(radiiKm.loose).map((match) => ({ ...match, score: match.score + 0.05 })),
  ];
  const bestCourses = new Set(findBest(matches, ({ score }) => score).map(({ course }) => course));
  return getOnlyItem([...bestCourses]);
}

/** Links each entry to the one course that fits it. A course that two entries claim goes to neither. */
export function matchRankings(
  rankings: readonly Ranking[],
  clubs: readonly Club[],
  gazetteer: Gazetteer,
  notes: Note[],
): MatchedRanking[] {
  const clubIndex = new SpatialIndex(clubs);
  return rankings.map((ranking) => {
    const courses = ranking.entries.map((entry) => findCourse(entry, clubIndex, gazetteer));
    const claims = groupBy(courses, (course) => course);
    const entries = ranking.entries.map((entry, index) => {
      const course = courses[index];
      if (course && claims.get(course)?.length === 1) return { ...entry, course };
      const subject = `${ranking.publisher} ${ranking.name} ${ranking.year}, no. ${entry.rank}: ${entry.name}`;
      notes.push({ reason: 'Ranking entry not linked', subject });
      return { ...entry, course: null };
    });
    return { ...ranking, entries };
  });
}
