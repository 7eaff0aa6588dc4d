import type { Coordinates } from '@marram/core';
import type { Place } from '../../db/catalogue';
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
import { isLayoutName, type NameSplit, splitName } from '../names/split';
import { foldText } from '../names/words';
import { type Gazetteer, TOWN_RADIUS_KM } from '../normalize/gazetteer';
import { SpatialIndex } from '../spatialIndex';
import { isMainCourseName } from './courses';
import type { Club, Course } from './model';

// Equal names match anywhere within TOWN_RADIUS_KM. Names that are only similar must lie closer.
const LOOSE_POSITION_RADIUS_KM = 3;
const LOOSE_TOWN_RADIUS_KM = 10;

// Added to the similarity of the names, to choose among equally similar ones.
const COURSE_NAME_BONUS = 0.4;
const CLUB_KIND_BONUS = 0.2;
const PROXIMITY_BONUS = 0.1;

export interface MatchedRanking extends Ranking {
  entries: (RankingEntry & { course: Course | null })[];
}

interface Match {
  course: Course | undefined;
  score: number;
}

function isInRegion(place: Place | undefined, entry: RankingEntry): boolean {
  const region = foldText(entry.region ?? '').replaceAll('.', '');
  return [place?.region, place?.regionCode].some((text) => text && foldText(text) === region);
}

/** The entry's position, or else every town that fits its town, region and country. */
function findCenters(entry: RankingEntry, gazetteer: Gazetteer): Coordinates[] {
  if (entry.position) return [entry.position];
  const towns = gazetteer.findByName(entry.town ?? '');
  const townsInCountry = towns.filter(({ country }) => country === entry.country?.toUpperCase());
  // Where addresses have no region code, a ranking can name a county that the gazetteer lacks.
  return (townsInCountry.length > 0 ? townsInCountry : towns).filter(
    (town) =>
      !entry.region || isInRegion(town, entry) || (!town.regionCode && townsInCountry.length > 0),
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

/** "Pacific Dunes", "Pinehurst No. 2". */
function matchCourseName(name: Name, club: Club): Match[] {
  return club.courses.map((course) => {
    const names = course.listings.map((listing) => listing.course && listing.fullName);
    const similarity = compareWithAny(name, [course.name, ...names]);
    return { course, score: similarity >= Similarity.typo ? similarity + COURSE_NAME_BONUS : 0 };
  });
}

/** "Oakmont Country Club". */
function matchClubName(name: Name, club: Club): Match {
  const similarity = compareWithAny(
    name,
    club.listings.map((listing) => listing.club),
  );
  const isSameKind =
    /club/i.test(name.text) && isCountryClub(createName(club.name)) === isCountryClub(name);
  return {
    course: findMainCourse(club),
    score: similarity && similarity + (isSameKind ? CLUB_KIND_BONUS : 0),
  };
}

/** "Merion Golf Club (East)". The catalogue can also hold such a course as a club of its own. */
function matchBothNames(name: Name, split: NameSplit, club: Club): Match {
  const courseName = createName(split.course);
  const course = findUniqueBest(club.courses, (other) => compareWithCourse(courseName, other));
  if (course) {
    const similarity = compareWithAny(
      createName(split.club),
      club.listings.map((listing) => listing.club),
    );
    return { course, score: similarity && similarity + COURSE_NAME_BONUS };
  }
  const { words } = createName(club.name);
  const isNamedAfterCourse =
    !isLayoutName(split.course) &&
    courseName.words.every((word) => words.includes(word)) &&
    words.every((word) => name.words.includes(word));
  return { course: getOnlyItem(club.courses), score: isNamedAfterCourse ? Similarity.subset : 0 };
}

/** The ways in which the printed name can be a course of `club`. */
function listMatches(name: Name, club: Club): Match[] {
  const split = splitName(name.text);
  const clubMatch = matchClubName(name, club);
  const matches = matchCourseName(name, club);
  if (split) matches.push(matchBothNames(name, split, club));
  // "Medinah (No. 3)" is not linked to a course known only as Medinah, which can be No. 1.
  if (!split || clubMatch.score >= Similarity.typo) matches.push(clubMatch);
  return matches.filter(({ score }) => score > 0);
}

function selectCourse(matches: readonly Match[]): Course | undefined {
  const bestCourses = new Set(findBest(matches, ({ score }) => score).map(({ course }) => course));
  return getOnlyItem([...bestCourses]);
}

function createCourseFinder(clubs: readonly Club[], gazetteer: Gazetteer) {
  const clubIndex = new SpatialIndex(clubs);
  return (entry: RankingEntry): Course | undefined => {
    const name = createName(entry.name);
    const centers = findCenters(entry, gazetteer);
    const findClubsWithin = (radiusKm: number) => [
      ...new Set(centers.flatMap((center) => clubIndex.findWithin(center, radiusKm))),
    ];
    const findClubsInRegion = () =>
      clubs
        .filter(({ listings }) => listings[0].club.words.every((word) => name.words.includes(word)))
        .filter((club) => isInRegion(gazetteer.findNearby(club)[0], entry));

    const exactMatches = (
      centers.length > 0 ? findClubsWithin(TOWN_RADIUS_KM) : findClubsInRegion()
    )
      .flatMap((club) => listMatches(name, club))
      .filter(({ score }) => score >= Similarity.same);
    const nearbyMatches = findClubsWithin(
      entry.position ? LOOSE_POSITION_RADIUS_KM : LOOSE_TOWN_RADIUS_KM,
    )
      .flatMap((club) => listMatches(name, club))
      .map(({ course, score }) => ({ course, score: score + PROXIMITY_BONUS }));
    return selectCourse([...exactMatches, ...nearbyMatches]);
  };
}

/** Links each entry to the one course that fits it. If two entries match one course, neither is linked. */
export function matchRankings(
  rankings: readonly Ranking[],
  clubs: readonly Club[],
  gazetteer: Gazetteer,
  notes: Note[],
): MatchedRanking[] {
  const findCourse = createCourseFinder(clubs, gazetteer);
  return rankings.map((ranking) => {
    const courses = ranking.entries.map(findCourse);
    const matchesByCourse = groupBy(courses, (course) => course);
    const entries = ranking.entries.map((entry, index) => {
      const course = courses[index];
      if (course && matchesByCourse.get(course)?.length === 1) return { ...entry, course };
      const subject = `${ranking.publisher} ${ranking.name} ${ranking.year}, no. ${entry.rank}: ${entry.name}`;
      notes.push({ reason: 'Ranking entry not linked', subject });
      return { ...entry, course: null };
    });
    return { ...ranking, entries };
  });
}
