import {
  addClubPhotoSchema,
  golferPhotoPageSchema,
  idParamsSchema,
  mediaSchema,
  photoListQuerySchema,
} from '@marram/core';
import { z } from 'zod';
import { findVisibleMedia } from '../db/media';
import { NotFoundError } from '../errors';
import { IMAGE_SIZES } from '../gateways/imageConverter';
import { getMediaDirectory } from '../gateways/mediaFiles';
import { photoBodyParser } from '../middleware/photoBodyParser';
import { CustomResponse, defineRoute } from '../middleware/route';
import { addClubPhoto, getGolferPhotoPage, removeClubPhoto } from '../services/clubPhotos';
import { storeUpload } from '../services/media';

// A file never changes. The limit of a day is how long a cache can keep a removed photo.
const CACHE_HEADERS = { 'Cache-Control': 'public, max-age=86400, immutable' };
const FILE_NAMES = Object.keys(IMAGE_SIZES).map((size) => `${size}.jpg`);

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG, PNG or HEIC photo',
    bodyParser: photoBodyParser,
    body: z.object({ file: z.string().meta({ format: 'binary' }) }),
    response: mediaSchema,
    status: 201,
    handle: ({ userId, body }, context) => storeUpload(context, userId, body.file),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/:fileName',
    summary: 'Download one size of a photo',
    access: 'public',
    params: idParamsSchema.extend({ fileName: z.enum(FILE_NAMES) }),
    async handle({ params }, { db, settings }) {
      const media = await findVisibleMedia(db, params.id);
      if (!media) throw new NotFoundError('That photo has been removed.');

      const root = getMediaDirectory(settings.MEDIA_DIR, params.id);
      return new CustomResponse((response) =>
        response.sendFile(params.fileName, { root, headers: CACHE_HEADERS }),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/photos',
    summary: "List golfers' photos of a club, newest first",
    params: idParamsSchema,
    query: photoListQuerySchema,
    response: golferPhotoPageSchema,
    handle: ({ params, query }, context) => getGolferPhotoPage(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/clubs/:id/photos',
    summary: "Add one of the caller's uploads to a club",
    params: idParamsSchema,
    body: addClubPhotoSchema,
    handle: ({ userId, params, body }, context) =>
      addClubPhoto(context, userId, params.id, body.mediaId),
  }),
  defineRoute({
    method: 'delete',
    path: '/photos/:id',
    summary: "Remove one of the caller's club photos, and delete its files",
    params: idParamsSchema,
    handle: ({ userId, params }, context) => removeClubPhoto(context, userId, params.id),
  }),
];
