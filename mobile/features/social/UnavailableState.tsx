import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { isRequestError } from '../../lib/api';

/** RTK Query keeps a query's last data after an error, so check this before showing that data. */
export function isAccessRefused({ error }: { error?: unknown }): boolean {
  return isRequestError(error) && error.kind === 'refused';
}

export function UnavailableState() {
  const { t } = useTranslation('social');
  return (
    <EmptyState
      icon="lock-closed"
      title={t('circle.unavailableTitle')}
      message={t('circle.unavailableMessage')}
    >
      <Button
        variant="tinted"
        label={t('circle.backToCircle')}
        onPress={() => router.dismissTo('/circle')}
      />
    </EmptyState>
  );
}
