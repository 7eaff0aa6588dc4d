import { type Round, roundSchema } from '@marram/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { draftDiscarded, useDrafts } from '../../../lib/queue';
import { useUser } from '../../../lib/session';
import { useAppDispatch } from '../../../lib/store';
import { showSuccessToast } from '../../../lib/toast';
import { submitRound } from '../roundWrites';
import { ROUND_ENTITY_TYPE } from '../timeline';

const UNSCORED = { adjustedGross: null, differential: null, handicapIndex: null };

/** Saves a new or an edited round, and then returns to the passport. */
export function useRoundWriter(editedRound?: Round) {
  const { t } = useTranslation('passport');
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const [roundId, setRoundId] = useState(() => editedRound?.id ?? randomUUID());
  const [isSaved, setIsSaved] = useState(false);
  const draft = useDrafts(ROUND_ENTITY_TYPE).find(({ entityId }) => entityId === roundId);

  useEffect(() => {
    if (isSaved) router.dismissTo('/passport');
  }, [isSaved]);

  async function saveRound(fields: Omit<Round, 'id' | 'userId' | keyof typeof UNSCORED>) {
    // The id of a round that was deleted on another device can never be used again.
    const id = draft?.code === 'deleted' ? randomUUID() : roundId;
    const isKnownToServer = id === editedRound?.id && draft?.method !== 'POST';
    const round = roundSchema.parse({ ...fields, ...UNSCORED, id, userId });
    const outcome = dispatch(submitRound(isKnownToServer ? 'PATCH' : 'POST', round));
    if (id !== roundId) dispatch(draftDiscarded(roundId));
    setRoundId(id);

    const { status } = await outcome;
    if (status === 'refused') return;
    showSuccessToast(t(status === 'synced' ? 'form.saved' : 'form.queued'));
    setIsSaved(true);
  }

  return { refusalReason: draft?.reason, isSaved, saveRound };
}
