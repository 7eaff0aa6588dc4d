import { getDestination } from '@marram/core';
import { getMonogram } from './monogram';
import { createPlanProjection } from './planProjection';

const FRAME = { width: 400, height: 200 };

test.each([
  ['Cormorant Point Links', 'CP'],
  ['The Golf Club at Heron’s Reach', 'HR'],
  ['Golf de l’Étang', 'É'],
  ['The Country Club', 'CC'],
  ['青鷺カントリー倶楽部 東コース', '青'],
  ['', ''],
])('the monogram of "%s" is "%s"', (name, expectedMonogram) => {
  expect(getMonogram(name)).toBe(expectedMonogram);
});

test.each([
  { name: 'north', tee: { lat: 56, lng: -3 }, bearing: 0 },
  { name: 'east across the antimeridian', tee: { lat: -17, lng: 179.999 }, bearing: 90 },
])('a hole that runs $name spans the frame and stays inside it', ({ tee, bearing }) => {
  const line = [tee, getDestination(tee, bearing, 0.5)].map(({ lat, lng }) => [lng, lat]);
  const { viewBox, projectPosition } = createPlanProjection(
    { holeLines: [line], shapes: [] },
    FRAME,
  );
  expect(viewBox.width).toBeLessThan(601);
  for (const { x, y } of line.map(projectPosition)) {
    expect(Math.abs((x - viewBox.x) / viewBox.width - 0.5)).toBeLessThan(0.5);
    expect(Math.abs((y - viewBox.y) / viewBox.height - 0.5)).toBeLessThan(0.5);
  }
});
