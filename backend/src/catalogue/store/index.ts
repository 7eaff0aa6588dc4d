import {
  type CatalogueRows,
  findRankingListId,
  type ListingLink,
  mergeCatalogueRows,
  upsertLinks,
} from '../../db/catalogue';
import type { Queryable } from '../../db/database';
import { type Club, getSourceCodes } from '../match/model';
import type { MatchedRanking } from '../match/rankings';
import type { Note } from '../model';
import type { Gazetteer } from '../normalize/gazetteer';
import { toClubRow } from './clubRows';
import { toCourseRow, toHoleRows, toTeeSetRows } from './courseRows';
import { assignIds, createId, type RowIds } from './ids';

interface Catalogue {
  clubs: Club[];
  rankings: MatchedRanking[];
  links: ReadonlyMap<string, ListingLink>;
  gazetteer: Gazetteer;
}

async function toRankingRows(db: Queryable, rankings: MatchedRanking[], ids: RowIds) {
  const rows: Pick<CatalogueRows, 'ranking_lists' | 'ranking_entries'> = {
    ranking_lists: [],
    ranking_entries: [],
  };
  for (const { entries, ...list } of rankings) {
    const id =
      (await findRankingListId(db, list)) ??
      createId(`ranking:${list.publisher}:${list.name}:${list.year}`);
    rows.ranking_lists.push({ id, ...list });
    for (const { rank, course, name, town, region, country } of entries) {
      rows.ranking_entries.push({
        list_id: id,
        rank,
        course_id: course && ids.get(course),
        printed_name: name,
        printed_place: [town, region ?? country].filter(Boolean).join(', ') || null,
      });
    }
  }
  return rows;
}

function toLinkRows(club: Club, ids: RowIds) {
  const courseIds = new Map<string, string | undefined>([
    ...club.listings.map(({ key }) => [key, undefined] as const),
    ...club.courses.flatMap((course) => course.keys.map((key) => [key, ids.get(course)] as const)),
  ]);
  for (const { key, source } of club.listings) if (source === 'database') courseIds.delete(key);
  return [...courseIds].map(([key, courseId]) => ({
    key,
    club_id: ids.get(club),
    course_id: courseId,
  }));
}

/** Resolves to the number of changed rows in each table. */
export async function storeCatalogue(
  db: Queryable,
  { clubs, rankings, links, gazetteer }: Catalogue,
  notes: Note[],
) {
  const ids = assignIds(clubs, links);
  // A club or course that no file mentions was inserted in SQL, and is not the import's to write.
  const importedClubs = clubs.filter(({ listings }) => getSourceCodes(listings).length > 0);
  const getImportedCourses = (club: Club) =>
    club.courses.filter(({ sourceCodes }) => sourceCodes.length > 0);
  const courses = importedClubs.flatMap(getImportedCourses);

  await upsertLinks(
    db,
    importedClubs.flatMap((club) => toLinkRows(club, ids)),
  );
  return mergeCatalogueRows(db, {
    clubs: importedClubs.map((club) => toClubRow(club, ids.get(club), gazetteer, notes)),
    courses: importedClubs.flatMap((club) =>
      getImportedCourses(club).map((course) => toCourseRow(course, club, ids)),
    ),
    holes: courses.flatMap((course) => toHoleRows(course, ids)),
    tee_sets: courses.flatMap((course) => toTeeSetRows(course, ids)),
    course_shapes: courses
      .filter(({ shapes }) => shapes.length > 0)
      .map((course) => ({ course_id: ids.get(course), shapes: course.shapes })),
    ...(await toRankingRows(db, rankings, ids)),
  });
}
