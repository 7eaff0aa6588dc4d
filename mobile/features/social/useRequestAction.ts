import type { ListedFriendship, PublicProfile } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { useFriendshipActions } from './api/friendships';
import type { GolferAction } from './GolferRow';

/** The next step with a golfer who is not a friend: send a request, accept it or cancel it. */
export function useRequestAction(golfer: PublicProfile, request?: ListedFriendship): GolferAction {
  const { t } = useTranslation(['social', 'common']);
  const { sendRequest, setStatus } = useFriendshipActions();
  const name = golfer.displayName;

  if (!request) {
    return {
      text: t('addFriend.add'),
      label: t('addFriend.addLabel', { name }),
      icon: 'person-add',
      variant: 'tinted',
      onPress: () => sendRequest(golfer),
    };
  }
  if (request.requesterId === golfer.id) {
    return {
      text: t('requests.accept'),
      label: t('requests.acceptLabel', { name }),
      icon: 'checkmark',
      variant: 'tinted',
      onPress: () => setStatus(request, 'accepted'),
    };
  }
  return {
    text: t('common:cancel'),
    label: t('requests.cancelLabel', { name }),
    icon: 'close',
    onPress: () => setStatus(request, 'cancelled'),
  };
}
