import { v5 as createNameBasedUuid } from 'uuid';
import type { ListingLink } from '../../db/catalogue';
import { findBest, isPresent } from '../collections';
import type { Club, Course } from '../match/model';

const UUID_NAMESPACE = '6f1d2c0e-8a54-4b7e-9d1a-3c5e7b9f2a46';

export type Links = ReadonlyMap<string, ListingLink>;
export type RowIds = ReadonlyMap<Club | Course, string>;

interface Claim {
  owner: Club | Course;
  seed: string;
  /** The id that each of the owner's listings had after the last import. */
  previous: { id: string; isPinned: boolean }[];
}

/** The same files give the same ids in every database. */
export function createId(seed: string): string {
  return createNameBasedUuid(seed, UUID_NAMESPACE);
}

function resolveClaims(claims: Claim[], reservedIds: ReadonlySet<string | null>): RowIds {
  const takenIds = new Set<string>();
  const ids = new Map<Club | Course, string>();
  for (const { owner, seed, previous } of claims.sort(
    (a, b) => b.previous.length - a.previous.length,
  )) {
    const available = previous.filter(({ id }) => !takenIds.has(id));
    const [kept] = findBest(available, ({ id, isPinned }) =>
      isPinned ? Infinity : available.filter((other) => other.id === id).length,
    );
    let id = kept?.id ?? createId(seed);
    while (!kept && (reservedIds.has(id) || takenIds.has(id))) id = createId(id);
    takenIds.add(id);
    ids.set(owner, id);
  }
  return ids;
}

/** A club or course keeps its pinned id, or else the id that most of its listings had. */
export function assignIds(clubs: readonly Club[], links: Links): RowIds {
  const findLinks = (keys: string[]) => keys.map((key) => links.get(key)).filter(isPresent);
  const claims = clubs.flatMap((club): Claim[] => [
    {
      owner: club,
      seed: `club:${club.listings[0].key}`,
      previous: findLinks(club.listings.map(({ key }) => key)).map((link) => ({
        id: link.clubId,
        isPinned: link.isClubPinned,
      })),
    },
    ...club.courses.map((course) => ({
      owner: course,
      seed: `course:${course.keys[0]}`,
      previous: findLinks(course.keys).flatMap(({ courseId: id, isCoursePinned: isPinned }) =>
        id ? { id, isPinned } : [],
      ),
    })),
  ]);
  return resolveClaims(
    claims,
    new Set([...links.values()].flatMap((link) => [link.clubId, link.courseId])),
  );
}
