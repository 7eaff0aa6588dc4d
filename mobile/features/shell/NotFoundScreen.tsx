import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState } from '../../components';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Column fill justify="center">
      <EmptyState icon="flag" title={t('notFound.title')} message={t('notFound.message')}>
        <Button
          variant="primary"
          label={t('notFound.action')}
          onPress={() => router.replace('/')}
        />
      </EmptyState>
    </Column>
  );
}
