import {
  listEditedCourses,
  listLinks,
  listPlaces,
  listRecords,
  listTimeZones,
  pinEditedRows,
  pinReferencedRows,
} from '../db/catalogue';
import type { Queryable } from '../db/database';
import { matchListings } from './match';
import { matchRankings } from './match/rankings';
import { EMPTY_CARD, type Listing, type Note, type SourceData } from './model';
import { normalizeListings } from './normalize';
import { Gazetteer } from './normalize/gazetteer';
import { storeCatalogue } from './store';

async function loadSourceData(db: Queryable): Promise<SourceData> {
  return {
    listing: await listRecords(db, 'listing'),
    hole: await listRecords(db, 'hole'),
    shape: await listRecords(db, 'shape'),
    ranking: await listRecords(db, 'ranking'),
  };
}

/** Derives the catalogue from every record ever imported, so the order of imports does not matter. */
export async function rebuildCatalogue(
  db: Queryable,
  notes: Note[],
  onProgress: (message: string) => void,
) {
  await pinEditedRows(db);
  await pinReferencedRows(db);
  const editedCourses = await listEditedCourses(db);
  const links = new Map(
    [...(await listLinks(db)), ...editedCourses].map((link) => [link.key, link]),
  );
  const data = await loadSourceData(db);
  const gazetteer = new Gazetteer(await listPlaces(db), await listTimeZones(db));

  onProgress('Normalising');
  const sourceListings = normalizeListings(data, gazetteer, notes);
  const editedListings = editedCourses.map(({ key, name, courseName, lat, lng }): Listing => {
    return { key, source: 'database', name, courseName, lat, lng, details: {}, card: EMPTY_CARD };
  });
  const listings = [...sourceListings, ...editedListings].map((listing) => {
    const link = links.get(listing.key);
    return {
      ...listing,
      pinnedClubId: link?.isClubPinned ? link.clubId : undefined,
      pinnedCourseId: (link?.isCoursePinned && link.courseId) || undefined,
    };
  });

  onProgress('Matching');
  const clubs = matchListings(listings, notes);
  const rankings = matchRankings(data.ranking, clubs, gazetteer, notes);

  onProgress('Storing');
  const changes = await storeCatalogue(db, { clubs, rankings, links, gazetteer }, notes);
  return { changes, mergedRowCount: listings.length - clubs.length };
}
