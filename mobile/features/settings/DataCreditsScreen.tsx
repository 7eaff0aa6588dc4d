import { useTranslation } from 'react-i18next';
import {
  Column,
  Icon,
  ListRow,
  QueryFallback,
  Screen,
  ScreenScrollView,
  Text,
} from '../../components';
import { openExternalUrl } from '../../lib/externalLinks';
import { useGetSourcesQuery } from './settingsApi';

export function DataCreditsScreen() {
  const { t } = useTranslation('account');
  const query = useGetSourcesQuery();
  return (
    <Screen title={t('credits.title')}>
      <ScreenScrollView>
        <Text color="secondary">{t('credits.intro')}</Text>
        <Column>
          {!query.data && <QueryFallback query={query} skeletonCount={3} />}
          {query.data?.sources.map(({ code, name, credit, url }) => (
            <ListRow
              key={code}
              title={name}
              subtitle={credit}
              trailing={url !== null && <Icon name="open" color="secondary" />}
              onPress={url === null ? undefined : () => openExternalUrl(url)}
            />
          ))}
        </Column>
        <Text variant="small" color="secondary">
          {t('credits.rankings')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
