import { findMentions, type Message, type PublicProfile } from '@marram/core';
import moment from 'moment';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text, Touchable } from '../../components';
import { useUser } from '../../lib/session';
import { type ColorName, spacing } from '../../lib/theme';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { describeMessage, formatTimeOfDay } from '../notifications';
import { GolferAvatar } from '../social';
import { TeeTimeCard } from '../teeTimes';
import { Bubble } from './Bubble';

const AVATAR_SIZE = 32;

interface MentionTextProps {
  text: string;
  mentionedMembers: PublicProfile[];
  color: ColorName;
}

function MentionText({ text, mentionedMembers, color }: MentionTextProps) {
  const mentions = findMentions(text, mentionedMembers);
  return (
    <>
      {mentions.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(mentions[index - 1]?.end, start)}
          <Text variant="bodyStrong" color={color}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(mentions.at(-1)?.end)}
    </>
  );
}

interface MessageRowProps {
  message: Message;
  previousMessage?: Message;
  members: PublicProfile[];
  isSenderBlocked: boolean;
  onSelect: (message: Message) => void;
}

export function MessageRow({
  message,
  previousMessage,
  members,
  isSenderBlocked,
  onSelect,
}: MessageRowProps) {
  const { t } = useTranslation('social');
  const userId = useUser().id;
  const isLargeText = useIsLargeText();
  const { sender, senderId, mentions, teeTime } = message;
  const sentAt = moment(message.sentAt);

  const isOwn = senderId === userId;
  const isPlaceholder = !sender || isSenderBlocked;
  const startsDay = !previousMessage || !sentAt.isSame(previousMessage.sentAt, 'day');
  const startsGroup = startsDay || previousMessage.senderId !== senderId;
  const name = isOwn ? t('you') : (sender?.displayName ?? t('deletedUser'));
  const shownName = startsGroup && !isOwn ? name : undefined;
  const time = formatTimeOfDay(message.sentAt);
  const text = isSenderBlocked ? t('chat.blockedMessage') : describeMessage(message);
  const receivedVariant = mentions.includes(userId) ? 'mention' : 'received';

  return (
    <View style={startsGroup ? styles.groupStart : styles.groupContinuation}>
      {startsDay && (
        <Text variant="overline" color="secondary" align="center" style={styles.day}>
          {sentAt.calendar(t('formats.day', { returnObjects: true }))}
        </Text>
      )}
      <Row align="flex-start" style={isOwn ? styles.ownRow : styles.receivedRow}>
        {!isOwn && !isLargeText && (
          <View style={styles.avatar}>
            {startsGroup && <GolferAvatar golfer={sender} size={AVATAR_SIZE} />}
          </View>
        )}
        <Column fill gap="xs">
          {isPlaceholder ? (
            <View accessible style={styles.receivedBubble}>
              <Bubble variant="placeholder" senderName={shownName} footer={time}>
                {text}
              </Bubble>
            </View>
          ) : (
            <Touchable
              label={t('chat.messageLabel', { name, time, text })}
              hint={t('chat.messageHint')}
              style={isOwn ? styles.ownBubble : styles.receivedBubble}
              onPress={() => onSelect(message)}
              onLongPress={() => onSelect(message)}
            >
              <Bubble
                variant={isOwn ? 'own' : receivedVariant}
                senderName={shownName}
                footer={time}
              >
                <MentionText
                  text={text}
                  mentionedMembers={members.filter(({ id }) => mentions.includes(id))}
                  color={isOwn ? 'onAccent' : 'accent'}
                />
              </Bubble>
            </Touchable>
          )}
          {teeTime && !isPlaceholder && <TeeTimeCard {...teeTime} />}
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.lg },
  groupContinuation: { paddingTop: spacing.xs },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
  ownRow: { paddingLeft: spacing.xxl + spacing.lg },
  receivedRow: { paddingRight: spacing.gutter },
  avatar: { width: AVATAR_SIZE },
  ownBubble: { alignSelf: 'flex-end', maxWidth: '100%' },
  receivedBubble: { alignSelf: 'flex-start', maxWidth: '100%' },
});
