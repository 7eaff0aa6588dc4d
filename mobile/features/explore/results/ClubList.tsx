import type { ListedClub } from '@marram/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Column, EmptyState, OutdatedBanner, QueryFallback, Row, Text } from '../../../components';
import { openClub } from '../../../lib/clubPreview';
import { useAppDispatch } from '../../../lib/store';
import { colors, spacing } from '../../../lib/theme';
import { listScrolled, selectScrollOffset } from '../exploreSlice';
import { useDistanceOrigin } from '../useExploreQuery';
import type { ExploreResults } from '../useExploreResults';
import { ClubCard } from './ClubCard';
import { NoResultsActions, useNoResultsText } from './NoResults';
import { SortButton } from './SortButton';

function ListHeader({ results: { total, sort } }: { results: ExploreResults }) {
  const { t } = useTranslation('explore');
  const { originName } = useDistanceOrigin();
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Column style={styles.summary}>
        {total !== undefined && (
          <Text role="heading" aria-live="polite" variant="overline" color="secondary">
            {t('courseCount', { count: total })}
          </Text>
        )}
        {originName !== null && (
          <Text variant="caption" color="faint" numberOfLines={1}>
            {t('distancesFrom', { place: originName })}
          </Text>
        )}
      </Column>
      <SortButton sort={sort} />
    </Row>
  );
}

function ListFooter({ results: { pagesQuery, isListTruncated } }: { results: ExploreResults }) {
  const { t } = useTranslation('explore');
  if (isListTruncated) return <OutdatedBanner message={t('restUnavailable')} />;
  if (!pagesQuery.hasNextPage) return null;
  return (
    <QueryFallback query={{ ...pagesQuery, refetch: pagesQuery.fetchNextPage }} skeletonCount={1} />
  );
}

export function ClubList({ results }: { results: ExploreResults }) {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<ListedClub>>(null);
  const savedOffset = useSelector(selectScrollOffset);
  const noResultsText = useNoResultsText();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { clubs, pagesQuery, queryKey } = results;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);

  function openListedClub(club: ListedClub): void {
    dispatch(listScrolled(listRef.current?.getAbsoluteLastScrollOffset() ?? 0));
    openClub(club);
  }

  function loadNextPage(): void {
    if (pagesQuery.hasNextPage && !pagesQuery.isFetching) void pagesQuery.fetchNextPage();
  }

  async function refreshResults(): Promise<void> {
    setIsRefreshing(true);
    await results.refetch();
    setIsRefreshing(false);
  }

  return (
    <>
      <ListHeader results={results} />
      <FlashList
        ref={listRef}
        data={clubs}
        keyExtractor={(club) => club.id}
        renderItem={({ item }) => <ClubCard club={item} onPress={() => openListedClub(item)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => listRef.current?.scrollToOffset({ offset: savedOffset, animated: false })}
        onEndReached={pagesQuery.isError ? undefined : loadNextPage}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.accent}
            onRefresh={() => void refreshResults()}
          />
        }
        ListEmptyComponent={
          clubs ? (
            <EmptyState icon="golf" {...noResultsText}>
              <NoResultsActions />
            </EmptyState>
          ) : (
            <QueryFallback query={{ ...pagesQuery, refetch: results.refetch }} skeletonCount={6} />
          )
        }
        ListFooterComponent={<ListFooter results={results} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, rowGap: 0 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: spacing.xs },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
