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
export function useTeeSetWriter({ course, teeSets }: CourseCard, teeSetId?: string) {
  const dispatch = useAppDispatch();
  const [id] = useState(() => teeSetId ?? randomUUID());
  const [isFinished, setIsFinished] = useState(false);
  const draft = useTeeSetDrafts().find(({ teeSet }) => teeSet.id === id);
  const savedTeeSet = teeSets.find((teeSet) => teeSet.id === id);

  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  async function saveTeeSet(input: TeeSetInput): Promise<void> {
    const method = savedTeeSet && draft?.method !== 'POST' ? 'PUT' : 'POST';
    const body = { ...input, id, courseId: course.id };
    const { status } = await dispatch(submitTeeSetWrite(method, id, body));
    if (status === 'refused') return;
    dispatch(teeSelected({ clubId: course.clubId, id, name: input.name }));
    dispatch(preferencesChanged({ gender: input.gender }));
    setIsFinished(true);
  }

  function deleteTeeSet(): void {
    if (savedTeeSet?.isOwn) void dispatch(submitTeeSetWrite('DELETE', id));
    else dispatch(draftDiscarded(id));
    setIsFinished(true);
  }

  return { teeSet: draft?.teeSet ?? savedTeeSet, isFinished, saveTeeSet, deleteTeeSet };
}
