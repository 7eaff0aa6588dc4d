import { useTranslation } from 'react-i18next';
import { getErrorMessage, isRequestError } from '../lib/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A failed load, offline included. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOffline = isRequestError(error) && error.kind === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadTitle')}
      message={getErrorMessage(error)}
    >
      <Button variant="tinted" icon="refresh" label={t('retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
