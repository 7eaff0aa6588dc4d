import { formatRoundTitle } from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardButton, Column, Icon, Row, Text } from '../../components';
import { joinFacts } from '../../lib/format';
import { spacing } from '../../lib/theme';
import { formatRoundFacts, formatToPar } from './format';
import type { TimelineEntry } from './timeline';

export function openRound(id: string): void {
  router.push({ pathname: '/round/[id]', params: { id } });
}

export function RoundRow({ entry: { round, isPending, draft } }: { entry: TimelineEntry }) {
  const { t } = useTranslation(['passport', 'common']);
  const title = formatRoundTitle(round);
  const facts = formatRoundFacts(round);
  const status = draft
    ? t('timeline.draft', { reason: draft.reason })
    : isPending && t('common:pendingSync');
  const statusColor = draft ? 'bad' : 'accent';

  return (
    <CardButton
      label={joinFacts([
        title,
        facts,
        t('timeline.strokes', { count: round.totalStrokes }),
        status,
      ])}
      style={styles.card}
      onPress={() => openRound(round.id)}
    >
      <Row gap="lg">
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {facts}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="heading" color="accent">
            {round.totalStrokes}
          </Text>
          <Text variant="caption" color="secondary">
            {formatToPar(round)}
          </Text>
        </Column>
      </Row>
      {Boolean(status) && (
        <Row gap="xs">
          <Icon name={draft ? 'alert-circle' : 'cloud-upload'} size={14} color={statusColor} />
          <Text variant="captionStrong" color={statusColor} style={styles.status}>
            {status}
          </Text>
        </Row>
      )}
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  status: { flexShrink: 1 },
});
