import { type Coordinates, MAX_PARTY_SIZE } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, RadioChips } from '../../../components';
import { spacing } from '../../../lib/theme';
import { useTeeTimeSearch } from '../teeTimesSlice';
import { DayStrip } from './DayStrip';
import { useTeeTimeDay } from './useTeeTimeDay';

const PARTY_SIZES = Array.from({ length: MAX_PARTY_SIZE }, (_, index) => index + 1);

export function PartySizeChips({ onChange }: { onChange?: () => void }) {
  const { t } = useTranslation('teeTimes');
  const { search, updateSearch } = useTeeTimeSearch();
  return (
    <RadioChips
      label={t('players.title')}
      options={[
        { value: null, label: t('players.any') },
        ...PARTY_SIZES.map((count) => ({ value: count, label: t('players.count', { count }) })),
      ]}
      value={search.players}
      onChange={(players) => {
        updateSearch({ players });
        onChange?.();
      }}
    />
  );
}

/** Chooses the shared day and party size, inside a parent that has the screen gutter. */
export function DayAndPartyPicker({ position }: { position: Coordinates | null }) {
  const day = useTeeTimeDay(position);
  return (
    <Column gap="md">
      <View style={styles.fullWidth}>
        <DayStrip day={day} />
      </View>
      <PartySizeChips />
    </Column>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter },
});
