import type { ClubDetail, Coordinates } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, SectionHeader, Text } from '../../../components';
import { colors, spacing } from '../../../lib/theme';
import { useIsLargeText } from '../../../lib/useIsLargeText';

/** Decimal degrees, which any map or car navigation accepts. */
function formatPosition({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

export function DetailsSection({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  return (
    <Column>
      <SectionHeader title={t('details.title')} />
      <DetailRow label={t('details.architect')} value={club.architect} />
      <DetailRow label={t('details.yearBuilt')} value={club.yearBuilt} />
      <DetailRow label={t('details.phone')} value={club.phone} />
      {club.address ? (
        <DetailRow label={t('details.address')} value={club.address} />
      ) : (
        <DetailRow label={t('details.position')} value={formatPosition(club)} />
      )}
    </Column>
  );
}

function DetailRow({ label, value }: { label: string; value: string | number | null }) {
  const isLargeText = useIsLargeText();
  if (!value) return null;
  return (
    <View accessible style={[styles.detail, !isLargeText && styles.row]}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text
        selectable
        variant="smallStrong"
        align={isLargeText ? 'left' : 'right'}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.line },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xxl },
  value: { flexShrink: 1 },
});
