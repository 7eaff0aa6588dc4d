import { type Bag, type NewBagClub, newBagClubSchema } from '@marram/core';
import { api, type Cached } from '../../lib/api';
import { useDrafts, useQueuedWrites, useWriteSynced } from '../../lib/queue';
import { useAppDispatch } from '../../lib/store';
import { applyQueuedWrites } from './bagEntries';
import { BAG_ENTITY_TYPE } from './bagWrites';

/** A club that the server refused, with the reason. */
export type BagDraft = NewBagClub & { reason: string };

const bagApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBag: build.query<Cached<Bag>, void>({
      query: () => ({ url: '/me/bag', offlineCacheKey: 'bag' }),
      providesTags: ['Bag'],
    }),
  }),
});
const { useGetBagQuery } = bagApi;

export function useBag() {
  const dispatch = useAppDispatch();
  const query = useGetBagQuery();
  const entries = applyQueuedWrites(query.data?.clubs ?? [], useQueuedWrites(BAG_ENTITY_TYPE));
  const drafts = useDrafts(BAG_ENTITY_TYPE).flatMap(({ entityId, body, reason }): BagDraft[] => {
    const { data: club } = newBagClubSchema.safeParse({ ...body, id: entityId });
    return club ? [{ ...club, reason }] : [];
  });

  // Each write returns the whole bag. Using it keeps a synced change visible during the refetch.
  useWriteSynced(BAG_ENTITY_TYPE, (bag: Bag | null) => {
    if (!bag) return;
    dispatch(
      bagApi.util.upsertQueryEntries([{ endpointName: 'getBag', arg: undefined, value: bag }]),
    );
  });

  return { query, entries, drafts };
}
