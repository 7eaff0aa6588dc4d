import type { CourseCard, TeeSetInput } from '@marram/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { goBack } from '../../../lib/navigation';
import { preferencesChanged } from '../../../lib/preferences';
import { draftDiscarded } from '../../../lib/queue';
import { useAppDispatch } from '../../../lib/store';
import { teeSelected } from '../scorecardSlice';
import { submitTeeSetWrite, useTeeSetDrafts } from '../teeSetWrites';

/** Saves or deletes one of the golfer's tee sets, and then leaves the screen. */
export function useTeeSetWriter({ course, teeSets }: CourseCard, editedTeeSetId?: string) {
  const dispatch = useAppDispatch();
  const [teeSetId, setTeeSetId] = useState(() => editedTeeSetId ?? randomUUID());
  const [isFinished, setIsFinished] = useState(false);
  const draft = useTeeSetDrafts().find(({ teeSet }) => teeSet.id === teeSetId);
  const savedTeeSet = teeSets.find((teeSet) => teeSet.id === teeSetId);

  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  async function saveTeeSet(input: TeeSetInput): Promise<void> {
    // The id of a tee set that was deleted on another device can never be used again.
    const id = draft?.code === 'deleted' ? randomUUID() : teeSetId;
    const isKnownToServer = id === savedTeeSet?.id && draft?.method !== 'POST';
    const body = { ...input, id, courseId: course.id };
    const outcome = dispatch(submitTeeSetWrite(isKnownToServer ? 'PUT' : 'POST', id, body));
    if (id !== teeSetId) dispatch(draftDiscarded(teeSetId));
    setTeeSetId(id);

    const { status } = await outcome;
    if (status === 'refused') return;
    dispatch(teeSelected({ clubId: course.clubId, id, name: input.name }));
    dispatch(preferencesChanged({ gender: input.gender }));
    setIsFinished(true);
  }

  function deleteTeeSet(): void {
    if (savedTeeSet?.isOwn) void dispatch(submitTeeSetWrite('DELETE', teeSetId));
    else dispatch(draftDiscarded(teeSetId));
    setIsFinished(true);
  }

  return { teeSet: draft?.teeSet ?? savedTeeSet, isFinished, saveTeeSet, deleteTeeSet };
}
