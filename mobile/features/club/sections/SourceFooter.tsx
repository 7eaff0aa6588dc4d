import type { ClubDetail, Source } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Text, Touchable } from '../../../components';
import { openExternalUrl } from '../../../lib/externalLinks';
import { MIN_TOUCH_SIZE } from '../../../lib/theme';
import { CorrectionSheet } from '../../moderation';

export function SourceFooter({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <Column>
      <Button icon="pencil" label={t('correction.title')} onPress={() => setIsCorrecting(true)} />
      {club.sources.map((source) => (
        <SourceCredit key={source.code} source={source} />
      ))}
      {isCorrecting && <CorrectionSheet clubId={club.id} onClose={() => setIsCorrecting(false)} />}
    </Column>
  );
}

function SourceCredit({ source: { credit, url } }: { source: Source }) {
  const { t } = useTranslation('club');
  const label = t('source', { credit });
  const text = (
    <Text variant="caption" color="faint" align="center">
      {label}
    </Text>
  );
  if (url === null) return <Column style={styles.credit}>{text}</Column>;
  return (
    <Touchable role="link" label={label} onPress={() => openExternalUrl(url)} style={styles.credit}>
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
