import type { ClubDetail } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Row, Section, Text, TextButton } from '../../../components';
import { spacing } from '../../../lib/theme';
import { useGetClubConnectionsQuery } from '../clubApi';

const COLLAPSED_COUNT = 6;

export function FriendsSection({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  const friends = useGetClubConnectionsQuery(club.id).currentData?.friends ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  if (friends.length === 0) return null;

  const shownFriends = isExpanded ? friends : friends.slice(0, COLLAPSED_COUNT);
  return (
    <Section title={t('friends.title')}>
      <Row gap="gutter" wrap style={{ rowGap: spacing.sm }}>
        {shownFriends.map(({ id, displayName, photoUrl }) => (
          <Row key={id} style={styles.shrink}>
            <Avatar name={displayName} photoUrl={photoUrl} size={32} />
            <Text variant="small" style={styles.shrink}>
              {displayName}
            </Text>
          </Row>
        ))}
        {shownFriends.length < friends.length && (
          <TextButton
            label={t('friends.showAll', { count: friends.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
