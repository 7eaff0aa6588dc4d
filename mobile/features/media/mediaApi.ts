import type { Media } from '@marram/core';
import { api } from '../../lib/api';

// 10 MB at 1 Mbit/s, with time left for the conversion.
const UPLOAD_TIMEOUT_MS = 120_000;

export const { useUploadMediaMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadMedia: build.mutation<Media, Blob>({
      query(file) {
        const body = new FormData();
        body.append('file', file);
        return { url: '/media', method: 'POST', body, timeoutMs: UPLOAD_TIMEOUT_MS };
      },
    }),
  }),
});
