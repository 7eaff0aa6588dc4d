import {
  findIndexRule,
  formatHandicapIndex,
  formatRoundTitle,
  type HandicapHistory,
  MIN_ROUNDS_FOR_INDEX,
} from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  ListRow,
  OutdatedBanner,
  QueryFallback,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '../../components';
import { joinFacts } from '../../lib/format';
import { formatRoundFacts, openRound } from '../rounds';
import { HandicapChart } from './HandicapChart';
import { useGetHandicapHistoryQuery } from './passportApi';

function IndexSummary({ history: { handicapIndex, rounds } }: { history: HandicapHistory }) {
  const { t } = useTranslation('passport');
  const indexRule = findIndexRule(rounds.length);
  if (handicapIndex === null || !indexRule) {
    const message = t('history.roundsToGo', { count: MIN_ROUNDS_FOR_INDEX - rounds.length });
    return (
      <EmptyState icon="stats-chart" title={t('notEstablished')} message={message}>
        <Button variant="primary" label={t('logRound')} onPress={() => router.push('/log-round')} />
      </EmptyState>
    );
  }

  const { usedCount, adjustment } = indexRule;
  const rule = t('history.rule', { count: usedCount, roundCount: rounds.length });
  return (
    <Column gap="xxs">
      <Text variant="overline" color="secondary">
        {t('index')}
      </Text>
      <Text variant="display" color="accent">
        {formatHandicapIndex(handicapIndex)}
      </Text>
      <Text variant="small" color="secondary">
        {adjustment === 0
          ? rule
          : t('history.adjustedRule', { rule, adjustment: (-adjustment).toFixed(1) })}
      </Text>
    </Column>
  );
}

function DifferentialRow({ round }: { round: HandicapHistory['rounds'][number] }) {
  const { t } = useTranslation('passport');
  const title = formatRoundTitle(round);
  const facts = formatRoundFacts(round);
  const value = round.differential.toFixed(1);
  return (
    <ListRow
      title={title}
      subtitle={facts}
      label={joinFacts([
        title,
        facts,
        t('history.differential', { value }),
        round.isCounting && t('history.counts'),
      ])}
      trailing={
        <Column align="flex-end">
          <Text variant="figure" color={round.isCounting ? 'accent' : 'secondary'}>
            {value}
          </Text>
          {round.isCounting && (
            <Text variant="captionStrong" color="accent">
              {t('history.counts')}
            </Text>
          )}
        </Column>
      }
      onPress={() => openRound(round.id)}
    />
  );
}

export function HandicapHistoryScreen() {
  const { t } = useTranslation('passport');
  const query = useGetHandicapHistoryQuery();
  const history = query.data;
  return (
    <Screen title={t('history.title')}>
      <ScreenScrollView>
        {history ? (
          <>
            {history.isOutdated && <OutdatedBanner />}
            <IndexSummary history={history} />
            <HandicapChart snapshots={history.snapshots} />
            {history.rounds.length > 0 && (
              <Column>
                <SectionHeader title={t('history.differentials')} />
                {history.rounds.map((round) => (
                  <DifferentialRow key={round.id} round={round} />
                ))}
              </Column>
            )}
            <Text variant="caption" color="faint">
              {t('history.unofficial')}
            </Text>
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
