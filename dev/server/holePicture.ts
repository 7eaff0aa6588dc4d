import { SimpleFaker } from '@faker-js/faker';
import {
  type CourseShape,
  getBearing,
  getDistanceKm,
  type Position,
  toCoordinates,
  toRadians,
} from '@marram/core';

const WIDTH = 1200;
const HEIGHT = 800;
const TREE_CANDIDATE_COUNT = 900;
const MIN_TREE_CLEARANCE_METRES = 26;
// The hole runs from the lower left to the upper right.
const SCREEN_BEARING = 72;

const FILLS: Partial<Record<CourseShape['kind'], string>> = {
  water: 'fill="#21404f" stroke="#2d5362" stroke-width="2"',
  fairway: 'fill="url(#stripes)"',
  tee: 'fill="#6f9c4c"',
  green: 'fill="#86b65c" stroke="#6f9c4c" stroke-width="3"',
  bunker: 'fill="#dccb9c" stroke="#b9a877" stroke-width="0.6"',
};

interface Point {
  x: number;
  y: number;
}

/** Projects to metres from the tee, rotated so that the green lies at SCREEN_BEARING. */
function createProjection(tee: Position, green: Position) {
  const origin = toCoordinates(tee);
  const rotation = SCREEN_BEARING - getBearing(origin, toCoordinates(green));
  return function projectPosition(position: Position): Point {
    const metres = getDistanceKm(origin, toCoordinates(position)) * 1000;
    const angle = toRadians(getBearing(origin, toCoordinates(position)) + rotation);
    return { x: metres * Math.sin(angle), y: -metres * Math.cos(angle) };
  };
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

function drawTrees(corner: Point, width: number, height: number, obstacles: Point[]): string {
  const random = new SimpleFaker();
  random.seed(Math.round(width));
  return Array.from({ length: TREE_CANDIDATE_COUNT * (width / 500) ** 2 }, () => ({
    x: corner.x + random.number.float(width),
    y: corner.y + random.number.float(height),
    radius: random.number.float({ min: 4, max: 9 }),
    fill: random.helpers.arrayElement(['#1b2e19', '#1f341c', '#233a1e']),
  }))
    .filter((tree) =>
      obstacles.every(({ x, y }) => Math.hypot(x - tree.x, y - tree.y) > MIN_TREE_CLEARANCE_METRES),
    )
    .map(
      ({ x, y, radius, fill }) =>
        `<circle cx="${x + 2}" cy="${y + 2}" r="${radius}" fill="#101c10" opacity="0.45"/>
         <circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`,
    )
    .join('');
}

/** An SVG aerial view of the hole from `tee` to `green`, among the course's `shapes`. */
export function drawHolePicture(tee: Position, green: Position, shapes: CourseShape[]): string {
  const projectPosition = createProjection(tee, green);
  const polygons = shapes.map(({ kind, ring }) => ({ kind, points: ring.map(projectPosition) }));
  const flag = projectPosition(green);
  const width = flag.x * 1.15 + 110;
  const height = (width * HEIGHT) / WIDTH;
  const corner = { x: (flag.x - width) / 2, y: (flag.y - height) / 2 - height * 0.06 };
  const lineOfPlay = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6].map((fraction) => ({
    x: flag.x * fraction,
    y: flag.y * fraction,
  }));

  const rough = [lineOfPlay, ...polygons.map(({ points }) => points)].map(
    (points) =>
      `<polygon points="${formatPoints(points)}" fill="#38552b" stroke="#38552b" stroke-width="34"/>`,
  );
  const surfaces = Object.entries(FILLS).flatMap(([kind, attributes]) =>
    polygons
      .filter((polygon) => polygon.kind === kind)
      .map(({ points }) => `<polygon points="${formatPoints(points)}" ${attributes}/>`),
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"
      viewBox="${corner.x} ${corner.y} ${width} ${height}" stroke-linejoin="round">
    <pattern id="stripes" width="20" height="20" patternUnits="userSpaceOnUse" patternTransform="rotate(20)">
      <rect width="20" height="20" fill="#5b853f"/><rect width="10" height="20" fill="#608b43"/>
    </pattern>
    <rect x="${corner.x}" y="${corner.y}" width="${width}" height="${height}" fill="#283f22"/>
    ${rough.join('')}
    ${drawTrees(corner, width, height, [...lineOfPlay, ...polygons.flatMap(({ points }) => points)])}
    ${surfaces.join('')}
    <path d="M${flag.x} ${flag.y} v-15 l9 3.5 l-9 3.5" fill="#d6ad4a" stroke="#eeeadd" stroke-width="0.8"/>
  </svg>`;
}
