import { describe, expect, test } from 'vitest';
import { buildCatalogue } from './buildCatalogue';
import {
  createOsmHoles,
  createOsmOutline,
  createScorecard,
  formatGeoJson,
  formatOpenGolfApi,
  formatRankingCsv,
  OTHER_PARS,
  PARS,
  STROKE_INDEXES,
} from './sourceFiles';

const HERON_CREEK = 'Heron Creek Golf Club';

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

  test('a card at two distant courses stays only with its original row', () => {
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

  test('neither of two entries that match one course is linked', () => {
    const { notes } = buildCatalogue(CLUBS, formatRankingCsv(['Ploverfield', 'Ploverfield CC']));
    expect(notes.map(({ reason }) => reason)).toEqual(Array(2).fill('Ranking entry not linked'));
  });
});
