import { randomUUID } from 'node:crypto';
import { insertClub, insertCourse, insertRow } from '@marram/dev/database/rowFactories';
import { expect, test } from 'vitest';
import { startTestServer } from './support/testServer';

const { db, createUser } = await startTestServer();
const { api } = await createUser();
const club = await insertClub(db);

const GREEN = {
  kind: 'green',
  ring: [
    [0, 0],
    [0, 1],
    [1, 1],
  ],
};

function createLine(lng) {
  return [
    [lng, 0],
    [lng, 1],
  ];
}

async function insertMappedCourse(name, lines) {
  const course = await insertCourse(db, club, { name, holes: 9 });
  await insertRow(db, 'course_shapes', { course_id: course.id, shapes: JSON.stringify([GREEN]) });
  for (const [index, line] of lines.entries()) {
    await insertRow(db, 'holes', {
      course_id: course.id,
      number: index + 1,
      line: line && JSON.stringify(line),
    });
  }
  return course;
}

test('a course has its shapes and the lines of its mapped holes', async () => {
  const course = await insertMappedCourse('Mapped', [createLine(1), null, createLine(3)]);
  expect((await api.get(`/courses/${course.id}/shapes`)).body).toEqual({
    shapes: [GREEN],
    holeLines: [createLine(1), createLine(3)],
  });
});

test('an 18 made of two nines has the geometry of both, in playing order', async () => {
  const secondNine = await insertMappedCourse('Lakes', [createLine(2)]);
  const firstNine = await insertMappedCourse('Dunes', [createLine(1)]);
  const course = await insertCourse(db, club, {
    first_nine_id: firstNine.id,
    second_nine_id: secondNine.id,
  });
  expect((await api.get(`/courses/${course.id}/shapes`)).body).toEqual({
    shapes: [GREEN, GREEN],
    holeLines: [createLine(1), createLine(2)],
  });
});

test('an unmapped course has empty geometry', async () => {
  const course = await insertCourse(db, club, { name: 'Unmapped' });
  expect((await api.get(`/courses/${course.id}/shapes`)).body).toEqual({
    shapes: [],
    holeLines: [],
  });
});

test('an unknown course is a 404', async () => {
  expect((await api.get(`/courses/${randomUUID()}/shapes`)).status).toBe(404);
});
