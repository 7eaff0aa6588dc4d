import { getDistanceKm } from '@marram/core';
import { getCatalogueDirectory, getSampleWorldTemplate } from '@marram/dev/database/templates';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
// Model-labelled: what a golfer types, and the course that they mean.
import searches from './searches.json';

const catalogueDirectory = getCatalogueDirectory();
const server =
  catalogueDirectory &&
  (await startTestServer({ templateName: await getSampleWorldTemplate(catalogueDirectory) }));

function isIntendedCourse(course, search) {
  const names = `${course.clubName} ${course.name}`.toLowerCase();
  return names.includes(search.nameHas) && getDistanceKm(course, search) <= 5;
}

test.skipIf(!server)(
  'at least 95% of searches have the intended course in the top three',
  async () => {
    const { api } = await server.createUser();
    const failedQueries = [];
    for (const search of searches) {
      const { courses } = (await api.get('/search', { q: search.query })).body;
      if (!courses.slice(0, 3).some((course) => isIntendedCourse(course, search)))
        failedQueries.push(search.query);
    }
    expect(failedQueries.length / searches.length, failedQueries.join(', ')).toBeLessThanOrEqual(
      0.05,
    );
  },
);
