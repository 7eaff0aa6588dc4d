import type { ClubDetail } from '@marram/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, OutdatedBanner, QueryFallback } from '../../components';
import { api } from '../../lib/api';
import { parseClubPreview } from '../../lib/clubPreview';
import { useAppDispatch } from '../../lib/store';
import { colors, spacing } from '../../lib/theme';
import { ReviewsSection } from '../reviews';
import { ClubTeeTimes, NoticeList } from '../teeTimes';
import { useClubQuery } from './clubApi';
import { ClubHeader } from './ClubHeader';
import { ClubTopBar, TOP_BAR_HEIGHT } from './ClubTopBar';
import { ClubCover, useCoverSize } from './cover/ClubCover';
import { CoursesSection } from './sections/CoursesSection';
import { DetailsSection } from './sections/DetailsSection';
import { FriendsSection } from './sections/FriendsSection';
import { NearbySection } from './sections/NearbySection';
import { Overview } from './sections/Overview';
import { RanksSection } from './sections/RanksSection';
import { RoundsSection } from './sections/RoundsSection';
import { SourceFooter } from './sections/SourceFooter';

export function ClubScreen() {
  const { id, preview } = useLocalSearchParams<{ id: string; preview?: string }>();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const coverSize = useCoverSize();
  const query = useClubQuery(id);
  const [isPastCover, setIsPastCover] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const club = query.currentData;
  const heading = club ?? parseClubPreview(preview);
  const coverScrollDistance = coverSize.height - insets.top - TOP_BAR_HEIGHT;

  function refreshClub() {
    setIsRefreshing(true);
    // Also reloads the reviews and the nearby clubs.
    dispatch(api.util.invalidateTags(['Reviews']));
    void query.refetch().then(() => setIsRefreshing(false));
  }

  return (
    <View style={styles.screen}>
      <ClubTopBar club={club} title={isPastCover ? heading?.name : undefined} />
      <ScrollView
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > coverScrollDistance)
        }
        scrollEventThrottle={32}
        // Otherwise this view takes the first tap on a sheet's button while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshClub}
            progressViewOffset={insets.top}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
          />
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.gutter }}
      >
        <ClubCover size={coverSize} name={heading?.name ?? ''} club={club} />
        <Column gap="gutter" style={styles.content}>
          <Column gap="md">
            <ClubHeader heading={heading} club={club} />
            {club?.isOutdated && <OutdatedBanner />}
            {club && <Overview club={club} />}
          </Column>
          {club ? (
            <ClubSections club={club} isFetching={query.isFetching} />
          ) : (
            <QueryFallback query={query} />
          )}
        </Column>
      </ScrollView>
    </View>
  );
}

/** A section without data renders nothing. */
function ClubSections({ club, isFetching }: { club: ClubDetail; isFetching: boolean }) {
  return (
    <>
      <Column gap="md">
        <ClubTeeTimes club={club} initial={club.teeTimes} />
        <NoticeList notices={club.notices} />
      </Column>
      <CoursesSection club={club} />
      <RanksSection club={club} />
      <ReviewsSection club={club} isClubFetching={isFetching} />
      <RoundsSection club={club} />
      <FriendsSection club={club} />
      <DetailsSection club={club} />
      <NearbySection club={club} />
      <SourceFooter club={club} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
