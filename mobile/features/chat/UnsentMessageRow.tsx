import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text, TextButton } from '../../components';
import { useIsOnline } from '../../lib/connectivity';
import { draftDiscarded } from '../../lib/queue';
import { useAppDispatch } from '../../lib/store';
import { spacing } from '../../lib/theme';
import { submitMessage } from './api';
import { Bubble } from './Bubble';
import { copyMessageText } from './MessageSheet';
import type { UnsentMessage } from './useUnsentMessages';

export function UnsentMessageRow({ conversationId, refusalReason, ...message }: UnsentMessage) {
  const { t } = useTranslation(['social', 'common']);
  const dispatch = useAppDispatch();
  const queuedLabel = useIsOnline() ? t('chat.sending') : t('common:pendingSync');
  const isRefused = refusalReason !== undefined;

  return (
    <Column gap="xxs" align="flex-end" style={styles.row}>
      <View accessible style={styles.bubble}>
        <Bubble
          variant={isRefused ? 'refused' : 'queued'}
          footer={isRefused ? t('chat.notSent') : queuedLabel}
        >
          {message.text || t('chat.unsentTeeTime')}
        </Bubble>
      </View>
      {isRefused && (
        <>
          <Text variant="caption" color="bad" align="right">
            {refusalReason}
          </Text>
          <Row wrap gap="xl" justify="flex-end">
            <TextButton
              color="secondary"
              label={t('common:delete')}
              onPress={() => dispatch(draftDiscarded(message.id))}
            />
            {message.text !== '' && (
              <TextButton
                color="secondary"
                label={t('chat.copy')}
                onPress={() => copyMessageText(message.text)}
              />
            )}
            <TextButton
              label={t('common:retry')}
              onPress={() => void dispatch(submitMessage(conversationId, message))}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingLeft: spacing.xxl + spacing.lg },
  bubble: { maxWidth: '100%' },
});
