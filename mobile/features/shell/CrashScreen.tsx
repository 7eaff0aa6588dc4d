import { type ErrorBoundaryProps, router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState } from '../../components';
import { useServices } from '../../lib/services';
import { colors } from '../../lib/theme';

/** Replaces the navigators when a screen throws while rendering. `retry` mounts them afresh. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  function returnToStart(): void {
    // Without this, an app opened by a link would return to the screen that failed.
    router.replace('/');
    void retry();
  }

  return (
    <Column fill justify="center" style={{ backgroundColor: colors.page }}>
      <EmptyState icon="alert-circle" title={t('crash.title')} message={t('crash.message')}>
        <Button variant="primary" label={t('crash.action')} onPress={returnToStart} />
      </EmptyState>
    </Column>
  );
}
