import { useTranslation } from 'react-i18next';
import { Column, QueryFallback, Text } from '../../components';
import { useFriendships } from './api/friendships';
import { GolferAvatar } from './identity';
import { SelectableRow } from './SelectableRow';

interface FriendPickerProps {
  selectedIds: string[];
  excludedIds?: string[];
  onChange: (selectedIds: string[]) => void;
}

export function FriendPicker({ selectedIds, excludedIds = [], onChange }: FriendPickerProps) {
  const { t } = useTranslation('social');
  const { query, friends } = useFriendships();
  const candidates = friends.filter(({ id }) => !excludedIds.includes(id));

  function toggleFriend(friendId: string): void {
    if (selectedIds.includes(friendId)) onChange(selectedIds.filter((id) => id !== friendId));
    else onChange([...selectedIds, friendId]);
  }

  if (!query.data) return <QueryFallback query={query} skeletonCount={2} />;
  if (candidates.length === 0) {
    return (
      <Text variant="small" color="secondary">
        {t('circle.noFriendsToInvite')}
      </Text>
    );
  }
  return (
    <Column gap="xs">
      {candidates.map((friend) => (
        <SelectableRow
          key={friend.id}
          role="checkbox"
          label={friend.displayName}
          leading={<GolferAvatar golfer={friend} />}
          isSelected={selectedIds.includes(friend.id)}
          onPress={() => toggleFriend(friend.id)}
        />
      ))}
    </Column>
  );
}
