import { matchListings } from '../../src/catalogue/match';
import { matchRankings } from '../../src/catalogue/match/rankings';
import { normalizeListings } from '../../src/catalogue/normalize';
import { Gazetteer } from '../../src/catalogue/normalize/gazetteer';
import { readSourceText } from '../../src/catalogue/read/files';
import { toClubRow } from '../../src/catalogue/store/clubRows';
import { toCourseRow } from '../../src/catalogue/store/courseRows';
import { createPosition } from './sourceFiles';

const TOWN = { postcode: null, country: 'US', population: 5000, timeZone: 'America/Chicago' };
const gazetteer = new Gazetteer(
  [
    { ...TOWN, name: 'Alderton', region: 'Kansas', regionCode: 'KS', ...createPosition(2) },
    {
      ...TOWN,
      name: 'Birchby',
      postcode: '68000',
      region: 'Nebraska',
      regionCode: 'NE',
      ...createPosition(300),
    },
  ],
  new Set(['America/Chicago']),
);

/** Runs every stage of the import but the database's. */
export function buildCatalogue(...texts: string[]) {
  const data = { listing: [], hole: [], shape: [], ranking: [] };
  for (const record of texts.flatMap((text) => readSourceText(text).rows))
    data[record.kind].unshift(record.data);
  const notes = [];
  const clubs = matchListings(normalizeListings(data, gazetteer, notes), notes);
  const rankings = matchRankings(data.ranking, clubs, gazetteer, notes);
  const rows = clubs.map((club) => ({
    ...toClubRow(club, '', gazetteer, notes),
    courses: club.courses.map((course) => ({
      ...course,
      ...toCourseRow(course, club, new Map()),
      rank: rankings[0]?.entries.find((entry) => entry.course === course)?.rank,
    })),
  }));
  return { clubs: rows, courses: rows.flatMap((club) => club.courses), notes };
}

export function listCourseNames(...texts: string[]) {
  return buildCatalogue(...texts).clubs.map((club) => club.courses.map(({ name }) => name).sort());
}
