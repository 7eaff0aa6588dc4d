import { useTranslation } from 'react-i18next';
import { Avatar, Button, IconButton, Row } from '../../components';

interface ProfilePhotoFieldProps {
  displayName: string;
  photoUrl: string | null;
  isUploading: boolean;
  onPick: () => void;
  onRemove: () => void;
}

export function ProfilePhotoField({
  displayName,
  photoUrl,
  isUploading,
  onPick,
  onRemove,
}: ProfilePhotoFieldProps) {
  const { t } = useTranslation('account');
  return (
    <Row wrap gap="lg">
      <Avatar name={displayName} photoUrl={photoUrl} size={72} />
      <Button
        icon="camera"
        label={t(photoUrl === null ? 'profile.addPhoto' : 'profile.changePhoto')}
        isBusy={isUploading}
        onPress={onPick}
      />
      {photoUrl !== null && (
        <IconButton
          icon="trash"
          color="secondary"
          label={t('profile.removePhoto')}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}
