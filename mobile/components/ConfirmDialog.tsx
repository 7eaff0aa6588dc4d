import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DialogSheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <DialogSheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('cancel')} onPress={onCancel} />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </DialogSheet>
  );
}
