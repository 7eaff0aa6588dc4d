import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES, type Media } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { type PickedPhoto, useServices } from '../../lib/services';
import { showErrorToast } from '../../lib/toast';
import { useUploadMediaMutation } from './mediaApi';

export function usePhotoUpload() {
  const { t } = useTranslation('club');
  const { photoPicker } = useServices();
  const [uploadMedia, { isLoading: isUploading }] = useUploadMediaMutation();

  async function pickPhoto(): Promise<PickedPhoto | null> {
    const photo = await photoPicker.pickPhoto().catch(() => {
      showErrorToast(t('photos.pickFailed'));
      return null;
    });
    if ((photo?.sizeBytes ?? 0) <= MAX_PHOTO_BYTES) return photo;
    showErrorToast(t('photos.tooLarge', { megabytes: MAX_PHOTO_MEGABYTES }));
    return null;
  }

  /** Resolves to null after a cancellation, or after it has shown an error in a toast. */
  async function pickAndUploadPhoto(): Promise<Media | null> {
    const photo = await pickPhoto();
    if (!photo) return null;
    const { data: media, error } = await uploadMedia(photo.file);
    if (error) showErrorToast(error);
    return media ?? null;
  }

  return { isUploading, pickAndUploadPhoto };
}
