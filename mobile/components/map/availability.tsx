import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../lib/services';
import { Banner } from '../Banner';

/** False in an Android build without a maps key. Screens then show their list and the notice. */
export function useIsMapAvailable(): boolean {
  return useServices().MapView !== null;
}

export function MapUnavailableNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('map');
  return <Banner icon="map" message={t('unavailable')} style={style} />;
}
