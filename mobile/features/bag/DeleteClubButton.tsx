import type { BagClubFields } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../../components';
import { formatClubTitle } from './bagLabels';

export function DeleteClubButton({
  club,
  onDelete,
}: {
  club: BagClubFields;
  onDelete: () => void;
}) {
  const { t } = useTranslation(['account', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" label={t('bag.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('bag.deleteTitle')}
          message={t('bag.deleteMessage', { title: formatClubTitle(club) })}
          confirmLabel={t('common:delete')}
          onConfirm={onDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
