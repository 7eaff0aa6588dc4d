import {
  formatPhotoCursor,
  type GolferPhoto,
  type GolferPhotoPage,
  type PhotoListQuery,
} from '@marram/core';
import type { AppContext } from '../context';
import {
  deleteClubPhoto,
  type GolferPhotoRow,
  insertClubPhoto,
  listGolferPhotos,
  listOwnClubPhotos,
} from '../db/clubPhotos';
import { markMediaForDeletionIfUnused } from '../db/media';
import { runWithUserLock } from '../db/userLock';
import { ConflictError, InvalidInputError, NotFoundError } from '../errors';
import type { Settings } from '../settings';
import { deleteOwnerlessMedia, getMediaUrls } from './media';

const PAGE_SIZE = 40;
const MAX_PHOTOS_PER_USER_AND_CLUB = 30;

export function toGolferPhotos(settings: Settings, rows: GolferPhotoRow[]): GolferPhoto[] {
  return rows.map((row) => ({ ...row, ...getMediaUrls(settings, row.id) }));
}

export async function getGolferPhotoPage(
  { db, settings }: AppContext,
  clubId: string,
  query: PhotoListQuery,
): Promise<GolferPhotoPage> {
  const rows = await listGolferPhotos(db, clubId, query, PAGE_SIZE + 1);
  const photos = toGolferPhotos(settings, rows.slice(0, PAGE_SIZE));
  const lastPhoto = photos.at(-1);
  const hasMore = lastPhoto && rows.length > PAGE_SIZE;
  return { photos, next: hasMore ? formatPhotoCursor(lastPhoto) : null };
}

export function addClubPhoto(
  context: AppContext,
  userId: string,
  clubId: string,
  mediaId: string,
): Promise<void> {
  return runWithUserLock(context.db, userId, async (db) => {
    const ownPhotos = await listOwnClubPhotos(db, userId, clubId);
    if (ownPhotos.some((photo) => photo.id === mediaId)) return;
    if (ownPhotos.length >= MAX_PHOTOS_PER_USER_AND_CLUB) {
      throw new ConflictError(
        `You can add ${MAX_PHOTOS_PER_USER_AND_CLUB} photos to a club. Remove one to add another.`,
        'limit_reached',
      );
    }
    const insertedCount = await insertClubPhoto(db, userId, clubId, mediaId);
    if (insertedCount === 0) {
      throw new InvalidInputError('Choose a photo that you uploaded and haven’t added to a club.');
    }
  });
}

export async function removeClubPhoto(
  context: AppContext,
  userId: string,
  photoId: string,
): Promise<void> {
  await runWithUserLock(context.db, userId, async (db) => {
    const deletedCount = await deleteClubPhoto(db, userId, photoId);
    if (deletedCount === 0) throw new NotFoundError('That photo has already been removed.');
    await markMediaForDeletionIfUnused(db, photoId);
  });
  await deleteOwnerlessMedia(context);
}
