import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { importCatalogue } from '../../src/catalogue';
import { selectAlternateNames } from '../../src/catalogue/read/alternateNames';
import { readSourceText } from '../../src/catalogue/read/files';
import {
  formatOpenGolfApi,
  formatRankingCsv,
  formatScorecardCsv,
  GEONAMES_FILES,
  PARS,
} from './sourceFiles';
import { createCatalogue } from './support';

const RELEASE = formatOpenGolfApi([{ name: 'Heron Creek Golf Club' }]);
const SCORECARD = formatScorecardCsv([{}]);

test.each([
  ['a truncated line of NDJSON', `${RELEASE}\n${RELEASE.slice(0, 40)}`, 'Line 2: Invalid JSON'],
  ['GeoJSON without golf features', '{"features":[]}', 'No feature is tagged'],
  [
    'a short GeoNames line',
    `${GEONAMES_FILES['cities500.txt']}\n3\tCedar`,
    'Line 3: Expected 18 columns',
  ],
  ['a tee sheet', 'date,time,spots\n2027-05-15,07:40,4', 'Unknown format'],
  ['a club without a longitude column', 'name,lat\nHeron,38.5', 'Row 1, column "lng"'],
  ['a latitude of 98', 'name,lat,lng\nHeron,98,38.5', 'Row 2, column "lat"'],
  [
    'an unknown facility',
    'name,lat,lng,facilities\nHeron,38,-98,bar|sauna',
    'Row 2, column "facilities"',
  ],
  [
    'a link that is not http',
    'name,lat,lng,website\nHeron,38,-98,ftp://heron.example',
    'Row 2, column "website"',
  ],
  ['a filler phone number', 'name,lat,lng,phone\nHeron,38,-98,9999999999', 'Row 2, column "phone"'],
  ['a slope of 500', formatScorecardCsv([{ slope: 500 }]), 'Row 2, column "slope"'],
  ['two slopes for one tee', SCORECARD.replace('128,yd,3,', '129,yd,3,'), 'Row 4, column "slope"'],
  ['a repeated hole', SCORECARD.replace('yd,3,', 'yd,2,'), 'Row 4, column "hole"'],
  ['a rank of 101', formatRankingCsv(Array(101).fill('Heron')), 'Row 102, column "rank"'],
])('refuses %s', (_description, text, expectedMessage) => {
  expect(() => readSourceText(text)).toThrow(expectedMessage);
});

test.each([
  [{ name: 'Reiherstadt', country: 'DE', population: 900_000 }, ['Heronburg']],
  [{ name: 'Reiherstadt', country: 'DE', population: 900 }, []],
  [{ name: 'Reiherstadt', country: 'JP', population: 900 }, ['青鷺']],
])('%j keeps the alternate names %j', (town, expected) => {
  expect(selectAlternateNames(town, town.name, 'RHS,Heronburg,qing lu,青鷺')).toEqual(expected);
});

test('a club CSV fills every column', async () => {
  const catalogue = await createCatalogue();
  await catalogue.importFiles({
    ...GEONAMES_FILES,
    'clubs.csv':
      'Name;Lat;Lng;Access;Holes;Address;Phone;Website;Booking URL;Facilities;Description;Photo URLs\r\n' +
      'Heron Creek;38,5;-98;Semi-private;27;1 Heron Rd;(620) 555-0142;heron.example;https://heron.example/book;' +
      'Range | Pro shop;"Two\r\nlines";https://heron.example/1.jpg|https://heron.example/2.jpg',
  });
  expect(await catalogue.listClubs()).toMatchObject([
    {
      name: 'Heron Creek',
      lat: 38.5,
      accessType: 'semi_private',
      address: '1 Heron Rd',
      town: 'Alderton',
      region: 'Kansas',
      phone: '(620) 555-0142',
      website: 'https://heron.example',
      bookingUrl: 'https://heron.example/book',
      facilities: ['range', 'pro_shop'],
      description: 'Two\nlines',
      photoUrls: ['https://heron.example/1.jpg', 'https://heron.example/2.jpg'],
      sourceCodes: ['editor'],
    },
  ]);
  expect(await catalogue.listCourses()).toMatchObject([
    { name: 'Heron Creek', holes: 27, par: null },
  ]);
});

test("a tee set stores its own pars only where they differ from the course's", async () => {
  const catalogue = await createCatalogue();
  const womensPars = PARS.with(0, 5);
  await catalogue.importFiles({
    'cards.csv': formatScorecardCsv([
      {},
      { gender: 'women', pars: womensPars, rating: '', slope: '' },
    ]),
  });
  const teeSets = await catalogue.db.queryRows(
    sql`SELECT par, pars, rating, slope FROM tee_sets ORDER BY gender`,
  );
  expect(teeSets).toEqual([
    { par: 72, pars: null, rating: 71.2, slope: 128 },
    { par: 73, pars: womensPars, rating: null, slope: null },
  ]);
});

test('a directory imports its data files, gzipped or not, and skips its documents', async () => {
  const catalogue = await createCatalogue();
  const paths = await catalogue.writeFiles({
    'a.ndjson.gz': gzipSync(RELEASE),
    'b.CSV': SCORECARD,
    'README.md': '# Data',
    'readme.txt': 'Terms',
  });
  expect(await importCatalogue(catalogue.db, [catalogue.directory])).toMatchObject({
    importedFiles: paths.slice(0, 2),
    refusedFiles: [],
  });
});

test('an import that fails at its last table stores nothing', async () => {
  const catalogue = await createCatalogue();
  await catalogue.db.execute(
    sql`ALTER TABLE ranking_entries ADD CONSTRAINT always_fails CHECK (false)`,
  );
  const files = {
    ...GEONAMES_FILES,
    'us.ndjson': RELEASE,
    'top.csv': formatRankingCsv(['Heron Creek']),
  };
  await expect(catalogue.importFiles(files)).rejects.toThrow('always_fails');
  const rows = await catalogue.db.queryRows(sql`
    SELECT FROM clubs UNION ALL SELECT FROM places UNION ALL SELECT FROM imported.records`);
  expect(rows).toEqual([]);
});

test('the import command stores the good file, nothing of the refused one, and exits with 1', async () => {
  const catalogue = await createCatalogue();
  const paths = await catalogue.writeFiles({
    'us.ndjson': RELEASE,
    'clubs.csv': 'name,lat,lng\nPlover,39,-98\nCurlew,north,-98',
  });
  const result = await promisify(execFile)('npm', ['run', 'admin', '--', 'import', ...paths], {
    env: { ...process.env, DATABASE_URL: catalogue.url },
  }).catch((error) => error);
  expect(result).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('clubs: 1 added'),
    stderr: expect.stringContaining('clubs.csv: Row 3, column "lat"'),
  });
  expect(await catalogue.listClubs()).toMatchObject([{ name: 'Heron Creek Golf Club' }]);
});
