import { zodResolver } from '@hookform/resolvers/zod';
import { type CircleDetail, circleNameSchema, type PublicProfile } from '@marram/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormSheet, Sheet } from '../../components';
import { useUser } from '../../lib/session';
import { showErrorToast } from '../../lib/toast';
import {
  useInviteToCircleMutation,
  useRemoveCircleMemberMutation,
  useRenameCircleMutation,
} from './api/circles';
import { useOpenDirectConversation } from './api/conversations';
import { CircleNameField } from './CircleNameField';
import { ConfirmedAction } from './ConfirmedAction';
import { FriendPicker } from './FriendPicker';
import { GolferSheet } from './GolferSheet';

interface CircleSheetProps {
  circle: CircleDetail;
  onClose: () => void;
}

export function RenameCircleSheet({ circle, onClose }: CircleSheetProps) {
  const { t } = useTranslation(['social', 'common']);
  const [renameCircle, { isLoading }] = useRenameCircleMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(circleNameSchema),
    defaultValues: { name: circle.name },
  });
  const submitForm = handleSubmit(({ name }) =>
    renameCircle({ id: circle.id, name }).unwrap().then(onClose, showErrorToast),
  );

  return (
    <FormSheet
      title={t('circle.renameTitle')}
      submitLabel={t('common:save')}
      isSubmitting={isLoading}
      hasUnsavedText={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <CircleNameField control={control} name="name" />
    </FormSheet>
  );
}

export function InviteFriendsSheet({ circle, onClose }: CircleSheetProps) {
  const { t } = useTranslation('social');
  const [inviteToCircle, { isLoading }] = useInviteToCircleMutation();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);

  function sendInvitations(): void {
    inviteToCircle({ id: circle.id, inviteeIds }).unwrap().then(onClose, showErrorToast);
  }

  return (
    <Sheet
      title={t('circle.inviteFriends')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('circle.sendInvitations', { count: inviteeIds.length })}
          disabled={inviteeIds.length === 0}
          isBusy={isLoading}
          onPress={sendInvitations}
        />
      }
    >
      <FriendPicker
        selectedIds={inviteeIds}
        excludedIds={[...circle.members, ...circle.invitees].map(({ id }) => id)}
        onChange={setInviteeIds}
      />
    </Sheet>
  );
}

export function MemberSheet({
  circle,
  member,
  onClose,
}: CircleSheetProps & { member: PublicProfile }) {
  const { t } = useTranslation('social');
  const isOwner = useUser().id === circle.ownerId;
  const openDirectConversation = useOpenDirectConversation();
  const [removeMember] = useRemoveCircleMemberMutation();

  return (
    <GolferSheet golfer={member} onClose={onClose}>
      <Button
        variant="tinted"
        icon="chatbubble"
        label={t('golfer.message')}
        onPress={() => {
          onClose();
          openDirectConversation(member.id);
        }}
      />
      {isOwner && (
        <ConfirmedAction
          icon="remove-circle"
          label={t('circle.remove')}
          title={t('circle.removeTitle', { name: member.displayName })}
          message={t('circle.removeMessage')}
          onConfirm={() =>
            removeMember({ circleId: circle.id, userId: member.id }).unwrap().then(onClose)
          }
        />
      )}
    </GolferSheet>
  );
}
