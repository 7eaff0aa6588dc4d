import { type ClubDetail, type ClubHeading, clubHeadingSchema } from '@marram/core';
import { type QueuedWrite, submitWrite, useUnconfirmedWrites } from '../../lib/queue';
import { useClubQuery, useGetSavedClubsQuery } from './clubApi';

const ENTITY_TYPE = 'savedClub';

function applyWrite(clubs: ClubHeading[], write: QueuedWrite): ClubHeading[] {
  const otherClubs = clubs.filter((club) => club.id !== write.entityId);
  return write.method === 'PUT'
    ? [clubHeadingSchema.parse(write.preview), ...otherClubs]
    : otherClubs;
}

/** The want-to-play list, with the changes that the server's list does not reflect yet. */
export function useSavedClubs(): ClubHeading[] {
  const { data, isFetching } = useGetSavedClubsQuery();
  return useUnconfirmedWrites(ENTITY_TYPE, isFetching).reduce(applyWrite, data?.clubs ?? []);
}

export function useIsClubSaved(club: ClubDetail): boolean {
  const { isFetching } = useClubQuery(club.id);
  const lastWrite = useUnconfirmedWrites(ENTITY_TYPE, isFetching)
    .filter((write) => write.entityId === club.id)
    .at(-1);
  return lastWrite ? lastWrite.method === 'PUT' : club.isSaved;
}

export function setClubSaved(club: ClubHeading, isSaved: boolean) {
  return submitWrite({
    method: isSaved ? 'PUT' : 'DELETE',
    url: `/me/saved-clubs/${club.id}`,
    entityType: ENTITY_TYPE,
    entityId: club.id,
    preview: clubHeadingSchema.parse(club),
    invalidatedTags: ['SavedClubs'],
  });
}
