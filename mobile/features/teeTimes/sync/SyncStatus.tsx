import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { OutdatedBanner, Row, Text } from '../../../components';
import { type ColorName, colors, radius } from '../../../lib/theme';
import type { SyncState } from './teeSheetSync';

const STATUS_COLORS = { live: 'good', updating: 'accent', offline: 'secondary' } satisfies Record<
  string,
  ColorName
>;

function getStatus({ isOutdated, isLive }: SyncState) {
  if (isOutdated) return 'offline';
  return isLive ? 'live' : 'updating';
}

export function SyncBadge({ sheets }: { sheets: SyncState }) {
  const { t } = useTranslation('teeTimes');
  const status = getStatus(sheets);
  const color = STATUS_COLORS[status];
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {t(`status.${status}`)}
      </Text>
    </Row>
  );
}

export function OutdatedTimesBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('teeTimes');
  return <OutdatedBanner message={t('outdated')} style={style} />;
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
