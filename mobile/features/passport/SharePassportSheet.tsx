import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet, Text } from '../../components';
import { useServices } from '../../lib/services';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { useRevokePassportLinkMutation, useSharePassportMutation } from './passportApi';

interface SharePassportSheetProps {
  /** Null while the passport is private. */
  shareUrl: string | null;
  onClose: () => void;
}

/** The link is created only when the golfer shares or copies it. */
export function SharePassportSheet({ shareUrl, onClose }: SharePassportSheetProps) {
  const { t } = useTranslation('passport');
  const { shareSheet } = useServices();
  const [sharePassport, sharing] = useSharePassportMutation();
  const [revokePassportLink, revoking] = useRevokePassportLinkMutation();

  async function sendLink(): Promise<void> {
    const { url } = await sharePassport().unwrap();
    await shareSheet.share({ title: t('share.title'), message: t('share.message'), url });
  }

  async function copyLink(): Promise<void> {
    const { url } = await sharePassport().unwrap();
    await setStringAsync(url);
    showSuccessToast(t('share.copied'));
  }

  async function revokeLink(): Promise<void> {
    await revokePassportLink().unwrap();
    showSuccessToast(t('share.revoked'));
  }

  const buttons = (
    <>
      <Button
        variant="primary"
        icon="share"
        label={t('share.send')}
        isBusy={sharing.isLoading}
        onPress={() => void sendLink().catch(showErrorToast)}
      />
      <Button
        icon="copy"
        label={t('share.copy')}
        disabled={sharing.isLoading}
        onPress={() => void copyLink().catch(showErrorToast)}
      />
      {shareUrl !== null && (
        <Button
          variant="danger"
          label={t('share.revoke')}
          isBusy={revoking.isLoading}
          onPress={() => void revokeLink().catch(showErrorToast)}
        />
      )}
    </>
  );

  return (
    <Sheet title={t('share.title')} footer={buttons} onClose={onClose}>
      <Text color="secondary">{t('share.explanation')}</Text>
      {shareUrl !== null && (
        <Card>
          <Text selectable variant="caption" color="accent">
            {shareUrl}
          </Text>
        </Card>
      )}
    </Sheet>
  );
}
