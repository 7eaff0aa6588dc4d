import { describe, expect, test } from 'vitest';
import { matchListings } from '../../src/catalogue/match';
import { matchRankings } from '../../src/catalogue/match/rankings';
import { normalizeListings } from '../../src/catalogue/normalize';
import { Gazetteer } from '../../src/catalogue/normalize/gazetteer';
import { readSourceText } from '../../src/catalogue/read/files';
import { toClubRow } from '../../src/catalogue/store/clubRows';
import { toCourseRow } from '../../src/catalogue/store/courseRows';
import {
  createOsmHoles,
  createOsmOutline,
  createOsmPoint,
  createPosition,
  createScorecard,
  formatGeoJson,
  formatOpenGolfApi,
  formatRankingCsv,
  formatScorecardCsv,
  OTHER_PARS,
  PARS,
  STROKE_INDEXES,
} from './sourceFiles';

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
function buildCatalogue(...texts: string[]) {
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

function listCourseNames(...texts: string[]) {
  return buildCatalogue(...texts).clubs.map((club) => club.courses.map(({ name }) => name).sort());
}

const HERON_CREEK = 'Heron Creek Golf Club';

describe('names', () => {
  test.each([
    ['Heron Beach Golf Linkstm', 'Heron Beach Golf Links'],
    ['Alders Golf Club The', 'The Alders Golf Club'],
    ['Tpc Heron Creek', 'TPC Heron Creek'],
    ['Mcallister Golf Country Club', 'McAllister Golf & Country Club'],
    ['Country Club Of The Plains', 'Country Club of the Plains'],
    ['Miller S Crossing Golf Club Inc', "Miller's Crossing Golf Club"],
  ])('%s reads as %s', (name, expected) => {
    expect(buildCatalogue(formatOpenGolfApi([{ name }])).clubs[0].name).toBe(expected);
  });

  test('takes lost punctuation from OpenStreetMap', () => {
    const { clubs } = buildCatalogue(
      formatOpenGolfApi([{ name: 'Herons Nest Golf Club' }]),
      formatGeoJson([createOsmPoint({ name: "Heron's Nest Golf Course" })]),
    );
    expect(clubs.map(({ name }) => name)).toEqual(["Heron's Nest Golf Club"]);
  });

  test("keeps an editor's name as typed", () => {
    expect(buildCatalogue('name,lat,lng\nMini Golf At Tpc,38.5,-98').clubs[0].name).toBe(
      'Mini Golf At Tpc',
    );
  });

  test.each([
    'Heron Driving Range',
    'Pirate Mini-Golf',
    'Hole 7',
    'Golf Course',
    'Heron Links (closed)',
    '青鷺パークゴルフ場',
    'Par 3 Course',
  ])('sets aside %s', (name) => {
    expect(buildCatalogue(formatGeoJson([createOsmPoint({ name })])).clubs).toEqual([]);
  });

  test.each([
    'Webbed Foot Golf Club',
    'Knoll Top Golf Course',
    'Heron Golf Course and Driving Range',
    'The Country Club',
  ])('keeps %s', (name) => {
    expect(buildCatalogue(formatGeoJson([createOsmPoint({ name })])).clubs).toHaveLength(1);
  });
});

describe('clubs and courses', () => {
  test.each([
    [
      ['Black At Heron State Park Golf Course', 'Red At Heron State Park Golf Course'],
      ['Black', 'Red'],
    ],
    [
      ['Heron Resort Country Club No 1', 'Heron Resort Country Club No 2'],
      ['No. 1', 'No. 2'],
    ],
    [
      ['Tpc Heron Stadium Course', 'Tpc Heron Marsh Course'],
      ['Marsh Course', 'Stadium Course'],
    ],
    [
      ['Heron Golf Club (East)', 'Heron Golf Club - West'],
      ['East', 'West'],
    ],
    [
      ['Heron Golf Club', 'Heron Golf Club Par 3 Course'],
      ['Heron Golf Club', 'Par 3 Course'],
    ],
  ])('%j is one club', (names, expected) => {
    const rows = names.map((name, index) => ({ name, northKm: index }));
    expect(listCourseNames(formatOpenGolfApi(rows))).toEqual([expected]);
  });

  test('courses that name no club join their operator', () => {
    const features = ['Old Course', 'Jubilee Course'].map((name) =>
      createOsmPoint({ name, operator: 'Alderton Links Trust' }),
    );
    expect(buildCatalogue(formatGeoJson(features)).clubs).toMatchObject([
      { name: 'Alderton Links', courses: [{}, {}] },
    ]);
  });

  test('one course from several rows and sources is one course', () => {
    const name = 'Black At Heron State Park Golf Course';
    const features = ['Heron Black', 'Heron State Park Golf Courses'].map((name) =>
      createOsmPoint({ name, northKm: 0.8 }),
    );
    expect(
      listCourseNames(formatOpenGolfApi([{ name }, { name }]), formatGeoJson(features)),
    ).toEqual([['Black']]);
  });

  test.each([
    ['namesakes 8 km apart', { name: HERON_CREEK }, { name: HERON_CREEK, northKm: 8 }],
    ['unrelated names at one point', { name: HERON_CREEK }, { name: 'Plover Creek Golf Club' }],
    [
      'a golf club and a country club',
      { name: HERON_CREEK },
      { name: 'The Country Club At Heron Creek', northKm: 0.9 },
    ],
    [
      'a club and a resort with their own websites',
      { name: 'Heron Island Club River Course', website: 'https://club.example' },
      { name: 'Ocean At Heron Island Golf Resort', website: 'https://resort.example', northKm: 2 },
    ],
  ])('keeps apart %s', (_description, first, second) => {
    expect(buildCatalogue(formatOpenGolfApi([first, second])).clubs).toHaveLength(2);
  });

  const NINES = { Oak: PARS.slice(0, 9), 'Fox Run': PARS.slice(9), Elm: OTHER_PARS.slice(0, 9) };
  const PAIRS = formatOpenGolfApi(
    [
      ['Oak', 'Fox Run'],
      ['Fox Run', 'Elm'],
      ['Elm', 'Oak'],
    ].map(([first, second]) => ({
      name: `${HERON_CREEK} ${first} ${second}`,
      ...createScorecard({ pars: [...NINES[first], ...NINES[second]] }),
    })),
  );

  test('three pairs of nines make 27 physical holes', () => {
    const nines = buildCatalogue(PAIRS).courses.filter((course) => !course.nines);
    expect(Object.fromEntries(nines.map(({ name, card }) => [name, card.pars]))).toEqual(NINES);
  });

  test('courses that merely share words are not pairs of nines', () => {
    const names = ['Heron Dunes', 'Heron Trails', 'Ocean Dunes'];
    const rows = names.map((name) => ({ name: `${name} At Alderton Golf Resort` }));
    expect(listCourseNames(formatOpenGolfApi(rows))).toEqual([names]);
  });

  test("an editor's nine replaces the pars of the pairs that contradict it", () => {
    const pars = OTHER_PARS.slice(9);
    const { courses } = buildCatalogue(
      PAIRS,
      formatScorecardCsv([{ club: 'Omni Heron Creek', course: 'Oak', rating: 35, pars }]),
    );
    expect(courses.find(({ name }) => name === 'Elm / Oak').card.pars).toEqual([
      ...NINES.Elm,
      ...pars,
    ]);
  });
});

describe('positions', () => {
  const MISPLACED = { name: HERON_CREEK, city: 'Birchby', postal_code: '68000', osm_id: 7 };

  test('the locality follows the position, not the stated town', () => {
    const { clubs } = buildCatalogue(
      formatOpenGolfApi([{ name: HERON_CREEK, city: 'Birchby', state: 'FL' }]),
    );
    expect(clubs).toMatchObject([
      { town: 'Alderton', region_code: 'KS', country: 'US', time_zone: 'America/Chicago' },
    ]);
  });

  test('a row at sea is set aside', () => {
    const catalogue = buildCatalogue(
      formatOpenGolfApi([{ name: HERON_CREEK, position: { lat: 34, lng: -60 } }]),
    );
    expect(catalogue).toMatchObject({
      clubs: [],
      notes: [{ reason: 'Row set aside: it lies at sea' }],
    });
  });

  test('a row far from its address joins its mapped namesake there', () => {
    const { clubs } = buildCatalogue(
      formatOpenGolfApi([MISPLACED]),
      formatGeoJson([createOsmPoint({ name: HERON_CREEK, northKm: 305 })]),
    );
    expect(clubs).toMatchObject([{ ...createPosition(305), source_codes: ['opengolfapi', 'osm'] }]);
  });

  test('a row far from its address and without a namesake moves to its postcode', () => {
    expect(buildCatalogue(formatOpenGolfApi([MISPLACED])).clubs).toMatchObject([
      createPosition(300),
    ]);
  });
});

describe('details', () => {
  test.each([
    [{ phone: '(620) 555-0142' }, { phone: '+1 620 555 0142' }],
    [{ phone: '6205550142' }, { phone: undefined }],
    [{ phone: '999-999-9999' }, { phone: undefined }],
    [{ website: 'www.heron.example/golf' }, { website: 'https://www.heron.example/golf' }],
    [{ website: 'javascript:alert(1)' }, { website: undefined }],
    [{ type: 'Public/Municipal' }, { access_type: 'public' }],
    [{ type: 'Private/Resort' }, { access_type: 'resort' }],
    [{ type: '72' }, { access_type: undefined }],
    [{ address: '1 Heron Rd, Alderton, KS 67000, USA' }, { address: '1 Heron Rd' }],
  ])('%j gives %j', (properties, expected) => {
    expect(
      buildCatalogue(formatOpenGolfApi([{ name: HERON_CREEK, ...properties }])).clubs,
    ).toMatchObject([expected]);
  });

  test('a phone number that stands at two distant clubs is set aside', () => {
    const phone = '620-555-0142';
    const rows = [
      { name: HERON_CREEK, phone },
      { name: 'Plover Golf Club', phone, northKm: 300 },
    ];
    expect(buildCatalogue(formatOpenGolfApi(rows)).clubs.filter((club) => club.phone)).toEqual([]);
  });
});

describe('cards', () => {
  const createRelease = (properties) => formatOpenGolfApi([{ name: HERON_CREEK, ...properties }]);
  const buildCard = (...texts: string[]) => buildCatalogue(...texts).courses[0].card;

  test('releases join hole by hole', () => {
    const releases = [
      [1, 18],
      [5, 9],
    ].map((missingHoles) => createRelease(createScorecard({ missingHoles })));
    expect(buildCard(...releases)).toMatchObject({
      holeCount: 18,
      pars: PARS,
      strokeIndexes: STROKE_INDEXES,
    });
  });

  test('the newest release wins, even if it is imported first', () => {
    const newer = createRelease({
      ...createScorecard({ pars: OTHER_PARS }),
      updated_at: '2026-05-01T00:00:00Z',
    });
    expect(buildCard(newer, createRelease(createScorecard())).pars).toEqual(OTHER_PARS);
  });

  test('a partial card keeps its gaps and its totals', () => {
    const card = buildCard(
      createRelease({ ...createScorecard({ missingHoles: [2] }), holes: 17, total_yardage: 6500 }),
    );
    expect(card).toMatchObject({
      holeCount: 18,
      par: 72,
      lengthYards: 6500,
      pars: PARS.with(1, null),
    });
  });

  test('a row without a card has no hole count', () => {
    expect(buildCard(createRelease({ holes: 11 })).holeCount).toBeUndefined();
  });

  test('pars that do not add up are set aside', () => {
    expect(buildCard(createRelease({ ...createScorecard(), par: 70 })).pars).toEqual([]);
  });

  test('repeated stroke indexes are set aside, and the pars kept', () => {
    const card = buildCard(createRelease(createScorecard({ indexes: STROKE_INDEXES.with(0, 3) })));
    expect(card).toMatchObject({ pars: PARS, strokeIndexes: [] });
  });

  test('a card at two distant courses stays only with the row that brought it', () => {
    const rows = [
      { name: HERON_CREEK },
      { name: 'Heron Hills Golf Club', osm_id: 7, northKm: 300 },
    ];
    const { courses } = buildCatalogue(
      formatOpenGolfApi(rows.map((row) => ({ ...row, ...createScorecard() }))),
    );
    expect(courses.map(({ card }) => card.pars)).toEqual([PARS, []]);
  });

  test('pars that are impossible for the mapped holes yield to the mapped pars', () => {
    const mapped = formatGeoJson([createOsmOutline({ name: HERON_CREEK }), ...createOsmHoles()]);
    expect(buildCard(createRelease(createScorecard({ pars: OTHER_PARS })), mapped).pars).toEqual(
      PARS,
    );
  });
});

describe('geometry', () => {
  const countLines = ({ courses }) =>
    Object.fromEntries(courses.map(({ name, lines }) => [name, lines.length]));

  test('a hole belongs to the outline that holds its green', () => {
    const outlines = [
      createOsmOutline({ name: 'Plover Golf Club' }),
      createOsmOutline({ name: HERON_CREEK, northKm: 1 }),
    ];
    const catalogue = buildCatalogue(
      formatGeoJson([...outlines, ...createOsmHoles({ northKm: 0.55 })]),
    );
    expect(countLines(catalogue)).toEqual({ [HERON_CREEK]: 18, 'Plover Golf Club': 0 });
  });

  test('holes without an outline join the nearby course that they name', () => {
    const rows = ['Black', 'Red'].map((course) => ({ name: `${course} At ${HERON_CREEK}` }));
    const holes = createOsmHoles({ 'golf:course:name': 'Red' });
    expect(countLines(buildCatalogue(formatOpenGolfApi(rows), formatGeoJson(holes)))).toEqual({
      Black: 0,
      Red: 18,
    });
  });

  test("holes in a whole club's outline go to the course with their pars", () => {
    const rows = [
      { name: `Lower At ${HERON_CREEK}`, ...createScorecard({ pars: OTHER_PARS }) },
      { name: `Upper At ${HERON_CREEK}`, ...createScorecard() },
    ];
    const mapped = formatGeoJson([createOsmOutline({ name: HERON_CREEK }), ...createOsmHoles()]);
    expect(countLines(buildCatalogue(formatOpenGolfApi(rows), mapped))).toEqual({
      Lower: 0,
      Upper: 18,
    });
  });

  test('a course gets the shapes along its holes only', () => {
    const createGreen = (northKm) => ({
      ...createOsmOutline({ northKm }),
      properties: { golf: 'green' },
    });
    const features = [
      createOsmOutline({ name: HERON_CREEK }),
      ...createOsmHoles(),
      createGreen(0),
      createGreen(2),
    ];
    expect(
      buildCatalogue(formatGeoJson(features)).courses[0].shapes.map(({ kind }) => kind),
    ).toEqual(['outline', 'green']);
  });
});

describe('rankings', () => {
  const CLUBS = formatOpenGolfApi(
    [
      'East At Heron Creek Golf Club',
      'Sandpiper Dunes At Heron Creek Golf Club',
      'Ploverfield Country Club',
    ].map((name) => ({ name })),
  );
  const findRankedName = (printedName, town?) =>
    buildCatalogue(CLUBS, formatRankingCsv([printedName], town)).courses.find(({ rank }) => rank)
      ?.name;

  test.each([
    ['Heron Creek (East)', 'East'],
    ['Sandpiper Dunes', 'Sandpiper Dunes'],
    ['Ploverfeld', 'Ploverfield Country Club'],
  ])('links %s', (printedName, expected) => {
    expect(findRankedName(printedName)).toBe(expected);
  });

  test.each(['Heron Creek (West)', 'Heron Creek', 'Ploverfield (No. 3)', 'Curlew Point'])(
    'does not link %s',
    (printedName) => {
      expect(findRankedName(printedName)).toBeUndefined();
    },
  );

  test('an entry in an unknown town is linked to the only club of its name in the region', () => {
    expect(findRankedName('Ploverfield', 'Ploverfield')).toBe('Ploverfield Country Club');
  });

  test('a course that two entries claim goes to neither', () => {
    const { notes } = buildCatalogue(CLUBS, formatRankingCsv(['Ploverfield', 'Ploverfield CC']));
    expect(notes.map(({ reason }) => reason)).toEqual(Array(2).fill('Ranking entry not linked'));
  });
});
