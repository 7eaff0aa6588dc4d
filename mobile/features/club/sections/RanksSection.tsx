import type { ClubDetail } from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListRow, SectionHeader, Text } from '../../../components';
import { joinFacts } from '../../../lib/format';

export function RanksSection({ club }: { club: ClubDetail }) {
  const { t } = useTranslation(['club', 'common']);
  if (club.ranks.length === 0) return null;

  return (
    <Column>
      <SectionHeader title={t('ranks.title')} />
      {club.ranks.map(({ listId, listName, publisher, year, rank, courseId }) => {
        const course = club.courses.find(({ id }) => id === courseId);
        const subtitle = joinFacts([
          course?.name !== club.name && course?.name,
          `${publisher} ${year}`,
        ]);
        return (
          <ListRow
            key={listId + courseId}
            title={listName}
            subtitle={subtitle}
            label={joinFacts([t('common:rank', { rank: String(rank), listName }), subtitle])}
            leading={
              <Text variant="heading" color="accent" align="center" style={styles.rank}>
                {rank}
              </Text>
            }
            onPress={() => router.dismissTo({ pathname: '/rankings', params: { listId } })}
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 36 } });
