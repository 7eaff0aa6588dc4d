import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../components';
import { colors } from '../../lib/theme';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { useAddClubPhotoMutation } from './mediaApi';
import { usePhotoUpload } from './usePhotoUpload';

export function AddPhotoButton({ clubId, onAdded }: { clubId: string; onAdded: () => void }) {
  const { t } = useTranslation('club');
  const { isUploading, pickAndUploadPhoto } = usePhotoUpload();
  const [addClubPhoto, { isLoading: isAdding }] = useAddClubPhotoMutation();
  const isBusy = isUploading || isAdding;

  async function addPhoto() {
    const media = await pickAndUploadPhoto();
    if (!media) return;
    const { error } = await addClubPhoto({ clubId, mediaId: media.id });
    if (error) return showErrorToast(error);
    showSuccessToast(t('photos.added'));
    onAdded();
  }

  return (
    <IconButton
      icon="camera"
      variant="overlay"
      color={isBusy ? 'transparent' : 'text'}
      label={t(isBusy ? 'photos.uploading' : 'photos.add')}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => void addPhoto()}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors.accent} style={StyleSheet.absoluteFill} />
      )}
    </IconButton>
  );
}
