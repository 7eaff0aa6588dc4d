import type { GolferPhotoPage, Media } from '@marram/core';
import { api } from '../../lib/api';

// 10 MB at 1 Mbit/s, with time left for the conversion.
const UPLOAD_TIMEOUT_MS = 120_000;

export const {
  useUploadMediaMutation,
  useListGolferPhotosInfiniteQuery,
  useAddClubPhotoMutation,
  useRemoveClubPhotoMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    uploadMedia: build.mutation<Media, Blob>({
      query(file) {
        const body = new FormData();
        body.append('file', file);
        return { url: '/media', method: 'POST', body, timeoutMs: UPLOAD_TIMEOUT_MS };
      },
    }),
    listGolferPhotos: build.infiniteQuery<GolferPhotoPage, string, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ queryArg: clubId, pageParam }) => ({
        url: `/clubs/${clubId}/photos`,
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Photos'],
    }),
    addClubPhoto: build.mutation<null, { clubId: string; mediaId: string }>({
      query: ({ clubId, mediaId }) => ({
        url: `/clubs/${clubId}/photos`,
        method: 'POST',
        body: { mediaId },
      }),
      invalidatesTags: ['Photos'],
    }),
    removeClubPhoto: build.mutation<null, string>({
      query: (photoId) => ({ url: `/photos/${photoId}`, method: 'DELETE' }),
      invalidatesTags: ['Photos'],
    }),
  }),
});
