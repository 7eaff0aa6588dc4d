import type { CatalogueRows, RankingListId, TableRow } from '../../db/catalogue';
import { type Club, type Course, getSourceCodes } from '../match/model';
import type { MatchedRanking } from '../match/rankings';
import type { Note } from '../model';
import type { Gazetteer } from '../normalize/gazetteer';
import { toClubRow } from './clubRows';
import { toCourseRow, toHoleRows, toTeeSetRows } from './courseRows';
import { assignIds, createId, type Links, type RowIds } from './ids';

interface Catalogue {
  clubs: Club[];
  rankings: MatchedRanking[];
  links: Links;
  rankingListIds: RankingListId[];
  gazetteer: Gazetteer;
}

function toRankingListRow({ name, publisher, year }: MatchedRanking, storedLists: RankingListId[]) {
  const stored = storedLists.find(
    (list) => list.name === name && list.publisher === publisher && list.year === year,
  );
  return {
    id: stored?.id ?? createId(`ranking:${publisher}:${name}:${year}`),
    name,
    publisher,
    year,
  };
}

function toRankingEntryRows(
  { entries }: MatchedRanking,
  listId: string,
  ids: RowIds,
): TableRow<'ranking_entries'>[] {
  return entries.map(({ rank, course, name, town, region, country }) => ({
    list_id: listId,
    rank,
    course_id: course && ids.get(course),
    printed_name: name,
    printed_place: [town, region ?? country].filter(Boolean).join(', ') || null,
  }));
}

function toLinkRows(club: Club, ids: RowIds) {
  const keys = new Set([
    ...club.listings.map(({ key }) => key),
    ...club.courses.flatMap((course) => course.keys),
  ]);
  return [...keys].map((key) => {
    const course = club.courses.find((candidate) => candidate.keys.includes(key));
    return { key, club_id: ids.get(club), course_id: course && ids.get(course) };
  });
}

// A club or course that no file mentions was inserted in SQL, and the import does not write it.

function isImportedClub({ listings }: Club): boolean {
  return getSourceCodes(listings).length > 0;
}

function getImportedCourses({ courses }: Club): Course[] {
  return courses.filter(({ sourceCodes }) => sourceCodes.length > 0);
}

export function buildRows(
  { clubs, rankings, links, rankingListIds, gazetteer }: Catalogue,
  notes: Note[],
) {
  const ids = assignIds(clubs, links);
  const importedClubs = clubs.filter(isImportedClub);
  const courses = importedClubs.flatMap(getImportedCourses);
  const lists = rankings.map((ranking) => ({
    ranking,
    row: toRankingListRow(ranking, rankingListIds),
  }));
  const rows: CatalogueRows = {
    clubs: importedClubs.map((club) => toClubRow(club, ids.get(club), gazetteer, notes)),
    courses: importedClubs.flatMap((club) =>
      getImportedCourses(club).map((course) => toCourseRow(course, club, ids)),
    ),
    holes: courses.flatMap((course) => toHoleRows(course, ids)),
    tee_sets: courses.flatMap((course) => toTeeSetRows(course, ids)),
    course_shapes: courses
      .filter(({ shapes }) => shapes.length > 0)
      .map((course) => ({ course_id: ids.get(course), shapes: course.shapes })),
    ranking_lists: lists.map(({ row }) => row),
    ranking_entries: lists.flatMap(({ ranking, row }) => toRankingEntryRows(ranking, row.id, ids)),
  };
  return { rows, linkRows: importedClubs.flatMap((club) => toLinkRows(club, ids)) };
}
