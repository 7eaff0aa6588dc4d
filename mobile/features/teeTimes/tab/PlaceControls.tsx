import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipGroup,
  EmptyState,
  RadioChips,
  Section,
  Sheet,
} from '../../../components';
import { formatRadius } from '../../../lib/format';
import { locateDevice, useHomePosition } from '../../../lib/location';
import { usePreferences } from '../../../lib/preferences';
import { useUser } from '../../../lib/session';
import { useAppDispatch } from '../../../lib/store';
import { showErrorToast } from '../../../lib/toast';
import { PlacePickerSheet } from '../../search';
import { useTeeTimeSearch } from '../teeTimesSlice';
import { RADIUS_CHOICES } from './radius';

function useHomePlace() {
  const { t } = useTranslation('teeTimes');
  const { homeName } = useUser();
  const position = useHomePosition();
  return position && { ...position, label: homeName ?? t('place.home') };
}

function PlaceSearchButton() {
  const { t } = useTranslation('teeTimes');
  const { updateSearch } = useTeeTimeSearch();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="search" label={t('place.search')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PlacePickerSheet
          title={t('place.choose')}
          onSelect={({ label, lat, lng }) => {
            updateSearch({ place: { label, lat, lng } });
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Shown when the device's position is unavailable and no place is chosen. */
export function PlacePrompt() {
  const { t } = useTranslation('teeTimes');
  const { updateSearch } = useTeeTimeSearch();
  const home = useHomePlace();
  return (
    <EmptyState icon="location" title={t('place.promptTitle')} message={t('place.promptMessage')}>
      {home && (
        <Button
          variant="primary"
          icon="home"
          label={t('place.useHome', { name: home.label })}
          onPress={() => updateSearch({ place: home })}
        />
      )}
      <PlaceSearchButton />
    </EmptyState>
  );
}

export function PlaceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['teeTimes', 'common']);
  const dispatch = useAppDispatch();
  const { distanceUnit } = usePreferences();
  const { search, updateSearch } = useTeeTimeSearch();
  const { place } = search;
  const home = useHomePlace();
  const isHome = place !== null && place.lat === home?.lat && place.lng === home.lng;

  async function selectDevicePosition(): Promise<void> {
    if (await dispatch(locateDevice())) updateSearch({ place: null });
    else showErrorToast(t('place.unavailable'));
  }

  return (
    <Sheet title={t('place.title')} onClose={onClose}>
      <ChipGroup role="radiogroup" label={t('place.title')}>
        <Chip
          role="radio"
          icon="navigate"
          label={t('place.nearMe')}
          isSelected={place === null}
          onPress={() => void selectDevicePosition()}
        />
        {home && (
          <Chip
            role="radio"
            icon="home"
            label={home.label}
            isSelected={isHome}
            onPress={() => updateSearch({ place: home })}
          />
        )}
        {place && !isHome && <Chip role="radio" icon="location" label={place.label} isSelected />}
      </ChipGroup>
      <PlaceSearchButton />
      <Section title={t('place.radius')}>
        <RadioChips
          label={t('place.radius')}
          options={RADIUS_CHOICES[distanceUnit].map((value) => ({
            value,
            label: formatRadius(value, distanceUnit),
          }))}
          value={search.radiusKm}
          onChange={(radiusKm) => updateSearch({ radiusKm })}
        />
      </Section>
      <Button variant="primary" label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
