import {
  type Friendship,
  type FriendshipList,
  type FriendshipUpdate,
  friendshipUpdateSchema,
  type ListedFriendship,
  type PublicProfile,
} from '@marram/core';
import { randomUUID } from 'expo-crypto';
import { api, type Cached } from '../../../lib/api';
import { submitWrite, useQueuedWrites } from '../../../lib/queue';
import { useUser } from '../../../lib/session';
import { useAppDispatch } from '../../../lib/store';
import { showErrorToast } from '../../../lib/toast';

const ENTITY_TYPE = 'friendship';

const friendshipQueries = api.injectEndpoints({
  endpoints: (build) => ({
    getFriendships: build.query<Cached<FriendshipList>, void>({
      query: () => ({ url: '/friendships', offlineCacheKey: 'friendships' }),
      providesTags: ['Friends'],
    }),
  }),
});

export const { useRequestFriendshipMutation, useEndFriendshipMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestFriendship: build.mutation<Friendship, Friendship>({
      query: ({ id, addresseeId }) => ({
        url: '/friendships',
        method: 'POST',
        body: { id, addresseeId },
      }),
      invalidatesTags: ['Friends'],
    }),
    endFriendship: build.mutation<void, string>({
      query: (id) => ({ url: `/friendships/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Friends', 'Notifications'],
    }),
  }),
});

/** The pending and accepted friendships, with the status changes that are still queued applied. */
export function useFriendships() {
  const query = friendshipQueries.useGetFriendshipsQuery();
  const queuedWrites = useQueuedWrites(ENTITY_TYPE);
  const friendships = (query.data?.friendships ?? [])
    .map((friendship): ListedFriendship => {
      const write = queuedWrites.find(({ entityId }) => entityId === friendship.id);
      return write ? { ...friendship, ...friendshipUpdateSchema.parse(write.body) } : friendship;
    })
    .filter(({ status }) => status === 'pending' || status === 'accepted');
  const friends = friendships.filter(({ status }) => status === 'accepted').map(({ peer }) => peer);
  return { query, friendships, friends };
}

export function useFriendshipActions() {
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const [requestFriendship] = useRequestFriendshipMutation();
  const { data: cachedList } = friendshipQueries.endpoints.getFriendships.useQueryState();

  /** Shows a change before the server confirms it. The refetch after the write replaces it. */
  function cacheFriendship(friendship: ListedFriendship): void {
    if (!cachedList) return;
    const otherFriendships = cachedList.friendships.filter(({ id }) => id !== friendship.id);
    const value = { ...cachedList, friendships: [...otherFriendships, friendship] };
    dispatch(
      friendshipQueries.util.upsertQueryEntries([
        { endpointName: 'getFriendships', arg: undefined, value },
      ]),
    );
  }

  /** Bypasses the write queue, so that a cancellation does not wait behind it for its reply. */
  function sendRequest(peer: PublicProfile): void {
    const friendship: ListedFriendship = {
      id: randomUUID(),
      requesterId: userId,
      addresseeId: peer.id,
      status: 'pending',
      createdAt: new Date().toISOString(),
      peer,
    };
    cacheFriendship(friendship);
    requestFriendship(friendship).unwrap().catch(showErrorToast);
  }

  function setStatus(friendship: ListedFriendship, status: FriendshipUpdate['status']): void {
    cacheFriendship({ ...friendship, status });
    void dispatch(
      submitWrite({
        entityType: ENTITY_TYPE,
        entityId: friendship.id,
        method: 'PATCH',
        url: `/friendships/${friendship.id}`,
        body: { status },
        invalidatedTags: ['Friends', 'Notifications'],
      }),
    );
  }

  return { sendRequest, setStatus };
}
