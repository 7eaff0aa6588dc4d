import type { CourseTeeSheet } from '@marram/core';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipScroller, Column, IconButton } from '../../../components';
import { formatRadius, joinFacts } from '../../../lib/format';
import { usePreferences } from '../../../lib/preferences';
import { spacing } from '../../../lib/theme';
import { DayStrip } from '../day/DayStrip';
import type { TeeTimeDay } from '../day/useTeeTimeDay';
import { formatPrice, formatWindow } from '../format';
import { useTeeTimeSearch } from '../teeTimesSlice';
import { CalendarSheet, HolesSheet, PlayersSheet, PriceSheet } from './ChoiceSheets';
import { PlaceSheet } from './PlaceControls';
import { WindowSheet } from './WindowSheet';

const FILTER_NAMES = ['window', 'players', 'price', 'holes'] as const;
type SheetName = (typeof FILTER_NAMES)[number] | 'calendar' | 'place';

/** The currency of the nearest course with a price, or else the device's. */
function getAreaCurrency(nearestFirst: CourseTeeSheet[]): string {
  const pricedSlot = nearestFirst
    .flatMap(({ slots }) => slots)
    .find((slot) => slot.priceCents !== null);
  return pricedSlot?.currency ?? getLocales()[0].currencyCode ?? 'USD';
}

export function SearchControls({ day, courses }: { day: TeeTimeDay; courses: CourseTeeSheet[] }) {
  const { t } = useTranslation(['teeTimes', 'common']);
  const { distanceUnit } = usePreferences();
  const { place, radiusKm, fromHour, toHour, players, priceLimit, holes } =
    useTeeTimeSearch().search;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const valueLabels = {
    window: formatWindow(fromHour, toHour),
    players: players === null ? null : t('players.count', { count: players }),
    price:
      priceLimit &&
      t('price.limit', { price: formatPrice(priceLimit.maxPriceCents, priceLimit.currency) }),
    holes: holes && t('common:holeCount', { count: holes }),
  };

  return (
    <>
      <Column gap="md" style={styles.controls}>
        <DayStrip day={day}>
          <IconButton
            icon="calendar"
            label={t('day.calendar')}
            onPress={() => setOpenSheet('calendar')}
          />
        </DayStrip>
        <ChipScroller>
          <Chip
            icon="location"
            label={joinFacts([
              place?.label ?? t('place.nearMe'),
              formatRadius(radiusKm, distanceUnit),
            ])}
            onPress={() => setOpenSheet('place')}
          />
          {FILTER_NAMES.map((name) => (
            <Chip
              key={name}
              label={valueLabels[name] ?? t(`${name}.title`)}
              isSelected={valueLabels[name] !== null}
              onPress={() => setOpenSheet(name)}
            />
          ))}
        </ChipScroller>
      </Column>
      {openSheet === 'calendar' && <CalendarSheet day={day} onClose={closeSheet} />}
      {openSheet === 'place' && <PlaceSheet onClose={closeSheet} />}
      {openSheet === 'window' && <WindowSheet onClose={closeSheet} />}
      {openSheet === 'players' && <PlayersSheet onClose={closeSheet} />}
      {openSheet === 'price' && (
        <PriceSheet currency={getAreaCurrency(courses)} onClose={closeSheet} />
      )}
      {openSheet === 'holes' && <HolesSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.xs },
});
