type Vertex = [x: number, y: number];

/** The side of the square that BRAND_MARK_PATH is drawn in. */
export const BRAND_MARK_SIZE = 100;

const ROOT_Y = 82;

/** A leaf that rises from `rootX`, bends toward `bend` and tapers to `tip`. */
function drawBlade(rootX: number, [bendX, bendY]: Vertex, [tipX, tipY]: Vertex): string {
  const side = Math.sign(tipX - rootX);
  const upperEdge = `Q${bendX - 2.5 * side} ${bendY - 2.5} ${tipX} ${tipY}`;
  const lowerEdge = `Q${bendX + 2.5 * side} ${bendY + 2.5} ${rootX + 0.7 * side} ${ROOT_Y}`;
  return `M${rootX - 0.7 * side} ${ROOT_Y}${upperEdge}${lowerEdge}Z`;
}

const DUNE = 'M10 95Q50 74 90 95Q50 83 10 95Z';
const FLAGSTICK = `M48.9 ${ROOT_Y}V5h2.2V${ROOT_Y}Z`;
const PENNANT = 'M52.6 5Q62 10 74 12.5Q62 15 52.6 21Z';

/** A tuft of marram grass on a dune, with a flagstick as its tallest stem. SVG path data. */
export const BRAND_MARK_PATH = [
  DUNE,
  FLAGSTICK,
  PENNANT,
  drawBlade(46.5, [45, 42], [29, 17]),
  drawBlade(43.5, [37, 48], [12, 34]),
  drawBlade(40, [29, 60], [7, 60]),
  drawBlade(53.5, [56, 47], [72, 26]),
  drawBlade(56.5, [65, 52], [90, 40]),
  drawBlade(60, [72, 63], [92, 65]),
].join('');
