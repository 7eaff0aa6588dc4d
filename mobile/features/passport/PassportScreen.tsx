import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Column,
  EmptyState,
  IconButton,
  OutdatedBanner,
  QueryFallback,
  Screen,
  SectionHeader,
} from '../../components';
import { useIsOnline } from '../../lib/connectivity';
import { spacing } from '../../lib/theme';
import { SavedClubsSection } from '../club';
import { RoundRow, type TimelineEntry, useOfflineRoundPreparation, useTimeline } from '../rounds';
import { BadgeGrid } from './BadgeGrid';
import { PassportActions } from './PassportActions';
import { useGetPassportQuery } from './passportApi';
import { PlayedCoursesSection } from './PlayedCourses';
import { ProfileCard } from './ProfileCard';

function PassportSummary({ entries }: { entries: TimelineEntry[] }) {
  const { t } = useTranslation('passport');
  const isOnline = useIsOnline();
  const query = useGetPassportQuery();
  const passport = query.data;
  const pendingCount = entries.filter((entry) => entry.isPending).length;
  const draftCount = entries.filter((entry) => entry.draft).length;

  return (
    <Column gap="gutter">
      <Column gap="md">
        {passport && (passport.isOutdated || !isOnline) && <OutdatedBanner />}
        {pendingCount > 0 && (
          <Banner icon="cloud-upload" message={t('timeline.pending', { count: pendingCount })} />
        )}
        {draftCount > 0 && (
          <Banner
            tone="bad"
            icon="alert-circle"
            message={t('timeline.refused', { count: draftCount })}
          />
        )}
        {passport ? (
          <ProfileCard passport={passport} />
        ) : (
          <QueryFallback query={query} skeletonCount={2} />
        )}
        <PassportActions shareUrl={passport?.shareUrl ?? null} />
      </Column>
      {passport && <BadgeGrid badges={passport.badges} />}
      <PlayedCoursesSection />
      <SavedClubsSection />
      {entries.length > 0 && <SectionHeader title={t('timeline.title')} />}
    </Column>
  );
}

function TimelineFooter({ query, entries }: ReturnType<typeof useTimeline>) {
  const { t } = useTranslation('passport');
  const hasPassport = useGetPassportQuery().data !== undefined;
  if (!hasPassport) return null;
  if (!query.data || query.isError || query.isFetchingNextPage) {
    return <QueryFallback query={query} skeletonCount={1} />;
  }
  if (entries.length > 0) return null;
  return (
    <EmptyState icon="book" title={t('timeline.emptyTitle')} message={t('timeline.emptyMessage')} />
  );
}

export function PassportScreen() {
  const { t } = useTranslation(['passport', 'common']);
  const { query, entries } = useTimeline();
  useOfflineRoundPreparation();

  return (
    <Screen
      isRoot
      title={t('common:tabs.passport')}
      actions={
        <IconButton
          icon="settings"
          label={t('settings')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.round.id}
        renderItem={({ item }) => <RoundRow entry={item} />}
        ListHeaderComponent={<PassportSummary entries={entries} />}
        ListFooterComponent={<TimelineFooter query={query} entries={entries} />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => {
          if (query.hasNextPage) void query.fetchNextPage();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  footer: { paddingVertical: spacing.md },
});
