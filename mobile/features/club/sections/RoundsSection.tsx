import type { ClubDetail } from '@marram/core';
import { router } from 'expo-router';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, ListRow, Row, Section, Text, Tile } from '../../../components';
import { formatInteger, joinFacts } from '../../../lib/format';
import { useGetClubConnectionsQuery } from '../clubApi';

function openRound(roundId: string): void {
  router.push(`/round/${roundId}`);
}

export function RoundsSection({ club }: { club: ClubDetail }) {
  const { t } = useTranslation(['club', 'common']);
  const connections = useGetClubConnectionsQuery(club.id).currentData;
  if (!connections?.bestRound) return null;

  const { roundCount, bestRound, latestRounds } = connections;
  return (
    <Section title={t('rounds.title')}>
      <Column>
        <Row gap="xs" align="stretch">
          <Tile
            figure={formatInteger(roundCount)}
            caption={t('rounds.count', { count: roundCount })}
            style={styles.tile}
          />
          <Tile
            figure={String(bestRound.totalStrokes)}
            caption={
              bestRound.holeCount === null
                ? t('rounds.best')
                : t('rounds.bestOver', { count: bestRound.holeCount })
            }
            isAccented
            onPress={() => openRound(bestRound.id)}
            style={styles.tile}
          />
        </Row>
        {latestRounds.map(({ id, courseName, playedOn, holeCount, totalStrokes }) => {
          const title = moment(playedOn).format('D MMMM YYYY');
          const subtitle = joinFacts([
            courseName !== club.name && courseName,
            holeCount !== null && t('common:holeCount', { count: holeCount }),
          ]);
          return (
            <ListRow
              key={id}
              title={title}
              subtitle={subtitle}
              label={joinFacts([title, subtitle, t('rounds.strokes', { count: totalStrokes })])}
              trailing={
                <Row gap="xs">
                  <Text variant="figure">{totalStrokes}</Text>
                  <Icon name="chevron-forward" color="secondary" />
                </Row>
              }
              onPress={() => openRound(id)}
            />
          );
        })}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
