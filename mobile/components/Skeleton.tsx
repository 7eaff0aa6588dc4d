import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { colors, radius } from '../lib/theme';
import { Card } from './Card';
import { Column } from './Layout';

export function SkeletonBlock({ width, height }: { width?: DimensionValue; height: number }) {
  return <View style={[styles.block, { width, height }]} />;
}

export function SkeletonCards({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock width="85%" height={12} />
          <SkeletonBlock width="40%" height={12} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.chip, backgroundColor: colors.line },
});
