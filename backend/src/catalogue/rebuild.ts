import {
  type EditedCourse,
  listEditedCourses,
  type ListingLink,
  listLinks,
  listPlaces,
  listRankingListIds,
  listRecords,
  listTimeZones,
  mergeCatalogueRows,
  pinEditedRows,
  pinReferencedRows,
  publishPlaces,
  upsertLinks,
} from '../db/catalogue';
import type { Queryable } from '../db/database';
import { matchListings } from './match';
import type { Pins } from './match/model';
import { matchRankings } from './match/rankings';
import { EMPTY_CARD, type Listing, type Note, type SourceData } from './model';
import { normalizeListings } from './normalize';
import { Gazetteer } from './normalize/gazetteer';
import { buildRows } from './store';

export type ProgressListener = (message: string) => void;

async function loadInputs(db: Queryable) {
  const data: SourceData = {
    listing: await listRecords(db, 'listing'),
    hole: await listRecords(db, 'hole'),
    shape: await listRecords(db, 'shape'),
    ranking: await listRecords(db, 'ranking'),
  };
  const editedCourses = await listEditedCourses(db);
  const links = [...(await listLinks(db)), ...editedCourses];
  return {
    data,
    editedCourses,
    links: new Map(links.map((link) => [link.key, link])),
    rankingListIds: await listRankingListIds(db),
    gazetteer: new Gazetteer(await listPlaces(db), await listTimeZones(db)),
  };
}
type Inputs = Awaited<ReturnType<typeof loadInputs>>;

function toListing({ key, name, courseName, lat, lng }: EditedCourse): Listing {
  return { key, source: 'database', name, courseName, lat, lng, details: {}, card: EMPTY_CARD };
}

function toPins(link: ListingLink | undefined): Pins {
  return {
    pinnedClubId: link?.isClubPinned ? link.clubId : undefined,
    pinnedCourseId: link?.isCoursePinned ? (link.courseId ?? undefined) : undefined,
  };
}

function deriveRows(inputs: Inputs, notes: Note[], onProgress: ProgressListener) {
  const { data, editedCourses, links, gazetteer } = inputs;
  onProgress('Normalising');
  const listings = [...normalizeListings(data, gazetteer, notes), ...editedCourses.map(toListing)];
  onProgress('Matching');
  const clubs = matchListings(
    listings.map((listing) => ({ ...listing, ...toPins(links.get(listing.key)) })),
    notes,
  );
  const rankings = matchRankings(data.ranking, clubs, gazetteer, notes);
  return {
    ...buildRows({ ...inputs, clubs, rankings }, notes),
    mergedRowCount: listings.length - clubs.length,
  };
}

/** PostgreSQL indexes the new places while this process derives the rows: each takes about as long. */
async function deriveRowsAndPublishPlaces(
  db: Queryable,
  notes: Note[],
  onProgress: ProgressListener,
) {
  const inputs = await loadInputs(db);
  const placesPublished = publishPlaces(db);
  try {
    return deriveRows(inputs, notes, onProgress);
  } finally {
    await placesPublished;
  }
}

/** Derives the catalogue from every record ever imported, so the order of imports does not matter. */
export async function rebuildCatalogue(db: Queryable, notes: Note[], onProgress: ProgressListener) {
  await pinEditedRows(db);
  await pinReferencedRows(db);
  const { rows, linkRows, mergedRowCount } = await deriveRowsAndPublishPlaces(
    db,
    notes,
    onProgress,
  );
  onProgress('Storing');
  await upsertLinks(db, linkRows);
  return { changes: await mergeCatalogueRows(db, rows), mergedRowCount };
}
