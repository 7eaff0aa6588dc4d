import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  OutdatedBanner,
  QueryFallback,
  Row,
  Screen,
  SectionHeader,
} from '../../components';
import { useIsOnline } from '../../lib/connectivity';
import { spacing } from '../../lib/theme';
import { NotificationBell } from '../notifications';
import { useGetCircleInvitationsQuery } from './api/circles';
import {
  openConversation,
  useGetConversationsQuery,
  useOpenDirectConversation,
} from './api/conversations';
import { useFriendships } from './api/friendships';
import { BlockedGolfers } from './BlockedGolfers';
import { ConversationRow } from './ConversationRow';
import { type ConversationListItem, createConversationListItems } from './conversationSections';
import { RequestsSection } from './RequestsSection';

function ListItem({ item }: { item: ConversationListItem }) {
  const { t } = useTranslation('social');
  const openDirectConversation = useOpenDirectConversation();
  switch (item.kind) {
    case 'header':
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader title={t(`tab.${item.key}`)} />
        </View>
      );
    case 'conversation':
      return (
        <ConversationRow
          {...item.conversation}
          onPress={() => openConversation(item.conversation)}
        />
      );
    case 'friend':
      return (
        <ConversationRow
          peer={item.friend}
          circle={null}
          lastMessage={null}
          unreadCount={0}
          onPress={() => openDirectConversation(item.friend.id)}
        />
      );
  }
}

function CreateButtons() {
  const { t } = useTranslation('social');
  return (
    <Row wrap>
      <Button
        variant="primary"
        icon="person-add"
        label={t('addFriend.title')}
        style={styles.button}
        onPress={() => router.navigate('/add-friend')}
      />
      <Button
        icon="people"
        label={t('circle.newTitle')}
        style={styles.button}
        onPress={() => router.navigate('/new-circle')}
      />
    </Row>
  );
}

export function CircleTabScreen() {
  const { t } = useTranslation(['social', 'common']);
  const isOnline = useIsOnline();
  const { query: friendshipsQuery, friendships, friends } = useFriendships();
  const conversationsQuery = useGetConversationsQuery();
  const invitationsQuery = useGetCircleInvitationsQuery();

  const queries = [friendshipsQuery, conversationsQuery, invitationsQuery];
  const unloadedQuery = queries.find(({ data }) => !data);
  const isOutdated = !isOnline || queries.some(({ data }) => data?.isOutdated);
  const refetch = () => queries.forEach((query) => void query.refetch());

  const requests = friendships.filter(({ status }) => status === 'pending');
  const invitations = invitationsQuery.data?.invitations ?? [];
  const items = createConversationListItems(conversationsQuery.data?.conversations ?? [], friends);

  const header = (
    <Column gap="gutter">
      <CreateButtons />
      {unloadedQuery ? (
        <QueryFallback query={{ ...unloadedQuery, refetch }} />
      ) : (
        <>
          {isOutdated && <OutdatedBanner />}
          <RequestsSection requests={requests} invitations={invitations} />
          {items.length === 0 && (
            <EmptyState icon="people" title={t('tab.emptyTitle')} message={t('tab.emptyMessage')} />
          )}
        </>
      )}
    </Column>
  );

  return (
    <Screen isRoot title={t('common:tabs.circle')} actions={<NotificationBell />}>
      <FlashList
        data={unloadedQuery ? [] : items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <ListItem item={item} />}
        // A new message reorders the rows, which must not move the scroll position.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={BlockedGolfers}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
  sectionHeader: { paddingTop: spacing.gutter + spacing.xs, paddingBottom: spacing.xxs },
});
