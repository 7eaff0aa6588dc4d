import { v5 as createNameBasedUuid } from 'uuid';
import type { ListingLink } from '../../db/catalogue';
import { findBest, isPresent } from '../collections';
import type { Club, Course } from '../match/model';

const UUID_NAMESPACE = '6f1d2c0e-8a54-4b7e-9d1a-3c5e7b9f2a46';

export type Links = ReadonlyMap<string, ListingLink>;
export type RowIds = ReadonlyMap<Club | Course, string>;

interface IdRequest {
  entity: Club | Course;
  seed: string;
  /** The id that each of the entity's listings had after the last import. */
  previous: { id: string; isPinned: boolean }[];
}

/** The same files give the same ids in every database. */
export function createId(seed: string): string {
  return createNameBasedUuid(seed, UUID_NAMESPACE);
}

function resolveIdRequests(requests: IdRequest[], reservedIds: ReadonlySet<string | null>): RowIds {
  const takenIds = new Set<string>();
  const ids = new Map<Club | Course, string>();
  // When a club or course splits, the part with the most listings keeps its id.
  const largestFirst = requests.toSorted((a, b) => b.previous.length - a.previous.length);
  for (const { entity, seed, previous } of largestFirst) {
    const available = previous.filter(({ id }) => !takenIds.has(id));
    const [reused] = findBest(available, ({ id, isPinned }) =>
      isPinned ? Infinity : available.filter((other) => other.id === id).length,
    );
    let id = reused?.id ?? createId(seed);
    while (!reused && (reservedIds.has(id) || takenIds.has(id))) id = createId(id);
    takenIds.add(id);
    ids.set(entity, id);
  }
  return ids;
}

/** A club or course keeps its pinned id, or else the id that most of its listings had. */
export function assignIds(clubs: readonly Club[], links: Links): RowIds {
  const findLinks = (keys: string[]) => keys.map((key) => links.get(key)).filter(isPresent);
  const requests = clubs.flatMap((club): IdRequest[] => [
    {
      entity: club,
      seed: `club:${club.listings[0].key}`,
      previous: findLinks(club.listings.map(({ key }) => key)).map((link) => ({
        id: link.clubId,
        isPinned: link.isClubPinned,
      })),
    },
    ...club.courses.map((course) => ({
      entity: course,
      seed: `course:${course.keys[0]}`,
      previous: findLinks(course.keys).flatMap(({ courseId: id, isCoursePinned: isPinned }) =>
        id ? { id, isPinned } : [],
      ),
    })),
  ]);
  return resolveIdRequests(
    requests,
    new Set([...links.values()].flatMap((link) => [link.clubId, link.courseId])),
  );
}
