import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Column, EmptyState, Icon, ListRow, SectionHeader, TextButton } from '../../components';
import { useAppDispatch } from '../../lib/store';
import { queryChanged, recentQueriesCleared, selectSearch } from './searchSlice';

export function RecentSearches() {
  const { t } = useTranslation(['search', 'common']);
  const dispatch = useAppDispatch();
  const { recentQueries } = useSelector(selectSearch);

  if (recentQueries.length === 0) {
    return <EmptyState icon="search" title={t('promptTitle')} message={t('promptMessage')} />;
  }
  return (
    <Column>
      <SectionHeader
        title={t('recent')}
        action={
          <TextButton label={t('common:clear')} onPress={() => dispatch(recentQueriesCleared())} />
        }
      />
      {recentQueries.map((query) => (
        <ListRow
          key={query}
          title={query}
          leading={<Icon name="time" size={18} color="secondary" />}
          onPress={() => dispatch(queryChanged(query))}
        />
      ))}
    </Column>
  );
}
