import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardButton, Icon, LabeledControl, Text } from '../../components';
import { colors, radius, spacing } from '../../lib/theme';
import { type NamedPlace, PlacePickerSheet } from '../search';
import { DeviceLocationButton } from './DeviceLocationButton';

interface HomeRegionFieldProps {
  place: NamedPlace | null;
  isInvalid: boolean;
  onChange: (place: NamedPlace) => void;
}

export function HomeRegionField({ place, isInvalid, onChange }: HomeRegionFieldProps) {
  const { t } = useTranslation('account');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const value = place?.label ?? t('profile.homePlaceholder');
  const hint = t(isInvalid ? 'profile.homeInvalid' : 'profile.homeHint');

  function selectPlace(selectedPlace: NamedPlace) {
    onChange(selectedPlace);
    setIsPickerOpen(false);
  }

  return (
    <LabeledControl label={t('profile.home')}>
      <CardButton
        label={t('profile.homeLabel', { value })}
        hint={hint}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.box, isInvalid && styles.invalid]}
      >
        <Icon name="location" size={18} color="secondary" />
        <Text color={place ? 'text' : 'faint'} style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-forward" color="secondary" />
      </CardButton>
      <Text
        role={isInvalid ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={isInvalid ? 'bad' : 'faint'}
      >
        {hint}
      </Text>
      {isPickerOpen && (
        <PlacePickerSheet
          title={t('profile.home')}
          onSelect={selectPlace}
          onClose={() => setIsPickerOpen(false)}
        >
          <DeviceLocationButton onSelect={selectPlace} />
        </PlacePickerSheet>
      )}
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderRadius: radius.button,
  },
  invalid: { borderColor: colors.bad },
  value: { flex: 1 },
});
