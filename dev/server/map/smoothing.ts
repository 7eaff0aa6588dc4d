type Vertex = [number, number];

const PASS_COUNT = 3;

function moveToward([x, y]: Vertex, [targetX, targetY]: Vertex, maxDistance: number): Vertex {
  const fraction = Math.min(0.25, maxDistance / Math.hypot(targetX - x, targetY - y));
  return [x + (targetX - x) * fraction, y + (targetY - y) * fraction];
}

/** Rounds the corners of a closed ring by Chaikin's method, cutting at most `maxCut` in each pass. */
export function smoothRing(ring: Vertex[], maxCut: number): Vertex[] {
  let vertices = ring.slice(1);
  for (let pass = 0; pass < PASS_COUNT; pass += 1) {
    vertices = vertices.flatMap((vertex, index, all) => {
      const next = all[(index + 1) % all.length] ?? vertex;
      return [moveToward(vertex, next, maxCut), moveToward(next, vertex, maxCut)];
    });
  }
  return [...vertices, ...vertices.slice(0, 1)].map(([x, y]) => [Math.round(x), Math.round(y)]);
}
