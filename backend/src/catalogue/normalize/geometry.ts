import { type Coordinates, type CourseShape, type Position, toCoordinates } from '@marram/core';
import { findBest, groupBy, isPresent } from '../collections';
import { createNote, EMPTY_CARD, type HoleFeature, type Listing, type Note } from '../model';
import { getCenter, isEnclosed, listEdges } from '../polygons';
import { SpatialIndex } from '../spatialIndex';
import { countKnown, hasDuplicates } from './cards';

const SITE_RADIUS_KM = 3;
const SHAPE_RADIUS_KM = 0.12;
const SAMPLES_PER_SEGMENT = 8;

/** Positioned at its green end. */
type Hole = HoleFeature & Coordinates;

function isInsideOutline(point: Coordinates, { outline = [] }: Listing): boolean {
  return outline.some((ring) => isEnclosed(point, listEdges(ring)));
}

function toHole(feature: HoleFeature): Hole {
  return { ...feature, ...toCoordinates(feature.line.at(-1) as Position) };
}

function addHoles(listing: Listing, holes: readonly Hole[]): Listing {
  const holesByIndex: (Hole | undefined)[] = [];
  for (const hole of holes) holesByIndex[hole.number - 1] = hole;
  const isComplete = holes.length === holesByIndex.length && holes.length % 9 === 0;
  return {
    ...listing,
    lines: Array.from(holesByIndex, (hole) => hole?.line ?? null),
    card: {
      ...listing.card,
      holeCount: listing.card.holeCount ?? (isComplete ? holes.length : undefined),
      pars: Array.from(holesByIndex, (hole) => hole?.par ?? null),
      strokeIndexes: Array.from(holesByIndex, (hole) => hole?.strokeIndex ?? null),
    },
  };
}

/** A listing for holes that share a golf:course:name tag. `site` is the outline around them. */
function createNamedCourse(courseName: string, holes: readonly Hole[], site?: Listing): Listing {
  const center = getCenter(holes.flatMap(({ line }) => line));
  const siteKey = site?.key ?? `osm:${center.lat.toFixed(2)},${center.lng.toFixed(2)}`;
  const base = site ?? { source: 'osm', name: '', details: {} };
  return { ...base, ...center, key: `${siteKey}:${courseName}`, courseName, card: EMPTY_CARD };
}

/** One listing for each course among the holes of one site. */
function createCourses(holes: Hole[], site: Listing | undefined, notes: Note[]): Listing[] {
  return [...groupBy(holes, ({ courseName = '' }) => courseName)].flatMap(([name, courseHoles]) => {
    const listing = site && !name ? site : createNamedCourse(name || 'Unnamed', courseHoles, site);
    if (!site && !name) {
      notes.push(createNote('Holes set aside: no outline and no golf:course:name', listing));
    } else if (hasDuplicates(courseHoles.map(({ number }) => number))) {
      notes.push(createNote('Holes set aside: several courses without golf:course:name', listing));
    } else {
      return [addHoles(listing, courseHoles)];
    }
    return [];
  });
}

/** Groups the holes that lie in no outline by proximity. */
function groupBySite(holes: readonly Hole[]): Hole[][] {
  const index = new SpatialIndex(holes);
  const remaining = new Set(holes);
  const sites: Hole[][] = [];
  for (const hole of remaining) {
    const neighbors = index.findWithin(hole, SITE_RADIUS_KM);
    sites.push(
      neighbors.filter((other) => other.courseName === hole.courseName && remaining.delete(other)),
    );
  }
  return sites;
}

/** Gives each hole to the outline that holds its green. */
export function attachHoles(
  listings: Listing[],
  features: HoleFeature[],
  notes: Note[],
): Listing[] {
  const outlineIndex = new SpatialIndex(listings.filter(({ outline }) => outline));
  const holes = features.map(toHole).sort((a, b) => a.lat - b.lat || a.lng - b.lng);
  const containments = holes.flatMap((hole) =>
    outlineIndex
      .findWithin(hole, SITE_RADIUS_KM)
      .filter((site) => isInsideOutline(hole, site))
      .map((site) => ({ hole, site })),
  );
  const containmentsBySite = groupBy(containments, ({ site }) => site);
  const containmentsByHole = groupBy(containments, ({ hole }) => hole);
  // Of nested outlines, the inner one holds fewer greens.
  const findSite = (hole: Hole) =>
    findBest(
      containmentsByHole.get(hole) ?? [],
      ({ site }) => -(containmentsBySite.get(site)?.length ?? 0),
    )[0]?.site;

  const courses = [
    ...[...groupBy(holes, findSite)].flatMap(([site, siteHoles]) =>
      createCourses(siteHoles, site, notes),
    ),
    ...groupBySite(holes.filter((hole) => !containmentsByHole.has(hole))).flatMap((siteHoles) =>
      createCourses(siteHoles, undefined, notes),
    ),
  ];
  return [...new Map([...listings, ...courses].map((listing) => [listing.key, listing])).values()];
}

function sampleLine(line: readonly Position[]): Coordinates[] {
  return listEdges(line).flatMap(([[fromLng, fromLat], [toLng, toLat]]) =>
    Array.from({ length: SAMPLES_PER_SEGMENT + 1 }, (_, step) => ({
      lat: fromLat + ((toLat - fromLat) * step) / SAMPLES_PER_SEGMENT,
      lng: fromLng + ((toLng - fromLng) * step) / SAMPLES_PER_SEGMENT,
    })),
  );
}

/** Gives each green, fairway, tee, bunker and pond to the course with the nearest hole line. */
export function attachShapes(listings: Listing[], shapes: CourseShape[]): Listing[] {
  const sampleIndex = new SpatialIndex(
    listings.flatMap((listing) =>
      (listing.lines ?? [])
        .filter(isPresent)
        .flatMap(sampleLine)
        .map((point) => ({ ...point, listing })),
    ),
  );
  const centeredShapes = shapes
    .map((shape) => ({ shape, ...getCenter(shape.ring) }))
    .sort((a, b) => a.lat - b.lat || a.lng - b.lng);
  const shapesByListing = groupBy(
    centeredShapes,
    (center) => sampleIndex.findWithin(center, SHAPE_RADIUS_KM)[0]?.listing,
  );
  return listings.map((listing) => {
    if (countKnown(listing.lines ?? []) === 0) return listing;
    const outlines = (listing.outline ?? []).map((ring) => ({ kind: 'outline' as const, ring }));
    const ownShapes = shapesByListing.get(listing)?.map(({ shape }) => shape) ?? [];
    return { ...listing, shapes: [...outlines, ...ownShapes] };
  });
}
