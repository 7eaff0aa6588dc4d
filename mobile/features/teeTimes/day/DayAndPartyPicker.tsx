import { type Coordinates, MAX_PARTY_SIZE } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, Column } from '../../../components';
import { spacing } from '../../../lib/theme';
import { useTeeTimeSearch } from '../teeTimesSlice';
import { DayStrip } from './DayStrip';
import { useTeeTimeDay } from './useTeeTimeDay';

const PARTY_SIZES = Array.from({ length: MAX_PARTY_SIZE }, (_, index) => index + 1);

export function PartySizeChips({ onChange }: { onChange?: () => void }) {
  const { t } = useTranslation('teeTimes');
  const { search, updateSearch } = useTeeTimeSearch();
  return (
    <ChipGroup role="radiogroup" label={t('players.title')}>
      {[null, ...PARTY_SIZES].map((players) => (
        <Chip
          key={String(players)}
          role="radio"
          icon={players === null ? undefined : 'person'}
          label={players === null ? t('players.any') : String(players)}
          aria-label={players === null ? t('players.any') : t('players.count', { count: players })}
          isSelected={players === search.players}
          onPress={() => {
            updateSearch({ players });
            onChange?.();
          }}
          style={styles.partySize}
        />
      ))}
    </ChipGroup>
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
  partySize: { flexGrow: 1, paddingHorizontal: spacing.sm },
  fullWidth: { marginHorizontal: -spacing.gutter },
});
