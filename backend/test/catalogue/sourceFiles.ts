// Builders of invented source files in each publisher's format.

export const PARS = [4, 5, 3, 4, 4, 3, 4, 5, 4, 4, 3, 5, 4, 4, 3, 4, 4, 5];
export const OTHER_PARS = [5, 4, 4, 3, 5, 4, 3, 4, 4, 3, 4, 4, 5, 3, 4, 5, 4, 4];
export const STROKE_INDEXES = [7, 3, 15, 1, 11, 17, 5, 9, 13, 8, 16, 4, 2, 12, 18, 6, 10, 14];

const KM_PER_DEGREE = 111.2;

/** A point `northKm` north of the fixtures' origin, which is in Kansas. */
export function createPosition(northKm = 0) {
  return { lat: Number((38.5 + northKm / KM_PER_DEGREE).toFixed(6)), lng: -98 };
}

function toGeoJsonPosition({ lat, lng }) {
  return [lng, lat];
}

export function createScorecard({ pars = PARS, indexes = STROKE_INDEXES, missingHoles = [] } = {}) {
  return {
    par: pars.reduce((total, par) => total + par),
    scorecard: pars
      .map((par, index) => ({ hole: index + 1, par, handicap_index: indexes[index] }))
      .filter(({ hole }) => !missingHoles.includes(hole)),
  };
}

export function formatOpenGolfApi(rows) {
  const features = rows.map(
    ({ northKm, position = createPosition(northKm), ...properties }, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toGeoJsonPosition(position) },
      properties: {
        id: `row-${index}`,
        country: 'US',
        updated_at: '2026-04-01T00:00:00Z',
        ...properties,
      },
    }),
  );
  return features.map((feature) => JSON.stringify(feature)).join('\n');
}

export function createOsmPoint({ northKm = 0, ...tags }) {
  return {
    type: 'Feature',
    properties: { leisure: 'golf_course', ...tags },
    geometry: { type: 'Point', coordinates: toGeoJsonPosition(createPosition(northKm)) },
  };
}

/** A rectangle that reaches 0.5 km north and south of its centre. */
export function createOsmOutline({ northKm = 0, ...tags }) {
  const [south, north] = [-0.5, 0.5].map((offset) => createPosition(northKm + offset).lat);
  const ring = [
    [-98.01, south],
    [-97.99, south],
    [-97.99, north],
    [-98.01, north],
    [-98.01, south],
  ];
  return { ...createOsmPoint(tags), geometry: { type: 'Polygon', coordinates: [ring] } };
}

/** Parallel holes that run north to greens at `northKm`, each as long as its par suggests. */
export function createOsmHoles({ northKm = 0, pars = PARS, ...tags } = {}) {
  return pars.map((par, index) => ({
    type: 'Feature',
    properties: { golf: 'hole', ref: String(index + 1), par: String(par), ...tags },
    geometry: {
      type: 'LineString',
      coordinates: [northKm - 0.16 * (par - 2), northKm].map((km) => [
        -98.009 + index / 1000,
        createPosition(km).lat,
      ]),
    },
  }));
}

export function formatGeoJson(features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function formatTowns(towns) {
  const lines = towns.map(
    ({ name, northKm, region = 'KS', timeZone = 'America/Chicago' }, index) => {
      const { lat, lng } = createPosition(northKm);
      return `${index + 1}\t${name}\t${name}\t\t${lat}\t${lng}\tP\tPPL\tUS\t\t${region}\t\t\t\t5000\t\t0\t${timeZone}\t2020-01-01`;
    },
  );
  return lines.join('\n');
}

export const GEONAMES_FILES = {
  'admin1CodesASCII.txt': 'US.KS\tKansas\nUS.NE\tNebraska',
  'cities500.txt': formatTowns([
    { name: 'Alderton', northKm: 2 },
    { name: 'Birchby', northKm: 300, region: 'NE', timeZone: 'America/Denver' },
  ]),
  'US.txt': `US\t68000\tBirchby\tNebraska\tNE\t\t\t\t\t${createPosition(300).lat}\t-98\t4`,
};

export function formatScorecardCsv(tees) {
  const lines = tees.flatMap(
    ({
      club = 'Heron Creek Golf Club',
      course = club,
      northKm,
      tee = 'Blue',
      gender = 'men',
      rating = 71.2,
      slope = 128,
      pars = PARS,
    }) => {
      const { lat, lng } = createPosition(northKm);
      return pars.map((par, index) =>
        [
          club,
          lat,
          lng,
          course,
          tee,
          gender,
          rating,
          slope,
          'yd',
          index + 1,
          par,
          STROKE_INDEXES[index],
          95 * par,
        ].join(),
      );
    },
  );
  return [
    'club,lat,lng,course,tee,gender,rating,slope,unit,hole,par,stroke_index,length',
    ...lines,
  ].join('\n');
}

/** Ranks follow the order of `courseNames`. Each entry is placed by its town only. */
export function formatRankingCsv(courseNames, town = 'Alderton') {
  const lines = courseNames.map(
    (name, index) => `Prairie 100,Fairway Weekly,2026,${index + 1},${name},${town},KS,US,,`,
  );
  return ['list,publisher,year,rank,course,city,region,country,lat,lng', ...lines].join('\n');
}
