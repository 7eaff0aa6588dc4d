import type { ClubDetail, GolferPhoto } from '@marram/core';
import { useEffect, useState } from 'react';
import { useListGolferPhotosInfiniteQuery } from './mediaApi';

const PRELOAD_DISTANCE = 3;

export interface GalleryPhoto {
  url: string;
  /** A smaller size, for the carousel. */
  coverUrl: string;
  creditName: string;
  /** Absent on the club's own photos. */
  upload?: GolferPhoto;
}

export interface Gallery {
  /** The loaded photos: the club's own, then golfers'. */
  photos: GalleryPhoto[];
  photoCount: number;
  index: number;
  setIndex: (index: number) => void;
}

function toGalleryPhoto(upload: GolferPhoto): GalleryPhoto {
  return { url: upload.url, coverUrl: upload.mediumUrl, creditName: upload.displayName, upload };
}

/** Starts with the photos that came with `club`, and loads more as the index nears their end. */
export function useGallery(club: ClubDetail, initialIndex = 0): Gallery {
  const [index, setIndex] = useState(initialIndex);
  const photoCount = club.photoUrls.length + club.golferPhotoCount;
  const requiredCount = Math.min(photoCount, index + PRELOAD_DISTANCE);
  const includedCount = club.photoUrls.length + club.golferPhotos.length;
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } =
    useListGolferPhotosInfiniteQuery(club.id, { skip: requiredCount <= includedCount });

  const uploads = currentData?.pages.flatMap((page) => page.photos) ?? club.golferPhotos;
  const photos = [
    ...club.photoUrls.map((url) => ({ url, coverUrl: url, creditName: club.name })),
    ...uploads.map(toGalleryPhoto),
  ];

  const needsNextPage = requiredCount > photos.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return { photos, photoCount, index, setIndex };
}
