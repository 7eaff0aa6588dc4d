import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Sheet, Text, TextButton } from '../../components';
import { showErrorToast } from '../../lib/toast';
import { useBlockedGolfers, useUnblockGolferMutation } from './api/golfers';
import { GolferRow } from './GolferRow';

/** A link to the list of blocked golfers, shown only while there are some. */
export function BlockedGolfers() {
  const { t } = useTranslation('social');
  const golfers = useBlockedGolfers();
  const [unblockGolfer] = useUnblockGolferMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Column align="center">
      {golfers.length > 0 && (
        <TextButton
          color="secondary"
          label={t('golfer.blockedGolfers')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={t('golfer.blockedGolfers')} onClose={() => setIsSheetOpen(false)}>
          <Column>
            {golfers.length === 0 && <Text color="secondary">{t('golfer.noneBlocked')}</Text>}
            {golfers.map((golfer) => (
              <GolferRow
                key={golfer.id}
                golfer={golfer}
                action={{
                  text: t('golfer.unblock'),
                  label: t('golfer.unblockLabel', { name: golfer.displayName }),
                  icon: 'lock-open',
                  onPress: () => void unblockGolfer(golfer.id).unwrap().catch(showErrorToast),
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Column>
  );
}
