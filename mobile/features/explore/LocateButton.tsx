import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { locateDevice, useHomePosition } from '../../lib/location';
import { useAppDispatch } from '../../lib/store';
import { showErrorToast } from '../../lib/toast';
import { userLocated } from './exploreSlice';

export function LocateButton() {
  const { t } = useTranslation('explore');
  const dispatch = useAppDispatch();
  const homePosition = useHomePosition();
  const [isLocating, setIsLocating] = useState(false);

  async function centerOnUser(): Promise<void> {
    setIsLocating(true);
    const devicePosition = await dispatch(locateDevice());
    setIsLocating(false);
    if (!devicePosition) showErrorToast(t('locationUnavailable'));
    const position = devicePosition ?? homePosition;
    if (position) dispatch(userLocated(position));
  }

  return (
    <IconButton
      icon="navigate"
      color="accent"
      label={t('locate')}
      disabled={isLocating}
      aria-busy={isLocating}
      onPress={() => void centerOnUser()}
    />
  );
}
