import type { Message } from '@marram/core';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components';
import { i18n } from '../../lib/i18n';
import { useUser } from '../../lib/session';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { ReportSheet } from '../moderation';
import { GolferSheet } from '../social';
import { useReportMessageMutation } from './api';

export function copyMessageText(text: string): void {
  setStringAsync(text).then(
    () => showSuccessToast(i18n.t('chat.copied', { ns: 'social' })),
    showErrorToast,
  );
}

/** Copies a message. For another user's message, it also reports it or blocks its sender. */
export function MessageSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const { t } = useTranslation('social');
  const userId = useUser().id;
  const [reportMessage] = useReportMessageMutation();
  const [isReporting, setIsReporting] = useState(false);

  const copyButton = (
    <Button
      icon="copy"
      label={t('chat.copy')}
      disabled={message.text === ''}
      onPress={() => {
        onClose();
        copyMessageText(message.text);
      }}
    />
  );

  if (!message.sender || message.senderId === userId) {
    return (
      <Sheet isTitleHidden title={t('chat.messageOptions')} onClose={onClose}>
        {copyButton}
      </Sheet>
    );
  }
  return (
    <GolferSheet golfer={message.sender} onClose={onClose}>
      {copyButton}
      <Button icon="flag" label={t('chat.report')} onPress={() => setIsReporting(true)} />
      {isReporting && (
        <ReportSheet
          title={t('chat.report')}
          onSubmit={(report) =>
            reportMessage({ messageId: message.id, ...report })
              .unwrap()
              .then(onClose)
          }
          onClose={() => setIsReporting(false)}
        />
      )}
    </GolferSheet>
  );
}
