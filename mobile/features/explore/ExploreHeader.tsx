import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Icon, IconButton, OutdatedBanner, Row, Text, Touchable } from '../../components';
import { MapUnavailableNotice, useIsMapAvailable } from '../../components/map';
import { useIsOnline } from '../../lib/connectivity';
import { useAppDispatch } from '../../lib/store';
import { colors, radius, spacing } from '../../lib/theme';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { viewChanged } from './exploreSlice';
import { FilterChips } from './filters/FilterChips';
import { LocateButton } from './LocateButton';
import type { ExploreResults } from './useExploreResults';

const BAR_HEIGHT = 48;

interface ExploreHeaderProps {
  isListShown: boolean;
  results: ExploreResults;
}

export function ExploreHeader({ isListShown, results }: ExploreHeaderProps) {
  const { t } = useTranslation(['explore', 'common']);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isMapAvailable = useIsMapAvailable();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const isOutdated = results.isOutdated || (!isOnline && results.pins !== undefined);

  return (
    <Column gap="sm" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Row align="stretch" style={styles.inset}>
        <Touchable
          label={t('searchLabel')}
          onPress={() => router.push('/search')}
          style={styles.searchBar}
        >
          <Icon name="search" size={18} color="secondary" />
          <Text color="secondary" numberOfLines={1} style={styles.fill}>
            {t(isLargeText ? 'searchShort' : 'search')}
          </Text>
        </Touchable>
        {isMapAvailable ? (
          <IconButton
            icon={isListShown ? 'map' : 'list'}
            label={t(isListShown ? 'common:showMap' : 'common:showList')}
            onPress={() => dispatch(viewChanged(isListShown ? 'map' : 'list'))}
            style={styles.toggle}
          />
        ) : (
          <LocateButton />
        )}
      </Row>
      <FilterChips />
      {!isMapAvailable && <MapUnavailableNotice style={styles.inset} />}
      {isOutdated && (
        <Row align="stretch" style={styles.inset}>
          <OutdatedBanner message={isLargeText ? undefined : t('outdated')} style={styles.fill} />
          <IconButton
            icon="refresh"
            label={t('common:retry')}
            onPress={() => void results.refetch()}
            style={styles.toggle}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  inset: { marginHorizontal: spacing.gutter },
  fill: { flex: 1 },
  searchBar: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  toggle: { width: BAR_HEIGHT },
});
