import type { ConversationDetail } from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  EmptyState,
  OutdatedBanner,
  QueryFallback,
  ScreenFooter,
} from '../../components';
import { useIsOnline } from '../../lib/connectivity';
import { colors, spacing } from '../../lib/theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useReadMarker } from './useReadMarker';
import { useTimeline } from './useTimeline';
import { useUnsentMessages } from './useUnsentMessages';

function NoMessages() {
  const { t } = useTranslation('social');
  return (
    <EmptyState icon="chatbubbles" title={t('chat.emptyTitle')} message={t('chat.emptyMessage')}>
      <Button
        variant="tinted"
        icon="time"
        label={t('chat.findTeeTime')}
        onPress={() => router.dismissTo('/tee-times')}
      />
    </EmptyState>
  );
}

export function Conversation({ conversation }: { conversation: ConversationDetail }) {
  const { t } = useTranslation('social');
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const timeline = useTimeline(conversation.id);
  const unsentMessages = useUnsentMessages(conversation.id);
  const { latestPageQuery, messages } = timeline;
  const isPeerDeleted = !conversation.circle && !conversation.peer;
  useReadMarker(conversation.id, messages.at(-1)?.sequence ?? 0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's bottom inset goes behind it.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      {(!isOnline || latestPageQuery.data?.isOutdated) && (
        <OutdatedBanner message={t('chat.offline')} style={styles.banner} />
      )}
      {messages.length > 0 || unsentMessages.length > 0 ? (
        <MessageList
          timeline={timeline}
          unsentMessages={unsentMessages}
          members={conversation.members}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.placeholder}
        >
          {latestPageQuery.data ? <NoMessages /> : <QueryFallback query={latestPageQuery} />}
        </ScrollView>
      )}
      <ScreenFooter>
        {isPeerDeleted ? (
          <Banner message={t('chat.peerDeleted')} />
        ) : (
          <Composer conversation={conversation} />
        )}
      </ScreenFooter>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line },
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  placeholder: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
