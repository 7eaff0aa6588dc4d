import type { CircleInvitation, ListedFriendship } from '@marram/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Section, Text } from '../../components';
import { useUser } from '../../lib/session';
import { showErrorToast } from '../../lib/toast';
import { useJoinCircleMutation, useRemoveInvitationMutation } from './api/circles';
import { useFriendshipActions } from './api/friendships';
import { FriendshipRow } from './FriendshipRow';
import { ConversationAvatar, GolferAvatar } from './identity';

interface RequestCardProps extends PropsWithChildren {
  avatar: ReactNode;
  title: string;
  subtitle: string;
}

function RequestCard({ avatar, title, subtitle, children }: RequestCardProps) {
  return (
    <Card>
      <Row gap="lg">
        {avatar}
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
      <Row wrap>{children}</Row>
    </Card>
  );
}

function FriendRequestCard({ request }: { request: ListedFriendship }) {
  const { t } = useTranslation('social');
  const { setStatus } = useFriendshipActions();
  const { displayName: name, handle } = request.peer;
  return (
    <RequestCard
      avatar={<GolferAvatar golfer={request.peer} />}
      title={name}
      subtitle={t('requests.incoming', { handle })}
    >
      <Button
        variant="tinted"
        label={t('requests.accept')}
        aria-label={t('requests.acceptLabel', { name })}
        style={styles.button}
        onPress={() => setStatus(request, 'accepted')}
      />
      <Button
        label={t('requests.decline')}
        aria-label={t('requests.declineLabel', { name })}
        style={styles.button}
        onPress={() => setStatus(request, 'declined')}
      />
    </RequestCard>
  );
}

function InvitationCard({ circle, inviter }: CircleInvitation) {
  const { t } = useTranslation('social');
  const userId = useUser().id;
  const [joinCircle, { isLoading: isJoining }] = useJoinCircleMutation();
  const [removeInvitation, { isLoading: isDeclining }] = useRemoveInvitationMutation();
  const { id: circleId, name } = circle;
  return (
    <RequestCard
      avatar={<ConversationAvatar circle={circle} peer={null} />}
      title={name}
      subtitle={t('requests.invitation', { name: inviter?.displayName ?? t('deletedUser') })}
    >
      <Button
        variant="tinted"
        label={t('requests.join')}
        aria-label={t('requests.joinLabel', { name })}
        isBusy={isJoining}
        style={styles.button}
        onPress={() => void joinCircle(circleId).unwrap().catch(showErrorToast)}
      />
      <Button
        label={t('requests.decline')}
        aria-label={t('requests.declineLabel', { name })}
        isBusy={isDeclining}
        style={styles.button}
        onPress={() => void removeInvitation({ circleId, userId }).unwrap().catch(showErrorToast)}
      />
    </RequestCard>
  );
}

interface RequestsSectionProps {
  requests: ListedFriendship[];
  invitations: CircleInvitation[];
}

export function RequestsSection({ requests, invitations }: RequestsSectionProps) {
  const { t } = useTranslation('social');
  const incomingRequests = requests.filter(({ requesterId, peer }) => requesterId === peer.id);
  const outgoingRequests = requests.filter(({ requesterId, peer }) => requesterId !== peer.id);

  if (requests.length === 0 && invitations.length === 0) return null;
  return (
    <Section title={t('tab.requests')}>
      {incomingRequests.map((request) => (
        <FriendRequestCard key={request.id} request={request} />
      ))}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.circle.id} {...invitation} />
      ))}
      {outgoingRequests.map((request) => (
        <FriendshipRow key={request.id} golfer={request.peer} friendship={request} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
