import type { RankingEntry } from '@marram/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, SectionHeader } from '../../components';
import { spacing } from '../../lib/theme';
import { RankingRow } from './RankingRow';

interface RankingEntryListProps {
  listId: string;
  entries: RankingEntry[];
  header: ReactElement;
  /** Shown when there are no entries. */
  fallback: ReactElement;
}

export function RankingEntryList({ listId, entries, header, fallback }: RankingEntryListProps) {
  const { t } = useTranslation('rankings');
  const playedCount = entries.filter((entry) => entry.isPlayed).length;
  const listRef = useRef<FlashListRef<RankingEntry>>(null);

  // A link from a club page can select another list while this one is scrolled.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [listId]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => String(entry.rank)}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <RankingRow entry={item} />
        </View>
      )}
      ListHeaderComponent={
        <Column gap="xl" style={styles.header}>
          {header}
          {entries.length > 0 && (
            <SectionHeader title={t('playedCount', { playedCount, totalCount: entries.length })} />
          )}
        </Column>
      }
      ListEmptyComponent={fallback}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
});
