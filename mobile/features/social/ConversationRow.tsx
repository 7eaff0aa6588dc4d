import type { ConversationSummary } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Column, CountBadge, ListRow, Text } from '../../components';
import { useUser } from '../../lib/session';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { appendUnreadCount, describeMessage, formatRecentTime } from '../notifications';
import { ConversationAvatar, getConversationTitle } from './identity';

interface ConversationRowProps extends Omit<ConversationSummary, 'id'> {
  onPress: () => void;
}

export function ConversationRow({
  circle,
  peer,
  lastMessage,
  unreadCount,
  onPress,
}: ConversationRowProps) {
  const { t } = useTranslation('social');
  const userId = useUser().id;
  const isLargeText = useIsLargeText();

  function getPreview(): string {
    if (!lastMessage) return peer ? t('handle', { handle: peer.handle }) : t('tab.noMessages');
    const { sender } = lastMessage;
    const text = describeMessage(lastMessage);
    if (sender?.id === userId) return t('tab.preview', { name: t('you'), text });
    return circle && sender ? t('tab.preview', { name: sender.displayName, text }) : text;
  }

  const title = getConversationTitle({ circle, peer });
  const preview = getPreview();
  return (
    <ListRow
      title={title}
      subtitle={preview}
      subtitleLineCount={1}
      label={`${appendUnreadCount(title, unreadCount)}, ${preview}`}
      leading={!isLargeText && <ConversationAvatar circle={circle} peer={peer} />}
      trailing={
        lastMessage ? (
          <Column gap="xxs" align="flex-end">
            {!isLargeText && (
              <Text variant="caption" color={unreadCount > 0 ? 'accent' : 'faint'}>
                {formatRecentTime(lastMessage.sentAt)}
              </Text>
            )}
            <CountBadge count={unreadCount} />
          </Column>
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
