import { golferQuerySchema, MAX_GOLFER_QUERY_LENGTH } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import {
  Column,
  EmptyState,
  QueryFallback,
  Screen,
  ScreenScrollView,
  SearchField,
} from '../../components';
import { useUser } from '../../lib/session';
import { useFriendships } from './api/friendships';
import { useSearchGolfersQuery } from './api/golfers';
import { FriendshipRow } from './FriendshipRow';

const SEARCH_DELAY_MS = 200;

function GolferResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation('social');
  const searchQuery = useSearchGolfersQuery(searchText);
  const { query: friendshipsQuery, friendships } = useFriendships();

  if (!searchQuery.data || searchQuery.isError) return <QueryFallback query={searchQuery} />;
  if (!friendshipsQuery.data) return <QueryFallback query={friendshipsQuery} />;
  if (searchQuery.data.golfers.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('addFriend.noResultsTitle')}
        message={t('addFriend.noResultsMessage')}
      />
    );
  }
  return (
    <Column>
      {searchQuery.data.golfers.map((golfer) => (
        <FriendshipRow
          key={golfer.id}
          golfer={golfer}
          friendship={friendships.find(({ peer }) => peer.id === golfer.id)}
        />
      ))}
    </Column>
  );
}

export function AddFriendScreen() {
  const { t } = useTranslation('social');
  const { handle } = useUser();
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text, SEARCH_DELAY_MS);
  const searchText = golferQuerySchema.safeParse({ q: debouncedText }).data?.q;

  return (
    <Screen title={t('addFriend.title')}>
      <ScreenScrollView>
        <SearchField
          autoFocus
          label={t('addFriend.searchLabel')}
          hint={t('addFriend.searchHint')}
          maxLength={MAX_GOLFER_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {searchText === undefined ? (
          <EmptyState
            icon="person-add"
            title={t('addFriend.promptTitle')}
            message={t('addFriend.promptMessage', { handle })}
          />
        ) : (
          <GolferResults searchText={searchText} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
