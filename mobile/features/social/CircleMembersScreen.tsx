import type { CircleDetail, PublicProfile } from '@marram/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  OutdatedBanner,
  QueryFallback,
  Row,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import { useUser } from '../../lib/session';
import { showErrorToast } from '../../lib/toast';
import {
  useGetCircleQuery,
  useRemoveCircleMemberMutation,
  useRemoveInvitationMutation,
} from './api/circles';
import { InviteFriendsSheet, MemberSheet, RenameCircleSheet } from './circleSheets';
import { ConfirmedAction } from './ConfirmedAction';
import { GolferRow } from './GolferRow';
import { isAccessRefused, UnavailableState } from './UnavailableState';

interface CircleProps {
  circle: CircleDetail;
}

function OwnerActions({ circle }: CircleProps) {
  const { t } = useTranslation('social');
  const [openSheet, setOpenSheet] = useState<'invite' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row wrap>
      <Button
        variant="primary"
        icon="person-add"
        label={t('circle.inviteFriends')}
        style={styles.button}
        onPress={() => setOpenSheet('invite')}
      />
      <Button
        icon="pencil"
        label={t('circle.rename')}
        style={styles.button}
        onPress={() => setOpenSheet('rename')}
      />
      {openSheet === 'invite' && <InviteFriendsSheet circle={circle} onClose={closeSheet} />}
      {openSheet === 'rename' && <RenameCircleSheet circle={circle} onClose={closeSheet} />}
    </Row>
  );
}

function MembersSection({ circle }: CircleProps) {
  const { t } = useTranslation('social');
  const userId = useUser().id;
  const [selectedMember, setSelectedMember] = useState<PublicProfile | null>(null);
  return (
    <Section title={t('circle.members')}>
      <Column>
        {circle.members.map((member) => (
          <GolferRow
            key={member.id}
            golfer={member}
            note={member.id === circle.ownerId && t('circle.owner')}
            onPress={member.id === userId ? undefined : () => setSelectedMember(member)}
          />
        ))}
      </Column>
      {selectedMember && (
        <MemberSheet
          circle={circle}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Section>
  );
}

function InviteesSection({ circle }: CircleProps) {
  const { t } = useTranslation('social');
  const isOwner = useUser().id === circle.ownerId;
  const [removeInvitation] = useRemoveInvitationMutation();

  function withdrawInvitation(userId: string): void {
    removeInvitation({ circleId: circle.id, userId }).unwrap().catch(showErrorToast);
  }

  return (
    <Section title={t('circle.invited')}>
      <Column>
        {circle.invitees.map((invitee) => (
          <GolferRow
            key={invitee.id}
            golfer={invitee}
            action={
              isOwner && {
                text: t('circle.withdraw'),
                label: t('circle.withdrawLabel', { name: invitee.displayName }),
                icon: 'close',
                onPress: () => withdrawInvitation(invitee.id),
              }
            }
          />
        ))}
      </Column>
    </Section>
  );
}

function LeaveAction({ circle }: CircleProps) {
  const { t } = useTranslation('social');
  const userId = useUser().id;
  const [removeMember] = useRemoveCircleMemberMutation();

  function getMessage(): string {
    const successor = circle.members.find(({ id }) => id !== userId);
    if (!successor) return t('circle.leaveMessage.lastMember');
    if (circle.ownerId !== userId) return t('circle.leaveMessage.member');
    return t('circle.leaveMessage.owner', { name: successor.displayName });
  }

  async function leaveCircle(): Promise<void> {
    await removeMember({ circleId: circle.id, userId }).unwrap();
    router.dismissTo('/circle');
  }

  return (
    <ConfirmedAction
      icon="exit"
      label={t('circle.leave')}
      title={t('circle.leaveTitle', { name: circle.name })}
      message={getMessage()}
      onConfirm={leaveCircle}
    />
  );
}

export function CircleMembersScreen() {
  const { t } = useTranslation('social');
  const userId = useUser().id;
  const query = useGetCircleQuery(useLocalSearchParams<{ id: string }>().id);
  const isUnavailable = isAccessRefused(query);
  const circle = isUnavailable ? undefined : query.currentData;

  return (
    <Screen
      title={circle?.name ?? t('circle.members')}
      subtitle={circle && t('memberCount', { count: circle.members.length })}
    >
      <ScreenScrollView>
        {!circle && (isUnavailable ? <UnavailableState /> : <QueryFallback query={query} />)}
        {circle && (
          <>
            {circle.isOutdated && <OutdatedBanner />}
            {circle.ownerId === userId && <OwnerActions circle={circle} />}
            <MembersSection circle={circle} />
            {circle.invitees.length > 0 && <InviteesSection circle={circle} />}
            <LeaveAction circle={circle} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
