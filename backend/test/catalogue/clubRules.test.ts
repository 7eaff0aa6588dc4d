import { describe, expect, test } from 'vitest';
import { buildCatalogue, listCourseNames } from './buildCatalogue';
import {
  createOsmPoint,
  createPosition,
  createScorecard,
  formatGeoJson,
  formatOpenGolfApi,
  formatScorecardCsv,
  OTHER_PARS,
  PARS,
} from './sourceFiles';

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

  test('a row far from its address joins the mapped club of the same name there', () => {
    const { clubs } = buildCatalogue(
      formatOpenGolfApi([MISPLACED]),
      formatGeoJson([createOsmPoint({ name: HERON_CREEK, northKm: 305 })]),
    );
    expect(clubs).toMatchObject([{ ...createPosition(305), source_codes: ['opengolfapi', 'osm'] }]);
  });

  test('a row far from its address and without a mapped match moves to its postcode', () => {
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

  test('a phone number that two distant clubs share is set aside', () => {
    const phone = '620-555-0142';
    const rows = [
      { name: HERON_CREEK, phone },
      { name: 'Plover Golf Club', phone, northKm: 300 },
    ];
    expect(buildCatalogue(formatOpenGolfApi(rows)).clubs.filter((club) => club.phone)).toEqual([]);
  });
});
