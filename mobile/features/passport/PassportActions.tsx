import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, ListRow } from '../../components';
import { SharePassportSheet } from './SharePassportSheet';

export function PassportActions({ shareUrl }: { shareUrl: string | null }) {
  const { t } = useTranslation('passport');
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Column>
      <Button
        variant="primary"
        icon="add"
        label={t('logRound')}
        onPress={() => router.push('/log-round')}
      />
      <ListRow
        title={t('history.title')}
        leading={<Icon name="stats-chart" size={18} color="accent" />}
        onPress={() => router.push('/handicap')}
      />
      <ListRow
        title={t('bag')}
        leading={<Icon name="bag" size={18} color="accent" />}
        onPress={() => router.push('/bag')}
      />
      <ListRow
        title={t('share.title')}
        subtitle={shareUrl === null ? undefined : t('share.isOn')}
        leading={<Icon name="share" size={18} color="accent" />}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && <SharePassportSheet shareUrl={shareUrl} onClose={() => setIsSharing(false)} />}
    </Column>
  );
}
