import { formatRoundTitle, getFirstHoleNumber, type Round } from '@marram/core';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Column,
  QueryFallback,
  Row,
  Screen,
  ScreenScrollView,
  Text,
  Tile,
} from '../../components';
import { joinFacts } from '../../lib/format';
import { spacing } from '../../lib/theme';
import {
  CardTable,
  createIndexRow,
  createParRow,
  createScoreRow,
  formatRating,
} from '../scorecard';
import { formatRoundFacts, formatToPar, getExclusionMessage } from './format';
import { RoundActions } from './RoundActions';
import type { TimelineEntry } from './timeline';
import { useTimelineEntry } from './useTimeline';

function RoundTiles({ round }: { round: Round }) {
  const { t } = useTranslation('passport');
  const { totalStrokes, adjustedGross, differential } = round;
  const tiles = [
    { figure: String(totalStrokes), caption: t('round.strokes'), isAccented: true },
    { figure: formatToPar(round), caption: t('round.toPar') },
    {
      figure: adjustedGross !== totalStrokes && adjustedGross?.toString(),
      caption: t('round.adjusted'),
    },
    { figure: differential?.toFixed(1), caption: t('round.differential') },
  ];
  return (
    <Row wrap gap="xs" align="stretch">
      {tiles.map(({ figure, ...tile }) =>
        figure ? (
          <Tile
            key={tile.caption}
            figure={figure}
            figureVariant="title"
            style={styles.tile}
            {...tile}
          />
        ) : null,
      )}
    </Row>
  );
}

function RoundDetails({ entry }: { entry: TimelineEntry }) {
  const { t } = useTranslation('passport');
  const { round, isPending, draft } = entry;
  const exclusionMessage = getExclusionMessage(round);
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {formatRoundTitle(round)}
        </Text>
        <Text variant="small" color="secondary">
          {joinFacts([formatRoundFacts(round), round.rating !== null && formatRating(round)])}
        </Text>
      </Column>
      {draft && (
        <Banner
          tone="bad"
          icon="alert-circle"
          message={t('timeline.draft', { reason: draft.reason })}
        />
      )}
      {isPending && <Banner icon="cloud-upload" message={t('round.pending')} />}
      <RoundTiles round={round} />
      {round.holeScores && (
        <Column gap="md">
          <CardTable
            firstHoleNumber={getFirstHoleNumber(round.holesPlayed)}
            rows={[
              createParRow(round.pars),
              createIndexRow(round.strokeIndexes),
              createScoreRow(round.holeScores),
            ]}
          />
          {round.par !== null && (
            <Text variant="caption" color="secondary">
              {t('round.legend')}
            </Text>
          )}
        </Column>
      )}
      {exclusionMessage !== null && <Banner message={exclusionMessage} />}
      <RoundActions entry={entry} />
    </>
  );
}

export function RoundScreen() {
  const { t } = useTranslation('passport');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, entry } = useTimelineEntry(id);
  return (
    <Screen title={t('round.title')}>
      <ScreenScrollView>
        {entry ? <RoundDetails entry={entry} /> : <QueryFallback query={query} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: spacing.md },
});
