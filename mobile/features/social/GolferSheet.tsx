import type { PublicProfile } from '@marram/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Sheet, Text } from '../../components';
import { joinFacts } from '../../lib/format';
import { showErrorToast } from '../../lib/toast';
import { useEndFriendshipMutation, useFriendships } from './api/friendships';
import { useBlockedGolfers, useBlockGolferMutation, useUnblockGolferMutation } from './api/golfers';
import { ConfirmedAction } from './ConfirmedAction';
import { GolferAvatar } from './identity';
import { useRequestAction } from './useRequestAction';

interface GolferSheetProps extends PropsWithChildren {
  golfer: PublicProfile;
  onClose: () => void;
}

function FriendshipAction({ golfer, onClose }: GolferSheetProps) {
  const { t } = useTranslation('social');
  const { query, friendships } = useFriendships();
  const friendship = friendships.find(({ peer }) => peer.id === golfer.id);
  const { icon, label, onPress } = useRequestAction(golfer, friendship);
  const [endFriendship] = useEndFriendshipMutation();

  if (!query.data) return null;
  if (friendship?.status !== 'accepted')
    return <Button icon={icon} label={label} onPress={onPress} />;
  return (
    <ConfirmedAction
      icon="person-remove"
      label={t('golfer.unfriend')}
      title={t('golfer.unfriendTitle', { name: golfer.displayName })}
      message={t('golfer.unfriendMessage')}
      onConfirm={() => endFriendship(friendship.id).unwrap().then(onClose)}
    />
  );
}

/** The friendship and block actions for a golfer. `children` are further actions, listed first. */
export function GolferSheet({ golfer, onClose, children }: GolferSheetProps) {
  const { t } = useTranslation('social');
  const isBlocked = useBlockedGolfers().some(({ id }) => id === golfer.id);
  const [blockGolfer] = useBlockGolferMutation();
  const [unblockGolfer] = useUnblockGolferMutation();

  return (
    <Sheet isTitleHidden title={golfer.displayName} onClose={onClose}>
      <Row gap="lg">
        <GolferAvatar golfer={golfer} size={56} />
        <Column fill>
          <Text role="heading" variant="title">
            {golfer.displayName}
          </Text>
          <Text variant="small" color="accent">
            {joinFacts([t('handle', { handle: golfer.handle }), isBlocked && t('golfer.blocked')])}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        {children}
        {isBlocked ? (
          <Button
            label={t('golfer.unblock')}
            onPress={() => void unblockGolfer(golfer.id).unwrap().catch(showErrorToast)}
          />
        ) : (
          <>
            <FriendshipAction golfer={golfer} onClose={onClose} />
            <ConfirmedAction
              icon="ban"
              label={t('golfer.block')}
              title={t('golfer.blockTitle', { name: golfer.displayName })}
              message={t('golfer.blockMessage')}
              onConfirm={() => blockGolfer(golfer.id).unwrap().then(onClose)}
            />
          </>
        )}
      </Column>
    </Sheet>
  );
}
