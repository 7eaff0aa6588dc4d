import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { locateDevice } from '../../lib/location';
import { useAppDispatch } from '../../lib/store';
import { showErrorToast } from '../../lib/toast';
import type { NamedPlace } from '../search';
import { createUnnamedPlace } from './homePlace';

export function DeviceLocationButton({ onSelect }: { onSelect: (place: NamedPlace) => void }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isLocating, setIsLocating] = useState(false);

  async function selectDeviceLocation() {
    setIsLocating(true);
    const position = await dispatch(locateDevice());
    setIsLocating(false);
    if (position) onSelect(createUnnamedPlace(position));
    else showErrorToast(t('profile.locationUnavailable'));
  }

  return (
    <Button
      variant="tinted"
      icon="navigate"
      label={t('profile.useLocation')}
      isBusy={isLocating}
      onPress={() => void selectDeviceLocation()}
    />
  );
}
