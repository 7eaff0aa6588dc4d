import { formatCourseTitle, formatLocality, type RankingEntry } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CardButton, Column, Icon, Text } from '../../components';
import { openClub } from '../../lib/clubPreview';
import { joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import { spacing } from '../../lib/theme';
import { useIsLargeText } from '../../lib/useIsLargeText';

function formatEntryTitle({ name, clubName }: RankingEntry): string {
  return clubName === null ? name : formatCourseTitle({ name, clubName });
}

/** "No. 14, Cormorant Point · Bluff". */
export function describeEntry(entry: RankingEntry): string {
  return i18n.t('entry', { ns: 'rankings', rank: entry.rank, title: formatEntryTitle(entry) });
}

export function RankingRow({ entry }: { entry: RankingEntry }) {
  const { t } = useTranslation(['rankings', 'common']);
  const { clubId, clubName, accessType, town, region, regionCode, country, isPlayed } = entry;
  const isLargeText = useIsLargeText();
  const isLinked = clubId !== null && clubName !== null;
  const facts = joinFacts([
    formatLocality(entry) || entry.printedPlace,
    accessType && t(`common:access.${accessType}`),
    !isLinked && t('unlinked'),
  ]);
  const label = joinFacts([describeEntry(entry), facts, isPlayed && t('played')]);

  const content = (
    <>
      <Text
        variant="heading"
        color="accent"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.rank}
      >
        {entry.rank}
      </Text>
      <Column fill>
        <Text variant="bodyStrong" color={isLinked ? 'text' : 'secondary'}>
          {formatEntryTitle(entry)}
        </Text>
        {facts !== '' && (
          <Text variant="caption" color="secondary">
            {facts}
          </Text>
        )}
      </Column>
      {isPlayed && <Icon name="checkmark-circle" size={20} color="good" />}
    </>
  );

  if (!isLinked) {
    return (
      <Card accessible role="group" aria-label={label} style={styles.card}>
        {content}
      </Card>
    );
  }
  return (
    <CardButton
      label={label}
      onPress={() =>
        openClub({ id: clubId, name: clubName, accessType, town, region, regionCode, country })
      }
      style={styles.card}
    >
      {content}
      {!isLargeText && <Icon name="chevron-forward" color="secondary" />}
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  rank: { minWidth: 42 },
});
