import type { RankingList } from '@marram/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  OutdatedBanner,
  QueryFallback,
  Screen,
  ScreenScrollView,
} from '../../components';
import { MapUnavailableNotice, useIsMapAvailable } from '../../components/map';
import { spacing } from '../../lib/theme';
import { RankedByPicker } from './RankedByPicker';
import { RankingEntryList } from './RankingEntryList';
import { RankingMap } from './RankingMap';
import { useGetRankingEntriesQuery, useGetRankingListsQuery } from './rankingsApi';

interface SelectedRankingProps {
  lists: RankingList[];
  selectedList: RankingList;
  isMapShown: boolean;
}

function SelectedRanking({ lists, selectedList, isMapShown }: SelectedRankingProps) {
  const { t } = useTranslation('rankings');
  const isMapAvailable = useIsMapAvailable();
  const query = useGetRankingEntriesQuery(selectedList.id);
  const entries = query.currentData?.entries ?? [];

  const header = (
    <Column gap="sm">
      <RankedByPicker
        lists={lists}
        selectedList={selectedList}
        onSelect={(listId) => router.setParams({ listId })}
      />
      {query.currentData?.isOutdated && <OutdatedBanner />}
      {!isMapAvailable && <MapUnavailableNotice />}
    </Column>
  );
  const fallback = query.currentData ? (
    <EmptyState icon="trophy" title={t('noEntriesTitle')} message={t('noEntriesMessage')} />
  ) : (
    <QueryFallback query={query} skeletonCount={6} />
  );

  if (!isMapShown) {
    return (
      <RankingEntryList
        listId={selectedList.id}
        entries={entries}
        header={header}
        fallback={fallback}
      />
    );
  }
  return (
    <>
      <View style={styles.mapHeader}>{header}</View>
      {entries.length > 0 ? (
        <RankingMap key={selectedList.id} entries={entries} />
      ) : (
        <ScreenScrollView>{fallback}</ScreenScrollView>
      )}
    </>
  );
}

function NoRankings() {
  const { t } = useTranslation('rankings');
  return (
    <EmptyState icon="trophy" title={t('noListsTitle')} message={t('noListsMessage')}>
      <Button variant="primary" label={t('explore')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

export function RankingsScreen() {
  const { t } = useTranslation();
  const { listId } = useLocalSearchParams<{ listId?: string }>();
  const [isMapShown, setIsMapShown] = useState(false);
  const isMapAvailable = useIsMapAvailable();
  const query = useGetRankingListsQuery();
  const lists = query.data?.lists ?? [];
  const selectedList = lists.find((list) => list.id === listId) ?? lists[0];

  const viewToggle = (
    <IconButton
      icon={isMapShown ? 'list' : 'map'}
      label={t(isMapShown ? 'showList' : 'showMap')}
      onPress={() => setIsMapShown(!isMapShown)}
    />
  );

  return (
    <Screen
      isRoot
      title={t('tabs.rankings')}
      actions={selectedList && isMapAvailable && viewToggle}
    >
      {selectedList ? (
        <SelectedRanking lists={lists} selectedList={selectedList} isMapShown={isMapShown} />
      ) : (
        <ScreenScrollView>
          {query.data ? <NoRankings /> : <QueryFallback query={query} skeletonCount={6} />}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapHeader: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
