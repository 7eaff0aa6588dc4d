import { formatHandicapIndex, type Passport } from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Column, Row, Text, Tile } from '../../components';
import { formatInteger, joinFacts } from '../../lib/format';
import { useUser } from '../../lib/session';
import { spacing } from '../../lib/theme';
import { useIsLargeText } from '../../lib/useIsLargeText';

export function ProfileCard({ passport }: { passport: Passport }) {
  const { t } = useTranslation('passport');
  const { displayName, handle, homeName, photoUrl } = useUser();
  const isLargeText = useIsLargeText();
  const Identity = isLargeText ? Column : Row;
  const { handicapIndex, roundCount, courseCount } = passport;
  const index = handicapIndex === null ? t('notEstablished') : formatHandicapIndex(handicapIndex);

  return (
    <Card style={styles.card}>
      <Identity gap="lg">
        <Avatar name={displayName} photoUrl={photoUrl} size={56} />
        <Column fill={!isLargeText} gap="xxs">
          <Text variant="heading">{displayName}</Text>
          <Text variant="caption" color="secondary">
            {joinFacts([`@${handle}`, homeName])}
          </Text>
        </Column>
      </Identity>
      <Row wrap gap="xs" align="stretch">
        <Tile
          isAccented
          figure={index}
          figureVariant={handicapIndex === null ? 'figure' : 'title'}
          caption={t('index')}
          label={t('indexLabel', { index })}
          style={styles.tile}
          onPress={() => router.push('/handicap')}
        />
        <Tile
          figure={formatInteger(roundCount)}
          figureVariant="title"
          caption={t('roundCaption', { count: roundCount })}
          style={styles.tile}
        />
        <Tile
          figure={formatInteger(courseCount)}
          figureVariant="title"
          caption={t('courseCaption', { count: courseCount })}
          style={styles.tile}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  tile: { flexGrow: 1, paddingVertical: spacing.sm },
});
