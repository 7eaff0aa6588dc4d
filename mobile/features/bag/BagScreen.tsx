import { type BagClubFields, MAX_CLUBS_PER_ROUND } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  EmptyState,
  OutdatedBanner,
  QueryFallback,
  Screen,
} from '../../components';
import { useAppDispatch } from '../../lib/store';
import { spacing } from '../../lib/theme';
import { BagClubSheet } from './BagClubSheet';
import { BagDraftRow } from './BagDraftRow';
import { BagList } from './BagList';
import { addBagClub } from './bagWrites';
import { useBag } from './useBag';

const EMPTY_CLUB: BagClubFields = { type: 'driver', marking: '', brand: '', model: '', loft: null };

/** Irons come in sets, so the club after an iron starts with its type, brand and model. */
function suggestNextClub(lastClub: BagClubFields | undefined): BagClubFields {
  if (lastClub?.type !== 'iron') return EMPTY_CLUB;
  return { ...EMPTY_CLUB, type: 'iron', brand: lastClub.brand, model: lastClub.model };
}

export function BagScreen() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const [isAdding, setIsAdding] = useState(false);
  const { query, entries, drafts } = useBag();
  const hasEntries = entries.length > 0;

  return (
    <Screen
      title={t('bag.title')}
      subtitle={
        query.data && hasEntries ? t('bag.clubCount', { count: entries.length }) : undefined
      }
    >
      <Animated.ScrollView
        ref={scrollableRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!query.data && <QueryFallback query={query} />}
        {query.data?.isOutdated && <OutdatedBanner />}
        {entries.length > MAX_CLUBS_PER_ROUND && (
          <Banner message={t('bag.overLimit', { count: MAX_CLUBS_PER_ROUND })} />
        )}
        {drafts.map((draft) => (
          <BagDraftRow key={draft.id} draft={draft} />
        ))}
        {hasEntries && <BagList entries={entries} scrollableRef={scrollableRef} />}
        {query.data && !hasEntries && (
          <EmptyState icon="golf" title={t('bag.emptyTitle')} message={t('bag.emptyMessage')} />
        )}
      </Animated.ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Button
          variant="primary"
          icon="add"
          label={t('bag.add')}
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isAdding && (
        <BagClubSheet
          title={t('bag.add')}
          initialFields={suggestNextClub(entries.at(-1))}
          onSave={(fields) => {
            void dispatch(addBagClub(fields));
            setIsAdding(false);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
