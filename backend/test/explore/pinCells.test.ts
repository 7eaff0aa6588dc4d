import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { insertClubCourse } from './fixtures';

const server = await startTestServer();
const { api } = await server.createUser();

await server.db.execute(sql`
  WITH grid_clubs AS (
    INSERT INTO clubs (name, lat, lng, time_zone)
    SELECT 'Grid Golf Club', lat / 2.0, lng / 2.0, 'UTC'
    FROM generate_series(1, 40) lat, generate_series(1, 50) lng
    RETURNING id, name, lat, lng
  )
  INSERT INTO courses (club_id, name, lat, lng) SELECT * FROM grid_clubs`);
const remoteCourse = await insertClubCourse(server.db, { name: 'Stanley', lat: -51.7, lng: -57.9 });

async function fetchPins(bbox) {
  return (await api.get('/clubs/pins', { bbox })).body.pins;
}

test('2,000 courses get a pin each', async () => {
  expect(await fetchPins('0,0,180,90')).toHaveLength(2000);
});

test('2,001 courses are grouped into cells', async () => {
  expect((await fetchPins('-180,-90,180,90')).length).toBeLessThan(50);
});

test('the counts of the cells add up to the number of courses', async () => {
  const pins = await fetchPins('-180,-90,180,90');
  expect(pins.reduce((total, pin) => total + pin.count, 0)).toBe(2001);
});

test('a course alone in its cell keeps its own pin', async () => {
  expect(await fetchPins('-180,-90,180,90')).toContainEqual({
    lat: -51.7,
    lng: -57.9,
    count: 1,
    courseId: remoteCourse.id,
    title: 'Stanley',
  });
});
