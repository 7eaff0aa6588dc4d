import { type ClubDetail, formatLocality } from '@marram/core';
import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, Column, IconButton, Row, Text } from '../../components';
import { getMapUrl } from '../../lib/externalLinks';
import { joinFacts } from '../../lib/format';
import { useServices } from '../../lib/services';
import { useAppDispatch } from '../../lib/store';
import { colors } from '../../lib/theme';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { setClubSaved, useIsClubSaved } from './savedClubs';

export const TOP_BAR_HEIGHT = 60;

/** Floats over the cover. With a `title` it is a solid bar. */
export function ClubTopBar({ club, title }: { club?: ClubDetail; title?: string }) {
  const { top } = useSafeAreaInsets();
  const isSolid = title !== undefined;
  return (
    <Row
      style={[
        styles.bar,
        isSolid && styles.solid,
        { paddingTop: top, height: top + TOP_BAR_HEIGHT },
      ]}
    >
      <BackButton variant="overlay" />
      <Column fill style={styles.title}>
        {isSolid && (
          <Text variant="figure" numberOfLines={1} maxFontSizeMultiplier={1.2} aria-hidden>
            {title}
          </Text>
        )}
      </Column>
      {club && <ShareButton club={club} />}
      {club && <SaveButton club={club} />}
    </Row>
  );
}

function ShareButton({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  const { shareSheet } = useServices();

  function shareClub() {
    const title = joinFacts([club.name, formatLocality(club)]);
    const message = t('shareMessage', { title, appUrl: createURL(`/club/${club.id}`) });
    shareSheet
      .share({ title, message, url: club.website ?? getMapUrl(club) })
      .catch(showErrorToast);
  }

  return (
    <IconButton
      icon="share-outline"
      variant="overlay"
      label={t('actions.share')}
      onPress={shareClub}
    />
  );
}

function SaveButton({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  const dispatch = useAppDispatch();
  const isSaved = useIsClubSaved(club);

  async function toggleSaved() {
    const { status } = await dispatch(setClubSaved(club, !isSaved));
    if (!isSaved && status !== 'refused') showSuccessToast(t('saved.added'));
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'accent' : 'text'}
      variant="overlay"
      label={t(isSaved ? 'saved.remove' : 'saved.add')}
      onPress={() => void toggleSaved()}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.transparent,
    pointerEvents: 'box-none',
  },
  solid: { backgroundColor: colors.page, borderBottomColor: colors.line, pointerEvents: 'auto' },
  title: { pointerEvents: 'none' },
});
