import { rm } from 'node:fs/promises';
import { idSchema, type Media } from '@marram/core';
import moment from 'moment';
import type { AppContext } from '../context';
import {
  countUploadsSince,
  deleteMedia,
  markUnusedMediaForDeletion,
  findVisibleMedia,
  insertMedia,
  listOwnerlessMedia,
} from '../db/media';
import { InvalidInputError, RateLimitError } from '../errors';
import { convertImage } from '../gateways/imageConverter';
import { deleteMediaFiles, writeMediaFiles } from '../gateways/mediaFiles';
import type { Settings } from '../settings';

const MAX_UPLOADS_PER_DAY = 200;
const MAX_CONCURRENT_UPLOADS = 20;
const RETRY_AFTER_SECONDS = 60;

// One entry for each upload in progress, so that no user can fill this server's conversion queue.
const uploadingUserIds: string[] = [];

function getTimeOneDayAgo(context: AppContext): Date {
  return moment(context.getCurrentTime()).subtract(24, 'hours').toDate();
}

export function getMediaUrls({ PUBLIC_URL }: Settings, mediaId: string) {
  const baseUrl = `${PUBLIC_URL}/media/${mediaId}`;
  return {
    url: `${baseUrl}/large.jpg`,
    mediumUrl: `${baseUrl}/medium.jpg`,
    thumbnailUrl: `${baseUrl}/thumbnail.jpg`,
  };
}

async function assertWithinUploadLimits(context: AppContext, userId: string): Promise<void> {
  const activeCount = uploadingUserIds.filter((id) => id === userId).length;
  if (activeCount > MAX_CONCURRENT_UPLOADS) {
    throw new RateLimitError(
      RETRY_AFTER_SECONDS,
      'Wait for your other photos to finish uploading.',
    );
  }
  const storedCount = await countUploadsSince(context.db, userId, getTimeOneDayAgo(context));
  if (storedCount + activeCount > MAX_UPLOADS_PER_DAY) {
    const message = `You can upload ${MAX_UPLOADS_PER_DAY} photos a day. Try again tomorrow.`;
    throw new RateLimitError(RETRY_AFTER_SECONDS, message);
  }
}

/** Stores the upload at `temporaryPath`, and deletes that file whatever the outcome. */
export async function storeUpload(
  context: AppContext,
  userId: string,
  temporaryPath: string,
): Promise<Media> {
  const { db, settings } = context;
  uploadingUserIds.push(userId);
  try {
    await assertWithinUploadLimits(context, userId);
    const image = await convertImage(temporaryPath);
    // The row precedes the files, so that deleteUnusedMedia finds what a failed write leaves.
    const media = await insertMedia(db, userId, image, context.getCurrentTime());
    await writeMediaFiles(settings.MEDIA_DIR, media.id, image.files);
    return { ...media, ...getMediaUrls(settings, media.id) };
  } finally {
    uploadingUserIds.splice(uploadingUserIds.indexOf(userId), 1);
    await rm(temporaryPath, { force: true });
  }
}

/** Throws an InvalidInputError unless `url` is one of the sizes of an upload by `userId`. */
export async function assertOwnMediaUrl(
  { db, settings }: AppContext,
  userId: string,
  url: string,
): Promise<void> {
  const { data: mediaId } = idSchema.safeParse(url.split('/').at(-2));
  const isMediaUrl = mediaId && Object.values(getMediaUrls(settings, mediaId)).includes(url);
  const media = isMediaUrl ? await findVisibleMedia(db, mediaId) : null;
  if (media?.userId !== userId) throw new InvalidInputError('Choose a photo that you uploaded.');
}

/** Deletes the files and rows of removed photos and of deleted accounts. */
export async function deleteOwnerlessMedia({ db, settings }: AppContext): Promise<void> {
  for (const { id } of await listOwnerlessMedia(db)) {
    await deleteMediaFiles(settings.MEDIA_DIR, id);
    await deleteMedia(db, id);
  }
}

/** Deletes each upload over a day old that is neither a profile photo nor a club photo. */
export async function deleteUnusedMedia(context: AppContext): Promise<void> {
  await markUnusedMediaForDeletion(context.db, getTimeOneDayAgo(context));
  await deleteOwnerlessMedia(context);
}
