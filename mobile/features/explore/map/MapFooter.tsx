import { getBoundsCenter, getDistanceKm } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, ErrorState, Row, Text } from '../../../components';
import { useAppDispatch } from '../../../lib/store';
import { colors, spacing } from '../../../lib/theme';
import { filtersCleared, selectFilters, viewChanged } from '../exploreSlice';
import { LocateButton } from '../LocateButton';
import { NoResultsActions, useNoResultsText } from '../results/NoResults';
import { useExploreQuery } from '../useExploreQuery';
import type { ExploreResults } from '../useExploreResults';
import { MapCard } from './MapCard';

/** Offered once the map has left the circle of the distance filter, where it has no pins. */
function SearchAreaChip() {
  const { t } = useTranslation('explore');
  const dispatch = useAppDispatch();
  const { distance } = useSelector(selectFilters);
  const { bounds, center } = useExploreQuery();
  if (!distance || getDistanceKm(center, getBoundsCenter(bounds)) <= distance) return null;
  return (
    <Chip
      icon="search"
      label={t('searchThisArea')}
      onPress={() => dispatch(filtersCleared(['distance']))}
      style={styles.searchArea}
    />
  );
}

export function MapFooter({ results }: { results: ExploreResults }) {
  const { t } = useTranslation(['explore', 'common']);
  const dispatch = useAppDispatch();
  const noResultsText = useNoResultsText();
  const { total, pinsQuery } = results;

  if (pinsQuery.isError) {
    return (
      <MapCard>
        <ErrorState error={pinsQuery.error} onRetry={results.refetch} />
      </MapCard>
    );
  }
  return (
    <>
      <SearchAreaChip />
      <Row
        align="flex-end"
        justify={total === 0 ? 'flex-end' : 'space-between'}
        style={styles.controls}
      >
        {total !== 0 && (
          <Chip
            label={total === undefined ? t('common:loading') : t('courseCount', { count: total })}
            hint={t('courseCountHint')}
            leading={total === undefined && <ActivityIndicator aria-hidden color={colors.accent} />}
            onPress={() => dispatch(viewChanged('list'))}
          />
        )}
        <LocateButton />
      </Row>
      {total === 0 && (
        <MapCard>
          <Text role="heading" variant="heading">
            {noResultsText.title}
          </Text>
          <NoResultsActions />
        </MapCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchArea: { alignSelf: 'center' },
  // The bottom margin leaves the map provider's attribution visible.
  controls: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
});
