import type { ListedFriendship, PublicProfile } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { useOpenDirectConversation } from './api/conversations';
import { GolferRow } from './GolferRow';
import { useRequestAction } from './useRequestAction';

interface FriendshipRowProps {
  golfer: PublicProfile;
  /** The pending or accepted friendship with `golfer`. */
  friendship?: ListedFriendship;
}

export function FriendshipRow({ golfer, friendship }: FriendshipRowProps) {
  const { t } = useTranslation('social');
  const requestAction = useRequestAction(golfer, friendship);
  const openDirectConversation = useOpenDirectConversation();

  if (friendship?.status === 'accepted') {
    return (
      <GolferRow
        golfer={golfer}
        note={t('addFriend.isFriend')}
        onPress={() => openDirectConversation(golfer.id)}
      />
    );
  }
  const isOutgoing = friendship?.addresseeId === golfer.id;
  return (
    <GolferRow golfer={golfer} note={isOutgoing && t('requests.outgoing')} action={requestAction} />
  );
}
