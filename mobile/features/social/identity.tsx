import type { Conversation, PublicProfile } from '@marram/core';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon } from '../../components';
import { i18n } from '../../lib/i18n';
import { colors, radius } from '../../lib/theme';

type ConversationParty = Pick<Conversation, 'circle' | 'peer'>;

export function getConversationTitle({ circle, peer }: ConversationParty): string {
  return circle?.name ?? peer?.displayName ?? i18n.t('deletedUser', { ns: 'social' });
}

/** `golfer` is null for a deleted account. */
export function GolferAvatar({ golfer, size }: { golfer: PublicProfile | null; size?: number }) {
  return (
    <Avatar name={golfer?.displayName ?? ''} photoUrl={golfer?.photoUrl ?? null} size={size} />
  );
}

export function ConversationAvatar({ circle, peer }: ConversationParty) {
  if (!circle) return <GolferAvatar golfer={peer} />;
  return (
    <View style={styles.circleEmblem}>
      <Icon name="people" size={20} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  circleEmblem: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentWash,
  },
});
