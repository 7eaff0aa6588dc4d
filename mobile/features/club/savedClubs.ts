import { type ClubDetail, type ClubHeading, clubHeadingSchema } from '@marram/core';
import { useState } from 'react';
import { type QueuedWrite, submitWrite, useQueuedWrites, type WriteOutcome } from '../../lib/queue';
import { useAppDispatch } from '../../lib/store';
import { useGetSavedClubsQuery } from './clubApi';

const ENTITY_TYPE = 'savedClub';

function applyWrite(clubs: ClubHeading[], write: QueuedWrite): ClubHeading[] {
  const otherClubs = clubs.filter((club) => club.id !== write.entityId);
  return write.method === 'PUT'
    ? [clubHeadingSchema.parse(write.preview), ...otherClubs]
    : otherClubs;
}

/** The want-to-play list, with the changes that are still queued. */
export function useSavedClubs(): ClubHeading[] {
  const storedClubs = useGetSavedClubsQuery().data?.clubs ?? [];
  return useQueuedWrites(ENTITY_TYPE).reduce(applyWrite, storedClubs);
}

export function useClubSaving(club: ClubDetail) {
  const dispatch = useAppDispatch();
  const writes = useQueuedWrites(ENTITY_TYPE).filter((write) => write.entityId === club.id);
  const lastWrite = writes.at(-1);
  // Holds the user's choice from when its write leaves the queue until `club` has reloaded.
  const [choice, setChoice] = useState({ club, isSaved: club.isSaved });
  const syncedState = choice.club === club ? choice : club;

  async function setSaved(isSaved: boolean): Promise<WriteOutcome> {
    setChoice({ club, isSaved });
    const outcome = await dispatch(
      submitWrite({
        method: isSaved ? 'PUT' : 'DELETE',
        url: `/me/saved-clubs/${club.id}`,
        entityType: ENTITY_TYPE,
        entityId: club.id,
        preview: clubHeadingSchema.parse(club),
        invalidatedTags: ['SavedClubs'],
      }),
    );
    if (outcome.status === 'refused') setChoice({ club, isSaved: club.isSaved });
    return outcome;
  }

  return { isSaved: lastWrite ? lastWrite.method === 'PUT' : syncedState.isSaved, setSaved };
}
