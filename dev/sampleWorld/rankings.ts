import { DETAIL, type SampleClub } from './clubRows';
import { pickFloat, random } from './random';
import type { RowsByTable } from './rows';

// Lifts the best showcase clubs into both lists.
const SHOWCASE_BONUS = 0.3;

function generateList(name: string, publisher: string, clubs: SampleClub[]): RowsByTable {
  const listId = random.string.uuid();
  const rankedCourses = clubs
    .filter((club) => club.detail >= DETAIL.teeSets)
    .flatMap(({ courses, quality, detail }) =>
      courses
        .filter((course) => course.holeCount === 18 && course.kind === 'full')
        .map(({ id }) => ({
          id,
          score: quality + pickFloat(0, 0.2) + (detail === DETAIL.shapes ? SHOWCASE_BONUS : 0),
        })),
    )
    .sort((a, b) => b.score - a.score)
    .slice(0, 100);

  return {
    ranking_lists: [{ id: listId, name, publisher, year: 2026 }],
    ranking_entries: rankedCourses.map(({ id }, index) => ({
      listId,
      rank: index + 1,
      courseId: id,
    })),
  };
}

export function generateRankings(clubs: SampleClub[]): RowsByTable[] {
  const publicUsClubs = clubs.filter(
    ({ country, accessType }) =>
      country === 'US' && (accessType === 'public' || accessType === 'resort'),
  );
  return [
    generateList('Top 100 Public', 'Pencil Bag Quarterly', publicUsClubs),
    generateList('World Top 100', 'Dune & Heath Review', clubs),
  ];
}
