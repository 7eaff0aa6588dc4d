import type { GolferPhoto } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton } from '../../components';
import { useUser } from '../../lib/session';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { ContentReportSheet } from '../moderation';
import { useRemoveClubPhotoMutation } from './mediaApi';

/** Removes the user's own photo, or reports another user's. */
export function PhotoAction({ photo, onRemoved }: { photo: GolferPhoto; onRemoved: () => void }) {
  const { t } = useTranslation(['club', 'common']);
  const isOwn = useUser().id === photo.userId;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [removeClubPhoto, { isLoading: isRemoving }] = useRemoveClubPhotoMutation();
  const closeDialog = () => setIsDialogOpen(false);

  async function removePhoto() {
    // iOS cannot dismiss the dialog and the viewer beneath it at the same moment.
    closeDialog();
    const { error } = await removeClubPhoto(photo.id);
    if (error) return showErrorToast(error);
    onRemoved();
    showSuccessToast(t('photos.removed'));
  }

  return (
    <>
      <IconButton
        icon={isOwn ? 'trash' : 'alert-circle'}
        variant="overlay"
        label={t(isOwn ? 'photos.remove' : 'photos.report')}
        disabled={isRemoving}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && isOwn && (
        <ConfirmDialog
          title={t('photos.removeTitle')}
          message={t('photos.removeMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() => void removePhoto()}
          onCancel={closeDialog}
        />
      )}
      {isDialogOpen && !isOwn && (
        <ContentReportSheet
          title={t('photos.report')}
          contentPath={`/photos/${photo.id}`}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
